import {
  application,
  applicationBulkChange,
  applicationChange,
  applicationPage,
  applicationQuery,
  bulkOutcome,
} from '@callboard/contract';
import { createOnce } from '../../http/idempotency';
import type { Routes } from '../../http/routes';
import { collection } from '../../records/collection';
import { listApplications, readApplication, type NeedsSortKeys } from './queries';
import { rejectMany } from './reject';
import { setApplicationStatus } from './rules';

export const applicationRoutes: Routes<NeedsSortKeys> = async (app, { context }) => {
  const applications = collection(app, context.db, '/applications', application, (viewer, id) =>
    readApplication(context, viewer, id),
  );
  applications.list(applicationQuery, applicationPage, (viewer, query) =>
    listApplications(context, viewer, query),
  );
  applications.change(applicationChange, (tx, recruiterId, id, { status }) =>
    setApplicationStatus(tx, recruiterId, [id], status),
  );

  app.post(
    '/applications/bulk',
    { schema: { body: applicationBulkChange, response: { 200: bulkOutcome } } },
    (request) =>
      createOnce(context.db, request, (tx) =>
        rejectMany(tx, request.recruiterId, request.body.applicationIds),
      ),
  );
};
