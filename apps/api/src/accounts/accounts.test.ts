import { afterEach, describe, expect, test } from 'vitest';
import { recruiters, sessions } from '../db/schema';
import { imageForm } from '../route-tests/studio';
import { apiForFile } from '../testing/api-for-file';
import { apiClient } from '../testing/client';
import { PASSWORD, PROFILE } from '../testing/fixtures';
import { mailedCodes } from '../testing/mail';

const api = await apiForFile();
const MINUTE = 60_000;
afterEach(() => api.setTime());

const signIn = (email, password = PASSWORD) =>
  api.anonymous.post('/auth/login', { email, password });
const confirm = (email, code) =>
  api.anonymous.post('/auth/reset/confirm', { email, code, password: 'a new password' });

const resetCodes = (email) => mailedCodes(api.context.settings.dataDir, email, 'reset');

async function requestCode(email) {
  await api.anonymous.post('/auth/reset', { email });
  return (await resetCodes(email)).at(-1);
}

describe('signing in', () => {
  test('an address is trimmed and compared without case', async () => {
    const register = (email) => api.anonymous.post('/auth/register', { email, password: PASSWORD });
    expect((await register('Priya@Example.com')).status).toBe(201);
    expect((await signIn(' priya@example.com')).status).toBe(200);
    expect((await register('PRIYA@example.com ')).status).toBe(409);
  });

  test('bad input is a 422 that names each field', async () => {
    const { status, body } = await api.anonymous.post('/auth/register', {
      email: 'a@b',
      password: 'short',
    });
    expect(status).toBe(422);
    expect(Object.keys(body.fields)).toEqual(['email', 'password']);
  });

  test('a wrong address and a wrong password get the same 401', async () => {
    const { email } = await api.signUp();
    const wrongPassword = await signIn(email, 'x');
    expect(wrongPassword.status).toBe(401);
    expect((await signIn('nobody')).body).toEqual(wrongPassword.body);
  });

  test('neither passwords nor tokens are stored as they are', async () => {
    const { token } = await api.signUp();
    const stored = JSON.stringify([
      await api.db.select().from(recruiters),
      await api.db.select().from(sessions),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(token);
  });

  test('signing out ends that session alone', async () => {
    const phone = await api.signUp();
    const laptop = apiClient(api.url, (await signIn(phone.email)).body.token);
    await phone.post('/auth/logout', undefined, { 'content-type': 'application/json' });
    expect((await phone.get('/me')).status).toBe(401);
    expect((await laptop.get('/me')).status).toBe(200);
  });

  test.each(['/artists?facets=true', '/artists?ageMin=old', '/artists?category=unknown'])(
    'a session that ended elsewhere gets nothing from %s, though it had just searched',
    async (search) => {
      const recruiter = await api.signUp();
      await api.addArtists({});
      expect((await recruiter.get('/artists')).body.items).not.toEqual([]);
      await api.db.delete(sessions);
      for (const attempt of ['while it is remembered', 'once it is forgotten']) {
        const { status, body } = await recruiter.get(search);
        expect({ status, body }, attempt).toEqual({
          status: 401,
          body: { code: 'unauthorized', message: expect.any(String) },
        });
      }
    },
  );
});

describe('other devices', () => {
  async function twoDevices() {
    const phone = await api.signUp();
    return [phone, apiClient(api.url, (await signIn(phone.email)).body.token)];
  }

  test.each([
    ['signed_out', (phone) => phone.delete('/me/other-sessions'), 200],
    [
      'password_changed',
      (phone) => phone.put('/me/password', { currentPassword: PASSWORD, password: 'another one' }),
      200,
    ],
    ['password_changed', async ({ email }) => confirm(email, await requestCode(email)), 401],
    ['account_deleted', (phone) => phone.delete('/account'), 401],
  ])('are told %s', async (reason, act, ownStatus) => {
    const [phone, laptop] = await twoDevices();
    const bystander = await api.signUp();
    await laptop.get('/artists');
    expect((await act(phone)).status).toBe(200);
    for (const path of ['/artists', '/me']) {
      expect(await laptop.get(path)).toMatchObject({ status: 401, body: { reason } });
    }
    expect((await phone.get('/me')).status).toBe(ownStatus);
    expect((await bystander.get('/me')).status).toBe(200);
  });

  test('changing the password needs the current one, and can be retried', async () => {
    const [phone, laptop] = await twoDevices();
    const code = await requestCode(phone.email);
    const change = (currentPassword) =>
      phone.put('/me/password', { currentPassword, password: 'another one' });
    expect(Object.keys((await change('a guess')).body.fields)).toEqual(['currentPassword']);
    expect((await laptop.get('/me')).status).toBe(200);
    expect([(await change(PASSWORD)).status, (await change(PASSWORD)).status]).toEqual([200, 200]);
    expect((await signIn(phone.email)).status).toBe(401);
    expect((await signIn(phone.email, 'another one')).status).toBe(200);
    expect((await confirm(phone.email, code)).status).toBe(422);
  });
});

describe('password reset', () => {
  test('a code works once and signs out every device', async () => {
    const recruiter = await api.signUp();
    const code = await requestCode(recruiter.email);
    expect((await confirm(recruiter.email, ` ${code.slice(0, 4)} ${code.slice(4)}`)).status).toBe(
      200,
    );
    expect((await confirm(recruiter.email, code)).status).toBe(422);
    expect((await recruiter.get('/me')).status).toBe(401);
    expect((await signIn(recruiter.email)).status).toBe(401);
    expect((await signIn(recruiter.email, 'a new password')).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const { email } = await api.signUp();
    const code = await requestCode(email);
    const wrong = code === '00000000' ? '11111111' : '00000000';
    for (let attempt = 0; attempt < tries; attempt++) await confirm(email, wrong);
    expect((await confirm(email, code)).status).toBe(status);
  });

  test('a code lasts 30 minutes', async () => {
    const { email } = await api.signUp();
    const code = await requestCode(email);
    await api.setTime(Date.now() + 30 * MINUTE);
    expect((await confirm(email, code)).body.fields.code).toMatch(/expired/);
  });

  test('known and unknown addresses get the same replies, and three codes an hour', async () => {
    const { email } = await api.signUp();
    for (const status of [200, 200, 200, 429]) {
      const known = await api.anonymous.post('/auth/reset', { email });
      const unknown = await api.anonymous.post('/auth/reset', { email: 'unknown@example.com' });
      expect([known.status, unknown.status]).toEqual([status, status]);
      expect(known.body).toEqual(unknown.body);
    }
    expect(await resetCodes(email)).toHaveLength(3);
    expect(await resetCodes('unknown@example.com')).toEqual([]);
  });
});

describe('the profile and preferences', () => {
  test('the profile is null until saved, and a bare website gets https', async () => {
    const recruiter = await api.signUp({ profile: false });
    expect((await recruiter.get('/me')).body.profile).toBeNull();
    await recruiter.put('/me/profile', { ...PROFILE, website: ' marigold.example ' });
    expect((await recruiter.get('/me')).body.profile).toMatchObject({
      ...PROFILE,
      website: 'https://marigold.example',
      complete: true,
    });
  });

  test.each([
    ['website', 'javascript:alert(1)'],
    ['website', 'ftp://marigold.example'],
    ['website', 'none'],
    ['website', 'N/A'],
    ['website', 'n.a.'],
    ['website', 'me@marigold.example'],
    ['companyName', 'M'],
    ['bio', 'x'.repeat(501)],
    ['bio', 'a\0b'],
    ['roleTitle', 'lone \ud800'],
  ])('a bad %s is refused by name', async (field, value) => {
    const { status, body } = await (
      await api.signUp()
    ).put('/me/profile', { ...PROFILE, [field]: value });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  test('a change to one field leaves the rest as another device saved them', async () => {
    const recruiter = await api.signUp();
    const logoPath = (await recruiter.post('/media', await imageForm())).body.path;
    const moved = { city: 'Pune', geo: { lat: 18.52, lng: 73.86 }, logoPath };
    await recruiter.put('/me/profile', {
      ...PROFILE,
      ...moved,
      website: 'marigold.example:8080/a',
    });
    const { body } = await recruiter.patch('/me/profile', { bio: 'Film and series.' });
    expect(body).toMatchObject({
      ...moved,
      bio: 'Film and series.',
      website: 'https://marigold.example:8080/a',
    });
    expect((await fetch(body.logoUrl)).status).toBe(200);
    expect((await recruiter.patch('/me/profile', {})).body).toEqual(body);
    const cleared = await recruiter.patch('/me/profile', { website: '', logoPath: null });
    expect(cleared.body).toMatchObject({ website: null, logoPath: null, city: 'Pune' });
    expect((await (await api.signUp({ profile: false })).patch('/me/profile', {})).status).toBe(
      403,
    );
  });

  test('toggles change one at a time, and a push token is kept once', async () => {
    const recruiter = await api.signUp();
    await recruiter.put('/me/notify-prefs', { messages: false });
    for (const token of ['a', 'b', 'a']) await recruiter.put('/me/push-token', { token });
    expect((await recruiter.get('/me')).body).toMatchObject({
      notifyPrefs: { applications: true, responses: true, messages: false },
      pushTokens: ['a', 'b'],
    });
  });
});

test('deleting an account ends its sessions and frees its address', async () => {
  const recruiter = await api.signUp();
  expect((await recruiter.delete('/account')).status).toBe(200);
  expect((await recruiter.get('/me')).status).toBe(401);
  expect((await signIn(recruiter.email)).status).toBe(401);
  const again = await api.signUp({ email: recruiter.email, profile: false });
  expect((await again.get('/me')).body).toMatchObject({ email: recruiter.email, profile: null });
});
