import type { City } from '@callboard/contract';
import { citiesMeantBy } from '../../reference/cities';
import { nameKey } from '../../reference/name-key';
import { CellProblem } from './cells';

const MAX_WORDS = 12;

const fullName = ({ name, region, country }: City) =>
  `"${[name, region, country].filter(Boolean).join(', ')}"`;

/** The longest beginning that is a city, lying in the region or country that the rest names. */
function citiesFor(text: string) {
  const words = nameKey(text).split(' ');
  for (let cut = words.length; cut > 0 && words.length <= MAX_WORDS; cut--) {
    const found = citiesMeantBy(
      words.slice(0, cut).join(' '),
      words.slice(cut).join(' ') || undefined,
    );
    if (found.length > 0) return found;
  }
  return [];
}

/** Finds the one city that text such as "Bombay" or "Hyderabad, India" means, and remembers it. */
export function cityFinder() {
  const known = new Map<string, City[]>();
  return (text: string): City => {
    const cities = known.get(text) ?? citiesFor(text);
    known.set(text, cities);
    if (cities.length === 1) return cities[0];
    throw new CellProblem(
      cities.length === 0
        ? `No city is known as "${text}". Name a larger one nearby, or give Latitude and Longitude.`
        : `Write which city this is: ${cities.slice(0, 4).map(fullName).join(' or ')}.`,
    );
  };
}
