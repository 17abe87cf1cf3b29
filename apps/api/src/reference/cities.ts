import { readFileSync } from 'node:fs';
import type { City, Geo } from '@callboard/contract';
import { packageFile } from '../paths';
import { CITY_EXTRACT, NAME_KIND_COUNT, NAME_KINDS, type CityExtract } from './city-extract';
import { nameKey } from './name-key';

/** Toronto was once called York, but whoever types "York" means the smaller city of that name. */
const FOREIGN_NAME_WEIGHT = 1 / 50;
const DWARFING_RATIO = 10;
const MIN_FOREIGN_PREFIX = 5;
const MAX_AREA_WORDS = 6;
const LARGE_CITIES = 1500;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function load() {
  const extract: CityExtract = JSON.parse(readFileSync(packageFile(CITY_EXTRACT), 'utf8'));
  const areasByKey = new Map<string, string[]>();
  for (const [key, area] of extract.areas) {
    areasByKey.set(key, [...(areasByKey.get(key) ?? []), area]);
  }
  const cityPoints = extract.cities.flatMap(([, , , lat, lng, , , isDistrict], index) =>
    isDistrict ? [] : [lat, lng, index],
  );
  const largeCityNames = extract.targets
    .map((target, at) => ({ target, key: extract.keys[at] }))
    .filter(
      ({ target }) =>
        target % NAME_KIND_COUNT === NAME_KINDS.own && target < LARGE_CITIES * NAME_KIND_COUNT,
    )
    .sort((a, b) => a.target - b.target)
    .map(({ key }) => key);
  return { ...extract, areasByKey, cityPoints, largeCityNames };
}

let loaded: ReturnType<typeof load> | undefined;
/** Read on first use, since most commands never look a city up. */
export const cityList = () => (loaded ??= load());

function cityAt(index: number): City {
  const { cities, zones } = cityList();
  const [name, region, code, lat, lng, zone] = cities[index];
  const country = countryNames.of(code) ?? code;
  return { name, region, country, geo: { lat, lng }, timeZone: zones[zone] };
}

function firstKeyFrom(key: string) {
  const { keys } = cityList();
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

const populationAt = (index: number) => cityList().cities[index][6];

function exactMatches(key: string) {
  const { keys, targets } = cityList();
  const matches = [];
  for (let at = firstKeyFrom(key); keys[at] === key; at++) {
    const kind = targets[at] % NAME_KIND_COUNT;
    if (kind === NAME_KINDS.laterWord) continue;
    const index = Math.floor(targets[at] / NAME_KIND_COUNT);
    const isOwnName = kind !== NAME_KINDS.foreign;
    const weight = populationAt(index) * (isOwnName ? 1 : FOREIGN_NAME_WEIGHT);
    matches.push({ index, isOwnName, weight });
  }
  return matches.sort((a, b) => b.weight - a.weight);
}

/** Exact names, then names that begin so, then later words and foreign names; each by population. */
function rankedMatches(key: string): number[] {
  const { keys, targets } = cityList();
  const byKind: number[][] = [[], [], [], []];
  const end = firstKeyFrom(`${key}\uffff`);
  for (let at = firstKeyFrom(key); at < end; at++) {
    const kind = targets[at] % NAME_KIND_COUNT;
    if (kind === NAME_KINDS.foreign && key.length < MIN_FOREIGN_PREFIX && keys[at] < '\u0250') {
      continue;
    }
    byKind[kind].push(Math.floor(targets[at] / NAME_KIND_COUNT));
  }
  const ranked = new Set(exactMatches(key).map(({ index }) => index));
  for (const indexes of byKind)
    for (const index of Int32Array.from(indexes).sort()) ranked.add(index);
  return [...ranked];
}

/** The ways to read words as a region, a country, or a region and its country. */
function areaReadings(words: string[], isUnfinished: boolean): string[] {
  const { areasByKey, areas } = cityList();
  const named = (key: string) =>
    isUnfinished
      ? areas.filter(([each]) => each.startsWith(key)).map(([, area]) => area)
      : (areasByKey.get(key) ?? []);
  const readings = [...named(words.join(' '))];
  for (let cut = 1; cut < words.length; cut++) {
    const regions = areasByKey.get(words.slice(0, cut).join(' ')) ?? [];
    const countries = regions.length > 0 ? named(words.slice(cut).join(' ')) : [];
    readings.push(...regions.filter((region) => countries.includes(region.slice(0, 2))));
  }
  return readings;
}

function liesIn(index: number, areas: string[]) {
  const [, region, country] = cityList().cities[index];
  return areas.some(
    (area) => area.startsWith(country) && (area === country || area.slice(3) === region),
  );
}

/** Cities for text as it is typed, best first: "bomb", "Munchen", "Hyderabad, Pak". */
export function findCities(text: string, limit: number, offset = 0) {
  const key = nameKey(text);
  const words = key.split(' ');
  let found = key === '' ? [] : rankedMatches(key);
  for (let cut = words.length - 1; cut > 0 && found.length === 0; cut--) {
    if (words.length - cut > MAX_AREA_WORDS) break;
    const namesakes = exactMatches(words.slice(0, cut).join(' '));
    const areas = namesakes.length > 0 ? areaReadings(words.slice(cut), true) : [];
    found = namesakes.map(({ index }) => index).filter((index) => liesIn(index, areas));
  }
  return { items: found.slice(offset, offset + limit).map(cityAt), total: found.length };
}

function namesakesOf(name: string, area?: string) {
  const areas = area === undefined ? undefined : areaReadings(nameKey(area).split(' '), false);
  return exactMatches(nameKey(name)).filter(({ index }) => !areas || liesIn(index, areas));
}

/** The likeliest city of exactly this name, in the region or country if one is given. */
export function cityNamed(name: string, area?: string) {
  const match = namesakesOf(name, area).at(0);
  if (!match) return undefined;
  const { index, isOwnName } = match;
  return { city: cityAt(index), population: populationAt(index), isOwnName };
}

/** The same city, and then its namesakes that are not dwarfed by it. */
export function citiesMeantBy(name: string, area?: string): City[] {
  const matches = namesakesOf(name, area);
  const rivals = matches.filter(({ weight }) => weight * DWARFING_RATIO >= matches[0].weight);
  return [...new Set(rivals.map(({ index }) => index))].map(cityAt);
}

/** Whether this is the name of a region or a country. */
export const isArea = (name: string) => cityList().areasByKey.has(nameKey(name));

/** The population of the largest city in the region or country of this name, or zero. */
export function largestPopulationIn(name: string): number {
  const { areasByKey, cities } = cityList();
  const areas = areasByKey.get(nameKey(name));
  return areas ? populationAt(cities.findIndex((_, index) => liesIn(index, areas))) : 0;
}

/** Name keys of the world's largest cities, largest first. */
export const largeCityNames = () => cityList().largeCityNames;

/** `points` holds triples of latitude, longitude and a value. Gives the nearest one's value. */
function nearestValue(points: number[], { lat, lng }: Geo): number {
  const radians = Math.PI / 180;
  const [sinLat, cosLat] = [Math.sin(lat * radians), Math.cos(lat * radians)];
  let [nearest, nearestDegrees] = [0, Infinity];
  for (let at = 0; at < points.length; at += 3) {
    // No path is shorter than the difference in latitude, which spares nearly all the trigonometry.
    if (Math.abs(points[at] - lat) >= nearestDegrees) continue;
    const cosine =
      sinLat * Math.sin(points[at] * radians) +
      cosLat * Math.cos(points[at] * radians) * Math.cos((points[at + 1] - lng) * radians);
    const degrees = Math.acos(Math.max(-1, Math.min(1, cosine))) / radians;
    if (degrees < nearestDegrees) [nearest, nearestDegrees] = [at, degrees];
  }
  return points[nearest + 2];
}

/** Never a district, so a point in Mumbai is named Mumbai. */
export const nearestCity = (point: Geo): City => cityAt(nearestValue(cityList().cityPoints, point));

/** The IANA zone of the nearest town. */
export function timeZoneAt(point: Geo): string {
  const { zones, zonePoints } = cityList();
  return zones[nearestValue(zonePoints, point)];
}
