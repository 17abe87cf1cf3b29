import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../log';
import { openTestDatabase, TEST_SERVER } from '../../testing/databases';
import { aBulkyArtist } from '../../testing/fixtures';
import { signUpAt } from '../../testing/recruiter';
import { scratchDataDir, scratchFolder, scratchServer } from '../../testing/scratch';
import { canMountDisk, smallDisk } from '../../testing/small-disk';
import { queryRows } from '../database';
import { openEmbedded } from '.';
import { vacuumChangedTables } from './upkeep';

const SEGMENT_MB = 16;
const log = createLog('silent');

const NOTE_FLUSHES = `
  const fs = require('node:fs');
  const { fsyncSync } = fs;
  fs.fsyncSync = (fd) => (fsyncSync(fd), fs.appendFileSync(process.env.FLUSHES, '.'));
  require('node:module').syncBuiltinESMExports();`;

describe.skipIf(TEST_SERVER)('the embedded database', () => {
  test('leaves the event loop free during a query, and keeps transactions apart', async () => {
    const { db, close } = await openTestDatabase(log);
    onTestFinished(close);
    const counted = queryRows(db, sql`select count(*) from generate_series(1, 1000000)`);
    expect(await Promise.race([counted, setImmediate('a turn')])).toBe('a turn');
    expect(await counted).toEqual([{ count: 1_000_000 }]);

    await db.execute(sql`create table notes (text text)`);
    const note = (to, text) => to.execute(sql`insert into notes values (${text})`);
    let ended;
    await Promise.allSettled([
      db.transaction((tx) => note((ended = tx), 'undone').then(() => tx.rollback())),
      note(db, 'kept'),
    ]);
    await expect(note(ended, 'late')).rejects.toThrow();
    const swallowing = db.transaction(async (tx) => {
      await note(tx, 'lost');
      await tx.execute(sql`select 1 / 0`).catch(() => undefined);
    });
    await expect(swallowing).rejects.toThrow('nothing was committed');
    expect(await queryRows(db, sql`select text from notes`)).toEqual([{ text: 'kept' }]);
  });

  test('keeps its log small and reuses the room of old rows, however much is written', async () => {
    const folder = scratchDataDir();
    const { db, close } = await openEmbedded(folder, log);
    onTestFinished(close);
    const pages = () => queryRows(db, sql`select pg_relation_size('filler') / 8192 as pages`);
    await db.execute(sql`create table filler as select repeat('x', 1500) as text
      from generate_series(1, 20000)`);
    const [before] = await pages();
    for (let round = 0; round < 5; round++) await db.execute(sql`update filler set text = text`);

    const segments = () =>
      readdirSync(path.join(folder, 'database/pg_wal'))
        .join()
        .match(/\w{24}/g);
    await expect.poll(() => segments().length * SEGMENT_MB).toBeLessThanOrEqual(80);

    await db.execute(sql`delete from filler`);
    await expect
      .poll(() => vacuumChangedTables(db).then(pages))
      .toSatisfy(([after]) => after.pages < before.pages);
  });

  test('flushes each commit to disk', async () => {
    const folder = scratchDataDir();
    const [spy, FLUSHES] = ['spy.cjs', 'flushes'].map((name) => path.join(folder, name));
    await writeFile(spy, NOTE_FLUSHES);
    const env = { DATA_DIR: folder, NODE_OPTIONS: `--require ${spy}`, FLUSHES };
    const recruiter = await signUpAt((await scratchServer(env)).url);
    for (const title of ['One', 'Two', 'Three']) {
      await writeFile(FLUSHES, '');
      await recruiter.post('/projects', { title });
      expect(await readFile(FLUSHES, 'utf8')).not.toBe('');
    }
  });

  test.runIf(canMountDisk())('says that the disk is full, and recovers with room', async () => {
    const disk = await smallDisk(200, scratchFolder());
    onTestFinished(disk.remove);
    const server = await scratchServer({ DATA_DIR: scratchDataDir(disk.path) });
    const recruiter = await signUpAt(server.url);
    const acknowledged = [];
    async function write() {
      const artists = Array.from({ length: 20 }, () => aBulkyArtist());
      const reply = await server.artistApp.put('/artist-app/artists', { artists });
      if (reply.status === 200) acknowledged.push(artists.at(-1).id);
      return reply;
    }

    await disk.leaveFree(12);
    let reply;
    do reply = await write();
    while (reply.status === 200);
    const diskFull = { status: 503, body: { code: 'disk_full' } };
    expect(reply).toMatchObject(diskFull);
    await disk.leaveFree(0);
    expect(await write()).toMatchObject(diskFull);

    await disk.makeRoom();
    await expect.poll(async () => (await write()).status, { interval: 500 }).toBe(200);
    for (const id of acknowledged) expect((await recruiter.get(`/artists/${id}`)).status).toBe(200);
    expect((await server.signal('SIGTERM')).code).toBe(0);
  });
});
