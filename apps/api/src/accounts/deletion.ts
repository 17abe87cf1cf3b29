import { eq, lte, sql } from 'drizzle-orm';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { passwordResets, recruiters } from '../db/schema';
import { endSessions } from './sessions';
import { distrustClients } from './sign-in-guard';

/** Ends whatever a recruiter has under way, in the transaction that closes their account. */
export type WindDown = (tx: Db, recruiterId: string) => Promise<unknown>;

export function deleteAccount(db: Db, recruiterId: string, windDown: WindDown) {
  return db.transaction(async (tx) => {
    await tx
      .update(recruiters)
      .set({
        status: 'deleted',
        deletedAt: sql`app_now()`,
        email: null,
        passwordHash: null,
        pushTokens: [],
        calendarToken: null,
      })
      .where(eq(recruiters.id, recruiterId));
    await tx.delete(passwordResets).where(eq(passwordResets.recruiterId, recruiterId));
    await endSessions(tx, recruiterId, 'account_deleted');
    await distrustClients(tx, recruiterId);
    await windDown(tx, recruiterId);
  });
}

/** The wait leaves artists time to see the cancellations. Every record goes by cascade. */
export async function eraseDeletedAccounts({ db }: Core) {
  await db.delete(recruiters).where(lte(recruiters.deletedAt, sql`app_now() - interval '28 days'`));
}
