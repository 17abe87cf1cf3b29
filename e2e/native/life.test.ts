import { expect, test } from 'vitest';
import {
  inviteArtist,
  messageArtist,
  proposeSlot,
  publishCall,
} from '../../apps/api/src/testing/workflow';
import { useApi } from './support/account';
import { launch } from './support/phone';
import { isScroller } from './support/views';

const signedIn = useApi();
const NO_NETWORK = { type: 'none', isConnected: false };

test('typed and unsent messages outlast a restart, go once, and leave with the account', async () => {
  const { device, recruiter, listed } = await signedIn('android');
  const { threadId } = await messageArtist(recruiter, 'asha');
  const first = await launch(device, `/messages/${threadId}`);
  await first.type('Message', 'Come at ten');
  device.reachesApi = false;
  await first.tap('Send message');
  await first.type('Message', 'Bring the sides');
  first.kill();

  device.reachesApi = true;
  const phone = await launch(device, `/messages/${threadId}`);
  expect((await phone.field('Message')).text).toBe('Bring the sides');
  await phone.see('Not sent');
  await phone.tap('Retry this message');
  expect((await listed(`/messages?threadId=${threadId}`)).map(({ body }) => body)).toEqual([
    'Come at ten',
    'Hello',
  ]);

  const stored = () => [...device.storage.values()].join();
  expect(stored()).toContain('Bring the sides');
  await phone.go('/settings');
  await phone.tap('Sign out');
  expect(stored()).not.toMatch(/Bring the sides|Come at ten/);
});

test('another account on the same phone finds nothing that the last one typed', async () => {
  const [{ device }, other] = [await signedIn('ios'), await signedIn('ios')];
  const first = await launch(device, '/projects/new');
  await first.type('Title', 'Secret film');
  first.kill();
  device.keychain = other.device.keychain;
  const phone = await launch(device, '/projects/new');
  expect((await phone.field('Title')).props.text).toBe('');
  expect([...device.storage.values()].join()).not.toContain('Secret film');
});

test('a half-written call outlasts a restart, and its errors go once they are mended', async () => {
  const { device, call, listed } = await signedIn('ios');
  const url = `/calls/new?projectId=${call.projectId}`;
  const first = await launch(device, url);
  await first.type('Title', 'Meera');
  await first.tap(/^Category:/);
  await first.tap(/^Dancer/);
  await first.type('Minimum age', '70');
  first.kill();

  const phone = await launch(device, url);
  expect((await phone.field('Title')).text).toBe('Meera');
  await phone.tap('Publish');
  await phone.see(/age range is backwards/);
  await phone.type('Title', 'Meera, the lead');
  await phone.see(/age range is backwards/);
  await phone.type('Maximum age', '80');
  expect(phone.texts().join()).not.toContain('backwards');
  await phone.tap('Publish');
  expect(await listed('/calls')).toContainEqual(
    expect.objectContaining({
      title: 'Meera, the lead',
      categoryId: 'dancer',
      ageMin: 70,
      status: 'published',
    }),
  );

  await phone.go(url);
  expect((await phone.field('Title')).props.text).toBe('');
  await phone.type('Title', 'Second thoughts');
  await phone.tap('Back');
  await phone.answerAlert('Discard');
  expect([...device.storage.values()].join()).not.toContain('Second thoughts');
});

test('offline, a thread holds the message that its row previews, and the row ages', async () => {
  const { device, recruiter, artists } = await signedIn('ios');
  const { threadId } = await messageArtist(recruiter, 'asha');
  const phone = await launch(device, '/messages');
  await phone.tap(/^Asha Rao/);
  await phone.see('Hello');
  await phone.tap('Back');
  await artists.reply(threadId, 'Which day?');
  await phone.see('Which day?');
  await phone.connect(NO_NETWORK);

  await phone.see('just now');
  await phone.wait(5 * 60_000);
  await phone.see('5 min ago');
  await phone.tap(/^Asha Rao/);
  await phone.field('Message');
  expect(phone.texts()).toEqual(expect.arrayContaining(['Hello', 'Which day?']));
});

test('sending while scrolled up brings the new message into sight', async () => {
  const { device, recruiter } = await signedIn('android');
  let threadId;
  for (let count = 0; count < 18; count++)
    ({ threadId } = await messageArtist(recruiter, 'asha', `Note ${count}`));
  const phone = await launch(device, `/messages/${threadId}`);
  await phone.see('Note 0');
  const log = phone.views().find(isScroller);
  phone.app.renderer.scroll(log, 0, 400);
  expect(log.family.scrolled.y).toBeGreaterThan(200);
  await phone.type('Message', 'The latest');
  await phone.tap('Send message');
  // The list is upside down, so its start is the newest message.
  expect(log.family.scrolled.y).toBe(0);
});

test('opening a record by any path reads its notifications, and no others', async () => {
  const { device, recruiter, call, artists, listed } = await signedIn('android');
  const application = await artists.apply(call.id, 'long');
  const invite = await inviteArtist(recruiter, call.id, 'kabir');
  await artists.answerInvite(invite.id, 'accepted');
  const slot = await proposeSlot(recruiter, call.id, 'asha');
  await artists.answerSlot(slot.id, 'confirmed');
  const unread = async () =>
    (await listed('/notifications')).filter(({ read }) => !read).map(({ refId }) => refId);

  const phone = await launch(device, `/applications/${application.id}`);
  await expect.poll(unread).toEqual([slot.id, invite.id]);
  await phone.go(`/invites/${invite.id}`);
  await expect.poll(unread).toEqual([slot.id]);
  await phone.go(`/slots/${slot.id}`);
  await expect.poll(unread).toEqual([]);
});

test('an invite that lapses at the end of a day names that day', async () => {
  const zone = process.env.TZ;
  process.env.TZ = 'Asia/Kolkata';
  try {
    const { device, recruiter } = await signedIn('ios');
    const deadline = new Date(Date.now() + 3 * 24 * 3_600_000).toISOString().slice(0, 10);
    const call = await publishCall(recruiter, { deadline });
    await inviteArtist(recruiter, call.id, 'asha');
    const phone = await launch(device, '/invites');
    await phone.see(new RegExp(`Expires ${Number(deadline.slice(8))} `));
  } finally {
    if (zone) process.env.TZ = zone;
    else delete process.env.TZ;
  }
});
