import { parsePoints, searchResults } from '@callboard/contract';
import { inArray, sql } from 'drizzle-orm';
import fc from 'fast-check';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { artists, artistTags } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { TEST_SERVER } from '../testing/databases';
import { MUMBAI } from '../testing/fixtures';
import { failures, naiveSearch, wishesMet } from '../testing/naive-search';
import { artist, LANGUAGES, NOW, searches, skewed, SKILLS, TAGS } from '../testing/random-searches';
import { quote } from '../text/words';
import { startSearch } from './service';

const api = await apiForFile();
const recruiter = await api.signUp();
await api.setTime(NOW);

let seed = 0;
const draw = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: ++seed, numRuns });
const everyone = () => api.db.select().from(artists);

/** The database as it is now, and the scan over it. */
async function snapshot() {
  await api.context.search.catchUp();
  const rows = await everyone();
  const tags = {};
  for (const { name, artistId } of await api.db.select().from(artistTags)) {
    (tags[name] ??= []).push(artistId);
  }
  const own = { business: MUMBAI, tags };
  const visible = rows.filter((row) => row.visible).map(({ id }) => id);
  return {
    row: (id) => rows.find((row) => row.id === id),
    rows,
    own,
    params: searches(visible.sort()),
    scan: (query) => naiveSearch(rows, query, NOW, own),
  };
}

async function search(query) {
  const { status, body } = await recruiter.get(`/artists?${new URLSearchParams(query)}`);
  expect(status).toBe(200);
  expect(searchResults.parse(body)).toEqual(body);
  return body;
}

async function add(count) {
  const rows = draw(fc.tuple(fc.noBias(fc.uuid()), artist), count).map(([id, row]) => ({
    id,
    ...row,
  }));
  await api.db.insert(artists).values(rows);
  for (const [at, tag] of TAGS.slice(0, 2).entries()) {
    const artistIds = rows.slice(at * 20, at * 20 + 100).map(({ id }) => id);
    await recruiter.post('/tags/bulk', { artistIds, addTags: [tag] });
  }
}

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
  const { params, scan, row } = await snapshot();
  for (const [query, page] of draw(fc.tuple(params, skewed([1, 2, 3, 9, 30])), runs)) {
    const expected = scan(query);
    const { total, items, next } = await search({ ...query, page });
    const following = next ? (await search({ ...query, after: next })).items : [];
    const ids = [...items, ...following].map(({ id }) => id);
    expect({ total, ids, hasNext: next !== null }, JSON.stringify(query)).toEqual({
      total: expected.length,
      ids: expected.slice((page - 1) * 20, (page + 1) * 20),
      hasNext: expected.length > page * 20,
    });
    for (const { id, matched } of items) {
      expect(matched.wishes?.met ?? 0).toBe(wishesMet(row(id), query));
    }
  }
}

/** The search that tapping a facet's value leads to. */
function choosing(query, facet, value) {
  if (facet === 'skills') return { ...query, skills: `${query.skills ?? ''} ${quote(value)}` };
  if (facet === 'prefer') return { ...query, skills: `${query.skills ?? ''} ${value}` };
  if (facet === 'near') return { ...query, near: undefined, ...parsePoints(value)[0] };
  if (facet === 'preferLang') {
    const needed = query.langMode === 'all' ? query.lang : (query.lang?.replaceAll(',', '|') ?? '');
    return { ...query, lang: `${needed},${value}`, langMode: 'all' };
  }
  const adds = facet === 'lang' && query.langMode === 'all';
  return { ...query, [facet]: adds ? `${query.lang},${value}` : value };
}

async function expectTrueCounts(runs) {
  const totalOf = (query) => api.context.search.count(query, { recruiterId: recruiter.id });
  const { params } = await snapshot();
  for (const query of [{}, { gender: 'female' }, ...draw(params, runs)]) {
    const { facets } = await search({ ...query, facets: true });
    expect(facets.tag.map(({ value }) => value).sort()).toEqual(['Callback', 'Tall']);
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
    await expectSameAsScan(50);
    await expectTrueCounts(8);
  });
});

const narrow = (params, count) =>
  draw(fc.tuple(params, params), count).map((each) => Object.assign(...each));

test('a search without results offers looser ones, with their true totals', async () => {
  const { params, scan } = await snapshot();
  const deadEnds = narrow(params, 90).filter((query) => scan(query).length === 0);
  expect(deadEnds.length).toBeGreaterThan(30);
  for (const query of deadEnds) {
    const { relax } = await search(query);
    expect(relax.length, JSON.stringify(query)).toBeGreaterThan(0);
    for (const offer of relax) {
      expect(offer.total).toBeGreaterThan(0);
      expect(scan(offer.params).length, JSON.stringify(offer)).toBe(offer.total);
    }
  }
});

test('a near miss lacks the one thing that it is said to, and none is overlooked', async () => {
  const { params, row, rows, own } = await snapshot();
  const lacked = new Set();
  for (const query of narrow(params, 90)) {
    const { total, nearMisses } = await search({ ...query, nearMisses: true });
    expect(nearMisses === undefined).toBe(total >= 10);
    for (const { id, lacks } of nearMisses ?? []) {
      expect(failures(row(id), query, NOW, own), JSON.stringify(query)).toEqual([lacks.filter]);
      lacked.add(lacks.filter);
    }
    if (!nearMisses || nearMisses.length === 12) continue;
    const levelOnly = rows.filter((each) => failures(each, query, NOW, own).join() === 'exp');
    expect(nearMisses.filter(({ lacks }) => lacks.filter === 'exp')).toHaveLength(levelOnly.length);
  }
  expect(lacked.size).toBeGreaterThanOrEqual(6);
});

test.each(['relevance', 'recent', 'distance'])(
  'paging by %s skips and repeats nobody while people hide and become active',
  async (sort) => {
    const query = { sort, ...MUMBAI, category: 'actor', prefer: 'kathak' };
    const expected = (await snapshot()).scan(query);
    const [seen, hidden] = [[], new Set()];
    for (let after = '', day = 1; after !== null; day++) {
      const page = await search({ ...query, after, pageSize: 100 });
      seen.push(...page.items.map(({ id }) => id));
      after = page.next;
      const someone = fc.noBias(fc.constantFrom(...expected));
      const [hiding, active] = draw(fc.array(someone, { minLength: 25, maxLength: 25 }), 2);
      for (const id of hiding) if (!seen.includes(id)) hidden.add(id);
      await api.db.transaction(async (tx) => {
        await tx.update(artists).set({ visible: false }).where(inArray(artists.id, hiding));
        const lastActiveAt = new Date(+NOW + day * 86_400_000).toISOString();
        await tx.update(artists).set({ lastActiveAt }).where(inArray(artists.id, active));
        // As an import does.
        if (day === 2) await tx.execute(sql`select log_change('artist', array[null])`);
      });
      await api.context.search.catchUp();
    }
    expect(expected.length).toBeGreaterThan(300);
    expect(seen).toEqual(expected.filter((id) => !hidden.has(id)));
  },
);

test('credits, which a starting process reads last, include the changes made meanwhile', async () => {
  const [started] = await Promise.all([
    startSearch(api.context, async () => []),
    changeHideAndDelete(10).then(() => add(30)),
  ]);
  onTestFinished(started.stop);
  await changeHideAndDelete(5);
  await started.catchUp();
  const { scan } = await snapshot();
  for (const credit of ['ham', '"hamlet"', 'lead -return', '"night of the night"|nurse']) {
    const total = await started.count({ credit }, { recruiterId: recruiter.id });
    expect(total).toBe(scan({ credit }).length);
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
