import {
  MAX_BULK_ARTISTS,
  messageBody,
  type RegretsInput,
  type RegretsOutcome,
} from '@callboard/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { requireProfile } from '../../accounts/profile';
import { writeMessages } from '../../conversations/rules';
import type { Db } from '../../db/database';
import { calls, candidates } from '../../db/schema';
import { conflict } from '../../http/errors';
import { found, lockRecruiter, owned } from '../../records';
import { REFUSALS } from '../../records/outcomes';
import { catchUpWithTime } from '../upkeep';
import { address, decide } from './rules';
import { isWaiting, knowsOfRole } from './summary';

/**
 * Closes a call whose openings are all booked, and ends everyone else. Only those whom it ends are
 * written to, so a repeat, from any device, finds nobody left to tell.
 */
export async function sendRegrets(
  tx: Db,
  recruiterId: string,
  callId: string,
  { message, keepBackups }: RegretsInput,
): Promise<RegretsOutcome> {
  await lockRecruiter(tx, recruiterId);
  await catchUpWithTime(tx, recruiterId);
  const call = found(
    'call',
    await tx
      .select({ role: calls.title, isCast: sql<boolean>`count_booked(id) >= openings` })
      .from(calls)
      .where(owned(calls, recruiterId, callId))
      .for('no key update'),
  );
  if (!call.isCast) {
    throw conflict('openings_left', 'This role has an opening again. Nobody was turned down.');
  }
  if (message) await requireProfile(tx, recruiterId);

  const rest = await tx
    .select({
      id: candidates.id,
      artistId: candidates.artistId,
      wasHeld: sql<boolean>`stage_rank(stage) >= stage_rank('hold')`,
      knowsOfRole,
    })
    .from(candidates)
    .where(
      and(
        eq(candidates.callId, callId),
        isWaiting,
        keepBackups ? not(candidates.backup) : undefined,
      ),
    )
    .orderBy(candidates.id)
    .for('no key update');
  const readers = rest.filter((each) => each.knowsOfRole).map((each) => ({ ...each, ...call }));
  const letters = message ? [...(await address(tx, readers, message)).values()] : [];
  if (letters.some(({ body }) => !messageBody.safeParse(body).success)) throw REFUSALS.too_long();

  for (const stage of ['released', 'rejected'] as const) {
    const ids = rest
      .filter(({ wasHeld }) => wasHeld === (stage === 'released'))
      .map(({ id }) => id);
    await decide(tx, ids, stage);
  }
  for (let at = 0; at < letters.length; at += MAX_BULK_ARTISTS) {
    await writeMessages(tx, recruiterId, letters.slice(at, at + MAX_BULK_ARTISTS));
  }
  await tx
    .update(calls)
    .set({ status: 'closed' })
    .where(and(eq(calls.id, callId), eq(calls.status, 'published')));
  return { ended: rest.length, told: letters.length };
}
