import type { Application, Commitments } from '@callboard/contract';
import { sql, type SQL } from 'drizzle-orm';

/** An instant inside JSON, spelt as in every other reply. */
export const isoText = (instant: SQL) =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Joins a table of applications, invites, requests, slots or events, by its alias, to `candidates`. */
export const ofCandidate = (alias: string) =>
  sql.raw(`${alias}.call_id = candidates.call_id and ${alias}.artist_id = candidates.artist_id`);

/** Still live, and not booked. */
export const isWaiting = sql`(stage_rank(candidates.stage) > 0 and candidates.stage <> 'booked')`;

/** Someone who was only ever shortlisted has not heard of the role, and needs no regrets. */
export const knowsOfRole = sql<boolean>`(stage_rank(candidates.stage) > stage_rank('shortlisted')
  or exists (select from candidate_steps as step
    where ${ofCandidate('step')} and step.stage is distinct from 'shortlisted'))`;

/** Columns for a query of `candidates`: what ending one would cancel. */
export const COMMITMENTS = {
  openInvite: sql<Commitments['openInvite']>`(
    select json_build_object('id', open.id, 'status', open.status) from invites as open
    where ${ofCandidate('open')} and invite_is_open(open))`,
  openRequests: sql<number>`(
    select count(*)::int from requests as asked where ${ofCandidate('asked')} and asked.status = 'sent')`,
  futureSlots: sql<Commitments['futureSlots']>`(
    select coalesce(json_agg(json_build_object('id', held.id, 'type', held.type, 'status', held.status,
      'start', ${isoText(sql`held.start`)}, 'durationMin', held.duration_min) order by held.start, held.id), '[]')
    from slots as held where ${ofCandidate('held')} and slot_is_to_come(held))`,
};

/** The `candidate` of an application or an invite. */
export const candidateOf = (table: 'applications' | 'invites') =>
  sql<Application['candidate']>`(
    select json_build_object('id', candidates.id, 'stage', candidates.stage,
      'openInvite', ${COMMITMENTS.openInvite}, 'openRequests', ${COMMITMENTS.openRequests},
      'futureSlots', ${COMMITMENTS.futureSlots})
    from candidates where candidates.id = ${sql.raw(`candidate_id(${table}.call_id, ${table}.artist_id)`)})`;
