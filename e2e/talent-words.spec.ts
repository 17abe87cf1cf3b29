import { dancer, publish, signInOverCast } from './support/talent';
import { button, card, chips, expectArtists, field, searchFor } from './support/talent-page';
import { expect, expectAccessible, test } from './support/test';

const KATHAK = ['Meera Joshi', 'Tara Kulkarni', 'Nila Deshmukh'];
const NOTICE = `CASTING CALL: feature film
Looking for a female dancer, 20-30 years.
Must know Kathak. Odissi is a plus.
Pay: Rs 15,000 a day. Send photos before 20 March.`;

test.beforeEach(async ({ page, api }) => {
  await signInOverCast(page, api);
  await publish(
    api,
    dancer('Kiran Nair', 30, {
      id: 'kiran',
      gender: 'male',
      skills: ['Kathakali'],
      languages: ['hi', 'ta'],
      city: 'Nashik',
      geo: { lat: 20, lng: 73.79 },
    }),
  );
});

test('a pasted notice stays for editing, and its chips show their words and turn', async ({
  page,
}) => {
  await page.goto('/talent');
  await searchFor(page, NOTICE);
  await expect(chips(page)).toHaveText(['Dancers', 'Female', 'Age 20–30', 'Kathak', 'Odissi']);
  await expect(field(page)).toHaveValue(NOTICE);
  await expect(page.getByRole('group', { name: 'Active filters' })).toContainText(
    /Age 20–30“.*20-30/,
  );
  await expect(card(page, 'Tara Kulkarni')).toContainText('Nice 1 of 1: Odissi');
  await expect(card(page, 'Tara Kulkarni')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, /^Odissi is nice to have, from “.*Odissi.*”\. Make it a must$/).click();
  await expectArtists(page, ['Tara Kulkarni']);
  await expect(page.getByRole('group', { name: 'Near misses' })).toContainText(
    /Meera Joshi.*No Odissi/i,
  );
  await button(page, /^Odissi is a must, from “/).click();
  await expectArtists(page, ['Tara Kulkarni', 'Meera Joshi']);

  // The second tap lands on whichever cross has slid under the finger.
  const cross = await button(page, 'Remove Kathak').boundingBox();
  const tap = () => page.mouse.click(cross.x + 20, cross.y + 20);
  await tap();
  await page.waitForTimeout(150);
  await tap();
  await expect(page).not.toHaveURL(/skills=/);
  await expect(chips(page)).toHaveText(['Dancers', 'Female', 'Age 20–30', 'Odissi']);

  await field(page).fill(NOTICE.padEnd(5001, '.'));
  await field(page).press('Enter');
  await expect(page.getByText('A brief holds 5,000 characters. Cut 1.')).toBeVisible();
  await searchFor(page, NOTICE.replace('20-30', '35-45').padEnd(5000, '.'));
  await expectArtists(page, ['Nila Deshmukh']);

  await searchFor(page, 'kathak');
  await expectArtists(page, KATHAK);
  await searchFor(page, 'Zebulon Quaxley');
  await expect(page.getByTestId('total')).toHaveText('0 artists');
  await button(page, /: 75 artists$/).click();
  await expect(page.getByTestId('total')).toHaveText('75 artists');

  await searchFor(page, 'Role 1: Mira\nFemale, 20-30, dancer\n\nRole 2: Dev\nMale, 40-50, actor');
  await expect(button(page, 'Read as 2 roles')).toBeVisible();
});

test('either, not, several places and languages are tapped, counted and saved', async ({
  page,
}) => {
  const pick = async (opener, find, typed, row) => {
    await button(page, opener).click();
    await page.getByLabel(find).fill(typed);
    await button(page, row).click();
  };
  const need = (name, force) =>
    page.getByRole('radiogroup', { name: `Need for ${name}` }).getByRole('radio', { name: force });
  await page.goto('/talent');
  await button(page, 'Browse by category').click();
  await page.getByRole('checkbox', { name: 'Dancers, 5' }).click();
  await page.getByRole('checkbox', { name: 'Models, 1' }).click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('total')).toHaveText('6 artists');

  await button(page, /^Filters/).click();
  await pick('Place: Anywhere', 'Search cities', 'pune', /^Pune, Maharashtra/);
  await pick('Or another place', 'Search cities', 'nashik', /^Nashik, Maharashtra/);
  await expect(button(page, 'Take out Pune')).toHaveText('Pune4');
  await button(page, 'Kathak, 3').click();
  await pick('Kathak, or another', 'Find a skill', 'kathaka', 'Kathakali, 1 artist');
  await expect(button(page, 'Show 4 artists')).toBeVisible();
  await button(page, 'Odissi, 1').click();
  await need('Odissi', 'Not').click();
  await expect(button(page, 'Show 3 artists')).toBeVisible();
  await button(page, 'Hindi, 3').click();
  await pick('And a language', 'Find a language', 'tamil', 'Tamil, 1 artist');
  await pick('Tamil, or another', 'Find a language', 'marathi', 'Marathi, 1 artist');
  await expect(button(page, 'Show 2 artists')).toBeVisible();
  await button(page, 'Lavani, 1').click();
  await need('Lavani', 'Nice to have').click();
  await expect(page.getByText('Met by 1 of the results')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show 2 artists').click();

  const asked = [
    'Dancers or Models',
    'Kathak or Kathakali',
    'Lavani',
    'Odissi',
    'Hindi',
    'Tamil or Marathi',
    'Within 50 km of Pune or Nashik',
  ];
  await expect(chips(page)).toHaveText(asked);
  await button(page, 'Save this search').click();
  await page.getByLabel('Name', { exact: true }).fill('Classical');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.goto('/saved-searches');
  await button(page, /^Classical, /).click();
  await expect(chips(page)).toHaveText(asked);
  await expectArtists(page, ['Meera Joshi', 'Kiran Nair']);

  await page.goto('/talent');
  await button(page, 'Filters').click();
  await pick('Add a credit', 'Find a credit', 'monsoon steps', /^Any credit with/);
  await button(page, 'Show 1 artist').click();
  await expect(card(page, 'Meera Joshi')).toContainText('Monsoon Steps (Lead dancer)');
});

test('filters hide nothing: all or any, half-read numbers, a sort’s radius', async ({ page }) => {
  await page.goto('/talent');
  await searchFor(page, 'dancer who speaks Hindi and Marathi');
  await expectArtists(page, ['Meera Joshi']);
  await button(page, /^Filters/).click();
  await expect(page.getByRole('radio', { name: 'All of these' })).toBeChecked();
  await button(page, 'Take out Marathi').click();
  // The chip slides under the finger, where a tap so soon would be the second of a double tap.
  await page.waitForTimeout(450);
  await button(page, 'or Marathi, 3').click();
  await expect(page.getByRole('radio', { name: 'Any of these' })).toBeChecked();
  await button(page, 'Show 5 artists').click();
  await expect(chips(page)).toHaveText(['Dancers', 'Hindi or Marathi']);

  await button(page, /^Sort by/).click();
  await page.getByRole('radio', { name: /^Distance/ }).click();
  await page.getByLabel('Search cities').fill('nashik');
  await button(page, /^Nashik, Maharashtra/).click();
  await expect(page).toHaveURL(/sort=distance/);
  await expect(page.getByTestId('total')).toHaveText('5 artists');

  await button(page, /^Filters/).click();
  for (const [label, typed, advice] of [
    ['Minimum height', '5.7', 'Type 170 or 5′7″.'],
    ['Radius in km', '600', 'From 5 to 500.'],
    ['Maximum age', '200', 'Type an age from 0 to 150.'],
  ]) {
    // The field selects its text a moment after it gets the focus.
    await page.getByLabel(label).focus();
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await page.getByLabel(label).pressSequentially(typed);
    await expect(page.getByText(advice)).toBeVisible();
    await expect(button(page, 'Check the numbers')).toBeDisabled();
    await page.getByLabel(label).clear();
  }
  await expect(button(page, 'Show 5 artists')).toBeEnabled();
});

test('old rows are plainly stale, a late reading loses, and a refusal is shown', async ({
  page,
}) => {
  await page.goto('/talent?category=dancer&gender=female');
  await expectArtists(page, KATHAK);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(/interpret|artists\?category=dancer&(?!gender)/, (route) =>
    held.then(() => route.continue()),
  );
  const fading = () =>
    card(page, 'Meera Joshi').evaluate((node) => getComputedStyle(node.parentElement).opacity);
  await searchFor(page, 'models');
  await expect(page.getByTestId('total')).toHaveText('Searching');
  await button(page, 'Remove Female').click();
  await expect(chips(page)).toHaveText(['Dancers']);
  await expect(page.getByTestId('total')).toHaveText('Searching');
  expect(await fading()).toBe('0.25');
  const read = page.waitForResponse(/interpret/);
  release();
  await read;
  await expect(page.getByTestId('total')).toHaveText('5 artists');
  expect(await fading()).toBe('1');
  await expect(chips(page)).toHaveText(['Dancers']);

  const json = { code: 'quota_reached', message: 'You have read 100,000 profiles today.' };
  await page.route(/artists\?/, (route) => route.fulfill({ status: 429, json }));
  await button(page, /^Add Lavani/).click();
  await expect(page.getByText(json.message)).toBeVisible();
  await expectArtists(page, []);
});
