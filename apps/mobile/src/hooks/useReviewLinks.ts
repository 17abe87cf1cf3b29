import { reviewLinks } from '@/services/review-links';
import { keysOf } from './records';
import { useList } from './useList';
import { defineWrite } from './write';

export { canShareLinks, copyLink, shareLink } from '@/services/pass-link';

const keys = keysOf('review-links');

/** A link counts its candidates and their votes. */
export const useReviewLinks = () =>
  useList({
    queryKey: keys.list({}),
    fetch: reviewLinks.list,
    follows: ['candidates', 'artists'],
  });

export const createReviewLink = defineWrite({
  send: reviewLinks.create,
  touches: ['review-links'],
});

export const revokeReviewLink = defineWrite({
  send: reviewLinks.revoke,
  touches: ['review-links'],
});
