import type { NotificationPage, PageQuery } from '@callboard/contract';
import { count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { notifications } from '../db/schema';
import { visibleNames } from '../records/outcomes';
import { found, onePage, owned } from '../records';
import { notificationText } from './wording';

const FIRST = { page: 1, pageSize: 1 };

/** Newest first. The text names the artist only while their profile is visible. */
export async function readNotifications(db: Db, where: SQL | undefined, query: PageQuery) {
  const sorted = db.select().from(notifications).where(where).orderBy(desc(notifications.sequence));
  const rows = await onePage(sorted.$dynamic(), query);
  const names = await visibleNames(
    db,
    rows.map(({ artistId }) => artistId),
  );
  return rows.map((row) => ({ ...row, text: notificationText(row, names.get(row.artistId)) }));
}

export async function readNotification(db: Db, recruiterId: string, id: string) {
  const mine = owned(notifications, recruiterId, id);
  return found('notification', await readNotifications(db, mine, FIRST));
}

export async function listNotifications(
  db: Db,
  recruiterId: string,
  query: PageQuery,
): Promise<NotificationPage> {
  const mine = eq(notifications.recruiterId, recruiterId);
  const unread = sql<number>`count(*) filter (where not ${notifications.read})`;
  const [items, [totals]] = await Promise.all([
    readNotifications(db, mine, query),
    db.select({ total: count(), unread }).from(notifications).where(mine),
  ]);
  return { items, ...totals, page: query.page, pageSize: query.pageSize };
}
