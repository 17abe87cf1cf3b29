import {
  EXPERIENCE_LEVELS,
  GENDERS,
  id,
  instant,
  parseGroups,
  parseList,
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
  /** The names of the points in `near`, joined as they are. */
  nearNames: text(1, 700).optional(),
  /** Marks the artists who are new since a saved search was last opened, or lists only them. */
  newSince: instant.optional(),
  newOnly: z.literal('true').optional(),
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

export const ANYWHERE: Search = {
  lat: undefined,
  lng: undefined,
  city: undefined,
  from: undefined,
  near: undefined,
  nearNames: undefined,
};
export const NEAR_ME: Origin = { from: 'me' };
export const atCity = ({ name, geo }: Pick<City, 'name' | 'geo'>): Origin => ({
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

/** What is saved of a search: its filters and its role. */
export const lastingOf = ({ view, newSince, newOnly, ...lasting }: Search) => tidy(lasting);

export const filtersOf = ({ callId, notContactedFor, ...rest }: Search) => lastingOf(rest);

export const inOrder = (min?: number, max?: number) =>
  min !== undefined && max !== undefined && min > max ? [max, min] : [min, max];

const among = (known: readonly string[], commaList?: string) =>
  known.filter((value) => parseList(commaList?.toLowerCase()).includes(value)).join();

/** Drops what is blank or has lost its meaning, so that equal searches are equal objects. */
export function tidy(loose: Search): Search {
  const search: Search = {
    ...loose,
    gender: among(GENDERS, loose.gender),
    exp: among(EXPERIENCE_LEVELS, loose.exp),
  };
  if (search.from) Object.assign(search, originOf(NEAR_ME));
  else if (search.lat === undefined || search.lng === undefined) Object.assign(search, ANYWHERE);
  if (!hasOrigin(search)) {
    search.radiusKm = undefined;
    if (search.sort === 'distance') search.sort = undefined;
  }
  if (search.sort === 'relevance') search.sort = undefined;
  if (parseGroups(search.lang).length < 2 || search.langMode === 'any') search.langMode = undefined;
  if (!search.near) search.nearNames = undefined;
  if (!search.newSince) search.newOnly = undefined;
  [search.ageMin, search.ageMax] = inOrder(search.ageMin, search.ageMax);
  [search.heightMin, search.heightMax] = inOrder(search.heightMin, search.heightMax);
  return Object.fromEntries(
    SEARCH_FIELDS.map((key) => [key, search[key]]).filter(
      ([, value]) => (value ?? '') !== '' && !Number.isNaN(value),
    ),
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

/** Turns parameters that the API wrote back into a search, with its places named as before. */
export function fromApiParams(params: SearchParams, { city, from, nearNames }: Search): Search {
  return tidy({ ...params, ...(params.lat !== undefined && { city, from, nearNames }) });
}

export function toggleInList(commaList: string | undefined, value: string) {
  const values = parseList(commaList);
  return (values.includes(value) ? values.filter((v) => v !== value) : [...values, value]).join();
}

/** A facet leaves out the values that nobody has. */
export const countIn = (counts: FacetCounts | undefined, value: string) =>
  counts && (counts.find((each) => each.value === value)?.count ?? 0);
