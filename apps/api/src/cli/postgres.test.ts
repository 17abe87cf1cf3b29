import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../testing/client';
import { createServerDatabase, runSql, TEST_SERVER } from '../testing/databases';
import { openEventStream } from '../testing/event-stream';
import { anArtist, PROFILE } from '../testing/fixtures';
import { statusOf, upload } from '../testing/media-files';
import { runCli, startCli } from '../testing/processes';
import { signUpAt } from '../testing/recruiter';
import { relayTo } from '../testing/relay';
import { scratchFolder, scratchServer } from '../testing/scratch';
import { artistActions, inviteArtist, publishCall } from '../testing/workflow';

async function emptyDeployment() {
  const { url, drop } = await createServerDatabase(TEST_SERVER);
  onTestFinished(drop);
  return { DATABASE_URL: url, DATA_DIR: scratchFolder() };
}

describe.runIf(TEST_SERVER)('the command line on PostgreSQL', () => {
  test('kill -9 during a migration leaves none of it', async () => {
    const env = await emptyDeployment();
    const blocker = new pg.Client(env.DATABASE_URL);
    await blocker.connect();
    await blocker.query('begin; create table threads ()');
    const migrating = startCli(['serve'], env);
    const blocked = `select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;
    await expect.poll(() => runSql(env.DATABASE_URL, blocked)).toHaveLength(1);
    await migrating.signal('SIGKILL');
    await blocker.end();

    expect(
      await runSql(env.DATABASE_URL, `select from pg_tables where schemaname = 'public'`),
    ).toEqual([]);
    expect((await (await scratchServer(env)).anonymous.get('/health')).status).toBe(200);
  });

  test('two processes agree', async () => {
    const env = await emptyDeployment();
    const [one, two] = await Promise.all([scratchServer(env), scratchServer(env)]);
    const migrations = await runSql(
      env.DATABASE_URL,
      'select created_at from drizzle.__drizzle_migrations',
    );
    expect(new Set(migrations.map((row) => row.created_at)).size).toBe(migrations.length);

    const onOne = await signUpAt(one.url);
    const onTwo = apiClient(two.url, onOne.token);
    const artist = anArtist();
    await one.artistApp.put('/artist-app/artists', { artists: [artist] });
    await expect.poll(async () => (await onTwo.get('/artists')).body.total).toBe(1);

    const logo = await upload(onOne, '/media');
    const { body: profile } = await onTwo.put('/me/profile', { ...PROFILE, logoPath: logo.path });
    expect([new URL(profile.logoUrl).origin, await statusOf(profile.logoUrl)]).toEqual([
      two.origin,
      200,
    ]);

    const create = (client) =>
      client.post('/projects', { title: 'Once' }, { 'idempotency-key': 'k' });
    const replies = await Promise.all([onOne, onTwo, onOne, onTwo].map(create));
    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
    expect((await onTwo.get('/projects')).body.total).toBe(1);

    const stream = await openEventStream(two.url, onOne.token);
    const application = await artistActions(one.artistApp).apply(
      (await publishCall(onOne)).id,
      artist.id,
    );
    await expect.poll(stream.pushes).toMatchObject([{ refId: application.id }]);

    const statuses = [];
    for (let attempt = 0; attempt < 11; attempt++) {
      const { anonymous } = [one, two][attempt % 2];
      statuses.push(
        (await anonymous.post('/auth/login', { email: onOne.email, password: 'wrong' })).status,
      );
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429]);

    await onOne.post('/auth/logout');
    expect((await onTwo.get('/me')).status).toBe(401);
    await stream.ended;
  });

  test('a backup holds a dump and the media that it uses', async () => {
    const [env, copy] = [await emptyDeployment(), await emptyDeployment()];
    const recruiter = await signUpAt((await scratchServer(env)).url);
    const logo = await upload(recruiter, '/media');
    await recruiter.put('/me/profile', { ...PROFILE, logoPath: logo.path });
    const file = path.join(scratchFolder(), 'backup.tgz');
    expect((await runCli(['backup', file], { ...env, PATH: process.env.PATH })).code).toBe(0);
    expect(readdirSync(path.dirname(file))).toEqual(['backup.tgz']);

    execFileSync('tar', ['-xzf', file, '-C', copy.DATA_DIR]);
    const dump = path.join(copy.DATA_DIR, 'dump/callboard.dump');
    execFileSync('pg_restore', ['--single-transaction', '--dbname', copy.DATABASE_URL, dump]);
    const { body } = await apiClient((await scratchServer(copy)).url, recruiter.token).get('/me');
    expect(await statusOf(body.profile.logoUrl)).toBe(200);
  });

  test('losing the database gives 503s, then search and event streams catch up', async () => {
    const env = await emptyDeployment();
    const relay = await relayTo(env.DATABASE_URL);
    onTestFinished(relay.close);
    const server = await scratchServer({ ...env, DATABASE_URL: relay.url });
    const recruiter = await signUpAt(server.url);
    const artist = anArtist();
    await server.artistApp.put('/artist-app/artists', { artists: [artist] });
    const invite = await inviteArtist(recruiter, (await publishCall(recruiter)).id, artist.id);
    const stream = await openEventStream(server.url, recruiter.token);

    await runSql(
      env.DATABASE_URL,
      `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`,
    );
    relay.close();
    for (const request of [
      server.anonymous.get('/health'),
      recruiter.get('/artists'),
      server.artistApp.put('/artist-app/artists', { artists: [artist] }),
    ]) {
      expect(await request).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    }
    await runSql(
      env.DATABASE_URL,
      `update artists set skills = '{Juggling}'; update invites set status = 'accepted'`,
    );

    await relay.reopen();
    await expect
      .poll(async () => (await recruiter.get('/artists?skills=juggling')).body.total)
      .toBe(1);
    await expect.poll(stream.pushes).toMatchObject([{ refId: invite.id }]);
    stream.close();
  });
});
