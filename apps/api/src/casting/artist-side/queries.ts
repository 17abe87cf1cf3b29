import type { PageQuery } from '@callboard/contract';
import { desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import {
  applications,
  artists,
  calls,
  invites,
  messages,
  projects,
  slots,
  threads,
} from '../../db/schema';
import { CALL_COLUMNS } from '../calls/queries';
import { INVITE_COLUMNS } from '../invites/queries';
import { found, onePage, pageWith } from '../../records';
import { SLOT_COLUMNS } from '../slots/queries';
import { callIsOpen } from '../status';

const MAX_INBOX_ITEMS = 1000;

const companyOf = (table: 'calls' | 'invites' | 'slots' | 'messages') => ({
  companyName: sql<string | null>`(select company_name from business_profiles
    where business_profiles.recruiter_id = ${sql.raw(table)}.recruiter_id)`,
});

export function listOpenCalls(db: Db, query: PageQuery) {
  const sorted = db
    .select({ ...CALL_COLUMNS, ...companyOf('calls') })
    .from(calls)
    .innerJoin(projects, eq(projects.id, calls.projectId))
    .where(callIsOpen)
    .orderBy(desc(calls.createdAt), calls.id);
  return pageWith(query, onePage(sorted.$dynamic(), query), db.$count(calls, callIsOpen));
}

export const applicationsWhere = (db: Db, where: SQL) =>
  db
    .select()
    .from(applications)
    .where(where)
    .orderBy(desc(applications.createdAt))
    .limit(MAX_INBOX_ITEMS);

export const invitesWhere = (db: Db, where: SQL) =>
  db
    .select({ ...INVITE_COLUMNS, ...companyOf('invites') })
    .from(invites)
    .where(where)
    .orderBy(desc(invites.sentAt))
    .limit(MAX_INBOX_ITEMS);

export const slotsWhere = (db: Db, where: SQL) =>
  db
    .select({ ...SLOT_COLUMNS, ...companyOf('slots') })
    .from(slots)
    .where(where)
    .orderBy(desc(slots.start))
    .limit(MAX_INBOX_ITEMS);

export const messagesWhere = (db: Db, where: SQL) =>
  db
    .select({ ...getTableColumns(messages), ...companyOf('messages') })
    .from(messages)
    .where(where)
    .orderBy(desc(messages.sequence))
    .limit(MAX_INBOX_ITEMS);

export async function readInbox(db: Db, artistId: string) {
  found(
    'profile',
    await db.select({ id: artists.id }).from(artists).where(eq(artists.id, artistId)),
  );
  const theirThreads = db
    .select({ id: threads.id })
    .from(threads)
    .where(eq(threads.artistId, artistId));
  const [applied, invited, scheduled, written] = await Promise.all([
    applicationsWhere(db, eq(applications.artistId, artistId)),
    invitesWhere(db, eq(invites.artistId, artistId)),
    slotsWhere(db, eq(slots.artistId, artistId)),
    messagesWhere(db, inArray(messages.threadId, theirThreads)),
  ]);
  return {
    applications: applied.reverse(),
    invites: invited.reverse(),
    slots: scheduled.reverse(),
    messages: written.reverse(),
  };
}
