import { eq, sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { applications, artists, calls, invites, recruiters, slots } from '../db/schema';
import { cityList } from '../reference/cities';
import { apiForFile } from '../testing/api-for-file';
import {
  aCall,
  addProject,
  artistActions,
  aSlot,
  draftCall,
  hoursFromNow,
  inviteArtist,
  proposeSlot,
  publishCall,
} from '../testing/workflow';
import { sweepLapses } from './upkeep';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
const me = await api.signUp();
const [asha, ben, chitra] = await api.addArtists(
  {},
  { stageName: 'Ben Ode' },
  { stageName: 'Chitra' },
);
afterEach(() => api.setTime());

const get = async (path) => (await me.get(path)).body;
const setStatus = (path, status) => me.patch(path, { status });
const refusal = ({ status, body }) => [status, body.code];
const inbox = async (id) => (await api.artistApp.get(`/artist-app/artists/${id}/inbox`)).body;

describe('calls', () => {
  test('without a profile a recruiter can draft and shortlist, but not publish or make contact', async () => {
    const newcomer = await api.signUp({ profile: false });
    const { id: callId, projectId } = await draftCall(newcomer);
    expect((await newcomer.post('/shortlist', { projectId, artistId: asha })).status).toBe(201);
    const replies = [
      await newcomer.patch(`/calls/${callId}`, { status: 'published' }),
      await newcomer.post('/invites', { callId, artistId: asha }),
      await newcomer.post('/slots', aSlot({ callId, artistId: asha })),
      await newcomer.post('/threads', { artistId: asha }),
      await newcomer.post('/messages', { artistId: asha, body: 'Hi' }),
      await newcomer.post('/messages/bulk', { artistIds: [asha], body: 'Hi' }),
    ];
    expect(replies.map(refusal)).toEqual(replies.map(() => [403, 'profile_incomplete']));
  });

  test('a draft may hold a wrong range, which publishing and later edits refuse', async () => {
    const call = await draftCall(me, { ageMin: 30, ageMax: 20, status: 'published' });
    const path = `/calls/${call.id}`;
    expect(call.status).toBe('draft');
    expect(await setStatus(path, 'published')).toMatchObject({
      status: 422,
      body: { fields: { ageMin: expect.stringContaining('age range') } },
    });
    expect((await get(`/projects/${call.projectId}`)).status).toBe('draft');

    expect((await me.patch(path, { ageMax: 35, status: 'published' })).body.status).toBe(
      'published',
    );
    expect(await get(`/projects/${call.projectId}`)).toMatchObject({
      status: 'active',
      callCount: 1,
      openCallCount: 1,
    });
    for (const edit of [
      { ageMax: 29 },
      { ageMax: 100 },
      { ageMin: -1 },
      { deadline: '2020-01-01' },
    ]) {
      expect((await me.patch(path, { ...edit, title: 'Changed' })).status).toBe(422);
    }
    expect(await get(path)).toMatchObject({ ageMin: 30, ageMax: 35, title: call.title });
  });

  test('a call only moves from draft to published to closed', async () => {
    const path = `/calls/${(await draftCall(me)).id}`;
    const statuses = [];
    for (const status of [
      'closed',
      'published',
      'draft',
      'closed',
      'closed',
      'published',
      'draft',
    ]) {
      statuses.push((await setStatus(path, status)).status);
    }
    expect(statuses).toEqual([409, 200, 409, 200, 200, 409, 409]);
  });

  test('languages are read by code or name, and an unknown value names its field', async () => {
    const { projectId, languages } = await draftCall(me, {
      languages: ['HINDI', 'hi', ' Cantonese'],
    });
    expect(languages).toEqual(['hi', 'yue']);
    for (const wrong of [
      { languages: ['Elvishh'] },
      { categoryId: 'wizard' },
      { deadline: '0027-01-01' },
    ]) {
      const { body } = await me.post('/calls', aCall({ projectId, ...wrong }));
      expect(Object.keys(body.fields)).toEqual(Object.keys(wrong));
    }
  });

  test('a Mumbai call is open to the end of its deadline there, with no sweep', async () => {
    await api.setTime('2027-03-10T18:29:59Z');
    const recruiter = await api.signUp();
    const call = await publishCall(recruiter, { deadline: '2027-03-10' });
    expect(call).toMatchObject({ timeZone: 'Asia/Kolkata', closesAt: '2027-03-10T18:30:00.000Z' });
    await artist.apply(call.id, asha);
    const invite = await inviteArtist(recruiter, call.id, ben);
    const late = await draftCall(recruiter, { deadline: '2027-03-10' });

    await api.setTime('2027-03-10T18:30:00Z');
    expect((await recruiter.get(`/calls/${call.id}`)).body.status).toBe('closed');
    expect((await recruiter.get('/calls?status=published')).body.total).toBe(0);
    expect((await recruiter.get(`/invites/${invite.id}`)).body.status).toBe('expired');
    const application = { callId: call.id, artistId: chitra };
    expect(refusal(await api.artistApp.post('/artist-app/applications', application))).toEqual([
      409,
      'call_closed',
    ]);
    expect(refusal(await recruiter.post('/invites', application))).toEqual([409, 'call_closed']);
    expect(refusal(await recruiter.patch(`/calls/${call.id}`, { deadline: '2027-04-01' }))).toEqual(
      [409, 'call_closed'],
    );
    expect(
      (await recruiter.patch(`/calls/${late.id}`, { status: 'published' })).body.fields,
    ).toHaveProperty('deadline');
    expect((await recruiter.delete(`/projects/${call.projectId}`)).status).toBe(200);
  });

  test.each([
    [
      'New York, as clocks go forward',
      { lat: 40.71, lng: -74.01 },
      '2027-03-14',
      '2027-03-15T04:00:00.000Z',
    ],
    [
      'Havana, which skips midnight',
      { lat: 23.13, lng: -82.38 },
      '2027-03-13',
      '2027-03-14T05:00:00.000Z',
    ],
    [
      'Havana, which has two midnights',
      { lat: 23.13, lng: -82.38 },
      '2027-11-06',
      '2027-11-07T04:00:00.000Z',
    ],
  ])('a deadline in %s ends with that day', async (_place, geo, deadline, closesAt) => {
    expect((await draftCall(me, { geo, deadline })).closesAt).toBe(closesAt);
  });

  test('the database knows the time zone of every city', async () => {
    const { rows } = await api.db.execute(
      sql`select unnest(${sql.param(cityList().zones)}::text[]) except select name from pg_timezone_names`,
    );
    expect(rows).toEqual([]);
  });

  test('a deadline moved by plain SQL closes the call and expires its invites', async () => {
    const call = await publishCall(me);
    const invite = await inviteArtist(me, call.id, asha);
    await api.db.execute(sql`update calls set deadline = '2020-03-10' where id = ${call.id}`);
    expect(await get(`/calls/${call.id}`)).toMatchObject({
      status: 'closed',
      closesAt: '2020-03-10T18:30:00.000Z',
    });
    expect((await get(`/invites/${invite.id}`)).status).toBe('expired');
  });

  test('a new title reaches the records that keep it', async () => {
    const call = await publishCall(me);
    const application = await artist.apply(call.id, asha);
    await me.patch(`/calls/${call.id}`, { title: 'Meera' });
    expect((await get(`/applications/${application.id}`)).callTitle).toBe('Meera');
  });

  test('artists see open calls only', async () => {
    const [open, draft] = [await publishCall(me), await draftCall(me)];
    const { items } = (await api.artistApp.get('/artist-app/calls?pageSize=100')).body;
    expect(items.find(({ id }) => id === open.id).companyName).toBe('Marigold Casting');
    expect(items.map(({ id }) => id)).not.toContain(draft.id);
    const early = await api.artistApp.post('/artist-app/applications', {
      callId: draft.id,
      artistId: asha,
    });
    expect(refusal(early)).toEqual([409, 'call_not_published']);
  });
});

describe('projects', () => {
  test('one with a published call can be neither deleted nor archived', async () => {
    const call = await publishCall(me);
    const path = `/projects/${call.projectId}`;
    expect(refusal(await me.delete(path))).toEqual([409, 'project_has_published_call']);
    expect(refusal(await setStatus(path, 'archived'))).toEqual([409, 'project_has_published_call']);
    expect(refusal(await me.delete(`/calls/${call.id}`))).toEqual([409, 'call_published']);

    await setStatus(`/calls/${call.id}`, 'closed');
    expect((await setStatus(path, 'archived')).body.status).toBe('archived');
    const draft = await draftCall(me, { projectId: call.projectId });
    expect(refusal(await setStatus(`/calls/${draft.id}`, 'published'))).toEqual([
      409,
      'project_archived',
    ]);
    expect((await me.delete(path)).status).toBe(200);
    expect((await me.get(`/calls/${call.id}`)).status).toBe(404);
  });

  test('deleting one cancels its slots, tells the artist, and keeps their records', async () => {
    const recruiter = await api.signUp();
    const [lead, extra] = await api.addArtists({}, {});
    const call = await publishCall(recruiter);
    const application = await artist.apply(call.id, lead);
    await recruiter.patch(`/applications/${application.id}`, { status: 'shortlisted' });
    const accepted = await inviteArtist(recruiter, call.id, lead, { slot: aSlot() });
    await artist.answerInvite(accepted.id, 'accepted');
    const unanswered = await inviteArtist(recruiter, call.id, extra);
    await recruiter.patch(`/calls/${call.id}`, { status: 'closed' });
    expect((await recruiter.get('/slots?when=upcoming')).body.total).toBe(1);

    await recruiter.delete(`/projects/${call.projectId}`);
    const orphan = { callId: null, callTitle: call.title };
    expect(await inbox(lead)).toMatchObject({
      applications: [{ ...orphan, status: 'withdrawn' }],
      invites: [{ ...orphan, status: 'cancelled' }],
      slots: [{ ...orphan, status: 'cancelled' }],
      messages: [
        { body: expect.stringMatching(/^Your audition for Lead actor .* has been cancelled/) },
      ],
    });
    expect((await recruiter.get(`/invites/${unanswered.id}`)).body.message).toBe(
      'This invite is no longer available.',
    );
    const totals = ['/slots?when=upcoming', '/shortlist', '/threads', '/notifications'].map(
      async (path) => (await recruiter.get(path)).body.total,
    );
    expect(await Promise.all(totals)).toEqual([0, 0, 1, 2]);
  });

  test('of a publish and a delete at once, exactly one succeeds', async () => {
    for (let round = 0; round < 8; round++) {
      const call = await draftCall(me);
      const replies = await Promise.all([
        setStatus(`/calls/${call.id}`, 'published'),
        me.delete(`/projects/${call.projectId}`),
      ]);
      expect([
        [200, 409],
        [404, 200],
      ]).toContainEqual(replies.map(({ status }) => status));
    }
  });

  test('a list is paged, with nobody twice', async () => {
    const recruiter = await api.signUp();
    await api.setTime(Date.now());
    for (let count = 0; count < 5; count++) await addProject(recruiter);
    const pages = await Promise.all(
      [1, 2, 3, 4].map(
        async (page) => (await recruiter.get(`/projects?pageSize=2&page=${page}`)).body,
      ),
    );
    expect(pages.map(({ items, total }) => [items.length, total])).toEqual([
      [2, 5],
      [2, 5],
      [1, 5],
      [0, 5],
    ]);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(5);
  });
});

describe('applications', () => {
  test('an artist applies once, and reading changes nothing', async () => {
    const call = await publishCall(me);
    const { id } = await artist.apply(
      call.id,
      asha,
      'On stage 2019-2023. Call +91 98200 12345 or asha@example.com',
    );
    const again = await api.artistApp.post('/artist-app/applications', {
      callId: call.id,
      artistId: asha,
    });
    expect(refusal(again)).toEqual([409, 'already_applied']);
    await get(`/applications/${id}`);
    expect(await get(`/applications/${id}`)).toMatchObject({
      status: 'new',
      coverNote: 'On stage 2019-2023. Call ••• or •••',
    });
    expect((await get(`/calls/${call.id}`)).applicationCount).toBe(1);
  });

  test('one never returns to new, and withdrawn is final', async () => {
    const { id } = await artist.apply((await publishCall(me)).id, asha);
    const path = `/applications/${id}`;
    const statuses = [];
    for (const status of [
      'viewed',
      'new',
      'shortlisted',
      'rejected',
      'shortlisted',
      'viewed',
      'withdrawn',
    ]) {
      statuses.push((await setStatus(path, status)).status);
    }
    expect(statuses).toEqual([200, 409, 200, 200, 200, 200, 409]);
    expect((await get(path)).status).toBe('viewed');
    await artist.withdraw(id);
    expect(refusal(await setStatus(path, 'shortlisted'))).toEqual([409, 'application_withdrawn']);
  });

  test('distance is from the call, or from the business when the call is remote', async () => {
    const pune = { lat: 18.52, lng: 73.86 };
    const [hidden, inPune, inThane] = await api.addArtists(
      {},
      { geo: { lat: 18.5234, lng: 73.8567 } },
      { geo: { lat: 19.2, lng: 72.97 } },
    );
    const onSet = await publishCall(me, { geo: pune, city: 'Pune' });
    const remote = await publishCall(me, { geo: pune, city: 'Pune', mode: 'remote' });
    for (const call of [onSet, remote])
      for (const id of [hidden, inPune, inThane]) await artist.apply(call.id, id);
    await api.db.update(artists).set({ visible: false }).where(eq(artists.id, hidden));

    const byDistance = async ({ id }) =>
      (await get(`/applications?callId=${id}&sort=distance`)).items.map((item) => [
        item.artistId,
        item.distanceKm,
      ]);
    expect(await byDistance(onSet)).toEqual([
      [inPune, 0],
      [inThane, 120.4],
      [hidden, null],
    ]);
    expect(await byDistance(remote)).toEqual([
      [inThane, 16.4],
      [inPune, 120.5],
      [hidden, null],
    ]);
  });

  test('sorting everything by distance covers archived projects and deleted calls', async () => {
    const recruiter = await api.signUp();
    const roles = [
      await publishCall(recruiter),
      await publishCall(recruiter),
      await publishCall(recruiter),
    ];
    const ids = await api.addArtists(
      ...Array.from({ length: 9 }, (_, place) => ({
        geo: { lat: 19.08 + place / 10, lng: 72.88 },
      })),
      { geo: { lat: -19.08, lng: -107.12 } },
    );
    for (const [place, id] of ids.entries()) await artist.apply(roles[place % 3].id, id);
    await recruiter.get('/applications?sort=distance');
    for (const { id } of roles) await recruiter.patch(`/calls/${id}`, { status: 'closed' });
    await recruiter.patch(`/projects/${roles[0].projectId}`, { status: 'archived' });
    await recruiter.delete(`/projects/${roles[1].projectId}`);
    await api.db.update(artists).set({ visible: false }).where(eq(artists.id, ids[2]));

    const artistsOn = async (query) =>
      (await recruiter.get(`/applications?sort=distance&${query}`)).body.items.map(
        ({ artistId }) => artistId,
      );
    const pages = await Promise.all([1, 2, 3].map((page) => artistsOn(`pageSize=4&page=${page}`)));
    expect(pages.flat()).toEqual([...ids.toSpliced(2, 1), ids[2]]);
    // The new ones are the dashboard's count, which leaves archived projects out.
    expect(await artistsOn('status=new')).toEqual([5, 8, 2].map((place) => ids[place]));
  });

  test('the list is newest first, and its counts ignore the status filter', async () => {
    const call = await publishCall(me);
    const made = [];
    for (const [hour, id] of [asha, ben, chitra].entries()) {
      await api.setTime(hoursFromNow(hour));
      made.push(await artist.apply(call.id, id));
    }
    await setStatus(`/applications/${made[1].id}`, 'rejected');
    expect(await get(`/applications?projectId=${call.projectId}&status=new`)).toMatchObject({
      items: [{ artistId: chitra }, { artistId: asha }],
      total: 2,
      counts: { new: 2, viewed: 0, shortlisted: 0, rejected: 1, withdrawn: 0 },
    });
    const span = `from=${made[1].createdAt}&to=${made[2].createdAt}`;
    expect((await get(`/applications?callId=${call.id}&${span}`)).items).toMatchObject([
      { artistId: ben },
    ]);
  });
});

describe('the shortlist', () => {
  async function applicant() {
    const call = await publishCall(me);
    const { id } = await artist.apply(call.id, asha);
    return {
      call,
      path: `/applications/${id}`,
      entries: async (filter = '') =>
        (await get(`/shortlist?projectId=${call.projectId}${filter}`)).items,
    };
  }

  test('a swipe adds the applicant, and undoing it removes them', async () => {
    const { call, path, entries } = await applicant();
    for (const undone of ['viewed', 'rejected']) {
      await setStatus(path, 'shortlisted');
      expect(await entries()).toMatchObject([{ artistId: asha, callIds: [call.id] }]);
      await setStatus(path, undone);
      expect(await entries()).toEqual([]);
    }
  });

  test('undoing keeps an entry that has a note', async () => {
    const { path, entries } = await applicant();
    await setStatus(path, 'shortlisted');
    await me.patch(`/shortlist/${(await entries())[0].id}`, { note: 'Great tape' });
    await setStatus(path, 'viewed');
    expect(await entries()).toMatchObject([{ note: 'Great tape', callIds: [] }]);
  });

  test('undoing keeps an entry that was there before', async () => {
    const { call, path, entries } = await applicant();
    await me.post('/shortlist', { projectId: call.projectId, artistId: asha });
    await setStatus(path, 'shortlisted');
    await setStatus(path, 'viewed');
    expect(await entries()).toMatchObject([{ callIds: [] }]);
  });

  test('an artist is listed once, linked to any number of calls', async () => {
    const { call, path, entries } = await applicant();
    const { projectId } = call;
    const second = await draftCall(me, { projectId });
    await setStatus(path, 'shortlisted');
    const entry = { projectId, artistId: asha, callId: second.id };
    expect((await me.post('/shortlist', entry)).body.callIds.sort()).toEqual(
      [call.id, second.id].sort(),
    );
    expect(refusal(await me.post('/shortlist', entry))).toEqual([409, 'already_shortlisted']);
    expect(
      (await me.post('/shortlist', { ...entry, callId: (await draftCall(me)).id })).status,
    ).toBe(422);

    await setStatus(path, 'viewed');
    expect(await entries(`&callId=${second.id}`)).toMatchObject([{ callIds: [second.id] }]);
    expect(await entries(`&callId=${call.id}`)).toEqual([]);
  });

  test('linking another call keeps the first note', async () => {
    const { id: callId, projectId } = await draftCall(me);
    await me.post('/shortlist', { projectId, artistId: asha, note: 'Sings' });
    const { body } = await me.post('/shortlist', {
      projectId,
      artistId: asha,
      callId,
      note: 'Rides',
    });
    expect(body.note).toBe('Sings\nRides');
  });

  test('an applicant who is unlinked or removed is no longer shortlisted', async () => {
    const { path, entries } = await applicant();
    await setStatus(path, 'shortlisted');
    const entryPath = `/shortlist/${(await entries())[0].id}`;
    expect((await me.patch(entryPath, { callIds: [] })).body.callIds).toEqual([]);
    expect((await get(path)).status).toBe('viewed');
    await setStatus(path, 'shortlisted');
    await me.delete(entryPath);
    expect([(await get(path)).status, await entries()]).toEqual(['viewed', []]);
  });

  test('a bulk add reports on each artist', async () => {
    const { id: projectId } = await addProject(me);
    await me.post('/shortlist', { projectId, artistId: ben });
    const { body } = await me.post('/shortlist/bulk', {
      projectId,
      artistIds: [asha, ben, 'nobody', asha],
    });
    expect(body.results).toEqual([
      { artistId: asha, ok: true },
      { artistId: ben, ok: false, code: 'already_shortlisted' },
      { artistId: 'nobody', ok: false, code: 'not_found' },
    ]);
    expect((await get(`/projects/${projectId}`)).shortlistCount).toBe(2);
  });
});

describe('upkeep', () => {
  test('a sweep stores what reads already showed', async () => {
    const call = await publishCall(me, { deadline: hoursFromNow(72).slice(0, 10) });
    const invite = await inviteArtist(me, call.id, asha, {
      slot: aSlot({ start: hoursFromNow(200) }),
    });
    const slot = await proposeSlot(me, call.id, ben);
    await artist.answerSlot(slot.id, 'confirmed');
    await api.setTime(hoursFromNow(120));
    const paths = [
      `/calls/${call.id}`,
      `/invites/${invite.id}`,
      `/slots/${invite.slotId}`,
      `/slots/${slot.id}`,
    ];
    const before = await Promise.all(paths.map(get));
    expect(before.map(({ status }) => status)).toEqual(['closed', 'expired', 'cancelled', 'done']);

    await sweepLapses(api.context);
    expect(await Promise.all(paths.map(get))).toEqual(before);
    const stored = [calls, invites, slots, slots].map(
      async (table, place) =>
        (await api.db.select().from(table).where(eq(table.id, before[place].id)))[0].status,
    );
    expect(await Promise.all(stored)).toEqual(['closed', 'expired', 'cancelled', 'done']);
  });

  async function busyRecruiter() {
    const recruiter = await api.signUp();
    const [lead] = await api.addArtists({});
    const call = await publishCall(recruiter);
    const { id } = await artist.apply(call.id, lead);
    await recruiter.patch(`/applications/${id}`, { status: 'shortlisted' });
    await artist.answerInvite(
      (await inviteArtist(recruiter, call.id, lead, { slot: aSlot() })).id,
      'accepted',
    );
    await inviteArtist(recruiter, call.id, asha, { slot: aSlot() });
    return { recruiter, lead, call };
  }
  const EMPTY_INBOX = {
    applications: [],
    invites: [],
    requests: [],
    slots: [],
    messages: [],
    hasMore: false,
  };

  test('a deleted account leaves cancellations for artists to see, until day 28', async () => {
    const { recruiter, lead, call } = await busyRecruiter();
    await api.setTime(Date.now());
    await recruiter.delete('/account');
    const deletedAt = api.context.now().getTime();
    const { messages, slots: booked } = await inbox(lead);
    expect([booked[0].status, messages[0].body]).toEqual([
      'cancelled',
      expect.stringContaining('cancelled'),
    ]);
    const late = [
      await api.artistApp.post('/artist-app/applications', { callId: call.id, artistId: ben }),
      await api.artistApp.post('/artist-app/messages', {
        threadId: messages[0].threadId,
        body: 'Why?',
      }),
    ];
    expect(late.map(refusal)).toEqual([
      [409, 'call_closed'],
      [409, 'recruiter_deleted'],
    ]);

    await api.setTime(deletedAt + 27 * 86_400_000);
    await api.sweep();
    expect((await inbox(lead)).messages).toHaveLength(1);
    await api.setTime(deletedAt + 28 * 86_400_000);
    await api.sweep();
    expect(await inbox(lead)).toEqual(EMPTY_INBOX);
  });

  test('no trigger stands in the way of erasing a recruiter in mid-work', async () => {
    const { recruiter, lead } = await busyRecruiter();
    await api.db.delete(recruiters).where(eq(recruiters.id, recruiter.id));
    expect(await inbox(lead)).toEqual(EMPTY_INBOX);
    expect(await api.db.$count(applications, eq(applications.recruiterId, recruiter.id))).toBe(0);
  });
});
