import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../../log';
import { startSearch } from '../../search/service';
import { createServerDatabase, runSql, TEST_SERVER } from '../../testing/databases';
import { openEventStream } from '../../testing/event-stream';
import { anArtist } from '../../testing/fixtures';
import { throughPgBouncer } from '../../testing/pgbouncer';
import { relayTo } from '../../testing/relay';
import { startTestApi } from '../../testing/test-api';
import { artistActions, hoursFromNow, proposeSlot, publishCall } from '../../testing/workflow';
import { patient, queryRows } from '../database';
import { openServer } from '.';

const POOL = 16;
const times = (count, make) => Array.from({ length: count }, (_, place) => make(place));

async function newDatabase(template = process.env.TEST_TEMPLATE) {
  const database = await createServerDatabase(TEST_SERVER, template);
  onTestFinished(database.drop);
  return database;
}

async function apiOn(url) {
  const api = await startTestApi({ DATABASE_URL: url }, (log) => openServer(url, log));
  onTestFinished(api.close);
  return api;
}

async function apiThroughRelay() {
  const relay = await relayTo((await newDatabase()).url);
  onTestFinished(relay.close);
  return { relay, api: await apiOn(relay.url) };
}

/** Another program, which keeps its transaction open until the result is called. */
async function hold(url, statement) {
  const program = new pg.Client(url).on('error', () => undefined);
  await program.connect();
  await program.query(`begin; ${statement}`);
  return () => program.end();
}

/** Resolves only if this many transactions can be open at once. */
function fillPool(db, count) {
  let open = 0;
  const meet = () => (open++, vi.waitUntil(() => open === count, 5000));
  return Promise.all(times(count, () => db.transaction(meet)));
}

describe.runIf(TEST_SERVER)('a PostgreSQL server', () => {
  test('connections that die as their transaction begins do not shrink the pool', async () => {
    const { relay, api } = await apiThroughRelay();
    relay.dropOn('begin');
    for (let loss = 0; loss < POOL; loss++) {
      await expect(api.db.transaction(async () => undefined)).rejects.toThrow();
    }
    relay.dropOn();
    await fillPool(api.db, POOL);
  });

  test("another program's lock on a call holds up only those who apply to it", async () => {
    const { url } = await newDatabase();
    const api = await apiOn(url);
    const recruiter = await api.signUp();
    const [held, free] = [await publishCall(recruiter), await publishCall(recruiter)];
    const ids = await api.addArtists(...times(2 * POOL, () => ({})));
    const apply = ({ id }, artistId) =>
      api.artistApp.post('/artist-app/applications', { callId: id, artistId });
    const release = await hold(url, `select from calls where id = '${held.id}' for update`);

    let answered = 0;
    const waiting = ids.map((id) => apply(held, id).finally(() => answered++));
    await sleep(500);
    const others = [recruiter.get('/me'), recruiter.post('/projects', { title: 'Free' })];
    const replies = await Promise.all([...others, apply(free, ids[0])]);
    expect([answered, ...replies.map(({ status }) => status)]).toEqual([0, 200, 201, 201]);
    for (const reply of await Promise.all(waiting)) {
      expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }

    const outlasting = apply(held, ids[0]);
    await sleep(500).then(release);
    expect((await outlasting).status).toBe(201);
  });

  test("an index load and a migration outwait a request's limits, and are not taken for silence", async () => {
    const { url } = await newDatabase();
    const api = await apiOn(url);
    const limit = sql`select current_setting('statement_timeout') as limit`;
    expect(await queryRows(api.db, limit)).toEqual([{ limit: '30s' }]);
    expect(await queryRows(patient(api.db), limit)).toEqual([{ limit: '0' }]);

    const release = await hold(url, 'lock table artists, drizzle.__drizzle_migrations');
    const [search, migrated] = await Promise.all([
      startSearch(api.context, async () => []),
      openServer(url, api.context.log),
      api.db.execute(sql`select pg_sleep(4)`).then(release),
    ]);
    await Promise.all([search.stop(), migrated.close()]);
  });

  test('connections that fall silent are replaced, and pushes go on', async () => {
    const { relay, api } = await apiThroughRelay();
    const recruiter = await api.signUp();
    const [artistId] = await api.addArtists({});
    const call = await publishCall(recruiter);
    const stream = await openEventStream(api.url, recruiter.token);
    onTestFinished(stream.close);
    await fillPool(api.db, POOL);

    relay.silence();
    expect((await recruiter.get('/me')).status).toBe(503);
    const application = await artistActions(api.artistApp).apply(call.id, artistId);
    await expect.poll(stream.pushes).toMatchObject([{ refId: application.id }]);

    const woken = vi.fn();
    api.context.listen(woken);
    const notify = () => api.db.execute(sql`select log_change('test', '{a}')`);
    await expect.poll(() => notify().then(() => woken.mock.calls)).toContainEqual(['test']);
  });

  test('refuses a database that cannot hold every script', async () => {
    const { url } = await newDatabase(`template0 encoding 'LATIN1' locale 'C'`);
    await expect(openServer(url, createLog('silent'))).rejects.toThrow('encoding is LATIN1');
  });

  test.each(['direct', 'session', 'transaction'])(
    'works with foreign defaults, connected %s',
    async (mode) => {
      const { url, name } = await newDatabase('template0');
      for (const setting of [
        `DateStyle = 'SQL, DMY'`,
        `TimeZone = 'Asia/Kolkata'`,
        'extra_float_digits = -12',
        `default_transaction_isolation = 'serializable'`,
      ]) {
        await runSql(url, `alter database ${name} set ${setting}`);
      }
      const api = await apiOn(mode === 'direct' ? url : await throughPgBouncer(url, mode));
      const recruiter = await api.signUp();
      await fillPool(api.db, 4);
      const artists = times(8, () => anArtist());
      await api.artistApp.put('/artist-app/artists', { artists });
      const geo = { lat: 19.123456, lng: 72.987654 };
      const call = await publishCall(recruiter, { deadline: '2099-02-03', geo });
      expect(call).toMatchObject({ deadline: '2099-02-03', geo });
      const stream = await openEventStream(api.url, recruiter.token);
      onTestFinished(stream.close);

      await Promise.all(artists.map(({ id }) => artistActions(api.artistApp).apply(call.id, id)));
      await expect.poll(stream.pushes).toHaveLength(8);
      const searches = await Promise.all(times(8, () => recruiter.get('/artists')));
      expect(searches.map(({ body }) => body.total)).toEqual(times(8, () => 8));
      const start = hoursFromNow(48);
      expect(await proposeSlot(recruiter, call.id, artists[0].id, { start })).toMatchObject({
        start,
      });
      const limit = sql`select current_setting('lock_timeout') as limit`;
      expect(await queryRows(api.db, limit)).toEqual([{ limit: '100ms' }]);
    },
  );
});
