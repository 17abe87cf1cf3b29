import { expect, test } from 'vitest';
import { apiForFile } from '../testing/api-for-file';

const api = await apiForFile({ RATE_LIMIT_PER_MINUTE: '10', ARTIST_API_KEY: '' });

test('one recruiter who goes too fast is refused, and no other', async () => {
  const [hasty, calm] = [await api.signUp(), await api.signUp()];
  const replies = await Promise.all(Array.from({ length: 10 }, () => hasty.get('/me')));
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(2);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await calm.get('/me')).status).toBe(200);
});

test.each([
  ['an oversized body', JSON.stringify({ email: 'x'.repeat(1_100_000) }), 413],
  ['a list of 500,000', `[${'0,'.repeat(500_000)}0]`, 413],
  ['100,000 fields', `{${'"a":0,'.repeat(100_000)}"a":0}`, 413],
  ['endless nesting', '['.repeat(1_000_000), 413],
  ['broken JSON', '{"email":', 422],
  ['no body', '', 422],
])('%s gets a clear refusal', async (_name, payload, status) => {
  const headers = { 'content-type': 'application/json' };
  const reply = await api.app.inject({ method: 'POST', url: '/api/auth/login', headers, payload });
  expect(reply.statusCode).toBe(status);
  expect(reply.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

test('with no key set, the artist routes are off', async () => {
  expect((await api.artistApp.get('/artist-app/calls')).status).toBe(404);
});

test('the content policy allows scripts and requests from this host alone', async () => {
  const policy = (await api.anonymous.get('/health')).headers.get('content-security-policy');
  expect(policy).toMatch(/^default-src 'self';/);
  expect(policy).not.toMatch(/script-src|unsafe-eval|https?:|\*/);
});

test('commas and brackets inside text are not counted, and endless text is named', async () => {
  const signIn = (note) =>
    api.anonymous.post('/auth/login', { email: 'a@example.com', password: 'wrong', note });
  expect((await signIn('\\",[{'.repeat(6000))).status).toBe(401);
  expect((await signIn('a'.repeat(900_000))).body.fields).toEqual({
    note: 'This text is far too long.',
  });
});
