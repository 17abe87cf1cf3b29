import { describe, expect, test } from 'vitest';
import { apiForFile } from '../testing/api-for-file';
import { cityNamed, findCities, nearestCity, timeZoneAt } from './cities';
import { EVERYDAY_NAMES, RENAMED } from './city-corrections';
import { everydayLanguages, languageCode, languageName } from './languages';

const api = await apiForFile();
const recruiter = await api.signUp({ profile: false });

describe('cities', () => {
  test.each([
    ['Bangalore', 'Bengaluru', 'India'],
    ['bombay', 'Mumbai', 'India'],
    ['Munchen', 'Munich', 'Germany'],
    ['MÜNCHEN', 'Munich', 'Germany'],
    ['NYC', 'New York City', 'United States'],
    ['Gurgaon', 'Gurugram', 'India'],
    ['gurugram', 'Gurugram', 'India'],
    ['Allahabad', 'Prayagraj', 'India'],
    ['Kochi', 'Kochi', 'India'],
    ['  sao   paulo ', 'São Paulo', 'Brazil'],
    ['lodz', 'Łódź', 'Poland'],
    ['saint louis', 'St. Louis', 'United States'],
    ['मुंबई', 'Mumbai', 'India'],
    ['ban', 'Bengaluru', 'India'],
    ['York', 'York', 'United Kingdom'],
    ['London', 'London', 'United Kingdom'],
    ['london ontario', 'London', 'Canada'],
    ['Hyderabad, Pak', 'Hyderabad', 'Pakistan'],
    ['Cambridge, MA', 'Cambridge', 'United States'],
    ['Pune, Maharashtra, India', 'Pune', 'India'],
  ])('%s finds %s, %s first', (text, name, country) => {
    expect(findCities(text, 1).items).toMatchObject([{ name, country }]);
  });

  test.each(['', ' , ', '%', 'zzzzqq', 'Pune, France'])('"%s" finds none', (text) => {
    expect(findCities(text, 5)).toEqual({ items: [], total: 0 });
  });

  test('every correction applies to a city in the list', () => {
    const renamed = Object.entries(RENAMED).map(([id, name]) => [id, [name]]);
    for (const [id, names] of [...renamed, ...Object.entries(EVERYDAY_NAMES)]) {
      const [country, listed] = [id.slice(0, 2), id.slice(3)];
      const { city } = cityNamed(listed, country);
      for (const name of names) expect(cityNamed(name)).toMatchObject({ city, isOwnName: true });
    }
  });

  test('namesakes are told apart by region and country', async () => {
    const { body } = await recruiter.get('/cities?q=Hyderabad');
    expect(body.items).toMatchObject([
      { name: 'Hyderabad', region: 'Telangana', country: 'India', timeZone: 'Asia/Kolkata' },
      { name: 'Hyderabad', region: 'Sindh', country: 'Pakistan', timeZone: 'Asia/Karachi' },
    ]);
  });

  test('matches come in pages', async () => {
    const { body } = await recruiter.get('/cities?q=san&page=2&pageSize=5');
    const { items, total } = findCities('san', 10);
    expect(body).toEqual({ items: items.slice(5), total, page: 2, pageSize: 5 });
  });

  test('a point takes the name of the nearest city', async () => {
    expect((await recruiter.get('/cities/nearest?lat=19.08&lng=72.88')).body.name).toBe('Mumbai');
    expect((await recruiter.get('/cities/nearest?lat=19.08')).status).toBe(422);
    expect(nearestCity({ lat: -16.8, lng: -179.95 }).country).toBe('Fiji');
  });

  test.each([
    ['Mumbai', 19.08, 72.88, 'Asia/Kolkata'],
    ['El Paso, across a river from Mexico', 31.77, -106.48, 'America/Denver'],
    ['Tui, a Spanish town facing Portugal', 42.05, -8.644, 'Europe/Madrid'],
    ['Valença, the Portuguese town facing it', 42.024, -8.635, 'Europe/Lisbon'],
  ])('the time zone of %s', (_place, lat, lng, zone) => {
    expect(timeZoneAt({ lat, lng })).toBe(zone);
  });
});

describe('languages', () => {
  test.each([
    ['hi', 'hi', 'Hindi'],
    [' HINDI ', 'hi', 'Hindi'],
    ['hin', 'hi', 'Hindi'],
    ['en.', 'en', 'English'],
    ['bhojpuri', 'bho', 'Bhojpuri'],
    ['Cantonese', 'yue', 'Cantonese'],
    ['Mandarin', 'zh', 'Chinese (Mandarin)'],
    ['American Sign Language', 'ase', 'American Sign Language'],
    ['ASL', 'ase', 'American Sign Language'],
    ['Oriya', 'or', 'Odia'],
    ['Bangla', 'bn', 'Bengali'],
    ['ger', 'de', 'German'],
    ['ga', 'ga', 'Irish'],
    ['Kodava', 'kfa', 'Kodava'],
    ['pt-BR', 'pt', 'Portuguese'],
    ['en_US.UTF-8', 'en', 'English'],
    ['es-419', 'es', 'Spanish'],
    ['zh-Hant-TW', 'zh', 'Chinese (Mandarin)'],
    ['zh-yue', 'yue', 'Cantonese'],
    ['zh-min-nan', 'nan', 'Hokkien (Taiwanese)'],
    ['sgn-GB', 'bfi', 'British Sign Language'],
    ['iw-IL', 'he', 'Hebrew'],
    ['Taiwanese', 'nan', 'Hokkien (Taiwanese)'],
    ['Taiwanese Mandarin', 'zh', 'Chinese (Mandarin)'],
    ['Brazilian Portuguese', 'pt', 'Portuguese'],
    ['French (Canada)', 'fr', 'French'],
    ['Chinese (Cantonese)', 'yue', 'Cantonese'],
    ['Swiss German', 'gsw', 'Swiss German'],
    ['isiZulu', 'zu', 'Zulu'],
  ])('%s is %s, shown as %s', (typed, code, name) => {
    expect([languageCode(typed), languageName(code)]).toEqual([code, name]);
  });

  test.each([
    '',
    'xx',
    'Elvish',
    'constructor',
    'und',
    'hi-en',
    'Hindi English',
    'Pig Latin',
    'xx-US',
  ])('"%s" is no language', (typed) => {
    expect(languageCode(typed)).toBeUndefined();
  });

  test('each listed language is found by its own code', () => {
    const codes = everydayLanguages().map(({ code }) => code);
    expect(codes.map((code) => languageCode(code))).toEqual(codes);
  });

  test('one reply lists them all, each name once', async () => {
    const { body } = await recruiter.get('/languages');
    expect(body.items).toContainEqual({ code: 'yue', name: 'Cantonese' });
    expect(new Set(body.items.map(({ name }) => name)).size).toBe(body.total);
  });
});

test('categories come in their order', async () => {
  const { body } = await recruiter.get('/categories');
  expect(body.total).toBe(18);
  expect(body.items[0]).toEqual({ id: 'actor', name: 'Actors', order: 1 });
});
