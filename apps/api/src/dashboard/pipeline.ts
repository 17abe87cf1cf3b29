import { STAGES, type PipelineQuery, type PipelineSort } from '@callboard/contract';
import { and, count, desc, eq, type SQL, sql } from 'drizzle-orm';
import { withArtists } from '../artists/cards';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { pipeline } from '../db/schema';
import { offsetOf } from '../http/routes';
import { matching, type Viewer } from '../records';
import { catchUpPipeline } from './backlog';
import { readRecords } from './dealings';
import { describeRoles } from './roles';
import { standingsOf } from './stage';
import { sumOf, tally } from './tally';

type Filters = Pick<PipelineQuery, 'projectId' | 'callId'>;

// Hidden artists have no name or distance, and so come last.
const ORDERS: Record<PipelineSort, SQL> = {
  activity: sql`${desc(pipeline.activityAt)}, ${desc(pipeline.id)}`,
  waiting: sql`${pipeline.isOut}, ${pipeline.since}, ${pipeline.id}`,
  distance: sql`${pipeline.distanceKm}, ${pipeline.id}`,
  name: sql`${pipeline.sortName}, ${pipeline.id}`,
};

const within = (recruiterId: string, { projectId, callId }: Filters) =>
  and(
    eq(pipeline.recruiterId, recruiterId),
    matching(pipeline.projectId, projectId),
    matching(pipeline.callId, callId),
  );

export async function countStages(db: Db, recruiterId: string, filters: Filters = {}) {
  const rows = await db
    .select({ key: pipeline.stage, count: count() })
    .from(pipeline)
    .where(within(recruiterId, filters))
    .groupBy(pipeline.stage);
  return tally(STAGES, rows);
}

const selectPage = (db: Db, recruiterId: string, query: PipelineQuery) =>
  db
    .select()
    .from(pipeline)
    .where(and(within(recruiterId, query), matching(pipeline.stage, query.stage)))
    .orderBy(ORDERS[query.sort])
    .limit(query.pageSize)
    .offset(offsetOf(query));

async function present(core: Core, viewer: Viewer, rows: (typeof pipeline.$inferSelect)[]) {
  const describe = await describeRoles(core.db, viewer.recruiterId, rows);
  const described = rows.map((row) => ({ ...row, ...describe(row) }));
  return withArtists(core, viewer, described, ({ origin }) => origin);
}

export async function listPipeline(core: Core, viewer: Viewer, query: PipelineQuery) {
  await catchUpPipeline(core, viewer.recruiterId);
  const [items, counts] = await Promise.all([
    selectPage(core.db, viewer.recruiterId, query).then((rows) => present(core, viewer, rows)),
    countStages(core.db, viewer.recruiterId, query),
  ]);
  const { stage, page, pageSize } = query;
  return { items, total: stage ? counts[stage] : sumOf(counts), page, pageSize, counts };
}

export async function readBoard(core: Core, viewer: Viewer, query: Omit<PipelineQuery, 'page'>) {
  await catchUpPipeline(core, viewer.recruiterId);
  const columns = STAGES.map((stage) =>
    selectPage(core.db, viewer.recruiterId, { ...query, stage, page: 1 }),
  );
  const [items, counts] = await Promise.all([
    Promise.all(columns).then((rows) => present(core, viewer, rows.flat())),
    countStages(core.db, viewer.recruiterId, query),
  ]);
  return { items, counts };
}

/** Read from the records themselves, since a history includes archived projects. */
export async function readHistories(db: Db, recruiterId: string, artistIds: string[]) {
  const all = standingsOf(await readRecords(db, recruiterId, artistIds));
  const describe = await describeRoles(db, recruiterId, all);
  const latestFirst = all
    .sort((a, b) => b.activityAt.localeCompare(a.activityAt) || a.id.localeCompare(b.id))
    .map((row) => ({ ...row, ...describe(row), slotStart: row.slotStart ?? null }));
  const items = [...new Set(all.map(({ artistId }) => artistId))].map((artistId) => ({
    artistId,
    standings: latestFirst.filter((row) => row.artistId === artistId),
  }));
  return { items };
}
