import {
  acknowledged,
  notification,
  notificationChange,
  notificationPage,
  notificationsChange,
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
    { schema: { body: notificationsChange, response: { 200: acknowledged } } },
    async ({ recruiterId, body: { refId } }) => {
      const about = refId === undefined ? undefined : eq(notifications.refId, refId);
      await db.transaction((tx) => markNotificationsRead(tx, recruiterId, about));
      return OK;
    },
  );
};
