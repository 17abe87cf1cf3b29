import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Core } from '../core';
import { queryRows, type Db } from '../db/database';
import { artistFeed, calls, events, invites, requests, slots } from '../db/schema';
import { lockOwner } from '../records';
import { callHasLapsed, callIsOpen, inviteHasLapsed, slotIsOver, slotIsToCome } from './status';

const slotIsMissed = sql`(slots.status = 'proposed' and not slots.missed and slots.start <= app_now()
  and slots.attendance is null)`;

/** What time does to records, in the order in which to store it. */
const LAPSES = [
  { table: slots, isDue: slotIsOver, change: sql`status = 'done'` },
  { table: calls, isDue: callHasLapsed, change: sql`status = 'closed'` },
  { table: invites, isDue: inviteHasLapsed, change: sql`status = 'expired'` },
  { table: slots, isDue: slotIsMissed, change: sql`missed = true` },
];

const recruitersBehind = (db: Db, only: SQL) =>
  queryRows<{ id: string }>(
    db,
    sql.join(
      LAPSES.map(
        ({ table, isDue }) =>
          sql`select recruiter_id as id from ${table} where ${isDue} and ${only}`,
      ),
      sql` union `,
    ),
  );

async function storeLapses(db: Db, only: SQL) {
  for (const { id } of await recruitersBehind(db, only)) {
    await db.transaction(async (tx) => {
      await lockOwner(tx, id);
      for (const { table, isDue, change } of LAPSES) {
        await tx.execute(
          sql`update ${table} set ${change} where recruiter_id = ${id} and ${isDue}`,
        );
      }
    });
  }
}

/** Stores what time has done to a recruiter's records. Call it before reading or deciding a stage. */
export const catchUpWithTime = (db: Db, recruiterId: string) =>
  storeLapses(db, sql`recruiter_id = ${recruiterId}`);

/** The same for everyone, so that artists and running apps hear of it. */
export const sweepLapses = ({ db }: Core) => storeLapses(db, sql`true`);

const FEED_START = sql`app_now() - interval '30 days'`;

/** A candidate's history lasts as long as the call. */
export async function forgetOldEvents({ db }: Core) {
  await db.delete(artistFeed).where(sql`${artistFeed.addedAt} < ${FEED_START}`);
  await db.delete(events).where(sql`${events.callId} is null and ${events.at} < ${FEED_START}
    and not exists (select from artist_feed where event_id = events.id)`);
}

/** Closes a departing recruiter's calls and cancels their open requests and future slots. */
export async function windDownRecruiter(tx: Db, recruiterId: string) {
  await tx
    .update(calls)
    .set({ status: 'closed' })
    .where(and(eq(calls.recruiterId, recruiterId), callIsOpen));
  await tx
    .update(slots)
    .set({ status: 'cancelled' })
    .where(and(eq(slots.recruiterId, recruiterId), slotIsToCome));
  await tx
    .update(requests)
    .set({ status: 'cancelled' })
    .where(and(eq(requests.recruiterId, recruiterId), eq(requests.status, 'sent')));
}
