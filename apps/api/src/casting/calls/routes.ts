import {
  callChange,
  callQuery,
  castingCall,
  draftsInput,
  idParams,
  newCall,
  pageOf,
  project,
} from '@callboard/contract';
import { createOnce } from '../../http/idempotency';
import type { Routes } from '../../http/routes';
import { tidyMedia } from '../../media/sweep';
import { collection } from '../../records/collection';
import { readProject } from '../projects/queries';
import { listCalls, readCall } from './queries';
import { changeCall, copyCall, createCall, createDrafts, deleteCall } from './rules';

export const callRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const calls = collection(app, db, '/calls', castingCall, ({ recruiterId }, id) =>
    readCall(db, recruiterId, id),
  );
  calls.list(callQuery, pageOf(castingCall), ({ recruiterId }, query) =>
    listCalls(db, recruiterId, query),
  );
  calls.create(newCall, createCall);
  calls.change(callChange, changeCall);
  calls.remove(deleteCall, () => tidyMedia(context));

  app.post(
    '/calls/:id/copy',
    { schema: { params: idParams, response: { 201: castingCall } } },
    async (request, reply) => {
      const { recruiterId, params } = request;
      const id = await createOnce(db, request, (tx) => copyCall(tx, recruiterId, params.id));
      return reply.code(201).send(await readCall(db, recruiterId, id));
    },
  );

  app.post(
    '/calls/drafts',
    { schema: { body: draftsInput, response: { 201: project } } },
    async (request, reply) => {
      const { recruiterId, body } = request;
      const id = await createOnce(db, request, (tx) => createDrafts(tx, recruiterId, body));
      return reply.code(201).send(await readProject(db, recruiterId, id));
    },
  );
};
