import { sql } from 'drizzle-orm';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../app';
import { apiForFile } from '../testing/api-for-file';
import { apiClient } from '../testing/client';
import { runSql, TEST_SERVER } from '../testing/databases';
import { openEventStream } from '../testing/event-stream';
import {
  addProject,
  artistActions,
  inviteArtist,
  messageArtist,
  proposeSlot,
  publishCall,
} from '../testing/workflow';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
const [asha, ben] = await api.addArtists({}, { stageName: 'Ben Ode' });

/** Resolves once the stream has caught up, which its first refresh says. */
async function listen({ token }, lastEventId?, url = api.url) {
  const stream = await openEventStream(url, token, { lastEventId });
  onTestFinished(stream.close);
  await expect.poll(() => stream.events.at(-1)?.event).toBe('refresh');
  return { ...stream, refIds: () => stream.pushes().map(({ refId }) => refId) };
}

async function twoInvites() {
  const me = await api.signUp();
  const call = await publishCall(me);
  const first = await inviteArtist(me, call.id, asha);
  return { me, call, first: first.id, second: (await inviteArtist(me, call.id, ben)).id };
}

test("a response is pushed to each of its recruiter's apps, and to nobody else", async () => {
  const { me, first } = await twoInvites();
  const stranger = await api.signUp();
  const [phone, tablet, other] = [await listen(me), await listen(me), await listen(stranger)];
  await artist.answerInvite(first, 'accepted');
  const { items } = (await me.get('/notifications')).body;
  await expect.poll(phone.pushes).toEqual(items);
  await expect.poll(tablet.pushes).toEqual(items);

  await addProject(stranger);
  await expect.poll(() => other.events.length).toBeGreaterThan(1);
  expect(other.pushes()).toEqual([]);
});

test('a toggle silences its pushes, but not the list or the refresh', async () => {
  const { me, call, first } = await twoInvites();
  const slot = await proposeSlot(me, call.id, ben);
  const { threadId } = await messageArtist(me, ben);
  await me.put('/me/notify-prefs', { responses: false, applications: false });
  const stream = await listen(me);
  await artist.answerInvite(first, 'declined');
  await expect.poll(() => Number(stream.events.at(-1).id)).toBeGreaterThan(0);
  await artist.answerSlot(slot.id, 'confirmed');
  await artist.apply(call.id, ben);
  await artist.reply(threadId);
  await expect.poll(stream.refIds).toEqual([threadId]);
  expect((await me.get('/notifications')).body.total).toBe(4);
});

test('a swipe is one refresh, which names what it touched', async () => {
  const me = await api.signUp();
  const call = await publishCall(me);
  const { id } = await artist.apply(call.id, asha);
  const stream = await listen(me);
  // Whatever the steps above still had to say comes before this.
  const marker = await addProject(me);
  await expect.poll(() => stream.events.at(-1).data.ids.projects).toContain(marker.id);
  const before = stream.events.length;
  await me.patch(`/applications/${id}`, { status: 'shortlisted' });
  await expect
    .poll(() => stream.events.slice(before))
    .toMatchObject([
      {
        data: {
          subjects: ['candidates', 'applications', 'shortlist'],
          ids: { candidates: [`${call.id}:${asha}`], applications: [id] },
        },
      },
    ]);
});

test('hiding an artist refreshes the recruiters who list them', async () => {
  const me = await api.signUp();
  const [shy] = await api.addArtists({});
  await messageArtist(me, shy);
  const stream = await listen(me);
  await api.db.execute(sql`update artists set visible = false where id = ${shy}`);
  await expect.poll(() => stream.events.length).toBeGreaterThan(1);
});

test('a stream resumes after the last id seen, and a new one replays nothing', async () => {
  const { me, call, first, second } = await twoInvites();
  const before = await listen(me);
  before.close();
  await artist.answerInvite(first, 'accepted');
  await artist.answerInvite(second, 'declined');

  const resumed = await listen(me, before.events.at(-1).id);
  expect(resumed.refIds()).toEqual([first, second]);
  expect((await listen(me, resumed.events[0].id)).refIds()).toEqual([second]);
  const fresh = [await listen(me), await listen(me, 'nonsense'), await listen(me, '999999999')];
  const application = await artist.apply(call.id, asha);
  for (const stream of fresh) await expect.poll(stream.refIds).toEqual([application.id]);
});

test('signing out ends that stream alone, and deleting the account ends the rest', async () => {
  const { me, first } = await twoInvites();
  const { token } = (
    await api.anonymous.post('/auth/login', { email: me.email, password: me.password })
  ).body;
  const [leaving, staying] = [await listen({ token }), await listen(me)];
  await apiClient(api.url, token).post('/auth/logout');
  await leaving.ended;
  await artist.answerInvite(first, 'accepted');
  await expect.poll(staying.refIds).toEqual([first]);
  await me.delete('/account');
  await staying.ended;
  expect((await me.get('/me/events')).status).toBe(401);
});

test('an account has 20 streams at most, and closing one frees its place', async () => {
  const me = await api.signUp();
  const streams = await Promise.all(Array.from({ length: 20 }, () => listen(me)));
  expect(await me.get('/me/events')).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('20') },
  });
  streams[0].close();
  await expect.poll(async () => (await openEventStream(api.url, me.token)).status).toBe(200);
});

test('another server on the database pushes too, and ends its streams when it closes', async () => {
  const { me, first } = await twoInvites();
  const other = await buildApp(api.context);
  const stream = await listen(
    me,
    undefined,
    `${await other.listen({ host: '127.0.0.1', port: 0 })}/api`,
  );
  await artist.answerInvite(first, 'accepted');
  await expect.poll(stream.refIds).toEqual([first]);
  await Promise.all([other.close(), stream.ended]);
});

describe.runIf(TEST_SERVER)('with another program on the server', () => {
  const url = api.context.settings.databaseUrl;
  const ACCEPT = `update invites set status = 'accepted' where id = $1`;

  test('check 8: a plain UPDATE is pushed and listed', async () => {
    const { me, first } = await twoInvites();
    const stream = await listen(me);
    await runSql(url, ACCEPT, [first]);
    await expect.poll(stream.pushes).toMatchObject([{ kind: 'invite_response', refId: first }]);
    expect((await me.get('/notifications')).body.items).toEqual(stream.pushes());
    expect((await me.get(`/invites/${first}`)).body.respondedAt).toEqual(expect.any(String));
  });

  test('a plain INSERT is counted and notified, and refused once the call is closed', async () => {
    const { me, call } = await twoInvites();
    const apply = (id) =>
      runSql(url, 'insert into applications (call_id, artist_id) values ($1, $2)', [call.id, id]);
    await apply(asha);
    expect((await me.patch(`/calls/${call.id}`, { status: 'closed' })).body.applicationCount).toBe(
      1,
    );
    expect((await me.get('/notifications')).body.items).toMatchObject([{ kind: 'application' }]);
    await expect(apply(ben)).rejects.toThrow('call_closed');
  });

  test('an open transaction delays nothing, and its late commit is not lost', async () => {
    const { me, first, second } = await twoInvites();
    const slow = new pg.Client(url);
    await slow.connect();
    onTestFinished(() => slow.end());
    await slow.query('begin');
    await slow.query(ACCEPT, [first]);

    const stream = await listen(me);
    await artist.answerInvite(second, 'accepted');
    await expect.poll(stream.refIds).toEqual([second]);
    stream.close();
    await slow.query('commit');
    expect((await listen(me, stream.events.at(-1).id)).refIds()).toEqual([first]);
  });

  test('a stream catches up after the server drops every connection', async () => {
    const { me, first } = await twoInvites();
    const stream = await listen(me);
    await runSql(
      url,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`,
    );
    await runSql(url, ACCEPT, [first]);
    await expect.poll(stream.refIds).toEqual([first]);
  });
});
