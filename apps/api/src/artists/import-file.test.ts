import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { queryRows } from '../db/database';
import { artists, changes } from '../db/schema';
import { seedDemoArtists } from '../demo/artists/seed';
import { sweepMedia } from '../media/sweep';
import { packageFile } from '../paths';
import { apiForFile } from '../testing/api-for-file';
import { TEST_SERVER } from '../testing/databases';
import { anArtist } from '../testing/fixtures';
import { aJpeg, statusOf, storedFiles } from '../testing/media-files';
import { importArtists } from './import-file';
import { beginImport } from './import-lock';
import { artistInput } from './input';
import { writeArtists } from './write';

const api = await apiForFile();
const recruiter = await api.signUp();
const { settings } = api.context;

const folder = path.join(settings.dataDir, 'incoming');
const file = path.join(folder, 'artists.jsonl');
const outside = `${folder}-private.jpg`;
await mkdir(path.join(folder, 'photos'), { recursive: true });
await writeFile(path.join(folder, 'photos/Søren 1.jpg'), await aJpeg());
await writeFile(path.join(folder, 'notes.jpg'), 'Not a picture');
await copyFile(packageFile('apps/api/assets/reels/stage.mp4'), path.join(folder, 'reel.mp4'));
await writeFile(outside, await aJpeg());
await symlink(outside, path.join(folder, 'link.jpg'));
await symlink(settings.dataDir, path.join(folder, 'up'));

const line = (fields = {}) => JSON.stringify(anArtist(fields));
const crowd = (count: number) =>
  Array.from({ length: count }, () => line({ stageName: 'आशा राव' }));
const storedArtists = () => api.db.select().from(artists).orderBy(artists.id);

async function run(content: string | Buffer, report: (progress: string) => void = () => {}) {
  await writeFile(file, content);
  return importArtists(api.context, file, report);
}

beforeEach(async () => {
  await api.db.delete(artists);
  await sweepMedia(api.context);
});

test('a large file shows progress and logs one reload marker', async () => {
  await api.context.search.catchUp();
  await api.db.delete(changes);
  const progress: string[] = [];
  expect((await run(crowd(5000).join('\r\n'), (step) => progress.push(step))).count).toBe(5000);
  expect(new Set(progress).size).toBeGreaterThan(2);
  expect(progress.at(-1)).toBe('Writing artists: 5,000 (100%)');
  expect(await api.db.select().from(changes)).toMatchObject([{ topic: 'artist', refId: null }]);

  await api.addArtists({ id: 'later' });
  expect((await api.db.select().from(changes)).map(({ refId }) => refId)).toContain('later');
});

test('a later line or import updates by id, and keeps absent fields', async () => {
  const lines = [line({ id: 7, heightCm: 170 }), line({ id: ' 7', city: 'Pune' })];
  expect(await run(lines.join('\n'))).toEqual({ count: 1, repeats: 1 });
  expect(await storedArtists()).toMatchObject([{ id: '7', heightCm: 170, city: 'Pune' }]);
  await run(line({ id: '7', visible: false }));
  expect(await storedArtists()).toMatchObject([{ heightCm: 170, visible: false }]);
});

test.runIf(TEST_SERVER)('a running import turns away only writes to its own artists', async () => {
  const put = (id: string) =>
    api.artistApp.put('/artist-app/artists', { artists: [anArtist({ id })] });
  await api.db.transaction(async (tx) => {
    await beginImport(tx);
    await writeArtists(tx, 'import', [artistInput.parse(anArtist({ id: 'held' }))], new Date());
    expect([(await put('held')).status, (await put('free')).status]).toEqual([503, 200]);
  });
  expect((await put('held')).status).toBe(200);
});

test.runIf(TEST_SERVER)(
  'a killed import leaves no artists, and its files are swept',
  async () => {
    await writeFile(
      file,
      [line({ photoPath: 'photos/Søren 1.jpg' }), ...crowd(100_000)].join('\n'),
    );
    const command = ['--import', 'tsx', packageFile('apps/api/src/cli.ts'), 'import-artists', file];
    const env = { DATABASE_URL: settings.databaseUrl, DATA_DIR: settings.dataDir };
    const importer = spawn(process.execPath, command, { env, stdio: 'ignore' });
    const ended = once(importer, 'exit');
    const isWriting = sql`select 1 from pg_stat_activity
    where datname = current_database() and backend_xid is not null and query like 'insert into artists%'`;
    await expect.poll(() => queryRows(api.db, isWriting), { timeout: 50_000 }).toHaveLength(1);
    importer.kill('SIGKILL');
    await ended;

    expect(await storedArtists()).toEqual([]);
    expect(await storedFiles(settings)).toHaveLength(2);
    await api.setTime(Date.now() + 8 * 24 * 60 * 60 * 1000);
    // The server may take a moment to notice the lost connection and free its locks.
    await expect
      .poll(() => sweepMedia(api.context).then(() => storedFiles(settings)), { timeout: 10_000 })
      .toEqual([]);
    await api.setTime();
  },
  60_000,
);

describe('files as tools save them', () => {
  const [first, second] = [line({ id: 'a', stageName: 'Søren' }), line({ id: 'b' })];
  const utf16 = () => Buffer.from(`\uFEFF${first}\r\n${second}\r\n`, 'utf16le');

  test.each([
    ['a byte order mark and CRLF', `\uFEFF${first}\r\n${second}\r\n`],
    ['two such files joined', `\uFEFF${first}\r\n\uFEFF${second}`],
    ['old Mac line ends', `${first}\r${second}\r`],
    ['blank and indented lines', `\n  ${first}\t\n \n\n${second}\n\n`],
    ["PowerShell's UTF-16", utf16()],
    ['big-endian UTF-16', utf16().swap16()],
  ])('%s', async (_, content) => {
    await run(content);
    expect(await storedArtists()).toMatchObject([{ id: 'a', stageName: 'Søren' }, { id: 'b' }]);
  });

  test.each([
    [
      'Windows-1252',
      Buffer.from(`${second}\n\n${first}\n`, 'latin1'),
      /^Line 3: This is not UTF-8/,
    ],
    ['a JSON array', `[${first},${second}]`, /^Line 1: Put each artist on a line of its own/],
    ['a huge JSON array', `[${crowd(8000).join()}]`, /^Line 1: This line has over a million/],
    [
      'indented JSON',
      JSON.stringify(anArtist(), null, 2),
      /^Line 1: This is not complete, valid JSON/,
    ],
    ['a file cut short', `${first}\n${second.slice(0, 50)}`, /^Line 2: This is not complete/],
    ['an empty file', '\n', /holds no artists/],
  ])('%s is refused with its cause', async (_, content, message) => {
    await expect(run(content)).rejects.toThrow(message);
    expect(await storedArtists()).toEqual([]);
  });

  test('a missing file or a folder is named', async () => {
    await expect(importArtists(api.context, `${file}x`, () => {})).rejects.toThrow(
      /no file .*jsonlx/,
    );
    await expect(importArtists(api.context, folder, () => {})).rejects.toThrow(/not a plain file/);
  });
});

test.each([
  ['gender', { gender: 'x' }],
  ['categories', { categories: ['plumber'] }],
  ['skills.0', { skills: ['\0'] }],
])('a late line with a bad %s is named, and no artist or file is kept', async (field, bad) => {
  await api.addArtists({ id: 'old', city: 'Delhi' });
  const update = line({ id: 'old', photoPath: 'photos/Søren 1.jpg' });
  const lines = [update, '', ...crowd(2500), line(bad), line()];
  await expect(run(lines.join('\r\n'))).rejects.toThrow(
    new RegExp(`^Line 2503, ${field}: .* Nothing was imported.$`),
  );
  expect(await storedArtists()).toMatchObject([{ city: 'Delhi', photoPath: null }]);
  expect(await storedFiles(settings)).toEqual([]);
});

describe('media', () => {
  test('is stored once a file, and replaced by the next import', async () => {
    const content = line({
      id: 'a',
      photoPath: 'photos\\Søren 1.jpg',
      portfolio: [{ path: 'photos\\Søren 1.jpg', caption: 'Ring 9876543210' }],
      reels: [{ path: './reel.mp4', durationSec: 6, thumbPath: 'photos\\Søren 1.jpg' }],
    });
    await run(content);
    const before = (await recruiter.get('/artists/a')).body;
    expect(before.portfolio[0].caption).toBe('Ring •••');
    expect([await statusOf(before.photoUrl), await statusOf(before.reels[0].url)]).toEqual([
      200, 200,
    ]);

    await run(content);
    expect(await statusOf((await recruiter.get('/artists/a')).body.photoUrl)).toBe(200);
    const kept = await storedFiles(settings);
    expect(kept.filter((name) => !name.startsWith('poster-'))).toHaveLength(3);
    expect(kept.join()).not.toContain(/[\da-f]{32}/.exec(before.reels[0].url)?.[0]);
  });

  test.each([
    ['../incoming-private.jpg', 'outside'],
    ['..\\incoming-private.jpg', 'outside'],
    [outside, 'outside'],
    ['link.jpg', 'outside'],
    ['up/incoming-private.jpg', 'outside'],
    ['missing.jpg', 'no such file'],
    ['photos', 'not a file'],
    ['notes.jpg', 'not supported'],
    ['reel.mp4', 'MP4 files are not supported'],
  ])('the photo %s is refused', async (photoPath, cause) => {
    const lines = [line({ photoPath: 'photos/Søren 1.jpg' }), line({ photoPath })];
    await expect(run(lines.join('\n'))).rejects.toThrow(
      new RegExp(`^Line 2, photoPath .*${cause}`),
    );
    expect([await storedArtists(), await storedFiles(settings)]).toEqual([[], []]);
  });
});

test('the demo seeds every category, with names in Latin script and working media', async () => {
  await seedDemoArtists(api.context, () => {}, 400);
  const seeded = await storedArtists();
  expect(seeded).toHaveLength(400);
  expect(new Set(seeded.flatMap(({ categories }) => categories)).size).toBe(18);
  for (const { stageName } of seeded)
    expect(stageName).toMatch(/^\p{Lu}[\p{sc=Latin}\p{M} ’'.-]+$/u);

  const withReel = seeded.find(({ reels }) => reels.length > 0);
  const { photoUrl, reels } = (await recruiter.get(`/artists/${withReel?.id}`)).body;
  expect(await Promise.all([photoUrl, reels[0].url, reels[0].thumbUrl].map(statusOf))).toEqual([
    200, 200, 200,
  ]);
}, 60_000);
