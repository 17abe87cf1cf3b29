import { controlsOf, startCasting } from './support/casting';
import { expect, expectAccessible, test } from './support/test';

const NOTICE = `Project: River Songs
Feature film shooting in Pune. All roles must speak Marathi.

1. MEERA - Female, 22-28. Actor, must be trained in Kathak. Swimming a plus.
2. ARJUN - Male actor, 30-38
3. AAJI - Female actor, 65-75
4. INSPECTOR - Male actor, 40-50
5. SINGER - Female singer, 20-35
6. DANCERS - 4 dancers, 18-30`;

test('a pasted notice becomes six draft calls in a few taps', async ({ page, api }) => {
  const { listed, artists } = await startCasting(page, api);
  const [dancer] = await api.addArtists({ stageName: 'Tara Kale', skills: ['Kathak', 'Swimming'] });
  const { button, field, text } = controlsOf(page);
  await page.addInitScript(() => addEventListener('click', () => sessionStorage.taps++, true));
  await page.goto('/projects');
  await page.evaluate(() => (sessionStorage.taps = 0));

  await button('Paste a casting notice').click();
  await field('The notice').click();
  await field('The notice').fill(NOTICE);
  await button('Find the roles').click();
  await expect(text('6 roles found')).toBeVisible();
  await expect(field('Project title')).toHaveValue('River Songs');
  await expectAccessible(page);

  await button(/^Correct arjun$/i).click();
  await field('Shortest (cm)').fill('175');
  await field('Skills needed').fill('Fencing, swim');
  await button(/^Swimming, /).click();
  await button('Done').click();
  await expect(text(/175\+ cm · Marathi · Fencing, Swimming$/)).toBeVisible();

  await button(/^Search for meera$/i).click();
  await expect(page).toHaveURL(/talent.*skills=kathak/);
  await page.goBack();
  await button('Make 6 draft calls').dblclick();
  await expect(text('6 draft calls made')).toBeVisible();
  expect(Number(await page.evaluate(() => sessionStorage.taps))).toBeLessThanOrEqual(10);

  const drafts = await listed('/calls?status=draft');
  expect(drafts.map((call) => [call.title.toLowerCase(), call.languages, call.city])).toEqual(
    ['meera', 'arjun', 'aaji', 'inspector', 'singer', 'dancers'].map((title) => [
      title,
      ['mr'],
      'Pune',
    ]),
  );
  expect(drafts[0]).toMatchObject({ skills: ['Kathak'], niceSkills: ['Swimming'], ageMax: 28 });
  expect(drafts[1]).toMatchObject({ skills: ['Fencing', 'Swimming'], heightMin: 175 });
  expect(drafts[5]).toMatchObject({ categoryId: 'dancer', openings: 4 });

  await button(/^arjun/i).click();
  await button('Preview what artists see').click();
  await expect(page.getByRole('dialog')).toContainText('River Songs');
  await button('Close').click();
  await button('Publish').click();
  await expect(text('Call published')).toBeVisible();
  await artists.apply(drafts[1].id, dancer);
  await button(/^Find talent/).click();
  await expect(page).toHaveURL(/heightMin=175/);
  expect(new URL(page.url()).searchParams.get('skills')).toBe('"Fencing" swimming');

  await page.goto(`/applications?callId=${drafts[1].id}`);
  await expect(text(/No Fencing$/)).toBeVisible();
  await page.goto(`/calls/${drafts[1].id}`);
  await button('Copy call').click();
  await expect(field('Skills needed')).toHaveValue('Fencing, Swimming');
});
