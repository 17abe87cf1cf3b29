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
  matching,
  onePage,
  owned,
  type Viewer,
} from '../../records';
import { nearestApplications, ofBusiness, ofCall, originAxis } from './nearest';

async function readApplications(core: Core, viewer: Viewer, where: SQL | undefined) {
  const rows = await core.db
    .select({ ...getTableColumns(applications), lat: originAxis('lat'), lng: originAxis('lng') })
    .from(applications)
    .leftJoin(calls, ofCall)
    .leftJoin(businessProfiles, ofBusiness)
    .where(where);
  const shown = await withArtists(core, viewer, rows, ({ lat, lng }) =>
    lat === null || lng === null ? null : { lat, lng },
  );
  return shown.map((row) => ({
    ...row,
    // A cover note is the artist's own text, so it goes with their profile.
    coverNote: row.artist ? maskContacts(row.coverNote) : '',
    distanceKm: row.artist?.distanceKm ?? null,
  }));
}

export async function readApplication(core: Core, viewer: Viewer, id: string) {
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
  core: Core,
  viewer: Viewer,
  query: ApplicationQuery,
): Promise<ApplicationPage> {
  const { from, to, status, page, pageSize } = query;
  const where = and(
    aboutCallAndArtist(core.db, applications, viewer.recruiterId, query),
    from ? gte(applications.createdAt, inUtc(from)) : undefined,
    to ? lt(applications.createdAt, inUtc(to)) : undefined,
  );
  async function readPage() {
    const shown = and(where, matching(applications.status, status));
    const sorted =
      query.sort === 'newest'
        ? await newestApplications(core.db, shown, query)
        : await nearestApplications(core, viewer.recruiterId, shown, query);
    const ids = sorted.map(({ id }) => id);
    const items = await readApplications(core, viewer, inArray(applications.id, ids));
    return items.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  }
  const [items, counts] = await Promise.all([readPage(), countByStatus(core.db, where)]);
  const total = status ? counts[status] : Object.values(counts).reduce((sum, each) => sum + each);
  return { items, total, page, pageSize, counts };
}
