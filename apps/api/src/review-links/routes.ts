import {
  acknowledged,
  OK,
  pageOf,
  pageQuery,
  reviewLink,
  reviewLinkInput,
  reviewVisit,
  sharedReview,
  voteInput,
} from '@callboard/contract';
import * as z from 'zod';
import type { CardQuota } from '../accounts/card-quota';
import { createOnce } from '../http/idempotency';
import type { Routes } from '../http/routes';
import { throttle } from '../http/throttle';
import { allowTransfers, sendMedia } from '../media/transfer';
import { collection } from '../records/collection';
import { resolveAlias } from './files';
import { createLink, findShareable, listLinks, readLink, revokeLink } from './links';
import { listShown, markOpened, readReview } from './review';
import { castVote } from './votes';

const reviewerRoutes: Routes = async (app, { context }) => {
  const { db, settings } = context;
  await allowTransfers(app, context);
  const config = { access: 'reviewer' } as const;
  const params = z.object({ token: z.string() });
  const linkVotes = throttle('votes', settings.rateLimitPerMinute, 1, 'Too many votes at once.');

  app.get(
    '/review/:token',
    { config, exposeHeadRoute: false, schema: { params, response: { 200: sharedReview } } },
    async (request) => {
      await markOpened(db, request.reviewLinkId);
      return readReview(context, request);
    },
  );

  // The page's script says so, since a chat app fetches the page itself to draw the link's preview.
  app.post(
    '/review/:token/visits',
    { config, schema: { params, response: { 200: reviewVisit } } },
    async ({ reviewLinkId }) => {
      await markOpened(db, reviewLinkId);
      return { candidateIds: await listShown(db, reviewLinkId) };
    },
  );

  app.post(
    '/review/:token/votes',
    { config, schema: { params, body: voteInput, response: { 200: acknowledged } } },
    async (request) => {
      await linkVotes.attempt(db, request.reviewLinkId);
      await createOnce(db, request, (tx) => castVote(tx, request.reviewLinkId, request.body));
      return OK;
    },
  );

  app.get(
    '/review/:token/files/:name',
    {
      config: { ...config, isFile: true },
      schema: {
        description: 'A photo, reel or take that the link shows, with Range support.',
        params: params.extend({ name: z.string() }),
      },
    },
    async ({ reviewLinkId, params }, reply) => {
      const name = await resolveAlias(db, reviewLinkId, params.name);
      return sendMedia(reply, name ?? '', async () => true, 'no-store');
    },
  );
};

export const reviewLinkRoutes: Routes<{ cardQuota: CardQuota }> = async (app, { context }) => {
  const { db, cardQuota } = context;
  const links = collection(app, db, '/review-links', reviewLink, (viewer, id) =>
    readLink(context, viewer, id),
  );
  links.list(pageQuery, pageOf(reviewLink), (viewer, query) => listLinks(context, viewer, query));
  links.remove(revokeLink);

  app.post(
    '/review-links',
    { schema: { body: reviewLinkInput, response: { 201: reviewLink } } },
    async (request, reply) => {
      const { recruiterId, body } = request;
      // A link shows whole profiles, so each counts as one that the recruiter has read.
      const shown = await findShareable(db, recruiterId, body.pipelineIds);
      await cardQuota.spend(recruiterId, shown.length);
      const id = await createOnce(db, request, (tx) => createLink(tx, recruiterId, body));
      return reply.code(201).send(await readLink(context, request, id));
    },
  );

  await app.register(reviewerRoutes, { context });
};
