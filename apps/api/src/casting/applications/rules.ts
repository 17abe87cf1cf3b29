import type { ApplicationStatus } from '@callboard/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { applications } from '../../db/schema';
import { conflict } from '../../http/errors';
import { lockRecruiter } from '../../records';

/**
 * Returns those of the applications that are the recruiter's. Triggers move their candidates,
 * and refuse a return to new and any change to a withdrawn application.
 */
export async function setApplicationStatus(
  tx: Db,
  recruiterId: string,
  ids: string[],
  status: ApplicationStatus,
) {
  await lockRecruiter(tx, recruiterId);
  const changed = await tx
    .update(applications)
    .set({ status })
    .where(and(inArray(applications.id, ids), eq(applications.recruiterId, recruiterId)))
    .returning({ id: applications.id, artistId: applications.artistId });
  if (status === 'withdrawn' && changed.length > 0) {
    throw conflict('wrong_state', 'Only the artist can withdraw an application.');
  }
  return changed;
}
