import * as z from 'zod';
import { artistCard } from '../artist';
import { id, instant, MAX_BULK_ARTISTS } from '../common';

/** `artist` is null once the artist is hidden or deleted. */
export const withArtist = { artistId: z.string(), artist: artistCard.nullable() };

/** Records that outlive their call lose `callId` and keep its title. */
export const withCall = { callId: z.string().nullable(), callTitle: z.string() };

/** Catches a mistyped year, such as 0027, in a date or an instant. */
export const plausibleYear = z.refine<string>(
  (date) => date >= '1970' && date < '3000',
  'Check the year.',
);

/** ISO 8601 lets a time end at the minute, which zod's check does not. */
export const plausibleInstant = z
  .string('Enter a date and time.')
  .overwrite((typed) => typed.trim().replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(instant, plausibleYear);

export const artistIds = z
  .array(id)
  .min(1, 'Choose at least one artist.')
  .max(MAX_BULK_ARTISTS, `Choose at most ${MAX_BULK_ARTISTS} artists.`);

/** Why a bulk action passed over an artist. The single action fails with the same code. */
export type SkipCode =
  | 'not_found'
  | 'already_invited'
  | 'already_shortlisted'
  | 'too_long'
  | 'already_asked'
  | 'call_closed'
  | 'call_not_published';

export const bulkOutcome = z.object({
  results: z.array(
    z.object({ artistId: z.string(), ok: z.boolean(), code: z.string().optional() }),
  ),
});
export type BulkOutcome = z.infer<typeof bulkOutcome>;

/** One pass, so a name that contains "{role}" or "$&" stays as it is. */
export function fillTemplate(template: string, values: { name: string; role?: string }): string {
  return template.replace(
    /\{(name|role)\}/g,
    (placeholder, key: 'name' | 'role') => values[key] ?? placeholder,
  );
}
