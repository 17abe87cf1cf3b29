import * as z from 'zod';
import { artistCard } from './artist';
import { id, pageOf, pageQuery, queryNumber, text, wholeNumber } from './common';
import { city } from './reference';

export const SEARCH_SORTS = ['relevance', 'distance', 'recent'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];
export const RADIUS_KM = { min: 5, max: 500, near: 50 } as const;
export const MAX_SEARCH_TEXT = 500;

const between = (min: number, max: number, message: string) =>
  z.number(message).min(min, message).max(max, message);

/** A search as its query string spells it: `gender`, `exp` and `lang` are comma lists. */
export const searchParams = z
  .object({
    q: text(0, MAX_SEARCH_TEXT),
    category: id,
    gender: text(0, 100),
    exp: text(0, 100),
    lang: text(0, MAX_SEARCH_TEXT),
    langMode: z.enum(['any', 'all'], 'Choose any or all.'),
    skills: text(0, MAX_SEARCH_TEXT),
    ageMin: wholeNumber(0, 150),
    ageMax: wholeNumber(0, 150),
    heightMin: wholeNumber(0, 300),
    heightMax: wholeNumber(0, 300),
    lat: between(-90, 90, 'Enter a latitude from -90 to 90.'),
    lng: between(-180, 180, 'Enter a longitude from -180 to 180.'),
    radiusKm: between(
      RADIUS_KM.min,
      RADIUS_KM.max,
      `Choose a radius from ${RADIUS_KM.min} to ${RADIUS_KM.max} km.`,
    ),
    sort: z.enum(SEARCH_SORTS, 'Sort by relevance, distance or recent.'),
    /** A call's id: leaves out artists whom this recruiter has already contacted for it. */
    notContactedFor: id,
  })
  .partial();
export type SearchParams = z.infer<typeof searchParams>;

/** A blank value counts as absent, and a repeated parameter as a comma list. */
const queryText = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => String(value ?? '').trim() || undefined, schema);

const { shape } = searchParams;
const searchQuery = z.object({
  q: queryText(shape.q),
  category: queryText(shape.category),
  gender: queryText(shape.gender),
  exp: queryText(shape.exp),
  lang: queryText(shape.lang),
  langMode: queryText(shape.langMode),
  skills: queryText(shape.skills),
  ageMin: queryNumber(shape.ageMin),
  ageMax: queryNumber(shape.ageMax),
  heightMin: queryNumber(shape.heightMin),
  heightMax: queryNumber(shape.heightMax),
  lat: queryNumber(shape.lat),
  lng: queryNumber(shape.lng),
  radiusKm: queryNumber(shape.radiusKm),
  sort: queryText(shape.sort),
  notContactedFor: queryText(shape.notContactedFor),
} satisfies Record<keyof SearchParams, z.ZodType>);

export const searchRequest = searchQuery.extend({
  ...pageQuery.shape,
  facets: queryText(z.stringbool('Use true or false.').default(false)),
});
export type SearchRequest = z.output<typeof searchRequest>;

export const suggestRequest = searchQuery.extend({
  text: queryText(text(0, MAX_SEARCH_TEXT).default('')),
});
export type SuggestRequest = z.output<typeof suggestRequest>;

export const searchHit = artistCard.extend({
  /** The artist's own skills and languages that the search asked for. */
  matched: z.object({ skills: z.array(z.string()), languages: z.array(z.string()) }),
});
export type SearchHit = z.infer<typeof searchHit>;

const facetCounts = z.array(z.object({ value: z.string(), count: z.int() }));
export type FacetCounts = z.infer<typeof facetCounts>;

export const searchFacets = z.object({
  category: facetCounts,
  gender: facetCounts,
  exp: facetCounts,
  lang: facetCounts,
  skills: facetCounts,
});
export type SearchFacets = z.infer<typeof searchFacets>;

export const relaxation = z.object({ label: z.string(), params: searchParams, total: z.int() });
export type Relaxation = z.infer<typeof relaxation>;

export const correction = z.object({ from: z.string(), to: z.string() });
export type Correction = z.infer<typeof correction>;

export const searchResults = pageOf(searchHit).extend({
  corrections: z.array(correction),
  facets: searchFacets.optional(),
  relax: z.array(relaxation).optional(),
});
export type SearchResults = z.infer<typeof searchResults>;

/** `GET /artists/suggest?text` */
export const suggestions = z.object({
  artists: z.array(artistCard),
  skills: facetCounts,
  categories: facetCounts,
  cities: z.array(city),
  corrections: z.array(correction),
});
export type Suggestions = z.infer<typeof suggestions>;
