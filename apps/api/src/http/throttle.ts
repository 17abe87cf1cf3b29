import { normalizeIP } from '@fastify/rate-limit';
import { and, eq, lte, not, sql, type SQL } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/database';
import { throttles } from '../db/schema';
import { digest } from './digest';
import { LimitError, type Reset } from './limit-error';

/** An IPv6 client owns a whole /64, so that counts as one address. */
export const clientAddress = (request: FastifyRequest) => normalizeIP(request.ip);

export const afterMinutes = (minutes: number) => sql`app_now() + make_interval(mins => ${minutes})`;

const lapsed = sql`(${throttles.resetsAt} <= app_now())`;
const TALLY = {
  count: throttles.attempts,
  resetsAt: throttles.resetsAt,
  waitSeconds: sql<number>`ceil(extract(epoch from ${throttles.resetsAt} - app_now()))::int`,
};

/** Counts in the database, so that a limit holds across processes and restarts. */
export function counter(name: string, windowEnd: SQL) {
  const keyOf = (subject: string) => digest(`${name}:${subject}`);
  const current = (subject: string) => and(eq(throttles.key, keyOf(subject)), not(lapsed));
  return {
    /** In a transaction, this also locks the count. */
    async add(db: Db, subject: string, amount = 1) {
      const [tally] = await db
        .insert(throttles)
        .values({ key: keyOf(subject), attempts: amount, resetsAt: windowEnd })
        .onConflictDoUpdate({
          target: throttles.key,
          set: {
            attempts: sql`excluded.attempts + case when ${lapsed} then 0 else ${throttles.attempts} end`,
            resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${throttles.resetsAt} end`,
          },
        })
        .returning(TALLY);
      return tally;
    },
    read: async (db: Db, subject: string) =>
      (await db.select(TALLY).from(throttles).where(current(subject))).at(0),
    async takeBack(db: Db, subject: string, amount = 1) {
      await db
        .update(throttles)
        .set({ attempts: sql`greatest(0, ${throttles.attempts} - ${amount})` })
        .where(current(subject));
    },
    async clear(db: Db, subject: string) {
      await db.delete(throttles).where(eq(throttles.key, keyOf(subject)));
    },
  };
}

/** A counter that answers 429 past `max` in a window. The refusal adds when to try again. */
export function throttle(name: string, max: number, minutes: number, refusal: string) {
  const attempts = counter(name, afterMinutes(minutes));
  const refuse = (reset: Reset) =>
    new LimitError('too_fast', (when) => `${refusal} Try again ${when}.`, reset);
  return {
    takeBack: attempts.takeBack,
    clear: attempts.clear,
    async attempt(db: Db, subject: string, amount = 1) {
      const tally = await attempts.add(db, subject, amount);
      if (tally.count <= max) return;
      await attempts.takeBack(db, subject, amount);
      throw refuse(tally);
    },
    /** Refuses as `attempt` would, without counting. */
    async requireRoom(db: Db, subject: string) {
      const tally = await attempts.read(db, subject);
      if (tally && tally.count >= max) throw refuse(tally);
    },
  };
}

export async function forgetLapsedThrottles(db: Db) {
  await db.delete(throttles).where(lte(throttles.resetsAt, sql`app_now()`));
}
