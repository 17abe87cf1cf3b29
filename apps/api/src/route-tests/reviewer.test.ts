import { expect, test } from 'vitest';
import { apiForFile } from '../testing/api-for-file';
import { apiClient } from '../testing/client';
import { statusOf, upload } from '../testing/media-files';
import { reviewerAt, shareCandidates } from '../testing/review-links';
import { artistActions, publishCall } from '../testing/workflow';
import { apiWithOperations } from './operations';
import { requestFor, send } from './requests';
import { openStudio } from './studio';

const { api, operations } = await apiWithOperations();
const forReviewers = operations.filter(({ access }) => access === 'reviewer');

test("a link's token opens only these routes", async () => {
  expect(forReviewers.map(({ name }) => name).sort()).toEqual([
    'GET /review/:token',
    'GET /review/:token/files/:name',
    'POST /review/:token/visits',
    'POST /review/:token/votes',
  ]);
  const studio = await openStudio(api);
  for (const operation of operations.filter(({ access }) => access === 'recruiter')) {
    const request = requestFor(operation, studio, 'required');
    const { status } = await send(api, operation, request, studio.ids.reviewToken);
    expect.soft(status, operation.name).toBe(401);
  }
});

test('each of them names no record, needs the token, and ends with the link', async () => {
  const studio = await openStudio(api);
  const { reviewToken, sharedId, ...ids } = studio.ids;
  const { path } = await upload(api.artistApp, '/artist-app/media');
  await api.db.execute(`update artists set photo_path = '${path}' where id = '${studio.artistId}'`);
  const [{ photoUrl }] = await reviewerAt(api.anonymous, reviewToken).candidates();
  const tryAll = (id) =>
    Promise.all(
      forReviewers.map((each) => {
        const operation = { ...each, path: each.path.replace(':name', photoUrl.split('/').at(-1)) };
        const request = requestFor(operation, studio, 'all', { id, candidateId: sharedId });
        return send(api, operation, request, studio.recruiter.token);
      }),
    );
  const statuses = async (id) => [...new Set((await tryAll(id)).map(({ status }) => status))];

  expect(await statuses(reviewToken)).toEqual([200]);
  const shown = (await tryAll(reviewToken)).map(({ text }) => text).join();
  const secrets = [...Object.values(ids), studio.artistId, path];
  expect(secrets.filter((secret) => shown.includes(secret))).toEqual([]);
  for (const wrong of ['0'.repeat(40), ids.reviewLinkId]) {
    expect(await statuses(wrong)).toEqual([404]);
  }
  await studio.recruiter.delete(`/review-links/${ids.reviewLinkId}`);
  expect(await statuses(reviewToken)).toEqual([404]);
});

const limited = await apiForFile({
  RATE_LIMIT_PER_MINUTE: '20',
  CARDS_PER_DAY: '30',
  PUBLIC_URL: 'https://casting.example',
});

test('sharing spends the card quota, and a reviewer is rate-limited', async () => {
  const me = await limited.signUp();
  const call = await publishCall(me);
  const artistIds = await limited.addArtists({}, {});
  for (const id of artistIds) await artistActions(limited.artistApp).apply(call.id, id);
  const pipelineIds = artistIds.map((id) => `${call.id}:${id}`);

  // An unconfirmed account has a tenth of the quota: three cards.
  const { token, url } = await shareCandidates(me, pipelineIds);
  expect(url).toBe(`https://casting.example/review/${token}`);
  const again = await me.post('/review-links', { title: 'Again', pipelineIds });
  expect(again.body).toMatchObject({ code: 'quota_reached', quota: 'cards' });

  const page = `/review/${token}`;
  for (const client of [limited.anonymous, apiClient(limited.origin)]) {
    const replies = await Promise.all(Array.from({ length: 21 }, () => client.get(page)));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 429]));
  }
  expect(await statusOf(`${limited.url}${page}/files/none`)).toBe(404);
});
