import { dancer, publish, signInOverCast } from './support/talent';
import { button, card, cards, chips, expectArtists, names } from './support/talent-page';
import { expect, expectAccessible, test } from './support/test';

let recruiter;
test.beforeEach(async ({ page, api }) => {
  recruiter = await signInOverCast(page, api);
});

const tick = (page, name) =>
  page.getByRole('checkbox', { name: `Select ${name}`, exact: true }).click();

async function publishCall(title: string) {
  const project = (await recruiter.post('/projects', { title: 'Monsoon' })).body;
  const call = { title, categoryId: 'singer', gender: 'any', ageMin: 0, ageMax: 99, languages: [] };
  const place = { city: 'Pune', geo: { lat: 18.52, lng: 73.86 }, mode: 'remote' };
  const rest = { projectId: project.id, deadline: '2099-01-01', openings: 1, publish: true };
  return (await recruiter.post('/calls', { ...call, ...place, ...rest })).body;
}

test('20 results are invited in six taps, and all can be selected', async ({ page }) => {
  await publishCall('Understudy');
  const call = await publishCall('Chorus line');
  await page.goto('/talent?category=singer');
  await page.evaluate(() => addEventListener('click', () => (window.name += '.'), true));
  await tick(page, 'Chorus 0');
  await button(page, 'Select the first 20').click();
  await expectAccessible(page);
  await button(page, 'Invite selected').click();
  await button(page, /^Casting call/).click();
  await page.getByRole('radio', { name: /^Chorus line/ }).click();
  await button(page, 'Send 20 invites').click();
  await expect
    .poll(async () => (await recruiter.get(`/invites?callId=${call.id}`)).body.total)
    .toBe(20);
  expect(await page.evaluate(() => window.name.length)).toBeLessThanOrEqual(6);

  await expect(page.getByRole('toolbar')).toBeHidden();
  await tick(page, 'Chorus 1');
  await button(page, 'Select all 65').click();
  await expect(page.getByText('65 selected')).toBeVisible();
});

test('an artist who hides leaves every screen and the device', async ({ page, api }) => {
  const stylist = (id, more = {}) =>
    dancer(`${id} Shy`, 30, { id, categories: ['stylist'], ...more });
  const hide = (id) => publish(api, stylist(id, { visible: false }));
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await publish(api, ...['Ana', 'Bo', 'Cy', 'Di', 'Ed,1'].map((id) => stylist(id)));
  await page.goto('/talent?category=stylist');
  for (const name of ['Ana Shy', 'Bo Shy', 'Cy Shy', 'Ed,1 Shy']) await tick(page, name);
  await hide('Ana');
  await expect(page.getByText('3 selected')).toBeVisible();
  await expect(card(page, 'Ana Shy')).toBeHidden();
  await expect(page.getByTestId('total')).toHaveText('4 artists');

  await button(page, 'Compare selected').click();
  await expect(page.getByRole('heading', { name: 'Ed,1 Shy' })).toBeVisible();
  const title = page.getByRole('heading', { name: 'Skills' });
  const { x } = await title.boundingBox();
  expect(
    await page
      .getByTestId('comparison')
      .evaluate((table) => (table.scrollLeft = 999) && table.scrollLeft),
  ).toBeGreaterThan(100);
  await expect.poll(async () => Math.round((await title.boundingBox()).x - x)).toBe(0);
  await hide('Bo');
  await expect(page.getByRole('heading', { name: 'Profile no longer available' })).toBeVisible();

  await button(page, 'Open Cy Shy’s profile').click();
  await expect(button(page, 'More like this')).toBeVisible();
  await hide('Cy');
  await expect(page.getByText('This artist has hidden or removed their profile.')).toBeVisible();
  await expect.poll(stored).not.toMatch(/(Ana|Bo|Cy) Shy/);

  // On no screen at all.
  expect(await stored()).toContain('Di Shy');
  await hide('Di');
  await page.goto('/dashboard');
  await expect.poll(stored).not.toContain('Di Shy');
});

test('nobody is skipped when people hide between two pages', async ({ page, api }) => {
  const editor = (at, visible = true) => ({
    id: `editor-${100 + at}`,
    stageName: `Editor ${at}`,
    categories: ['editor'],
    visible,
  });
  await publish(api, ...Array.from({ length: 30 }, (_, at) => editor(at)));
  // Leaves the first page as it was, so that only the cursor can get the second right.
  await page.route('**/artists/gone', (route) => route.fulfill({ json: { gone: [] } }));
  await page.goto('/talent?category=editor');
  await cards(page).first().hover();
  await publish(api, ...[0, 1, 2].map((at) => editor(at, false)));
  await expect
    .poll(async () => (await recruiter.get('/artists?category=editor')).body.total)
    .toBe(27);
  const seen = new Set();
  const scroll = async () => {
    for (const name of await names(page)) seen.add(name);
    await page.mouse.wheel(0, 400);
    return seen.size;
  };
  await expect.poll(scroll, { intervals: [50] }).toBe(30);
});

test('a search saved for a role reopens for it, with its new matches marked', async ({
  page,
  api,
}) => {
  const writer = (name) => dancer(name, 30, { categories: ['writer'], skills: [] });
  await publish(api, writer('Old Hand'));
  const call = await publishCall('Lyricist');
  await page.goto(`/talent?category=writer&callId=${call.id}&notContactedFor=${call.id}`);
  await button(page, 'Save this search').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await publish(api, writer('Fresh Face'));

  await page.goto('/saved-searches');
  await button(page, 'Writers, 1 new match').click();
  await expect(page.getByText('Lyricist', { exact: true })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Hide already contacted' })).toBeChecked();
  await expect(card(page, 'Fresh Face')).toHaveAccessibleName(/a new match/);
  await expect(card(page, 'Old Hand')).not.toHaveAccessibleName(/a new match/);
  await expectAccessible(page);
  await button(page, 'Show only new').click();
  await expectArtists(page, ['Fresh Face']);
});

test('a profile takes tags, a note and a first project, and leads to more like it', async ({
  page,
}) => {
  await page.goto('/talent?category=dancer');
  await tick(page, 'Meera Joshi');
  await tick(page, 'Tara Kulkarni');
  await button(page, 'Tag selected').click();
  await page.getByLabel('New tag').fill('Reliable');
  await button(page, 'Save tags').click();
  await expect(card(page, 'Tara Kulkarni')).toContainText('Tagged Reliable');

  await card(page, 'Meera Joshi').click();
  await button(page, 'Edit tags or note').click();
  await page.getByRole('checkbox', { name: 'Reliable' }).click();
  await page.getByLabel('New tag').fill('Lead');
  await button(page, 'Add the tag').click();
  await page.getByLabel('Private note').fill('Superb footwork.');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Superb footwork.')).toBeVisible();
  const { body } = await recruiter.get('/artists/meera/annotation');
  expect(body).toEqual({ tags: ['Lead'], note: 'Superb footwork.' });

  await button(page, 'Shortlist').click();
  await button(page, 'Add to shortlist').click();
  await expect(page.getByText('Use at least 2 characters.')).toBeVisible();
  await page.getByLabel('New project’s title').fill('Monsoon');
  await button(page, 'Add to shortlist').click();
  await expect(page.getByText('Meera Joshi shortlisted')).toBeVisible();
  const projects = (await recruiter.get('/projects')).body.items;
  expect(projects).toMatchObject([{ title: 'Monsoon', shortlistCount: 1 }]);

  const isPaused = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.paused);
  await button(page, /^Play Meera Joshi’s reel/).click();
  await page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => (video.loop = true) && video.play());
  await button(page, 'View photo 2: On stage').click();
  await expect.poll(isPaused).toBe(true);
  await page.keyboard.press('Escape');

  await button(page, 'More like this').click();
  await expect(chips(page)).toHaveText(['Like Meera Joshi']);
  await expect(card(page, 'Tara Kulkarni')).toContainText('Kathak');
  await expect(card(page, 'Meera Joshi')).toBeHidden();
  await button(page, /^Filters/).click();
  await page.getByRole('checkbox', { name: 'Reliable, 1' }).click();
  await button(page, 'Show 1 artist').click();
  await expectArtists(page, ['Tara Kulkarni']);
});
