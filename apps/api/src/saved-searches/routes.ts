import {
  acknowledged,
  idParams,
  OK,
  pageOf,
  pageQuery,
  savedSearch,
  savedSearchChange,
  savedSearchInput,
} from '@callboard/contract';
import { createOnce } from '../http/idempotency';
import type { Routes } from '../http/routes';
import {
  addSavedSearch,
  changeSavedSearch,
  deleteSavedSearch,
  listSavedSearches,
  readSavedSearch,
} from './store';
import type { SearchContext } from '../search/service';

export const savedSearchRoutes: Routes<SearchContext> = async (app, { context }) => {
  app.get(
    '/saved-searches',
    { schema: { querystring: pageQuery, response: { 200: pageOf(savedSearch) } } },
    ({ recruiterId, query }) => listSavedSearches(context, recruiterId, query),
  );

  app.post(
    '/saved-searches',
    { schema: { body: savedSearchInput, response: { 201: savedSearch } } },
    async (request, reply) => {
      const { recruiterId, body } = request;
      await context.search.check(body.params, recruiterId);
      const id = await createOnce(context.db, request, (tx) =>
        addSavedSearch(tx, recruiterId, body),
      );
      return reply.code(201).send(await readSavedSearch(context, recruiterId, id));
    },
  );

  app.get(
    '/saved-searches/:id',
    { schema: { params: idParams, response: { 200: savedSearch } } },
    ({ recruiterId, params }) => readSavedSearch(context, recruiterId, params.id),
  );

  app.patch(
    '/saved-searches/:id',
    { schema: { params: idParams, body: savedSearchChange, response: { 200: savedSearch } } },
    ({ recruiterId, params, body }) => changeSavedSearch(context, recruiterId, params.id, body),
  );

  app.delete(
    '/saved-searches/:id',
    { schema: { params: idParams, response: { 200: acknowledged } } },
    async ({ recruiterId, params }) => {
      await deleteSavedSearch(context.db, recruiterId, params.id);
      return OK;
    },
  );
};
