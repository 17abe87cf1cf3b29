import { STAGES } from '@callboard/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { apiForFile } from '../../testing/api-for-file';
import { addProject, aSlot, publishCall } from '../../testing/workflow';
import { Pair } from './model.fixture';

const HOUR = 3_600_000;
const STEPS = 110;
const SEEDS = Array.from({ length: Number(process.env.SEQUENCE_RUNS ?? 4) }, (_, at) => at + 1);
const api = await apiForFile();
const artistIds = await api.addArtists({}, {});
const seen = new Set();

const iso = (ms) => new Date(ms).toISOString();
const total = (list, count) => list.reduce((sum, each) => sum + Number(count(each)), 0);

/** Each gives the id of the record that it wrote, or true, or false when it is refused. */
const viaRoute = async (request) => {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(500);
  return status < 300 && (body.id ?? body.results?.[0].ok ?? true);
};
const viaSql = (statement) =>
  api.db.execute(statement).then(
    ({ rows }) => rows[0]?.id ?? true,
    (error) => (['CB409', '23505'].includes(error.cause?.code) ? false : Promise.reject(error)),
  );

/** What can be done to a pair now, each as [name, the model's step, by a route, by SQL]. */
function actionsFor(me, pair, random) {
  const { callId, artistId, projectId, clock } = pair;
  const pick = (list) => list[random(list.length)];
  const about = { callId, artistId };
  // Never the same time twice, which would be no move.
  const start = clock.now + (1 + random(100)) * HOUR + clock.turn++ * 1000;
  const setStatus = (table, id, statuses, artists, step) => {
    const status = pick(statuses);
    const [client, prefix] = artists.includes(status) ? [api.artistApp, '/artist-app'] : [me, ''];
    const slot = table === 'slots' &&
      client !== me && { start: iso(pair.slots.find((each) => each.id === id).start) };
    const answer = status === 'answered' && { answers: ['yes'] };
    return [
      `${table} ${status}`,
      () => step(status),
      () => client.patch(`${prefix}/${table}/${id}`, { status, ...slot, ...answer }),
      sql`update ${sql.raw(table)} set status = ${status}${answer ? sql`, answers = '{yes}'` : sql``} where id = ${id}`,
    ];
  };
  const [invite, slot] = [pair.invites.at(-1), pick(pair.slots.slice(-2))];
  const request = pick(pair.requests.slice(-2));
  const questions = [{ text: `Free at ${start}?`, kind: 'yes_no' }];
  const stage = pick([
    'shortlisted',
    'callback',
    'hold',
    'offered',
    'booked',
    'booked',
    'rejected',
    'released',
  ]);
  const ownLink = sql`call_id = ${callId} and artist_id = ${artistId}`;
  const answers = [
    invite &&
      setStatus(
        'invites',
        invite.id,
        ['accepted', 'accepted', 'declined', 'cancelled'],
        ['accepted', 'declined'],
        (status) => pair.setInvite(invite, status),
      ),
    // Confirming a finished slot again changes nothing, but is refused only once a sweep has run.
    slot &&
      slot.status !== 'done' &&
      setStatus(
        'slots',
        slot.id,
        ['confirmed', 'confirmed', 'declined', 'cancelled'],
        ['confirmed', 'declined'],
        (status) => pair.setSlot(slot, status),
      ),
  ];
  return [
    ...answers,
    ...answers,
    request &&
      setStatus(
        'requests',
        request.id,
        ['answered', 'answered', 'declined', 'cancelled', 'cancelled'],
        ['answered', 'declined'],
        (status) => pair.setRequest(request, status),
      ),
    [
      'ask',
      () => pair.ask(),
      () =>
        me.post('/requests/bulk', {
          callId,
          artistIds: [artistId],
          dueAt: iso(start),
          wantsTape: false,
          questions,
        }),
      sql`insert into requests (call_id, artist_id, due_at, wants_tape, questions) values (${callId}, ${artistId}, ${iso(start)}, false, ${JSON.stringify(questions)})`,
    ],
    !pair.application && [
      'apply',
      () => pair.apply(),
      () => api.artistApp.post('/artist-app/applications', about),
      sql`insert into applications (call_id, artist_id) values (${callId}, ${artistId}) returning id`,
    ],
    pair.application &&
      setStatus(
        'applications',
        pair.applicationId,
        ['viewed', 'viewed', 'shortlisted', 'shortlisted', 'rejected', 'rejected', 'withdrawn'],
        ['withdrawn'],
        (status) => pair.setApplication(status),
      ),
    pair.isLinked
      ? [
          'unshortlist',
          () => pair.unshortlist(),
          undefined,
          sql`delete from shortlist_calls where ${ownLink}`,
        ]
      : ['shortlist', () => pair.shortlist(), () => me.post('/shortlist', { ...about, projectId })],
    random(2)
      ? [
          'invite',
          () => pair.invite(),
          () => me.post('/invites', about),
          sql`insert into invites (call_id, artist_id) values (${callId}, ${artistId}) returning id`,
        ]
      : [
          'invite with a slot',
          () => pair.invite(start),
          () => me.post('/invites', { ...about, slot: aSlot({ start: iso(start) }) }),
        ],
    [
      'propose',
      () => pair.propose(start),
      () => me.post('/slots', aSlot({ ...about, start: iso(start) })),
      sql`insert into slots (call_id, artist_id, type, start, duration_min) values (${callId}, ${artistId}, 'audition', ${iso(start)}, 30) returning id`,
    ],
    slot && [
      'move',
      () => pair.move(slot, start),
      () => me.patch(`/slots/${slot.id}`, { start: iso(start) }),
      sql`update slots set start = ${iso(start)} where id = ${slot.id}`,
    ],
    pair.stage && [
      `decide ${stage}`,
      () => pair.decide(stage),
      () => me.patch(`/pipeline/${callId}:${artistId}`, { stage }),
      sql`update candidates set stage = ${stage} where ${ownLink}`,
    ],
  ].filter(Boolean);
}

async function readStory(me, pairs) {
  const paths = [
    'pipeline',
    'applications',
    'invites',
    'requests',
    'slots',
    'shortlist',
    'messages',
    'notifications',
  ];
  const [rows, applications, invites, requests, slots, entries, messages, notifications] =
    await Promise.all(paths.map(async (path) => (await me.get(`/${path}?pageSize=100`)).body));
  const { counts, stages, needs } = (await me.get('/dashboard')).body;
  return {
    pairs: pairs.map(({ callId, artistId }) => {
      const own = ({ items }) =>
        items.filter((row) => row.callId === callId && row.artistId === artistId);
      const statuses = (list) =>
        Object.fromEntries(own(list).map(({ id, status }) => [id, status]));
      return {
        stage: own(rows)[0]?.stage,
        application: own(applications)[0]?.status,
        isLinked: entries.items.some(
          (entry) => entry.artistId === artistId && entry.callIds.includes(callId),
        ),
        invites: statuses(invites),
        requests: statuses(requests),
        slots: statuses(slots),
      };
    }),
    counts,
    // Someone who is on the project's shortlist alone is counted there too.
    stages: {
      ...stages,
      shortlisted: stages.shortlisted - total(rows.items, (row) => !row.callId),
    },
    needs: [needs.counts.declined_slot, needs.counts.dropout],
    told: [messages.total, notifications.total],
  };
}

function expectedStory(pairs, calls, now) {
  const statuses = (list) => Object.fromEntries(list.map(({ id, status }) => [id, status]));
  const slots = pairs.flatMap((pair) => pair.slots);
  const isUpcoming = ({ status, start }) =>
    ['proposed', 'confirmed'].includes(status) && start > now && start <= now + 168 * HOUR;
  return {
    pairs: pairs.map(({ stage, application, isLinked, ...pair }) => {
      return {
        stage,
        application,
        isLinked,
        invites: statuses(pair.invites),
        requests: statuses(pair.requests),
        slots: statuses(pair.slots),
      };
    }),
    counts: {
      openCalls: total(calls, (call) => call.closesAt > now),
      newApplications: total(pairs, (pair) => pair.application === 'new'),
      pendingInvites: total(
        pairs.flatMap((pair) => pair.invites),
        ({ status }) => status === 'sent',
      ),
      upcomingSlots: total(slots, isUpcoming),
    },
    stages: Object.fromEntries(
      STAGES.map((stage) => [stage, total(pairs, (pair) => pair.stage === stage)]),
    ),
    needs: [
      total(slots, (slot) => slot.needsNewTime === true),
      total(pairs, (pair) => pair.hasDroppedOut),
    ],
    told: [total(pairs, (pair) => pair.messages), total(pairs, (pair) => pair.notifications)],
  };
}

test.each(SEEDS)(
  'routes, plain SQL and time leave what the rules say: seed %i',
  async (seed) => {
    const numbers = fc.sample(fc.noBias(fc.nat(2 ** 30)), { seed, numRuns: STEPS * 20 });
    const random = (below) => numbers.pop() % below;
    const clock = { now: Date.parse('2027-03-01T09:00:00Z'), turn: 0 };
    await api.setTime(clock.now);
    const me = await api.signUp();
    const { id: projectId } = await addProject(me);
    const calls = [];
    for (const deadline of ['2027-03-20', '2027-04-20', '2027-06-20']) {
      const { id: callId, closesAt } = await publishCall(me, { projectId, deadline });
      const call = { callId, closesAt: Date.parse(closesAt), openings: 1, pairs: [] };
      call.pairs = artistIds.map((artistId) =>
        Object.assign(new Pair(call, clock), { callId, artistId, projectId }),
      );
      calls.push(call);
    }
    const pairs = calls.flatMap((call) => call.pairs);

    const steps = [];
    for (let step = 0; step < STEPS; step++) {
      // Nothing is read or swept between the passing of time and the next step.
      const hasAged = random(8) === 0;
      if (hasAged) {
        await api.setTime((clock.now += (random(5) ? random(90) : 340) * HOUR));
        steps.push(`time is ${iso(clock.now)}`);
      } else if (step === STEPS - 20) {
        await me.patch(`/calls/${calls[2].callId}`, { status: 'closed' });
        calls[2].closesAt = clock.now;
      }
      for (const pair of pairs) pair.age();

      const pair = pairs[random(pairs.length)];
      const actions = actionsFor(me, pair, random);
      const [name, inModel, request, statement] = actions[random(actions.length)];
      const usesSql = !request || (statement && random(2));
      steps.push(`pair ${pairs.indexOf(pair)}: ${name}${usesSql ? ' by SQL' : ''}`);
      const written = await (usesSql ? viaSql(statement) : viaRoute(request()));
      expect(Boolean(written), steps.join('\n')).toBe(inModel());

      if (written && name === 'apply') pair.applicationId = written;
      if (written && name === 'ask') {
        const { items } = (await me.get(`/requests?callId=${pair.callId}&pageSize=100`)).body;
        const known = pairs.flatMap(({ requests }) => requests.map(({ id }) => id));
        pair.requests.at(-1).id = items.find(({ id }) => !known.includes(id)).id;
      }
      if (written && name === 'propose') pair.slots.at(-1).id = written;
      if (written && name.match(/^invite\b/)) {
        const invite = Object.assign(pair.invites.at(-1), { id: written });
        if (invite.slot) invite.slot.id = (await me.get(`/invites/${written}`)).body.slotId;
      }
      expect(await readStory(me, pairs), steps.join('\n')).toEqual(
        expectedStory(pairs, calls, clock.now),
      );
      seen.add(pair.stage);
    }
  },
  240_000,
);

test('those sequences reach every stage', () => {
  expect(STAGES.filter((stage) => !seen.has(stage))).toEqual([]);
});
