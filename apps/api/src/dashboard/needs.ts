import { NEED_KINDS, type Need, type NeedsQuery } from '@callboard/contract';
import { sql } from 'drizzle-orm';
import { withArtists } from '../artists/cards';
import type { Core } from '../core';
import { queryRows } from '../db/database';
import { offsetOf } from '../http/routes';
import { inUtc, matching, type Viewer } from '../records';
import { applicationIsNew, callIsOpen } from '../casting/status';
import { WARNING_MS } from './derive-pipeline';
import { sumOf, tally } from './tally';

const EXCERPT_CHARACTERS = 160;
const soon = sql`app_now() + make_interval(secs => ${WARNING_MS / 1000})`;

const queueOf = (recruiterId: string) => sql`
  select 'unread_reply' as kind, id as ref_id, last_message_at as at, artist_id,
    null as call_id, unread_for_recruiter::int as count
  from threads where recruiter_id = ${recruiterId} and unread_for_recruiter > 0
  union all
  select need, need_ref_id, need_at, artist_id, call_id, 1 from pipeline
  where recruiter_id = ${recruiterId} and need is not null
    and (need <> 'expiring_invite' or need_at <= ${soon})
  union all
  select 'new_applications', call_id, min(created_at), null, call_id, count(*)::int from applications
  where recruiter_id = ${recruiterId} and ${applicationIsNew} and call_id is not null group by call_id
  union all
  select 'closing_call', id, closes_at, null, id, (openings - shortlisted)::int
  from calls, lateral (select count(*) as shortlisted from shortlist_calls where call_id = calls.id) as list
  where recruiter_id = ${recruiterId} and ${callIsOpen} and closes_at <= ${soon} and shortlisted < openings`;

const urgency = sql`case
  when kind in ('expiring_invite', 'closing_call') and at <= app_now() + interval '24 hours' then 0
  else array_position(${sql.param([...NEED_KINDS])}::text[], kind) end`;

interface Found {
  counts: { key: string; count: number }[];
  rows: Omit<Need, 'artist'>[];
}

/** The caller has caught the pipeline up. */
export async function listNeeds(core: Core, viewer: Viewer, query: NeedsQuery) {
  const [found] = await queryRows<Found>(
    core.db,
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
          'callTitle', (select title from calls where id = call_id),
          'excerpt', (select left(body, ${EXCERPT_CHARACTERS}) from messages
            where kind = 'unread_reply' and thread_id = ref_id and sender_role = 'artist'
            order by sequence desc limit 1)
        ) order by urgency, at, ref_id), '[]') from page) as rows`,
  );
  const counts = tally(NEED_KINDS, found.counts);
  const rows = found.rows.map((row) => ({ ...row, at: inUtc(row.at) }));
  const { kind, page, pageSize } = query;
  const total = kind ? counts[kind] : sumOf(counts);
  return { items: await withArtists(core, viewer, rows), total, page, pageSize, counts };
}
