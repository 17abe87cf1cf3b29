import type { PipelineRow, Rating, Stage } from '@callboard/contract';
import { hasCommitments } from './cancellations';
import { randomId } from './random-id';

/** One step of a review, as it is sent: a rating, and perhaps a move between two stages. */
export interface Verdict {
  id: string;
  candidateId: string;
  applicationId: string | null;
  rating: Rating | null;
  move?: { from: Stage; to: Stage };
}

const MOVES: Record<Rating, Partial<Record<Stage, Stage>>> = {
  yes: { applied: 'shortlisted', rejected: 'shortlisted' },
  maybe: {},
  no: { applied: 'rejected', shortlisted: 'rejected' },
};

/** Yes and No move an applicant who has come no further. Anyone else is only rated. */
export function stageAfter(row: PipelineRow, rating: Rating) {
  const isApplicant = row.applicationId !== null && row.applicationStatus !== 'withdrawn';
  return isApplicant && !hasCommitments(row) ? MOVES[rating][row.stage] : undefined;
}

function verdict(row: PipelineRow, rating: Rating | null, from?: Stage, to?: Stage): Verdict {
  const { id: candidateId, applicationId } = row;
  const move = from && to && { from, to };
  return { id: randomId(), candidateId, applicationId, rating, move };
}

export const verdictOn = (row: PipelineRow, rating: Rating) =>
  verdict(row, rating, row.stage, stageAfter(row, rating));

/** What takes `verdictOn(row, rating)` back. */
export const undoingOf = (row: PipelineRow, rating: Rating) =>
  verdict(row, row.rating, stageAfter(row, rating), row.stage);
