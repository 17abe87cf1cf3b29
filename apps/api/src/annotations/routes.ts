import {
  acknowledged,
  annotation,
  annotationChange,
  bulkTagging,
  idParams,
  OK,
  pageOf,
  pageQuery,
  tagCount,
} from '@callboard/contract';
import type { Routes } from '../http/routes';
import { changeAnnotation, readAnnotation } from './annotation';
import { changeTags, holdVisible, listTags } from './tags';

export const annotationRoutes: Routes = async (app, { context: { db } }) => {
  app.get(
    '/artists/:id/annotation',
    { schema: { params: idParams, response: { 200: annotation } } },
    ({ recruiterId, params }) => readAnnotation(db, recruiterId, params.id),
  );

  app.patch(
    '/artists/:id/annotation',
    { schema: { params: idParams, body: annotationChange, response: { 200: annotation } } },
    ({ recruiterId, params, body }) => changeAnnotation(db, recruiterId, params.id, body),
  );

  app.get(
    '/tags',
    { schema: { querystring: pageQuery, response: { 200: pageOf(tagCount) } } },
    ({ recruiterId, query }) => listTags(db, recruiterId, query),
  );

  app.post(
    '/tags/bulk',
    { schema: { body: bulkTagging, response: { 200: acknowledged } } },
    async ({ recruiterId, body }) => {
      await db.transaction(async (tx) =>
        changeTags(tx, recruiterId, { ...body, artistIds: await holdVisible(tx, body.artistIds) }),
      );
      return OK;
    },
  );
};
