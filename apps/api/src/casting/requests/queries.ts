import type { ArtistRequest, RequestQuery } from '@callboard/contract';
import { and, count, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { withArtists } from '../../artists/cards';
import { maskContacts } from '../../artists/mask-contacts';
import type { Core } from '../../core';
import type { Db } from '../../db/database';
import { requests } from '../../db/schema';
import { requestFileUrl, type Site } from '../../media/urls';
import { aboutCallAndArtist, found, matching, onePage, owned, type Viewer } from '../../records';
import { describeTakes } from './takes';

export const REQUEST_COLUMNS = {
  ...getTableColumns(requests),
  callTitle: sql<string>`(select title from calls where calls.id = requests.call_id)`,
  late: sql<boolean>`(requests.status = 'answered' and requests.responded_at > requests.due_at)`,
};

export const sidesUrlOf = (site: Site, { id, sidesPath }: typeof requests.$inferSelect) =>
  sidesPath && requestFileUrl(site, id, sidesPath, 'full');

const selectRequests = (db: Db, where: SQL | undefined) =>
  db.select(REQUEST_COLUMNS).from(requests).where(where).$dynamic();

/** What an artist sent is their own, so it goes with their profile. */
async function asShown(
  core: Core,
  viewer: Viewer,
  rows: Awaited<ReturnType<typeof selectRequests>>,
): Promise<ArtistRequest[]> {
  const [shown, describe] = await Promise.all([
    withArtists(core, viewer, rows),
    describeTakes(
      core.db,
      rows.flatMap(({ takePaths }) => takePaths),
    ),
  ]);
  return shown.map((row) => {
    const { answers, takePaths, note } = row.artist
      ? row
      : { answers: [], takePaths: [], note: '' };
    return {
      ...row,
      sidesUrl: sidesUrlOf(viewer, row),
      answers: answers.map(maskContacts),
      note: maskContacts(note),
      takes: takePaths.map(describe).map(({ path, durationSec, hasPoster }) => ({
        url: requestFileUrl(viewer, row.id, path, 'full'),
        thumbUrl: hasPoster ? requestFileUrl(viewer, row.id, path, 'poster') : null,
        durationSec,
      })),
    };
  });
}

export async function readRequest(core: Core, viewer: Viewer, id: string) {
  const rows = await selectRequests(core.db, owned(requests, viewer.recruiterId, id));
  return found('request', await asShown(core, viewer, rows));
}

/** The latest answers come first, then the other requests, newest first. */
export async function listRequests(core: Core, viewer: Viewer, query: RequestQuery) {
  const { db } = core;
  const scope = aboutCallAndArtist(db, requests, viewer.recruiterId, query);
  const sorted = selectRequests(db, and(scope, matching(requests.status, query.status))).orderBy(
    desc(eq(requests.status, 'answered')),
    desc(sql`coalesce(${requests.respondedAt}, ${requests.sentAt})`),
    requests.id,
  );
  const [items, groups] = await Promise.all([
    onePage(sorted, query).then((rows) => asShown(core, viewer, rows)),
    db
      .select({ status: requests.status, size: count() })
      .from(requests)
      .where(scope)
      .groupBy(requests.status),
  ]);
  const counts = { sent: 0, answered: 0, declined: 0, cancelled: 0 };
  for (const { status, size } of groups) counts[status] = size;
  const total = query.status ? counts[query.status] : groups.reduce((n, { size }) => n + size, 0);
  return { items, total, counts, page: query.page, pageSize: query.pageSize };
}
