import { isDeepStrictEqual } from 'node:util';
import { fillTemplate, type RequestBulkInput, type SkipCode } from '@callboard/contract';
import { and, eq, isNotNull, not, sql } from 'drizzle-orm';
import { requireProfile } from '../../accounts/profile';
import type { Db } from '../../db/database';
import { candidates, notifications, requests } from '../../db/schema';
import { invalid } from '../../http/errors';
import { holdsUploadsOf } from '../../media/access';
import { markNotificationsRead } from '../../notifications/rules';
import { among, inUtc, lockRecruiter, owned } from '../../records';
import { outcomesFor, visibleNames } from '../../records/outcomes';
import { readCall } from '../calls/queries';
import { catchUpWithTime } from '../upkeep';

const isOpen = eq(requests.status, 'sent');

type Ask = Pick<
  typeof requests.$inferSelect,
  'wantsTape' | 'instructions' | 'sidesPath' | 'questions'
>;
const gistOf = (ask: Ask) => [ask.wantsTape, ask.instructions, ask.sidesPath, ask.questions];

const candidatesAmong = (tx: Db, callId: string, artistIds: string[]) =>
  tx
    .select({ artistId: candidates.artistId })
    .from(candidates)
    .where(
      and(
        eq(candidates.callId, callId),
        among(candidates.artistId, artistIds),
        isNotNull(candidates.stage),
      ),
    );

/** Fills `{name}` and `{role}` in the instructions. */
export async function sendRequests(tx: Db, recruiterId: string, input: RequestBulkInput) {
  const { callId, artistIds, dueAt, wantsTape, sidesPath = null, questions = [] } = input;
  const now = await lockRecruiter(tx, recruiterId);
  await requireProfile(tx, recruiterId);
  await catchUpWithTime(tx, recruiterId);
  const call = await readCall(tx, recruiterId, callId);
  if (new Date(dueAt) <= now) throw invalid({ dueAt: 'Choose a due time in the future.' });
  if (sidesPath && !(await holdsUploadsOf(tx, recruiterId, 'document', [sidesPath]))) {
    throw invalid({ sidesPath: 'Upload the sides as a PDF, then use the path you get.' });
  }
  const names = await visibleNames(tx, artistIds);
  const known = await candidatesAmong(tx, callId, artistIds);
  const open = await tx
    .select()
    .from(requests)
    .where(and(eq(requests.callId, callId), among(requests.artistId, artistIds), isOpen));

  const skipped = new Map<string, SkipCode>();
  const rows = [...names].flatMap(([artistId, name]) => {
    const instructions = fillTemplate(input.instructions ?? '', { name, role: call.title });
    const ask = { wantsTape, instructions, sidesPath, questions };
    const isTheirs = (row: { artistId: string }) => row.artistId === artistId;
    if (call.status !== 'published' && !known.some(isTheirs)) {
      skipped.set(artistId, call.status === 'draft' ? 'call_not_published' : 'call_closed');
    } else if (open.filter(isTheirs).some((row) => isDeepStrictEqual(gistOf(row), gistOf(ask)))) {
      skipped.set(artistId, 'already_asked');
    }
    return skipped.has(artistId) ? [] : { ...ask, callId, artistId, dueAt: inUtc(dueAt) };
  });
  const sent =
    rows.length === 0
      ? []
      : await tx
          .insert(requests)
          .values(rows)
          .returning({ id: requests.id, artistId: requests.artistId });
  return outcomesFor(artistIds, sent, (artistId) => skipped.get(artistId) ?? 'not_found');
}

/** A trigger refuses a request that was answered or declined. */
export async function cancelRequest(tx: Db, recruiterId: string, id: string) {
  await lockRecruiter(tx, recruiterId);
  await tx
    .update(requests)
    .set({ status: 'cancelled' })
    .where(owned(requests, recruiterId, id));
}

/** Reminds those who have yet to answer for a call, at most hourly. A trigger writes to them. */
export async function remind(tx: Db, recruiterId: string, callId: string) {
  await lockRecruiter(tx, recruiterId);
  await readCall(tx, recruiterId, callId);
  const reminded = await tx
    .update(requests)
    .set({ remindedAt: sql`app_now()` })
    .where(
      and(
        eq(requests.callId, callId),
        isOpen,
        sql`(reminded_at is null or reminded_at <= app_now() - interval '1 hour')`,
        sql`(select visible from artists where artists.id = requests.artist_id)`,
      ),
    )
    .returning({ artistId: requests.artistId });
  return { reminded: new Set(reminded.map(({ artistId }) => artistId)).size };
}

/** Takes these answers out of Needs you, and reads their notifications. */
export async function markSeen(tx: Db, recruiterId: string, ids: string[]) {
  await markNotificationsRead(tx, recruiterId, among(notifications.refId, ids));
  await tx
    .update(requests)
    .set({ seen: true })
    .where(
      and(
        among(requests.id, ids),
        eq(requests.recruiterId, recruiterId),
        not(isOpen),
        not(requests.seen),
      ),
    );
}
