import ICAL from 'ical.js';
import Papa from 'papaparse';
import { afterEach, describe, expect, test } from 'vitest';
import { apiForFile } from '../testing/api-for-file';
import { artistActions, hoursFromNow, proposeSlot, publishCall } from '../testing/workflow';

const api = await apiForFile();
const artist = artistActions(api.artistApp);
afterEach(() => api.setTime());

const NAMES = ['Zoë "Z" O’Neil, Jr; III', 'प्रिया शर्मा', 'أحمد الخطيب', '山田 はる'];
const hide = (id) => api.db.execute(`update artists set visible = false where id = '${id}'`);

async function setUp(names = NAMES) {
  const me = await api.signUp();
  const { id: callId, projectId } = await publishCall(me);
  const ids = await api.addArtists(...names.map((stageName) => ({ stageName })));
  for (let from = 0; from < ids.length; from += 100)
    await me.post('/shortlist/bulk', { projectId, callId, artistIds: ids.slice(from, from + 100) });
  return { me, callId, ids };
}

describe('the CSV', () => {
  const rowsOf = async (me, query = '') => {
    const { body } = await me.get(`/pipeline/export.csv?${query}`);
    const { data, errors } = Papa.parse<Record<string, string>>(body, {
      header: true,
      skipEmptyLines: true,
    });
    expect(errors).toEqual([]);
    return data;
  };

  test('is UTF-8 with its mark, follows the filters, and has times in the given zone', async () => {
    const { me, callId, ids } = await setUp();
    const day = `${new Date().getUTCFullYear() + 1}-03-10`;
    await proposeSlot(me, callId, ids[1], { start: `${day}T04:30:00Z` });
    await me.patch(`/pipeline/${callId}:${ids[1]}`, { rating: 'yes', note: 'One\nTwo' });
    await hide(ids[3]);

    const headers = { authorization: `Bearer ${me.token}` };
    const file = await fetch(`${api.url}/pipeline/export.csv`, { headers });
    expect(file.headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(Buffer.from(await file.arrayBuffer()).toString()).toMatch(/^\uFEFF"Name",.*"\r\n/);
    expect((await rowsOf(me)).map((row) => row.Name).sort()).toEqual(
      [...NAMES.slice(0, 3), 'Profile no longer available'].sort(),
    );
    expect(await rowsOf(me, 'rating=yes&timeZone=Asia/Kolkata')).toMatchObject([
      {
        Name: 'प्रिया शर्मा',
        Role: 'Lead actor',
        Stage: 'scheduled',
        Note: 'One\nTwo',
        Categories: expect.stringMatching(/^Actor/),
        'Slot (Asia/Kolkata)': `${day} 10:00`,
      },
    ]);
    expect(await rowsOf(me, 'stage=booked')).toEqual([]);
    expect((await me.get('/pipeline/export.csv?timeZone=Mars')).status).toBe(422);
  });

  test('keeps as text what a spreadsheet would run or convert', async () => {
    const texts = ['=1+1', '+A1', '-A1', '@SUM(A1)', '=A1\n+B1', '＝A1', '007', '3/4', '1e5'];
    const { me, callId, ids } = await setUp(['=HYPERLINK(A1)']);
    for (const note of [...texts, '2 takes']) {
      await me.patch(`/pipeline/${callId}:${ids[0]}`, { note });
      expect(await rowsOf(me)).toMatchObject([
        { Name: "'=HYPERLINK(A1)", Note: texts.includes(note) ? `'${note}` : note },
      ]);
    }
  });

  test('holds the whole of a long list, in its order', async () => {
    const names = Array.from({ length: 230 }, (_, at) => `Extra ${100 + at}`);
    const { me, callId } = await setUp(names.toReversed());
    const rows = await rowsOf(me, `callId=${callId}&sort=name`);
    expect(rows.map((row) => row.Name)).toEqual(names);
  });
});

describe('the calendar feed', () => {
  const linkOf = async (me) => (await me.post('/me/calendar-link')).body.url;
  const statusOf = async (url) => (await fetch(url)).status;
  async function eventsAt(url) {
    const text = await (await fetch(url)).text();
    expect(text).not.toContain('Secret');
    for (const line of text.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((part) => {
      const { uid, summary, location, sequence, startDate, duration } = new ICAL.Event(part);
      const [start, status] = [
        startDate.toJSDate().getTime(),
        part.getFirstPropertyValue('status'),
      ];
      return { uid, summary, location, sequence, start, status, seconds: duration.toSeconds() };
    });
  }

  test('follows the held slots', async () => {
    const { me, callId, ids } = await setUp();
    const url = await linkOf(me);
    expect(await eventsAt(url)).toEqual([]);

    const first = Date.parse(`${hoursFromNow(48).slice(0, 13)}:00:00Z`);
    const at = (hours) => first + hours * 3_600_000;
    const place = `${'स्टूडियो '.repeat(9)}4, Andheri; back\\door\nEND:VEVENT`;
    const slots: { id: string }[] = [];
    for (const [turn, id] of ids.entries()) {
      const details = { start: new Date(at(turn)), place, notes: 'Secret' };
      slots.push(await proposeSlot(me, callId, id, details));
    }
    await artist.answerSlot(slots[0].id, 'confirmed');
    const before = await eventsAt(url);
    expect(before).toMatchObject(
      NAMES.map((name, turn) => ({
        summary: `Audition${turn ? ' (proposed)' : ''}: ${name} for Lead actor`,
        status: turn ? 'TENTATIVE' : 'CONFIRMED',
        location: place,
        start: at(turn),
        seconds: 1800,
      })),
    );

    await api.setTime(hoursFromNow(1));
    await me.patch(`/slots/${slots[0].id}`, { start: new Date(at(9)) });
    await me.patch(`/slots/${slots[1].id}`, { status: 'cancelled' });
    await artist.answerSlot(slots[2].id, 'declined');
    await hide(ids[3]);
    const after = await eventsAt(url);
    expect(after).toMatchObject([
      { summary: 'Audition (proposed): Profile no longer available for Lead actor' },
      { uid: before[0].uid, start: at(9) },
    ]);
    expect(after[1].sequence).toBeGreaterThan(before[0].sequence);
    expect(await eventsAt(await linkOf(await api.signUp()))).toEqual([]);
  });

  test('ends when it is replaced or turned off, and with the account', async () => {
    const me = await api.signUp();
    const [old, current] = [await linkOf(me), await linkOf(me)];
    expect([await statusOf(old), await statusOf(current)]).toEqual([404, 200]);
    expect((await me.get('/me/calendar-link')).body).toEqual({ url: current });

    await me.delete('/me/calendar-link');
    expect(await statusOf(current)).toBe(404);
    expect((await me.get('/me/calendar-link')).body).toEqual({ url: null });

    const last = await linkOf(me);
    await me.delete('/account');
    expect(await statusOf(last)).toBe(404);
  });
});
