import { sql } from 'drizzle-orm';
import { customType, doublePrecision } from 'drizzle-orm/pg-core';

/** Ids are text, so a malformed one is merely missing, and they sort bytewise on every server. */
export const key = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const generatedId = () =>
  key()
    .primaryKey()
    .default(sql`gen_random_uuid()::text`);

/** Turns PostgreSQL's timestamp text into ISO 8601. */
export const toInstant = (timestamp: string) =>
  new Date(timestamp.replace(' ', 'T').replace(/\+00$/, 'Z')).toISOString();

/** A timestamp that reads and writes as an ISO 8601 string. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: toInstant,
});

export const instantNow = () =>
  instant()
    .notNull()
    .default(sql`app_now()`);

export const point = () => ({ lat: doublePrecision().notNull(), lng: doublePrecision().notNull() });

/** The body of a CHECK that keeps a column within fixed values. */
export const oneOf = (column: string, values: readonly string[]) =>
  sql.raw(`${column} in (${values.map((value) => `'${value}'`).join(', ')})`);

/** Lets an insert leave out a required column that a trigger fills. */
export const byTrigger = () => sql`null`;

export const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

export const writingTransaction = () =>
  transactionId()
    .notNull()
    .default(sql`pg_current_xact_id()`);
