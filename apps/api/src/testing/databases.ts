import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import pg from 'pg';
import type { Database } from '../db/database';
import { openInMemory } from '../db/embedded';
import { openServer } from '../db/server';
import { createLog, type Log } from '../log';
import { MIGRATIONS_DIR } from '../paths';

export const TEST_SERVER = process.env.TEST_DATABASE_URL;

export async function runSql(url: string, statement: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

/** A new database on the test server: empty, or a copy of a template. */
export async function createServerDatabase(server: string, template = 'template0') {
  const name = `callboard_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(server, `create database ${name} template ${template}`);
  const url = Object.assign(new URL(server), { pathname: name }).href;
  return { name, url, drop: () => runSql(server, `drop database ${name} with (force)`) };
}

/** A test runner's global setup: migrates once, so that each test file only copies the result. */
export default async function prepareTemplate() {
  if (TEST_SERVER) {
    const template = await createServerDatabase(TEST_SERVER);
    await (await openServer(template.url, createLog('silent'))).close();
    process.env.TEST_TEMPLATE = template.name;
    return async () => void (await template.drop());
  }
  const file = path.join(tmpdir(), `callboard-template-${randomUUID()}.tar`);
  const client = await PGlite.create();
  await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  await writeFile(file, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
  await client.close();
  process.env.TEST_TEMPLATE = file;
  return () => rm(file);
}

/** A database of the test's own: on TEST_DATABASE_URL's server if that is set, else in memory. */
export async function openTestDatabase(log: Log): Promise<Database & { url?: string }> {
  const template = process.env.TEST_TEMPLATE;
  if (!TEST_SERVER) {
    return openInMemory(template ? new Blob([await readFile(template)]) : undefined, log);
  }
  const { url, drop } = await createServerDatabase(TEST_SERVER, template);
  const database = await openServer(url, log);
  return { ...database, url, close: () => database.close().finally(drop) };
}
