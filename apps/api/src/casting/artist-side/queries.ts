import { coarsePoint, type PageQuery, type RoleForArtist } from '@callboard/contract';
import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { withBody } from '../../conversations/notices';
import type { Db } from '../../db/database';
import {
  applications,
  artists,
  calls,
  invites,
  messages,
  projects,
  requests,
  slots,
  threads,
} from '../../db/schema';
import { offsetOf } from '../../http/routes';
import type { Site } from '../../media/urls';
import { APPLICATION_COLUMNS } from '../applications/queries';
import { CALL_COLUMNS } from '../calls/queries';
import { INVITE_COLUMNS } from '../invites/queries';
import { found, onePage, pageWith } from '../../records';
import { REQUEST_COLUMNS, sidesUrlOf } from '../requests/queries';
import { SLOT_COLUMNS } from '../slots/queries';
import { callIsOpen } from '../status';

/** About 1 km. A call's place may be a freelancer's home. */
const CALL_POINT_DECIMALS = 2;

const companyOf = (table: 'calls' | 'invites' | 'requests' | 'slots' | 'messages') => ({
  companyName: sql<string | null>`(select company_name from business_profiles
    where business_profiles.recruiter_id = ${sql.raw(table)}.recruiter_id)`,
});

const roleOf = (table: 'invites' | 'requests') => sql<RoleForArtist | null>`(
  select json_build_object('projectTitle', projects.title, 'description', calls.description,
    'city', calls.city, 'mode', calls.mode, 'payNote', calls.pay_note, 'deadline', calls.deadline,
    'workStart', calls.work_start, 'workEnd', calls.work_end)
  from calls join projects on projects.id = calls.project_id where calls.id = ${sql.raw(table)}.call_id)`;

export function listOpenCalls(db: Db, query: PageQuery) {
  const isListed = and(callIsOpen, eq(calls.listed, true));
  const sorted = db
    .select({ ...CALL_COLUMNS, ...companyOf('calls') })
    .from(calls)
    .innerJoin(projects, eq(projects.id, calls.projectId))
    .where(isListed)
    .orderBy(desc(calls.createdAt), calls.id);
  const items = onePage(sorted.$dynamic(), query).then((rows) =>
    rows.map((call) => ({ ...call, geo: coarsePoint(call.geo, CALL_POINT_DECIMALS) })),
  );
  return pageWith(query, items, db.$count(calls, isListed));
}

export const applicationsWhere = (db: Db, where: SQL) =>
  db
    .select(APPLICATION_COLUMNS)
    .from(applications)
    .where(where)
    .orderBy(desc(applications.createdAt), applications.id)
    .$dynamic();

export const invitesWhere = (db: Db, where: SQL) =>
  db
    .select({ ...INVITE_COLUMNS, ...companyOf('invites'), role: roleOf('invites') })
    .from(invites)
    .where(where)
    .orderBy(desc(invites.sentAt), invites.id)
    .$dynamic();

export const requestsWhere = (db: Db, where: SQL) =>
  db
    .select({ ...REQUEST_COLUMNS, ...companyOf('requests'), role: roleOf('requests') })
    .from(requests)
    .where(where)
    .orderBy(desc(requests.sentAt), requests.id)
    .$dynamic();

export const withFiles = <Row extends typeof requests.$inferSelect>(site: Site, row: Row) => ({
  ...row,
  sidesUrl: sidesUrlOf(site, row),
  takes: row.takePaths.map((path) => ({ path })),
});

export const slotsWhere = (db: Db, where: SQL) =>
  db
    .select({ ...SLOT_COLUMNS, ...companyOf('slots') })
    .from(slots)
    .where(where)
    .orderBy(desc(slots.start), slots.id)
    .$dynamic();

export const messagesWhere = (db: Db, where: SQL) =>
  db
    .select({ ...getTableColumns(messages), ...companyOf('messages') })
    .from(messages)
    .where(where)
    .orderBy(desc(messages.sequence))
    .$dynamic();

export async function readInbox(db: Db, site: Site, artistId: string, query: PageQuery) {
  found(
    'profile',
    await db.select({ id: artists.id }).from(artists).where(eq(artists.id, artistId)),
  );
  const theirThreads = db
    .select({ id: threads.id })
    .from(threads)
    .where(eq(threads.artistId, artistId));
  // One record more than the page holds shows whether another follows.
  const page = <Query extends PgSelect>(list: Query) =>
    list.limit(query.pageSize + 1).offset(offsetOf(query));
  const lists = await Promise.all([
    page(applicationsWhere(db, eq(applications.artistId, artistId))),
    page(invitesWhere(db, eq(invites.artistId, artistId))),
    page(requestsWhere(db, eq(requests.artistId, artistId))),
    page(slotsWhere(db, eq(slots.artistId, artistId))),
    page(messagesWhere(db, inArray(messages.threadId, theirThreads))),
  ]);
  const oldestFirst = <Row>(rows: Row[]) => rows.slice(0, query.pageSize).reverse();
  const [applied, invited, asked, scheduled, written] = lists;
  return {
    applications: oldestFirst(applied),
    invites: oldestFirst(invited),
    requests: oldestFirst(asked).map((row) => withFiles(site, row)),
    slots: oldestFirst(scheduled),
    messages: oldestFirst(written).map(withBody),
    hasMore: lists.some((rows) => rows.length > query.pageSize),
  };
}
