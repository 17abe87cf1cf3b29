import { candidateIdOf, type RunningOrderQuery } from '@callboard/contract';
import { and, eq, isNotNull, notInArray, sql } from 'drizzle-orm';
import { withArtists } from '../artists/cards';
import { selectSlots, slotsDuring } from '../casting/slots/queries';
import { slotStatus } from '../casting/status';
import { catchUpWithTime } from '../casting/upkeep';
import type { Core } from '../core';
import { candidates, slots } from '../db/schema';
import { among, inUtc, type Viewer } from '../records';
import { readRows } from './pipeline-rows';

export async function readRunningOrder(core: Core, viewer: Viewer, day: RunningOrderQuery) {
  const { recruiterId } = viewer;
  await catchUpWithTime(core.db, recruiterId);
  const rows = await selectSlots(
    core.db,
    and(
      slotsDuring(recruiterId, inUtc(day.from), inUtc(day.to)),
      notInArray(slotStatus, ['cancelled', 'declined']),
    ),
  ).orderBy(slots.start, slots.id);
  const ids = rows.flatMap(({ callId, artistId }) =>
    callId ? candidateIdOf(callId, artistId) : [],
  );
  const theirs = and(
    eq(candidates.recruiterId, recruiterId),
    among(candidates.id, ids),
    isNotNull(candidates.stage),
  );
  const [shown, items] = await Promise.all([
    withArtists(core, viewer, rows),
    readRows(core, viewer, sql`array(select id from ${candidates} where ${theirs})`),
  ]);
  return { slots: shown, items };
}
