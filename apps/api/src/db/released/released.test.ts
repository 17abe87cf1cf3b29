import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIR } from '../../paths';
import { apiClient } from '../../testing/client';
import { TEST_SERVER } from '../../testing/databases';
import { scratchFolder } from '../../testing/scratch';
import { startTestApi } from '../../testing/test-api';
import { openInMemory } from '../embedded';

const formats = (await readdir(import.meta.dirname)).filter((name) => name.endsWith('.json'));

/** The database as that release left it: its own migrations, then its rows. */
async function asReleased({ migrationHashes, tables, sequences }) {
  const migrationsFolder = scratchFolder();
  await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
  const journalFile = path.join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  journal.entries.length = migrationHashes.length;
  await writeFile(journalFile, JSON.stringify(journal));
  expect(readMigrationFiles({ migrationsFolder }).map(({ hash }) => hash)).toEqual(migrationHashes);

  const client = await PGlite.create();
  await migrate(drizzle(client), { migrationsFolder });
  await client.exec('set session_replication_role = replica');
  for (const [table, rows] of Object.entries(tables)) {
    await client.exec(`delete from ${table}`);
    await client.query(
      `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
      [rows],
    );
  }
  for (const position of Object.entries(sequences))
    await client.query('select setval($1, $2)', position);
  await client.exec('reset session_replication_role');
  return client;
}

test.skipIf(TEST_SERVER).each(formats)('data stored as %s opens whole', async (name) => {
  const stored = JSON.parse(await readFile(path.join(import.meta.dirname, name), 'utf8'));
  const client = await asReleased(stored);
  const { rows } = await client.query(
    `select current_setting('server_version_num')::int / 10000 as major`,
  );
  expect(rows).toEqual([{ major: stored.embeddedPostgres }]);

  const dump = await client.dumpDataDir('none');
  await client.close();
  const api = await startTestApi({}, (log) => openInMemory(dump, log));
  onTestFinished(api.close);
  await api.setTime(stored.storedAt);
  const recruiter = apiClient(
    api.url,
    (await api.anonymous.post('/auth/login', stored.signIn)).body.token,
  );
  for (const [route, reply] of Object.entries(stored.replies)) {
    const { body } = await recruiter.get(route);
    expect(JSON.parse(JSON.stringify(body).replaceAll(api.origin, '')), route).toMatchObject(reply);
  }
});
