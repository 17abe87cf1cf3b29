import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { throttles } from '../db/schema';
import { apiForFile } from '../testing/api-for-file';
import { ARTIST_API_KEY, PASSWORD } from '../testing/fixtures';
import { mailedCodes } from '../testing/mail';
import { startTestApi } from '../testing/test-api';

// The tests stand in for the proxy, and so choose each client's address.
const api = await apiForFile({ TRUST_PROXY: 'true', SIGNUPS_PER_HOUR: '' });
const NOON = Date.parse('2031-05-05T12:00:00Z');
const MINUTE = 60_000;
beforeEach(async () => {
  await api.setTime(NOON);
  await api.db.delete(throttles);
});

const from = (address) => ({ 'x-forwarded-for': address });
const times = (count, send) => Promise.all(Array.from({ length: count }, (_, n) => send(n)));
const tally = (replies) =>
  replies.reduce((sum, { status }) => ({ ...sum, [status]: (sum[status] ?? 0) + 1 }), {});
const register = (address, extra = {}) => {
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...extra };
  return api.anonymous.post('/auth/register', account, from(address));
};

describe('registering', () => {
  test('an address makes ten accounts an hour, however fast it asks', async () => {
    const replies = await times(14, () => register('192.0.2.1'));
    expect(tally(replies)).toEqual({ 201: 10, 429: 4 });
    const { body, headers } = replies.find(({ status }) => status === 429);
    expect(body).toEqual({
      code: 'quota_reached',
      quota: 'signups',
      resetsAt: '2031-05-05T13:00:00.000Z',
      message: expect.stringMatching(/new accounts, 10 an hour\. It resets in 60 minutes/),
    });
    expect(headers.get('retry-after')).toBe('3600');
    expect((await register('192.0.2.2')).status).toBe(201);
    await api.setTime(NOON + 60 * MINUTE);
    expect((await register('192.0.2.1')).status).toBe(201);
  });

  test("an IPv6 network's addresses count as one, and a taken e-mail address as none", async () => {
    await register('2001:db8::1', { email: 'taken@example.com' });
    await register('2001:db8::1', { email: 'taken@example.com' });
    expect(tally(await times(10, (n) => register(`2001:db8::a${n}`)))).toEqual({ 201: 9, 429: 1 });
  });

  test('a limit of 0 closes registration', async () => {
    const closed = await startTestApi({ SIGNUPS_PER_HOUR: '0' });
    const { status, body } = await closed.anonymous
      .post('/auth/register', { email: 'a@example.com', password: PASSWORD })
      .finally(closed.close);
    expect([status, body.code]).toEqual([403, 'registration_closed']);
  });
});

describe('confirming an address', () => {
  const codesOf = (email, kind = 'confirmation') =>
    mailedCodes(api.context.settings.dataDir, email, kind);
  const isConfirmed = async (recruiter) => (await recruiter.get('/me')).body.emailConfirmed;

  test("takes the account's own code, and can be repeated after a lost reply", async () => {
    const [own, other] = [await api.signUp(), await api.signUp()];
    const [[code], [othersCode]] = [await codesOf(own.email), await codesOf(other.email)];
    expect((await own.post('/auth/confirm', { code: othersCode })).status).toBe(422);
    expect(await isConfirmed(own)).toBe(false);
    expect((await own.post('/auth/confirm', { code })).status).toBe(200);
    expect((await own.post('/auth/confirm', { code })).status).toBe(200);
    expect([await isConfirmed(own), await isConfirmed(other)]).toEqual([true, false]);
  });

  test('a code dies after five wrong tries or a day, and an address gets three an hour', async () => {
    const { email, post } = await api.signUp();
    const confirmLatest = async () =>
      (await post('/auth/confirm', { code: (await codesOf(email)).at(-1) })).status;
    await times(5, () => post('/auth/confirm', { code: '00000000' }));
    expect(await confirmLatest()).toBe(422);
    await post('/auth/confirm/resend');
    await api.setTime(NOON + MINUTE);
    expect(tally([await post('/auth/confirm/resend'), await post('/auth/confirm/resend')])).toEqual(
      { 200: 1, 429: 1 },
    );
    await api.setTime(NOON + (24 * 60 + 1) * MINUTE);
    expect(await confirmLatest()).toBe(422);
    await post('/auth/confirm/resend');
    expect(await confirmLatest()).toBe(200);
  });

  test('a password reset proves the address too', async () => {
    const { email } = await api.signUp();
    await api.anonymous.post('/auth/reset', { email });
    const [code] = await codesOf(email, 'reset');
    const { body } = await api.anonymous.post('/auth/reset/confirm', {
      email,
      code,
      password: PASSWORD,
    });
    const me = await api.anonymous.get('/me', undefined, { authorization: `Bearer ${body.token}` });
    expect(me.body.emailConfirmed).toBe(true);
  });
});

describe('guessing a password', () => {
  const deviceId = randomUUID();
  const signIn = (address, email, password, device) =>
    api.anonymous.post('/auth/login', { email, password, deviceId: device }, from(address));
  async function owner() {
    const email = `${randomUUID()}@example.com`;
    await register('192.0.2.10', { email, deviceId });
    return email;
  }

  test('stops the guesser for 15 minutes, and not the owner, even on a new device', async () => {
    const email = await owner();
    const guesses = await times(18, () => signIn('198.51.100.1', email, 'guess', randomUUID()));
    expect(tally(guesses)).toEqual({ 401: 10, 429: 8 });
    expect((await signIn('198.51.100.1', email, PASSWORD)).status).toBe(429);
    expect((await signIn('192.0.2.11', email, PASSWORD)).status).toBe(200);
    await api.setTime(NOON + 15 * MINUTE);
    expect((await signIn('198.51.100.1', email, 'guess')).status).toBe(401);
  });

  test("from the owner's own network leaves their device free", async () => {
    const email = await owner();
    await times(11, () => signIn('192.0.2.10', email, 'guess'));
    expect((await signIn('192.0.2.10', email, PASSWORD, deviceId)).status).toBe(200);
    expect((await signIn('192.0.2.10', email, PASSWORD, randomUUID())).status).toBe(429);
  });

  test('from many addresses is capped, and the owner still gets in', async () => {
    const email = await owner();
    const guesses = await times(103, (n) => signIn(`198.51.100.${n}`, email, 'guess'));
    expect(tally(guesses)).toEqual({ 401: 100, 429: 3 });
    expect((await signIn('192.0.2.10', email, PASSWORD)).status).toBe(200);
    expect((await signIn('192.0.2.99', email, PASSWORD, deviceId)).status).toBe(200);
  });

  test('for many accounts from one address is capped', async () => {
    const guesses = await times(102, (n) => signIn('198.51.100.1', `${n}@example.com`, 'guess'));
    expect(tally(guesses)).toEqual({ 401: 100, 429: 2 });
  });
});

test("wrong artist-app keys stop their sender, and not the artist app's server", async () => {
  const read = (address, key) =>
    api.anonymous.get('/artist-app/calls', undefined, {
      ...from(address),
      authorization: `Bearer ${key}`,
    });
  expect(tally(await times(30, () => read('192.0.2.20', ARTIST_API_KEY)))).toEqual({ 200: 30 });
  for (const address of ['198.51.100.1', '192.0.2.20']) {
    expect(tally(await times(13, (n) => read(address, `guess${n}`)))).toEqual({ 401: 10, 429: 3 });
  }
  expect((await read('198.51.100.1', ARTIST_API_KEY)).status).toBe(429);
  expect((await read('192.0.2.20', ARTIST_API_KEY)).status).toBe(200);
  await api.setTime(NOON + MINUTE);
  expect((await read('198.51.100.1', ARTIST_API_KEY)).status).toBe(200);
});
