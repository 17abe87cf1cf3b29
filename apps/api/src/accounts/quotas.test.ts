import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { recruiters } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { artistActions, aSlot, inviteArtist, publishCall } from '../testing/workflow';
import { startCardQuota } from './card-quota';

const api = await apiForFile({
  CARDS_PER_DAY: '450',
  NEW_CONTACTS_PER_DAY: '50',
  RATE_LIMIT_PER_MINUTE: '100',
});
const EVENING = Date.parse('2031-05-05T19:00:00Z');
const MIDNIGHT = '2031-05-06T00:00:00.000Z';
beforeEach(() => api.setTime(EVENING));

const artistIds = await api.addArtists(
  ...Array.from({ length: 100 }, () => ({ stageName: 'Meera Rao' })),
);
const confirm = ({ id }) =>
  api.db.update(recruiters).set({ emailConfirmed: true }).where(eq(recruiters.id, id));

describe('cards', () => {
  test('results, suggestions and profiles count, and the refusal says what and until when', async () => {
    const recruiter = await api.signUp();
    const read = async (path) => (await recruiter.get(path)).status;
    expect([await read('/artists'), await read('/artists?page=2')]).toEqual([200, 200]);
    expect((await recruiter.get('/artists?page=3')).body).toEqual({
      code: 'quota_reached',
      quota: 'cards',
      resetsAt: MIDNIGHT,
      message:
        "This would pass today's limit of 45 search results and profiles, with 5 left. It resets in 5 hours. " +
        'Confirm your e-mail address in Settings for ten times more.',
    });
    expect(await read('/artists/suggest?text=meera')).toBe(200);
    expect(await read(`/artists/${artistIds[0]}`)).toBe(429);
    expect((await (await api.signUp()).get('/artists')).status).toBe(200);

    await api.setTime(MIDNIGHT);
    expect([await read('/artists'), await read('/artists'), await read('/artists')]).toEqual([
      200, 200, 429,
    ]);
    await confirm(recruiter);
    expect(await read('/artists')).toBe(200);
  });

  test('naming an artist by id counts as reading their card, until there is a record', async () => {
    const recruiter = await api.signUp();
    const { id: callId, projectId } = await publishCall(recruiter, { deadline: '2031-06-01' });
    const [applicant, written, stranger, ...guessed] = artistIds;
    await artistActions(api.artistApp).apply(callId, applicant);
    const shortlist = (artistIds) => recruiter.post('/shortlist/bulk', { projectId, artistIds });
    expect((await shortlist(guessed.slice(0, 46))).body.quota).toBe('cards');
    expect((await recruiter.get('/shortlist')).body.total).toBe(0);
    expect((await shortlist([...guessed.slice(0, 44), 'nobody'])).status).toBe(200);
    expect((await recruiter.post('/threads', { artistId: written })).body.artist.id).toBe(written);

    for (const [path, body] of [
      ['/threads', { artistId: stranger }],
      ['/shortlist', { projectId, artistId: stranger }],
      ['/invites', { callId, artistId: stranger }],
      ['/tags/bulk', { artistIds: [stranger], addTags: ['Guess'] }],
    ]) {
      expect((await recruiter.post(path, body)).body.quota, path).toBe('cards');
    }
    const known = { artistIds: [applicant, written, guessed[0]], body: 'Hi' };
    expect((await recruiter.post('/messages/bulk', known)).status).toBe(200);
    expect((await recruiter.post('/dashboard/history', { artistIds: [stranger] })).status).toBe(
      200,
    );
  });

  const process = (cardsPerDay) =>
    startCardQuota({ ...api.context, settings: { ...api.context.settings, cardsPerDay } });

  async function pagesUntilRefused(quota, id) {
    for (let pages = 0; ; pages++) {
      try {
        await quota.spend(id, 20);
      } catch (error) {
        expect(error.code).toBe('quota_reached');
        return pages;
      }
    }
  }

  test('processes share one allowance, and a restart neither adds to it nor loses any', async () => {
    const { id } = await api.signUp();
    const stopped = process(20_000);
    await stopped.spend(id, 20);
    await stopped.stop();

    const running = [process(20_000), process(20_000), process(20_000)];
    const pages = await Promise.all(
      [...running, ...running].map((each) => pagesUntilRefused(each, id)),
    );
    await Promise.all(running.map((each) => each.stop()));
    pages.push(await pagesUntilRefused(process(20_000), id));
    expect(1 + pages.reduce((sum, count) => sum + count)).toBe(2000 / 20);
  });

  test('after the first, a search waits for no lease', async () => {
    const { id, get } = await api.signUp();
    const quota = process(100_000);
    await quota.spend(id, 20);
    for (let search = 0; search < 50; search++) {
      expect(quota.spend(id, 20)).toBeUndefined();
      await get('/health');
    }
    await quota.stop();
  });
});

describe('new contacts', () => {
  const message = (recruiter, ids) =>
    recruiter.post('/messages/bulk', { artistIds: ids, body: 'Hi' });

  test('an artist counts once by whichever route, and an applicant never', async () => {
    const recruiter = await api.signUp();
    const { id: callId, projectId } = await publishCall(recruiter, { deadline: '2031-06-01' });
    const [applicant, invited, scheduled, ...others] = artistIds;
    await artistActions(api.artistApp).apply(callId, applicant);
    await inviteArtist(recruiter, callId, invited);
    await recruiter.post('/slots', { callId, artistId: scheduled, ...aSlot({ start: MIDNIGHT }) });

    expect((await message(recruiter, others.slice(0, 4))).body).toMatchObject({
      quota: 'new_contacts',
      resetsAt: MIDNIGHT,
      message: expect.stringContaining(
        'limit of 5 new contacts, with 3 left. It resets in 5 hours.',
      ),
    });
    expect((await recruiter.get('/threads')).body.total).toBe(0);
    expect((await message(recruiter, [applicant, ...others.slice(0, 3)])).status).toBe(200);

    await recruiter.patch(`/calls/${callId}`, { status: 'closed' });
    expect((await recruiter.delete(`/projects/${projectId}`)).status).toBe(200);
    expect((await message(recruiter, [applicant, invited, scheduled])).status).toBe(200);
    expect((await message(recruiter, [others[3]])).status).toBe(429);
    await api.setTime(MIDNIGHT);
    expect((await message(recruiter, others.slice(3, 8))).status).toBe(200);
  });

  test('simultaneous requests cannot pass it, and confirming lifts it tenfold', async () => {
    const recruiter = await api.signUp();
    const replies = await Promise.all(artistIds.slice(0, 12).map((id) => message(recruiter, [id])));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(5);
    await confirm(recruiter);
    expect((await message(recruiter, artistIds.slice(0, 51))).status).toBe(429);
    expect((await message(recruiter, artistIds.slice(0, 50))).status).toBe(200);
  });
});

test('bulk routes are limited by their artists, so the same ones cannot be flooded', async () => {
  const recruiter = await api.signUp();
  await confirm(recruiter);
  const batch = { artistIds: artistIds.slice(0, 50), body: 'Hi' };
  const send = async () => (await recruiter.post('/messages/bulk', batch)).status;
  for (const status of [200, 200, 200, 200, 429]) expect(await send()).toBe(status);
  expect((await recruiter.get('/messages')).body.total).toBe(200);
  await api.setTime(EVENING + 60_000);
  expect(await send()).toBe(200);
});
