import { STAGES, type Dashboard, type DashboardCounts, type PageQuery } from '@callboard/contract';
import { and, count, eq, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import { DateTime, IANAZone } from 'luxon';
import type { Core } from '../core';
import { queryRows, type Db } from '../db/database';
import {
  applications,
  calls,
  candidates,
  invites,
  notifications,
  projects,
  slots,
} from '../db/schema';
import { invalid } from '../http/errors';
import { readNotifications } from '../notifications/queries';
import { among, onePage, pageWith, type Viewer } from '../records';
import { listSlots } from '../casting/slots/queries';
import {
  applicationIsNew,
  callIsOpen,
  inviteIsPending,
  inviteStatus,
  outsideArchive,
  slotIsUpcoming,
} from '../casting/status';
import { catchUpWithTime } from '../casting/upkeep';
import { listNeeds } from './needs';
import { countStages } from './pipeline';
import { tally } from './tally';

const CHART_DAYS = 14;
const FEW = { page: 1, pageSize: 5 };
const CARDS = { page: 1, pageSize: 6 };

export async function readCounts(db: Db, recruiterId: string) {
  const countOf = (table: Table & { recruiterId: Column }, condition: SQL) =>
    sql`(select count(*) from ${table} where ${table.recruiterId} = ${recruiterId} and ${condition})`;
  const [counts] = await queryRows<DashboardCounts>(
    db,
    sql`select ${countOf(calls, callIsOpen)} as "openCalls",
      ${countOf(applications, sql`${applicationIsNew} and ${outsideArchive(recruiterId, applications.callId)}`)} as "newApplications",
      ${countOf(invites, inviteIsPending)} as "pendingInvites",
      ${countOf(slots, sql`${slotIsUpcoming} and ${outsideArchive(recruiterId, slots.callId)}`)} as "upcomingSlots"`,
  );
  return counts;
}

const openCallsOf = (recruiterId: string) => and(eq(calls.recruiterId, recruiterId), callIsOpen);

async function readOpenCalls(db: Db, recruiterId: string, query: PageQuery) {
  const { id, title, categoryId, openings, closesAt } = calls;
  const sorted = db
    .select({ id, title, categoryId, openings, closesAt, projectTitle: projects.title })
    .from(calls)
    .innerJoin(projects, eq(projects.id, calls.projectId))
    .where(openCallsOf(recruiterId))
    .orderBy(closesAt, id);
  const rows = await onePage(sorted.$dynamic(), query);
  const stages = await db
    .select({ callId: candidates.callId, key: candidates.stage, count: count() })
    .from(candidates)
    .where(
      among(
        candidates.callId,
        rows.map((call) => call.id),
      ),
    )
    .groupBy(candidates.callId, candidates.stage);
  return rows.map((call) => {
    const own = stages.filter(({ callId }) => callId === call.id);
    return { ...call, funnel: tally(STAGES, own) };
  });
}

export async function listOpenCalls(core: Core, recruiterId: string, query: PageQuery) {
  const { db } = core;
  await catchUpWithTime(db, recruiterId);
  const total = db.$count(calls, openCallsOf(recruiterId));
  return pageWith(query, readOpenCalls(db, recruiterId, query), total);
}

async function countApplicationDays({ db, now }: Core, recruiterId: string, zone: string) {
  const today = DateTime.fromJSDate(now(), { zone });
  const midnights = Array.from({ length: CHART_DAYS + 1 }, (_, day) =>
    today.plus({ days: day + 1 - CHART_DAYS }).startOf('day'),
  );
  const bounds = midnights.map((midnight) => midnight.toJSDate().toISOString());
  const rows = await queryRows<{ count: number }>(
    db,
    sql`select (select count(*) from applications where recruiter_id = ${recruiterId}
        and created_at >= bounds[day] and created_at < bounds[day + 1])
      from (select ${sql.param(bounds)}::timestamptz[] as bounds) as chart,
        generate_series(1, ${CHART_DAYS}::int) as day
      order by day`,
  );
  return rows.map((row, day) => ({
    date: midnights[day].toFormat('yyyy-MM-dd'),
    from: bounds[day],
    to: bounds[day + 1],
    count: row.count,
  }));
}

async function countInvites(db: Db, recruiterId: string) {
  const rows = await db
    .select({ key: inviteStatus, count: count() })
    .from(invites)
    .where(eq(invites.recruiterId, recruiterId))
    .groupBy(inviteStatus);
  return tally(['accepted', 'declined', 'sent', 'expired'], rows);
}

export async function readDashboard(core: Core, viewer: Viewer, zone: string): Promise<Dashboard> {
  if (!IANAZone.create(zone).isValid) {
    throw invalid({ timeZone: 'Use a time zone name, such as Asia/Kolkata.' });
  }
  const { db } = core;
  const { recruiterId } = viewer;
  await catchUpWithTime(db, recruiterId);
  const [projectCount, counts, needs, stages, open, applicationDays, replies, agenda, latest] =
    await Promise.all([
      db.$count(projects, eq(projects.recruiterId, recruiterId)),
      readCounts(db, recruiterId),
      listNeeds(core, viewer, FEW),
      countStages(db, recruiterId),
      readOpenCalls(db, recruiterId, CARDS),
      countApplicationDays(core, recruiterId, zone),
      countInvites(db, recruiterId),
      listSlots(core, viewer, { ...FEW, when: 'upcoming' }),
      readNotifications(db, eq(notifications.recruiterId, recruiterId), FEW),
    ]);
  return {
    hasProjects: projectCount > 0,
    counts,
    needs,
    stages,
    calls: open,
    applicationDays,
    invites: replies,
    agenda: agenda.items,
    notifications: latest,
  };
}
