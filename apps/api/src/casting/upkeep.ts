import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { calls, invites, slots } from '../db/schema';
import { lockOwner } from '../records';
import { callHasLapsed, inviteHasLapsed, slotIsOver } from './status';

// The first bound lets the index skip slots that are still to come.
const slotHasLapsed = sql`slots.start < app_now() and ${slotIsOver}`;

/** Stores what reads already show: closed calls, expired invites and finished slots. */
export async function settleWorkflow({ db }: Core) {
  const owners = (table: typeof calls | typeof invites | typeof slots, lapsed: SQL) =>
    db.select({ id: table.recruiterId }).from(table).where(lapsed);
  const due = await owners(calls, callHasLapsed)
    .union(owners(invites, inviteHasLapsed))
    .union(owners(slots, slotHasLapsed));
  for (const { id } of due) {
    await db.transaction(async (tx) => {
      await lockOwner(tx, id);
      await tx
        .update(calls)
        .set({ status: 'closed' })
        .where(and(eq(calls.recruiterId, id), callHasLapsed));
      await tx
        .update(invites)
        .set({ status: 'expired' })
        .where(and(eq(invites.recruiterId, id), inviteHasLapsed));
      await tx
        .update(slots)
        .set({ status: 'done' })
        .where(and(eq(slots.recruiterId, id), slotHasLapsed));
    });
  }
}

/** Closes a departing recruiter's calls and cancels their future slots. */
export async function windDownRecruiter(tx: Db, recruiterId: string) {
  await tx
    .update(calls)
    .set({ status: 'closed' })
    .where(and(eq(calls.recruiterId, recruiterId), eq(calls.status, 'published')));
  await tx
    .update(slots)
    .set({ status: 'cancelled' })
    .where(
      and(
        eq(slots.recruiterId, recruiterId),
        inArray(slots.status, ['proposed', 'confirmed']),
        gt(slots.start, sql`app_now()`),
      ),
    );
}
