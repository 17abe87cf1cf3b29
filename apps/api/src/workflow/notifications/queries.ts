import type { NotificationPage, PageQuery } from '@callboard/contract';
import { and, desc, eq, not, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { notifications } from '../../db/schema';
import { visibleNames } from '../outcomes';
import { found, onePage, owned, pageWith } from '../records';

const FIRST = { page: 1, pageSize: 1 };

/** Newest first. The text names the artist only while their profile is visible. */
export async function readNotifications(db: Db, where: SQL | undefined, query: PageQuery) {
  const sorted = db.select().from(notifications).where(where).orderBy(desc(notifications.sequence));
  const rows = await onePage(sorted.$dynamic(), query);
  const names = await visibleNames(
    db,
    rows.map(({ artistId }) => artistId),
  );
  return rows.map(({ artistId, deed, ...row }) => ({
    ...row,
    text: `${names.get(artistId) ?? 'An artist'} ${deed}`,
  }));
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
  const [page, unread] = await Promise.all([
    pageWith(query, readNotifications(db, mine, query), db.$count(notifications, mine)),
    db.$count(notifications, and(mine, not(notifications.read))),
  ]);
  return { ...page, unread };
}
