import * as z from 'zod';
import { MAX_BULK_ARTISTS, text } from '../common';
import { MAX_MESSAGE_LENGTH } from './message';
import { slot } from './slot';

export const LIVE_STAGES = [
  'applied',
  'shortlisted',
  'invited',
  'accepted',
  'scheduled',
  'auditioned',
  'callback',
  'hold',
  'offered',
  'booked',
] as const;
/** Declined is the artist's choice, and the others the recruiter's. */
export const ENDED_STAGES = ['declined', 'rejected', 'released'] as const;
export const STAGES = [...LIVE_STAGES, ...ENDED_STAGES] as const;
export const stage = z.enum(STAGES);
export type Stage = z.infer<typeof stage>;

export const isLive = (current: Stage) => LIVE_STAGES.some((each) => each === current);
/** From shortlisted to booked: those whom the recruiter has picked out and who still could get the part. */
export const IN_THE_RUNNING = LIVE_STAGES.slice(1);

/** The stages that a recruiter sets by hand. */
export const DECISIONS = [
  'shortlisted',
  'callback',
  'hold',
  'offered',
  'booked',
  'rejected',
  'released',
] as const;
export type Decision = (typeof DECISIONS)[number];

export const RATINGS = ['yes', 'maybe', 'no'] as const;
export const rating = z.enum(RATINGS);
export type Rating = z.infer<typeof rating>;

export const MAX_CANDIDATE_NOTE = 2000;

/** A call's id and an artist's, joined by a colon. */
export const candidateId = z.string().min(1).max(300);
export const candidateIdOf = (callId: string, artistId: string) => `${callId}:${artistId}`;

/** What rejecting or releasing the candidate would cancel. */
export const commitments = z.object({
  openInvite: z.object({ id: z.string(), status: z.enum(['sent', 'accepted']) }).nullable(),
  /** How many requests await their answer. */
  openRequests: z.int(),
  /** Soonest first. */
  futureSlots: z.array(
    slot.pick({ id: true, type: true, start: true, durationMin: true, status: true }),
  ),
});
export type Commitments = z.infer<typeof commitments>;

/** Null once the call is deleted. The stage is null while they are out of the pipeline. */
export const withCandidate = {
  candidate: commitments.extend({ id: z.string(), stage: stage.nullable() }).nullable(),
};

export const candidateChange = z
  .object({
    /** One of DECISIONS, or the stage that the candidate has already. */
    stage,
    rating: rating.nullable(),
    note: text(0, MAX_CANDIDATE_NOTE),
    backup: z.boolean(),
    /** Goes to the artist with the change, with `{name}` and `{role}` filled in. */
    message: text(0, MAX_MESSAGE_LENGTH),
    /** By candidate id, the stage that the caller saw. One who has moved since is left alone. */
    seenStages: z.record(candidateId, stage),
  })
  .partial();
export type CandidateChange = z.infer<typeof candidateChange>;

export const candidateBulkChange = candidateChange.extend({
  ids: z
    .array(candidateId)
    .min(1, 'Choose at least one candidate.')
    .max(MAX_BULK_ARTISTS, `Choose at most ${MAX_BULK_ARTISTS} candidates.`),
});
export type CandidateBulkChange = z.infer<typeof candidateBulkChange>;

export const candidateOutcomes = z.object({
  results: z.array(z.object({ id: z.string(), ok: z.boolean(), code: z.string().optional() })),
});
export type CandidateOutcomes = z.infer<typeof candidateOutcomes>;
