import { eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { artistFeed, events } from '../../db/schema';

const PAGE_SIZE = 500;
const NUMBERING_LOCK = 0xfeed;

/**
 * Events are numbered only once they have committed, by one reader at a time. So one that commits
 * late gets a number after all that have been read, and writers wait for nothing.
 */
const numberNewEvents = (db: Db) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${NUMBERING_LOCK}::bigint)`);
    await tx.execute(sql`with numbered as materialized (
        select event_id, nextval('artist_feed_positions') as position from (
          select event_id from artist_feed where position is null order by position, event_id limit ${PAGE_SIZE}
        ) as waiting)
      update artist_feed set position = numbered.position from numbered
      where artist_feed.event_id = numbered.event_id`);
  });

export async function readFeed(db: Db, after = '') {
  await numberNewEvents(db);
  const { kind, artistId, refId, at } = events;
  const items = await db
    .select({ id: sql<string>`${artistFeed.position}::text`, kind, artistId, refId, at })
    .from(artistFeed)
    .innerJoin(events, eq(events.id, artistFeed.eventId))
    .where(gt(artistFeed.position, Number(after)))
    .orderBy(artistFeed.position)
    .limit(PAGE_SIZE);
  return { items, next: items.at(-1)?.id ?? String(Number(after)) };
}
