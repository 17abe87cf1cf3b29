import { randomUUID } from 'node:crypto';
import { planBackToBack } from '@callboard/contract';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { artists, invites } from '../../db/schema';
import { apiForFile } from '../../testing/api-for-file';
import {
  aSlot,
  artistActions,
  hoursFromNow,
  inviteArtist,
  proposeSlot,
  publishCall,
} from '../../testing/workflow';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
afterEach(() => api.setTime());

async function casting(people) {
  const me = await api.signUp();
  const call = await publishCall(me);
  const ids = await api.addArtists(...people);
  const read = async (path) => (await me.get(path)).body;
  const stageOf = async (id) => (await read(`/pipeline/${call.id}:${id}`)).stage;
  return { me, call, ids, read, stageOf };
}
const changeArtist = (id, change) => api.db.update(artists).set(change).where(eq(artists.id, id));
const inbox = async (id) => (await api.artistApp.get(`/artist-app/artists/${id}/inbox`)).body;
const later = (start, minutes) => new Date(Date.parse(start) + minutes * 60_000).toISOString();

describe('booking a day', () => {
  const at = (time) => `2099-01-05T${time}:00.000Z`;

  test('slots may touch when there is no gap', () => {
    const busy = [{ start: at('10:30'), durationMin: 30 }];
    expect(planBackToBack({ start: at('10:00'), durationMin: 30, gapMin: 0 }, 2, busy)).toEqual([
      at('10:00'),
      at('11:00'),
    ]);
  });

  test('a callback is booked once, also while the first audition is still to come', async () => {
    const { me, call, ids } = await casting([{}]);
    await proposeSlot(me, call.id, ids[0], { start: at('10:00') });
    await me.patch(`/pipeline/${call.id}:${ids[0]}`, { stage: 'callback' });
    const day = { ...aSlot({ start: at('15:00') }), callId: call.id, artistIds: ids, gapMin: 0 };
    const book = async () => (await me.post('/audition-days', day)).body.results[0];
    expect(await book()).toMatchObject({ ok: true, start: at('15:00') });
    expect(await book()).toMatchObject({ ok: false, code: 'already_booked' });
  });

  test('steps around held slots, skips who cannot come, and books what was previewed once', async () => {
    const { me, call, ids, read } = await casting([{}, {}, {}, {}, {}]);
    await proposeSlot(me, call.id, ids[1], { start: at('10:30'), durationMin: 240 });
    await changeArtist(ids[2], { visible: false });
    const day = {
      callId: call.id,
      artistIds: ids.slice(0, 4),
      type: 'audition',
      start: at('10:00'),
      durationMin: 20,
      gapMin: 10,
    };
    const { results } = (await me.post('/audition-days/preview', day)).body;
    expect(results.map(({ start, code }) => start ?? code)).toEqual([
      at('10:00'),
      'already_booked',
      'not_found',
      at('14:40'),
    ]);

    const booking = { ...day, expectedStarts: [at('10:00'), at('14:40')] };
    const late = await proposeSlot(me, call.id, ids[4], { start: at('14:45') });
    expect((await me.post('/audition-days', booking)).body.code).toBe('plan_changed');
    await me.patch(`/slots/${late.id}`, { status: 'cancelled' });
    const key = { 'idempotency-key': randomUUID() };
    await me.post('/audition-days', booking, key);
    expect((await me.post('/audition-days', booking, key)).body.results).toEqual(results);
    expect((await read('/slots?status=proposed')).total).toBe(3);
    expect((await me.post('/audition-days', { ...day, start: hoursFromNow(-1) })).status).toBe(422);
  });

  test('takes groups, a break and an end', async () => {
    const { me, call, ids, read } = await casting(Array(7).fill({}));
    const day = {
      ...aSlot({ callId: call.id, artistIds: ids, start: at('12:00'), durationMin: 25 }),
      gapMin: 10,
      groupSize: 2,
      break: { start: at('13:00'), durationMin: 45 },
      end: at('14:10'),
    };
    const { results } = (await me.post('/audition-days', day)).body;
    expect(results.map(({ start, code }) => start ?? code)).toEqual([
      ...['12:00', '12:00', '12:35', '12:35', '13:45', '13:45'].map(at),
      'no_time_left',
    ]);
    expect((await read(`/slots?from=${at('12:35')}&to=${at('13:45')}`)).total).toBe(2);
    const tooShort = await me.post('/audition-days/preview', { ...day, end: at('12:20') });
    expect(Object.keys(tooShort.body.fields)).toEqual(['end']);
  });
});

describe('on the day', () => {
  test('who came is auditioned and a no-show is not, however often the mark is corrected', async () => {
    const { me, call, ids, read, stageOf } = await casting([{}, {}, {}]);
    const [asha, ben, cy] = ids;
    const start = hoursFromNow(24);
    await me.post('/shortlist', { projectId: call.projectId, callId: call.id, artistId: asha });
    const slots = [];
    for (const id of ids) slots.push(await proposeSlot(me, call.id, id, { start }));
    for (const { id } of slots.slice(0, 2)) await artist.answerSlot(id, 'confirmed');
    const mark = async (who, attendance) => {
      const reply = await me.patch(`/slots/${slots[ids.indexOf(who)].id}`, { attendance });
      return reply.status === 200 ? stageOf(who) : reply.status;
    };

    expect(await mark(asha, 'came')).toBe(409);
    await api.setTime(later(start, -10));
    expect(await mark(asha, 'no_show')).toBe(409);
    expect(await mark(asha, 'came')).toBe('auditioned');
    expect(await mark(asha, null)).toBe('scheduled');
    expect((await read(`/slots/${slots[0].id}`)).status).toBe('confirmed');

    await api.setTime(later(start, 5));
    expect(await mark(asha, 'no_show')).toBe('shortlisted');
    await api.setTime(later(start, 60));
    expect([await stageOf(asha), await stageOf(ben)]).toEqual(['shortlisted', 'auditioned']);
    // Ben has no other record, and Cy never answered: both are out of the pipeline until marked.
    expect([await mark(ben, 'no_show'), await stageOf(cy)]).toEqual([undefined, undefined]);
    expect([await mark(ben, 'came'), await mark(cy, 'came')]).toEqual(['auditioned', 'auditioned']);

    await me.patch(`/pipeline/${call.id}:${asha}`, { stage: 'rejected' });
    expect(await mark(asha, 'came')).toBe('rejected');
    const day = await read(
      `/dashboard/running-order?from=${later(start, 10)}&to=${later(start, 600)}`,
    );
    expect(day.slots.map(({ status, attendance }) => `${status} ${attendance}`)).toEqual(
      Array(3).fill('done came'),
    );
    expect(day.items.map(({ artistId }) => artistId).sort()).toEqual(ids.toSorted());
    expect(
      (await me.get(`/dashboard/running-order?from=${start}&to=${later(start, 9000)}`)).status,
    ).toBe(422);
  });

  test('a marked slot outlasts the invite that it came with', async () => {
    const { me, call, ids, read, stageOf } = await casting([{}]);
    const { slotId } = await inviteArtist(me, call.id, ids[0], {
      slot: aSlot({ start: hoursFromNow(1) }),
    });
    await me.patch(`/slots/${slotId}`, { attendance: 'came' });
    await api.setTime(hoursFromNow(15 * 24));
    expect(await stageOf(ids[0])).toBe('auditioned');
    expect((await read(`/slots/${slotId}`)).status).toBe('done');
  });

  test('running late moves the chosen slots once, and tells each artist once', async () => {
    const { me, call, ids, read } = await casting([{}, {}, {}, {}]);
    const start = hoursFromNow(1);
    const made = [];
    for (const id of ids) {
      made.push(await proposeSlot(me, call.id, id, { start: later(start, made.length * 30) }));
    }
    await artist.answerSlot(made[1].id, 'confirmed');
    await changeArtist(ids[3], { visible: false });
    const delay = {
      minutes: 20,
      slots: made.slice(1).map(({ id, start }) => ({ slotId: id, start })),
    };
    expect((await (await api.signUp()).post('/audition-days/delay', delay)).status).toBe(404);
    const key = { 'idempotency-key': randomUUID() };
    await me.post('/audition-days/delay', delay, key);
    const { results } = (await me.post('/audition-days/delay', delay, key)).body;
    expect(results.filter(({ ok }) => !ok)).toEqual([
      { artistId: ids[3], ok: false, code: 'not_found' },
    ]);
    expect((await me.post('/audition-days/delay', delay)).body.code).toBe('plan_changed');

    expect((await read('/slots')).items.map((slot) => slot.start)).toEqual(
      [0, 50, 80, 90].map((minutes) => later(start, minutes)),
    );
    const told = await Promise.all(
      ids.map(async (id) => (await inbox(id)).messages.map(({ body }) => body)),
    );
    const moved = [expect.stringContaining('has been moved to')];
    expect(told).toEqual([[], moved, moved, []]);
  });

  test('the artist gets a slot’s instructions, and neither its note nor its mark', async () => {
    const { me, call, ids, read } = await casting([{}]);
    const details = { start: hoursFromNow(1), instructions: 'Wear white', notes: 'Too tall?' };
    const { id } = await proposeSlot(me, call.id, ids[0], details);
    await me.patch(`/slots/${id}`, { attendance: 'came' });
    const seen = JSON.stringify(await inbox(ids[0]));
    expect(seen).toContain('Wear white');
    expect(seen).not.toMatch(/Too tall|attendance/);

    await me.patch(`/slots/${(await proposeSlot(me, call.id, ids[0])).id}`, {
      status: 'cancelled',
    });
    expect((await read('/slots?withoutCancelled=true')).items).toMatchObject([
      { id, notes: 'Too tall?' },
    ]);
  });
});

test('accepting an invite confirms a moved slot only for the time that the artist saw', async () => {
  const { me, call, ids, read, stageOf } = await casting([{}, {}, {}]);
  const start = hoursFromNow(30);
  const made = [];
  for (const id of ids) {
    made.push(await inviteArtist(me, call.id, id, { slot: aSlot() }));
    await me.patch(`/slots/${made.at(-1).slotId}`, { start });
  }
  await artist.answerInvite(made[0].id, 'accepted');
  await api.db.update(invites).set({ status: 'accepted' }).where(eq(invites.id, made[1].id));
  await api.artistApp.patch(`/artist-app/invites/${made[2].id}`, { status: 'accepted', start });

  const slotOf = async ({ slotId }) => (await read(`/slots/${slotId}`)).status;
  expect(await Promise.all(made.map(slotOf))).toEqual(['proposed', 'proposed', 'confirmed']);
  expect(await Promise.all(ids.map(stageOf))).toEqual(Array(3).fill('scheduled'));
  expect((await artist.answerSlot(made[0].slotId, 'confirmed', start)).status).toBe('confirmed');
});
