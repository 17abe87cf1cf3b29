import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { recruiters, type CodeTable } from '../db/schema';
import { digest } from '../http/digest';
import { invalid } from '../http/errors';
import { afterMinutes } from '../http/throttle';

const MAX_TRIES = 5;

/** Eight-digit codes that prove who reads an address. Only an account's latest works, and once. */
export function mailedCodes(table: CodeTable, minutes: number) {
  return {
    async issue(db: Db, recruiterId: string, email: string) {
      const code = String(randomInt(100_000_000)).padStart(8, '0');
      const fresh = { codeHash: digest(email + code), expiresAt: afterMinutes(minutes), tries: 0 };
      await db
        .insert(table)
        .values({ recruiterId, ...fresh })
        .onConflictDoUpdate({ target: table.recruiterId, set: fresh });
      return code;
    },

    /** Marks the address confirmed, and runs `grant` in the same transaction. */
    async redeem<Granted extends object>(
      db: Db,
      { email, code }: { email: string; code: string },
      grant: (tx: Db, recruiterId: string) => Promise<Granted>,
    ) {
      const granted = await db.transaction(async (tx) => {
        const [owner] = await tx
          .select({ id: recruiters.id })
          .from(recruiters)
          .where(eq(recruiters.email, email))
          .for('no key update');
        if (!owner) return undefined;
        const own = eq(table.recruiterId, owner.id);
        const [issued] = await tx
          .update(table)
          .set({ tries: sql`${table.tries} + 1` })
          .where(and(own, gt(table.expiresAt, sql`app_now()`), lt(table.tries, MAX_TRIES)))
          .returning();
        // Returning, not throwing, commits the spent try.
        if (issued?.codeHash !== digest(email + code)) return undefined;

        await tx.delete(table).where(own);
        await tx
          .update(recruiters)
          .set({ emailConfirmed: true })
          .where(eq(recruiters.id, owner.id));
        return grant(tx, owner.id);
      });
      if (!granted) throw invalid({ code: 'This code is wrong or has expired.' });
      return granted;
    },
  };
}
