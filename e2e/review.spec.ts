import { readFile } from 'node:fs/promises';
import { controlsOf, openLive, startCasting, swipe } from './support/casting';
import { photo, publish, upload } from './support/talent';
import { expect, expectAccessible, test, WIDE } from './support/test';

const PAST_A_DOUBLE_TAP = 450;

test('applicants are judged one at a time, and no verdict is lost', async ({ page, api }) => {
  const { call, artists, listed, recruiter } = await startCasting(page, api);
  const { button, text, alert } = controlsOf(page);
  const names = ['Ana', 'Bela', 'Chitra', 'Devi', 'Esha', 'Farah'];
  const photoPath = await photo(api, '#534');
  const reel = await upload(api, await readFile(new URL('support/reel.mp4', import.meta.url)));
  const reels = [{ path: reel, durationSec: 8 }];
  await publish(
    api,
    ...names.map((id) => ({ id, stageName: id, heightCm: 165, photoPath, reels })),
  );
  for (const name of names) await artists.apply(call.id, name, `From ${name}, 98200 12345`);
  const face = page.getByTestId('face');
  const stored = async () =>
    (await listed('/pipeline?sort=name')).map((row) => `${row.stage} ${row.rating}`);

  await openLive(page, '/dashboard');
  await button('Review: Lead actor').click();
  await expect(face).toHaveText('Ana');
  await expect(text('1 of 6')).toBeVisible();
  await expect(text(/^Age \d+ · 165 cm/)).toBeVisible();
  await expect(text(/^“From Ana, \D+$/)).toBeVisible();
  await button('Play Ana’s reel').click();
  await expect.poll(() => page.locator('video').evaluate((v) => v.currentTime)).toBeGreaterThan(0);
  await button('Back to the photo').click();
  await expectAccessible(page);

  await button('Yes').dblclick();
  await expect(face).toHaveText('Bela');
  await swipe(page, page.locator('img').last(), -150);
  await expect(face).toHaveText('Chitra');
  await page.keyboard.press('m');
  await expect(face).toHaveText('Devi');
  const unjudged = ['applied null', 'applied null', 'applied null'];
  await expect
    .poll(stored)
    .toEqual(['shortlisted yes', 'rejected no', 'applied maybe', ...unjudged]);

  for (const name of ['Chitra', 'Bela', 'Ana']) {
    await button('Undo').click();
    await expect(face).toHaveText(name);
  }
  await expect.poll(stored).toEqual([...unjudged, ...unjudged]);
  expect(await listed('/shortlist')).toEqual([]);

  // With saves failing the faces still move on, and the verdicts wait, over a restart too.
  await page.route('**/api/pipeline/*', (route) => route.fulfill({ status: 503, json: {} }));
  for (const verdict of ['No', 'No', 'Maybe']) {
    await page.waitForTimeout(PAST_A_DOUBLE_TAP);
    await button(verdict).click();
  }
  await expect(face).toHaveText('Devi');
  await expect(alert('3 verdicts not saved yet')).toBeVisible();
  await page.setViewportSize(WIDE);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.reload();
  await expect(face).toHaveText('Devi');
  await expect(text('4 of 6')).toBeVisible();
  await expectAccessible(page);
  // Meanwhile a colleague books one of those who were turned down.
  await recruiter.patch(`/pipeline/${call.id}:Bela`, { stage: 'booked' });
  await page.unrouteAll();
  await button('Retry').click();
  await expect.poll(stored).toEqual(['rejected no', 'booked no', 'applied maybe', ...unjudged]);

  for (const key of ['y', 's', 'ArrowLeft']) await page.keyboard.press(key);
  await expect(text('You have seen everyone')).toBeVisible();
  await button('Review 1 Maybe').click();
  await expect(face).toHaveText('Chitra');
  await button('Yes').click();
  await expect
    .poll(stored)
    .toEqual([
      'rejected no',
      'booked no',
      'shortlisted yes',
      'shortlisted yes',
      'applied null',
      'rejected no',
    ]);
});
