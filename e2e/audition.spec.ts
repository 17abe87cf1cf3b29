import {
  aSlot,
  hoursFromNow,
  inviteArtist,
  messageArtist,
  proposeSlot,
} from '../apps/api/src/testing/workflow';
import { controlsOf, openLive, startCasting } from './support/casting';
import { expect, expectAccessible, PHONE, test, WIDE } from './support/test';

test.describe('an audition day', () => {
  test.use({ timezoneId: 'UTC' });
  test.afterEach(({ api }) => api.setTime());

  test('is booked, run, and moved when it is late', async ({ page, api }) => {
    const { call, artists, listed, recruiter } = await startCasting(page, api);
    const { button, field, text, alert } = controlsOf(page);
    const tomorrow = hoursFromNow(24).slice(0, 10);
    const names = ['Ana', 'Bela', 'Chitra', 'Devi', 'Esha', 'Farah', 'Gauri'];
    for (const id of await api.addArtists(...names.map((stageName) => ({ stageName })))) {
      await artists.apply(call.id, id);
    }
    const choose = (group: string, name: string) =>
      page
        .getByRole('radiogroup', { name: group })
        .getByRole('radio', { name, exact: true })
        .click();

    await openLive(page, `/pipeline?callId=${call.id}&sort=name`);
    await button(/^Select all/).click();
    await button('More selected').click();
    await button('Book an audition day').click();
    await field('First slot').fill(`${tomorrow}T12:00`);
    await choose('People at once', '2');
    await choose('Break in minutes', '30');
    await field('Break starts').fill('12:45');
    await page.getByLabel('Finish by a set time').click();
    await field('Day ends').fill('13:40');
    await expect(page.getByRole('list', { name: 'Running order' })).toContainText(
      /12:00 PM.*Ana.*12:00 PM.*Bela.*12:25 PM.*Devi.*Break, 12:45 PM – 1:15 PM.*1:15 PM.*Farah.*Left out.*Gauri.*No time left/,
    );
    await expectAccessible(page);
    await button('Propose 6 slots').click();
    await expect(alert('6 scheduled, 1 with no time left')).toBeVisible();
    for (const { id } of await listed('/slots')) await artists.answerSlot(id, 'confirmed');

    await api.setTime(`${tomorrow}T12:05:00Z`);
    await page.clock.setSystemTime(`${tomorrow}T12:05:00Z`);
    await page.goto('/dashboard');
    await button(/^Today’s running order/)
      .first()
      .click();
    const part = (name: string) => page.getByRole('region', { name, exact: true });
    const mark = (name: string) => page.getByRole('checkbox', { name, exact: true });
    await expect(part('On now')).toContainText('Ana');
    await expect(part('Next')).toContainText('Chitra');
    await mark('Came: Ana').click();
    await mark('Yes: Ana').click();
    await mark('No-show: Bela').click();
    await button('Private note: Ana').click();
    await field('Private note').fill('Luminous');
    await button('Save note').click();
    await expect(text('6 slots · 1 came · 1 no-show')).toBeVisible();
    await expect
      .poll(async () => (await listed('/pipeline?sort=name')).slice(0, 2))
      .toMatchObject([
        { stage: 'auditioned', rating: 'yes', note: 'Luminous' },
        { stage: 'applied' },
      ]);
    await expectAccessible(page);

    await button('Running late').click();
    await choose('Minutes late', '10');
    await expect(mark('Chitra, 12:35 PM, was 12:25 PM')).toBeChecked();
    await mark('Farah, 1:25 PM, was 1:15 PM').click();
    await expectAccessible(page);
    await button('Move 3 slots').click();
    await expect(part('Next')).toContainText('12:35 PM');
    expect((await recruiter.get('/messages')).body.total).toBe(3);

    const last = (await listed('/slots')).at(-1);
    await recruiter.patch(`/slots/${last.id}`, { status: 'cancelled' });
    await page.setViewportSize(WIDE);
    await page.goto('/schedule');
    await expect(button('Running order: Today')).toContainText('5 slots');
    await expectAccessible(page);
    await choose('Period', 'Cancelled');
    await expect(button(/^Esha, 1:25 PM.*cancelled$/)).toBeVisible();
  });
});

test('a thread opens at a found message, shows the role’s records, and leads on', async ({
  page,
  api,
}) => {
  const { call, artists, recruiter, asha, kabir } = await startCasting(page, api);
  const { button, field, text } = controlsOf(page);
  const { threadId } = await messageArtist(recruiter, asha, 'Can you ride a bicycle?');
  for (let line = 1; line <= 25; line++) await messageArtist(recruiter, asha, `Line ${line}`);
  const invite = await inviteArtist(recruiter, call.id, asha, {
    message: 'Join us',
    slot: aSlot(),
  });
  await artists.reply((await messageArtist(recruiter, kabir)).threadId, 'A question');
  for (let day = 2; day <= 6; day++) {
    await proposeSlot(recruiter, call.id, kabir, {
      start: hoursFromNow(24 * day),
      place: 'Mehboob',
    });
  }

  await page.setViewportSize(PHONE);
  await openLive(page, '/find');
  await field('Find').fill('mehboob');
  await button('More slots').click();
  await field('Find').fill('asha bicycle');
  await button('Asha Rao, Can you ride a bicycle?').click();
  await expect(page).toHaveURL(new RegExp(threadId));
  await expect(page.getByRole('log').getByText('Can you ride a bicycle?')).toBeInViewport();
  await button('Show newer messages').click();
  await expect(text('Line 25')).toBeInViewport();
  await expect(button('Lead actor · Invited')).toBeVisible();
  await expect(button(/^Tomorrow.*Audition for Lead actor/)).toContainText('proposed');
  await expectAccessible(page);

  await button('Invited for Lead actor, Join us').click();
  await expect(page).toHaveURL(new RegExp(invite.id));
  await button('Remind').click();
  await expect(field('Message')).toHaveValue(
    /^Hello Asha Rao, .* for Lead actor\. .* open until \d/,
  );
  await button('Send message').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await button('Next unread: Kabir Shah').click();
  await expect(text('A question')).toBeVisible();
  await expect(button(/^Next unread/)).toBeHidden();
});
