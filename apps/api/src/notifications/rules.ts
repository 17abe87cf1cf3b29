import { and, eq, not, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { notifications } from '../db/schema';
import { lockRecruiter } from '../records';

/** Marks all of the recruiter's notifications, or those that meet the condition. */
export async function markNotificationsRead(tx: Db, recruiterId: string, which?: SQL) {
  await lockRecruiter(tx, recruiterId);
  await tx
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.recruiterId, recruiterId), not(notifications.read), which));
}
