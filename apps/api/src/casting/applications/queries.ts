import {
  type ApplicationPage,
  type ApplicationQuery,
  type ApplicationStatus,
} from '@callboard/contract';
import { and, count, desc, getTableColumns, gte, inArray, lt, type SQL } from 'drizzle-orm';
import { withArtists } from '../../artists/cards';
import { maskContacts } from '../../artists/mask-contacts';
import type { Core } from '../../core';
import type { Db } from '../../db/database';
import { applications, businessProfiles, calls } from '../../db/schema';
import {
  aboutCallAndArtist,
  found,
  inUtc,
  isNarrowed,
  matching,
  onePage,
  owned,
  type Viewer,
} from '../../records';
import { candidateOf } from '../candidates/summary';
import { applicationIsNew, callTitleOf, inArchive, outsideArchive } from '../status';
import { catchUpWithTime } from '../upkeep';
import { missesOf, ROLE_NEEDS } from '../calls/misses';
import { nearestApplications, ofBusiness, ofCall, originAxis } from './nearest';

export const APPLICATION_COLUMNS = {
  ...getTableColumns(applications),
  callTitle: callTitleOf('applications'),
};

/** Afterwards the recruiter's sort keys reflect every committed change. */
export interface NeedsSortKeys {
  catchUpSortKeys(recruiterId: string): Promise<void>;
}

async function readApplications(core: Core, viewer: Viewer, where: SQL | undefined) {
  const rows = await core.db
    .select({
      ...APPLICATION_COLUMNS,
      candidate: candidateOf('applications'),
      needs: ROLE_NEEDS,
      lat: originAxis('lat'),
      lng: originAxis('lng'),
    })
    .from(applications)
    .leftJoin(calls, ofCall)
    .leftJoin(businessProfiles, ofBusiness)
    .where(where);
  const shown = await withArtists(core, viewer, rows, ({ lat, lng }) =>
    lat === null || lng === null ? null : { lat, lng },
  );
  return shown.map((row) => ({
    ...row,
    coverNote: shownCoverNote(row),
    misses: missesOf(row),
    distanceKm: row.artist?.distanceKm ?? null,
  }));
}

/** A cover note is the artist's own text, so it goes with their profile. */
export const shownCoverNote = (row: { artist: object | null; coverNote: string | null }) =>
  row.artist && row.coverNote ? maskContacts(row.coverNote) : '';

export async function readApplication(core: Core, viewer: Viewer, id: string) {
  await catchUpWithTime(core.db, viewer.recruiterId);
  const mine = owned(applications, viewer.recruiterId, id);
  return found('application', await readApplications(core, viewer, mine));
}

function newestApplications(db: Db, where: SQL | undefined, query: ApplicationQuery) {
  const ids = db.select({ id: applications.id }).from(applications).where(where);
  return onePage(
    ids.orderBy(desc(applications.createdAt), desc(applications.id)).$dynamic(),
    query,
  );
}

async function countByStatus(db: Db, where: SQL | undefined) {
  const counts: Record<ApplicationStatus, number> = {
    new: 0,
    viewed: 0,
    shortlisted: 0,
    rejected: 0,
    withdrawn: 0,
  };
  const rows = await db
    .select({ status: applications.status, total: count() })
    .from(applications)
    .where(where)
    .groupBy(applications.status);
  for (const { status, total } of rows) counts[status] = total;
  return counts;
}

export async function listApplications(
  core: Core & NeedsSortKeys,
  viewer: Viewer,
  query: ApplicationQuery,
): Promise<ApplicationPage> {
  const { from, to, status, page, pageSize } = query;
  const where = and(
    aboutCallAndArtist(core.db, applications, viewer.recruiterId, query),
    from ? gte(applications.createdAt, inUtc(from)) : undefined,
    to ? lt(applications.createdAt, inUtc(to)) : undefined,
  );
  // All the new ones are the dashboard's count, which leaves out archived projects.
  const counted = isNarrowed(query)
    ? undefined
    : outsideArchive(viewer.recruiterId, applications.callId);
  async function readPage() {
    await catchUpWithTime(core.db, viewer.recruiterId);
    if (query.sort === 'distance') await core.catchUpSortKeys(viewer.recruiterId);
    const shown = and(
      where,
      matching(applications.status, status),
      status === 'new' ? counted : undefined,
    );
    const sorted =
      query.sort === 'newest'
        ? await newestApplications(core.db, shown, query)
        : await nearestApplications(core, viewer.recruiterId, shown, query);
    const ids = sorted.map(({ id }) => id);
    const items = await readApplications(core, viewer, inArray(applications.id, ids));
    return items.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  }
  const [items, all, archived] = await Promise.all([
    readPage(),
    countByStatus(core.db, where),
    counted
      ? core.db.$count(
          applications,
          and(where, applicationIsNew, inArchive(viewer.recruiterId, applications.callId)),
        )
      : 0,
  ]);
  const counts = { ...all, new: all.new - archived };
  const total = status ? counts[status] : Object.values(all).reduce((sum, each) => sum + each);
  return { items, total, page, pageSize, counts };
}
