import { startProblem, type SlotChange, type SlotDetails } from '@callboard/contract';
import { and, eq } from 'drizzle-orm';
import { requireProfile } from '../../accounts/profile';
import type { Db } from '../../db/database';
import { invites, slots } from '../../db/schema';
import { invalid } from '../../http/errors';
import { readCall } from '../calls/queries';
import { outcomesFor, requireVisible, visibleNames } from '../../records/outcomes';
import { found, inUtc, lockRecruiter, owned } from '../../records';
import { inviteHasLapsed } from '../status';
import { selectSlots } from './queries';

export function checkStart(start: string, now: Date, field = 'start') {
  const problem = startProblem(start, now);
  if (problem) throw invalid({ [field]: problem });
}

const toColumns = (details: SlotDetails) => ({
  type: details.type,
  start: inUtc(details.start),
  durationMin: details.durationMin,
  place: details.place || null,
  videoLink: details.videoLink || null,
  instructions: details.instructions || null,
  notes: details.notes || null,
});

/** Proposes one slot to each artist. Overlaps are allowed. */
export async function proposeSlots(
  tx: Db,
  recruiterId: string,
  callId: string,
  proposals: (SlotDetails & { artistId: string })[],
) {
  const now = await lockRecruiter(tx, recruiterId);
  await requireProfile(tx, recruiterId);
  await readCall(tx, recruiterId, callId);
  for (const { start } of proposals) checkStart(start, now);
  const artistIds = proposals.map(({ artistId }) => artistId);
  const names = await visibleNames(tx, artistIds);
  const rows = proposals
    .filter(({ artistId }) => names.has(artistId))
    .map((proposal) => ({ ...toColumns(proposal), callId, artistId: proposal.artistId }));
  const made =
    rows.length === 0
      ? []
      : await tx.insert(slots).values(rows).returning({ id: slots.id, artistId: slots.artistId });
  return outcomesFor(artistIds, made, () => 'not_found');
}

/** Triggers return a moved slot to proposed, and tell an artist who had ever confirmed it. */
export async function changeSlot(tx: Db, recruiterId: string, id: string, change: SlotChange) {
  const now = await lockRecruiter(tx, recruiterId);
  const slot = found('slot', await selectSlots(tx, owned(slots, recruiterId, id)));
  const columns = toColumns({ ...slot, ...change });
  const isOfferedAgain = slot.status === 'declined' && change.start !== undefined && !change.status;
  if (isOfferedAgain || columns.start !== slot.start || columns.durationMin !== slot.durationMin) {
    checkStart(columns.start, now);
    await requireVisible(tx, slot.artistId);
    // An invite that has lapsed must not go on to release the new proposal.
    await tx
      .update(invites)
      .set({ status: 'expired' })
      .where(and(eq(invites.slotId, id), inviteHasLapsed));
  }
  await tx
    .update(slots)
    .set({
      ...columns,
      attendance: change.attendance,
      status: isOfferedAgain ? 'proposed' : change.status,
    })
    .where(eq(slots.id, id));
}

export async function deleteSlot(tx: Db, recruiterId: string, id: string) {
  await lockRecruiter(tx, recruiterId);
  found(
    'slot',
    await tx
      .delete(slots)
      .where(owned(slots, recruiterId, id))
      .returning(),
  );
}
