import {
  application,
  applicationChange,
  applicationPage,
  applicationQuery,
} from '@callboard/contract';
import type { Routes } from '../../http/routes';
import { collection } from '../../records/collection';
import { listApplications, readApplication } from './queries';
import { setApplicationStatus } from './rules';

export const applicationRoutes: Routes = async (app, { context }) => {
  const applications = collection(app, context.db, '/applications', application, (viewer, id) =>
    readApplication(context, viewer, id),
  );
  applications.list(applicationQuery, applicationPage, (viewer, query) =>
    listApplications(context, viewer, query),
  );
  applications.change(applicationChange, (tx, recruiterId, id, { status }) =>
    setApplicationStatus(tx, recruiterId, [id], status),
  );
};
