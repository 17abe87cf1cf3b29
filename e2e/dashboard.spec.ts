import {
  artistActions,
  hoursFromNow,
  inviteArtist,
  messageArtist,
  proposeSlot,
  publishCall,
} from '../apps/api/src/testing/workflow';
import { expect, expectAccessible, PHONE, test, WIDE } from './support/test';

async function open(page, recruiter, path = '/dashboard') {
  await page.addInitScript(
    (token) => localStorage.setItem('callboard.token', token),
    recruiter.token,
  );
  await page.goto(path);
}
const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

test('a role is cast from the dashboard, and inviting ten takes at most 15 taps', async ({
  page,
  api,
}) => {
  const me = await api.signUp();
  const call = await publishCall(me, { title: 'Court dancer', categoryId: 'dancer' });
  const names = [...'ABCDEFGHIJ'].map((letter) => `Dancer ${letter}`);
  await api.addArtists(
    ...names.map((stageName) => ({
      id: stageName.replace(' ', '-'),
      stageName,
      categories: ['dancer'],
    })),
  );
  await open(page, me);
  for (const name of [
    'Open calls, 1',
    'New applications, 0',
    'Pending invites, 0',
    'Upcoming slots, 0',
  ]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }

  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));
  await button(page, 'Find talent for this role: Court dancer').click();
  for (const name of names) await page.getByRole('checkbox', { name: `Select ${name}` }).click();
  await button(page, 'Invite selected').click();
  await button(page, 'Send 10 invites').click();
  await expect(page.getByText('10 invited')).toBeVisible();
  await expect(page.getByText('invited', { exact: true }).first()).toBeVisible();
  expect(taps).toBeGreaterThan(10);
  expect(taps).toBeLessThanOrEqual(15);

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(button(page, 'Pending invites, 10')).toBeVisible();
  const { items: invites } = (await me.get(`/invites?callId=${call.id}`)).body;
  for (const { id } of invites.slice(0, 3))
    await artistActions(api.artistApp).answerInvite(id, 'accepted');
  await expect(button(page, 'Pending invites, 7')).toBeVisible();
  await expect(button(page, /^Schedule: Dancer/)).toHaveCount(3);

  await button(page, 'Auditions, 10: Court dancer').click();
  await page.getByRole('radio', { name: 'Accepted, 3' }).click();
  await button(page, 'Select all 3').click();
  await button(page, 'More selected').click();
  await button(page, 'Book an audition day').click();
  const order = page.getByRole('list', { name: 'Running order' });
  await expect(order.getByRole('listitem')).toContainText(['10:00 AM', '10:25 AM', '10:50 AM']);
  await expectAccessible(page);
  await button(page, 'Propose 3 slots').click();
  await page.getByRole('radio', { name: 'Scheduled, 3' }).click();

  await expect(page.getByRole('checkbox', { name: /^Select Dancer/ })).toHaveCount(3);
  await button(page, 'Select all 3').click();
  await button(page, 'Message selected').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('{name}, see you for {role}.');
  await button(page, /^Send (message|3)/).click();
  await expect(page.getByText('3 messaged')).toBeVisible();
  expect((await me.get('/messages')).body.items.map(({ body }) => body)).toContain(
    `${invites[0].artist.stageName}, see you for Court dancer.`,
  );
});

async function livedIn(api) {
  const me = await api.signUp();
  const artist = artistActions(api.artistApp);
  const call = await publishCall(me, { title: 'Café singer' });
  const [zoya, soren, mira] = await api.addArtists(
    ...['Zoya Khan', 'Søren Díaz', 'Mira Sen'].map((stageName) => ({ stageName })),
  );
  await artist.apply(call.id, zoya);
  await artist.apply(call.id, soren);
  await artist.answerInvite((await inviteArtist(me, call.id, mira)).id, 'accepted');
  await artist.answerSlot(
    (await proposeSlot(me, call.id, mira, { start: hoursFromNow(50) })).id,
    'declined',
  );
  await artist.reply((await messageArtist(me, zoya)).threadId, 'Which cafe is it?');
  return me;
}

test('the queue empties as its rows are dealt with, and the dashboard reads offline', async ({
  page,
  api,
}) => {
  await open(page, await livedIn(api));
  const queue = page.getByRole('region', { name: 'Needs you' });
  await expect(button(queue, /^(Reply|New time|Review):/)).toHaveText([
    'Reply',
    'New time',
    'Review',
  ]);
  await expectAccessible(page);
  await page.setViewportSize(WIDE);
  await expectAccessible(page);
  await page.setViewportSize(PHONE);

  await button(queue, 'Reply: Zoya Khan').click();
  await expect(page).toHaveURL(/messages\//);
  await expect(page.getByText('Hello', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(queue, 'Reply: Zoya Khan')).toBeHidden();

  await button(page, 'Today, 2 applications').click();
  await expect(button(page, /^(Zoya Khan|Søren Díaz), /)).toHaveCount(2);
  await button(page, 'Back').click();

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('applicationDays'));
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(button(page, 'New applications, 2')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(button(queue, 'Reply: Zoya Khan')).toBeHidden();

  await button(page, 'Needs you: All 2').click();
  await page.getByRole('radio', { name: 'Declined slots, 1' }).click();
  await expect(button(page, /^(Reply|New time|Review):/)).toHaveText(['New time']);
  await expectAccessible(page);
  await button(page, 'New time: Mira Sen').click();
  await page.getByLabel('Length in minutes').fill('45');
  await button(page, 'Save new time').click();
  await expect(page.getByText('All caught up', { exact: true })).toBeVisible();
});

test('the pipeline sorts, rejects many, and has columns when wide', async ({ page, api }) => {
  await open(page, await livedIn(api), '/pipeline');
  await button(page, 'Sort: Latest activity').click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await expect(button(page, /Café singer · (applied|accepted)/)).toContainText([
    'Mira',
    'Søren',
    'Zoya',
  ]);
  await button(page, 'Select all 3').click();
  await expectAccessible(page);
  await button(page, 'Decide selected').click();
  await button(page, /^Reject, /).click();
  await expect(page.getByRole('dialog')).toContainText('Mira Sen: the accepted invite');
  await button(page, 'Close').click();
  await page.getByRole('checkbox', { name: 'Select Mira Sen' }).click();
  await button(page, 'Decide selected').click();
  await button(page, /^Reject, /).click();
  await button(page, 'Reject and send').click();
  await expect(page.getByText('2 rejected')).toBeVisible();

  await page.setViewportSize(WIDE);
  await expect(page.getByRole('region', { name: 'Auditions' })).toContainText('Mira Sen');
  await expectAccessible(page);
  await button(page, 'Out, 2').click();
  await expect(button(page, /Café singer · rejected/)).toHaveCount(2);
});

test('the finder groups one’s own records, and hands a brief to talent search', async ({
  page,
  api,
}) => {
  await open(page, await livedIn(api));
  await button(page, /^Find people/).click();
  const field = page.getByRole('textbox', { name: 'Find' });
  await field.fill('CAFE');
  await expect(page.getByRole('region', { name: 'Calls', exact: true })).toContainText(
    'Café singer',
  );
  await expect(page.getByRole('region', { name: 'Conversations' })).toContainText(
    'Which cafe is it?',
  );
  await field.fill('diaz');
  await expect(page.getByRole('region', { name: 'People' })).toContainText('Søren Díaz');
  await expectAccessible(page);
  await field.fill('female singer 20-30');
  await button(page, /^Search all talent/).click();
  await expect(page).toHaveURL(/talent\?.*category=singer/);
});
