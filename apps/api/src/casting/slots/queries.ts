import {
  isHeld,
  MAX_PAGE_SIZE,
  MAX_SLOT_MINUTES,
  type OverlapQuery,
  type PageQuery,
  type SlotQuery,
} from '@callboard/contract';
import { and, desc, eq, getTableColumns, gte, lt, ne, sql, type SQL } from 'drizzle-orm';
import { withArtists } from '../../artists/cards';
import type { Core } from '../../core';
import type { Db } from '../../db/database';
import { slots } from '../../db/schema';
import {
  aboutCallAndArtist,
  found,
  inUtc,
  isNarrowed,
  matching,
  onePage,
  owned,
  pageWith,
  type Viewer,
} from '../../records';
import {
  callTitleOf,
  outsideArchive,
  slotEnd,
  slotIsHeld,
  slotIsUpcoming,
  slotStatus,
} from '../status';

export const SLOT_COLUMNS = {
  ...getTableColumns(slots),
  status: slotStatus,
  callTitle: callTitleOf('slots'),
};

export const selectSlots = (db: Db, where: SQL | undefined) =>
  db.select(SLOT_COLUMNS).from(slots).where(where).$dynamic();

const WHEN = {
  upcoming: slotIsUpcoming,
  // The first bound lets the index skip the past.
  future: sql`(slots.start > app_now() - make_interval(mins => ${MAX_SLOT_MINUTES}) and ${slotEnd} > app_now())`,
  past: sql`${slotEnd} <= app_now()`,
};

/** The recruiter's slots that share time with a span. Slots that only touch it do not. */
export const slotsDuring = (recruiterId: string, from: string, to: string) =>
  and(
    eq(slots.recruiterId, recruiterId),
    sql`slots.start > ${from}::timestamptz - make_interval(mins => ${MAX_SLOT_MINUTES})`,
    sql`slots.start < ${to} and ${slotEnd} > ${from}`,
  );

const heldDuring = (recruiterId: string, from: string, to: string) =>
  and(slotsDuring(recruiterId, from, to), slotIsHeld);

export const heldSlotsBetween = (db: Db, recruiterId: string, from: Date, to: Date) =>
  selectSlots(db, heldDuring(recruiterId, from.toISOString(), to.toISOString())).orderBy(
    slots.start,
  );

function pageOfSlots(
  core: Core,
  viewer: Viewer,
  where: SQL | undefined,
  query: PageQuery,
  isBackwards = false,
) {
  const sorted = selectSlots(core.db, where).orderBy(
    isBackwards ? desc(slots.start) : slots.start,
    slots.id,
  );
  const items = onePage(sorted, query).then((rows) => withArtists(core, viewer, rows));
  return pageWith(query, items, core.db.$count(slots, where));
}

export function listSlots(core: Core, viewer: Viewer, query: SlotQuery) {
  const where = and(
    aboutCallAndArtist(core.db, slots, viewer.recruiterId, query),
    matching(slotStatus, query.status),
    query.withoutCancelled && ne(slotStatus, 'cancelled'),
    query.from ? gte(slots.start, inUtc(query.from)) : undefined,
    query.to ? lt(slots.start, inUtc(query.to)) : undefined,
    query.when && WHEN[query.when],
    query.when === 'upcoming' && !isNarrowed(query)
      ? outsideArchive(viewer.recruiterId, slots.callId)
      : undefined,
  );
  return pageOfSlots(core, viewer, where, query, query.when === 'past');
}

export function listOverlaps(core: Core, viewer: Viewer, query: OverlapQuery) {
  const end = new Date(Date.parse(query.start) + query.durationMin * 60_000).toISOString();
  const where = and(
    heldDuring(viewer.recruiterId, inUtc(query.start), end),
    query.exceptId ? ne(slots.id, query.exceptId) : undefined,
  );
  return pageOfSlots(core, viewer, where, query);
}

export async function readSlot(core: Core, viewer: Viewer, id: string) {
  const rows = await selectSlots(core.db, owned(slots, viewer.recruiterId, id));
  const slot = found('slot', await withArtists(core, viewer, rows));
  if (!isHeld(slot)) return { ...slot, overlaps: [] };
  const query = { ...slot, exceptId: id, page: 1, pageSize: MAX_PAGE_SIZE };
  return { ...slot, overlaps: (await listOverlaps(core, viewer, query)).items };
}
