import { STAGES, type Dashboard, type DashboardCounts, type PageQuery } from '@callboard/contract';
import { and, count, eq, sql, type Column, type SQL, type Table } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { withArtists } from '../artists/cards';
import type { Core } from '../core';
import { preparedRow, queryRows, type Db } from '../db/database';
import {
  applications,
  calls,
  candidates,
  invites,
  notifications,
  projects,
  slots,
} from '../db/schema';
import { checkTimeZone } from '../http/time-zone';
import { readNotifications } from '../notifications/queries';
import { among, onePage, pageWith, type Viewer } from '../records';
import { selectSlots } from '../casting/slots/queries';
import {
  applicationIsNew,
  callIsOpen,
  inviteIsPending,
  inviteStatus,
  outsideArchive,
  slotIsUpcoming,
} from '../casting/status';
import { catchUpWithTime } from '../casting/upkeep';
import { readCastProgress } from './cast';
import { listNeeds } from './needs';
import { countStages } from './pipeline';
import { tally } from './tally';

const CHART_DAYS = 14;
const FEW = { page: 1, pageSize: 5 };
const CARDS = { page: 1, pageSize: 6 };

/** The four counts, as one JSON value. */
function countsOf(recruiterId: string) {
  const countOf = (table: Table & { recruiterId: Column }, ...conditions: SQL[]) =>
    sql`(select count(*) from ${table} where ${and(eq(table.recruiterId, recruiterId), ...conditions)})`;
  return sql`json_build_object(
    'openCalls', ${countOf(calls, callIsOpen)},
    'newApplications', ${countOf(applications, applicationIsNew, outsideArchive(recruiterId, applications.callId))},
    'pendingInvites', ${countOf(invites, inviteIsPending)},
    'upcomingSlots', ${countOf(slots, slotIsUpcoming, outsideArchive(recruiterId, slots.callId))})`;
}

export async function readCounts(db: Db, recruiterId: string) {
  const [{ counts }] = await queryRows<{ counts: DashboardCounts }>(
    db,
    sql`select ${countsOf(recruiterId)} as counts`,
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

interface Figures {
  hasProjects: boolean;
  counts: DashboardCounts;
  days: number[];
  replies: { key: string; count: number }[];
}

/** The small figures share one round trip. */
async function readFigures({ db, now }: Core, recruiterId: string, zone: string) {
  const today = DateTime.fromJSDate(now(), { zone });
  const midnights = Array.from({ length: CHART_DAYS + 1 }, (_, day) =>
    today.plus({ days: day + 1 - CHART_DAYS }).startOf('day'),
  );
  const bounds = midnights.map((midnight) => midnight.toJSDate().toISOString());
  const { days, replies, ...figures } = await preparedRow<Figures>(
    db,
    'dashboard_figures',
    sql`select exists (select from projects where recruiter_id = ${recruiterId}) as "hasProjects",
        ${countsOf(recruiterId)} as counts,
        (select json_agg((select count(*) from applications where recruiter_id = ${recruiterId}
            and created_at >= bounds[day] and created_at < bounds[day + 1]) order by day)
          from generate_series(1, ${CHART_DAYS}::int) as day) as days,
        (select coalesce(json_agg(statuses), '[]') from (
          select ${inviteStatus} as key, count(*) from invites where recruiter_id = ${recruiterId} group by 1
        ) as statuses) as replies
      from (select ${sql.param(bounds)}::timestamptz[] as bounds) as chart`,
  );
  return {
    ...figures,
    invites: tally(['accepted', 'declined', 'sent', 'expired'], replies),
    applicationDays: days.map((total, day) => ({
      date: midnights[day].toFormat('yyyy-MM-dd'),
      from: bounds[day],
      to: bounds[day + 1],
      count: total,
    })),
  };
}

async function readAgenda(core: Core, viewer: Viewer) {
  const { recruiterId } = viewer;
  const upcoming = and(
    eq(slots.recruiterId, recruiterId),
    slotIsUpcoming,
    outsideArchive(recruiterId, slots.callId),
  );
  return withArtists(
    core,
    viewer,
    await onePage(selectSlots(core.db, upcoming).orderBy(slots.start, slots.id), FEW),
  );
}

export async function readDashboard(core: Core, viewer: Viewer, zone: string): Promise<Dashboard> {
  checkTimeZone(zone);
  const { db } = core;
  const { recruiterId } = viewer;
  await catchUpWithTime(db, recruiterId);
  const [figures, needs, stages, casts, open, agenda, latest] = await Promise.all([
    readFigures(core, recruiterId, zone),
    listNeeds(core, viewer, FEW),
    countStages(db, recruiterId),
    readCastProgress(db, recruiterId),
    readOpenCalls(db, recruiterId, CARDS),
    readAgenda(core, viewer),
    readNotifications(db, eq(notifications.recruiterId, recruiterId), FEW),
  ]);
  return { ...figures, needs, stages, casts, calls: open, agenda, notifications: latest };
}
