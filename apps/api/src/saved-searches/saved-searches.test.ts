import { MAX_SAVED_SEARCHES } from '@callboard/contract';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { artists, calls, categories } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { publishCall } from '../testing/workflow';

const api = await apiForFile();
afterEach(() => api.setTime());

test('a search is saved, renamed and deleted, without a business profile', async () => {
  const recruiter = await api.signUp({ profile: false });
  const params = { category: 'dancer', ageMin: 20, lat: 18.51957, lng: 73.85535, radiusKm: 50 };
  const saved = await recruiter.post('/saved-searches', {
    name: ' Pune ',
    params,
    placeName: 'Pune',
  });
  expect(saved.status).toBe(201);
  expect(saved.body).toMatchObject({ name: 'Pune', params, placeName: 'Pune', nearMe: false });

  const path = `/saved-searches/${saved.body.id}`;
  expect((await recruiter.patch(path, {})).body).toEqual(saved.body);
  await recruiter.patch(path, { name: 'Chorus' });
  expect((await recruiter.get('/saved-searches')).body).toEqual({
    items: [{ ...saved.body, name: 'Chorus' }],
    total: 1,
    page: 1,
    pageSize: 20,
  });

  expect((await recruiter.delete(path)).status).toBe(200);
  expect((await recruiter.get(path)).status).toBe(404);
});

test('new matches are the artists who first became visible since it was last opened', async () => {
  const recruiter = await api.signUp();
  const singer = { categories: ['singer'] };
  const setVisible = async (id, visible) => {
    await api.db.update(artists).set({ visible }).where(eq(artists.id, id));
    await api.context.search.catchUp();
  };
  await api.setTime('2027-03-01T10:00:00Z');
  const [known, unveiled] = await api.addArtists(singer, { ...singer, visible: false });
  const { body } = await recruiter.post('/saved-searches', {
    name: 'Singers',
    params: { category: 'singer' },
  });
  const path = `/saved-searches/${body.id}`;
  const newMatches = async () => (await recruiter.get(path)).body.newMatches;
  expect(body.newMatches).toBe(0);

  await api.setTime('2027-03-01T10:00:00.001Z');
  const [joined] = await api.addArtists(singer, { categories: ['model'] });
  expect(await newMatches()).toBe(1);
  await setVisible(unveiled, true);
  expect(await newMatches()).toBe(2);
  const since = `/artists?category=singer&newSince=${body.lastOpenedAt}`;
  const marked = (await recruiter.get(since)).body;
  expect([marked.total, marked.newTotal]).toEqual([3, 2]);
  expect(marked.items.filter(({ isNew }) => !isNew)).toMatchObject([{ id: known }]);
  const listed = (await recruiter.get(`${since}&newOnly=true`)).body;
  expect(listed.items.map(({ id }) => id)).toEqual([joined, unveiled].sort());
  await setVisible(known, false);
  await setVisible(known, true);
  expect(await newMatches()).toBe(2);
  await setVisible(joined, false);
  expect((await recruiter.patch(path, { name: 'Voices' })).body.newMatches).toBe(1);
  expect((await recruiter.patch(path, { opened: true })).body.newMatches).toBe(0);
});

test('a search keeps its role and its places, and outlives the role', async () => {
  const [recruiter, stranger] = [await api.signUp(), await api.signUp()];
  const call = await publishCall(recruiter, { deadline: '2099-01-01' });
  const params = {
    near: '18.52,73.86',
    radiusKm: 50,
    skills: 'kathak|odissi -ballet',
    tag: 'Tall',
  };
  const input = { name: 'Lead', params, nearNames: ['Pune'], callId: call.id };
  const { body } = await recruiter.post('/saved-searches', input);
  expect(body).toMatchObject(input);
  expect((await stranger.post('/saved-searches', input)).status).toBe(404);

  await api.db.update(calls).set({ status: 'closed' }).where(eq(calls.id, call.id));
  await api.db.delete(calls).where(eq(calls.id, call.id));
  expect((await recruiter.get(`/saved-searches/${body.id}`)).body).toEqual({
    ...body,
    callId: null,
  });
});

test("a device's point is kept to about a kilometre", async () => {
  const recruiter = await api.signUp();
  const { body } = await recruiter.post('/saved-searches', {
    name: 'Near me',
    params: { lat: 19.123456, lng: 72.876543, radiusKm: 10 },
    nearMe: true,
  });
  expect(body.params).toEqual({ lat: 19.12, lng: 72.88, radiusKm: 10 });
});

test.each([{ ageMin: 30, ageMax: 20 }, { lat: 19 }, { sort: 'distance' }, { category: 'wizard' }])(
  'a search that could not run is not saved: %o',
  async (params) => {
    const recruiter = await api.signUp({ profile: false });
    expect((await recruiter.post('/saved-searches', { name: 'Odd', params })).status).toBe(422);
  },
);

test('a search whose category was removed stays in the list', async () => {
  const recruiter = await api.signUp();
  await api.db.insert(categories).values({ id: 'mime', name: 'Mimes', order: 19 });
  await recruiter.post('/saved-searches', { name: 'Mimes', params: { category: 'mime' } });
  await api.db.delete(categories).where(eq(categories.id, 'mime'));
  const { body } = await recruiter.get('/saved-searches');
  expect(body.items).toMatchObject([{ name: 'Mimes', newMatches: 0 }]);
});

test('simultaneous saves stop at the limit', async () => {
  const recruiter = await api.signUp();
  const replies = await Promise.all(
    Array.from({ length: MAX_SAVED_SEARCHES + 5 }, (_, n) =>
      recruiter.post('/saved-searches', { name: `Search ${n}`, params: {} }),
    ),
  );
  const refusals = replies.filter(({ status }) => status !== 201);
  expect(refusals.map(({ body }) => body.code)).toEqual(Array(5).fill('too_many_saved_searches'));
  const { body } = await recruiter.get('/saved-searches?page=3');
  expect([body.total, body.items.length]).toEqual([MAX_SAVED_SEARCHES, 10]);
});
