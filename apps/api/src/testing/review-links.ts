import type { Rating, ReviewLink, SharedReview } from '@callboard/contract';
import type { ApiClient } from './client';
import { bodyOf } from './workflow';

export const shareCandidates = (recruiter: ApiClient, pipelineIds: string[], changes = {}) =>
  bodyOf<ReviewLink>(
    recruiter.post('/review-links', { title: 'First choices', pipelineIds, ...changes }),
  );

/** What the holder of a link does: `reviewerAt(api.anonymous, link.token)`. */
export const reviewerAt = (anonymous: ApiClient, token: string) => ({
  candidates: async () =>
    (await bodyOf<SharedReview>(anonymous.get(`/review/${token}`))).roles.flatMap(
      (role) => role.candidates,
    ),
  vote: (candidateId: string, vote: Rating, changes = {}) =>
    anonymous.post(`/review/${token}/votes`, {
      candidateId,
      reviewer: 'Leela Menon',
      vote,
      ...changes,
    }),
});
