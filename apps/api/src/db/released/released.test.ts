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

const readHere = (name) => readFile(path.join(import.meta.dirname, name), 'utf8');

async function upgraded(client, { storedAt, signIn }) {
  const dump = await client.dumpDataDir('none');
  await client.close();
  const api = await startTestApi({}, (log) => openInMemory(dump, log));
  onTestFinished(api.close);
  await api.setTime(storedAt);
  const { token } = (await api.anonymous.post('/auth/login', signIn)).body;
  return { api, recruiter: apiClient(api.url, token) };
}

test.skipIf(TEST_SERVER).each(formats)('data stored as %s opens whole', async (name) => {
  const stored = JSON.parse(await readHere(name));
  const client = await asReleased(stored);
  const { rows } = await client.query(
    `select current_setting('server_version_num')::int / 10000 as major`,
  );
  expect(rows).toEqual([{ major: stored.embeddedPostgres }]);

  const { api, recruiter } = await upgraded(client, stored);
  for (const [route, reply] of Object.entries(stored.replies)) {
    const { body } = await recruiter.get(route);
    expect(JSON.parse(JSON.stringify(body).replaceAll(api.origin, '')), route).toMatchObject(reply);
  }
});

test.skipIf(TEST_SERVER)(
  'each format 1 story becomes a candidate, and no record changes',
  async () => {
    const stored = JSON.parse(await readHere('format-1.json'));
    const client = await asReleased(stored);
    for (const step of (await readHere('format-1-stories.sql')).split(/^-- at /m).slice(1)) {
      const [time, ...statements] = step.split('\n');
      await client.exec(`create or replace function app_now() returns timestamptz language sql stable
      as $$ select '${time}'::timestamptz $$`);
      await client.exec(statements.join('\n'));
    }
    const tables =
      'projects calls applications shortlist_entries shortlist_calls invites slots threads messages';
    const everyRow = `select json_build_object(${tables.split(' ').map((name) => `'${name}', (select json_agg(t order by t) from ${name} t)`)}) as rows`;
    const [{ rows: before }] = (await client.query(everyRow)).rows;
    const texts = await client.query(
      `select stage_name || ' ' || deed as text from notifications join artists on artists.id = artist_id order by sequence desc`,
    );

    const { api, recruiter } = await upgraded(client, stored);
    const get = async (route) => (await recruiter.get(route)).body;
    const rows = (await get('/pipeline?projectId=p&sort=name')).items;
    const stories = rows.map(async ({ id, artistId, stage }) => {
      const { history } = await get(`/pipeline/${id}`);
      return `${artistId} is ${stage}: ${history.map(({ kind }) => kind).join(' ')}`;
    });
    expect(await Promise.all(stories)).toEqual([
      'a is applied: applied',
      'b is declined: applied slot_proposed slot_confirmed withdrew',
      'c is rejected: applied invited rejected',
      'd is invited: applied rejected invited',
      'e is declined: invited invite_declined',
      'f is declined: slot_proposed slot_declined',
      'g is auditioned: invited slot_proposed invite_accepted slot_done',
      'h is invited: invited slot_proposed',
      'i is shortlisted: ',
      'k is shortlisted: applied shortlisted slot_proposed slot_missed',
      'l is scheduled: slot_proposed',
    ]);
    expect((await get('/dashboard/needs?kind=declined_slot')).items).toMatchObject([
      { artistId: 'f' },
    ]);
    expect((await get('/notifications?pageSize=100')).items.map(({ text }) => ({ text }))).toEqual(
      texts.rows,
    );
    expect((await api.artistApp.get('/artist-app/events')).body.items).toEqual([]);
    expect((await api.db.execute(everyRow)).rows[0].rows).toMatchObject(before);

    // What format 1 left implied still holds.
    expect((await recruiter.patch('/projects/old', { status: 'active' })).body.status).toBe(
      'draft',
    );
    const confirming = await api.artistApp.patch('/artist-app/slots/l', { status: 'confirmed' });
    expect(confirming.body.code).toBe('slot_moved');
    await recruiter.patch('/slots/l', { status: 'cancelled' });
    expect((await get('/messages?artistId=l')).total).toBe(2);
  },
);

test.skipIf(TEST_SERVER)('what was saved or folded in format 1 finds the same', async () => {
  // Each with whom that release found.
  const searches = [
    [{ skills: 'kathak|ballet' }, ['both']],
    [{ skills: 'kathak -ballet' }, ['both']],
    [{ skills: '-ballet' }, ['ballet', 'both']],
    [{ skills: 'kathak,--"ballet"' }, ['both']],
    [{ skills: 'ballet　－kathak｜r&b' }, []],
    [{ skills: '"hip|hop" hip-hop' }, ['ballet']],
    [{ q: '|-soren' }, ['soren']],
    [{ q: 'díaz|kathak' }, []],
    [{ q: '-' }, ['asha', 'ballet', 'both', 'soren']],
    [{ lang: 'British|Sign Language,ta', langMode: 'all' }, ['both']],
    [{ category: 'mime,clown' }, ['ballet']],
  ];
  const stored = JSON.parse(await readHere('format-1.json'));
  const { artists, categories, saved_searches, projects, finder_entries } = stored.tables;
  const like = (id, changes) => ({
    ...artists[0],
    photo_path: null,
    portfolio: [],
    id,
    ...changes,
  });
  artists.push(
    like('both', { skills: ['Kathak', 'Ballet'], languages: ['bfi', 'ta'] }),
    like('ballet', { skills: ['Ballet', 'Hip hop'], categories: ['mime,clown'] }),
  );
  categories.push({ id: 'mime,clown', name: 'Mimes and clowns', order: 99 });
  saved_searches.push(
    ...searches.map(([params], at) => ({ ...saved_searches[0], id: `${at}`, params })),
  );
  projects.push({ ...projects[0], id: 'arabic', title: 'أحلام' });
  finder_entries.push({ ...finder_entries[0], kind: 'project', ref_id: 'arabic', words: ' أحلام' });

  const { recruiter } = await upgraded(await asReleased(stored), stored);
  for (const [at, [, expected]] of searches.entries()) {
    const { params } = (await recruiter.get(`/saved-searches/${at}`)).body;
    const { items } = (await recruiter.get(`/artists?${new URLSearchParams(params)}`)).body;
    expect(items.map(({ id }) => id).sort(), JSON.stringify(params)).toEqual(expected);
  }
  const found = await recruiter.get(`/dashboard/find?${new URLSearchParams({ q: 'احلام' })}`);
  expect(JSON.stringify(found.body)).toContain('أحلام');
});
