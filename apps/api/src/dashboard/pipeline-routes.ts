import {
  boardQuery,
  candidateBulkChange,
  candidateChange,
  candidateDetail,
  candidateOutcomes,
  castBoard,
  idParams,
  pipelineBoard,
  pipelinePage,
  pipelineQuery,
} from '@callboard/contract';
import { changeCandidate, changeCandidates } from '../casting/candidates/rules';
import { createOnce } from '../http/idempotency';
import type { Routes } from '../http/routes';
import { collection } from '../records/collection';
import { readCast } from './cast';
import { listPipeline, readBoard } from './pipeline';
import { readCandidate } from './pipeline-rows';

export const pipelineRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const pipeline = collection(app, db, '/pipeline', candidateDetail, (viewer, id) =>
    readCandidate(context, viewer, id),
  );
  pipeline.list(pipelineQuery, pipelinePage, (viewer, query) =>
    listPipeline(context, viewer, query),
  );
  pipeline.change(candidateChange, changeCandidate);

  app.post(
    '/pipeline/bulk',
    { schema: { body: candidateBulkChange, response: { 200: candidateOutcomes } } },
    (request) =>
      createOnce(db, request, (tx) => changeCandidates(tx, request.recruiterId, request.body)),
  );

  app.get(
    '/pipeline/board',
    { schema: { querystring: boardQuery, response: { 200: pipelineBoard } } },
    (request) => readBoard(context, request, request.query),
  );

  app.get(
    '/projects/:id/cast',
    { schema: { params: idParams, response: { 200: castBoard } } },
    (request) => readCast(context, request, request.params.id),
  );
};
