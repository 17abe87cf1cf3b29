import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { artists, invites } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { PROFILE } from '../testing/fixtures';
import {
  artistActions,
  hoursFromNow,
  inviteArtist,
  messageArtist,
  proposeSlot,
  publishCall,
} from '../testing/workflow';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
afterEach(() => api.setTime());

async function casting(people = [{}], callChanges = {}) {
  const me = await api.signUp();
  const call = await publishCall(me, callChanges);
  const ids = await api.addArtists(...people);
  const read = async (path) => (await me.get(path)).body;
  return {
    me,
    call,
    ids,
    read,
    stages: async () => (await read('/pipeline?sort=name')).items.map((row) => row.stage),
    needs: async () => (await read('/dashboard/needs')).items.map((need) => need.kind),
  };
}
const changeArtist = (id, change) => api.db.update(artists).set(change).where(eq(artists.id, id));

describe('the pipeline', () => {
  test('follows one artist through every stage, and the queue with it', async () => {
    const {
      me,
      call,
      ids: [id],
      stages,
      needs,
    } = await casting();
    const state = async () => [...(await stages()), ...(await needs())];
    const application = await artist.apply(call.id, id);
    expect(await state()).toEqual(['applied', 'new_applications']);
    await me.patch(`/applications/${application.id}`, { status: 'shortlisted' });
    expect(await state()).toEqual(['shortlisted']);
    const invite = await inviteArtist(me, call.id, id);
    expect(await state()).toEqual(['invited']);
    await api.db.update(invites).set({ status: 'accepted' }).where(eq(invites.id, invite.id));
    expect(await state()).toEqual(['accepted', 'accepted_invite']);
    const slot = await proposeSlot(me, call.id, id);
    expect(await state()).toEqual(['scheduled']);
    await artist.answerSlot(slot.id, 'declined');
    expect(await state()).toEqual(['accepted', 'declined_slot']);
    await me.patch(`/slots/${slot.id}`, { start: hoursFromNow(48) });
    expect(await state()).toEqual(['scheduled']);
    await me.patch(`/applications/${application.id}`, { status: 'rejected' });
    expect(await state()).toEqual(['rejected']);
    await artist.answerInvite((await inviteArtist(me, call.id, id)).id, 'declined');
    expect(await state()).toEqual(['declined']);
  });

  test('an invite warns, is reminded and lapses by the clock alone', async () => {
    const { me, call, ids, stages, needs } = await casting([
      { stageName: 'A' },
      { stageName: 'B' },
    ]);
    await me.post('/shortlist', { projectId: call.projectId, callId: call.id, artistId: ids[0] });
    await me.post('/invites/bulk', { callId: call.id, artistIds: ids });
    expect([await stages(), await needs()]).toEqual([['invited', 'invited'], []]);
    await api.setTime(hoursFromNow(12 * 24));
    expect(await needs()).toEqual(['expiring_invite', 'expiring_invite']);
    await messageArtist(me, ids[0]);
    expect(await needs()).toEqual(['expiring_invite']);
    await api.setTime(hoursFromNow(15 * 24));
    expect([await stages(), await needs()]).toEqual([['shortlisted'], []]);
  });

  test('sorts four ways, and follows changes to artists, calls and the business', async () => {
    const { me, call, ids, read } = await casting([
      { stageName: 'Zoya', geo: { lat: 19.1, lng: 72.88 } },
      { stageName: 'Émile', geo: { lat: 20, lng: 72.88 } },
      { stageName: 'farah', geo: { lat: 19.5, lng: 72.88 } },
    ]);
    for (const id of ids) await artist.apply(call.id, id);
    const order = async (sort) =>
      (await read(`/pipeline?sort=${sort}`)).items.map((row) => ids.indexOf(row.artistId));
    expect(await order('activity')).toEqual([2, 1, 0]);
    expect(await order('waiting')).toEqual([0, 1, 2]);
    expect(await order('name')).toEqual([1, 2, 0]);
    expect(await order('distance')).toEqual([0, 2, 1]);
    await me.patch(`/calls/${call.id}`, { mode: 'remote' });
    await order('distance');
    await me.put('/me/profile', { ...PROFILE, geo: { lat: 21, lng: 72.88 } });
    expect(await order('distance')).toEqual([1, 2, 0]);
    await changeArtist(ids[1], { visible: false });
    await changeArtist(ids[0], { stageName: 'Aarti' });
    expect(await order('name')).toEqual([0, 2, 1]);
    expect(await order('distance')).toEqual([2, 0, 1]);
  });

  test('marks several roles, and leaves archived projects to the history', async () => {
    const {
      me,
      call,
      ids: [id],
      read,
    } = await casting();
    const other = await publishCall(me, { title: 'Narrator' });
    await me.post('/shortlist', { projectId: call.projectId, artistId: id });
    expect((await read('/pipeline')).items).toMatchObject([{ callId: null, stage: 'shortlisted' }]);
    await inviteArtist(me, call.id, id);
    await artist.apply(other.id, id);
    expect((await read('/pipeline/board')).items).toMatchObject([
      { stage: 'applied', roleCount: 2 },
      { stage: 'invited', roleCount: 2 },
    ]);
    await me.patch(`/calls/${other.id}`, { status: 'closed' });
    await me.patch(`/projects/${other.projectId}`, { status: 'archived' });
    expect((await read('/pipeline')).items).toMatchObject([{ callId: call.id, roleCount: 1 }]);
    expect(
      (await me.post('/dashboard/history', { artistIds: [id, 'nobody'] })).body.items,
    ).toMatchObject([
      { artistId: id, standings: [{ callTitle: 'Narrator' }, { stage: 'invited' }] },
    ]);
  });

  test('stays right while writers and readers run at once', async () => {
    const { me, call, ids, read } = await casting(Array(12).fill({}));
    await Promise.all(
      ids.flatMap((id) => [
        artist.apply(call.id, id),
        read('/pipeline'),
        inviteArtist(me, call.id, id),
        changeArtist(id, { stageName: `Artist ${10 + ids.indexOf(id)}` }),
        read('/dashboard'),
      ]),
    );
    const { items, counts } = await read('/pipeline?sort=name');
    expect(counts).toMatchObject({ applied: 0, invited: 12 });
    expect(items.map((row) => row.artistId)).toEqual(ids);
  });
});

test('a call that is about to close short of people leads the queue until they are shortlisted', async () => {
  const {
    me,
    call,
    ids: [id],
    needs,
  } = await casting();
  const { threadId } = await messageArtist(me, id);
  await artist.reply(threadId);
  await api.setTime(Date.parse(call.closesAt) - 48 * 3_600_000);
  expect(await needs()).toEqual(['unread_reply', 'closing_call']);
  await api.setTime(Date.parse(call.closesAt) - 3_600_000);
  expect(await needs()).toEqual(['closing_call', 'unread_reply']);
  await me.post('/shortlist', { projectId: call.projectId, callId: call.id, artistId: id });
  await me.patch(`/threads/${threadId}`, { unreadForRecruiter: 0 });
  expect(await needs()).toEqual([]);
});

test('the chart’s days are the device’s, across a change of clocks', async () => {
  await api.setTime('2027-03-15T03:30:00Z');
  const {
    me,
    call,
    ids: [id],
    read,
  } = await casting([{}], { deadline: '2027-04-01' });
  await artist.apply(call.id, id);
  expect((await read('/dashboard?timeZone=America/New_York')).applicationDays.at(-1)).toEqual({
    date: '2027-03-14',
    from: '2027-03-14T05:00:00.000Z',
    to: '2027-03-15T04:00:00.000Z',
    count: 1,
  });
  expect((await me.get('/dashboard?timeZone=Mars')).status).toBe(422);
});

test('the finder matches word beginnings in one’s own records, as plain text', async () => {
  const { me, call, ids, read } = await casting(
    [{ stageName: 'Søren Díaz' }, { stageName: 'Diaz Unmet' }],
    { title: 'Café singer', description: 'Sings R&B, 100% live' },
  );
  await me.post('/shortlist', {
    projectId: call.projectId,
    artistId: ids[0],
    note: 'Great in the CAFE scene',
  });
  await messageArtist(me, ids[0], 'Meet at the café on Saturday?');
  await messageArtist(me, ids[0], 'Bring shoes');
  const found = async (q) => (await read(`/dashboard/find?q=${encodeURIComponent(q)}`)).groups;
  const kinds = async (q) => (await found(q)).map(({ kind }) => kind);
  expect(await kinds('cafe')).toEqual(['call', 'note', 'thread']);
  expect(await kinds('MONS')).toEqual(['project']);
  expect(await kinds('r&b 100%')).toEqual(['call']);
  for (const q of ['%', '_', '\\', 'afe', '']) expect(await kinds(q)).toEqual([]);
  expect(await found('satur')).toMatchObject([
    { hits: [{ excerpt: '…at the café on Saturday?' }] },
  ]);
  expect(await found('diaz soren')).toMatchObject([{ kind: 'person', hits: [{ refId: ids[0] }] }]);
  expect((await found('diaz'))[0].hits).toHaveLength(1);
  await changeArtist(ids[0], { visible: false });
  expect(await found('diaz')).toEqual([]);
  await changeArtist(ids[0], { visible: true });
  expect(await kinds('diaz')).toEqual(['person']);
  expect((await (await api.signUp()).get('/dashboard/find?q=cafe')).body.groups).toEqual([]);
});

test('the finder reads slots, invites, cover notes and candidates’ notes, with or without a name', async () => {
  const { me, call, ids, read } = await casting([{ stageName: 'Asha Rao' }, { stageName: 'Ben' }]);
  const [asha, ben] = ids;
  const application = await artist.apply(call.id, asha, 'I ride horses. Ring 98200 12345');
  const invite = await inviteArtist(me, call.id, asha, { message: 'Prepare a sonnet' });
  const slot = await proposeSlot(me, call.id, asha, {
    place: 'Mehboob',
    instructions: 'Wear white',
  });
  await me.patch(`/pipeline/${call.id}:${asha}`, { note: 'Luminous' });
  const first = await messageArtist(me, asha, 'Asha, are you there?');
  const wanted = await messageArtist(me, asha, 'Saturday then');
  await messageArtist(me, asha, 'Thank you, Asha');
  await messageArtist(me, ben, 'Saturday too');
  const found = async (q) =>
    (await read(`/dashboard/find?q=${encodeURIComponent(q)}`)).groups.flatMap(({ kind, hits }) =>
      hits.map(({ refId, messageId }) => [kind, messageId ?? refId]),
    );

  expect(await found('asha saturday')).toEqual([['thread', wanted.id]]);
  expect(await found('rao horses')).toEqual([['application', application.id]]);
  expect(await found('sonnet')).toEqual([['invite', invite.id]]);
  expect(await found('mehboob white')).toEqual([['slot', slot.id]]);
  expect(await found('asha lumin')).toEqual([['candidate', `${call.id}:${asha}`]]);
  expect(await found('rao')).toEqual([['person', asha]]);
  for (const q of ['98200', 'ben horses']) expect(await found(q)).toEqual([]);
  expect((await read('/dashboard/find?q=ring')).groups[0].hits[0].excerpt).toBe(
    'I ride horses. Ring •••',
  );
  const opened = await read(`/messages?threadId=${wanted.threadId}&fromMessageId=${wanted.id}`);
  expect(opened.items.map(({ id }) => id)).toEqual([wanted.id, first.id]);

  await me.patch(`/slots/${slot.id}`, { instructions: '', notes: 'Needs a ramp' });
  expect([await found('white'), await found('ramp')]).toEqual([[], [['slot', slot.id]]]);
  await changeArtist(asha, { visible: false });
  for (const q of ['horses', 'rao sonnet']) expect(await found(q)).toEqual([]);
});

test('rejecting many reports each applicant, and refuses another recruiter', async () => {
  const { me, call, ids, stages } = await casting([{ stageName: 'A' }, { stageName: 'B' }]);
  const applicationIds = [];
  for (const id of ids) applicationIds.push((await artist.apply(call.id, id)).id);
  await artist.withdraw(applicationIds[1]);
  const body = { applicationIds, status: 'rejected' };
  expect((await (await api.signUp()).post('/applications/bulk', body)).status).toBe(404);
  expect((await me.post('/applications/bulk', body)).body.results).toEqual([
    { artistId: ids[0], ok: true },
    { artistId: ids[1], ok: false, code: 'withdrawn' },
  ]);
  expect(await stages()).toEqual(['rejected', 'declined']);
});
