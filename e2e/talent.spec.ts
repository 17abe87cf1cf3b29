import { dancer, publish, signInOverCast } from './support/talent';
import {
  button,
  card,
  cards,
  chips,
  expectArtists,
  field,
  names,
  NEAR_PUNE,
  searchFor,
  shown,
} from './support/talent-page';
import { expect, expectAccessible, test, WIDE } from './support/test';

let recruiter;
test.beforeEach(async ({ page, api }) => {
  recruiter = await signInOverCast(page, api);
});

test('check 3: actors within 10 km, nearest first', async ({ page }) => {
  await page.goto('/talent');
  await button(page, 'Actors, 4').click();
  await button(page, 'Filters, 1 active').click();
  await button(page, 'Place: Anywhere').click();
  await page.getByLabel('Search cities').fill('bombay');
  await button(page, /^Mumbai, Maharashtra/).click();
  await page.getByLabel('Radius in km').fill('10');
  await expect(page.getByText('Within 10 km of Mumbai')).toBeVisible();
  await button(page, 'Show 3 artists').click();
  await button(page, 'Sort by: Relevance').click();
  await page.getByRole('radio', { name: /^Distance/ }).click();

  await expect.poll(() => names(page)).toEqual(['Nina Near', 'Milan Middle', 'Esha Edge']);
  const distances = (await shown(page)).map((label) => Number(/([\d.]+) km/.exec(label)[1]));
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  expect(distances.at(-1)).toBeLessThanOrEqual(10);
});

test('check 4: a hidden artist is in no search, suggestion or profile', async ({ page }) => {
  await page.goto('/talent?category=actor');
  await expectArtists(page, ['Nina Near', 'Milan Middle', 'Esha Edge', 'Omar Outside']);
  const suggested = page.waitForResponse(/suggest.*text=Hema/);
  await field(page).fill('Hema');
  expect((await (await suggested).json()).artists).toEqual([]);
  for (const query of ['q=Hema', 'skills=Fencing']) {
    await page.goto(`/talent?${query}`);
    await expect(page.getByText('0 artists', { exact: true })).toBeVisible();
  }
  await page.goto('/artists/hidden');
  await expect(page.getByText('Profile no longer available')).toBeVisible();
  await expect(button(page, 'Message')).toHaveCount(0);
});

test('a brief becomes removable chips, and says what it left out', async ({ page }) => {
  await page.goto('/talent');
  await searchFor(page, 'female kathak dancer 20-30 near Pune, speaks Marathi');
  await expect(chips(page)).toHaveText([
    'Dancers',
    'Female',
    'Age 20–30',
    'Kathak',
    'Marathi',
    'Within 50 km of Pune',
  ]);
  await expectArtists(page, ['Meera Joshi', 'Tara Kulkarni']);
  await button(page, 'Remove Age 20–30').click();
  await expect(chips(page)).toHaveCount(5);
  await button(page, 'Remove Marathi').press('Enter');
  await expectArtists(page, ['Meera Joshi', 'Tara Kulkarni', 'Nila Deshmukh']);

  await searchFor(page, 'dancer for a music video');
  await expect(chips(page)).toHaveText(['Dancers']);
  await expect(page.getByText(/^Ignored: .*video/)).toBeVisible();
});

test('typing suggests artists, skills, categories, cities and recent searches', async ({
  page,
}) => {
  await page.goto('/talent');
  await field(page).fill('danc');
  await expect(page.getByRole('group', { name: 'Categories' })).toContainText('Dancers4 artists');
  await field(page).fill('meer');
  await expect(button(page, 'Meera Joshi, Dancers · Pune')).toBeVisible();
  await field(page).fill('kathek');
  await expect(page.getByText(/Corrected “kathek” to kathak/i)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Kathak, 3 artists').click();
  await expectArtists(page, ['Meera Joshi', 'Tara Kulkarni', 'Nila Deshmukh']);
  await field(page).fill('pune');
  await button(page, /^Near Pune, Maharashtra/).click();
  await expect(chips(page)).toHaveText(['Kathak', 'Within 50 km of Pune']);

  await field(page).click();
  const recent = page.getByRole('group', { name: 'Recent searches' });
  await recent.getByRole('button', { name: 'Kathak', exact: true }).click();
  await expect(chips(page)).toHaveText(['Kathak']);
});

test('categories are counted for the place, and offer their common skills', async ({ page }) => {
  await page.goto(`/talent?${NEAR_PUNE}`);
  await button(page, 'Browse by category').click();
  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveCount(18);
  await expect(page.getByRole('checkbox', { name: 'Singers, 0' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Dancers, 4' }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Add Kathak, 3')).toBeVisible();
  await button(page, 'Add Hip-hop, 1').click();
  await expectArtists(page, ['Dev Patil']);
});

test('filters are a counted draft, with ranges that are dragged or typed', async ({ page }) => {
  await page.goto('/talent?category=dancer');
  await button(page, 'Filters, 1 active').click();
  await page.getByRole('checkbox', { name: 'Female, 3' }).click();
  await expect(button(page, 'Show 3 artists')).toBeVisible();
  await expect(button(page, 'Marathi, 2')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Pro, 1' })).toBeVisible();

  const lowest = await page.getByRole('slider', { name: 'Lowest age' }).boundingBox();
  const highest = await page.getByRole('slider', { name: 'Highest age' }).boundingBox();
  const y = highest.y + highest.height / 2;
  await page.mouse.move(highest.x + 14, y);
  await page.mouse.down();
  await page.mouse.move(lowest.x + 14 + (highest.x - lowest.x) * (30 / 80), y, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByLabel('Maximum age')).toHaveValue('30');
  await expect(button(page, 'Show 2 artists')).toBeVisible();

  await page.getByLabel('Minimum height').fill("5'7");
  await expect(button(page, 'Show 1 artist')).toBeVisible();
  await expectAccessible(page);
  await expect(page).toHaveURL(/talent\?category=dancer$/);
  await button(page, 'Show 1 artist').click();
  await expect(chips(page)).toHaveText(['Dancers', 'Female', 'Age up to 30', '170+ cm (5′7″+)']);
  await expectArtists(page, ['Tara Kulkarni']);
});

test('an empty search offers the smallest changes that find someone', async ({ page }) => {
  await page.goto(
    '/talent?category=dancer&skills=lavani&lat=19.08&lng=72.88&city=Mumbai&radiusKm=10',
  );
  const widen = button(page, /^Widen to \d+ km: 1 artist$/);
  await expect(widen).toBeVisible();
  await expectAccessible(page);
  await widen.click();
  await expectArtists(page, ['Meera Joshi']);
  await expect(chips(page).last()).toHaveText(/km of Mumbai/);
});

test('results show faces first, say why they match, and outlast a slow reply', async ({ page }) => {
  await page.goto(`/talent?skills=kathak&${NEAR_PUNE}`);
  await expect(card(page, 'Meera Joshi')).toBeInViewport({ ratio: 1 });
  await expect(card(page, 'Meera Joshi')).toContainText(
    /Reel.*Meera Joshi25 · 165 cm · ProPune · 0.0 kmKathak/,
  );
  await expectAccessible(page);
  await button(page, 'Show as a list').click();
  await expect(card(page, 'Meera Joshi')).toContainText(/Kathak, Lavani.*Marathi, Hindi.*Active/);

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/api\/artists\?(?!.*skills).*radiusKm/, (route) =>
    held.then(() => route.continue()),
  );
  await button(page, 'Remove Kathak').click();
  await expect(page.getByLabel('Updating')).toBeVisible();
  await expectArtists(page, ['Meera Joshi', 'Tara Kulkarni', 'Nila Deshmukh']);
  await searchFor(page, 'models');
  await expectArtists(page, ['Mona Model']);
  release();
  await page.unrouteAll({ behavior: 'wait' });
  await expectArtists(page, ['Mona Model']);
});

test('the grid loads card-size photos, and a script that is compressed and kept', async ({
  page,
}) => {
  const script = page.waitForResponse(/index-\w+\.js$/);
  await page.goto('/talent?q=Meera');
  expect((await script).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  await expect(card(page, 'Meera Joshi').locator('img')).toHaveAttribute('src', /media\/card-/);
});

test('a pressed chip fetches its search once, and applies it only when let go', async ({
  page,
}) => {
  await page.goto('/talent');
  await button(page, 'Actors, 4').hover();
  const asked = [];
  page.on('request', (request) => asked.push(/artists\?category=(\w+)/.exec(request.url())?.[1]));
  await Promise.all([page.waitForResponse(/category=actor/), page.mouse.down()]);
  await button(page, 'Models, 1').hover();
  await page.mouse.up();
  await Promise.all([page.waitForResponse(/category=model/), page.mouse.down()]);
  await expect(page.getByTestId('total')).toHaveText('74 artists');
  await page.mouse.up();

  await expectArtists(page, ['Mona Model']);
  expect(asked.filter(Boolean)).toEqual(['actor', 'model']);
});

test('changes made faster than they are drawn all reach the search and its route', async ({
  page,
}) => {
  await page.goto('/talent?category=dancer&gender=female&ageMin=30');
  await expectArtists(page, ['Nila Deshmukh']);
  const controls = await Promise.all(
    ['Remove Female', 'Remove Age 30+', /^Add Kathak/, 'Show as a list'].map((name) =>
      button(page, name).elementHandle(),
    ),
  );
  await page.evaluate((all) => all.forEach((control) => control.click()), controls);

  await expect(chips(page)).toHaveText(['Dancers', 'Kathak']);
  await expectArtists(page, ['Meera Joshi', 'Tara Kulkarni', 'Nila Deshmukh']);
  await expect(page).toHaveURL(/talent\?category=dancer&skills=%22Kathak%22&view=list$/);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await page.getByRole('tab', { name: 'Talent' }).click();
  await expect(chips(page)).toHaveText(['Dancers', 'Kathak']);
});

test('scrolling shows everyone once, and Back returns to the same place', async ({ page }) => {
  await page.goto('/talent?category=singer');
  const seen = new Set<string>();
  await cards(page).first().hover();
  await expect
    .poll(
      async () => {
        const now = await names(page);
        expect(new Set(now).size).toBe(now.length);
        for (const name of now) seen.add(name);
        await page.mouse.wheel(0, 400);
        return seen.size;
      },
      { intervals: [50] },
    )
    .toBe(65);

  const last = card(page, 'Chorus 64');
  await last.scrollIntoViewIfNeeded();
  await page.route('**/api/artists/singer-64*', () => {});
  await last.hover();
  const before = await last.boundingBox();
  await last.click();
  // No reply ever comes, so this is drawn from the card.
  await expect(page.getByRole('heading', { name: 'Chorus 64' })).toBeVisible();
  await page.goBack();
  await expect.poll(() => last.boundingBox()).toEqual(before);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('tab', { name: 'Talent' }).click();
  await expect(page).toHaveURL(/category=singer/);
  await expect.poll(() => last.boundingBox()).toEqual(before);
});

test('a wide window has filters, results and the profile side by side', async ({ page }) => {
  await page.setViewportSize(WIDE);
  await page.goto('/talent?category=dancer');
  const profile = page.getByRole('region', { name: 'Profile' });
  await card(page, 'Dev Patil').click();
  await expect(profile.getByRole('heading', { name: 'Dev Patil' })).toBeInViewport();
  await expect(profile.getByText('May be under 18')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Pro, 1' }).click();
  await button(page, 'Show 1 artist').click();
  await expect(profile.getByText('Monsoon Steps')).toBeVisible();
  await expectAccessible(page);
});

test('artists are compared side by side', async ({ page }) => {
  await page.goto(`/talent?category=dancer&${NEAR_PUNE}`);
  for (const name of ['Meera Joshi', 'Tara Kulkarni', 'Dev Patil'])
    await page.getByRole('checkbox', { name: `Select ${name}` }).click();
  await button(page, /^Compare/).click();
  const skills = page.getByRole('group', { name: 'Skills' });
  await expect(skills).toContainText('None in common');
  await expect(page.getByText('In common: Marathi')).toBeVisible();
  await expect(page.getByText('172 cm (5′8″)')).toBeVisible();
  await expect(page.getByText('Monsoon Steps')).toBeVisible();
  await expect(button(page, /^Play Meera Joshi’s reel/)).toBeVisible();
  await expectAccessible(page);
  await page.setViewportSize(WIDE);
  await button(page, 'Remove Dev Patil').click();
  await expect(skills).toContainText(/In common: Kathak.*Lavani.*Odissi/);
  await expectAccessible(page);
});

test('the route restores the search, and never holds the device’s point', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 18.5317, longitude: 73.8429 });
  await page.goto('/talent?ageMin=abc&brief=female%20dancers%20within%2020%20km%20of%20me');
  const expected = ['Dancers', 'Female', 'Within 20 km of me'];
  await expect(chips(page)).toHaveText(expected);
  await expect(page).toHaveURL(/talent\?category=dancer&gender=female&radiusKm=20&from=me$/);
  await card(page, 'Meera Joshi').click();
  await expect(page.getByText('Pune · 2.2 km from you')).toBeVisible();
  await expect(page).toHaveURL(/artists\/meera\?from=me$/);
  await page.goBack();
  await expect(chips(page)).toHaveText(expected);

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toMatch(/recent.*Monsoon Steps|Monsoon Steps.*recent/);
  expect(await stored()).not.toMatch(/18\.5317|73\.8429/);
  await page.reload();
  await expect(chips(page)).toHaveText(expected);
  await expectArtists(page, ['Meera Joshi', 'Tara Kulkarni', 'Nila Deshmukh']);
});

test('a profile has a photo viewer, and a reel that plays but not offline', async ({
  page,
  context,
}) => {
  await page.goto('/artists/meera');
  await expect(page.getByText(/^Pune · 1\d\d\.\d km from Mumbai$/)).toBeVisible();
  await button(page, 'View photo 2: On stage').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Previous photo').click();
  await expect(page.getByRole('dialog').getByText('Headshot')).toBeVisible();
  await page.keyboard.press('Escape');
  await expectAccessible(page);

  const retry = button(page, 'Retry Meera Joshi’s reel 1');
  await context.setOffline(true);
  await retry.click();
  await expect(page.getByText(/still offline/)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await context.setOffline(false);
  await button(page, 'Play Meera Joshi’s reel 1, 0:08').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await page.setViewportSize(WIDE);
  await expectAccessible(page);
});

test('casting a role fills in its search, and can hide those already invited', async ({ page }) => {
  const project = (await recruiter.post('/projects', { title: 'Monsoon' })).body;
  const { body: call } = await recruiter.post('/calls', {
    projectId: project.id,
    title: 'Lead dancer',
    categoryId: 'dancer',
    gender: 'female',
    ageMin: 20,
    ageMax: 30,
    languages: ['mr'],
    city: 'Pune',
    geo: { lat: 18.5217, lng: 73.8529 },
    mode: 'in_person',
    deadline: '2099-01-01',
    openings: 1,
  });
  await recruiter.patch(`/calls/${call.id}`, { status: 'published' });
  await page.goto(`/talent?forCall=${call.id}`);
  await expect(chips(page)).toHaveText([
    'Dancers',
    'Female',
    'Age 20–30',
    'Marathi',
    'Within 50 km of Pune',
  ]);
  expect(page.url()).not.toContain('18.5217');

  await card(page, 'Tara Kulkarni').click();
  await button(page, 'Invite to audition').click();
  await button(page, 'Send invite').click();
  await expect(button(page, /^Lead dancer, Invited/)).toContainText(/sent/i);
  await button(page, 'Back').click();
  await expect(card(page, 'Tara Kulkarni')).toContainText(/invited/i);
  await page.getByRole('checkbox', { name: 'Hide already contacted' }).click();
  await expectArtists(page, ['Meera Joshi']);
});

test('a saved search counts new matches, and is renamed and deleted', async ({ page, api }) => {
  await page.goto('/talent?category=choreographer');
  await button(page, 'Save this search').click();
  await page.getByLabel('Name', { exact: true }).fill('Finale');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await searchFor(page, 'male dancers');
  await expectArtists(page, ['Dev Patil']);
  await publish(
    api,
    dancer('Rhea Late', 30, { categories: ['choreographer'], skills: [], geo: { lat: 0, lng: 0 } }),
  );

  await button(page, 'Saved searches').click();
  await expect(button(page, 'Finale, 1 new match')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Finale, 1 new match').click();
  await expectArtists(page, ['Rhea Late']);
  await button(page, 'Saved searches').click();
  await button(page, 'Rename Finale').click();
  await page.getByLabel('Name', { exact: true }).fill('Opening number');
  await button(page, 'Save').click();
  await expect(button(page, 'Opening number, No new matches')).toBeVisible();
  await button(page, 'Delete Opening number').click();
  await button(page, 'Delete search').click();
  await expect(page.getByText('No saved searches')).toBeVisible();
});
