import {
  MAX_MORE_CENTRES,
  parsePoints,
  printPoints,
  type City,
  type SearchParams,
} from '@callboard/contract';
import { ANYWHERE, atCity, hasOrigin, originOf, tidy, type Origin, type Search } from './search';

export const MAX_PLACES = 1 + MAX_MORE_CENTRES;

/** Every centre of a search: its origin, then those of `near`. */
export function placesOf(search: Search): Origin[] {
  if (!hasOrigin(search)) return [];
  const names = search.nearNames?.split('|') ?? [];
  const more = parsePoints(search.near).map((geo, at) => ({
    ...geo,
    city: names[at] || undefined,
  }));
  return [originOf(search), ...more];
}

/** The device's point is never written down, so it can only be the origin. */
export function withPlaces(search: Search, places: Origin[]): Search {
  const distinct = [...new Map(places.map((each) => [`${each.lat},${each.lng}`, each])).values()];
  const [first, ...more] = distinct.sort((a, b) => Number(!!b.from) - Number(!!a.from));
  return {
    ...search,
    ...ANYWHERE,
    radiusKm: places.length > 0 ? search.radiusKm : undefined,
    ...first,
    near: printPoints(more.map(({ lat = 0, lng = 0 }) => ({ lat, lng }))),
    nearNames: more.map(({ city }) => city).join('|'),
  };
}

/** The search that a brief, or one role of a breakdown, was read as. */
export const searchOfReading = ({ params, places }: { params: SearchParams; places: City[] }) =>
  tidy(withPlaces(params, places.map(atCity)));
