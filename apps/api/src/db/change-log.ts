import { sql } from 'drizzle-orm';
import type { Log } from '../log';
import { queryRows, type Database, type Db } from './database';

/** Covers notifications lost with a connection. */
const POLL_MS = 1000;
/** Past this many unread changes a rebuild is cheaper. */
const MAX_BATCH = 100_000;

interface ChangeHandlers {
  topic: string;
  /** Gets each changed id at least once after its commit. If it throws, the ids come again. */
  apply(ids: string[]): Promise<void>;
  /** Runs at the start, on a reload marker, and when unread changes have been pruned. */
  reload(): Promise<void>;
}

interface Follower {
  /** Resolves once everything committed before the call has been applied. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
}

interface Batch {
  snapshot: string;
  pruned: boolean;
  /** A null is a reload marker. */
  ids: (string | null)[];
}

/**
 * The cursor is a snapshot, not a row number: a change is new if its transaction had not committed
 * by the last read. So a late commit is never skipped, and an open one holds nothing up.
 */
async function readSince(db: Db, topic: string, snapshot: string): Promise<Batch> {
  const last = sql`${snapshot}::pg_snapshot`;
  const [batch] = await queryRows<Batch>(
    db,
    sql`select pg_current_snapshot()::text as snapshot,
          (select pruned_below > pg_snapshot_xmin(${last}) from change_horizon) as pruned,
          array(select distinct ref_id from changes where topic = ${topic} and (
            txid >= pg_snapshot_xmax(${last}) or txid = any(array(select pg_snapshot_xip(${last})))
          ) limit ${MAX_BATCH}) as ids`,
  );
  return batch;
}

/** Also drops transaction ids from the future, which a dump restored to another server holds. */
async function startingSnapshot(db: Db): Promise<string> {
  const [{ snapshot }] = await queryRows<{ snapshot: string }>(
    db,
    sql`with present as (select pg_snapshot_xmax(pg_current_snapshot()) as txid),
          log as (delete from changes where txid >= (select txid from present)),
          horizon as (update change_horizon set pruned_below = '0', next_prune_below = '0'
                      where next_prune_below > (select txid from present))
        select pg_current_snapshot()::text as snapshot`,
  );
  return snapshot;
}

/** Follows one topic of the change log. Resolves after the first `reload`. */
export async function followChanges(
  { db, listen, log }: Pick<Database, 'db' | 'listen'> & { log: Log },
  handlers: ChangeHandlers,
): Promise<Follower> {
  let snapshot = await startingSnapshot(db);
  await handlers.reload();

  async function read() {
    const batch = await readSince(db, handlers.topic, snapshot);
    const ids = batch.ids.filter((id) => id !== null);
    if (batch.pruned || ids.length < batch.ids.length || ids.length === MAX_BATCH) {
      await handlers.reload();
    } else if (ids.length > 0) {
      await handlers.apply(ids);
    }
    snapshot = batch.snapshot;
  }

  // One read runs at a time, and all who ask meanwhile share the next.
  let settled = Promise.resolve();
  let next: Promise<void> | undefined;
  function catchUp() {
    if (!next) {
      next = settled.then(() => {
        next = undefined;
        return read();
      });
      settled = next.catch((err) => log.warn({ err }, `cannot follow ${handlers.topic} changes`));
    }
    return next;
  }

  const stopListening = listen((topic) => topic === handlers.topic && void catchUp());
  const poll = setInterval(catchUp, POLL_MS).unref();
  return {
    catchUp,
    async stop() {
      clearInterval(poll);
      stopListening();
      await settled;
    },
  };
}

/** Deletes changes that had committed by the previous call, which every live follower has read. */
export async function pruneChanges({ db }: Pick<Database, 'db'>) {
  await db.execute(
    sql`with horizon as (
          update change_horizon set pruned_below = next_prune_below,
            next_prune_below = pg_snapshot_xmin(pg_current_snapshot())
          returning pruned_below)
        delete from changes where txid < (select pruned_below from horizon)`,
  );
}
