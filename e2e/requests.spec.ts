import { readFile } from 'node:fs/promises';
import { A_PDF, download } from '../apps/api/src/testing/media-files';
import { controlsOf, openLive, startCasting } from './support/casting';
import { upload } from './support/talent';
import { expect, expectAccessible, test } from './support/test';

test('artists are asked, reminded, read as a grid and watched', async ({ page, api }) => {
  const year = new Date().getFullYear() + 1;
  const dates = { workStart: `${year}-03-01`, workEnd: `${year}-03-12` };
  const { call, artists, asha, kabir, listed } = await startCasting(page, api, dates);
  const { button, field, radio, text, alert } = controlsOf(page);
  const inboxOf = async (id) => (await api.artistApp.get(`/artist-app/artists/${id}/inbox`)).body;
  const isPlaying = () =>
    expect.poll(() => page.locator('video').evaluate((v) => v.currentTime)).toBeGreaterThan(0);
  const available = `Are you available from 1 Mar ${year} until 12 Mar ${year}?`;
  async function attach(name, buffer) {
    const choosing = page.waitForEvent('filechooser');
    await button('Attach a PDF').click();
    await (await choosing).setFiles({ name, mimeType: 'application/pdf', buffer });
  }
  for (const id of [asha, kabir]) await artists.apply(call.id, id);

  await openLive(page, `/pipeline?callId=${call.id}`);
  for (const name of ['Asha Rao', 'Kabir Shah'])
    await page.getByRole('checkbox', { name: new RegExp(`^Select ${name}`) }).click();
  await button('More selected').click();
  await button('Ask for a tape or answers').click();
  const tape = page.getByRole('switch', { name: 'Self-tape' });
  await tape.click();
  await button('Send 2 requests').click();
  await expect(alert('Ask for a self-tape, or add a question.')).toBeVisible();
  await tape.click();
  await button('Ask availability').click();
  await expect(field('Question 1')).toHaveValue(available);
  await button('Add a question').click();
  await field('Question 2').fill('Any conflicts?');
  await radio('In their words').last().click();
  await attach('notes.pdf', Buffer.from('Not a PDF'));
  await expect(alert('Choose a PDF of up to 20 MB.')).toBeVisible();
  await attach('Scene 4.pdf', A_PDF);
  await expect(text('Scene 4.pdf')).toBeVisible();
  await expectAccessible(page);
  await button('Send 2 requests').click();
  await expect(text('2 asked')).toBeVisible();

  await openLive(page, '/dashboard');
  const [request] = (await inboxOf(asha)).requests;
  expect(await download(request.sidesUrl)).toEqual(A_PDF);
  const path = await upload(api, await readFile(new URL('support/reel.mp4', import.meta.url)));
  await artists.answerRequest(request.id, { answers: ['yes', 'A wedding'], takes: [{ path }] });
  await expect(button(/^Unread: Asha Rao sent a self-tape for Lead actor/)).toBeVisible();
  await button(/^Lead actor, 1 new answer/).click();

  await expect(button(`Asha Rao: ${available} Yes`)).toBeVisible();
  await expect(button('Asha Rao: Any conflicts? A wedding')).toBeVisible();
  await expect(button('Kabir Shah, Waiting')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => listed('/dashboard/needs?kind=new_answers')).toEqual([]);
  await button('Remind the 1 yet to answer').click();
  await expect(text('1 reminded')).toBeVisible();
  expect((await inboxOf(kabir)).messages).toHaveLength(1);

  await button('Review answers').click();
  await expect(text('1 of 1')).toBeVisible();
  await button('Play Asha Rao’s take 1').click();
  await isPlaying();

  await page.goto(`/candidates/${encodeURIComponent(`${call.id}:${asha}`)}`);
  await expect(text('A wedding')).toBeVisible();
  await button(/^Play take 1/).click();
  await isPlaying();
  await expectAccessible(page);
});
