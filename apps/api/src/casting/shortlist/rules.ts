import {
  candidateIdOf,
  isLive,
  shortlistInput,
  type ShortlistBulkInput,
  type ShortlistChange,
} from '@callboard/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { calls, shortlistCalls, shortlistEntries } from '../../db/schema';
import { invalid, notFound } from '../../http/errors';
import { outcomesFor, visibleNames } from '../../records/outcomes';
import { decide } from '../candidates/rules';
import { requireProject } from '../projects/queries';
import { found, lockRecruiter, owned } from '../../records';
import { selectEntries } from './queries';

async function requireCallsOf(tx: Db, recruiterId: string, projectId: string, callIds: string[]) {
  const mine = await tx
    .select({ projectId: calls.projectId })
    .from(calls)
    .where(and(inArray(calls.id, callIds), eq(calls.recruiterId, recruiterId)));
  if (mine.length < new Set(callIds).size) throw notFound('This call is no longer available.');
  if (mine.some((call) => call.projectId !== projectId)) {
    throw invalid({ callId: 'Choose a call of this project.' });
  }
}

async function link(tx: Db, links: { entryId: string; callId: string }[]) {
  if (links.length > 0) await tx.insert(shortlistCalls).values(links).onConflictDoNothing();
}

/** A second note goes under the first, so that neither is lost. */
const joinNotes = (first = '', second = '') =>
  first.includes(second) ? first : `${first}\n${second}`.trim();

/** Adds artists to a project's shortlist. One who is on it already can gain a link to the call. */
export async function shortlistArtists(tx: Db, recruiterId: string, input: ShortlistBulkInput) {
  const { projectId, callId, artistIds } = input;
  await lockRecruiter(tx, recruiterId);
  await requireProject(tx, recruiterId, projectId);
  if (callId) await requireCallsOf(tx, recruiterId, projectId, [callId]);
  const names = await visibleNames(tx, artistIds);
  const listed = await selectEntries(
    tx,
    and(eq(shortlistEntries.projectId, projectId), inArray(shortlistEntries.artistId, artistIds)),
  );
  const entries = new Map(listed.map((entry) => [entry.artistId, entry]));
  // A link outlasts the artist's no, and shortlisting them again restarts them.
  const isInPlay = ({ callIds, candidates }: (typeof listed)[number], role: string) =>
    callIds.includes(role) && candidates.some((each) => each.callId === role && isLive(each.stage));
  const isListed = (artistId: string) => {
    const entry = entries.get(artistId);
    return entry !== undefined && (!callId || isInPlay(entry, callId));
  };

  const rows = [...names.keys()]
    .filter((artistId) => !isListed(artistId))
    .map((artistId) => {
      const note = joinNotes(entries.get(artistId)?.note, input.note);
      return { recruiterId, projectId, artistId, note };
    })
    .filter(({ note }) => shortlistInput.shape.note.safeParse(note).success);
  const saved =
    rows.length === 0
      ? []
      : await tx
          .insert(shortlistEntries)
          .values(rows)
          .onConflictDoUpdate({
            target: [shortlistEntries.projectId, shortlistEntries.artistId],
            set: { note: sql`excluded.note` },
          })
          .returning({ id: shortlistEntries.id, artistId: shortlistEntries.artistId });
  await link(tx, callId ? saved.map(({ id }) => ({ entryId: id, callId })) : []);
  const restarted = saved.filter(
    ({ artistId }) => callId && entries.get(artistId)?.callIds.includes(callId),
  );
  if (callId && restarted.length > 0) {
    await decide(
      tx,
      restarted.map(({ artistId }) => candidateIdOf(callId, artistId)),
      'shortlisted',
    );
  }
  return outcomesFor(artistIds, saved, (artistId) => {
    if (!names.has(artistId)) return 'not_found';
    return isListed(artistId) ? 'already_shortlisted' : 'too_long';
  });
}

async function lockEntry(tx: Db, recruiterId: string, id: string) {
  await lockRecruiter(tx, recruiterId);
  const entries = await selectEntries(tx, owned(shortlistEntries, recruiterId, id));
  return found('shortlist entry', entries);
}

export async function changeEntry(
  tx: Db,
  recruiterId: string,
  id: string,
  change: ShortlistChange,
) {
  const entry = await lockEntry(tx, recruiterId, id);
  const { note = entry.note, callIds } = change;
  // Once its calls have been chosen by hand, no undone swipe removes the entry.
  await tx
    .update(shortlistEntries)
    .set({ note, ...(callIds && { madeByApplicationId: null }) })
    .where(eq(shortlistEntries.id, id));
  if (!callIds) return;
  await requireCallsOf(tx, recruiterId, entry.projectId, callIds);
  const dropped = entry.callIds.filter((callId) => !callIds.includes(callId));
  await tx
    .delete(shortlistCalls)
    .where(and(eq(shortlistCalls.entryId, id), inArray(shortlistCalls.callId, dropped)));
  await link(
    tx,
    callIds.map((callId) => ({ entryId: id, callId })),
  );
}

export async function removeEntry(tx: Db, recruiterId: string, id: string) {
  await lockEntry(tx, recruiterId, id);
  await tx.delete(shortlistEntries).where(eq(shortlistEntries.id, id));
}
