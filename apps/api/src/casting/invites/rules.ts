import {
  fillTemplate,
  inviteInput,
  isHeld,
  type InviteBulkInput,
  type InviteInput,
  type SlotDetails,
} from '@callboard/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { requireProfile } from '../../accounts/profile';
import type { Db } from '../../db/database';
import { invites, slots } from '../../db/schema';
import { conflict, invalid } from '../../http/errors';
import { readCall } from '../calls/queries';
import { outcomesFor, soleId, visibleNames } from '../../records/outcomes';
import { found, lockRecruiter, owned } from '../../records';
import { selectSlots } from '../slots/queries';
import { checkStart, proposeSlots } from '../slots/rules';

async function proposeWithInvites(
  tx: Db,
  recruiterId: string,
  callId: string,
  sent: { id: string; artistId: string }[],
  slot: SlotDetails,
) {
  const proposals = sent.map(({ artistId }) => ({ ...slot, artistId }));
  const outcomes = await proposeSlots(tx, recruiterId, callId, proposals);
  const slotIds = outcomes.flatMap((outcome) => ('id' in outcome ? outcome.id : []));
  const inviteIds = sent.map(({ id }) => id);
  await tx
    .update(invites)
    .set({ slotId: slots.id })
    .from(slots)
    .where(
      and(
        inArray(invites.id, inviteIds),
        inArray(slots.id, slotIds),
        eq(slots.artistId, invites.artistId),
      ),
    );
}

/** Fills `{name}` and `{role}` in the message. A trigger refuses a call that is not published. */
export async function sendInvites(tx: Db, recruiterId: string, input: InviteBulkInput) {
  const { callId, artistIds, message = '', slot } = input;
  const now = await lockRecruiter(tx, recruiterId);
  await requireProfile(tx, recruiterId);
  const call = await readCall(tx, recruiterId, callId);
  if (slot) checkStart(slot.start, now, 'slot.start');
  const names = await visibleNames(tx, artistIds);
  const rows = [...names]
    .map(([artistId, name]) => ({
      callId,
      artistId,
      message: fillTemplate(message, { name, role: call.title }),
    }))
    .filter((row) => inviteInput.shape.message.safeParse(row.message).success);
  const sent =
    rows.length === 0
      ? []
      : await tx
          .insert(invites)
          .values(rows)
          .onConflictDoNothing()
          .returning({ id: invites.id, artistId: invites.artistId });
  if (slot && sent.length > 0) await proposeWithInvites(tx, recruiterId, callId, sent, slot);
  return outcomesFor(artistIds, sent, (artistId) => {
    if (!names.has(artistId)) return 'not_found';
    return rows.some((row) => row.artistId === artistId) ? 'already_invited' : 'too_long';
  });
}

export async function sendInvite(tx: Db, recruiterId: string, { slotId, ...input }: InviteInput) {
  if (slotId && input.slot)
    throw invalid({ slotId: 'Give an existing slot or a new one, not both.' });
  const id = soleId(await sendInvites(tx, recruiterId, { ...input, artistIds: [input.artistId] }));
  if (!slotId) return id;
  const slot = found('slot', await selectSlots(tx, owned(slots, recruiterId, slotId)));
  if (slot.artistId !== input.artistId || slot.callId !== input.callId) {
    throw invalid({ slotId: 'Choose a slot for this artist and this call.' });
  }
  if (!isHeld(slot)) {
    throw conflict(`slot_${slot.status}`, `This slot is ${slot.status}. Propose a new one.`);
  }
  await tx.update(invites).set({ slotId }).where(eq(invites.id, id));
  return id;
}

/** Triggers release its proposed slot, and refuse an invite that was declined or has expired. */
export async function cancelInvite(tx: Db, recruiterId: string, id: string) {
  await lockRecruiter(tx, recruiterId);
  await tx
    .update(invites)
    .set({ status: 'cancelled' })
    .where(owned(invites, recruiterId, id));
}

export async function deleteInvite(tx: Db, recruiterId: string, id: string) {
  await lockRecruiter(tx, recruiterId);
  found(
    'invite',
    await tx
      .delete(invites)
      .where(owned(invites, recruiterId, id))
      .returning(),
  );
}
