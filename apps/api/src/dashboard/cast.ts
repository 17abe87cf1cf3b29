import type { CastBoard } from '@callboard/contract';
import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import { isWaiting } from '../casting/candidates/summary';
import { requireProject } from '../casting/projects/queries';
import { callStatus } from '../casting/status';
import { catchUpWithTime } from '../casting/upkeep';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { calls, candidates, projects } from '../db/schema';
import { among, type Viewer } from '../records';
import { readRows } from './pipeline-rows';

const PROJECTS_SHOWN = 5;

export const isInReserve = sql`(candidates.backup and ${isWaiting})`;

export async function readCast(core: Core, viewer: Viewer, projectId: string): Promise<CastBoard> {
  const { db } = core;
  await requireProject(db, viewer.recruiterId, projectId);
  await catchUpWithTime(db, viewer.recruiterId);
  const { id, title, openings, workStart, workEnd } = calls;
  const roles = await db
    .select({
      ...{ callId: id, title, openings, workStart, workEnd },
      status: callStatus,
      waiting: sql<number>`(select count(*)::int from candidates where call_id = calls.id and ${isWaiting})`,
    })
    .from(calls)
    .where(eq(calls.projectId, projectId))
    .orderBy(desc(calls.createdAt), calls.id);
  const decided = inArray(candidates.stage, ['booked', 'offered', 'hold']);
  const callIds = roles.map(({ callId }) => callId);
  const rows = await readRows(
    core,
    viewer,
    sql`array(select id from ${candidates}
      where ${among(candidates.callId, callIds)} and (${decided} or ${isInReserve}) order by since, id)`,
  );
  return {
    roles: roles.map((role) => {
      const own = rows.filter(({ callId }) => callId === role.callId);
      const [booked, offered, hold] = ['booked', 'offered', 'hold'].map((wanted) =>
        own.filter(({ stage }) => stage === wanted),
      );
      const backups = own.filter(({ backup, stage }) => backup && stage !== 'booked');
      return { ...role, booked, offered, hold, backups };
    }),
  };
}

/** How far the active projects have got: those still casting first, then the newest. */
export function readCastProgress(db: Db, recruiterId: string) {
  const isCast = sql`count_booked(calls.id) >= calls.openings`;
  return db
    .select({
      projectId: projects.id,
      title: projects.title,
      roles: count(),
      cast: sql<number>`(count(*) filter (where ${isCast}))::int`,
    })
    .from(projects)
    .innerJoin(calls, eq(calls.projectId, projects.id))
    .where(and(eq(projects.recruiterId, recruiterId), eq(projects.status, 'active')))
    .groupBy(projects.id)
    .orderBy(sql`bool_and(${isCast})`, desc(projects.createdAt), projects.id)
    .limit(PROJECTS_SHOWN);
}
