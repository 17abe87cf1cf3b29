import {
  acknowledged,
  artistRequest,
  idParams,
  OK,
  reminderInput,
  reminderOutcome,
  requestBulkInput,
  requestChange,
  requestPage,
  requestQuery,
  requestsSeen,
} from '@callboard/contract';
import * as z from 'zod';
import { createOnce } from '../../http/idempotency';
import type { Routes } from '../../http/routes';
import { allowTransfers, sendMedia } from '../../media/transfer';
import { collection } from '../../records/collection';
import { listRequests, readRequest } from './queries';
import { cancelRequest, markSeen, remind, sendRequests } from './rules';
import { holdsFile } from './takes';

export const requestRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  await allowTransfers(app, context);
  const requests = collection(app, db, '/requests', artistRequest, (viewer, id) =>
    readRequest(context, viewer, id),
  );
  requests.list(requestQuery, requestPage, (viewer, query) => listRequests(context, viewer, query));
  requests.createInBulk(requestBulkInput, sendRequests);
  requests.change(requestChange, cancelRequest);

  app.patch(
    '/requests',
    { schema: { body: requestsSeen, response: { 200: acknowledged } } },
    async ({ recruiterId, body }) => {
      await db.transaction((tx) => markSeen(tx, recruiterId, body.requestIds));
      return OK;
    },
  );

  app.post(
    '/requests/reminders',
    { schema: { body: reminderInput, response: { 200: reminderOutcome } } },
    (request) =>
      createOnce(db, request, (tx) => remind(tx, request.recruiterId, request.body.callId)),
  );

  // A video player sends no token, so the two random names in the address are the key.
  app.get(
    '/requests/:id/files/:name',
    {
      config: { access: 'public' },
      schema: {
        description: "A request's sides, or one of its takes with Range support.",
        params: idParams.extend({ name: z.string() }),
      },
    },
    ({ params }, reply) =>
      sendMedia(reply, params.name, (path) => holdsFile(db, params.id, path), 'private, no-cache'),
  );
};
