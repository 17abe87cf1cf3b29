import {
  artistHistories,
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
  runningOrder,
  runningOrderQuery,
} from '@callboard/contract';
import type { Routes } from '../http/routes';
import { catchUpWithTime } from '../casting/upkeep';
import { find } from './finder';
import { listNeeds } from './needs';
import { listOpenCalls, readCounts, readDashboard } from './overview';
import { readStandings } from './pipeline-rows';
import { readRunningOrder } from './running-order';
import { pipelineRoutes } from './pipeline-routes';

export const dashboardRoutes: Routes = async (app, { context }) => {
  const { db } = context;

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
      await catchUpWithTime(db, request.recruiterId);
      return listNeeds(context, request, request.query);
    },
  );

  app.get(
    '/dashboard/find',
    { schema: { querystring: finderQuery, response: { 200: finderResults } } },
    (request) => find(context, request, request.query),
  );

  app.get(
    '/dashboard/running-order',
    { schema: { querystring: runningOrderQuery, response: { 200: runningOrder } } },
    (request) => readRunningOrder(context, request, request.query),
  );

  app.post(
    '/dashboard/history',
    {
      config: { showsNoCards: true },
      schema: { body: historyInput, response: { 200: artistHistories } },
    },
    ({ recruiterId, body }) => readStandings(db, recruiterId, body.artistIds),
  );

  await app.register(pipelineRoutes, { context });
};
