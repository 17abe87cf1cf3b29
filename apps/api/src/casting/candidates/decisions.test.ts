import { describe, expect, test } from 'vitest';
import { apiForFile } from '../../testing/api-for-file';
import { artistActions, aSlot, inviteArtist, publishCall } from '../../testing/workflow';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
const [asha, ben, chitra, dev, esha, ...crowd] = await api.addArtists(
  ...['Asha Rao', 'Ben Ode', 'Chitra', 'Dev', 'Esha'].map((stageName) => ({ stageName })),
  ...Array(120).fill({}),
);

async function casting(changes = {}, me?) {
  me ??= await api.signUp();
  const call = await publishCall(me, { openings: 1, ...changes });
  const get = async (path) => (await me.get(path)).body;
  const pathOf = (artistId) => `/pipeline/${call.id}:${artistId}`;
  await artist.apply(call.id, asha);
  return {
    me,
    call,
    get,
    row: (artistId) => get(pathOf(artistId)),
    change: (artistId, body) => me.patch(pathOf(artistId), body),
    regrets: (body) => me.post(`/calls/${call.id}/regrets`, body),
    said: async (id) => (await get(`/messages?artistId=${id}`)).items.map(({ body }) => body),
  };
}

test('a decision made on a stage that has since changed is refused, and sends nothing', async () => {
  const { me, call, row, change, said } = await casting();
  await artist.apply(call.id, ben);
  const ids = [asha, ben].map((id) => `${call.id}:${id}`);
  const seenStages = Object.fromEntries(ids.map((id) => [id, 'applied']));
  const booking = { stage: 'booked', seenStages };
  expect((await change(asha, booking)).status).toBe(200);
  expect((await change(asha, booking)).status).toBe(200);

  const rejection = { stage: 'rejected', rating: 'no', message: 'Sorry.', seenStages };
  const refused = await change(asha, rejection);
  expect(refused.status).toBe(409);
  expect(JSON.stringify(refused.body)).toContain('stage_changed');
  expect((await me.post('/pipeline/bulk', { ...rejection, ids })).body.results).toEqual([
    { id: ids[0], ok: false, code: 'stage_changed' },
    { id: ids[1], ok: true },
  ]);
  expect(await row(asha)).toMatchObject({ stage: 'booked', rating: null });
  expect([await said(asha), await said(ben)]).toEqual([[], ['Sorry.']]);
  expect((await change(asha, { stage: 'released' })).body.stage).toBe('released');
});

test("the cast board lists roles in the project's order", async () => {
  const { me, call, get } = await casting();
  await publishCall(me, { projectId: call.projectId, title: 'Tea seller' });
  const { items } = await get(`/calls?projectId=${call.projectId}`);
  const { roles } = await get(`/projects/${call.projectId}/cast`);
  expect(roles).toHaveLength(2);
  expect(roles.map(({ callId }) => callId)).toEqual(items.map(({ id }) => id));
});

describe('regrets', () => {
  test('reach everyone who knows of the role once, however many and however often asked', async () => {
    const { me, call, get, row, change, regrets, said } = await casting();
    const [hidden] = await api.addArtists({ stageName: 'Gone' });
    for (const id of [ben, chitra, hidden, ...crowd]) await artist.apply(call.id, id);
    await api.db.execute(`update artists set visible = false where id = '${hidden}'`);
    await inviteArtist(me, call.id, dev);
    await me.post('/shortlist', { projectId: call.projectId, artistId: esha, callId: call.id });
    await change(ben, { stage: 'hold' });
    await change(chitra, { backup: true });
    await change(asha, { stage: 'booked' });
    expect((await get(`/projects/${call.projectId}/cast`)).roles).toMatchObject([
      { status: 'published', waiting: 125 },
    ]);

    const message = 'Sorry {name}, {role} is cast.';
    const replies = await Promise.all([regrets({ message }), regrets({ message })]);
    expect(replies.map(({ body }) => body).sort((a, b) => a.ended - b.ended)).toEqual([
      { ended: 0, told: 0 },
      { ended: 124, told: 122 },
    ]);
    expect((await get('/messages')).total).toBe(122);
    expect(await said(ben)).toEqual(['Sorry Ben Ode, Lead actor is cast.']);
    expect([await said(asha), await said(chitra), await said(esha)]).toEqual([[], [], []]);
    expect((await get(`/pipeline?callId=${call.id}`)).counts).toMatchObject({
      applied: 1,
      booked: 1,
      released: 1,
      rejected: 123,
    });
    expect((await get(`/calls/${call.id}`)).status).toBe('closed');
    expect((await row(esha)).knowsOfRole).toBe(false);

    expect((await regrets({ message, keepBackups: false })).body).toEqual({ ended: 1, told: 1 });
    expect(await said(chitra)).toHaveLength(1);
  });

  test('change nothing while an opening is left, or when a message cannot be sent', async () => {
    const { call, get, row, change, regrets } = await casting();
    await artist.apply(call.id, ben);
    expect((await regrets({})).body.code).toBe('openings_left');
    await change(asha, { stage: 'booked' });
    expect((await regrets({ message: '{role}'.repeat(300) })).status).toBe(422);
    expect((await row(ben)).stage).toBe('applied');
    expect((await get(`/calls/${call.id}`)).status).toBe('published');
    expect((await regrets({})).body).toEqual({ ended: 1, told: 0 });
  });
});

test('an invited artist on hold drops out by declining the invite that they accepted', async () => {
  const { me, call, get, row, change } = await casting();
  const invite = await inviteArtist(me, call.id, ben, { slot: aSlot() });
  const accepted = await artist.answerInvite(invite.id, 'accepted');
  await change(ben, { stage: 'hold' });
  await change(asha, { backup: true });
  const declined = await artist.answerInvite(invite.id, 'declined');

  expect(declined.respondedAt > accepted.respondedAt).toBe(true);
  expect(await row(ben)).toMatchObject({ stage: 'declined', futureSlots: [] });
  expect((await get('/dashboard/needs?kind=dropout')).items).toMatchObject([
    { artistId: ben, backups: [{ id: asha }] },
  ]);
});

test('a row names the other live roles whose working dates overlap, ends included', async () => {
  const lead = await casting({ workStart: '2031-03-01', workEnd: '2031-03-09' });
  const other = (title, dates) => casting({ title, ...dates }, lead.me);
  const touching = await other('Touching', { workStart: '2031-03-09', workEnd: '2031-03-12' });
  await other('One day', { workStart: '2031-03-04' });
  await other('After', { workStart: '2031-03-10', workEnd: '2031-03-12' });
  const undated = await other('Undated', {});
  const ended = await other('Ended', { workEnd: '2031-03-02' });
  await casting({ title: 'Another recruiter’s', workStart: '2031-03-01' });
  await touching.change(asha, { stage: 'hold' });
  await ended.change(asha, { stage: 'released' });

  expect((await lead.row(asha)).clashes).toMatchObject([
    { callTitle: 'One day', stage: 'applied', workStart: '2031-03-04', workEnd: '2031-03-04' },
    { callTitle: 'Touching', stage: 'hold', workStart: '2031-03-09', workEnd: '2031-03-12' },
  ]);
  expect((await undated.row(asha)).clashes).toEqual([]);
  expect((await lead.change(asha, { stage: 'booked' })).status).toBe(200);
});

test('the dashboard counts a role as cast when every opening is booked', async () => {
  const lead = await casting();
  const { projectId } = lead.call;
  const pair = await casting({ projectId, openings: 2 }, lead.me);
  for (const { change } of [lead, pair]) await change(asha, { stage: 'booked' });
  expect((await lead.get('/dashboard')).casts).toMatchObject([{ projectId, roles: 2, cast: 1 }]);
});

test('each wording is kept for its recruiter alone', async () => {
  const [me, other] = [await api.signUp(), await api.signUp()];
  await me.patch('/me/wordings', { hold: 'Pencil us in', booked: 'Yours' });
  await me.patch('/me/wordings', { hold: 'Keep the dates, {name}' });
  expect((await me.patch('/me/wordings', { hold: ' ' })).status).toBe(422);
  expect((await me.get('/me/wordings')).body).toEqual({
    hold: 'Keep the dates, {name}',
    booked: 'Yours',
  });
  expect((await other.get('/me/wordings')).body).toEqual({});
});
