import {
  applicationBulkChange,
  artistHistories,
  auditionDayInput,
  auditionDayPlan,
  boardQuery,
  bulkOutcome,
  dashboard,
  dashboardCounts,
  dashboardQuery,
  finderQuery,
  finderResults,
  historyInput,
  needsPage,
  needsQuery,
  openCallPage,
  pageQuery,
  pipelineBoard,
  pipelinePage,
  pipelineQuery,
} from '@callboard/contract';
import { createOnce } from '../http/idempotency';
import type { Routes } from '../http/routes';
import { bookAuditionDay, planAuditionDay } from '../casting/slots/audition-day';
import { catchUpPipeline, expireOtherDistances } from './backlog';
import { find } from './finder';
import { listNeeds } from './needs';
import { listOpenCalls, readCounts, readDashboard } from './overview';
import { listPipeline, readBoard, readHistories } from './pipeline';
import { rejectMany } from './reject';

export const dashboardRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  await expireOtherDistances(context);

  app.get(
    '/dashboard',
    { schema: { querystring: dashboardQuery, response: { 200: dashboard } } },
    (request) => readDashboard(context, request, request.query.timeZone),
  );

  app.get(
    '/dashboard/counts',
    { schema: { response: { 200: dashboardCounts } } },
    ({ recruiterId }) => readCounts(db, recruiterId),
  );

  app.get(
    '/dashboard/calls',
    { schema: { querystring: pageQuery, response: { 200: openCallPage } } },
    ({ recruiterId, query }) => listOpenCalls(context, recruiterId, query),
  );

  app.get(
    '/dashboard/needs',
    { schema: { querystring: needsQuery, response: { 200: needsPage } } },
    async (request) => {
      await catchUpPipeline(context, request.recruiterId);
      return listNeeds(context, request, request.query);
    },
  );

  app.get(
    '/dashboard/find',
    { schema: { querystring: finderQuery, response: { 200: finderResults } } },
    (request) => find(context, request, request.query),
  );

  app.post(
    '/dashboard/history',
    { schema: { body: historyInput, response: { 200: artistHistories } } },
    ({ recruiterId, body }) => readHistories(db, recruiterId, body.artistIds),
  );

  app.get(
    '/pipeline',
    { schema: { querystring: pipelineQuery, response: { 200: pipelinePage } } },
    (request) => listPipeline(context, request, request.query),
  );

  app.get(
    '/pipeline/board',
    { schema: { querystring: boardQuery, response: { 200: pipelineBoard } } },
    (request) => readBoard(context, request, request.query),
  );

  app.post(
    '/applications/bulk',
    { schema: { body: applicationBulkChange, response: { 200: bulkOutcome } } },
    (request) =>
      createOnce(db, request, (tx) =>
        rejectMany(tx, request.recruiterId, request.body.applicationIds),
      ),
  );

  app.post(
    '/audition-days/preview',
    { schema: { body: auditionDayInput, response: { 200: auditionDayPlan } } },
    ({ recruiterId, body }) => planAuditionDay(db, recruiterId, body, context.now()),
  );

  app.post(
    '/audition-days',
    { schema: { body: auditionDayInput, response: { 201: auditionDayPlan } } },
    async (request, reply) => {
      const { recruiterId, body } = request;
      const plan = await createOnce(db, request, (tx) => bookAuditionDay(tx, recruiterId, body));
      return reply.code(201).send(plan);
    },
  );
};
