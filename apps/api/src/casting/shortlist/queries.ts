import type { ShortlistEntry, ShortlistQuery } from '@callboard/contract';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { withArtists } from '../../artists/cards';
import type { Core } from '../../core';
import type { Db } from '../../db/database';
import { shortlistEntries } from '../../db/schema';
import { found, matching, onePage, owned, pageWith, type Viewer } from '../../records';
import { catchUpWithTime } from '../upkeep';

const links = sql`shortlist_calls where entry_id = shortlist_entries.id`;

const candidates = sql<ShortlistEntry['candidates']>`(
  select coalesce(json_agg(json_build_object('id', candidates.id, 'callId', calls.id, 'callTitle', calls.title,
    'stage', stage) order by calls.created_at, calls.id), '[]')
  from calls join candidates on candidates.id = candidate_id(calls.id, shortlist_entries.artist_id)
  where calls.project_id = shortlist_entries.project_id and stage is not null)`;

export const selectEntries = (db: Db, where: SQL | undefined) =>
  db
    .select({
      ...getTableColumns(shortlistEntries),
      callIds: sql<string[]>`array(select call_id from ${links} order by linked_at, call_id)`,
      candidates,
    })
    .from(shortlistEntries)
    .where(where)
    .$dynamic();

export async function readEntry(core: Core, viewer: Viewer, id: string) {
  await catchUpWithTime(core.db, viewer.recruiterId);
  const rows = await selectEntries(core.db, owned(shortlistEntries, viewer.recruiterId, id));
  return found('shortlist entry', await withArtists(core, viewer, rows));
}

export async function listEntries(core: Core, viewer: Viewer, query: ShortlistQuery) {
  await catchUpWithTime(core.db, viewer.recruiterId);
  const where = and(
    eq(shortlistEntries.recruiterId, viewer.recruiterId),
    matching(shortlistEntries.projectId, query.projectId),
    matching(shortlistEntries.artistId, query.artistId),
    query.callId ? sql`exists (select from ${links} and call_id = ${query.callId})` : undefined,
  );
  const sorted = selectEntries(core.db, where).orderBy(
    desc(shortlistEntries.addedAt),
    shortlistEntries.id,
  );
  const items = onePage(sorted, query).then((rows) => withArtists(core, viewer, rows));
  return pageWith(query, items, core.db.$count(shortlistEntries, where));
}
