import { eq, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { throttles } from '../db/schema';
import { digest } from '../http/digest';
import { tooFast } from '../http/errors';

/** Counts attempts in the database, so that the limit holds across processes and restarts. */
function throttle(name: string, max: number, minutes: number, refusal: string) {
  const keyOf = (subject: string) => digest(`${name}:${subject}`);
  const windowEnd = sql`app_now() + make_interval(mins => ${minutes})`;
  const lapsed = sql`${throttles.resetsAt} <= app_now()`;
  return {
    async attempt(db: Db, subject: string) {
      const [{ attempts }] = await db
        .insert(throttles)
        .values({ key: keyOf(subject), attempts: 1, resetsAt: windowEnd })
        .onConflictDoUpdate({
          target: throttles.key,
          set: {
            attempts: sql`case when ${lapsed} then 1 else ${throttles.attempts} + 1 end`,
            resetsAt: sql`case when ${lapsed} then ${windowEnd} else ${throttles.resetsAt} end`,
          },
        })
        .returning({ attempts: throttles.attempts });
      if (attempts > max) throw tooFast(refusal);
    },
    async clear(db: Db, subject: string) {
      await db.delete(throttles).where(eq(throttles.key, keyOf(subject)));
    },
  };
}

export const signInThrottle = throttle(
  'sign-in',
  10,
  15,
  'Too many sign-in attempts. Wait 15 minutes, or reset your password.',
);

export const resetThrottle = throttle(
  'reset',
  3,
  60,
  'Three codes were requested for this address within an hour. Use the latest, or try again later.',
);

export async function forgetLapsedThrottles(db: Db) {
  await db.delete(throttles).where(lte(throttles.resetsAt, sql`app_now()`));
}
