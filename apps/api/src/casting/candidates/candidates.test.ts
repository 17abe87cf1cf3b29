import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { apiForFile } from '../../testing/api-for-file';
import {
  aCall,
  addProject,
  artistActions,
  aSlot,
  draftCall,
  hoursFromNow,
  inviteArtist,
  messageArtist,
  proposeSlot,
  publishCall,
} from '../../testing/workflow';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
const [asha, ben, chitra] = await api.addArtists(
  {},
  { stageName: 'Ben Ode' },
  { stageName: 'Chitra' },
);
afterEach(() => api.setTime());

const refusal = ({ status, body }) => [status, body.code];

/** A new recruiter's call, to which Asha has applied. */
async function casting(changes = {}) {
  const me = await api.signUp();
  const call = await publishCall(me, changes);
  const get = async (path) => (await me.get(path)).body;
  const idOf = (artistId) => `${call.id}:${artistId}`;
  return {
    me,
    call,
    get,
    idOf,
    application: await artist.apply(call.id, asha),
    row: (artistId = asha) => get(`/pipeline/${idOf(artistId)}`),
    change: (body, artistId = asha) => me.patch(`/pipeline/${idOf(artistId)}`, body),
    needs: async () => (await get('/dashboard/needs')).items,
    said: async (artistId = asha) =>
      (await get(`/messages?artistId=${artistId}`)).items.map(({ body }) => body).reverse(),
  };
}

describe('an ending', () => {
  test('a withdrawal cancels the invite and the slot, and messages nobody', async () => {
    const { me, call, application, get, row, said } = await casting();
    const invite = await inviteArtist(me, call.id, asha, { slot: aSlot() });
    await artist.answerInvite(invite.id, 'accepted');
    await artist.withdraw(application.id);
    expect(await row()).toMatchObject({ stage: 'declined', openInvite: null, futureSlots: [] });
    expect(await get(`/invites/${invite.id}`)).toMatchObject({
      status: 'cancelled',
      slot: { status: 'cancelled' },
    });
    expect(await said()).toEqual([]);
  });

  test('a rejection is announced by the row, cancels both, tells the artist and leaves the shortlist', async () => {
    const { me, call, application, get, row, said } = await casting();
    await me.post('/shortlist', { projectId: call.projectId, callId: call.id, artistId: asha });
    const invite = await inviteArtist(me, call.id, asha);
    const slot = await proposeSlot(me, call.id, asha);
    await artist.answerSlot(slot.id, 'confirmed');
    const candidate = {
      stage: 'scheduled',
      openInvite: { id: invite.id, status: 'sent' },
      futureSlots: [{ id: slot.id, start: slot.start, status: 'confirmed' }],
    };
    expect(await row()).toMatchObject({ ...candidate, slotStart: slot.start });
    expect(await get(`/applications/${application.id}`)).toMatchObject({
      status: 'shortlisted',
      candidate,
    });
    expect(await get(`/invites/${invite.id}`)).toMatchObject({ candidate });
    expect((await get('/shortlist')).items).toMatchObject([
      { candidates: [{ callId: call.id, callTitle: 'Lead actor', stage: 'scheduled' }] },
    ]);

    await me.patch(`/applications/${application.id}`, { status: 'rejected' });
    expect((await row()).history.map(({ kind }) => kind)).toEqual(
      'applied shortlisted invited slot_proposed slot_confirmed rejected slot_cancelled invite_cancelled unshortlisted'.split(
        ' ',
      ),
    );
    expect(await said()).toEqual([expect.stringMatching(/has been cancelled/)]);
    expect((await get('/shortlist')).total).toBe(0);
  });

  test('a rejection during the audition outlasts its end', async () => {
    const { me, call, row, change } = await casting();
    const slot = await proposeSlot(me, call.id, asha);
    await artist.answerSlot(slot.id, 'confirmed');
    await api.setTime(Date.parse(slot.start) + 60_000);
    await change({ stage: 'rejected' });
    await api.setTime(hoursFromNow(48));
    expect((await row()).stage).toBe('rejected');
  });

  test('shortlisting restarts someone who said no, though their link never went', async () => {
    const { me, call, row } = await casting();
    const entry = { projectId: call.projectId, callId: call.id, artistId: ben };
    await me.post('/shortlist', entry);
    await artist.answerInvite((await inviteArtist(me, call.id, ben)).id, 'declined');
    expect((await me.post('/shortlist', entry)).status).toBe(201);
    expect((await row(ben)).stage).toBe('shortlisted');
  });

  test('a row that leaves the pipeline returns with its note and history', async () => {
    const { me, call, idOf, row, change } = await casting();
    const invite = await inviteArtist(me, call.id, ben);
    await change({ note: 'Tall' }, ben);
    await me.patch(`/invites/${invite.id}`, { status: 'cancelled' });
    expect((await me.get(`/pipeline/${idOf(ben)}`)).status).toBe(404);
    await artist.apply(call.id, ben);
    expect(await row(ben)).toMatchObject({
      stage: 'applied',
      note: 'Tall',
      history: [{ kind: 'invited' }, { kind: 'invite_cancelled' }, { kind: 'applied' }],
    });
  });
});

describe('a decision', () => {
  test('goes with its message, once, or not at all', async () => {
    const { me, call, row, change, said } = await casting();
    await artist.apply(call.id, ben);
    await me.patch(`/calls/${call.id}`, { status: 'closed' });
    const booking = { stage: 'booked', message: '{name}, you are our {role}.', note: 'Signed' };
    await change(booking);
    expect((await change(booking)).body.stage).toBe('booked');
    expect(await said()).toEqual(['Asha Rao, you are our Lead actor.']);

    expect(refusal(await change(booking, ben))).toEqual([409, 'openings_full']);
    expect(refusal(await change({ stage: 'invited' }, ben))).toEqual([409, 'wrong_state']);
    expect(refusal(await change({ stage: 'hold', message: '{role}'.repeat(333) }, ben))).toEqual([
      422,
      'too_long',
    ]);
    expect([await row(ben), await said(ben)]).toMatchObject([{ stage: 'applied', note: '' }, []]);
  });

  test('in bulk, books in the order given, fills the cast board, and holds the openings', async () => {
    const { me, call, get, idOf, change } = await casting({ openings: 2 });
    for (const id of [ben, chitra]) await artist.apply(call.id, id);
    const ids = [idOf(chitra), 'nobody', idOf(asha), idOf(ben)];
    const { results } = (await me.post('/pipeline/bulk', { ids, stage: 'booked' })).body;
    expect(results.map(({ ok, code }) => code ?? ok)).toEqual([
      true,
      'not_found',
      true,
      'openings_full',
    ]);
    expect(refusal(await me.patch(`/calls/${call.id}`, { openings: 1 }))).toEqual([
      409,
      'openings_full',
    ]);
    await change({ stage: 'hold', backup: true }, ben);
    expect((await get(`/projects/${call.projectId}/cast`)).roles).toMatchObject([
      {
        callId: call.id,
        openings: 2,
        booked: [{}, {}],
        offered: [],
        hold: [{ artistId: ben }],
        backups: [{ artistId: ben }],
      },
    ]);
  });

  test('a rating views the application, filters the list, and reaches no artist', async () => {
    const { me, call, get, change } = await casting();
    await inviteArtist(me, call.id, ben);
    const { body } = await change({ rating: 'maybe', note: 'Too quiet', backup: true });
    expect(body).toMatchObject({ stage: 'applied', applicationStatus: 'viewed', votes: [] });
    const listed = async (query) =>
      (await get(`/pipeline?sort=name&${query}`)).items.map((row) => row.artistId);
    const queries = ['rating=yes,maybe', 'rating=none', 'stage=invited,applied', `artistId=${ben}`];
    expect(await Promise.all(queries.map(listed))).toEqual([[asha], [ben], [asha, ben], [ben]]);
    expect((await me.get('/pipeline?stage=hold,hired')).status).toBe(422);

    const paths = [`artists/${asha}/inbox`, 'calls', 'events'];
    const theirs = await Promise.all(paths.map((path) => api.artistApp.get(`/artist-app/${path}`)));
    expect(theirs.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(JSON.stringify(theirs.map((reply) => reply.body))).not.toMatch(
      /maybe|Too quiet|backup|rat(ed|ing)|stage|booked/,
    );
  });
});

describe('Needs you', () => {
  test('names the backups of a dropout, until someone takes the place', async () => {
    const { call, application, idOf, change, needs } = await casting();
    await artist.apply(call.id, ben);
    await change({ stage: 'offered' });
    await change({ rating: 'yes', backup: true }, ben);
    await artist.withdraw(application.id);
    expect(await needs()).toMatchObject([
      { kind: 'dropout', refId: idOf(asha), backups: [{ stageName: 'Ben Ode' }] },
    ]);
    await change({ stage: 'hold' }, ben);
    expect(await needs()).toEqual([]);
    await api.setTime(hoursFromNow(73));
    expect(await needs()).toMatchObject([
      { kind: 'standing_decision', candidateId: idOf(ben), stage: 'hold' },
    ]);
  });

  test('follows a slot that is declined under a pending invite, offered again as it was, and attended', async () => {
    const { me, call, change, needs } = await casting();
    await change({ rating: 'yes' });
    const { slot } = await inviteArtist(me, call.id, asha, { slot: aSlot() });
    await artist.answerSlot(slot.id, 'declined');
    expect(await needs()).toMatchObject([
      { kind: 'declined_slot', refId: slot.id, stage: 'invited' },
    ]);
    expect((await me.patch(`/slots/${slot.id}`, { start: slot.start })).body.status).toBe(
      'proposed',
    );
    expect(await needs()).toEqual([]);
    await artist.answerSlot(slot.id, 'confirmed');
    await api.setTime(hoursFromNow(25));
    expect(await needs()).toMatchObject([{ kind: 'undecided', refId: call.id, count: 1 }]);
  });

  test('a closing call counts the scheduled and not the withdrawn', async () => {
    const { me, call, application, needs } = await casting({ openings: 3 });
    await me.patch(`/applications/${application.id}`, { status: 'shortlisted' });
    await artist.withdraw(application.id);
    for (const id of [ben, chitra])
      await proposeSlot(me, call.id, id, { start: hoursFromNow(2000) });
    await api.setTime(Date.parse(call.closesAt) - 1000);
    expect(await needs()).toMatchObject([{ kind: 'closing_call', count: 1 }]);
  });

  test('an archived project leaves it, the counts and their lists, until it is restored', async () => {
    const { me, call, get, needs } = await casting();
    await proposeSlot(me, call.id, ben);
    await artist.answerSlot((await proposeSlot(me, call.id, chitra)).id, 'declined');
    await me.patch(`/calls/${call.id}`, { status: 'closed' });
    async function figuresWhen(status) {
      await me.patch(`/projects/${call.projectId}`, { status });
      const { newApplications, upcomingSlots } = await get('/dashboard/counts');
      const lists = [await get('/applications?status=new'), await get('/slots?when=upcoming')];
      return [
        newApplications,
        upcomingSlots,
        ...lists.flatMap((list) => [list.total, list.items.length]),
        (await needs()).length,
      ];
    }
    expect(await figuresWhen('archived')).toEqual([0, 0, 0, 0, 0, 0, 0]);
    expect((await get(`/applications?status=new&callId=${call.id}`)).total).toBe(1);
    expect(await figuresWhen('active')).toEqual([1, 1, 1, 1, 1, 1, 2]);
  });
});

test('every move after a confirmation is a message, whoever makes it, and a stale answer is refused', async () => {
  const { me, call, get, said } = await casting();
  const [first, second, third] = [1, 2, 3].map((day) => `2127-05-0${day}T04:30:00Z`);
  const { id } = await proposeSlot(me, call.id, asha, { start: first });
  await artist.answerSlot(id, 'confirmed');
  await me.patch(`/slots/${id}`, { start: second });
  await api.db.execute(sql`update slots set start = ${third} where id = ${id}`);
  const answer = (body) => api.artistApp.patch(`/artist-app/slots/${id}`, body);
  for (const body of [
    { status: 'confirmed' },
    { status: 'confirmed', start: second },
    { status: 'declined', start: first },
  ]) {
    expect(refusal(await answer(body))).toEqual([409, 'slot_moved']);
  }
  await me.patch(`/slots/${id}`, { status: 'cancelled' });
  expect((await said()).map((body) => body.split(' time) ')[1].slice(0, 27))).toEqual([
    'has been moved to Fri 2 May',
    'has been moved to Sat 3 May',
    'has been cancelled.',
  ]);
  expect((await get('/threads')).items[0].lastMessage.body).toMatch(/cancelled/);
  expect((await get('/dashboard/find?q=cancelled')).groups).toMatchObject([{ kind: 'thread' }]);

  const invite = await inviteArtist(me, call.id, ben, { slot: aSlot({ start: first }) });
  await me.patch(`/slots/${invite.slotId}`, { start: second });
  const accept = (start) =>
    api.artistApp.patch(`/artist-app/invites/${invite.id}`, { status: 'accepted', start });
  expect([refusal(await accept(first)), (await accept(second)).status]).toEqual([
    [409, 'slot_moved'],
    200,
  ]);
});

test('a draft takes no slot, is restored as a draft, and is not kept when publishing it fails', async () => {
  const me = await api.signUp();
  const { id: callId, projectId } = await draftCall(me);
  expect(refusal(await me.post('/slots', aSlot({ callId, artistId: asha })))).toEqual([
    409,
    'call_not_published',
  ]);
  await me.patch(`/projects/${projectId}`, { status: 'archived' });
  expect((await me.patch(`/projects/${projectId}`, { status: 'active' })).body.status).toBe(
    'draft',
  );

  const call = aCall({ projectId: (await addProject(me)).id, publish: true });
  expect((await me.post('/calls', { ...call, ageMin: 50 })).body.fields).toHaveProperty('ageMin');
  expect((await me.get(`/calls?projectId=${call.projectId}`)).body.total).toBe(0);
  expect((await me.post('/calls', call)).body.status).toBe('published');
});

test('a message makes an artist contacted', async () => {
  const { me, call, get } = await casting();
  await messageArtist(me, ben);
  await me.post('/threads', { artistId: chitra });
  const { items } = await get(`/artists?notContactedFor=${call.id}`);
  expect(items.map(({ id }) => id).sort()).toEqual([asha, chitra].sort());
});

test('deleting a call leaves its shortlisted on the project, and its last title on its records', async () => {
  const { me, call, application, get, change } = await casting();
  await change({ stage: 'shortlisted' });
  await me.patch(`/calls/${call.id}`, { title: 'Meera', status: 'closed' });
  await me.delete(`/calls/${call.id}`);
  expect((await get('/pipeline')).items).toMatchObject([{ callId: null, stage: 'shortlisted' }]);
  expect(await get(`/applications/${application.id}`)).toMatchObject({
    callTitle: 'Meera',
    candidate: null,
  });
});
