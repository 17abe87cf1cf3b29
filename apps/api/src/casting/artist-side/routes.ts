import {
  applicationForArtist,
  applicationInput,
  artistFeedPage,
  artistInbox,
  callForArtist,
  feedQuery,
  idParams,
  inboxQuery,
  inviteAnswer,
  inviteForArtist,
  messageForArtist,
  pageOf,
  pageQuery,
  replyInput,
  requestAnswer,
  requestForArtist,
  slotAnswer,
  slotForArtist,
  withdrawal,
} from '@callboard/contract';
import { eq } from 'drizzle-orm';
import { withBody } from '../../conversations/notices';
import { applications, invites, messages, requests, slots } from '../../db/schema';
import { createOnce } from '../../http/idempotency';
import type { Routes } from '../../http/routes';
import { found } from '../../records';
import { answerRequest } from '../requests/answer';
import { answerInvite, answerSlot, apply, replyToRecruiter, withdraw } from './actions';
import { readFeed } from './feed';
import {
  applicationsWhere,
  invitesWhere,
  listOpenCalls,
  messagesWhere,
  readInbox,
  requestsWhere,
  slotsWhere,
  withFiles,
} from './queries';

export const artistSideRoutes: Routes = async (app, { context: { db } }) => {
  const config = { access: 'artist-app' } as const;
  const params = idParams;
  const readApplication = async (id: string) =>
    found('application', await applicationsWhere(db, eq(applications.id, id)));

  app.get(
    '/artist-app/calls',
    { config, schema: { querystring: pageQuery, response: { 200: pageOf(callForArtist) } } },
    ({ query }) => listOpenCalls(db, query),
  );

  app.get(
    '/artist-app/artists/:id/inbox',
    { config, schema: { params, querystring: inboxQuery, response: { 200: artistInbox } } },
    (request) => readInbox(db, request, request.params.id, request.query),
  );

  app.get(
    '/artist-app/events',
    { config, schema: { querystring: feedQuery, response: { 200: artistFeedPage } } },
    ({ query }) => readFeed(db, query.after),
  );

  app.post(
    '/artist-app/applications',
    { config, schema: { body: applicationInput, response: { 201: applicationForArtist } } },
    async (request, reply) => {
      const id = await createOnce(db, request, (tx) => apply(tx, request.body));
      return reply.code(201).send(await readApplication(id));
    },
  );

  app.patch(
    '/artist-app/applications/:id',
    { config, schema: { params, body: withdrawal, response: { 200: applicationForArtist } } },
    async ({ params: { id } }) => {
      await db.transaction((tx) => withdraw(tx, id));
      return readApplication(id);
    },
  );

  app.patch(
    '/artist-app/invites/:id',
    { config, schema: { params, body: inviteAnswer, response: { 200: inviteForArtist } } },
    async ({ params: { id }, body }) => {
      await db.transaction((tx) => answerInvite(tx, id, body.status, body.start));
      return found('invite', await invitesWhere(db, eq(invites.id, id)));
    },
  );

  app.patch(
    '/artist-app/requests/:id',
    { config, schema: { params, body: requestAnswer, response: { 200: requestForArtist } } },
    async (request) => {
      const { id } = request.params;
      await db.transaction((tx) => answerRequest(tx, id, request.body));
      return withFiles(request, found('request', await requestsWhere(db, eq(requests.id, id))));
    },
  );

  app.patch(
    '/artist-app/slots/:id',
    { config, schema: { params, body: slotAnswer, response: { 200: slotForArtist } } },
    async ({ params: { id }, body }) => {
      await db.transaction((tx) => answerSlot(tx, id, body.status, body.start));
      return found('slot', await slotsWhere(db, eq(slots.id, id)));
    },
  );

  app.post(
    '/artist-app/messages',
    { config, schema: { body: replyInput, response: { 201: messageForArtist } } },
    async (request, reply) => {
      const id = await createOnce(db, request, (tx) => replyToRecruiter(tx, request.body));
      const message = found('message', await messagesWhere(db, eq(messages.id, id)));
      return reply.code(201).send(withBody(message));
    },
  );
};
