export const CITY_EXTRACT = 'dist/cities.json';

export const NAME_KINDS = { own: 0, laterWord: 1, foreign: 2, quarter: 3 } as const;
export const NAME_KIND_COUNT = 4;

/** What scripts/extract-cities.ts writes. Columns rather than objects keep it quick to parse. */
export interface CityExtract {
  /** Most populous first. */
  cities: [
    name: string,
    region: string,
    countryCode: string,
    lat: number,
    lng: number,
    zone: number,
    population: number,
    isDistrict: 0 | 1,
  ][];
  /** Sorted name keys, each with `city * NAME_KIND_COUNT + kind` at the same index of `targets`. */
  keys: string[];
  targets: number[];
  /** Name keys of regions and countries, each with the `IN` or `IN.Goa` that it stands for. */
  areas: [key: string, area: string][];
  zones: string[];
  /** Latitude, longitude and zone of towns down to 500 people, so that zone borders are close. */
  zonePoints: number[];
}
