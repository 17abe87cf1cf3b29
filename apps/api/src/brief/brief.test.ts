import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { categories } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { ARTISTS, BRIEFS, summarise } from './briefs.fixture';

const api = await apiForFile();
const recruiter = await api.signUp({ profile: false });
await api.addArtists(...ARTISTS);

const interpret = (text) => recruiter.get(`/artists/interpret?${new URLSearchParams({ text })}`);
const read = async (text) => (await interpret(text)).body;
const search = (params) => recruiter.get(`/artists?${new URLSearchParams(params)}`);

describe.each(Object.entries(BRIEFS))('%s', (_kind, briefs) => {
  test.each(briefs)('%s', async (text, meaning) => {
    expect(summarise(await read(text))).toBe(meaning);
  });
});

test('a head count brings in nobody whose age the next could be', async () => {
  const text = '1. TARA - female, 20-25\n2. DANCERS (4 needed) - any gender, 20-30';
  const { roles } = (await recruiter.post('/breakdowns/read', { text })).body;
  expect(roles[1].params).toMatchObject({ ageMin: 20, ageMax: 30 });
});

test('a full reading carries the city behind its point', async () => {
  expect(await read('female kathak dancer 20-30 near Pune, speaks Marathi')).toMatchObject({
    params: {
      category: 'dancer',
      gender: 'female',
      skills: 'kathak',
      ageMin: 20,
      ageMax: 30,
      lang: 'mr',
      lat: 18.51957,
      lng: 73.85535,
      radiusKm: 50,
    },
    place: {
      name: 'Pune',
      region: 'Maharashtra',
      country: 'India',
      geo: { lat: 18.51957, lng: 73.85535 },
      timeZone: 'Asia/Kolkata',
    },
    nearMeKm: null,
    ignored: [],
    corrections: [],
  });
});

test.each([
  ['dancer for a shampoo advert', ['for a shampoo advert']],
  ['Looking for a tall model, no tattoos', ['Looking for a tall', 'no tattoos']],
  ['singer in Mumbai or Pune', []],
  ['kathak or ballet dancer', []],
  ['actor in Kerala', ['in Kerala']],
  ['actor within 20 km of Atlantisville', ['within 20 km of Atlantisville']],
  ['an actor who is 30 and speaks Hindi', []],
])('what is not used is shown: %s', async (text, ignored) => {
  expect((await read(text)).ignored).toEqual(ignored);
});

test('corrections are reported', async () => {
  expect((await read('Kathk dancr in Hydrabad')).corrections).toEqual([
    { from: 'dancr', to: 'dancer' },
    { from: 'Hydrabad', to: 'Hyderabad' },
    { from: 'Kathk', to: 'kathak' },
  ]);
});

test('words about the production do not hide the artists', async () => {
  const { params } = await read('dancer for a music video');
  const dancers = ARTISTS.filter((artist) => artist.categories?.includes('dancer'));
  expect((await search(params)).body.total).toBe(dancers.length);
});

test("a hidden artist's name and skills are unknown words", async () => {
  const { params, corrections } = await read('actor, zephyrine, stiltwalkin, stiltwalking');
  expect([params, corrections]).toEqual([{ category: 'actor' }, []]);
});

test("an operator's own category is understood", async () => {
  await api.db.insert(categories).values({ id: 'puppeteer', name: 'Puppeteers', order: 19 });
  await search({ category: 'puppeteer' });
  expect(summarise(await read('female puppeteers'))).toBe('puppeteer · female');
});

test('a brief that is too long is refused with its limit', async () => {
  const { status, body } = await interpret('dancer '.repeat(800));
  expect([status, body.message]).toEqual([422, 'Use at most 5,000 characters.']);
});

test('any jumble of words from briefs gives a search that runs', async () => {
  const words = Object.values(BRIEFS).flatMap((briefs) =>
    briefs.flatMap(([text]) => text.split(' ')),
  );
  const word = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...words, 'constructor', '__proto__', '""', '1e308') },
    fc.nat(400).map(String),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { maxLength: 40, size: 'max' }), async (jumble) => {
      const { status, body } = await interpret(jumble.join(' '));
      expect(status).toBe(200);
      expect((await search(body.params)).status).toBe(200);
    }),
    { seed: 3, numRuns: 300 },
  );
});
