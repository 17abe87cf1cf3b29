import { shortlistInput, type ShortlistBulkInput, type ShortlistChange } from '@callboard/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { applications, calls, shortlistCalls, shortlistEntries } from '../../db/schema';
import { invalid, notFound } from '../../http/errors';
import { outcomesFor, visibleNames } from '../../records/outcomes';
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
  const isListed = (artistId: string) =>
    entries.has(artistId) && (!callId || entries.get(artistId)?.callIds.includes(callId));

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
  return outcomesFor(artistIds, saved, (artistId) => {
    if (!names.has(artistId)) return 'not_found';
    return isListed(artistId) ? 'already_shortlisted' : 'too_long';
  });
}

/** An applicant who leaves a call's shortlist must not still read as shortlisted. */
async function undoShortlistings(tx: Db, artistId: string, callIds: string[]) {
  await tx
    .update(applications)
    .set({ status: 'viewed' })
    .where(
      and(
        inArray(applications.callId, callIds),
        eq(applications.artistId, artistId),
        eq(applications.status, 'shortlisted'),
      ),
    );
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
  await undoShortlistings(tx, entry.artistId, dropped);
  await tx
    .delete(shortlistCalls)
    .where(and(eq(shortlistCalls.entryId, id), inArray(shortlistCalls.callId, dropped)));
  await link(
    tx,
    callIds.map((callId) => ({ entryId: id, callId })),
  );
}

export async function removeEntry(tx: Db, recruiterId: string, id: string) {
  const entry = await lockEntry(tx, recruiterId, id);
  await undoShortlistings(tx, entry.artistId, entry.callIds);
  await tx.delete(shortlistEntries).where(eq(shortlistEntries.id, id));
}
