import {
  UPCOMING_HOURS,
  type CallStatus,
  type InviteStatus,
  type SlotStatus,
} from '@callboard/contract';
import { sql, type SQLWrapper } from 'drizzle-orm';

// The rules of db/routines, for queries. They name their tables: use them where those have no alias.

export const callHasLapsed = sql`call_has_lapsed(calls)`;
export const callStatus = sql<CallStatus>`call_status(calls)`;
export const inviteHasLapsed = sql`invite_has_lapsed(invites)`;
export const inviteStatus = sql<InviteStatus>`invite_status(invites)`;
export const slotEnd = sql`slot_end(slots)`;
export const slotIsOver = sql`slot_is_over(slots)`;
export const slotStatus = sql<SlotStatus>`slot_status(slots)`;
export const slotIsHeld = sql`slot_is_held(slots)`;
export const slotIsToCome = sql`slot_is_to_come(slots)`;

// The dashboard's four counts, and the lists that they open.
export const callIsOpen = sql`call_is_open(calls)`;
export const applicationIsNew = sql`(applications.status = 'new')`;
export const inviteIsPending = sql`invite_is_pending(invites)`;
export const slotIsUpcoming = sql`(${slotIsToCome}
  and slots.start <= app_now() + interval '${sql.raw(`${UPCOMING_HOURS} hours`)}')`;

/** A subquery. Compared with an array instead, the planner expects almost no row to remain. */
export const archivedProjects = (recruiterId: string) =>
  sql`(select id from projects where recruiter_id = ${recruiterId} and status = 'archived')`;

const archivedCalls = (recruiterId: string) =>
  sql`(select id from calls where project_id in ${archivedProjects(recruiterId)})`;

export const inArchive = (recruiterId: string, callId: SQLWrapper) =>
  sql`${callId} = any(array${archivedCalls(recruiterId)})`;

export const outsideArchive = (recruiterId: string, callId: SQLWrapper) =>
  sql`(${callId} is null or ${callId} not in ${archivedCalls(recruiterId)})`;

/** A record has its call's title, and keeps the last one when the call is deleted. */
export const callTitleOf = (table: 'applications' | 'invites' | 'slots') =>
  sql<string>`coalesce((select title from calls as titled where titled.id = ${sql.raw(table)}.call_id),
    ${sql.raw(table)}.call_title, '')`;
