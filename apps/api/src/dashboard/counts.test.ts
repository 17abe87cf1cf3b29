import { NEED_KINDS, STAGES } from '@callboard/contract';
import { eq, not } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { artists } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { aSlot, publishCall } from '../testing/workflow';

const HOUR = 3_600_000;
const STEPS = 150;
const api = await apiForFile();

test('every figure equals the length of its list, whatever recruiter, artists and clock do', async () => {
  let now = Date.parse('2027-03-01T09:00:00Z');
  await api.setTime(now);
  const me = await api.signUp();
  const artistIds = await api.addArtists({ id: 'a' }, { id: 'b' }, { id: 'c' }, { id: 'd' });
  const read = async (path) => (await me.get(path)).body;
  const inHours = (hours) => new Date(now + hours * HOUR).toISOString();

  // Ids are random, so records are chosen by the order of their making.
  const made = { calls: [], applications: [], invites: [], slots: [], messages: [] };
  const keep = (kind, { status, body }) => {
    if (status === 201) made[kind].push(body.threadId ?? body.id);
    return { status };
  };
  const recent = (kind, n) => made[kind].at(-1 - (n % Math.min(3, made[kind].length)));
  const role = (n) => ({ callId: recent('calls', n >> 4), artistId: artistIds[n % 4] });
  const change = (client, prefix, kind, statuses) => (n) =>
    client.patch(`${prefix}/${kind}/${recent(kind, n)}`, {
      status: statuses[(n >> 4) % statuses.length],
    });
  const publish = async (n) => {
    const call = await publishCall(me, {
      deadline: inHours(48 + (n % 500)).slice(0, 10),
      openings: 2,
    });
    made.calls.push(call.id);
  };
  const apply = async (n) =>
    keep('applications', await api.artistApp.post('/artist-app/applications', role(n)));
  const invite = async (n) =>
    keep(
      'invites',
      await me.post('/invites', { ...role(n), slot: n % 3 ? null : aSlot({ start: inHours(90) }) }),
    );
  const actions = [
    publish,
    apply,
    apply,
    invite,
    invite,
    async (n) =>
      keep(
        'slots',
        await me.post('/slots', { ...role(n), ...aSlot({ start: inHours(1 + (n % 300)) }) }),
      ),
    async (n) => keep('messages', await me.post('/messages', { ...role(n), body: 'Hello' })),
    (n) =>
      api.artistApp.post('/artist-app/messages', { threadId: recent('messages', n), body: 'Hi' }),
    change(me, '', 'applications', ['viewed', 'shortlisted', 'rejected']),
    change(me, '', 'invites', ['cancelled']),
    change(api.artistApp, '/artist-app', 'applications', ['withdrawn']),
    change(api.artistApp, '/artist-app', 'invites', ['accepted', 'accepted', 'declined']),
    change(api.artistApp, '/artist-app', 'slots', ['confirmed', 'declined']),
    (n) =>
      n % 2
        ? me.delete(`/calls/${recent('calls', n >> 1)}`)
        : change(me, '', 'calls', ['closed'])(n),
    async (n) => {
      const visible = n % 3 === 0 ? not(artists.visible) : true;
      await api.db
        .update(artists)
        .set({ visible })
        .where(eq(artists.id, role(n).artistId));
    },
    async (n) => void (now += (n % 150) * HOUR),
  ];

  const seen = new Set();
  async function check() {
    const board = await read('/dashboard?timeZone=America/New_York');
    const lengthOf = async (path) => (await read(`${path}&pageSize=100`)).items.length;
    expect(await read('/dashboard/counts')).toEqual(board.counts);
    expect(board.counts).toEqual({
      openCalls: await lengthOf('/calls?status=published'),
      newApplications: await lengthOf('/applications?status=new'),
      pendingInvites: await lengthOf('/invites?status=sent'),
      upcomingSlots: await lengthOf('/slots?when=upcoming'),
    });
    for (const [status, count] of Object.entries(board.invites)) {
      expect(await lengthOf(`/invites?status=${status}`)).toBe(count);
    }
    for (const { from, to, count } of board.applicationDays.filter((day) => day.count > 0)) {
      expect(await lengthOf(`/applications?from=${from}&to=${to}`)).toBe(count);
    }

    const rows = (await read('/pipeline?pageSize=100')).items;
    const needs = (await read('/dashboard/needs?pageSize=100')).items;
    const countBy = (keys, field, list) =>
      Object.fromEntries(keys.map((key) => [key, list.filter((row) => row[field] === key).length]));
    expect(board.stages).toEqual(countBy(STAGES, 'stage', rows));
    expect(board.needs.counts).toEqual(countBy(NEED_KINDS, 'kind', needs));
    for (const { id, funnel } of board.calls) {
      expect(funnel).toEqual(
        countBy(
          STAGES,
          'stage',
          rows.filter(({ callId }) => callId === id),
        ),
      );
    }

    for (const { stage } of rows) seen.add(stage);
  }

  await publish(400);
  const sequence = fc.sample(fc.noBias(fc.nat(2 ** 30)), { seed: 5, numRuns: STEPS });
  for (const [step, n] of sequence.entries()) {
    await api.setTime((now += 1000));
    const reply = await actions[n % actions.length](n >> 8);
    expect(reply?.status ?? 200).toBeLessThan(500);
    await api.setTime(now);
    if (step % 5 === 4) await check();
  }
  expect(seen.size).toBeGreaterThanOrEqual(6);
}, 240_000);
