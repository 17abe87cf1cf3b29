import { delayed, isHeld, type DelayInput } from '@callboard/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { slots } from '../../db/schema';
import { among, found, inUtc, lockRecruiter } from '../../records';
import { visibleNames } from '../../records/outcomes';
import { planChanged } from './audition-day';
import { selectSlots } from './queries';
import { checkStart } from './rules';

/** Moves the slots later and tells each artist. A hidden artist's slot stays where it is. */
export async function delaySlots(tx: Db, recruiterId: string, input: DelayInput) {
  const { minutes } = input;
  const now = await lockRecruiter(tx, recruiterId);
  const asked = input.slots.map(({ slotId }) => slotId);
  const rows = await selectSlots(
    tx,
    and(eq(slots.recruiterId, recruiterId), among(slots.id, asked)),
  );
  for (const { slotId, start } of input.slots) {
    const slot = found(
      'slot',
      rows.filter(({ id }) => id === slotId),
    );
    if (!isHeld(slot) || slot.start !== inUtc(start)) throw planChanged();
    checkStart(delayed(start, minutes), now, 'minutes');
  }

  const visible = await visibleNames(
    tx,
    rows.map(({ artistId }) => artistId),
  );
  const moving = among(
    slots.id,
    rows.flatMap(({ id, artistId }) => (visible.has(artistId) ? id : [])),
  );
  const delay = sql`make_interval(mins => ${minutes})`;
  await tx
    .update(slots)
    .set({ start: sql`start + ${delay}` })
    .where(moving);
  // A trigger has told those who had confirmed. The others may be on their way too.
  await tx.execute(sql`select send_slot_notice('slot_moved', slots, type, start - ${delay})
    from slots where ${moving} and not was_confirmed`);
  const results = rows.map(({ artistId }) =>
    visible.has(artistId) ? { artistId, ok: true } : { artistId, ok: false, code: 'not_found' },
  );
  return { results };
}
