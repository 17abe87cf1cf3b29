import { afterEach, describe, expect, test } from 'vitest';
import { apiForFile } from '../../testing/api-for-file';
import { PROFILE } from '../../testing/fixtures';
import { A_PDF, asForm, download, statusOf, storedFiles, upload } from '../../testing/media-files';
import {
  artistActions,
  askArtist,
  hoursFromNow,
  publishCall,
  uploadTake,
} from '../../testing/workflow';
import { contactedArtistIds } from '../contacted';
import { readTakes } from './takes';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
afterEach(() => api.setTime());

const QUESTIONS = [
  { text: 'Can you ride?', kind: 'yes_no' },
  { text: 'Any conflicts?', kind: 'text' },
];
const ASKING = { wantsTape: false, questions: QUESTIONS };

async function setUp(role = {}) {
  const me = await api.signUp();
  const { id: callId, projectId } = await publishCall(me, role);
  const [asha, bela] = await api.addArtists({ stageName: 'Asha Rao' }, { stageName: 'Bela Sen' });
  const ask = (artistIds, changes = {}) =>
    me.post('/requests/bulk', {
      callId,
      artistIds,
      dueAt: hoursFromNow(48),
      ...ASKING,
      ...changes,
    });
  const rowOf = async (artistId) => (await me.get(`/pipeline/${callId}:${artistId}`)).body;
  return { me, callId, projectId, asha, bela, ask, rowOf };
}

const inboxOf = async (id) => (await api.artistApp.get(`/artist-app/artists/${id}/inbox`)).body;
const respond = (id, body) =>
  api.artistApp.patch(`/artist-app/requests/${id}`, { status: 'answered', ...body });
const feedOf = async (artistId) =>
  (await api.artistApp.get('/artist-app/events')).body.items
    .filter((item) => item.artistId === artistId)
    .map(({ kind }) => kind);

test('asking invites; an answer accepts, is masked, notifies and waits in Needs you', async () => {
  const { me, callId, asha, bela, ask, rowOf } = await setUp({ listed: false, payNote: 'Paid' });
  const sent = await ask([asha, 'nobody', bela], { instructions: 'Hi {name}, for {role}.' });
  expect(sent.body.results.map(({ code }) => code)).toEqual([undefined, 'not_found', undefined]);
  expect(await rowOf(asha)).toMatchObject({ stage: 'invited', openRequests: 1 });
  expect((await contactedArtistIds(api.db, me.id, callId)).sort()).toEqual([asha, bela].sort());
  await artist.apply(callId, bela);

  const [request] = (await inboxOf(asha)).requests;
  expect(request).toMatchObject({
    status: 'sent',
    instructions: 'Hi Asha Rao, for Lead actor.',
    questions: QUESTIONS,
    companyName: PROFILE.companyName,
    role: { payNote: 'Paid' },
  });
  await artist.answerRequest(request.id, { answers: [true, 'Ring 98200 12345'] });
  const { items, counts } = (await me.get(`/requests?callId=${callId}`)).body;
  expect(counts).toEqual({ sent: 1, answered: 1, declined: 0, cancelled: 0 });
  expect(items[0]).toMatchObject({ id: request.id, late: false, seen: false });
  expect(items[0].answers).toEqual(['yes', expect.stringMatching(/^Ring \D+$/)]);
  expect(await rowOf(asha)).toMatchObject({ stage: 'accepted', answeredRequests: 1 });
  expect((await me.get('/pipeline?answered=true')).body.items).toMatchObject([{ artistId: asha }]);
  expect((await me.get('/notifications')).body.items[0]).toMatchObject({
    text: 'Asha Rao answered your questions for Lead actor',
    refType: 'request',
    refId: request.id,
  });

  const needs = async () => (await me.get('/dashboard')).body.needs.items;
  expect(await needs()).toMatchObject([{ kind: 'new_answers', refId: callId, count: 1 }, {}]);
  await me.patch('/requests', { requestIds: items.map(({ id }) => id), seen: true });
  expect(await needs()).toMatchObject([{ kind: 'new_applications' }]);
  // Looking at the list before Bela answered has not seen her answer.
  await artist.answerRequest(items[1].id, { answers: ['No', ''] });
  expect((await needs())[0]).toMatchObject({ kind: 'new_answers', count: 1 });
});

test('after closing, only candidates are asked, and a late answer is taken and marked', async () => {
  const { me, callId, asha, bela, ask } = await setUp();
  await artist.apply(callId, asha);
  await me.patch(`/calls/${callId}`, { status: 'closed' });
  const codes = async () => (await ask([asha, bela])).body.results.map(({ code }) => code);
  expect(await codes()).toEqual([undefined, 'call_closed']);
  expect(await codes()).toEqual(['already_asked', 'call_closed']);

  await api.setTime(hoursFromNow(49));
  const [{ id }] = (await inboxOf(asha)).requests;
  await artist.answerRequest(id, { answers: ['no', 'None'] });
  expect((await me.get(`/requests/${id}`)).body).toMatchObject({ status: 'answered', late: true });
});

test('wrong input names its field, and an answer is final', async () => {
  const { me, callId, asha, bela, ask } = await setUp();
  const logo = await upload(me, '/media');
  const theirs = await upload(await api.signUp(), '/media', A_PDF);
  const wrongAsks = [
    ['questions', { questions: [] }],
    ['questions', { questions: Array(11).fill(QUESTIONS[0]) }],
    ['dueAt', { dueAt: hoursFromNow(-1) }],
    ['sidesPath', { sidesPath: logo.path }],
    ['sidesPath', { sidesPath: theirs.path }],
  ];
  for (const [field, changes] of wrongAsks)
    expect(Object.keys((await ask([asha], changes)).body.fields)).toEqual([field]);
  const tooLarge = Buffer.concat([A_PDF, Buffer.alloc(20 * 1024 * 1024)]);
  expect((await me.post('/media', asForm(tooLarge))).status).toBe(413);
  const { path: logoPath } = await upload(me, '/media', A_PDF);
  expect((await me.put('/me/profile', { ...PROFILE, logoPath })).status).toBe(422);

  const tape = await askArtist(me, callId, bela, { questions: QUESTIONS });
  const answers = ['yes', ''];
  const photo = await upload(api.artistApp, '/artist-app/media');
  const wrongAnswers = [
    ['answers', { answers: ['yes'] }],
    ['answers.0', { answers: ['perhaps', ''] }],
    ['takes', { answers }],
    ['takes', { answers, takes: [photo] }],
  ];
  for (const [field, body] of wrongAnswers)
    expect(Object.keys((await respond(tape.id, body)).body.fields)).toEqual([field]);

  const { id } = await askArtist(me, callId, asha, ASKING);
  await artist.answerRequest(id, { answers });
  expect((await respond(id, { answers })).status).toBe(200);
  expect((await respond(id, { answers: ['no', ''] })).body.code).toBe('request_answered');
  expect((await me.get('/notifications')).body.total).toBe(1);
});

test('a reminder reaches only those who have not answered, at most hourly', async () => {
  await api.setTime('2027-02-01T06:30:00Z');
  const { me, callId, asha, bela, ask } = await setUp({ deadline: '2027-03-01' });
  await ask([asha, bela], { dueAt: '2027-02-03T12:30:00Z' });
  await artist.answerRequest((await inboxOf(asha)).requests[0].id, { answers: ['yes', ''] });
  const remind = async () => (await me.post('/requests/reminders', { callId })).body.reminded;
  expect([await remind(), await remind()]).toEqual([1, 0]);
  expect((await inboxOf(asha)).messages).toEqual([]);
  expect((await inboxOf(bela)).messages).toMatchObject([
    {
      body: 'A reminder to send your answers for Lead actor, due Wed 3 Feb 2027 at 18:00 (Mumbai time).',
    },
  ]);
  await me.patch(`/pipeline/${callId}:${bela}`, { stage: 'rejected' });
  expect(await feedOf(bela)).toEqual([
    'requested',
    'request_reminded',
    'message_sent',
    'request_cancelled',
  ]);
});

describe('sides and takes', () => {
  async function withTape() {
    const studio = await setUp();
    const { me, callId, asha } = studio;
    const sides = await upload(me, '/media', A_PDF);
    const { id } = await askArtist(me, callId, asha, { sidesPath: sides.path });
    const path = await uploadTake(api.artistApp);
    await artist.answerRequest(id, { takes: [{ path }], note: 'Two readings' });
    const read = async () => (await me.get(`/requests/${id}`)).body;
    const filesLeft = async () =>
      (await storedFiles(api.context.settings)).filter((name) =>
        [sides.path, path].some((each) => name.includes(each)),
      );
    const request = await read();
    const statuses = () => Promise.all([request.sidesUrl, request.takes[0].url].map(statusOf));
    expect(await statuses()).toEqual([200, 200]);
    return { ...studio, sides, path, request, read, filesLeft, statuses };
  }

  test('are served through their request alone, and go with the call', async () => {
    const { me, callId, asha, bela, sides, path, request, ...tape } = await withTape();
    expect(request.takes).toMatchObject([{ durationSec: 2 }]);
    expect(await download((await inboxOf(asha)).requests[0].sidesUrl)).toEqual(A_PDF);
    expect((await fetch(request.sidesUrl)).headers.get('content-disposition')).toBe('attachment');
    const part = await fetch(request.takes[0].url, { headers: { range: 'bytes=0-9' } });
    expect(part.status).toBe(206);
    const other = await askArtist(me, callId, bela);
    const elsewhere = [
      sides.url,
      `${api.url}/media/${path}`,
      `${api.url}/media/${path}?artist=${asha}`,
    ];
    for (const url of [...elsewhere, request.takes[0].url.replace(request.id, other.id)])
      expect(await statusOf(url), url).toBe(404);
    expect((await me.get(`/artists/${asha}`)).body.reels).toEqual([]);
    expect((await tape.rowOf(asha)).takeCount).toBe(1);

    await me.patch(`/calls/${callId}`, { status: 'closed' });
    expect((await me.delete(`/projects/${tape.projectId}`)).status).toBe(200);
    expect(await tape.filesLeft()).toEqual([]);
    expect((await inboxOf(bela)).requests).toEqual([]);
    expect(await feedOf(bela)).toEqual(['requested', 'request_cancelled']);
  });

  test('hide with the artist, and go with them', async () => {
    const { callId, asha, path, read, filesLeft, statuses, rowOf } = await withTape();
    const takes = async () => [...(await readTakes(api.db, [`${callId}:${asha}`])).values()];
    expect(await takes()).toMatchObject([[{ path, durationSec: 2 }]]);
    await api.db.execute(`update artists set visible = false where id = '${asha}'`);
    expect(await read()).toMatchObject({ artist: null, takes: [], note: '' });
    expect([await takes(), (await rowOf(asha)).takeCount]).toEqual([[], 0]);
    expect(await statuses()).toEqual([200, 404]);

    await api.artistApp.delete(`/artist-app/artists/${asha}`);
    expect(await filesLeft()).toEqual([]);
    expect(await read()).toMatchObject({ status: 'answered', sidesUrl: null });
  });

  test('end with the account', async () => {
    const { me, callId, bela, filesLeft, statuses } = await withTape();
    const open = await askArtist(me, callId, bela, ASKING);
    await me.delete('/account');
    expect(await statuses()).toEqual([404, 404]);
    expect((await respond(open.id, { answers: ['yes', ''] })).body.code).toBe('request_cancelled');
    await api.setTime(hoursFromNow(28 * 24 + 1));
    await api.sweep();
    expect(await filesLeft()).toEqual([]);
  });
});
