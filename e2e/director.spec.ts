import { readFile } from 'node:fs/promises';
import { aJpeg, statusOf } from '../apps/api/src/testing/media-files';
import { shareCandidates } from '../apps/api/src/testing/review-links';
import { controlsOf, openLive, startCasting } from './support/casting';
import { upload } from './support/talent';
import { expect, expectAccessible, PHONE, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const expectPlaying = (page) =>
  expect.poll(() => page.locator('video').evaluate((v) => v.currentTime)).toBeGreaterThan(0);

const cardOf = (page, name) => {
  const card = page.getByRole('article', { name });
  return Object.assign(card, {
    vote: (vote) => card.getByRole('button', { name: vote, exact: true }),
    comment: card.getByRole('textbox'),
  });
};

async function giveName(page, name) {
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('tapes are asked for, the director votes, and the choice is booked', async ({
  page,
  api,
  browser,
}) => {
  test.slow();
  const { call, artists, asha, kabir, listed } = await startCasting(page, api);
  const { button, radio, text, confirm } = controlsOf(page);
  const photo = await upload(api, await aJpeg());
  await api.db.execute(`update artists set photo_path = '${photo}' where id = '${asha}'`);
  for (const id of [asha, kabir]) await artists.apply(call.id, id);
  const pipeline = `/pipeline?callId=${call.id}`;
  async function withBoth(action) {
    for (const name of ['Kabir Shah', 'Asha Rao']) {
      await page.getByRole('checkbox', { name: `Select ${name}` }).click();
    }
    await button('More selected').click();
    await button(action).click();
  }

  await test.step('ask for tapes, and watch one', async () => {
    await openLive(page, pipeline);
    await withBoth('Ask for a tape or answers');
    await button('Send 2 requests').click();
    await expect(text('2 asked')).toBeVisible();
    const [request] = await listed(`/requests?artistId=${asha}`);
    const path = await upload(api, await readFile(new URL('support/reel.mp4', import.meta.url)));
    await artists.answerRequest(request.id, { takes: [{ path }] });
    await button(/^Asha Rao.*accepted/).click();
    await button(/^Play take 1/).click();
    await expectPlaying(page);
    await button('Back').click();
  });

  const url = await test.step('share a link, and preview it', async () => {
    await withBoth(/^Share for votes/);
    await expect(text('Kabir Shah, Asha Rao')).toBeVisible();
    await expectAccessible(page);
    await button('Create link').dblclick();
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(/^Copy the link/).click();
    await expect(text('Link copied')).toBeVisible();
    const copied = await page.evaluate(() => navigator.clipboard.readText());

    const opening = page.context().waitForEvent('page');
    await button(/^Preview the link/).click();
    const preview = await opening;
    await expect(cardOf(preview, 'Asha Rao').vote('Yes')).toBeDisabled();
    await preview.close();
    await button('Done').click();
    expect(await listed('/review-links')).toMatchObject([{ url: copied, openedAt: null }]);
    return copied;
  });

  const director = await (await browser.newContext({ viewport: PHONE })).newPage();
  const hers = cardOf(director, 'Asha Rao');
  await test.step('the director votes, signed out', async () => {
    await director.goto(url);
    await expect(director.getByText('Marigold Casting')).toBeVisible();
    await expect(director.getByRole('heading', { level: 3 })).toHaveText([
      'Kabir Shah',
      'Asha Rao',
    ]);
    await hers.getByRole('link', { name: 'Play take 1' }).click();
    await expectPlaying(director);
    await director.getByRole('button', { name: 'Close' }).click();
    await hers.comment.fill('She has the stillness.');
    await hers.vote('Yes').click();
    await giveName(director, 'Leela');
    await cardOf(director, 'Kabir Shah').vote('No').click();
    await expect(director.getByText('2 of 2 voted, as Leela')).toBeVisible();
    await expectAccessible(director);
  });

  await test.step('the votes arrive, and the choice is booked', async () => {
    await expect(button(/^Kabir Shah.*Leela: No/)).toBeVisible();
    await button(/^Sort: /).click();
    await radio('Votes').click();
    await expect(button(/Leela: /).first()).toHaveAccessibleName(/^Asha Rao.*Leela: Yes/);
    await button(/^Asha Rao.*Leela: Yes/).click();
    await expect(text('She has the stillness.')).toBeVisible();
    await button('Decide').click();
    await button(/^Book, /).click();
    await button('Book and send').click();
    await button('Not now').click();
    expect(await listed('/pipeline?stage=booked')).toMatchObject([{ artistId: asha }]);

    await page.goto(`/reviewing?callId=${call.id}&sort=votes`);
    await expect(text('Leela voted Yes')).toBeVisible();
  });

  await test.step('the link is revoked, and dead', async () => {
    const files = await hers.getByRole('link').evaluateAll((links) => links.map((a) => a.href));
    expect(await Promise.all(files.map(statusOf))).toEqual([200, 200]);
    await page.goto(pipeline);
    await button('Pipeline options').click();
    await button('Review links').click();
    await expect(text(/Opened (just now|\d+ min ago)/)).toBeVisible();
    await expect(text('Leela voted on 2 of 2')).toBeVisible();
    await expectAccessible(page);
    await button(/^Revoke the link/).click();
    await confirm('Revoke link');
    await expect(text('revoked')).toBeVisible();

    expect(await Promise.all(files.map(statusOf))).toEqual([404, 404]);
    await director.reload();
    await expect(director.getByText(/This link has ended/)).toBeVisible();
    await director.context().close();
  });
});

test("a reviewer's votes outlast failures and a return, in a browser that has the app", async ({
  page,
  api,
}) => {
  const { recruiter, call, artists, asha, kabir, listed } = await startCasting(page, api);
  for (const id of [asha, kabir]) await artists.apply(call.id, id);
  const ids = [asha, kabir].map((id) => `${call.id}:${id}`);
  const link = await shareCandidates(recruiter, ids);
  const { button, alert } = controlsOf(page);
  const [hers, his] = [cardOf(page, 'Asha Rao'), cardOf(page, 'Kabir Shah')];
  const votes = async () => (await listed(`/pipeline?artistId=${asha}`))[0].votes;
  await page.goto('/dashboard');
  await page.evaluate(() => navigator.serviceWorker.ready);

  expect((await page.goto(link.url))?.fromServiceWorker()).toBe(false);
  await page.route('**/votes', (route) => route.abort());
  await hers.vote('No').click();
  await giveName(page, '<b>Leela</b>');
  await hers.vote('Maybe').click();
  await hers.comment.fill('See her again');
  await expect(alert('1 vote is not sent yet.')).toBeVisible();
  await page.reload();
  await expect(hers.vote('Maybe')).toHaveAttribute('aria-pressed', 'true');
  await expect(hers.getByText('Not sent yet')).toBeVisible();
  await page.unrouteAll();
  await expect(hers.getByText('Saved')).toBeVisible();
  await expect(button('Retry')).toBeHidden();
  await expect(page.getByText('1 of 2 voted, as <b>Leela</b>')).toBeVisible();
  expect(await votes()).toEqual([
    { reviewer: '<b>Leela</b>', vote: 'maybe', comment: 'See her again' },
  ]);

  await api.db.execute(`update artists set visible = false where id = '${kabir}'`);
  await his.vote('Yes').click();
  await expect(his).toBeHidden();

  await button('Not you?').click();
  await giveName(page, 'Farhan');
  await expect(hers.comment).toHaveValue('');
  await hers.vote('Yes').click();
  await expect.poll(votes).toHaveLength(2);

  await recruiter.delete(`/review-links/${link.id}`);
  await hers.vote('No').click();
  await expect(page.getByText(/This link has ended/)).toBeVisible();
});
