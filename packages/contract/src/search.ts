import * as z from 'zod';
import { tagName } from './annotation';
import { id, instant, pageQuery, queryNumber, text, wholeNumber } from './common';

export const SEARCH_SORTS = ['relevance', 'distance', 'recent'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];
export const RADIUS_KM = { min: 5, max: 500, near: 50 } as const;
export const MAX_SEARCH_TEXT = 500;
/** Centres in `near`, besides `lat` and `lng`. */
export const MAX_MORE_CENTRES = 5;
export const MAX_GONE_IDS = 1000;

const between = (min: number, max: number, message: string) =>
  z.number(message).min(min, message).max(max, message);

/** A search as its query string spells it. `search-grammar.ts` reads and writes the texts. */
export const searchParams = z
  .object({
    q: text(0, MAX_SEARCH_TEXT),
    category: text(1, MAX_SEARCH_TEXT),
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
    near: text(0, MAX_SEARCH_TEXT),
    /** Skill words and languages that only raise the rank. */
    prefer: text(0, MAX_SEARCH_TEXT),
    preferLang: text(0, MAX_SEARCH_TEXT),
    credit: text(0, MAX_SEARCH_TEXT),
    /** An artist's id: ranks by likeness to them, and leaves them out. */
    like: id,
    tag: tagName,
    sort: z.enum(SEARCH_SORTS, 'Sort by relevance, distance or recent.'),
    /** A call's id: leaves out artists whom this recruiter has already contacted for it. */
    notContactedFor: id,
  })
  .partial();
export type SearchParams = z.infer<typeof searchParams>;

/** A blank value counts as absent, and a repeated parameter as a list. */
const queryText = <T extends z.ZodType>(schema: T, separator = ',') =>
  z.preprocess((value) => [value].flat().join(separator).trim() || undefined, schema);
const queryFlag = () => queryText(z.stringbool('Use true or false.').default(false));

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
  near: queryText(shape.near, '|'),
  prefer: queryText(shape.prefer),
  preferLang: queryText(shape.preferLang),
  credit: queryText(shape.credit),
  like: queryText(shape.like),
  tag: queryText(shape.tag),
  sort: queryText(shape.sort),
  notContactedFor: queryText(shape.notContactedFor),
} satisfies Record<keyof SearchParams, z.ZodType>);

export const searchRequest = searchQuery.extend({
  ...pageQuery.shape,
  /** The `next` of the previous reply, in place of `page`. */
  after: queryText(text(1, 1000).optional()),
  facets: queryFlag(),
  nearMisses: queryFlag(),
  /** Marks those who first became visible after this: a saved search's `lastOpenedAt`. */
  newSince: queryText(instant.optional()),
  /** Lists only those. */
  newOnly: queryFlag(),
});
export type SearchRequest = z.output<typeof searchRequest>;

export const suggestRequest = searchQuery.extend({
  text: queryText(text(0, MAX_SEARCH_TEXT).default('')),
});
export type SuggestRequest = z.output<typeof suggestRequest>;

/** `POST /artists/gone`: which of these artists have hidden or been deleted. */
export const goneRequest = z.object({
  ids: z.array(id).max(MAX_GONE_IDS, 'Ask about at most 1,000 artists.'),
});
