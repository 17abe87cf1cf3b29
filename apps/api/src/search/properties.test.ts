import { EXPERIENCE_LEVELS, GENDERS, SEARCH_SORTS, searchResults } from '@callboard/contract';
import { inArray, sql } from 'drizzle-orm';
import fc from 'fast-check';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { artists } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { TEST_SERVER } from '../testing/databases';
import { naiveSearch } from '../testing/naive-search';
import { quote } from '../text/words';

const NOW = new Date('2027-01-15T12:00:00Z');
const CATEGORIES = ['actor', 'model', 'dancer', 'singer', 'stylist'];
const LANGUAGES = ['en', 'hi', 'mr', 'ta', 'bho', 'yue', 'ase', 'fr', 'de', 'pl', 'ja', 'ko'];
const SKILLS = [
  ...['Kathak', 'kathak', 'Kathakali', 'Rap', 'Battle rap', 'R&B', 'Hip-hop', 'Jazz', 'Jazz piano'],
  ...Array.from({ length: 90 }, (_, at) => `Style${at} dance`),
];
const NAMES = ['Asha', 'Ash', 'Díaz', 'Kat', 'Jazz', 'Søren', 'Rao', '王', 'Ali', 'Alina', 'Zoë'];
const PREFIXES = ['kat', 'kathak', 'rap', 'r', 'r&b', 'jazz', 'hip', 'style1', 'style77', 'dan'];
const PLACES = [
  [19.08, 72.88],
  [18.52, 73.86],
  [-16.8, 179.99],
  [89.9, 0],
  [0, 0],
];

const api = await apiForFile();
const recruiter = await api.signUp();
await api.setTime(NOW);

const one = (values) => fc.constantFrom(...values);
const int = (min, max) => fc.noBias(fc.integer({ min, max }));
/** Mostly the first few, so that there are both common and rare values. */
const skewed = (values) =>
  int(0, 999).map((draw) => values[Math.floor((draw / 1000) ** 3 * values.length)]);
const some = (value, minLength, maxLength) => fc.array(value, { minLength, maxLength });
const sometimes = (params, oneIn) =>
  fc.tuple(int(1, oneIn), fc.record(params)).map(([draw, made]) => (draw === 1 ? made : {}));

const point = fc
  .tuple(skewed(PLACES), one([0, 0.0007, 0.009]), int(-99, 99), int(-99, 99))
  .map(([[lat, lng], step, north, east]) => ({
    lat: Math.min(90, lat + north * step),
    lng: ((lng + east * step + 540) % 360) - 180,
  }));

const artist = fc
  .record({
    stageName: some(skewed(NAMES), 1, 3).map((words) => words.join(' ')),
    categories: some(skewed(CATEGORIES), 1, 2),
    gender: skewed(GENDERS),
    birthYear: int(1975, 2012),
    heightCm: fc.option(int(150, 195)),
    languages: some(skewed(LANGUAGES), 0, 3),
    skills: some(skewed(SKILLS), 0, 4),
    experience: one(EXPERIENCE_LEVELS),
    point,
    reels: one([[], [{ path: 'reel.mp4', durationSec: 4, thumbPath: null }]]),
    portfolio: one([[], [{ path: 'look.webp', caption: '' }]]),
    lastActiveAt: fc
      .tuple(int(-2, 40), int(0, 2))
      .map(([days, ms]) => new Date(+NOW - days * 86_400_000 + ms).toISOString()),
    visible: int(0, 9).map((draw) => draw > 0),
  })
  .map(({ point, ...rest }) => ({ ...rest, ...point, city: 'Somewhere' }));

const commas = (values) => some(skewed(values), 1, 3).map((list) => list.join(','));
const text = (words, wholes) =>
  some(fc.oneof(one(words), skewed(wholes).map(quote)), 1, 2).map((terms) => terms.join(' '));

const params = fc
  .tuple(
    fc.record({ sort: one(SEARCH_SORTS) }),
    point,
    sometimes({ radiusKm: one([5, 7.25, 10, 50, 130, 500]) }, 2),
    sometimes({ category: one(CATEGORIES) }, 2),
    sometimes({ gender: commas(GENDERS) }, 3),
    sometimes({ exp: commas(EXPERIENCE_LEVELS) }, 4),
    sometimes({ lang: commas(LANGUAGES), langMode: one(['any', 'all']) }, 3),
    sometimes({ ageMin: int(15, 30) }, 4),
    sometimes({ ageMax: int(30, 50) }, 4),
    sometimes({ heightMin: int(150, 175) }, 6),
    sometimes({ heightMax: int(175, 195) }, 6),
    sometimes({ skills: text(PREFIXES, SKILLS) }, 4),
    sometimes({ q: text([...PREFIXES, ...NAMES, 'al'], [...NAMES, 'Asha Ash', 'Rap']) }, 4),
  )
  .map(([{ sort }, place, ...filters]) => {
    const all = Object.assign({ sort }, ...filters);
    return sort === 'distance' || all.radiusKm || place.lat > 19.08 ? { ...all, ...place } : all;
  });

let seed = 0;
const draw = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: ++seed, numRuns });
const everyone = () => api.db.select().from(artists);

async function search(query) {
  const { status, body } = await recruiter.get(`/artists?${new URLSearchParams(query)}`);
  expect(status).toBe(200);
  expect(searchResults.parse(body)).toEqual(body);
  return body;
}

const add = (count) =>
  api.db
    .insert(artists)
    .values(
      draw(fc.tuple(fc.noBias(fc.uuid()), artist), count).map(([id, row]) => ({ id, ...row })),
    );

async function changeHideAndDelete(count) {
  const ids = (
    await api.db
      .select()
      .from(artists)
      .orderBy(sql`md5(id || ${seed})`)
  ).map(({ id }) => id);
  const batch = (at) => inArray(artists.id, ids.slice(at * count, (at + 1) * count));
  for (const [at, change] of draw(artist, 5).entries()) {
    await api.db.update(artists).set(change).where(batch(at));
  }
  await api.db
    .update(artists)
    .set({ visible: sql`not visible` })
    .where(batch(5));
  await api.db.delete(artists).where(batch(6));
}

async function expectSameAsScan(runs) {
  await api.context.search.catchUp();
  const rows = await everyone();
  for (const [query, page] of draw(fc.tuple(params, skewed([1, 2, 3, 9, 30])), runs)) {
    const expected = naiveSearch(rows, query, NOW);
    const { total, items } = await search({ ...query, page });
    expect({ total, ids: items.map(({ id }) => id) }, JSON.stringify(query)).toEqual({
      total: expected.length,
      ids: expected.slice((page - 1) * 20, page * 20),
    });
  }
}

/** The search that tapping a facet's value leads to. */
function choosing(query, facet, value) {
  if (facet === 'skills') return { ...query, skills: `${query.skills ?? ''} ${quote(value)}` };
  const adds = facet === 'lang' && query.langMode === 'all';
  return { ...query, [facet]: adds ? `${query.lang},${value}` : value };
}

async function expectTrueCounts(runs) {
  const totalOf = (query) => api.context.search.count(query, { recruiterId: recruiter.id });
  for (const query of [{}, { gender: 'female' }, ...draw(params, runs)]) {
    const { facets } = await search({ ...query, facets: true });
    for (const [facet, counts] of Object.entries(facets)) {
      for (const { value, count } of counts) {
        const chosen = choosing(query, facet, value);
        expect(count, JSON.stringify(chosen)).toBe(await totalOf(chosen));
      }
    }
    for (const [facet, values, size] of [
      ['lang', LANGUAGES, Infinity],
      ['skills', SKILLS.filter((skill) => skill !== 'kathak'), 30],
    ]) {
      const totals = await Promise.all(
        values.map((value) => totalOf(choosing(query, facet, value))),
      );
      const highest = totals.filter(Boolean).sort((a, b) => b - a);
      expect(facets[facet].map(({ count }) => count).filter(Boolean)).toEqual(
        highest.slice(0, size),
      );
    }
  }
}

describe('the index equals a naive scan, and each count the total that it leads to', () => {
  test.each([
    ['when it starts empty', () => add(200)],
    ['after enough additions to sort it', () => add(3000)],
    ['after a few changes', () => changeHideAndDelete(15).then(() => add(40))],
    ['after many changes', () => changeHideAndDelete(60)],
    [
      'after unlogged changes and a reload marker',
      () =>
        api.db.transaction(async (tx) => {
          await tx.execute(sql`set local session_replication_role = replica`);
          await tx.execute(sql`update artists set visible = not visible where birth_year > 2000`);
          await tx.execute(sql`select log_change('artist', array[null])`);
        }),
    ],
    [
      'after changes during a reload',
      async () => {
        await api.db.execute(sql`select log_change('artist', array[null])`);
        await Promise.all([api.context.search.catchUp(), changeHideAndDelete(10)]);
      },
    ],
  ])('%s', async (_, change) => {
    await change();
    await expectSameAsScan(70);
    await expectTrueCounts(12);
  });
});

test('a search without results offers looser ones, with their true totals', async () => {
  const rows = await everyone();
  const narrow = draw(fc.tuple(params, params, params), 120).map((each) => Object.assign(...each));
  const deadEnds = narrow.filter((query) => naiveSearch(rows, query, NOW).length === 0);
  expect(deadEnds.length).toBeGreaterThan(30);
  for (const query of deadEnds) {
    const { relax } = await search(query);
    expect(relax.length, JSON.stringify(query)).toBeGreaterThan(0);
    for (const offer of relax) {
      expect(offer.total).toBeGreaterThan(0);
      expect((await search(offer.params)).total).toBe(offer.total);
    }
  }
});

test.runIf(TEST_SERVER)('writers may commit in any order, or stay open', async () => {
  const writers = Array.from({ length: 4 }, () => new pg.Client(api.context.settings.databaseUrl));
  onTestFinished(() => Promise.all(writers.map((writer) => writer.end())));
  for (const [at, writer] of writers.entries()) {
    await writer.connect();
    await writer.query('begin');
    await writer.query(
      `update artists set visible = not visible, birth_year = birth_year - 3
       where get_byte(decode(md5(id), 'hex'), 0) % 32 = $1`,
      [at],
    );
  }
  for (const [at, ending] of [
    [3, 'commit'],
    [1, 'commit'],
    [2, 'rollback'],
    [0, 'commit'],
  ]) {
    await writers[at].query(ending);
    await expectSameAsScan(15);
    expect((await search({})).total).toBe((await everyone()).filter((row) => row.visible).length);
  }
});
