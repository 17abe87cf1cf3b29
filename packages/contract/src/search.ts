import * as z from 'zod';
import { artistCard } from './artist';
import { id, pageOf, text, wholeNumber } from './common';
import { city } from './reference';

export const SEARCH_SORTS = ['relevance', 'distance', 'recent'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];
export const RADIUS_KM = { min: 5, max: 500, near: 50 } as const;
export const MAX_SEARCH_TEXT = 500;

/** A search as its query string spells it: `gender`, `exp` and `lang` are comma lists. */
export const searchParams = z
  .object({
    q: text(0, MAX_SEARCH_TEXT),
    category: id,
    gender: text(0, 100),
    exp: text(0, 100),
    lang: text(0, MAX_SEARCH_TEXT),
    langMode: z.enum(['any', 'all']),
    skills: text(0, MAX_SEARCH_TEXT),
    ageMin: wholeNumber(0, 150),
    ageMax: wholeNumber(0, 150),
    heightMin: wholeNumber(0, 300),
    heightMax: wholeNumber(0, 300),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    radiusKm: z.number().min(RADIUS_KM.min).max(RADIUS_KM.max),
    sort: z.enum(SEARCH_SORTS),
    /** A call's id: leaves out artists whom this recruiter has already contacted for it. */
    notContactedFor: id,
  })
  .partial();
export type SearchParams = z.infer<typeof searchParams>;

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
