import { afterAll, beforeEach, expect, test } from 'vitest';
import { apiForFile } from '../testing/api-for-file';
import { codeIn, startSmtpServer } from '../testing/mail';

const smtp = await startSmtpServer();
afterAll(smtp.close);
const api = await apiForFile({ SMTP_URL: `${smtp.url}?greetingTimeout=1500&socketTimeout=1500` });
beforeEach(() => void (smtp.mood = 'accepts'));

async function codeFor(email, kind) {
  const latest = () =>
    smtp.received.flatMap(({ to, mail }) => (to === email && codeIn(mail, kind)) || []).at(-1);
  await expect.poll(latest, { timeout: 10_000 }).toBeDefined();
  return latest();
}

test('with SMTP_URL set, both kinds of code are mailed to the recruiter', async () => {
  const { email, post } = await api.signUp();
  const confirmed = await post('/auth/confirm', { code: await codeFor(email, 'confirmation') });
  await api.anonymous.post('/auth/reset', { email });
  const input = { email, code: await codeFor(email, 'reset'), password: 'a new password' };
  const reset = await api.anonymous.post('/auth/reset/confirm', input);
  expect([confirmed.status, reset.status]).toEqual([200, 200]);
});

test.each(['refuses', 'never greets', 'never answers'])(
  'a server that %s fails only the mail, which can be sent again',
  async (mood) => {
    smtp.mood = mood;
    const failures = () => api.logLines.filter((line) => line.includes('cannot send mail'));
    const before = failures().length;
    const { email, post } = await api.signUp();
    expect((await api.anonymous.post('/auth/reset', { email })).body).toEqual({ ok: true });
    const resent = await post('/auth/confirm/resend');
    expect([resent.status, resent.body.code]).toEqual([503, 'mail_failed']);

    await expect.poll(() => failures().length - before, { timeout: 10_000 }).toBe(3);
    await expect.poll(() => smtp.connections, { timeout: 10_000 }).toBe(0);
    expect(api.logLines.join()).not.toContain(email);

    smtp.mood = 'accepts';
    expect((await post('/auth/confirm/resend')).status).toBe(200);
    const code = await codeFor(email, 'confirmation');
    expect((await post('/auth/confirm', { code })).status).toBe(200);
  },
);
