import { isLive, STAGES, type PipelineQuery, type PipelineSort } from '@callboard/contract';
import { and, count, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { ofCandidate } from '../casting/candidates/summary';
import { archivedProjects } from '../casting/status';
import { catchUpWithTime } from '../casting/upkeep';
import type { Core } from '../core';
import { queryRows, type Db } from '../db/database';
import { calls, candidates, hasEnded, sortKeys } from '../db/schema';
import { offsetOf } from '../http/routes';
import { among, matching, type Viewer } from '../records';
import { catchUpSortKeys } from './backlog';
import { readRows } from './pipeline-rows';
import { tally } from './tally';

type PipelineFilters = Pick<
  PipelineQuery,
  'projectId' | 'callId' | 'artistId' | 'rating' | 'answered'
>;

// Hidden artists have no name or distance, and so come last.
const ORDERS: Record<PipelineSort, SQL> = {
  activity: sql`candidates.activity_at desc, candidates.id desc`,
  waiting: sql`${hasEnded}, candidates.since, candidates.id`,
  distance: sql`sort_keys.distance_km, sort_keys.candidate_id`,
  name: sql`sort_keys.name, sort_keys.candidate_id`,
  votes: sql`coalesce(voted.score, 0) desc, voted.score is null, candidates.id`,
};
const usesSortKeys = (sort: PipelineSort) => sort === 'name' || sort === 'distance';

/** A call is checked once, not on each row, so that counting its stages reads only an index. */
function within(recruiterId: string, filters: PipelineFilters) {
  const { projectId, callId, artistId, rating, answered } = filters;
  const inPlay = (table: typeof calls | typeof candidates) =>
    and(
      eq(table.recruiterId, recruiterId),
      sql`${table.projectId} not in ${archivedProjects(recruiterId)}`,
      matching(table.projectId, projectId),
    );
  return and(
    callId
      ? and(
          eq(candidates.callId, callId),
          sql`exists (select from ${calls} where ${and(eq(calls.id, callId), inPlay(calls))})`,
        )
      : inPlay(candidates),
    isNotNull(candidates.stage),
    matching(candidates.artistId, artistId),
    answered &&
      sql`exists (select from requests where ${ofCandidate('requests')} and requests.status = 'answered')`,
    rating ? among(sql`coalesce(${candidates.rating}, 'none')`, rating.split(',')) : undefined,
  );
}

export async function countStages(db: Db, recruiterId: string, filters: PipelineFilters = {}) {
  const rows = await db
    .select({ key: candidates.stage, count: count() })
    .from(candidates)
    .where(within(recruiterId, filters))
    .groupBy(candidates.stage);
  return tally(STAGES, rows);
}

type WholeList = Omit<PipelineQuery, 'page' | 'pageSize'>;

const chosenStages = (query: WholeList) =>
  STAGES.filter((stage) => query.stage?.split(',').includes(stage) ?? true);

/** The candidates, with whatever the order needs to know of them. */
function sourceOf(recruiterId: string, { sort, callId }: WholeList) {
  if (sort === 'votes') {
    return sql`candidates left join (
      select candidate_id, sum(case vote when 'yes' then 2 when 'maybe' then 1 else -2 end) as score
      from votes where recruiter_id = ${recruiterId} group by candidate_id
    ) as voted on voted.candidate_id = candidates.id`;
  }
  const keys = callId ? eq(sortKeys.callId, callId) : eq(sortKeys.recruiterId, recruiterId);
  return usesSortKeys(sort)
    ? sql`candidates join sort_keys on sort_keys.candidate_id = candidates.id and ${keys}`
    : sql`candidates`;
}

function selectIds(recruiterId: string, query: WholeList) {
  const source = sourceOf(recruiterId, query);
  const chosen = chosenStages(query);
  const stages = and(
    query.stage ? among(candidates.stage, chosen) : undefined,
    // Lets the index for the longest waiting skip the live ones, who come first.
    chosen.some(isLive) ? undefined : hasEnded,
  );
  return sql`select candidates.id from ${source} where ${and(within(recruiterId, query), stages)}
    order by ${ORDERS[query.sort]}`;
}

/** The ids on one page, as an SQL array. */
const pageIds = (recruiterId: string, query: PipelineQuery) =>
  sql`array(${selectIds(recruiterId, query)} limit ${query.pageSize} offset ${offsetOf(query)})`;

async function catchUp(core: Core, recruiterId: string, sort: PipelineSort) {
  await catchUpWithTime(core.db, recruiterId);
  if (usesSortKeys(sort)) await catchUpSortKeys(core, recruiterId);
}

export async function listPipeline(core: Core, viewer: Viewer, query: PipelineQuery) {
  await catchUp(core, viewer.recruiterId, query.sort);
  const [items, counts] = await Promise.all([
    readRows(core, viewer, pageIds(viewer.recruiterId, query)),
    countStages(core.db, viewer.recruiterId, query),
  ]);
  const total = chosenStages(query).reduce((sum, stage) => sum + counts[stage], 0);
  return { items, total, page: query.page, pageSize: query.pageSize, counts };
}

export async function listPipelineIds(core: Core, recruiterId: string, query: WholeList) {
  await catchUp(core, recruiterId, query.sort);
  const rows = await queryRows<{ id: string }>(core.db, selectIds(recruiterId, query));
  return rows.map(({ id }) => id);
}

export async function readBoard(core: Core, viewer: Viewer, query: Omit<PipelineQuery, 'page'>) {
  await catchUp(core, viewer.recruiterId, query.sort);
  const counts = await countStages(core.db, viewer.recruiterId, query);
  const columns = STAGES.filter((stage) => counts[stage] > 0).map((stage) =>
    pageIds(viewer.recruiterId, { ...query, stage, page: 1 }),
  );
  const items =
    columns.length > 0 ? await readRows(core, viewer, sql.join(columns, sql` || `)) : [];
  return { items, counts };
}
