import { sql } from 'drizzle-orm';
import { databaseFault, type Db } from '../db/database';
import { HttpError } from '../http/errors';

const IMPORT_LOCK = 0xca11b0b;
const LOCK_NOT_AVAILABLE = '55P03';

/** Imports run one at a time, and the change log leaves their rows to one reload marker. */
export async function beginImport(tx: Db) {
  await tx.execute(
    sql`select pg_advisory_xact_lock(${IMPORT_LOCK}), set_config('callboard.importing', 'on', true)`,
  );
}

/**
 * A transaction that gives way to a running import. Waiting for its rows would tie up a connection
 * for minutes, and a deadlock would end the import.
 */
export async function besideImports<Result>(db: Db, write: (tx: Db) => Promise<Result>) {
  try {
    return await db.transaction(async (tx) => {
      await tx.execute(
        sql`select set_config('lock_timeout', '500ms', true)
            where not pg_try_advisory_xact_lock_shared(${IMPORT_LOCK})`,
      );
      return write(tx);
    });
  } catch (error) {
    if (databaseFault(error)?.code !== LOCK_NOT_AVAILABLE) throw error;
    throw new HttpError(503, 'unavailable', 'An import is writing these artists. Try again soon.');
  }
}
