import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { artists } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { anArtist, MUMBAI } from '../testing/fixtures';

const api = await apiForFile();
const recruiter = await api.signUp();

const put = (...batch: object[]) => api.artistApp.put('/artist-app/artists', { artists: batch });
const read = (id: string, query = '') =>
  recruiter.get(`/artists/${encodeURIComponent(id)}${query}`);
const rowOf = async (id: string) =>
  (await api.db.select().from(artists).where(eq(artists.id, id))).at(0);

async function written(changes: Record<string, unknown>) {
  const artist = anArtist(changes);
  expect((await put(artist)).body).toEqual({ count: 1 });
  return (await read(artist.id)).body;
}

afterEach(() => api.setTime());

describe('a profile', () => {
  test('has every public field, and neither the point nor anything extra', async () => {
    const credits = [{ title: 'Monsoon Local', role: 'Lead', year: 2024 }];
    const profile = await written({
      id: 'a/b ü?',
      heightCm: 168,
      skills: ['Kathak'],
      credits,
      phone: '9876543210',
    });
    expect(profile).toEqual({
      id: 'a/b ü?',
      stageName: 'Asha Rao',
      categories: ['actor'],
      gender: 'female',
      birthYear: 1998,
      age: new Date().getUTCFullYear() - 1998,
      heightCm: 168,
      languages: ['en'],
      skills: ['Kathak'],
      experience: 'mid',
      city: 'Mumbai',
      distanceKm: 0,
      photoUrl: null,
      photoFullUrl: null,
      portfolio: [],
      reels: [],
      hasReel: false,
      credits,
      lastActiveAt: '2026-12-01T00:00:00.000Z',
    });
    expect(JSON.stringify(await rowOf(profile.id))).not.toContain('9876543210');
  });

  test('masks contact details in all of its text', async () => {
    const profile = await written({
      stageName: 'Asha 98765 43210',
      city: 'Mumbai asha@example.com',
      skills: ['Call +91 98765 43210', 'Kathak 2019-2023'],
      credits: [{ title: 'asha@example.com', role: 'Ring 9876543210', year: 2024 }],
    });
    expect(JSON.stringify(profile)).not.toMatch(/43210|example/);
    expect(profile.skills).toEqual(['Call •••', 'Kathak 2019-2023']);
  });

  test("measures from the given point, else the business's, to the coarse point", async () => {
    const geo = { lat: 19.084321, lng: 72.875678 };
    const { id, distanceKm } = await written({ geo });
    expect(distanceKm).toBe(0);
    expect((await read(id, '?lat=19.170292&lng=72.88')).body.distanceKm).toBe(10);
    expect(await rowOf(id)).toMatchObject(geo);

    const newcomer = await api.signUp({ profile: false });
    expect((await newcomer.get(`/artists/${id}`)).body.distanceKm).toBeNull();
    expect((await read(id, '?lat=19')).body.fields).toHaveProperty('lng');
  });

  test('is no longer available once hidden or deleted', async () => {
    const [hidden, deleted] = await api.addArtists({ visible: false }, {});
    expect((await api.artistApp.delete(`/artist-app/artists/${deleted}`)).status).toBe(200);
    for (const id of [hidden, deleted, 'nobody']) {
      const { status, body } = await read(id);
      expect([status, body.message]).toEqual([404, 'Profile no longer available']);
    }
    expect((await api.artistApp.delete(`/artist-app/artists/${deleted}`)).status).toBe(404);
  });
});

describe('writing artists', () => {
  test('needs the artist key', async () => {
    expect((await recruiter.put('/artist-app/artists', { artists: [anArtist()] })).status).toBe(
      401,
    );
    expect((await recruiter.delete('/artist-app/artists/any')).status).toBe(401);
    expect((await recruiter.post('/artist-app/media')).status).toBe(401);
  });

  test('keeps absent optional fields, and clears null ones', async () => {
    const optional = {
      heightCm: 170,
      languages: ['hi'],
      skills: ['Tap'],
      credits: [{ title: 'T', role: '', year: 2020 }],
    };
    const { id, lastActiveAt } = await written(optional);
    const absent = { languages: undefined, skills: undefined, lastActiveAt: undefined };
    expect(await written({ id, city: 'Pune', ...absent })).toMatchObject({
      ...optional,
      lastActiveAt,
      city: 'Pune',
    });
    expect(await written({ id, heightCm: null, credits: null, lastActiveAt: null })).toMatchObject({
      heightCm: null,
      credits: [],
      lastActiveAt,
    });
  });

  test('applies two entries with one id in order', async () => {
    const first = anArtist({ heightCm: 170 });
    expect((await put(first, anArtist({ id: first.id, city: 'Pune' }))).body.count).toBe(1);
    expect(await rowOf(first.id)).toMatchObject({ heightCm: 170, city: 'Pune' });
  });

  test('records when an artist first became visible', async () => {
    const artist = anArtist({ visible: false });
    for (const [day, visible] of [false, true, false, true].entries()) {
      await api.setTime(`2027-03-0${day + 1}T00:00:00Z`);
      await put({ ...artist, visible });
    }
    expect((await rowOf(artist.id))?.firstVisibleAt).toBe('2027-03-02T00:00:00.000Z');
  });

  test('reads values as people spell them', async () => {
    const profile = await written({
      stageName: '  Søren\u00A0\tDíaz ',
      categories: ['Voice Artist', ' ACTORS', 'actor'],
      gender: 'Non-binary',
      experience: ' PRO',
      birthYear: '1990',
      heightCm: 172.6,
      languages: ['Hindi', 'HI', ' cantonese', ''],
      skills: [' R&B ', '', 'R&B'],
      geo: { lat: String(MUMBAI.lat), lng: String(MUMBAI.lng) },
      photoPath: '',
      visible: 'TRUE',
    });
    expect(profile).toMatchObject({
      stageName: 'Søren Díaz',
      categories: ['voice-artist', 'actor'],
      gender: 'non_binary',
      experience: 'pro',
      birthYear: 1990,
      heightCm: 173,
      languages: ['hi', 'yue'],
      skills: ['R&B'],
      distanceKm: 0,
    });
  });

  test.each([
    ['2026-12-19T20:00:00+05:30', '14:30'],
    ['2026-12-19T14:30:00', '14:30'],
    ['2026-12-19 14:30:00.000+00', '14:30'],
    ['Sat, 19 Dec 2026 14:30:00 GMT', '14:30'],
    ['December 19, 2026 2:30 PM', '14:30'],
    ['2026-12-19', '00:00'],
    ['2026/12/19', '00:00'],
    ['19 Dec 2026', '00:00'],
  ])('reads the date %s', async (lastActiveAt, time) => {
    expect((await written({ lastActiveAt })).lastActiveAt).toBe(`2026-12-19T${time}:00.000Z`);
  });

  test.each([
    ['visible', { visible: undefined }],
    ['visible', { visible: 'maybe' }],
    ['id', { id: '..' }],
    ['stageName', { stageName: ' ' }],
    ['stageName', { stageName: 'A\0' }],
    ['categories', { categories: [] }],
    ['categories', { categories: ['plumber'] }],
    ['gender', { gender: 'x' }],
    ['birthYear', { birthYear: 2099 }],
    ['birthYear', { birthYear: '' }],
    ['heightCm', { heightCm: 5.7 }],
    ['languages.1', { languages: ['en', 'Elvish'] }],
    ['skills', { skills: 'Kathak' }],
    ['geo.lat', { geo: { lat: 91, lng: 0 } }],
    ['geo.lng', { geo: { lat: 0, lng: null } }],
    ['lastActiveAt', { lastActiveAt: '01/02/2026' }],
    ['lastActiveAt', { lastActiveAt: '2026-02-30T00:00:00Z' }],
    ['lastActiveAt', { lastActiveAt: '0000-01-01T00:00:00Z' }],
    ['lastActiveAt', { lastActiveAt: '14:30:00' }],
    ['credits.0.year', { credits: [{ title: 'T', role: 'R' }] }],
  ])('a bad %s is named, and the whole batch is refused: %j', async (field, changes) => {
    const good = anArtist();
    const { status, body } = await put(good, anArtist(changes));
    expect([status, Object.keys(body.fields)]).toEqual([422, [`artists.1.${field}`]]);
    expect(await rowOf(good.id)).toBeUndefined();
  });

  test('takes 1,000 artists at a time, searchable when the call returns', async () => {
    const crowd = Array.from({ length: 1001 }, () => anArtist({ categories: ['stylist'] }));
    expect((await put(...crowd)).body.fields).toHaveProperty('artists');
    expect((await put(...crowd.slice(1))).body).toEqual({ count: 1000 });
    expect((await recruiter.get('/artists?category=stylist')).body.total).toBe(1000);
  });
});
