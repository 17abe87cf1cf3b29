import {
  UPCOMING_HOURS,
  type CallStatus,
  type InviteStatus,
  type SlotStatus,
} from '@callboard/contract';
import { sql } from 'drizzle-orm';

// Time changes a status before any sweep stores it, so every read goes through these fragments.
// They name their tables in full: use them in queries that do not alias those tables.

export const callHasLapsed = sql`(calls.status = 'published' and calls.closes_at <= app_now())`;
export const callStatus = sql<CallStatus>`(case when ${callHasLapsed} then 'closed' else calls.status end)`;

export const inviteHasLapsed = sql`(invites.status = 'sent' and invites.expires_at <= app_now())`;
export const inviteStatus = sql<InviteStatus>`(case when ${inviteHasLapsed} then 'expired' else invites.status end)`;

export const slotEnd = sql`(slots.start + slots.duration_min * interval '1 minute')`;
export const slotIsOver = sql`(slots.status = 'confirmed' and ${slotEnd} <= app_now())`;
/** A slot that nobody answered stays proposed, so that it can still be moved. */
export const slotStatus = sql<SlotStatus>`(case
  when ${slotIsOver} then 'done'
  when slots.status = 'proposed'
    and exists (select from invites where invites.slot_id = slots.id and ${inviteHasLapsed})
    then 'cancelled'
  else slots.status end)`;
/** Such a slot takes up the recruiter's time. */
export const slotIsHeld = sql`(${slotStatus} in ('proposed', 'confirmed'))`;

// The dashboard's four counts, and the lists that they open.
export const callIsOpen = sql`(calls.status = 'published' and calls.closes_at > app_now())`;
export const applicationIsNew = sql`(applications.status = 'new')`;
export const inviteIsPending = sql`(invites.status = 'sent' and invites.expires_at > app_now())`;
export const slotIsUpcoming = sql`(slots.start > app_now()
  and slots.start <= app_now() + interval '${sql.raw(`${UPCOMING_HOURS} hours`)}' and ${slotIsHeld})`;
