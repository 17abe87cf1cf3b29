import pg from 'pg';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { apiForFile } from '../../testing/api-for-file';
import { TEST_SERVER } from '../../testing/databases';
import {
  artistActions,
  hoursFromNow,
  inviteArtist,
  messageArtist,
  proposeSlot,
  publishCall,
} from '../../testing/workflow';
import { forgetOldEvents } from '../upkeep';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
const me = await api.signUp();
const [asha, ben] = await api.addArtists({}, {});
afterEach(() => api.setTime());

const get = async (path) => (await api.artistApp.get(`/artist-app${path}`)).body;

/** Each call of the result gives what the feed has gained. */
async function followFeed() {
  let { next } = await get('/events');
  return async () => {
    const page = await get(`/events?after=${next}`);
    next = page.next;
    return page.items.map(({ kind, artistId, refId }) => [kind, artistId, refId]);
  };
}

test('a call’s point reaches artists at two decimals', async () => {
  const { id } = await publishCall(me, { geo: { lat: 19.076543, lng: 72.871234 } });
  expect((await get('/calls')).items.find((call) => call.id === id).geo).toEqual({
    lat: 19.08,
    lng: 72.87,
  });
});

test('the inbox pages back from the latest', async () => {
  const [talker] = await api.addArtists({});
  for (const body of ['1', '2', '3', '4', '5']) await messageArtist(me, talker, body);
  const pages = await Promise.all(
    [1, 2, 3].map((page) => get(`/artists/${talker}/inbox?pageSize=2&page=${page}`)),
  );
  expect(
    pages.map(({ messages, hasMore }) => [messages.map(({ body }) => body).join(), hasMore]),
  ).toEqual([
    ['4,5', true],
    ['2,3', true],
    ['1', false],
  ]);
});

test.runIf(TEST_SERVER)('the feed skips nothing that commits late', async () => {
  const news = await followFeed();
  const first = await publishCall(me);
  const slow = new pg.Client(api.context.settings.databaseUrl);
  await slow.connect();
  onTestFinished(() => slow.end());
  await slow.query('begin');
  const { rows } = await slow.query(
    `insert into slots (call_id, artist_id, type, start, duration_min) values ($1, $2, 'audition', $3, 30) returning id`,
    [first.id, asha, hoursFromNow(5)],
  );
  const other = await api.signUp();
  const invite = await inviteArtist(other, (await publishCall(other)).id, ben);
  expect(await news()).toEqual([['invited', ben, invite.id]]);
  await slow.query('commit');
  expect(await news()).toEqual([['slot_proposed', asha, rows[0].id]]);
});

test('the feed tells what recruiters did, in order, for 30 days; history stays', async () => {
  const news = await followFeed();
  const call = await publishCall(me);
  const application = await artist.apply(call.id, asha);
  const invite = await inviteArtist(me, call.id, asha);
  const slot = await proposeSlot(me, call.id, asha);
  const message = await messageArtist(me, ben);
  await me.patch(`/pipeline/${call.id}:${asha}`, { stage: 'hold', backup: true });
  await me.patch(`/pipeline/${call.id}:${asha}`, { stage: 'released' });
  expect(await news()).toEqual([
    ['invited', asha, invite.id],
    ['slot_proposed', asha, slot.id],
    ['message_sent', ben, message.id],
    // The hold marks it viewed, and says no more.
    ['application_changed', asha, application.id],
    ['slot_cancelled', asha, slot.id],
    ['invite_cancelled', asha, invite.id],
    ['application_changed', asha, application.id],
  ]);
  expect(await news()).toEqual([]);

  const keptAfter = async (days) => {
    await api.setTime(hoursFromNow(days * 24));
    await forgetOldEvents(api.context);
    return (await get('/events')).items.some(({ refId }) => refId === message.id);
  };
  expect([await keptAfter(29.9), await keptAfter(30.1)]).toEqual([true, false]);
  expect((await me.get(`/pipeline/${call.id}:${asha}`)).body.history).toHaveLength(7);
});
