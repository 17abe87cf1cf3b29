import {
  isHeld,
  type ApplicationInput,
  type InviteAnswer,
  type ReplyInput,
  type SlotAnswer,
} from '@callboard/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import {
  applications,
  calls,
  invites,
  messages,
  slots,
  threads,
  type requests,
} from '../../db/schema';
import { conflict } from '../../http/errors';
import { requireVisible } from '../../records/outcomes';
import { found, lockOwner } from '../../records';
import { selectSlots } from '../slots/queries';

// Each action only writes its row. Triggers refuse what is too late, and do the rest.

type Target =
  | typeof calls
  | typeof applications
  | typeof invites
  | typeof requests
  | typeof slots
  | typeof threads;

export async function lockOwnerOf(tx: Db, noun: string, table: Target, id: string) {
  const owner = tx.select({ id: table.recruiterId }).from(table).where(eq(table.id, id));
  found(noun, await lockOwner(tx, owner));
  // Waiting here for another program would hold up all of the owner's other work.
  await tx
    .select({ id: table.id })
    .from(table)
    .where(eq(table.id, id))
    .for('no key update', { noWait: true });
}

export async function apply(tx: Db, input: ApplicationInput) {
  await lockOwnerOf(tx, 'call', calls, input.callId);
  await requireVisible(tx, input.artistId);
  const [made] = await tx
    .insert(applications)
    .values(input)
    .onConflictDoNothing()
    .returning({ id: applications.id });
  if (!made) throw conflict('already_applied', 'This artist has already applied to this call.');
  return made.id;
}

export async function withdraw(tx: Db, id: string) {
  await lockOwnerOf(tx, 'application', applications, id);
  await tx.update(applications).set({ status: 'withdrawn' }).where(eq(applications.id, id));
}

const slotMoved = () =>
  conflict('slot_moved', 'This slot has been moved. Answer for its new time.');

const isSameTime = (seen: string, start: string) => Date.parse(seen) === Date.parse(start);

/** `seen` is the start of the invite's slot, as the artist saw it. Without it, a moved slot stays proposed. */
export async function answerInvite(tx: Db, id: string, status: InviteAnswer, seen?: string) {
  await lockOwnerOf(tx, 'invite', invites, id);
  if (seen && status === 'accepted') {
    const itsSlot = tx.select({ id: invites.slotId }).from(invites).where(eq(invites.id, id));
    const [slot] = await selectSlots(tx, eq(slots.id, itsSlot)).for('no key update');
    if (slot?.status === 'proposed') {
      if (!isSameTime(seen, slot.start)) throw slotMoved();
      // The artist has seen where it moved to, so accepting may confirm it.
      if (slot.wasMoved)
        await tx.update(slots).set({ wasMoved: false }).where(eq(slots.id, slot.id));
    }
  }
  await tx.update(invites).set({ status }).where(eq(invites.id, id));
}

/** `seen` is the start that the artist saw. Confirming a slot that has been moved needs it. */
export async function answerSlot(tx: Db, id: string, status: SlotAnswer, seen?: string) {
  await lockOwnerOf(tx, 'slot', slots, id);
  const slot = found('slot', await selectSlots(tx, eq(slots.id, id)).for('no key update'));
  const isUnsure = status === 'confirmed' && slot.status === 'proposed' && slot.wasMoved;
  if (isHeld(slot) && (seen ? !isSameTime(seen, slot.start) : isUnsure)) throw slotMoved();
  await tx.update(slots).set({ status }).where(eq(slots.id, id));
}

export async function replyToRecruiter(tx: Db, input: ReplyInput) {
  await lockOwnerOf(tx, 'conversation', threads, input.threadId);
  const [{ id }] = await tx
    .insert(messages)
    .values({ ...input, senderRole: 'artist' })
    .returning({ id: messages.id });
  return id;
}
