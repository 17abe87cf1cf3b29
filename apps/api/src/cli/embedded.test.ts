import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import manifest from '../../../../package.json' with { type: 'json' };
import { apiClient } from '../testing/client';
import { TEST_SERVER } from '../testing/databases';
import { openEventStream } from '../testing/event-stream';
import { anArtist, PASSWORD } from '../testing/fixtures';
import { runCli, startCli } from '../testing/processes';
import { signUpAt } from '../testing/recruiter';
import { scratchDataDir, scratchFolder, scratchServer } from '../testing/scratch';

describe.skipIf(TEST_SERVER)('the command line on the embedded database', () => {
  test('explains itself, and a bad setting in one line', async () => {
    expect((await runCli(['--version'], {})).output).toBe(`${manifest.version}\n`);
    expect((await runCli(['--help'], {})).output).toContain('import-artists');
    expect(await runCli(['serve'], { PORT: 'eighty' })).toEqual({
      code: 1,
      output: 'callboard: The setting PORT must be a whole number from 0 to 65535.\n',
    });
  });

  test('kill -9 during a migration, an import or writes loses nothing acknowledged', async () => {
    const env = { DATA_DIR: scratchFolder(), PORT: '0' };
    const migrating = startCli(['serve'], env);
    await expect
      .poll(() => existsSync(path.join(env.DATA_DIR, 'database')), {
        interval: 20,
        timeout: 90_000,
      })
      .toBe(true);
    await migrating.signal('SIGKILL');

    const file = path.join(env.DATA_DIR, 'artists.jsonl');
    await writeFile(
      file,
      Array.from({ length: 60_000 }, () => JSON.stringify(anArtist())).join('\n'),
    );
    const importing = startCli(['import-artists', file], env);
    await importing.printed(/Writing artists/);
    await importing.signal('SIGKILL');

    const first = await scratchServer(env);
    const recruiter = await signUpAt(first.url);
    expect((await recruiter.get('/artists')).body.total).toBe(0);
    const acknowledged = [];
    const writes = Array.from({ length: 60 }, async (_, number) => {
      const { body } = await recruiter.post('/projects', { title: `Project ${number}` });
      if (acknowledged.push(body.id) === 20) await first.signal('SIGKILL');
    });
    await Promise.allSettled(writes);

    const second = await scratchServer(env);
    const { body } = await apiClient(second.url, recruiter.token).get('/projects?pageSize=100');
    expect(acknowledged.length).toBeGreaterThanOrEqual(20);
    expect(body.items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  }, 240_000);

  test('refuses a second process, and drains on SIGTERM', async () => {
    const original = scratchDataDir();
    const server = await scratchServer({ DATA_DIR: original });
    expect((await server.anonymous.get('/health')).body.demo).toBeNull();
    const recruiter = await signUpAt(server.url);
    expect(await runCli(['serve'], { DATA_DIR: original })).toEqual({
      code: 1,
      output: `callboard: Another Callboard process is using ${original}. Stop it first.\n`,
    });

    const stream = await openEventStream(server.url, recruiter.token);
    const late = http.request(`${server.url}/auth/register`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await new Promise((resolve) => late.once('continue', resolve));
    const stopped = server.signal('SIGTERM');
    await stream.ended;
    late.end(JSON.stringify({ email: 'late@example.com', password: PASSWORD }));
    expect(
      (await new Promise((resolve) => late.once('response', resolve))).resume().statusCode,
    ).toBe(201);
    expect((await stopped).code).toBe(0);

    const next = await scratchServer({ DATA_DIR: original });
    const login = { email: 'late@example.com', password: PASSWORD };
    expect((await next.anonymous.post('/auth/login', login)).status).toBe(200);

    const { port } = new URL(next.origin);
    expect(
      await runCli(['serve'], { DATA_DIR: scratchDataDir(), PORT: port, LOG_LEVEL: 'silent' }),
    ).toEqual({
      code: 1,
      output: `callboard: Port ${port} is already in use. Set PORT to another.\n`,
    });
  }, 240_000);
});
