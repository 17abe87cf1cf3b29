import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { buildApp } from '../app';
import { startContext } from '../context';
import { artists } from '../db/schema';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { runDueSweeps } from '../sweeps';
import { apiClient } from './client';
import { openTestDatabase } from './databases';
import { anArtist, ARTIST_API_KEY, LIFTED_LIMITS } from './fixtures';
import { signUpAt } from './recruiter';

const ERROR_LEVEL = 50;

/** The real API, on a loopback port and a database of its own. `env` holds settings. */
export async function startTestApi(
  env: Record<string, string | undefined> = {},
  open = openTestDatabase,
) {
  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= ERROR_LEVEL) process.stderr.write(line);
    },
  });
  const database = await open(log);
  const settings = readSettings({
    PORT: '0',
    DATA_DIR: await mkdtemp(path.join(tmpdir(), 'callboard-test-')),
    DATABASE_URL: database.url,
    ARTIST_API_KEY,
    ...LIFTED_LIMITS,
    ...env,
  });
  const { db, listen } = database;
  let frozenAt: Date | undefined;
  const core = { settings, db, listen, log, now: () => frozenAt ?? new Date() };
  const context = await startContext(core);
  const app = await buildApp(context);
  const origin = await app.listen({ host: '127.0.0.1', port: settings.port });
  const url = `${origin}/api`;

  return {
    app,
    context,
    db,
    origin,
    url,
    logLines,
    anonymous: apiClient(url),
    artistApp: apiClient(url, ARTIST_API_KEY),
    signUp: (options?: Parameters<typeof signUpAt>[1]) => signUpAt(url, options),
    sweep: () => runDueSweeps(core),

    /** Adds artists, each `anArtist` with the given changes, and returns their ids. */
    async addArtists(...changes: Record<string, unknown>[]) {
      const added = changes.map((change) => anArtist(change));
      await db.insert(artists).values(added.map((artist) => ({ ...artist, ...artist.geo })));
      await context.search.catchUp();
      return added.map((artist): string => artist.id);
    },

    /** Stops the API's and the database's clock at an instant. With none, both run again. */
    async setTime(instant?: string | number | Date) {
      frozenAt = instant === undefined ? undefined : new Date(instant);
      const time = frozenAt
        ? `'${frozenAt.toISOString()}'::timestamptz`
        : `date_trunc('milliseconds', statement_timestamp())`;
      await db.execute(
        sql.raw(
          `create or replace function app_now() returns timestamptz language sql stable as $$ select ${time} $$`,
        ),
      );
    },

    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await context.search.stop();
      await database.close();
      await rm(settings.dataDir, { recursive: true, force: true });
    },
  };
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;
