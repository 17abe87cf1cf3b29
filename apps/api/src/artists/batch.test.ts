import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { queryRows } from '../db/database';
import { apiForFile } from '../testing/api-for-file';
import { TEST_SERVER } from '../testing/databases';
import { aBulkyArtist, anArtist, ARTIST_API_KEY } from '../testing/fixtures';
import { artistInput } from './input';
import { writeArtists } from './write';

const api = await apiForFile();
const recruiter = await api.signUp();
const put = (artists) => api.artistApp.put('/artist-app/artists', { artists });

test('a large batch is written whole, with the later of two entries on top', async () => {
  const artists = Array.from({ length: 40 }, (_, place) => aBulkyArtist({ id: `b${99 - place}` }));
  const again = anArtist({ id: 'b80', stageName: 'Later', heightCm: '171' });
  expect((await put([...artists, again])).body).toEqual({ count: 40 });
  const { body } = await recruiter.get('/artists/b80');
  expect([body.stageName, body.heightCm, body.credits.length]).toEqual(['Later', 171, 100]);
});

test.each([
  [{ gender: 'robot' }, 'artists.30.gender'],
  [{ categories: ['juggler'] }, 'artists.30.categories'],
  [{ stageName: 'A\0' }, 'artists.30.stageName'],
])('a large batch with %j names the entry, and stores nothing', async (change, field) => {
  const artists = Array.from({ length: 40 }, (_, place) =>
    aBulkyArtist({ id: `c${99 - place}`, ...(place === 30 && change) }),
  );
  expect(Object.keys((await put(artists)).body.fields)).toEqual([field]);
  expect((await recruiter.get('/artists/c60')).status).toBe(404);
});

test.each([
  ['millions of entries', `{"artists":[${'0,'.repeat(4_000_000)}0]}`, 413],
  [
    'a list of 100,000',
    JSON.stringify({ artists: [anArtist({ skills: Array(1e5).fill(0) })] }),
    413,
  ],
  ['endless nesting', '['.repeat(1_000_000), 413],
  [
    'bytes that are not UTF-8',
    Buffer.from(JSON.stringify({ artists: [anArtist({ city: 'Köln' })] }), 'latin1'),
    422,
  ],
  ['no body', '', 422],
])('%s gets a clear refusal', async (_name, payload, status) => {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${ARTIST_API_KEY}` };
  const url = '/api/artist-app/artists';
  expect((await api.app.inject({ method: 'PUT', url, headers, payload })).statusCode).toBe(status);
});

test('words that no artist has any more leave the search index', async () => {
  const skillsOf = (artist) => Array.from({ length: 100 }, (_, place) => `w${artist}x${place}`);
  const crowd = (fields) =>
    Array.from({ length: 520 }, (_, place) => anArtist({ id: `w${place}`, ...fields(place) }));
  const knownSkills = () => api.context.search.index().table.dictionaries.skills.texts.length;
  await put(crowd((place) => ({ skills: skillsOf(place) })));
  expect(knownSkills()).toBe(52_000);
  await put(crowd(() => ({ skills: ['Kathak'] })));
  expect(knownSkills()).toBe(1);
});

test.runIf(TEST_SERVER)('overlapping batches in different orders take turns', async () => {
  const [plain, tall] = [{}, { heightCm: 180 }];
  const batch = (a, z) => [anArtist({ id: 'a', ...a }), anArtist({ id: 'z', ...z })];
  const batches = [batch(plain, tall), batch(tall, plain).reverse()];
  // Each statement pauses after its rows, so the two would meet with one row each.
  await api.db.execute(sql`
    create function pause() returns trigger language plpgsql
      as $$ begin perform pg_sleep(0.2); return null; end $$;
    create trigger pause after insert on artists execute function pause()`);

  let attempts = 0;
  const write = (artists) =>
    api.db.transaction(async (tx) => {
      attempts++;
      await queryRows(tx, sql`set local lock_timeout = 0`);
      return writeArtists(
        tx,
        'artist-app',
        artists.map((each) => artistInput.parse(each)),
        new Date(),
      );
    });
  expect([await Promise.all(batches.map(write)), attempts]).toEqual([[2, 2], 2]);
  expect((await Promise.all(batches.map(put))).map(({ status }) => status)).toEqual([200, 200]);
});
