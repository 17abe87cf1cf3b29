import { parseWording, printWording } from '@callboard/contract';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { artistNotes, artists, artistTags } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { anArtist, MUMBAI, PROFILE } from '../testing/fixtures';

const PUNE = { lat: 18.52, lng: 73.86 };
const NASHIK = { lat: 19.99, lng: 73.79 };

const api = await apiForFile();
const [recruiter, stranger] = [await api.signUp(), await api.signUp()];
await api.setTime('2027-01-15T12:00:00Z');

const get = (params, who = recruiter) => who.get(`/artists?${new URLSearchParams(params)}`);
const search = async (params, who) => (await get(params, who)).body;
const ids = async (params, who) => (await search(params, who)).items.map(({ id }) => id);
const credit = (title, role = 'Lead') => ({ title, role, year: 2024 });
const hide = (id) => api.db.update(artists).set({ visible: false }).where(eq(artists.id, id));

beforeEach(async () => {
  await api.db.delete(artists);
  await api.context.search.catchUp();
});

describe('either and not', () => {
  test.each([
    ['kathak|odissi -ballet', 'ko'],
    ['kathak | odissi,-"ballet"', 'ko'],
    ['"hip hop"|"kathak"', 'bhk'],
    ['hip-hop｜odisi', 'ho'],
    ['-hip-hop －kathak', 'o'],
    ['-kathak|odissi', 'h'],
    ['kathak - ballet', 'b'],
    ['|kathak| -', 'bk'],
  ])('%s', async (skills, found) => {
    await api.addArtists(
      { id: 'b', skills: ['Kathak', 'Ballet'] },
      { id: 'h', skills: ['Hip hop'] },
      { id: 'k', skills: ['Kathak'] },
      { id: 'o', skills: ['Odissi', 'Hip thrust'] },
    );
    expect((await ids({ skills })).sort().join('')).toBe(found);
    expect(parseWording(printWording(parseWording(skills)))).toEqual(parseWording(skills));
  });

  test('the ways out give up one need or exclusion at a time', async () => {
    await api.addArtists({ skills: ['Kathak', 'Ballet'], languages: ['hi'] });
    const labels = async (params) => (await search(params)).relax.map(({ label }) => label);
    expect(await labels({ skills: 'kathak|odissi -ballet' })).toEqual(['Allow “ballet”']);
    expect(await labels({ lang: 'hi,ta|te', langMode: 'all' })).toEqual([
      'Without Tamil or Telugu',
    ]);
    expect(await labels({ q: 'Zebedee' })).toEqual(['Without “Zebedee”']);
  });
});

test('distance is from the nearest of several places', async () => {
  await api.addArtists(
    { id: 'm' },
    { id: 'n', geo: NASHIK },
    { id: 'p', geo: { ...PUNE, lat: 18.62 } },
  );
  const found = await search('near=18.52,73.86&near=19.99,73.79&radiusKm=50&sort=distance');
  expect(found.items).toMatchObject([
    { id: 'n', distanceKm: 0 },
    { id: 'p', distanceKm: 11.1 },
  ]);
});

test('with no place, those near the business come first, wherever it moves', async () => {
  await api.addArtists({ id: 'a', geo: PUNE }, { id: 'b', geo: MUMBAI });
  const mover = await api.signUp();
  expect((await search({}, mover)).items).toMatchObject([{ id: 'b', distanceKm: null }, {}]);
  await mover.put('/me/profile', { ...PROFILE, city: 'Pune', geo: PUNE });
  expect(await ids({}, mover)).toEqual(['a', 'b']);
  expect(await ids(MUMBAI, mover)).toEqual(['b', 'a']);
});

test('wishes rank after whole matches, and each card says what it met', async () => {
  await api.addArtists(
    { id: 'a', skills: ['Kathakali', 'Horse riding'], languages: ['ta'] },
    { id: 'b', skills: ['Kathak'], lastActiveAt: '2027-01-15T00:00:00Z' },
    { id: 'c', skills: ['Kathak fusion', 'Horse riding'] },
  );
  const { items } = await search({ skills: 'kathak', prefer: 'riding', preferLang: 'Tamil' });
  expect(items.map(({ id, matched }) => [id, matched.wishes])).toEqual([
    ['c', { skills: ['Horse riding'], languages: [], met: 1, of: 2 }],
    ['b', { skills: [], languages: [], met: 0, of: 2 }],
    ['a', { skills: ['Horse riding'], languages: ['ta'], met: 2, of: 2 }],
  ]);
});

test('credits are searched by title and role, but not by their contact details', async () => {
  await api.addArtists(
    { id: 'a', credits: [credit('Cats'), credit('Hamlet', 'Ophelia, call 9876543210')] },
    { id: 'b', credits: [credit('Hamlet Returns')] },
  );
  expect(await ids({ credit: '"hamlet"' })).toEqual(['a']);
  expect(await ids({ credit: 'hamlet -ophelia' })).toEqual(['b']);
  expect(await ids({ credit: '9876' })).toEqual([]);
  expect(await ids({ q: 'hamlet' })).toEqual([]);
  const [{ matched }] = (await search({ credit: 'ophelai' })).items;
  expect(matched.credits).toEqual([credit('Hamlet', 'Ophelia, call •••')]);
});

test('more like this ranks by likeness, until that artist hides', async () => {
  const dancer = { categories: ['dancer'], skills: ['Kathak', 'Odissi'] };
  await api.addArtists(
    { id: 'a' },
    { id: 'b', ...dancer, skills: ['Ballet'] },
    { id: 'c', ...dancer },
    { id: 'model', ...dancer, stageName: 'Mira' },
  );
  const { items, like } = await search({ like: 'model' });
  expect([items.map(({ id }) => id), like]).toEqual([
    ['c', 'b', 'a'],
    { id: 'model', stageName: 'Mira' },
  ]);
  expect(items[0].matched.skills).toEqual(['Kathak', 'Odissi']);
  await hide('model');
  expect((await get({ like: 'model' })).status).toBe(404);
});

test('near misses come close, and say what they lack', async () => {
  const fit = { skills: ['Kathak'], languages: ['mr'], birthYear: 2002, geo: PUNE };
  await api.addArtists(
    fit,
    { ...fit, skills: [] },
    { ...fit, languages: ['en'] },
    { ...fit, birthYear: 1995 },
    { ...fit, geo: { ...PUNE, lat: 19.12 } },
    { ...fit, birthYear: 1960 },
    { ...fit, gender: 'male' },
    { ...fit, skills: [], languages: [] },
  );
  const role = {
    skills: '"Kathak"',
    lang: 'mr',
    gender: 'female',
    ageMax: 30,
    ...PUNE,
    radiusKm: 50,
  };
  const { total, nearMisses } = await search({ ...role, nearMisses: true });
  expect([total, nearMisses.map(({ lacks }) => lacks.label)]).toEqual([
    1,
    ['66.7 km away', 'Age 32', 'No Marathi', 'No Kathak'],
  ]);
});

test('the app can ask which of the artists it shows are gone', async () => {
  await api.addArtists({ id: 'a' }, { id: 'b,c' });
  await hide('b,c');
  const { body } = await recruiter.post('/artists/gone', { ids: ['a', 'b,c', 'never'] });
  expect(body).toEqual({ gone: ['b,c', 'never'] });
});

test.each([
  '㌖'.repeat(500),
  'ﷺ'.repeat(500),
  `"${'ﷺ'.repeat(498)}"`,
  '""'.repeat(250),
  '"a"'.repeat(166),
])(
  'text that grows when it is normalised or printed is searched like any other (%#)',
  async (text) => {
    await api.addArtists({ stageName: 'صلى الله عليه وسلم' });
    const found = await search({ q: text, credit: 'x' });
    expect(found).toMatchObject({ total: 0, corrections: [] });
    for (const { params, total } of found.relax) expect((await search(params)).total).toBe(total);
    const typed = new URLSearchParams({ text, skills: text });
    expect((await recruiter.get(`/artists/suggest?${typed}`)).status).toBe(200);
  },
);

test.each(['क', '𠮷'])('a search with every text full of %s is answered', async (letter) => {
  const full = letter.repeat(500 / letter.length);
  const reply = await get({ q: full, skills: full, prefer: full, credit: full });
  expect([reply.status, reply.body.total]).toEqual([200, 0]);
});

describe('tags and the lasting note', () => {
  const annotate = (id, change) => recruiter.patch(`/artists/${id}/annotation`, change);
  const tags = async (who = recruiter) => (await who.get('/tags')).body.items;
  beforeEach(() => api.addArtists({ id: 'a' }, { id: 'b' }, { id: 'c' }));

  test('belong to one recruiter, and a tag filters', async () => {
    await annotate('a', { note: ' Great comic timing ', addTags: ['Café scene', 'Tall'] });
    await recruiter.post('/tags/bulk', {
      artistIds: ['a', 'b', 'never'],
      addTags: ['CAFE  scene'],
    });
    expect((await annotate('a', { removeTags: ['tall'] })).body).toEqual({
      tags: ['Café scene'],
      note: 'Great comic timing',
    });
    expect(await tags()).toEqual([{ value: 'Café scene', count: 2 }]);
    expect((await search({ tag: 'cafe scene' })).items).toMatchObject([
      { id: 'a', tags: ['Café scene'] },
      { id: 'b' },
    ]);

    expect(await tags(stranger)).toEqual([]);
    expect(await ids({ tag: 'Café scene' }, stranger)).toEqual([]);
    expect(JSON.stringify(await search({ facets: true }, stranger))).not.toContain('Caf');
    expect((await stranger.get('/artists/a/annotation')).body).toEqual({ tags: [], note: '' });
    expect((await annotate('a', { note: '' })).body.note).toBe('');
  });

  test('a change past the limit is refused whole', async () => {
    await annotate('a', { addTags: Array.from({ length: 20 }, (_, at) => `t${at}`) });
    const refused = await recruiter.post('/tags/bulk', {
      artistIds: ['a', 'b'],
      addTags: ['more'],
    });
    expect([refused.status, await ids({ tag: 'more' })]).toEqual([422, []]);
  });

  test('wait for an artist who hides, and go with one who is deleted', async () => {
    const written = { note: 'Kind', addTags: ['Tall'] };
    await Promise.all(['a', 'b'].map((id) => annotate(id, written)));
    await hide('a');
    await api.db.delete(artists).where(eq(artists.id, 'b'));
    expect(await tags()).toEqual([]);
    expect((await recruiter.get('/artists/a/annotation')).status).toBe(404);
    expect((await annotate('a', written)).status).toBe(404);

    await api.db.update(artists).set({ visible: true });
    await api.addArtists({ id: 'b' });
    expect((await recruiter.get('/artists/a/annotation')).body.note).toBe('Kind');
    expect((await recruiter.get('/artists/b/annotation')).body).toEqual({ tags: [], note: '' });
  });

  test('are erased with the account', async () => {
    const leaver = await api.signUp();
    await leaver.patch('/artists/a/annotation', { note: 'Kind', addTags: ['Tall'] });
    await api.db.execute(sql`delete from recruiters where id = ${leaver.id}`);
    expect([await api.db.$count(artistNotes), await api.db.$count(artistTags)]).toEqual([0, 0]);
  });
});

test('the words of replaced credits do not pile up in the index', async () => {
  for (let round = 0; round < 8; round++) {
    const title = (place) => [...'abcdefghijklmnopqrst'].map((end) => `r${round}x${place}${end}`);
    const credits = Array.from({ length: 500 }, (_, place) => credit(title(place).join(' ')));
    await api.artistApp.put('/artist-app/artists', {
      artists: [anArtist({ id: 'busy', credits })],
    });
  }
  expect([await ids({ credit: 'r7x499t' }), await ids({ credit: 'r6x499t' })]).toEqual([
    ['busy'],
    [],
  ]);
  const { texts } = api.context.search.index().table.dictionaries.credit;
  expect(texts.length).toBeLessThan(6 * 10_000);
});
