import * as z from 'zod';
import { artistCard, credit } from './artist';
import { pageOf } from './common';
import { city } from './reference';
import { searchParams } from './search';

const abilities = z.object({ skills: z.array(z.string()), languages: z.array(z.string()) });

export const searchHit = artistCard.extend({
  /** The artist's own skills and languages that the search asked for, or shares through `like`. */
  matched: abilities.extend({
    /** With `prefer` or `preferLang`: what meets them, and how many are met of how many. */
    wishes: abilities.extend({ met: z.int(), of: z.int() }).optional(),
    /** With `credit`: up to three. */
    credits: z.array(credit).optional(),
  }),
  /** This recruiter's own, if there are any. */
  tags: z.array(z.string()).optional(),
  /** With `newSince`. */
  isNew: z.boolean().optional(),
});
export type SearchHit = z.infer<typeof searchHit>;

export const LACKS = ['radiusKm', 'height', 'age', 'exp', 'lang', 'credit', 'skills'] as const;
export type Lack = (typeof LACKS)[number];

/** An artist who passes every filter but one. */
export const nearMiss = searchHit.extend({
  lacks: z.object({ filter: z.enum(LACKS), label: z.string() }),
});
export type NearMiss = z.infer<typeof nearMiss>;

const facetCounts = z.array(z.object({ value: z.string(), count: z.int() }));
export type FacetCounts = z.infer<typeof facetCounts>;

export const searchFacets = z.object({
  category: facetCounts,
  gender: facetCounts,
  exp: facetCounts,
  lang: facetCounts,
  skills: facetCounts,
  /** The recruiter's tags, if they have any. */
  tag: facetCounts.optional(),
  /** With several centres and a radius: the total of each alone, `lat` and `lng` first. */
  near: facetCounts.optional(),
  /** How many of the results meet each wish. */
  prefer: facetCounts.optional(),
  preferLang: facetCounts.optional(),
});
export type SearchFacets = z.infer<typeof searchFacets>;

export const relaxation = z.object({ label: z.string(), params: searchParams, total: z.int() });
export type Relaxation = z.infer<typeof relaxation>;

export const correction = z.object({ from: z.string(), to: z.string() });
export type Correction = z.infer<typeof correction>;

export const searchResults = pageOf(searchHit).extend({
  /** Pass it as `after` for the next page. Null on the last. */
  next: z.string().nullable(),
  corrections: z.array(correction),
  facets: searchFacets.optional(),
  relax: z.array(relaxation).optional(),
  /** With `nearMisses=true`, on the first page, when fewer than ten fit. */
  nearMisses: z.array(nearMiss).optional(),
  /** With `like`. */
  like: artistCard.pick({ id: true, stageName: true }).optional(),
  /** With `newSince`. */
  newTotal: z.int().optional(),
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

export const goneArtists = z.object({ gone: z.array(z.string()) });
export type GoneArtists = z.infer<typeof goneArtists>;
