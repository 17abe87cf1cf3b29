import {
  EXPERIENCE_LEVELS,
  GENDERS,
  geo,
  MAX_MORE_CENTRES,
  parseGroups,
  parseList,
  parsePoints,
  type Correction,
  type Geo,
  type SearchParams,
  type SearchSort,
} from '@callboard/contract';
import { invalid } from '../http/errors';
import { languageCode } from '../reference/languages';
import { readWanted, type Wanted } from './wording';

export interface Range {
  min?: number;
  max?: number;
}

/** A checked search. Lists are empty, and the rest undefined, where it has no filter. */
export interface Query {
  q: Wanted;
  skills: Wanted;
  credit: Wanted;
  prefer: Wanted;
  corrections: Correction[];
  category: string[];
  gender: string[];
  exp: string[];
  /** Each group is needed, and any language in it will do. */
  lang: string[][];
  needsAllLanguages: boolean;
  preferLang: string[][];
  age?: Range;
  height?: Range;
  centres: Geo[];
  radiusKm?: number;
  sort: SearchSort;
  /** Whether these are set. Whom they stand for is among the search's surroundings. */
  hasTag: boolean;
  hasLike: boolean;
  skipsContacted: boolean;
}

const among = (values: readonly string[]) => (value: string) =>
  values.find((each) => each === value) ?? values.find((each) => each === value.toLowerCase());

function readValues(
  field: string,
  values: string[],
  find: (value: string) => string | undefined,
  kind: string,
) {
  const found = values.map((value) => {
    const known = find(value);
    if (known === undefined) throw invalid({ [field]: `“${value}” is not ${kind}.` });
    return known;
  });
  return [...new Set(found)];
}

/** An operator's category may have a comma in its id. */
export const categoriesIn = (text: string | undefined, known: readonly string[]) =>
  text !== undefined && known.includes(text) ? [text] : parseList(text);

function readLanguages(field: string, groups: string[][]) {
  const codes = groups.map((group) => readValues(field, group, languageCode, 'a language'));
  return [...new Map(codes.map((group) => [group.toSorted().join(), group])).values()];
}

function readRange(params: SearchParams, name: 'age' | 'height'): Range | undefined {
  const [min, max] = [params[`${name}Min`], params[`${name}Max`]];
  if (min !== undefined && max !== undefined && min > max) {
    throw invalid({ [`${name}Min`]: `The lowest ${name} is above the highest.` });
  }
  return min === undefined && max === undefined ? undefined : { min, max };
}

function readCentres({ lat, lng, near, radiusKm, sort }: SearchParams): Geo[] {
  const more = parsePoints(near);
  if (more.length > MAX_MORE_CENTRES) {
    throw invalid({ near: `Add at most ${MAX_MORE_CENTRES} more places.` });
  }
  if (!more.every((point) => geo.safeParse(point).success)) {
    throw invalid({ near: 'Write places as latitude and longitude: 18.52,73.86|19.99,73.79.' });
  }
  if (lat !== undefined && lng !== undefined) return [{ lat, lng }, ...more];
  if (lat !== undefined) throw invalid({ lng: 'A place needs a longitude as well.' });
  if (lng !== undefined) throw invalid({ lat: 'A place needs a latitude as well.' });
  if (more.length > 0) return more;
  if (radiusKm !== undefined) throw invalid({ radiusKm: 'Choose a place to search around.' });
  if (sort === 'distance') throw invalid({ sort: 'Choose a place to sort by distance.' });
  return [];
}

/** Throws a 422 for parameters that make no search. Its words are not yet corrected. */
export function readQuery(params: SearchParams, categoryIds: readonly string[]): Query {
  const categories = categoriesIn(params.category, categoryIds);
  const needsAllLanguages = params.langMode === 'all';
  const groups = parseGroups(params.lang);
  return {
    category: readValues('category', categories, among(categoryIds), 'a category'),
    gender: readValues('gender', parseList(params.gender), among(GENDERS), 'a gender'),
    exp: readValues('exp', parseList(params.exp), among(EXPERIENCE_LEVELS), 'an experience level'),
    lang: readLanguages('lang', needsAllLanguages || groups.length < 2 ? groups : [groups.flat()]),
    needsAllLanguages,
    preferLang: readLanguages('preferLang', parseGroups(params.preferLang)),
    age: readRange(params, 'age'),
    height: readRange(params, 'height'),
    centres: readCentres(params),
    radiusKm: params.radiusKm,
    sort: params.sort ?? 'relevance',
    q: readWanted(params.q),
    skills: readWanted(params.skills),
    credit: readWanted(params.credit),
    prefer: readWanted(params.prefer),
    corrections: [],
    hasTag: params.tag !== undefined,
    hasLike: params.like !== undefined,
    skipsContacted: params.notContactedFor !== undefined,
  };
}
