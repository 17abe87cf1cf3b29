import { IN_THE_RUNNING, type NeedKind } from '@callboard/contract';
import { sql, type SQL } from 'drizzle-orm';
import { ofCandidate } from '../casting/candidates/summary';
import { applicationIsNew, callIsOpen, inviteIsPending } from '../casting/status';
import { among } from '../records';

/** How long before a lapse it is worth a warning, and how long a hold or offer may stand. */
const NOTICE = sql`interval '72 hours'`;

/** A message in an invite's last days is the reminder that the row asks for. */
const isReminded = sql`exists (select from threads join messages on thread_id = threads.id
  where threads.artist_id = invites.artist_id and threads.recruiter_id = invites.recruiter_id
    and sender_role = 'recruiter' and messages.sent_at >= greatest(invites.sent_at, expires_at - ${NOTICE}))`;

/** For one recruiter, each kind's rows as (ref_id, at, artist_id, call_id, count). */
export const NEED_SOURCES: Record<NeedKind, (me: string) => SQL> = {
  dropout: (me) => sql`select id, since, artist_id, call_id, 1 from candidates
    where recruiter_id = ${me} and dropped_out`,

  unread_reply: (
    me,
  ) => sql`select id, last_message_at, artist_id, null::text, unread_for_recruiter from threads
    where recruiter_id = ${me} and unread_for_recruiter > 0`,

  accepted_invite: (me) => sql`select invites.id, since, invites.artist_id, invites.call_id, 1
    from candidates join invites on ${ofCandidate('invites')} and status = 'accepted'
    where candidates.recruiter_id = ${me} and stage = 'accepted'
      and not exists (select from slots where ${ofCandidate('slots')} and awaits_new_time)`,

  declined_slot: (me) => sql`select id, updated_at, artist_id, call_id, 1 from slots
    where recruiter_id = ${me} and awaits_new_time`,

  new_answers: (
    me,
  ) => sql`select requests.call_id, min(responded_at), null::text, requests.call_id, count(*)
    from requests join candidates on candidates.id = candidate_id(requests.call_id, requests.artist_id)
    where requests.recruiter_id = ${me} and status = 'answered' and not seen and stage_rank(stage) > 0
      and (select visible from artists where artists.id = requests.artist_id)
    group by requests.call_id`,

  new_applications: (
    me,
  ) => sql`select call_id, min(created_at), null::text, call_id, count(*) from applications
    where recruiter_id = ${me} and ${applicationIsNew} and call_id is not null group by call_id`,

  undecided: (me) => sql`select call_id, min(since), null::text, call_id, count(*) from candidates
    where recruiter_id = ${me} and stage = 'auditioned' group by call_id`,

  standing_decision: (me) => sql`select id, since, artist_id, call_id, 1 from candidates
    where recruiter_id = ${me} and stage in ('hold', 'offered') and since <= app_now() - ${NOTICE}`,

  expiring_invite: (me) => sql`select invites.id, expires_at, invites.artist_id, invites.call_id, 1
    from invites join candidates on candidates.id = candidate_id(invites.call_id, invites.artist_id)
    where invites.recruiter_id = ${me} and ${inviteIsPending} and expires_at <= app_now() + ${NOTICE}
      and stage = 'invited' and not ${isReminded}`,

  closing_call: (me) => sql`select id, closes_at, null::text, id, openings - running from calls,
      lateral (select count(*) as running from candidates
        where call_id = calls.id and ${among(sql`stage`, IN_THE_RUNNING)}) as list
    where recruiter_id = ${me} and ${callIsOpen} and closes_at <= app_now() + ${NOTICE} and running < openings`,
};
