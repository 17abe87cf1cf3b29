import {
  type ApplicationPage,
  type ApplicationQuery,
  type ApplicationStatus,
} from '@callboard/contract';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { withArtists } from '../../artists/cards';
import { maskContacts } from '../../artists/mask-contacts';
import type { Core } from '../../context';
import type { Db } from '../../db/database';
import { applications, artists, businessProfiles, calls } from '../../db/schema';
import {
  aboutCallAndArtist,
  found,
  inUtc,
  matching,
  onePage,
  owned,
  type Viewer,
} from '../records';

/** Distances are from the call's place, or from the business's when the call is remote or gone. */
const originAxis = (axis: 'lat' | 'lng') =>
  sql<
    number | null
  >`(case when ${calls.mode} = 'in_person' then ${calls[axis]} else ${businessProfiles[axis]} end)`;

const ofCall = eq(calls.id, applications.callId);
const ofBusiness = eq(businessProfiles.recruiterId, applications.recruiterId);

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

/** Grows with the distance to the artist's coarse point. Null for a hidden artist. */
function haversine(decimals: number) {
  const scale = sql.raw(`${10 ** decimals}::float8`);
  const coarse = (axis: Column) => sql`floor(${axis} * ${scale} + 0.5) / ${scale}`;
  const [lat, lng] = [coarse(artists.lat), coarse(artists.lng)];
  return sql`sin(radians(${lat} - ${originAxis('lat')}) / 2) ^ 2
    + cos(radians(${originAxis('lat')})) * cos(radians(${lat}))
    * sin(radians(${lng} - ${originAxis('lng')}) / 2) ^ 2`;
}

async function idsOnPage({ db, settings }: Core, where: SQL | undefined, query: ApplicationQuery) {
  const ids = db.select({ id: applications.id }).from(applications).where(where).$dynamic();
  const sorted =
    query.sort === 'newest'
      ? onePage(ids.orderBy(desc(applications.createdAt), desc(applications.id)), query)
      : onePage(
          ids
            .leftJoin(calls, ofCall)
            .leftJoin(businessProfiles, ofBusiness)
            .leftJoin(
              artists,
              and(eq(artists.id, applications.artistId), eq(artists.visible, true)),
            )
            .orderBy(haversine(settings.artistPointDecimals), applications.id),
          query,
        );
  return (await sorted).map(({ id }) => id);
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
    const ids = await idsOnPage(core, and(where, matching(applications.status, status)), query);
    const items = await readApplications(core, viewer, inArray(applications.id, ids));
    return items.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  }
  const [items, counts] = await Promise.all([readPage(), countByStatus(core.db, where)]);
  const total = status ? counts[status] : Object.values(counts).reduce((sum, each) => sum + each);
  return { items, total, page, pageSize, counts };
}
