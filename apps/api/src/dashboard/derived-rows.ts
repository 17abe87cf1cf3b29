import type { FinderKind } from '@callboard/contract';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { finderEntries } from '../db/schema';
import { wordsOf } from '../text/words';
import { among } from '../records';

/**
 * Keeps a condition out of the choice of index. Until a bulk load has been analysed, the planner
 * takes a recruiter to have a few rows, and would read all of theirs for each batch of ids.
 */
export const unindexed = (condition: SQL | undefined) => sql`(${condition}) is true`;

/** Sends the rows as one JSON value, which is several times faster than a parameter a cell. */
export async function insertMany(db: Db, table: PgTable, rows: Record<string, unknown>[]) {
  if (rows.length === 0) return;
  const columns = Object.keys(getTableColumns(table)).map((name) => [name, toSnakeCase(name)]);
  const json = JSON.stringify(
    rows.map((row) => Object.fromEntries(columns.map(([name, column]) => [column, row[name]]))),
  );
  await db.execute(
    sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json}::text::json)`,
  );
}

/** Replaces the finder's entries for `ids`. Those without a source have been deleted. */
export async function replaceEntries(
  db: Db,
  recruiterId: string,
  kind: FinderKind,
  ids: string[],
  sources: { id: string; at: string; text: string; artistId?: string }[],
) {
  await db
    .delete(finderEntries)
    .where(
      and(
        among(finderEntries.refId, ids),
        unindexed(and(eq(finderEntries.kind, kind), eq(finderEntries.recruiterId, recruiterId))),
      ),
    );
  const entries = sources.map(({ id, at, text, artistId }) => {
    const words = ['', ...new Set(wordsOf(text))].join(' ');
    return { recruiterId, kind, refId: id, artistId, at, words };
  });
  await insertMany(db, finderEntries, entries);
}
