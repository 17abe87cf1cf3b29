import * as z from 'zod';
import { artistProfile } from './artist';
import { candidateId, rating } from './casting';
import { instant, text, wholeNumber } from './common';

export const MAX_SHARED_CANDIDATES = 200;
export const MAX_LINK_TITLE = 120;
export const DEFAULT_LINK_DAYS = 14;
export const MAX_LINK_DAYS = 90;
export const MAX_REVIEWER_NAME = 80;
export const MAX_VOTE_COMMENT = 1000;

export const reviewLinkInput = z.object({
  title: text(1, MAX_LINK_TITLE),
  /** In the order in which to show them. */
  pipelineIds: z
    .array(candidateId)
    .min(1, 'Choose at least one candidate.')
    .max(MAX_SHARED_CANDIDATES, `Choose at most ${MAX_SHARED_CANDIDATES} candidates.`),
  expiresInDays: wholeNumber(1, MAX_LINK_DAYS).default(DEFAULT_LINK_DAYS),
});
export type ReviewLinkInput = z.infer<typeof reviewLinkInput>;

export const reviewLink = z.object({
  id: z.string(),
  title: z.string(),
  token: z.string(),
  url: z.string(),
  /** The same page, which then takes no votes and does not count as opened. */
  previewUrl: z.string(),
  status: z.enum(['active', 'expired', 'revoked']),
  createdAt: instant,
  expiresAt: instant,
  /** When a reviewer first opened it. */
  openedAt: instant.nullable(),
  /** Their role, when the candidates share one. */
  callId: z.string().nullable(),
  candidateCount: z.int(),
  /** Who has voted through this link, and on how many candidates. */
  reviewers: z.array(z.object({ name: z.string(), votes: z.int() })),
});
export type ReviewLink = z.infer<typeof reviewLink>;

/** All that a reviewer learns of someone. The id means nothing outside its link. */
export const sharedCandidate = artistProfile
  .pick({
    id: true,
    stageName: true,
    age: true,
    heightCm: true,
    city: true,
    languages: true,
    skills: true,
    credits: true,
    photoUrl: true,
    photoFullUrl: true,
    portfolio: true,
    reels: true,
  })
  .extend({ takes: artistProfile.shape.reels });
export type SharedCandidate = z.infer<typeof sharedCandidate>;

export const sharedReview = z.object({
  title: z.string(),
  companyName: z.string(),
  expiresAt: instant,
  roles: z.array(z.object({ title: z.string(), candidates: z.array(sharedCandidate) })),
});
export type SharedReview = z.infer<typeof sharedReview>;

/** The candidates whom the link shows now. */
export const reviewVisit = z.object({ candidateIds: z.array(z.string()) });
export type ReviewVisit = z.infer<typeof reviewVisit>;

export const voteInput = z.object({
  candidateId,
  reviewer: text(1, MAX_REVIEWER_NAME),
  vote: rating,
  comment: text(0, MAX_VOTE_COMMENT).default(''),
});
export type VoteInput = z.infer<typeof voteInput>;
