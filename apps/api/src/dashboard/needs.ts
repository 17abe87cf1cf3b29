import { NEED_KINDS, type Need, type NeedsQuery } from '@callboard/contract';
import { sql } from 'drizzle-orm';
import { readCards, withArtists } from '../artists/cards';
import type { Core } from '../core';
import { preparedRow } from '../db/database';
import { offsetOf } from '../http/routes';
import { inUtc, matching, type Viewer } from '../records';
import { outsideArchive } from '../casting/status';
import { NEED_SOURCES } from './need-sources';
import { isInReserve } from './cast';
import { sumOf, tally } from './tally';

const EXCERPT_CHARACTERS = 160;
const MAX_BACKUPS = 10;

/** Nothing can be done about a hidden artist, except to read their reply or fill their place. */
const isActionable = sql`(artist_id is null or kind in ('unread_reply', 'dropout')
  or (select visible from artists where artists.id = artist_id))`;

function queueOf(recruiterId: string) {
  const sources = NEED_KINDS.map(
    (kind) => sql`select ${kind}::text as kind, * from (${NEED_SOURCES[kind](recruiterId)})
      as source (ref_id, at, artist_id, call_id, count)`,
  );
  return sql`select * from (${sql.join(sources, sql` union all `)}) as needs
    where ${outsideArchive(recruiterId, sql`call_id`)} and ${isActionable}`;
}

const urgency = sql`case
  when kind in ('expiring_invite', 'closing_call') and at <= app_now() + interval '24 hours' then 0
  else array_position(${sql.param([...NEED_KINDS])}::text[], kind) end`;

interface Found {
  counts: { key: string; count: number }[];
  rows: (Omit<Need, 'artist' | 'backups'> & { backupIds: string[] })[];
}

/** The caller has caught up with time. */
export async function listNeeds(core: Core, viewer: Viewer, query: NeedsQuery) {
  const found = await preparedRow<Found>(
    core.db,
    query.kind ? 'needs_of_kind' : 'needs',
    sql`with queue as materialized (${queueOf(viewer.recruiterId)}),
      page as (
        select *, ${urgency} as urgency from queue where ${matching(sql`kind`, query.kind) ?? sql`true`}
        order by urgency, at, ref_id limit ${query.pageSize} offset ${offsetOf(query)})
      select
        (select coalesce(json_agg(kinds), '[]')
          from (select kind as key, count(*) from queue group by kind) as kinds) as counts,
        (select coalesce(json_agg(json_build_object(
          'id', kind || ':' || ref_id, 'kind', kind, 'refId', ref_id, 'at', at, 'count', count,
          'artistId', artist_id, 'callId', call_id,
          'candidateId', candidate_id(call_id, artist_id),
          'stage', (select stage from candidates where id = candidate_id(page.call_id, page.artist_id)),
          'backupIds', array(select artist_id from candidates where kind = 'dropout' and call_id = page.call_id
            and ${isInReserve} order by stage_rank(stage) desc, since limit ${MAX_BACKUPS}),
          'callTitle', (select title from calls where id = call_id),
          'openings', (select openings from calls where id = call_id),
          'excerpt', (select left(body, ${EXCERPT_CHARACTERS}) from messages
            where kind = 'unread_reply' and thread_id = ref_id and sender_role = 'artist'
            order by sequence desc limit 1)
        ) order by urgency, at, ref_id), '[]') from page) as rows`,
  );
  const counts = tally(NEED_KINDS, found.counts);
  const reserves = await readCards(core, viewer, [
    ...new Set(found.rows.flatMap((row) => row.backupIds)),
  ]);
  const rows = found.rows.map((row) => ({
    ...row,
    at: inUtc(row.at),
    backups: row.backupIds.flatMap((id) => reserves.find((card) => card.id === id) ?? []),
  }));
  const { kind, page, pageSize } = query;
  const total = kind ? counts[kind] : sumOf(counts);
  return { items: await withArtists(core, viewer, rows), total, page, pageSize, counts };
}
