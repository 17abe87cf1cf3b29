import type { BulkOutcome } from '@callboard/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { applications } from '../../db/schema';
import { notFound } from '../../http/errors';
import { setApplicationStatus } from './rules';
import { among, lockRecruiter } from '../../records';

const SKIPPED: Record<string, string | undefined> = {
  rejected: 'already_rejected',
  withdrawn: 'withdrawn',
};

export async function rejectMany(tx: Db, recruiterId: string, ids: string[]): Promise<BulkOutcome> {
  await lockRecruiter(tx, recruiterId);
  const found = await tx
    .select({ id: applications.id, artistId: applications.artistId, status: applications.status })
    .from(applications)
    .where(and(among(applications.id, ids), eq(applications.recruiterId, recruiterId)))
    .for('no key update');
  if (found.length < new Set(ids).size) {
    throw notFound('One of these applications is no longer available.');
  }
  found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const open = found.filter(({ status }) => !SKIPPED[status]).map(({ id }) => id);
  await setApplicationStatus(tx, recruiterId, open, 'rejected');
  return {
    results: found.map(({ artistId, status }) => ({
      artistId,
      ok: !SKIPPED[status],
      code: SKIPPED[status],
    })),
  };
}
