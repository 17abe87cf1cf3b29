import {
  EXPERIENCE_LEVELS,
  GENDERS,
  id,
  searchParams,
  text,
  type City,
  type FacetCounts,
  type SearchParams,
} from '@callboard/contract';
import * as z from 'zod';

const searchSchema = searchParams.extend({
  /** The name of `lat` and `lng`, which are always a city's point. */
  city: text(1, 120).optional(),
  /** Stands for the device's point, which is looked up for each request and never kept. */
  from: z.literal('me').optional(),
  /** The role being cast. */
  callId: id.optional(),
  /** Results are a grid of headshots unless this asks for the detailed list. */
  view: z.literal('list').optional(),
});

/** A search as routes, recent searches and cache keys hold it. */
export type Search = z.infer<typeof searchSchema>;
export type Origin = Pick<Search, 'lat' | 'lng' | 'city' | 'from'>;

const SEARCH_FIELDS = searchSchema.keyof().options;
const NUMERIC_FIELDS = ['ageMin', 'ageMax', 'heightMin', 'heightMax', 'lat', 'lng', 'radiusKm'];

export const ANYWHERE: Origin = {
  lat: undefined,
  lng: undefined,
  city: undefined,
  from: undefined,
};
export const NEAR_ME: Origin = { ...ANYWHERE, from: 'me' };
export const atCity = ({ name, geo }: Pick<City, 'name' | 'geo'>): Origin => ({
  ...ANYWHERE,
  ...geo,
  city: name,
});

export const originOf = ({ lat, lng, city, from }: Search): Origin => ({ lat, lng, city, from });
export const hasOrigin = ({ lat, from }: Origin) => from !== undefined || lat !== undefined;
export const originName = ({ city, from }: Origin) => (from ? 'you' : (city ?? 'the chosen point'));

/** The role being cast and the layout, which outlast a change of every filter. */
export const contextOf = ({ callId, notContactedFor, view }: Search): Search => ({
  view,
  callId,
  notContactedFor,
});

export const filtersOf = ({ callId, notContactedFor, view, ...filters }: Search) => tidy(filters);

export const inOrder = (min?: number, max?: number) =>
  min !== undefined && max !== undefined && min > max ? [max, min] : [min, max];

const among = (known: readonly string[], commaList?: string) =>
  known.filter((value) => listOf(commaList?.toLowerCase()).includes(value)).join();

/** Drops what is blank or has lost its meaning, so that equal searches are equal objects. */
export function tidy(loose: Search): Search {
  const search: Search = {
    ...loose,
    gender: among(GENDERS, loose.gender),
    exp: among(EXPERIENCE_LEVELS, loose.exp),
  };
  if (search.from) Object.assign(search, NEAR_ME);
  else if (search.lat === undefined || search.lng === undefined) Object.assign(search, ANYWHERE);
  if (!hasOrigin(search)) {
    search.radiusKm = undefined;
    if (search.sort === 'distance') search.sort = undefined;
  }
  if (search.sort === 'relevance') search.sort = undefined;
  if (!search.lang || search.langMode === 'any') search.langMode = undefined;
  [search.ageMin, search.ageMax] = inOrder(search.ageMin, search.ageMax);
  [search.heightMin, search.heightMax] = inOrder(search.heightMin, search.heightMax);
  return Object.fromEntries(
    SEARCH_FIELDS.map((key) => [key, search[key]]).filter(([, value]) => (value ?? '') !== ''),
  );
}

/** A new search, or a way to make one from the latest, which a control may not have seen yet. */
export type SearchChange = Search | ((latest: Search) => Search);

export const changed = (latest: Search, change: SearchChange) =>
  typeof change === 'function' ? change(latest) : change;

/** The change that sets these filters and keeps the rest. */
export const setting = (filters: Search) => (latest: Search) => ({ ...latest, ...filters });

export const searchKey = (search: Search) => JSON.stringify(tidy(search));

/** Reads a route's parameters. One that a link has mangled is left out, and the rest still work. */
export function readSearch(route: Record<string, string | string[] | undefined>): Search {
  const entries = SEARCH_FIELDS.flatMap((key) => {
    const written = String(route[key] ?? '').trim();
    if (written === '') return [];
    const value = NUMERIC_FIELDS.includes(key) ? Number(written) : written;
    return searchSchema.shape[key].safeParse(value).success ? [[key, value]] : [];
  });
  return tidy(Object.fromEntries(entries));
}

/** Turns parameters that the API wrote back into a search, with its origin named as before. */
export function fromApiParams(params: SearchParams, origin: Pick<Origin, 'city' | 'from'>): Search {
  return tidy({ ...params, ...(params.lat !== undefined && origin) });
}

export const listOf = (commaList = '') =>
  commaList
    .split(',')
    .map((value) => value.trim())
    .filter(Boolean);

export function toggleInList(commaList: string | undefined, value: string) {
  const values = listOf(commaList);
  return (values.includes(value) ? values.filter((v) => v !== value) : [...values, value]).join();
}

/** The skills text as terms: each quoted skill, and each run of loose words between commas. */
export const skillTerms = (skills = '') =>
  (skills.match(/["“”][^"“”]*["“”]?|[^"“”,]+/g) ?? [])
    .map((term) => term.trim())
    .filter((term) => skillName(term) !== '');

export const skillName = (term: string) => term.replace(/["“”]/g, '').trim();

export const withoutSkill = (skills: string | undefined, name: string) =>
  skillTerms(skills)
    .filter((term) => skillName(term).toLowerCase() !== name.toLowerCase())
    .join(', ');

/** Quoted, so that the search matches the whole skill, as its count did. */
export const withSkill = (skills: string | undefined, name: string) =>
  [withoutSkill(skills, name), `"${skillName(name)}"`].filter(Boolean).join(', ');

export const hasSkill = (skills: string | undefined, name: string) =>
  skillTerms(skills).some((term) => skillName(term).toLowerCase() === name.toLowerCase());

/** Adds what a brief asks for to a search. Skills and languages add up; the rest is replaced. */
export const refine = (search: Search, more: Search): Search => ({
  ...search,
  ...(hasOrigin(more) && ANYWHERE),
  ...((more.ageMin ?? more.ageMax) !== undefined && { ageMin: undefined, ageMax: undefined }),
  ...((more.heightMin ?? more.heightMax) !== undefined && {
    heightMin: undefined,
    heightMax: undefined,
  }),
  ...more,
  skills: [...new Set([...skillTerms(search.skills), ...skillTerms(more.skills)])].join(', '),
  lang: [...new Set([...listOf(search.lang), ...listOf(more.lang)])].join(),
});

/** A facet leaves out the values that nobody has. */
export const countIn = (counts: FacetCounts | undefined, value: string) =>
  counts && (counts.find((each) => each.value === value)?.count ?? 0);
