import type { BulkOutcome, SkipCode } from '@callboard/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { maskContacts } from '../artists/mask-contacts';
import type { Db } from '../db/database';
import { artists } from '../db/schema';
import { conflict, HttpError, notFound } from '../http/errors';
import { sentenceFor } from '../http/refusals';

/** What an action did for one artist: the record that it made, or why it made none. */
export type Outcome = { artistId: string; id: string } | { artistId: string; code: SkipCode };

export const REFUSALS: Record<SkipCode, () => HttpError> = {
  not_found: () => notFound('Profile no longer available'),
  already_invited: () =>
    conflict('already_invited', 'This artist already has an open invite to this call.'),
  already_shortlisted: () =>
    conflict('already_shortlisted', 'This artist is already on the shortlist.'),
  already_asked: () => conflict('already_asked', 'This artist has yet to answer the same request.'),
  call_closed: () => conflict('call_closed', sentenceFor('call_closed')),
  call_not_published: () => conflict('call_not_published', sentenceFor('call_not_published')),
  too_long: () => new HttpError(422, 'too_long', 'The text would be too long. Shorten it.'),
};

/** A single action is a bulk action for one artist, whose refusal is an error. */
export function soleId([outcome]: Outcome[]): string {
  if ('code' in outcome) throw REFUSALS[outcome.code]();
  return outcome.id;
}

export const toBulkOutcome = (outcomes: Outcome[]): BulkOutcome => ({
  results: outcomes.map(({ artistId, ...outcome }) =>
    'code' in outcome ? { artistId, ok: false, code: outcome.code } : { artistId, ok: true },
  ),
});

/** One outcome an artist, in the order asked. `whyNot` explains those for whom nothing was made. */
export function outcomesFor(
  artistIds: string[],
  made: { id: string; artistId: string }[],
  whyNot: (artistId: string) => SkipCode,
): Outcome[] {
  const ids = new Map(made.map(({ artistId, id }) => [artistId, id]));
  return [...new Set(artistIds)].map((artistId) => {
    const id = ids.get(artistId);
    return id ? { artistId, id } : { artistId, code: whyNot(artistId) };
  });
}

/** The stage names of those among the artists who can be contacted, in the order asked. */
export async function visibleNames(db: Db, artistIds: string[]): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: artists.id, name: artists.stageName })
    .from(artists)
    .where(and(inArray(artists.id, artistIds), eq(artists.visible, true)));
  rows.sort((a, b) => artistIds.indexOf(a.id) - artistIds.indexOf(b.id));
  return new Map(rows.map(({ id, name }) => [id, maskContacts(name)]));
}

export async function requireVisible(db: Db, artistId: string) {
  if ((await visibleNames(db, [artistId])).size === 0) throw REFUSALS.not_found();
}
