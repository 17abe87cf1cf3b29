import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { recruiters } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { startCardQuota } from './card-quota';

const api = await apiForFile({ CARDS_PER_DAY: '450', RATE_LIMIT_PER_MINUTE: '100' });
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

test('bulk routes are limited by their artists, so the same hundred cannot be flooded', async () => {
  const recruiter = await api.signUp();
  const send = async () =>
    (await recruiter.post('/messages/bulk', { artistIds, body: 'Hi' })).status;
  expect([await send(), await send(), await send()]).toEqual([200, 200, 429]);
  expect((await recruiter.get('/messages')).body.total).toBe(200);
  await api.setTime(EVENING + 60_000);
  expect(await send()).toBe(200);
});
