import * as z from 'zod';
import { id, instant, text } from './common';
import { MAX_MORE_CENTRES, searchParams } from './search';

export const MAX_SAVED_SEARCHES = 50;

export const savedSearchInput = z.object({
  name: text(1, 80),
  params: searchParams,
  /** What the app calls the point in `params`. */
  placeName: text(1, 120).nullish(),
  /** And each of the points in `params.near`. */
  nearNames: z.array(text(1, 120)).max(MAX_MORE_CENTRES).optional(),
  /** The role that the search is for. */
  callId: id.nullish(),
  /** The point came from the device, so the app reopens the search as "near me". */
  nearMe: z.boolean().optional(),
});
export type SavedSearchInput = z.infer<typeof savedSearchInput>;

/** `opened: true` starts the count of new matches again. */
export const savedSearchChange = z.object({ name: text(1, 80), opened: z.literal(true) }).partial();
export type SavedSearchChange = z.infer<typeof savedSearchChange>;

export const savedSearch = z.object({
  id: z.string(),
  name: z.string(),
  params: searchParams,
  placeName: z.string().nullable(),
  nearNames: z.array(z.string()),
  /** Null too once the call is deleted. */
  callId: z.string().nullable(),
  nearMe: z.boolean(),
  createdAt: instant,
  lastOpenedAt: instant,
  newMatches: z.int(),
});
export type SavedSearch = z.infer<typeof savedSearch>;
