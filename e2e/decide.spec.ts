import { proposeSlot, publishCall } from '../apps/api/src/testing/workflow';
import { controlsOf, openLive, startCasting } from './support/casting';
import { expect, expectAccessible, test, WIDE } from './support/test';

const PAST_A_DOUBLE_TAP = 420;
const DATES = { workStart: '2031-03-01', workEnd: '2031-03-09' };

test('a role goes from 30 applicants to booked', async ({ page, api }) => {
  test.slow();
  const { recruiter, call, artists, listed } = await startCasting(page, api, {
    openings: 1,
    ...DATES,
  });
  const { button, radio, field, text, alert } = controlsOf(page);
  const names = ['Ana Roy', 'Bela Das', 'Chitra Nair', 'Devi Pai'];
  while (names.length < 30) names.push(`Hopeful ${names.length + 1}`);
  const ids = await api.addArtists(...names.map((stageName) => ({ stageName })));
  const [ana, bela, chitra, devi] = ids;
  const applications = [];
  for (const id of ids) applications.push(await artists.apply(call.id, id));
  const said = async (id) =>
    (await listed(`/messages?artistId=${id}`)).map(({ body }) => body).reverse();
  const counts = async () => (await recruiter.get(`/pipeline?callId=${call.id}`)).body.counts;
  const check = (name) => page.getByRole('checkbox', { name, exact: true }).click();
  async function decide(choice, ...who) {
    for (const name of who) await check(`Select ${name}`);
    await button('Decide selected').click();
    await button(new RegExp(`^${choice}, `)).click();
  }

  await test.step('review by eye', async () => {
    await openLive(page, '/dashboard');
    await expect(button(/0 of 1 role cast$/)).toBeVisible();
    let taps = 0;
    await page.exposeFunction('countTap', () => taps++);
    await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));
    await button('Review: Lead actor').click();
    for (const [at, name] of names.entries()) {
      await expect(page.getByTestId('face')).toHaveText(name);
      await button(at < 4 ? 'Yes' : at < 7 ? 'Maybe' : 'No').click();
      await page.waitForTimeout(PAST_A_DOUBLE_TAP);
    }
    await expect(text('You have seen everyone')).toBeVisible();
    expect(taps).toBeGreaterThan(30);
    expect(taps).toBeLessThanOrEqual(33);
    await expect.poll(counts).toMatchObject({ shortlisted: 4, applied: 3, rejected: 23 });
  });

  await test.step('call three back, and book their slots', async () => {
    await openLive(page, `/pipeline?callId=${call.id}`);
    await expect(button('Select the first 20')).toBeVisible();
    await button('Rating: Any rating').click();
    await radio('Yes').click();
    await expect(radio('Shortlisted, 4')).toBeVisible();
    await expect(button('Select all 4')).toBeVisible();
    await decide('Call back', 'Ana Roy', 'Bela Das', 'Chitra Nair');
    await field('Message').fill('{name}, come and read {role} again.');
    await expectAccessible(page);
    await button('Call back and send').click();
    await button('Propose 3 slots').click();
    await expect.poll(async () => (await listed('/slots')).length).toBe(3);
    await expect(radio('Finalists, 3')).toBeVisible();
    expect(await said(bela)).toEqual(['Bela Das, come and read Lead actor again.']);
  });

  await test.step('hold one, despite a clash, and mark a backup', async () => {
    const advert = await publishCall(recruiter, { title: 'Tea seller', workStart: '2031-03-09' });
    await artists.apply(advert.id, ana);
    await recruiter.patch(`/pipeline/${advert.id}:${ana}`, { stage: 'offered' });
    await expect(button(/^Ana Roy.*2 roles/)).toBeVisible();
    await decide('Hold', 'Ana Roy');
    await expect(alert(/Ana Roy is also offered .*Tea seller.*9 Mar 2031/)).toBeVisible();
    await field('Message').fill('Ana, please pencil in Lead actor.');
    await button('Hold and send').click();
    await expect(button(/^Ana Roy.*hold.*Dates clash/)).toBeVisible();
    await decide('Mark as backup', 'Bela Das');
    await expect(button(/^Bela Das.*Backup/)).toBeVisible();
    await expect
      .poll(async () => (await recruiter.get('/me/wordings')).body)
      .toEqual({
        callback: '{name}, come and read {role} again.',
        hold: '{name}, please pencil in {role}.',
      });
  });

  await test.step('the held artist drops out, and the backup is booked', async () => {
    await openLive(page, '/dashboard');
    await artists.withdraw(applications[0].id);
    await expect(button('Ana Roy, Dropped out of Lead actor, Backup: Bela Das')).toBeVisible();
    await button('Recast: Ana Roy').click();
    await expect(page.getByRole('region', { name: 'History' })).toContainText('Called back');
    await field('Private note').fill('Ready to step in.');
    await button('Save note').click();
    await expect(button('Save note')).toBeHidden();
    await expectAccessible(page);

    await button('Decide').click();
    await button(/^Hold, /).click();
    await expect(field('Message')).toHaveValue('Bela Das, please pencil in Lead actor.');
    await page.getByRole('switch', { name: 'Send a message' }).click();
    await button('Hold without a message').click();
    await button('Offer').click();
    await button('Offer and send').click();
    await page.waitForTimeout(PAST_A_DOUBLE_TAP);
    await button('Book').click();
    await button('Book and send').dblclick();
  });

  await test.step('regrets go to the rest, once', async () => {
    await expect(text('5 others are still in play, and will be turned down.')).toBeVisible();
    await expect(alert(/Chitra Nair: the callback, the proposed audition/)).toBeVisible();
    await expectAccessible(page);
    await button('Not now').click();
    await button('Cast board').click();
    await expect(text('1 of 1 role cast')).toBeVisible();
    await button('Tell the rest: Lead actor').click();
    await button('Close the call and send regrets').click();
    await expect(alert('Call closed. Regrets sent to 5 artists.')).toBeVisible();
    await expect(button('Tell the rest: Lead actor')).toBeHidden();
    await page.setViewportSize(WIDE);
    await expect(button('Bela Das, booked')).toBeVisible();
    await expectAccessible(page);
  });

  expect(await counts()).toMatchObject({ booked: 1, declined: 1, rejected: 28 });
  expect(await said(bela)).toEqual([
    expect.stringContaining('read Lead actor again'),
    expect.stringContaining('offer you Lead actor'),
    expect.stringContaining('booked for Lead actor'),
  ]);
  expect(await said(devi)).toEqual([
    expect.stringContaining('Hi Devi Pai, Lead actor has now been cast'),
  ]);
  expect(await said(chitra)).toHaveLength(2);
  expect(await listed('/pipeline?stage=booked')).toMatchObject([{ note: 'Ready to step in.' }]);
  expect((await recruiter.get(`/calls/${call.id}`)).body.status).toBe('closed');
});

test('an open sheet follows what happens elsewhere', async ({ page, api }) => {
  const { recruiter, call, artists, asha } = await startCasting(page, api, { openings: 1 });
  const { button, text, alert } = controlsOf(page);
  const application = await artists.apply(call.id, asha);
  const id = `${call.id}:${asha}`;

  await openLive(page, `/candidates/${encodeURIComponent(id)}`);
  const slot = await proposeSlot(recruiter, call.id, asha);
  await artists.answerSlot(slot.id, 'declined');
  await expect(text('Declined the time')).toBeVisible();
  await button('Decide').click();
  await button(/^Reject, /).click();
  await expect(button('Reject and send')).toBeEnabled();
  await recruiter.patch(`/pipeline/${id}`, { stage: 'booked' });
  await expect(alert(/Asha Rao has moved to Booked/)).toBeVisible();
  await expect(button('Reject and send')).toBeDisabled();
  await button('Go on anyway').click();
  await expect(button('Reject and send')).toBeEnabled();

  await openLive(page, `/projects/${call.projectId}/cast`);
  await button('Tell the rest: Lead actor').click();
  await expect(button('Close the call')).toBeVisible();
  await artists.withdraw(application.id);
  await expect(text(/Asha Rao has dropped out, which leaves 1 opening/)).toBeVisible();
  await expect(button('Close the call')).toBeHidden();
});

test.describe('away from the city of the call', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('a slot form names both clocks', async ({ page, api }) => {
    const { call, artists, asha } = await startCasting(page, api);
    const { button, text } = controlsOf(page);
    await artists.apply(call.id, asha);
    await openLive(page, `/candidates/${encodeURIComponent(`${call.id}:${asha}`)}`);
    await button('Candidate options').click();
    await button(/^Book an audition day/).click();
    await expect(text(/zone \(Europe\/London\).*told the time in Mumbai/)).toBeVisible();
  });
});
