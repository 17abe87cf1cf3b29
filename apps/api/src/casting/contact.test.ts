import { eq, sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { artists } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import {
  artistActions,
  aSlot,
  draftCall,
  hoursFromNow,
  inviteArtist,
  messageArtist,
  proposeSlot,
  publishCall,
} from '../testing/workflow';
import { contactedArtistIds } from './contacted';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
const HOUR = 3_600_000;
afterEach(() => api.setTime());

const refusal = ({ status, body }) => [status, body.code];
const inbox = async (id) => (await api.artistApp.get(`/artist-app/artists/${id}/inbox`)).body;
const answer = (path, status) => api.artistApp.patch(`/artist-app${path}`, { status });

/** A new recruiter with a published call, and two artists of their own. */
async function casting() {
  const me = await api.signUp();
  const [asha, ben] = await api.addArtists({}, { stageName: 'Ben Ode' });
  const { id: callId } = await publishCall(me);
  return { me, asha, ben, callId, get: async (path) => (await me.get(path)).body };
}

describe('invites', () => {
  test('twelve identical invites at once make one, with one slot', async () => {
    const { me, asha, callId, get } = await casting();
    const body = { callId, artistId: asha, slot: aSlot() };
    const replies = await Promise.all(Array.from({ length: 12 }, () => me.post('/invites', body)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(11).fill(409)]);
    expect(replies.find(({ status }) => status === 409).body.message).toMatch(
      /already has an open invite/,
    );
    expect([(await get('/invites')).total, (await get('/slots')).total]).toEqual([1, 1]);
  });

  test('an invite needs a published call and a future slot, or nothing is made', async () => {
    const { me, asha, callId, get } = await casting();
    const draft = await draftCall(me);
    expect(refusal(await me.post('/invites', { callId: draft.id, artistId: asha }))).toEqual([
      409,
      'call_not_published',
    ]);
    const past = await me.post('/invites', {
      callId,
      artistId: asha,
      slot: aSlot({ start: hoursFromNow(-1) }),
    });
    expect(past.body.fields).toEqual({ 'slot.start': 'A slot must start in the future.' });
    expect((await get('/invites')).total).toBe(0);
  });

  test('accepting confirms the slot and keeps the invite open, with one notification', async () => {
    const { me, asha, callId, get } = await casting();
    const { id } = await inviteArtist(me, callId, asha, { slot: aSlot() });
    await artist.answerInvite(id, 'accepted');
    await artist.answerInvite(id, 'accepted');
    expect(await get(`/invites/${id}`)).toMatchObject({
      status: 'accepted',
      respondedAt: expect.any(String),
      slot: { status: 'confirmed' },
    });
    expect((await get('/notifications')).items).toMatchObject([
      {
        kind: 'invite_response',
        refType: 'invite',
        refId: id,
        text: 'Asha Rao accepted your invite for Lead actor',
      },
    ]);
    expect(refusal(await me.post('/invites', { callId, artistId: asha }))).toEqual([
      409,
      'already_invited',
    ]);
    expect((await get('/invites?answered=true')).total).toBe(1);
    expect((await answer(`/invites/${id}`, 'declined')).body.status).toBe('declined');
    expect(refusal(await answer(`/invites/${id}`, 'accepted'))).toEqual([409, 'invite_declined']);
  });

  test('declining, cancelling or deleting releases the slot and allows a new invite', async () => {
    const { me, asha, callId, get } = await casting();
    const endings = [
      (path) => answer(path, 'declined'),
      (path) => me.patch(path, { status: 'cancelled' }),
      (path) => me.delete(path),
    ];
    for (const end of endings) {
      const { id, slotId } = await inviteArtist(me, callId, asha, { slot: aSlot() });
      expect((await end(`/invites/${id}`)).status).toBe(200);
      expect((await get(`/slots/${slotId}`)).status).toBe('cancelled');
      expect([404, 409]).toContain((await answer(`/invites/${id}`, 'accepted')).status);
    }
  });

  test('an invite expires after 14 days with no sweep, and then blocks nothing', async () => {
    const { me, asha, callId, get } = await casting();
    const invite = await inviteArtist(me, callId, asha, {
      slot: aSlot({ start: hoursFromNow(15 * 24) }),
    });
    const expiry = Date.parse(invite.sentAt) + 14 * 24 * HOUR;
    await api.setTime(expiry - 1);
    expect([
      (await get('/invites?status=sent')).total,
      (await get('/slots?when=upcoming')).total,
    ]).toEqual([1, 1]);

    await api.setTime(expiry);
    expect([
      (await get('/invites?status=sent')).total,
      (await get('/slots?when=upcoming')).total,
    ]).toEqual([0, 0]);
    expect(refusal(await answer(`/invites/${invite.id}`, 'accepted'))).toEqual([
      409,
      'invite_expired',
    ]);
    expect(refusal(await answer(`/slots/${invite.slotId}`, 'confirmed'))).toEqual([
      409,
      'slot_cancelled',
    ]);
    await expect(
      api.db.execute(sql`update invites set status = 'accepted' where id = ${invite.id}`),
    ).rejects.toMatchObject({ cause: { hint: 'invite_expired' } });
    expect((await inviteArtist(me, callId, asha)).status).toBe('sent');
    expect(await get(`/invites/${invite.id}`)).toMatchObject({
      status: 'expired',
      slot: { status: 'cancelled' },
    });
  });

  test('moving the deadline moves the expiry', async () => {
    const { me, asha, callId, get } = await casting();
    const { id, expiresAt } = await inviteArtist(me, callId, asha);
    const moveTo = async (days) =>
      (await me.patch(`/calls/${callId}`, { deadline: hoursFromNow(days * 24).slice(0, 10) })).body;
    const { closesAt } = await moveTo(3);
    expect((await get(`/invites/${id}`)).expiresAt).toBe(closesAt);
    await moveTo(40);
    expect((await get(`/invites/${id}`)).expiresAt).toBe(expiresAt);
  });

  test('closing a call expires sent invites, and keeps accepted ones and their slots', async () => {
    const { me, asha, ben, callId, get } = await casting();
    const kept = await inviteArtist(me, callId, asha, { slot: aSlot() });
    const lost = await inviteArtist(me, callId, ben, { slot: aSlot() });
    await artist.answerInvite(kept.id, 'accepted');
    await me.patch(`/calls/${callId}`, { status: 'closed' });
    expect(await get(`/invites/${kept.id}`)).toMatchObject({
      status: 'accepted',
      slot: { status: 'confirmed' },
    });
    expect(await get(`/invites/${lost.id}`)).toMatchObject({
      status: 'expired',
      slot: { status: 'cancelled' },
    });
    expect((await proposeSlot(me, callId, asha)).status).toBe('proposed');
  });

  test('an answer that races the closing either counts in full or is refused', async () => {
    const { me, asha, get } = await casting();
    for (let round = 0; round < 8; round++) {
      const call = await publishCall(me);
      const { id } = await inviteArtist(me, call.id, asha, { slot: aSlot() });
      const [answered, closed] = await Promise.all([
        answer(`/invites/${id}`, 'accepted'),
        me.patch(`/calls/${call.id}`, { status: 'closed' }),
      ]);
      const { status, slot } = await get(`/invites/${id}`);
      expect([
        [200, 200, 'accepted', 'confirmed'],
        [200, 409, 'expired', 'cancelled'],
      ]).toContainEqual([closed.status, answered.status, status, slot.status]);
    }
  });

  test("an invite can carry an earlier slot, but only that artist's", async () => {
    const { me, asha, ben, callId } = await casting();
    const { id: slotId } = await proposeSlot(me, callId, asha);
    expect((await me.post('/invites', { callId, artistId: ben, slotId })).status).toBe(422);
    expect((await inviteArtist(me, callId, asha, { slotId })).slot.id).toBe(slotId);
    expect(await contactedArtistIds(api.db, me.id, callId)).toEqual([asha]);
  });

  test('a bulk invite fills each message once, and reports on each artist', async () => {
    const { me, asha, ben, callId, get } = await casting();
    const [odd, long] = await api.addArtists(
      { stageName: '{role} $&' },
      { stageName: 'L'.repeat(60) },
    );
    await inviteArtist(me, callId, ben);
    const padding = '.'.repeat(960);
    const { body } = await me.post('/invites/bulk', {
      callId,
      artistIds: [asha, ben, odd, long, 'nobody'],
      message: `{name} as {role}${padding}`,
      slot: aSlot(),
    });
    expect(body.results.map(({ ok, code }) => code ?? ok)).toEqual([
      true,
      'already_invited',
      true,
      'too_long',
      'not_found',
    ]);
    expect((await get(`/invites?artistId=${odd}`)).items).toMatchObject([
      { message: `{role} $& as Lead actor${padding}`, slot: { artistId: odd } },
    ]);
    expect((await get('/slots')).total).toBe(2);
  });
});

describe('slots', () => {
  test('a start may end at the minute, but needs its offset', async () => {
    const { me, asha, callId } = await casting();
    const propose = (start) => me.post('/slots', { callId, artistId: asha, ...aSlot({ start }) });
    expect((await propose('2099-03-14T10:00+05:30')).body.start).toBe('2099-03-14T04:30:00.000Z');
    expect((await propose('2099-03-14T10:00')).body.fields).toHaveProperty('start');
  });

  test('a slot starts in the future, and its link is a web address', async () => {
    const { me, asha, callId } = await casting();
    await api.setTime(Date.now());
    const wrongs = [
      { start: api.context.now().toISOString() },
      { start: '9999-12-31T23:59:00-23:00' },
      { durationMin: 14 },
      { durationMin: 241 },
      { videoLink: 'javascript:alert(1)' },
    ];
    for (const wrong of wrongs) {
      const { body } = await me.post('/slots', aSlot({ callId, artistId: asha, ...wrong }));
      expect(Object.keys(body.fields)).toEqual(Object.keys(wrong));
    }
    const slot = await proposeSlot(me, callId, asha, {
      start: '2127-03-14T10:00:00-04:00',
      videoLink: 'meet.example/a',
    });
    expect(slot).toMatchObject({
      start: '2127-03-14T14:00:00.000Z',
      videoLink: 'https://meet.example/a',
    });
    expect((await me.patch(`/slots/${slot.id}`, { start: hoursFromNow(-1) })).status).toBe(422);
  });

  test('overlaps are allowed with a warning; slots that touch or are cancelled raise none', async () => {
    const { me, asha, ben, callId, get } = await casting();
    const at = (time) => `2127-05-01T${time}:00Z`;
    const first = await proposeSlot(me, callId, asha, { start: at('08:00'), durationMin: 240 });
    expect((await proposeSlot(me, callId, ben, { start: at('12:00') })).overlaps).toEqual([]);
    const clash = await proposeSlot(me, callId, ben, { start: at('11:30') });
    expect(clash.overlaps).toMatchObject([{ id: first.id, artist: { stageName: 'Asha Rao' } }]);
    const overlaps = `/slots/overlaps?start=${at('11:45')}&durationMin=30&exceptId=${clash.id}`;
    expect((await get(overlaps)).total).toBe(2);
    await me.patch(`/slots/${first.id}`, { status: 'cancelled' });
    expect((await get(overlaps)).total).toBe(1);
  });

  test('moving, cancelling or deleting a confirmed slot tells the artist, in the time of the call', async () => {
    const { me, asha, callId, get } = await casting();
    const { id } = await proposeSlot(me, callId, asha, { start: '2127-05-01T04:30:00Z' });
    const path = `/slots/${id}`;
    await me.patch(path, { start: '2127-05-02T04:30:00Z' });
    await artist.answerSlot(id, 'confirmed', '2127-05-02T04:30:00Z');
    expect(
      (await me.patch(path, { start: '2127-05-02T10:00:00+05:30', notes: 'Private' })).body.status,
    ).toBe('confirmed');
    expect((await me.patch(path, { place: 'Studio 2' })).body.status).toBe('confirmed');
    expect((await me.patch(path, { start: '2127-05-03T09:00:00Z' })).body.status).toBe('proposed');
    await artist.answerSlot(id, 'confirmed', '2127-05-03T09:00:00Z');
    await me.patch(path, { status: 'cancelled' });
    await me.patch(path, { status: 'cancelled' });
    const other = await proposeSlot(me, callId, asha, {
      start: '2127-05-04T04:30:00Z',
      type: 'interview',
    });
    await artist.answerSlot(other.id, 'confirmed');
    await me.delete(`/slots/${other.id}`);

    const theirs = await inbox(asha);
    expect(theirs.messages.map(({ body }) => body)).toEqual([
      'Your audition for Lead actor on Fri 2 May 2127 at 10:00 (Mumbai time) has a new place: Studio 2',
      'Your audition for Lead actor on Fri 2 May 2127 at 10:00 (Mumbai time) has been moved to Sat 3 May 2127 at 14:30, for 30 minutes. Please confirm the new time.',
      'Your audition for Lead actor on Sat 3 May 2127 at 14:30 (Mumbai time) has been cancelled.',
      'Your interview for Lead actor on Sun 4 May 2127 at 10:00 (Mumbai time) has been cancelled.',
    ]);
    expect(JSON.stringify(theirs)).not.toContain('Private');
    expect((await get('/notifications')).items.map(({ kind }) => kind)).toEqual(
      Array(3).fill('slot_response'),
    );
    expect(refusal(await me.patch(path, { start: hoursFromNow(5) }))).toEqual([
      409,
      'slot_cancelled',
    ]);
    expect(refusal(await answer(path, 'confirmed'))).toEqual([409, 'slot_cancelled']);
  });

  test('a declined slot is proposed again by moving it, even after its invite has lapsed', async () => {
    const { me, asha, callId } = await casting();
    const { slotId } = await inviteArtist(me, callId, asha, { slot: aSlot() });
    await artist.answerSlot(slotId, 'declined');
    expect(refusal(await answer(`/slots/${slotId}`, 'confirmed'))).toEqual([409, 'slot_declined']);
    await api.setTime(hoursFromNow(15 * 24));
    expect((await me.patch(`/slots/${slotId}`, { start: hoursFromNow(16 * 24) })).body.status).toBe(
      'proposed',
    );
  });

  test('a slot is upcoming for 168 hours before it starts, and done when it ends', async () => {
    const { me, asha, ben, callId, get } = await casting();
    const details = { start: hoursFromNow(200) };
    const start = Date.parse(details.start);
    const { id } = await proposeSlot(me, callId, asha, details);
    const unanswered = await proposeSlot(me, callId, ben, details);
    await artist.answerSlot(id, 'confirmed');
    const seen = [];
    for (const time of [start - 168 * HOUR - 1, start - 168 * HOUR, start, start + HOUR / 2]) {
      await api.setTime(time);
      const totals = ['upcoming', 'future', 'past'].map(
        async (when) => (await get(`/slots?when=${when}`)).total,
      );
      seen.push([(await get(`/slots/${id}`)).status, ...(await Promise.all(totals))]);
    }
    expect(seen).toEqual([
      ['confirmed', 0, 2, 0],
      ['confirmed', 2, 2, 0],
      ['confirmed', 0, 2, 0],
      ['done', 0, 0, 2],
    ]);
    expect(refusal(await me.patch(`/slots/${id}`, { status: 'cancelled' }))).toEqual([
      409,
      'slot_done',
    ]);
    expect(refusal(await answer(`/slots/${unanswered.id}`, 'confirmed'))).toEqual([
      409,
      'slot_started',
    ]);
    expect((await me.patch(`/slots/${id}`, { notes: 'Call back' })).body).toMatchObject({
      status: 'done',
      notes: 'Call back',
    });
  });
});

describe('messages', () => {
  test('a retried send makes one message, which stays as written', async () => {
    const { me, asha, get } = await casting();
    const body = '<b>{name}</b>, ring 98200 12345';
    const send = () => me.post('/messages', { artistId: asha, body }, { 'idempotency-key': 'one' });
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.body).toEqual(first.body);
    expect((await get(`/messages?artistId=${asha}`)).items).toMatchObject([{ body }]);
  });

  test('replies are unread until the thread is marked, and the latest thread leads', async () => {
    const { me, asha, ben, get } = await casting();
    const { threadId } = await messageArtist(me, asha);
    await messageArtist(me, ben);
    await api.setTime(hoursFromNow(1));
    await artist.reply(threadId, 'One');
    await artist.reply(threadId, 'Two');
    const bodies = (await get(`/messages?threadId=${threadId}`)).items.map(({ body }) => body);
    expect(bodies).toEqual(['Two', 'One', 'Hello']);
    expect(await get('/threads')).toMatchObject({
      unread: 2,
      items: [
        { id: threadId, unreadForRecruiter: 2, lastMessage: { body: 'Two', readAt: null } },
        { artistId: ben },
      ],
    });
    expect((await get('/notifications')).items[0]).toMatchObject({
      kind: 'message',
      refType: 'thread',
      refId: threadId,
    });

    const { body } = await me.patch(`/threads/${threadId}`, { unreadForRecruiter: 0 });
    expect(body).toMatchObject({
      unreadForRecruiter: 0,
      lastMessage: { readAt: expect.any(String) },
    });
    expect((await get('/notifications')).unread).toBe(0);
    expect((await me.post('/threads', { artistId: asha })).body.id).toBe(threadId);
  });

  test('a bulk message fills {name}, and needs a call for {role}', async () => {
    const { me, asha, ben, callId } = await casting();
    const bulk = { artistIds: [asha, ben], body: 'Hi {name}, about {role}' };
    expect((await me.post('/messages/bulk', bulk)).body.fields).toHaveProperty('callId');
    await me.post('/messages/bulk', { ...bulk, callId });
    expect((await inbox(ben)).messages).toMatchObject([{ body: 'Hi Ben Ode, about Lead actor' }]);
  });
});

describe('notifications', () => {
  test('they are marked one at a time or all at once', async () => {
    const { me, asha, ben, callId, get } = await casting();
    await artist.withdraw((await artist.apply(callId, asha)).id);
    await artist.apply(callId, ben);
    const { items } = await get('/notifications');
    expect(items.map(({ text }) => text)).toEqual([
      'Ben Ode applied for Lead actor',
      'Asha Rao withdrew from Lead actor',
      'Asha Rao applied for Lead actor',
    ]);
    expect((await me.patch(`/notifications/${items[0].id}`, { read: true })).body.read).toBe(true);
    expect((await get('/notifications')).unread).toBe(2);
    await me.patch('/notifications', { read: true });
    expect(await get('/notifications')).toMatchObject({ unread: 0, total: 3 });
  });
});

test.each([
  ['hidden', (id) => api.db.update(artists).set({ visible: false }).where(eq(artists.id, id))],
  ['deleted', (id) => api.db.delete(artists).where(eq(artists.id, id))],
])(
  'the records of a %s artist stay, without their name and with no contact',
  async (_state, remove) => {
    const { me, asha, callId, get } = await casting();
    const application = await artist.apply(callId, asha, 'Regards, Asha');
    await me.patch(`/applications/${application.id}`, { status: 'shortlisted' });
    const invite = await inviteArtist(me, callId, asha, { slot: aSlot() });
    await artist.answerInvite(invite.id, 'accepted');
    await artist.reply((await messageArtist(me, asha)).threadId);
    await remove(asha);

    for (const path of ['/applications', '/shortlist', '/invites', '/slots', '/threads']) {
      const page = await get(path);
      expect(page.items).toMatchObject([{ artistId: asha, artist: null }]);
      expect(JSON.stringify(page)).not.toContain('Asha');
    }
    expect((await get('/notifications')).items.map(({ text }) => text.slice(0, 9))).toEqual(
      Array(3).fill('An artist'),
    );
    const { id: otherCall, projectId } = await publishCall(me);
    const replies = [
      await me.post('/invites', { callId: otherCall, artistId: asha }),
      await me.post('/slots', aSlot({ callId, artistId: asha })),
      await me.patch(`/slots/${invite.slotId}`, { start: hoursFromNow(50) }),
      await me.post('/messages', { artistId: asha, body: 'Hi' }),
      await me.post('/shortlist', { projectId, artistId: asha }),
    ];
    expect(replies.map(({ status, body }) => [status, body.message])).toEqual(
      replies.map(() => [404, 'Profile no longer available']),
    );
    expect((await me.patch(`/slots/${invite.slotId}`, { status: 'cancelled' })).status).toBe(200);
  },
);
