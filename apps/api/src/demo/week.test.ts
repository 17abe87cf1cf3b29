import { expect, test } from 'vitest';
import { CRAFTS } from './artists/crafts';
import { apiForFile } from '../testing/api-for-file';
import {
  artistActions,
  askArtist,
  aSlot,
  hoursFromNow,
  inviteArtist,
  messageArtist,
  proposeSlot,
  publishCall,
} from '../testing/workflow';
import { APOLOGY, REACTIONS } from './casting/replies';
import { simulateArtists } from './simulator';
import { seedDemoWeek } from './week';

const api = await apiForFile();
const me = await api.signUp();
const get = async (path) => (await me.get(path)).body;
const DAY = 86_400_000;

const people = CRAFTS.flatMap(({ id }) =>
  Array.from({ length: id === 'actor' ? 120 : 30 }, (_, place) => ({
    categories: [id],
    gender: place % 2 ? 'male' : 'female',
  })),
);
const [asha, ben, ...others] = await api.addArtists(...people);
await seedDemoWeek(api.context, me.id);
const since = new Date();

async function simulate(rounds) {
  for (let round = 0; round < rounds; round++) {
    await api.setTime(api.context.now().getTime() + 5000);
    await simulateArtists(api.context, since);
  }
}

test('the demo week has work of every kind, in the order that it happened', async () => {
  const statuses = async (path) =>
    [...new Set((await get(`${path}?pageSize=100`)).items.map(({ status }) => status))].sort();
  expect(await statuses('/calls')).toEqual(['closed', 'draft', 'published']);
  expect(await statuses('/invites')).toEqual([
    'accepted',
    'cancelled',
    'declined',
    'expired',
    'sent',
  ]);
  expect(await statuses('/slots')).toEqual(['confirmed', 'declined', 'done', 'proposed']);
  const [link] = (await get('/review-links')).items;
  expect(link.reviewers).toHaveLength(2);
  expect((await get('/pipeline?sort=votes')).items[0].votes).toHaveLength(2);
  expect(Object.values((await get('/applications')).counts)).not.toContain(0);
  expect((await get('/threads')).unread).toBe(3);
  const { stages, needs, casts } = await get('/dashboard');
  expect(Object.entries({ ...stages, ...needs.counts }).filter(([, count]) => count === 0)).toEqual(
    [],
  );
  expect(casts).toContainEqual(
    expect.objectContaining({ title: 'Monsoon Letters', cast: 1, roles: 4 }),
  );
  expect((await get('/pipeline?stage=hold')).items.flatMap(({ clashes }) => clashes)).toMatchObject(
    [{ callTitle: 'Meera, the lead' }],
  );

  const isSoon = (instant) => Date.parse(instant) - Date.now() < 3 * DAY;
  expect(
    (await get('/calls?status=published')).items.filter(({ closesAt }) => isSoon(closesAt)),
  ).toHaveLength(1);
  expect(
    (await get('/invites?status=sent')).items.filter(({ expiresAt }) => isSoon(expiresAt)),
  ).toHaveLength(1);
  const times = (await get('/notifications?pageSize=100')).items.map(({ createdAt }) => createdAt);
  expect(times).toEqual(times.toSorted().reverse());
});

test('the demo has an audition day under way', async () => {
  const now = new Date().toISOString();
  const { slots } = await get(`/dashboard/running-order?from=${now}&to=${hoursFromNow(1)}`);
  const theirs = slots.filter(({ callTitle }) => callTitle.startsWith('Anjali'));
  expect(theirs.map(({ start }) => start <= now)).toEqual([true, false, false]);
});

test('simulated artists leave the week alone', async () => {
  const before = await get('/notifications');
  await simulate(2);
  expect(await get('/notifications')).toEqual(before);
});

test('simulated artists apply, answer and reply, once', async () => {
  const call = await publishCall(me, { categoryId: 'singer', gender: 'male' });
  const invite = await inviteArtist(me, call.id, asha, { slot: aSlot() });
  const slot = await proposeSlot(me, call.id, ben);
  const { threadId } = await messageArtist(me, ben, 'Are you free tomorrow?');
  const questions = [{ text: 'Can you swim?', kind: 'yes_no' }];
  const request = await askArtist(me, (await publishCall(me)).id, asha, { questions });
  await me.post('/requests/reminders', { callId: request.callId });
  await simulate(8);

  const { items } = await get(`/applications?callId=${call.id}`);
  expect(items).toMatchObject(
    Array(6).fill({ artist: { categories: ['singer'], gender: 'male' } }),
  );
  expect((await get(`/invites/${invite.id}`)).status).toMatch(/accepted|declined/);
  expect(await get(`/requests/${request.id}`)).toMatchObject({
    answers: [expect.stringMatching(/yes|no/)],
    takes: [{ durationSec: 6 }, { durationSec: 6 }],
  });
  expect((await get(`/slots/${slot.id}`)).status).toMatch(/confirmed|declined/);
  expect((await get(`/threads/${threadId}`)).unreadForRecruiter).toBe(1);
});

test('simulated artists answer a hold, and some drop out', async () => {
  const call = await publishCall(me);
  const held = others.slice(-60);
  for (const id of held) await artistActions(api.artistApp).apply(call.id, id);
  const ids = held.map((id) => `${call.id}:${id}`);
  await me.post('/pipeline/bulk', { ids, stage: 'hold', message: 'Keep the dates?' });
  await simulate(1);

  const threads = (await get('/threads?pageSize=100')).items;
  const lastSaid = (id) => threads.find(({ artistId }) => artistId === id).lastMessage.body;
  const { items } = await get(`/pipeline?callId=${call.id}&stage=hold,declined&pageSize=100`);
  expect(items).toHaveLength(60);
  expect(new Set(items.map(({ stage, artistId }) => `${stage}: ${lastSaid(artistId)}`))).toEqual(
    new Set([`hold: ${REACTIONS.hold[0]}`, `declined: ${APOLOGY}`]),
  );
});
