import {
  endOf,
  MAX_SLOT_MINUTES,
  planBackToBack,
  type AuditionDayInput,
  type AuditionDayPlan,
} from '@callboard/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { slots } from '../../db/schema';
import { conflict, invalid } from '../../http/errors';
import { readCall } from '../calls/queries';
import { visibleNames } from '../../records/outcomes';
import { among, inUtc, lockRecruiter } from '../../records';
import { heldSlotsBetween, selectSlots } from './queries';
import { checkStart, proposeSlots } from './rules';
import { slotIsToCome } from '../status';

const MINUTE_MS = 60_000;

/** A first audition that is still to come does not stand in the way of the callback. */
const PRECEDES_CALLBACK = sql`exists (select from candidates
  where id = candidate_id(slots.call_id, slots.artist_id) and stage = 'callback' and since > slots.created_at)`;

export const planChanged = () =>
  conflict('plan_changed', 'Your schedule has changed. Check the new times, then send again.');

/** Stepping around slots pushes the end later, so this reads on until no more are in the way. */
async function findStarts(db: Db, recruiterId: string, input: AuditionDayInput, count: number) {
  const gapMs = input.gapMin * MINUTE_MS;
  const from = new Date(Date.parse(input.start) - gapMs);
  for (let minutes = MAX_SLOT_MINUTES; ; minutes *= 4) {
    const readTo = Date.parse(input.start) + minutes * MINUTE_MS;
    const held = await heldSlotsBetween(db, recruiterId, from, new Date(readTo));
    const starts = planBackToBack(input, count, held);
    const end = endOf({ ...input, start: starts.at(-1) ?? input.start }) + gapMs;
    if (end <= readTo) return { starts, busy: held.filter(({ start }) => Date.parse(start) < end) };
  }
}

/** Leaves out artists who are hidden, hold a coming slot of this type for the call, or do not fit. */
export async function planAuditionDay(
  db: Db,
  recruiterId: string,
  input: AuditionDayInput,
  now: Date,
): Promise<AuditionDayPlan> {
  const { callId, type } = input;
  await readCall(db, recruiterId, callId);
  checkStart(input.start, now);
  if (input.end && Date.parse(input.end) < endOf(input)) {
    throw invalid({ end: 'The day ends before its first slot does.' });
  }
  const artistIds = [...new Set(input.artistIds)];
  const visible = await visibleNames(db, artistIds);
  const holding = await selectSlots(
    db,
    and(
      eq(slots.callId, callId),
      among(slots.artistId, artistIds),
      eq(slots.type, type),
      slotIsToCome,
      not(PRECEDES_CALLBACK),
    ),
  );
  const free = [...visible.keys()].filter((id) => !holding.some(({ artistId }) => artistId === id));
  const { starts, busy } = await findStarts(db, recruiterId, input, free.length);
  const results = artistIds.map((artistId) => {
    if (!free.includes(artistId)) {
      return { artistId, ok: false, code: visible.has(artistId) ? 'already_booked' : 'not_found' };
    }
    const start = starts.at(free.indexOf(artistId));
    return start ? { artistId, ok: true, start } : { artistId, ok: false, code: 'no_time_left' };
  });
  return { results, busy };
}

export async function bookAuditionDay(tx: Db, recruiterId: string, input: AuditionDayInput) {
  const plan = await planAuditionDay(tx, recruiterId, input, await lockRecruiter(tx, recruiterId));
  const proposals = plan.results.flatMap(({ artistId, start }) =>
    start ? { ...input, artistId, start } : [],
  );
  const expected = input.expectedStarts?.map(inUtc).join();
  if (expected !== undefined && expected !== proposals.map(({ start }) => start).join()) {
    throw planChanged();
  }
  await proposeSlots(tx, recruiterId, input.callId, proposals);
  return plan;
}
