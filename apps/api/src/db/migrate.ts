import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import { patient, queryRows, type Db } from './database';

const MIGRATION_LOCK = 0xca11b0a;

/** All or nothing, and one process at a time. The lock ends with the transaction, as poolers need. */
export function migrateOnce(db: Db) {
  return patient(db).transaction(async (tx) => {
    const [{ name }] = await queryRows<{ name: string }>(
      tx,
      sql`select current_setting('server_encoding') as name`,
    );
    // Any other would cut or refuse names in most scripts.
    if (name !== 'UTF8') throw new OperatorError(`The database's encoding is ${name}. Use UTF8.`);
    await tx.execute(sql`set local lock_timeout = 0`);
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await migrate(tx as Db as NodePgDatabase, { migrationsFolder: MIGRATIONS_DIR });
  });
}
