import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

const IMPORT_LOCK = 0xca11b0b;

/**
 * Imports run one at a time, and wait for a locked row since starting again costs more. The change
 * log leaves their rows to one reload marker.
 */
export async function beginImport(tx: Db) {
  await tx.execute(sql`set local lock_timeout = 0`);
  await tx.execute(
    sql`select pg_advisory_xact_lock(${IMPORT_LOCK}), set_config('callboard.importing', 'on', true)`,
  );
}
