import { and, eq, inArray, lte, ne, sql } from 'drizzle-orm';
import type { Core } from '../core';
import { queryRows, type Db } from '../db/database';
import { artistBacklog, dashboardBacklog, pipeline } from '../db/schema';
import { derivePeople } from './derive-pipeline';
import { replaceEntries } from './derived-rows';
import { SOURCES, type TextKind } from './finder-sources';

type Kind = typeof dashboardBacklog.$inferSelect.kind;

const BATCH = 2000;
const LOCK = 0xda5b;
const PEOPLE: Kind[] = ['person', 'cast'];
const TEXTS: TextKind[] = ['project', 'call', 'note', 'thread'];

const backlogOf = (recruiterId: string, kinds: Kind[]) =>
  and(eq(dashboardBacklog.recruiterId, recruiterId), inArray(dashboardBacklog.kind, kinds));

const outOfTime = (recruiterId: string) =>
  and(eq(pipeline.recruiterId, recruiterId), lte(pipeline.staleAt, sql`app_now()`));

/** Waits for every running derivation, since one may have read an artist before the change. */
function passOnArtistChanges(db: Db) {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${LOCK}::bigint)`);
    await tx.execute(sql`with changed as (delete from artist_backlog returning artist_id)
      insert into dashboard_backlog (recruiter_id, kind, ref_id)
      select recruiter_id, kind, ref_id from finder_entries
      where kind = 'person' and ref_id in (select artist_id from changed)`);
  });
}

async function artistsIn(db: Db, callOrProjectIds: string[]) {
  if (callOrProjectIds.length === 0) return [];
  const ids = sql`any(${sql.param(callOrProjectIds)})`;
  return queryRows<{ artistId: string }>(
    db,
    sql`with roles as (select id, project_id from calls where id = ${ids} or project_id = ${ids})
      select artist_id as "artistId" from applications where call_id in (select id from roles)
      union select artist_id from invites where call_id in (select id from roles)
      union select artist_id from slots where call_id in (select id from roles)
      union select artist_id from shortlist_entries
        where project_id = ${ids} or project_id in (select project_id from roles)`,
  );
}

async function inBatches(ids: string[], derive: (batch: string[]) => Promise<void>) {
  const distinct = [...new Set(ids)];
  for (let at = 0; at < distinct.length; at += BATCH) await derive(distinct.slice(at, at + BATCH));
}

/**
 * A note commits with its change, and is taken before the records are read. So a change is either
 * seen here or still noted afterwards, in whatever order writers commit.
 */
function workOff(core: Core, recruiterId: string, kinds: Kind[]) {
  return core.db.transaction(async (db) => {
    // If this commit is lost in a crash, the notes come back with it.
    await db.execute(sql`select set_config('synchronous_commit', 'off', true),
      pg_advisory_xact_lock_shared(${LOCK}::bigint),
      pg_advisory_xact_lock(${LOCK}::int, hashtext(${recruiterId}))`);
    const notes = await db
      .delete(dashboardBacklog)
      .where(backlogOf(recruiterId, kinds))
      .returning();
    const noted = (kind: Kind) => notes.flatMap((note) => (note.kind === kind ? note.refId : []));

    const affected = [
      ...(await db
        .select({ artistId: pipeline.artistId })
        .from(pipeline)
        .where(outOfTime(recruiterId))),
      ...(await artistsIn(db, noted('cast'))),
    ];
    await inBatches([...noted('person'), ...affected.map(({ artistId }) => artistId)], (ids) =>
      derivePeople({ ...core, db }, recruiterId, ids),
    );
    for (const kind of TEXTS) {
      await inBatches(noted(kind), async (ids) => {
        const sources = (await SOURCES[kind](db, ids)).map(({ id, at, title, passages }) => {
          return { id, at, text: [title, ...passages].join(' ') };
        });
        await replaceEntries(db, recruiterId, kind, ids, sources);
      });
    }
  });
}

async function catchUp(core: Core, recruiterId: string, kinds: Kind[]) {
  const [behind] = await queryRows<{ artists: boolean; records: boolean }>(
    core.db,
    sql`select exists (select from ${artistBacklog}) as artists,
      exists (select from ${dashboardBacklog} where ${backlogOf(recruiterId, kinds)})
      or exists (select from ${pipeline} where ${outOfTime(recruiterId)}) as records`,
  );
  if (behind.artists) await passOnArtistChanges(core.db);
  if (behind.artists || behind.records) await workOff(core, recruiterId, kinds);
}

/** Afterwards the pipeline reflects every committed change and the present time. */
export const catchUpPipeline = (core: Core, recruiterId: string) =>
  catchUp(core, recruiterId, PEOPLE);

export const catchUpFinder = (core: Core, recruiterId: string) =>
  catchUp(core, recruiterId, [...PEOPLE, ...TEXTS]);

/** A sweep, so that a recruiter who has been away finds little left to do. No read depends on it. */
export async function workOffBacklogs(core: Core) {
  await passOnArtistChanges(core.db);
  const behind = await core.db
    .selectDistinct({ recruiterId: dashboardBacklog.recruiterId })
    .from(dashboardBacklog);
  for (const { recruiterId } of behind) await catchUpFinder(core, recruiterId);
}

/** Distances that were measured under another ARTIST_POINT_DECIMALS are measured again when read. */
export async function expireOtherDistances({ db, settings }: Core) {
  await db
    .update(pipeline)
    .set({ staleAt: sql`app_now()` })
    .where(ne(pipeline.pointDecimals, settings.artistPointDecimals));
}
