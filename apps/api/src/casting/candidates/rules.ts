import {
  fillTemplate,
  messageBody,
  type CandidateBulkChange,
  type CandidateChange,
  type CandidateOutcomes,
  type Stage,
} from '@callboard/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { requireProfile } from '../../accounts/profile';
import { writeMessages } from '../../conversations/rules';
import { queryRows, type Db } from '../../db/database';
import { calls, candidates, projects } from '../../db/schema';
import { conflict } from '../../http/errors';
import { sentenceFor } from '../../http/refusals';
import { among, found, lockRecruiter } from '../../records';
import { REFUSALS, visibleNames } from '../../records/outcomes';
import { catchUpWithTime } from '../upkeep';

type Outcome =
  | 'changed'
  | 'unchanged'
  | 'not_found'
  | 'too_long'
  | 'wrong_state'
  | 'openings_full'
  | 'stage_changed';

const isDone = (outcome: Outcome) => outcome === 'changed' || outcome === 'unchanged';

const readOwn = (tx: Db, recruiterId: string, ids: string[]) =>
  tx
    .select({
      id: candidates.id,
      artistId: candidates.artistId,
      stage: candidates.stage,
      role: sql<string>`coalesce(${calls.title}, ${projects.title})`,
    })
    .from(candidates)
    .innerJoin(projects, eq(projects.id, candidates.projectId))
    .leftJoin(calls, eq(calls.id, candidates.callId))
    .where(
      and(
        among(candidates.id, ids),
        eq(candidates.recruiterId, recruiterId),
        isNotNull(candidates.stage),
      ),
    );

/** Each candidate's own wording of the message. A hidden artist gets none. */
export async function address(
  tx: Db,
  own: { id: string; artistId: string; role: string }[],
  message: string,
) {
  const names = await visibleNames(
    tx,
    own.map(({ artistId }) => artistId),
  );
  return new Map(
    own.flatMap(({ id, artistId, role }) => {
      const name = names.get(artistId);
      return name === undefined
        ? []
        : [[id, { artistId, body: fillTemplate(message, { name, role }) }]];
    }),
  );
}

export const decide = (tx: Db, ids: string[], stage: Stage) =>
  queryRows<{ candidate: string; outcome: Outcome }>(
    tx,
    sql`select * from decide(${sql.param(ids)}::text[], ${stage})`,
  );

/** Each candidate gets all of the change or none of it. */
async function change(
  tx: Db,
  recruiterId: string,
  asked: string[],
  { stage, message, seenStages, ...marks }: CandidateChange,
) {
  await lockRecruiter(tx, recruiterId);
  if (message) await requireProfile(tx, recruiterId);
  await catchUpWithTime(tx, recruiterId);
  const outcomes = new Map<string, Outcome>(asked.map((id) => [id, 'not_found']));
  const own = await readOwn(tx, recruiterId, asked);
  const letters = message ? await address(tx, own, message) : undefined;
  for (const { id, stage: current } of own) {
    const letter = letters?.get(id);
    const seen = seenStages?.[id] ?? current;
    // A repeat of a decision that was saved overturns nothing.
    if (current !== seen && current !== stage) outcomes.set(id, 'stage_changed');
    else if (!letters || stage === current) outcomes.set(id, 'changed');
    else if (letter)
      outcomes.set(id, messageBody.safeParse(letter.body).success ? 'changed' : 'too_long');
  }
  const idsWhere = (test: (outcome: Outcome) => boolean) =>
    [...outcomes].flatMap(([id, outcome]) => (test(outcome) ? id : []));

  for (const { candidate, outcome } of stage ? await decide(tx, idsWhere(isDone), stage) : []) {
    outcomes.set(candidate, outcome);
  }
  if (Object.keys(marks).length > 0) {
    await tx
      .update(candidates)
      .set(marks)
      .where(among(candidates.id, idsWhere(isDone)));
  }
  const told = idsWhere((outcome) => outcome === 'changed');
  await writeMessages(
    tx,
    recruiterId,
    told.flatMap((id) => letters?.get(id) ?? []),
  );
  return { own, outcomes };
}

export async function changeCandidate(
  tx: Db,
  recruiterId: string,
  id: string,
  input: CandidateChange,
) {
  const { own, outcomes } = await change(tx, recruiterId, [id], input);
  found('candidate', own);
  const outcome = outcomes.get(id);
  if (outcome === 'not_found' || outcome === 'too_long') throw REFUSALS[outcome]();
  if (outcome === 'wrong_state' || outcome === 'openings_full' || outcome === 'stage_changed')
    throw conflict(outcome, sentenceFor(outcome));
}

export async function changeCandidates(
  tx: Db,
  recruiterId: string,
  { ids, ...input }: CandidateBulkChange,
): Promise<CandidateOutcomes> {
  const { outcomes } = await change(tx, recruiterId, ids, input);
  return {
    results: [...outcomes].map(([id, code]) =>
      isDone(code) ? { id, ok: true } : { id, ok: false, code },
    ),
  };
}
