import {
  HISTORY_KINDS,
  type ApplicationStatus,
  type CandidateDetail,
  type Clash,
  type Geo,
  type PipelineRow,
  type Stage,
} from '@callboard/contract';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { withArtists } from '../artists/cards';
import { shownCoverNote } from '../casting/applications/queries';
import { missesOf, ROLE_NEEDS } from '../casting/calls/misses';
import { COMMITMENTS, isoText, knowsOfRole, ofCandidate } from '../casting/candidates/summary';
import { archivedProjects } from '../casting/status';
import { catchUpWithTime } from '../casting/upkeep';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { applications, businessProfiles, calls, candidates, events, projects } from '../db/schema';
import { among, found, inUtc, owned, type Viewer } from '../records';

/** Where an in-person call's distances are measured from. Any other's are from the business. */
export const CALL_PLACE = sql<Geo | null>`case when calls.mode = 'in_person'
  then json_build_object('lat', calls.lat, 'lng', calls.lng) end`;

const STANDING = {
  id: candidates.id,
  artistId: candidates.artistId,
  projectId: candidates.projectId,
  projectTitle: projects.title,
  callId: candidates.callId,
  callTitle: calls.title,
  stage: sql<Stage>`${candidates.stage}`,
  since: candidates.since,
  slotStart: sql<string | null>`(
    select ${isoText(sql`coalesce(min(start) filter (where start > app_now()), max(start))`)} from slots
    where ${ofCandidate('slots')} and stage_rank(candidates.stage) >= stage_rank('scheduled')
      and ((slot_is_held(slots) and not missed) or slot_took_place(slots)))`,
};

/** A role with only one of its working dates works on that day. */
const workingDays = (call: string) =>
  sql.raw(
    `daterange(least(${call}.work_start, ${call}.work_end), greatest(${call}.work_start, ${call}.work_end), '[]')`,
  );

const CLASHES = sql<
  Clash[]
>`case when coalesce(calls.work_start, calls.work_end) is null then '[]' else (
  select coalesce(json_agg(json_build_object('id', other.id, 'stage', other.stage, 'callTitle', role.title,
    'projectTitle', production.title, 'workStart', lower(days), 'workEnd', upper(days) - 1) order by days, other.id), '[]')
  from candidates as other join calls as role on role.id = other.call_id
    join projects as production on production.id = other.project_id, ${workingDays('role')} as days
  where other.artist_id = candidates.artist_id and other.recruiter_id = candidates.recruiter_id
    and other.id <> candidates.id and stage_rank(other.stage) > 0 and production.status <> 'archived'
    and not lower_inf(days) and days && ${workingDays('calls')}) end`;

const overAnswers = (total: SQL) => sql<number>`(select coalesce(${total}, 0)::int from requests
  where ${ofCandidate('requests')} and requests.status = 'answered'
    and (select visible from artists where artists.id = requests.artist_id))`;

const ANSWERS = {
  answeredRequests: overAnswers(sql`count(*)`),
  takeCount: overAnswers(sql`sum(cardinality(take_paths))`),
};

const VOTES = sql<PipelineRow['votes']>`(
  select coalesce(json_agg(json_build_object('reviewer', reviewer, 'vote', vote, 'comment', comment)
    order by reviewer_key), '[]') from votes where candidate_id = candidates.id)`;

const DECLINED_SLOT = sql<boolean>`(stage_rank(candidates.stage) between stage_rank('applied') and stage_rank('accepted')
  and exists (select from slots where ${ofCandidate('slots')} and slots.status = 'declined'))`;

const ofProject = eq(projects.id, candidates.projectId);
const ofCall = eq(calls.id, candidates.callId);

/** The rows of the candidates whose ids the SQL array holds, in its order. */
export async function readRows(core: Core, viewer: Viewer, ids: SQL) {
  const { recruiterId } = viewer;
  const rows = await core.db
    .select({
      ...STANDING,
      ...COMMITMENTS,
      activityAt: candidates.activityAt,
      rating: candidates.rating,
      note: candidates.note,
      backup: candidates.backup,
      clashes: CLASHES,
      knowsOfRole,
      declinedSlot: DECLINED_SLOT,
      votes: VOTES,
      applicationId: applications.id,
      coverNote: applications.coverNote,
      applicationStatus: sql<ApplicationStatus | null>`${applications.status}`,
      roleCount: sql<number>`(select count(*)::int from candidates as other
        where other.artist_id = candidates.artist_id and other.recruiter_id = candidates.recruiter_id
          and other.call_id is not null and stage_rank(other.stage) > 0
          and other.project_id not in ${archivedProjects(recruiterId)})`,
      needs: ROLE_NEEDS,
      ...ANSWERS,
      place: CALL_PLACE,
      business: { lat: businessProfiles.lat, lng: businessProfiles.lng },
    })
    .from(sql`unnest(${ids}) with ordinality as chosen (id, turn)`)
    .innerJoin(candidates, sql`candidates.id = chosen.id`)
    .innerJoin(projects, ofProject)
    .leftJoin(calls, ofCall)
    .leftJoin(applications, ofCandidate('applications'))
    .leftJoin(businessProfiles, eq(businessProfiles.recruiterId, candidates.recruiterId))
    .where(isNotNull(candidates.stage))
    .orderBy(sql`chosen.turn`);
  const shown = await withArtists(core, viewer, rows, ({ place, business }) => place ?? business);
  return shown.map((row) => ({
    ...row,
    coverNote: shownCoverNote(row),
    misses: missesOf(row),
  }));
}

async function readHistory(
  db: Db,
  { callId, artistId }: { callId: string | null; artistId: string },
) {
  const rows = await db
    .select()
    .from(events)
    .where(and(sql`${events.callId} = ${callId}`, eq(events.artistId, artistId)))
    .orderBy(events.at, events.id);
  return rows.flatMap(({ id, at, refId, detail, ...event }) => {
    const kind = HISTORY_KINDS.find((each) => each === event.kind);
    const start = detail.start && inUtc(detail.start);
    return kind ? { id: String(id), kind, at, refId, detail: { ...detail, start } } : [];
  });
}

export async function readCandidate(
  core: Core,
  viewer: Viewer,
  id: string,
): Promise<CandidateDetail> {
  await catchUpWithTime(core.db, viewer.recruiterId);
  const mine = and(owned(candidates, viewer.recruiterId, id), isNotNull(candidates.stage));
  const row = found(
    'candidate',
    await readRows(core, viewer, sql`array(select id from ${candidates} where ${mine})`),
  );
  return { ...row, history: await readHistory(core.db, row) };
}

/** Where each artist stands for each role, archived projects included. */
export async function readStandings(db: Db, recruiterId: string, artistIds: string[]) {
  await catchUpWithTime(db, recruiterId);
  const rows = await db
    .select(STANDING)
    .from(candidates)
    .innerJoin(projects, ofProject)
    .leftJoin(calls, ofCall)
    .where(
      and(
        among(candidates.artistId, artistIds),
        eq(candidates.recruiterId, recruiterId),
        isNotNull(candidates.stage),
      ),
    )
    .orderBy(desc(candidates.activityAt), desc(candidates.since), candidates.id);
  const items = [...new Set(rows.map(({ artistId }) => artistId))].map((artistId) => ({
    artistId,
    standings: rows.filter((row) => row.artistId === artistId),
  }));
  return { items };
}
