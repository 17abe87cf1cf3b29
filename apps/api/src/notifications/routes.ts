import {
  acknowledged,
  notification,
  notificationChange,
  notificationPage,
  OK,
  pageQuery,
} from '@callboard/contract';
import { eq } from 'drizzle-orm';
import { notifications } from '../db/schema';
import type { Routes } from '../http/routes';
import { collection } from '../records/collection';
import { listNotifications, readNotification } from './queries';
import { markNotificationsRead } from './rules';

export const notificationRoutes: Routes = async (app, { context: { db } }) => {
  const inbox = collection(app, db, '/notifications', notification, ({ recruiterId }, id) =>
    readNotification(db, recruiterId, id),
  );
  inbox.list(pageQuery, notificationPage, ({ recruiterId }, query) =>
    listNotifications(db, recruiterId, query),
  );
  inbox.change(notificationChange, (tx, recruiterId, id) =>
    markNotificationsRead(tx, recruiterId, eq(notifications.id, id)),
  );

  app.patch(
    '/notifications',
    { schema: { body: notificationChange, response: { 200: acknowledged } } },
    async ({ recruiterId }) => {
      await db.transaction((tx) => markNotificationsRead(tx, recruiterId));
      return OK;
    },
  );
};
