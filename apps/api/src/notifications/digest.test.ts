import { afterAll, afterEach, beforeEach, expect, test } from 'vitest';
import { apiForFile } from '../testing/api-for-file';
import { codeIn, startSmtpServer } from '../testing/mail';
import { artistActions, messageArtist, publishCall } from '../testing/workflow';
import { sendDigests } from './digest';

const PUBLIC_URL = 'https://casting.example';
const smtp = await startSmtpServer();
afterAll(smtp.close);
const api = await apiForFile({ SMTP_URL: smtp.url, PUBLIC_URL: `${PUBLIC_URL}/` });
const artist = artistActions(api.artistApp);
const START = Date.now();
const atMinute = (minute) => api.setTime(START + minute * 60_000);
beforeEach(() => atMinute(0));
afterEach(() => api.db.execute('update notifications set read = true'));

const mailsTo = ({ email }) =>
  smtp.received.filter(({ to }) => to === email).map(({ mail }) => mail);

/** The digests that a sweep at this minute sends them, with wrapped lines joined again. */
async function digestsAt(minute, recruiter, processes = 1) {
  const before = mailsTo(recruiter).length;
  await atMinute(minute);
  await Promise.all(Array.from({ length: processes }, () => sendDigests(api.context)));
  return mailsTo(recruiter)
    .slice(before)
    .map((mail) =>
      mail
        .replace(/=\r\n/g, '')
        .replaceAll('=3D', '=')
        .replace(/\r\n(?=[ \t])/g, ''),
    );
}

async function withApplicant({ confirmed = true } = {}) {
  const recruiter = await api.signUp();
  await expect.poll(() => mailsTo(recruiter), { timeout: 10_000 }).toHaveLength(1);
  if (confirmed)
    await recruiter.post('/auth/confirm', { code: codeIn(mailsTo(recruiter)[0], 'confirmation') });
  const call = await publishCall(recruiter);
  async function addApplicant(stageName) {
    const [id] = await api.addArtists({ stageName });
    await artist.apply(call.id, id);
    return id;
  }
  return { ...recruiter, addApplicant, artistId: await addApplicant('Meera Rao') };
}

test('what stays unread for ten minutes is mailed once, hourly at most, without message text', async () => {
  const recruiter = await withApplicant();
  await artist.reply(
    (await messageArtist(recruiter, recruiter.artistId)).threadId,
    'A private word',
  );
  expect(await digestsAt(9, recruiter)).toEqual([]);
  await recruiter.addApplicant('Kabir Sen');

  const [digest, ...others] = await digestsAt(10, recruiter, 3);
  expect(others).toEqual([]);
  expect(digest).toContain('Subject: 2 unread in Callboard');
  expect(digest).toContain('- Meera Rao sent you a message\r\n- Meera Rao applied for Lead actor');
  expect(digest).toContain(`${PUBLIC_URL}/notifications`);
  expect(digest).not.toMatch(/private word|Kabir|127\.0\.0\.1:/);

  expect(await digestsAt(69, recruiter)).toEqual([]);
  const [next] = await digestsAt(70, recruiter);
  expect([next.includes('Kabir Sen applied'), next.includes('Meera')]).toEqual([true, false]);
  expect(await digestsAt(200, recruiter)).toEqual([]);
});

test.each([
  ['an unconfirmed address', () => {}, false],
  ['what has been read', (each) => each.patch('/notifications', { read: true })],
  ['a kind that is toggled off', (each) => each.put('/me/notify-prefs', { applications: false })],
  ['a digest that is off', (each) => each.put('/me/mail-digest', { enabled: false })],
  ['a deleted account', (each) => each.delete('/account')],
])('nothing is mailed for %s', async (_name, act, confirmed = true) => {
  const [quiet, other] = [await withApplicant({ confirmed }), await withApplicant()];
  await act(quiet);
  expect(await digestsAt(10, other)).toHaveLength(1);
  expect(mailsTo(quiet)).toHaveLength(1);
});

test('a refused digest is sent later, and names nobody who has hidden since', async () => {
  const recruiter = await withApplicant();
  smtp.mood = 'refuses';
  await digestsAt(10, recruiter);
  smtp.mood = 'accepts';
  await api.db.execute(`update artists set visible = false where id = '${recruiter.artistId}'`);
  expect(await digestsAt(20, recruiter)).toEqual([expect.stringContaining('An artist applied')]);
});

test("a mail app's one click unsubscribes, and a scanner's visit does not", async () => {
  const recruiter = await withApplicant();
  const [digest] = await digestsAt(10, recruiter);
  expect(digest).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const link = /List-Unsubscribe: *<(.+)>/.exec(digest)[1].replace(PUBLIC_URL, api.origin);
  const digestSetting = async () => (await recruiter.get('/me')).body.mailDigest;
  const click = (url) =>
    fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });

  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  expect((await click(link.slice(0, -1))).status).toBe(404);
  expect(await digestSetting()).toEqual({ enabled: true, available: true });
  expect(await (await click(link)).text()).toContain('You are unsubscribed');
  expect(await digestSetting()).toEqual({ enabled: false, available: true });
});
