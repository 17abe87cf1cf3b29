import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { apiForFile } from '../testing/api-for-file';
import { MUMBAI } from '../testing/fixtures';
import { publishCall } from '../testing/workflow';

const api = await apiForFile();
const recruiter = await api.signUp();
await api.setTime('2027-01-15T12:00:00Z');

const get = (path, params) => recruiter.get(`${path}?${new URLSearchParams(params)}`);
const search = async (params = {}) => (await get('/artists', params)).body;
const suggest = async (text, params = {}) =>
  (await get('/artists/suggest', { text, ...params })).body;
const ids = async (params) => (await search(params)).items.map((item) => item.id);
const withSkills = (...skills) =>
  api.addArtists(...skills.map((skill) => ({ id: skill, skills: [skill] })));
const named = (...names) => api.addArtists(...names.map((id) => ({ id, stageName: id })));

beforeEach(async () => {
  await api.db.execute(sql`delete from artists`);
  await api.context.search.catchUp();
});

describe('text', () => {
  test('signs belong to their words and are no wildcards', async () => {
    await withSkills('R&B', 'Rap', 'C++', 'C#', 'Cello');
    expect(await ids({ skills: 'R&B' })).toEqual(['R&B']);
    expect(await ids({ skills: 'C++' })).toEqual(['C++']);
    expect(await ids({ q: 'c#' })).toEqual(['C#']);
    for (const skills of ['%', 'R%', '_ap', '.*', '\\']) expect(await ids({ skills })).toEqual([]);
  });

  test('the kind of apostrophe does not matter', async () => {
    await withSkills("Driver's license", 'Driver’s license', 'Diving');
    for (const skills of ["driver's license", 'driver’s license', '“DRIVERʼS LICENSE”']) {
      expect(await ids({ skills })).toEqual(["Driver's license", 'Driver’s license']);
    }
  });

  test.each([
    ['diaz', 'Díaz'],
    ['DÍAZ', 'Díaz'],
    ['di\u0301az', 'Díaz'],
    ['soren', 'Søren'],
    ['lukasz', 'Łukasz'],
    ['dorde', 'Đorđe'],
    ['isik', 'Işık'],
    ['ipek', 'İpek'],
    ['STRAUSS', 'Strauß'],
    ['ΝΙΚΟΣ', 'Νίκος'],
    ['ОЛЬГ', 'Ольга'],
    ['कमल', 'कमला'],
    ['王', '王小明'],
    ['김', '김민수'],
    ['ليل', 'ليلى'],
    ['luc', 'Jean-Luc'],
    ['احمد', 'أحمد'],
    ['محمد', 'مُحَمَّــد'],
    ['فاطمه', 'فاطمة'],
    ['علي كريمي', 'علی کریمی'],
    ['عبدالله', 'عبد الله'],
    ['عبد الرحمن', 'عبدالرحمن'],
    ['علی رضا', 'علی\u200cرضا'],
    ['שרה כהנ', 'שָׂרָה כֹּהֵן'],
    ['петр', 'Пётр'],
    ['山田はる', '山田 はる'],
    ['山田は', '山田 はる'],
    ['山田　はる', '山田はる'],
    ['"山田はる"', '山田 はる'],
    ['"山田 はる"', '山田はる'],
    ['はる', '山田ﾊﾙ'],
    ['高橋', '髙橋'],
    ['じょんすみす', 'ジョン・スミス'],
    ['陈小', '陳 小明'],
    ['民秀', '金民秀'],
    ['민수', '김민수'],
    ['김 민수', '김민수'],
    ['फरहान', 'फ़रहान'],
    ['आनंद', 'आनन्द'],
    ['चम्पा', 'चंपा'],
    ['മോഹൻ', 'മോഹന്\u200d'],
    ['เเดง', 'แดง'],
    ['فرقة 7', 'فرقة ٧'],
    ['बैंड 7', 'बैंड ७'],
    ['desouza', 'Ana de Souza'],
    ['van der berg', 'Vanderberg'],
    ['minjun', 'Kim Min-jun'],
  ])('%s finds %s', async (q, name) => {
    await named(name, 'Asha', 'कोमल');
    expect(await search({ q })).toMatchObject({ items: [{ id: name }], corrections: [] });
  });

  test('names are joined at whole words only, and endings are not beginnings', async () => {
    await named('Kat Hill', 'Anna Smith', 'Hill Kat', '李王明', 'Ana Sousa', 'DeSouza');
    for (const q of ['kath', '王', '"kat"', '"kathil"']) expect(await ids({ q }), q).toEqual([]);
    expect(await ids({ q: 'kathill' })).toEqual(['Kat Hill']);
    expect(await search({ q: 'de souza' })).toMatchObject({ total: 1, corrections: [] });
  });

  test('every word must begin a word, and a quoted phrase must be a whole skill', async () => {
    await withSkills('Horse riding', 'Riding', 'Hip-hop/Jazz', 'Dance (Kathak)');
    expect(await ids({ skills: 'rid, HOR' })).toEqual(['Horse riding']);
    expect(await ids({ skills: 'iding' })).not.toContain('Hip-hop/Jazz');
    expect(await ids({ skills: 'ding' })).toEqual([]);
    expect(await ids({ skills: '"riding"' })).toEqual(['Riding']);
    expect(await ids({ skills: '"hip hop jazz"' })).toEqual(['Hip-hop/Jazz']);
    expect(await ids({ skills: 'kathak' })).toEqual(['Dance (Kathak)']);
  });

  test('q covers names and skills, and skills only skills', async () => {
    await api.addArtists(
      { id: 'a', stageName: 'Jazz Kaur', skills: ['Ballet'] },
      { id: 'b', stageName: 'Kaur Jazz Singh', skills: ['Jazz'] },
    );
    expect(await ids({ q: 'kaur ball' })).toEqual(['a']);
    expect(await ids({ q: '"jazz kaur"' })).toEqual(['a']);
    expect(await ids({ skills: 'jazz' })).toEqual(['b']);
  });

  test.each([
    ['kathek', 'kathak'],
    ['kathka', 'kathak'],
    ['baratnatyam', 'bharatanatyam'],
    ['kethek', undefined],
    ['tabl', undefined],
    ['tbla', undefined],
    ['"kathek"', undefined],
  ])('%s is corrected to %s', async (from, to) => {
    await withSkills('Kathak', 'Bharatanatyam', 'Tabla');
    const { corrections, total } = await search({ skills: from });
    expect(corrections).toEqual(to ? [{ from, to }] : []);
    expect(total).toBe(to || from === 'tabl' ? 1 : 0);
  });

  test('contact details and hidden artists are not searchable, nor offered as corrections', async () => {
    await api.addArtists(
      {
        stageName: 'Asha 9876543210',
        skills: ['mail ashabookings@example.com', '+91 98765 43210'],
      },
      { stageName: 'Zubeida', skills: ['Juggling'], visible: false },
    );
    for (const q of ['9876', 'ashabook', 'example', 'zubeida', 'zubeidx', 'jugglinx']) {
      expect(await search({ q })).toMatchObject({ total: 0, corrections: [] });
      expect(await suggest(q)).toMatchObject({ artists: [], skills: [], corrections: [] });
    }
    expect((await search({ facets: true })).facets.skills).toEqual([
      { value: 'mail •••', count: 1 },
    ]);
  });

  test('says which skills and languages matched', async () => {
    await api.addArtists({ skills: ['Kathak', 'Tabla', 'Yoga'], languages: ['en', 'hi', 'mr'] });
    const { items } = await search({ q: 'kath', skills: '"yoga"', lang: 'MARATHI, ta' });
    expect(items[0].matched).toEqual({ skills: ['Kathak', 'Yoga'], languages: ['mr'] });
  });
});

describe('places', () => {
  const distances = async (params) => (await search(params)).items.map((item) => item.distanceKm);

  test('the radius compares the rounded distance', async () => {
    await api.addArtists({ geo: MUMBAI });
    expect(await distances({ ...MUMBAI, radiusKm: 5 })).toEqual([0]);
    expect(await distances({ lat: 19.170292, lng: 72.88, radiusKm: 10 })).toEqual([10]);
    expect(await distances({ lat: 19.170472, lng: 72.88, radiusKm: 10 })).toEqual([]);
    expect(await distances({})).toEqual([null]);
  });

  test('reaches across the date line and the pole', async () => {
    await api.addArtists({ geo: { lat: -16.8, lng: -179.95 } }, { geo: { lat: 89.95, lng: 10 } });
    expect(await distances({ lat: -16.8, lng: 179.95, radiusKm: 25 })).toEqual([10.6]);
    expect(await distances({ lat: 89.95, lng: -170, radiusKm: 25 })).toEqual([11.1]);
  });

  test('measures from the coarse point and never returns one', async () => {
    await api.addArtists({ geo: { lat: 19.0849, lng: 72.8751 } });
    const { items } = await search({ ...MUMBAI, radiusKm: 5 });
    expect(items[0].distanceKm).toBe(0);
    expect(JSON.stringify(items)).not.toMatch(/19\.08|72\.8/);
  });

  test.each(['distance', 'recent', 'relevance'])(
    'equal artists page by id under %s',
    async (sort) => {
      const added = await api.addArtists(...Array(45).fill({}));
      const pages = await Promise.all([1, 2, 3, 4].map((page) => ids({ ...MUMBAI, sort, page })));
      expect(pages.map((page) => page.length)).toEqual([20, 20, 5, 0]);
      expect(pages.flat()).toEqual(added.toSorted());
    },
  );
});

describe('filters', () => {
  test('ranges include both ends, and no height drops out only when height is filtered', async () => {
    await api.addArtists(
      { id: 'a', birthYear: 2007, heightCm: 160 },
      { id: 'b', birthYear: 1997, heightCm: 170 },
      { id: 'c', birthYear: 1996 },
    );
    expect(await ids({ ageMin: 20, ageMax: 30 })).toEqual(['a', 'b']);
    expect(await ids({ ageMin: 30 })).toEqual(['b', 'c']);
    expect(await ids({ heightMin: 0 })).toEqual(['a', 'b']);
    expect(await ids({ heightMax: 160 })).toEqual(['a']);
  });

  test('blank parameters are absent, and repeated ones are a list', async () => {
    await api.addArtists({ gender: 'male' }, { gender: 'female' }, { gender: 'non_binary' });
    const blank = 'category=&sort=&lat=&lng=&radiusKm=&ageMin=&page=&facets=&langMode=&q=+';
    expect((await search(blank)).total).toBe(3);
    expect((await search('gender=Male&gender=female')).total).toBe(2);
  });

  test.each([
    ['lat=19', 'lng'],
    ['lng=72', 'lat'],
    ['lat=91&lng=0', 'lat'],
    ['radiusKm=10', 'radiusKm'],
    ['lat=1&lng=1&radiusKm=4.9', 'radiusKm'],
    ['lat=1&lng=1&radiusKm=501', 'radiusKm'],
    ['sort=distance', 'sort'],
    ['sort=name', 'sort'],
    ['ageMin=30&ageMax=20', 'ageMin'],
    ['ageMax=old', 'ageMax'],
    ['heightMin=180&heightMax=170', 'heightMin'],
    ['category=juggler', 'category'],
    ['gender=female,robot', 'gender'],
    ['exp=guru', 'exp'],
    ['lang=hi,elvish', 'lang'],
    ['langMode=some', 'langMode'],
    ['page=0', 'page'],
    ['category=actor,juggler', 'category'],
    ['preferLang=hi|elvish', 'preferLang'],
    ['near=18.5', 'near'],
    ['near=91,0', 'near'],
    ['near=pune', 'near'],
    [`near=${Array(6).fill('1,1').join('|')}`, 'near'],
    ['after=20', 'after'],
    ['newOnly=true', 'newSince'],
    [`q=${'a'.repeat(501)}`, 'q'],
  ])('%s is refused', async (params, field) => {
    const { status, body } = await get('/artists', params);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  test('a category that an operator adds works at once', async () => {
    await api.db.execute(sql`insert into categories values ('puppeteer', 'Puppeteers', 19)`);
    await api.addArtists({ categories: ['puppeteer'] });
    const { total, facets } = await search({ category: 'puppeteer', facets: true });
    expect([total, facets.category.at(-1)]).toEqual([1, { value: 'puppeteer', count: 1 }]);
  });

  test('leaves out those whom this recruiter has contacted for a call', async () => {
    await api.addArtists({ id: 'invited' }, { id: 'other' });
    const call = await publishCall(recruiter, { deadline: '2099-01-01' });
    await recruiter.post('/invites', { callId: call.id, artistId: 'invited', message: 'Come' });

    const found = await search({ notContactedFor: call.id, facets: true });
    expect(found).toMatchObject({ total: 1, items: [{ id: 'other' }] });
    expect(found.facets.category[0]).toEqual({ value: 'actor', count: 1 });
    const stranger = await api.signUp();
    expect((await stranger.get(`/artists?notContactedFor=${call.id}`)).body.total).toBe(2);
  });
});

describe('relevance', () => {
  const reels = [{ path: 'reel.mp4', durationSec: 4, thumbPath: null }];

  test('a whole word beats a prefix, whatever else the artist has', async () => {
    await api.addArtists(
      { id: 'a', skills: ['Rapping'], lastActiveAt: '2027-01-15T00:00:00Z' },
      { id: 'b', skills: ['Battle rap'], lastActiveAt: '2020-01-01T00:00:00Z' },
      { id: 'c', skills: ['Rap'], lastActiveAt: '2019-01-01T00:00:00Z' },
    );
    expect(await ids({ skills: 'rap' })).toEqual(['c', 'b', 'a']);
  });

  test.each([
    ['more languages', { languages: ['en', 'hi'] }],
    ['the main category', { categories: ['actor', 'model'] }],
    ['a reel', { reels }],
    ['a portfolio', { portfolio: [{ path: 'look.webp', caption: '' }] }],
    ['recent activity', { lastActiveAt: '2027-01-01T00:00:00Z' }],
    ['nearness', { geo: MUMBAI }],
  ])('rewards %s', async (_, better) => {
    const plain = { categories: ['model', 'actor'], geo: { lat: 19.3, lng: 72.88 } };
    await api.addArtists({ id: 'a', ...plain }, { id: 'b', ...plain, ...better });
    expect(await ids({ category: 'actor', lang: 'en,hi', ...MUMBAI })).toEqual(['b', 'a']);
  });

  test('ignores gender and age', async () => {
    const people = [{ gender: 'male' }, { birthYear: 1950 }, {}, { gender: 'non_binary' }];
    await api.addArtists(...people.map((person, at) => ({ id: `${at}`, ...person })));
    expect(await ids({})).toEqual(['0', '1', '2', '3']);
  });
});

describe('with no results', () => {
  const offers = async (params) =>
    (await search(params)).relax.map(({ label, total }) => `${label}: ${total}`);

  test('the smallest changes come first', async () => {
    await api.addArtists(
      { geo: { lat: 19.4, lng: 72.88 } },
      { geo: { lat: 21, lng: 72.88 } },
      { birthYear: 1993 },
      { gender: 'male' },
    );
    expect(
      await offers({ ...MUMBAI, radiusKm: 10, gender: 'female', ageMin: 20, ageMax: 30 }),
    ).toEqual(['Widen to 50 km: 1', 'Ages 15–35: 1', 'Any gender: 1']);
  });

  test('words and languages are given up one at a time', async () => {
    await api.addArtists({ skills: ['Kathak dance'], languages: ['hi'] });
    expect(await offers({ skills: 'kathak, fencing' })).toEqual(['Without “fencing”: 1']);
    expect(await offers({ skills: '"Kathak"' })).toEqual(['Similar to “Kathak”: 1']);
    expect(await offers({ lang: 'hi,ta', langMode: 'all' })).toEqual(['Without Tamil: 1']);
  });

  test('several changes are combined when no single one helps', async () => {
    await api.addArtists({ geo: { lat: 19.4, lng: 72.88 }, experience: 'new' });
    expect(await offers({ ...MUMBAI, radiusKm: 10, exp: 'pro', category: 'actor' })).toEqual([
      'Widen to 50 km, any experience: 1',
    ]);
  });

  test('an empty database has nothing to offer', async () => {
    expect(await offers({ gender: 'male' })).toEqual([]);
  });
});

describe('suggestions', () => {
  beforeEach(async () => {
    await api.addArtists(
      {
        id: 'a',
        stageName: 'Katherine Dane',
        skills: ['Kathak', 'Folk dance'],
        categories: ['dancer'],
      },
      { id: 'b', skills: ['kathak', 'Kathakali'], categories: ['dancer'], gender: 'male' },
      { id: 'c', skills: ['Kathak'] },
    );
  });

  test('offer artists, skills and cities', async () => {
    const found = await suggest('KATH');
    expect(found.artists.map(({ id }) => id)).toEqual(['a']);
    expect(found.skills).toEqual([
      { value: 'Kathak', count: 3 },
      { value: 'Kathakali', count: 1 },
    ]);
    expect(found.cities[0].name).toBe('Kathmandu');
  });

  test('count within the current filters', async () => {
    expect(await suggest('dan', { gender: 'female' })).toMatchObject({
      categories: [{ value: 'dancer', count: 1 }],
      skills: [{ value: 'Folk dance', count: 1 }],
    });
  });

  test('correct a misspelling, but not a category', async () => {
    expect((await suggest('kathek')).corrections).toEqual([{ from: 'kathek', to: 'kathak' }]);
    expect((await suggest('dancer')).corrections).toEqual([]);
  });

  test('are empty for no text', async () => {
    expect(Object.values(await suggest(' ')).flat()).toEqual([]);
  });
});

test('an artist whom the index has not yet dropped leaves no gap in the page or the total', async () => {
  const added = (await api.addArtists(...Array(25).fill({}))).toSorted();
  // Logged without a notification, so only reading the page can reveal the change.
  await api.db.transaction(async (tx) => {
    await tx.execute(sql`set local session_replication_role = replica`);
    await tx.execute(sql`update artists set visible = false where id = ${added[0]}`);
    await tx.execute(sql`insert into changes (topic, ref_id) values ('artist', ${added[0]})`);
  });
  const [{ items, total }, { artists }] = await Promise.all([search(), suggest('asha')]);
  expect([total, items.map(({ id }) => id)]).toEqual([24, added.slice(1, 21)]);
  expect(artists.map(({ id }) => id)).not.toContain(added[0]);
});
