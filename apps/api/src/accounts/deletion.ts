import { eq, lte, sql } from 'drizzle-orm';
import type { Core } from '../context';
import type { Db } from '../db/database';
import { passwordResets, recruiters } from '../db/schema';
import { windDownRecruiter } from '../workflow/upkeep';
import { endAllSessions } from './sessions';

export function deleteAccount(db: Db, recruiterId: string) {
  return db.transaction(async (tx) => {
    await tx
      .update(recruiters)
      .set({
        status: 'deleted',
        deletedAt: sql`app_now()`,
        email: null,
        passwordHash: null,
        pushTokens: [],
      })
      .where(eq(recruiters.id, recruiterId));
    await tx.delete(passwordResets).where(eq(passwordResets.recruiterId, recruiterId));
    await endAllSessions(tx, recruiterId);
    await windDownRecruiter(tx, recruiterId);
  });
}

/** The wait leaves artists time to see the cancellations. Every record goes by cascade. */
export async function eraseDeletedAccounts({ db }: Core) {
  await db.delete(recruiters).where(lte(recruiters.deletedAt, sql`app_now() - interval '28 days'`));
}
