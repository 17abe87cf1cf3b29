import type { MessageQuery, ThreadQuery } from '@callboard/contract';
import { and, count, desc, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { withArtists } from '../artists/cards';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { messages, threads } from '../db/schema';
import { found, matching, onePage, owned, pageWith, type Viewer } from '../records';
import { withBody } from './notices';

const selectThreads = (db: Db, where: SQL | undefined) =>
  db.select().from(threads).where(where).$dynamic();

async function withDetails(core: Core, viewer: Viewer, rows: (typeof threads.$inferSelect)[]) {
  const latestIds = core.db
    .select({
      id: sql`(select id from messages where thread_id = threads.id order by sequence desc limit 1)`,
    })
    .from(threads)
    .where(
      inArray(
        threads.id,
        rows.map(({ id }) => id),
      ),
    );
  const [shown, latest] = await Promise.all([
    withArtists(core, viewer, rows),
    core.db
      .select()
      .from(messages)
      .where(sql`${messages.id} = any(array${latestIds})`)
      .then((found) => found.map(withBody)),
  ]);
  return shown.map((thread) => ({
    ...thread,
    lastMessage: latest.find(({ threadId }) => threadId === thread.id) ?? null,
  }));
}

export async function readThread(core: Core, viewer: Viewer, id: string) {
  const rows = await selectThreads(core.db, owned(threads, viewer.recruiterId, id));
  return found('conversation', await withDetails(core, viewer, rows));
}

const threadsOf = (recruiterId: string, artistId?: string) =>
  and(eq(threads.recruiterId, recruiterId), matching(threads.artistId, artistId));

export async function listThreads(core: Core, viewer: Viewer, query: ThreadQuery) {
  const where = and(
    threadsOf(viewer.recruiterId, query.artistId),
    query.unread && gt(threads.unreadForRecruiter, 0),
  );
  const sorted = selectThreads(core.db, where).orderBy(desc(threads.lastMessageAt), threads.id);
  const unread = sql<number>`coalesce(sum(${threads.unreadForRecruiter}), 0)`;
  const [items, [totals]] = await Promise.all([
    onePage(sorted, query).then((rows) => withDetails(core, viewer, rows)),
    core.db.select({ total: count(), unread }).from(threads).where(where),
  ]);
  return { items, ...totals, page: query.page, pageSize: query.pageSize };
}

export async function readMessage(db: Db, recruiterId: string, id: string) {
  const rows = await db
    .select()
    .from(messages)
    .where(owned(messages, recruiterId, id));
  return withBody(found('message', rows));
}

export function listMessages(db: Db, recruiterId: string, query: MessageQuery) {
  const { threadId, artistId, fromMessageId } = query;
  const chosenThread = db
    .select({ id: threads.id })
    .from(threads)
    .where(and(threadsOf(recruiterId, artistId), matching(threads.id, threadId)));
  const sequenceOf = (id: string) =>
    db
      .select({ sequence: messages.sequence })
      .from(messages)
      .where(owned(messages, recruiterId, id));
  const where = and(
    threadId || artistId
      ? eq(messages.threadId, chosenThread)
      : eq(messages.recruiterId, recruiterId),
    fromMessageId ? lte(messages.sequence, sequenceOf(fromMessageId)) : undefined,
  );
  const sorted = db.select().from(messages).where(where).orderBy(desc(messages.sequence));
  const items = onePage(sorted.$dynamic(), query).then((rows) => rows.map(withBody));
  return pageWith(query, items, db.$count(messages, where));
}
