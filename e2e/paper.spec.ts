import { readFile } from 'node:fs/promises';
import { proposeSlot } from '../apps/api/src/testing/workflow';
import { controlsOf, startCasting } from './support/casting';
import { photo } from './support/talent';
import { expect, expectAccessible, test } from './support/test';

const MARKUP = '<img src=x> & <b>Bold</b>';

test('a cast is printed, exported and followed in a calendar', async ({ page, api }) => {
  const { recruiter, call, artists, asha, kabir } = await startCasting(page, api);
  const { button, text, confirm } = controlsOf(page);
  const [odd, priya] = await api.addArtists(
    { stageName: MARKUP },
    { stageName: 'प्रिया शर्मा', photoPath: await photo(api, '#534') },
  );
  for (const id of [asha, kabir, odd, priya]) await artists.apply(call.id, id);
  const day = `${new Date().getFullYear() + 1}-03-10`;
  await proposeSlot(recruiter, call.id, priya, { start: `${day}T04:30:00Z`, notes: 'Often late' });
  await recruiter.patch(`/pipeline/${call.id}:${asha}`, { stage: 'booked', note: 'Too dear' });
  await api.db.execute(`update artists set visible = false where id = '${kabir}'`);

  // Stands in for the print dialog, and keeps what the page held at that moment.
  const printed: { text: string; photos: boolean[] }[] = [];
  await page.exposeFunction('keepPrinted', (sheet) => printed.push(sheet));
  await page.addInitScript(`window.print = () => top.keepPrinted({
    text: document.body.textContent,
    photos: [...document.images].map((image) => image.naturalWidth > 0),
  })`);
  async function print({ withNotes = false } = {}) {
    if (withNotes) await page.getByRole('switch', { name: 'Include private notes' }).click();
    await button('Print').click();
    await expect.poll(() => printed.length).toBe(1);
    return printed.pop()!;
  }
  async function choose(menu, action) {
    await button(menu).click();
    await button(action).click();
  }

  await page.goto(`/pipeline?callId=${call.id}`);
  await choose('Pipeline options', 'Print a sheet of faces');
  await expect(text('Monsoon Letters · 3 faces')).toBeVisible();
  await expectAccessible(page);
  const list = await print();
  for (const name of ['Asha Rao', MARKUP, 'प्रिया शर्मा']) expect(list.text).toContain(name);
  expect(list.text).not.toMatch(/Too dear|Kabir/);
  expect(list.photos).toEqual([true]);

  await choose('Pipeline options', 'Export to a spreadsheet');
  const downloading = page.waitForEvent('download');
  await button('Export CSV').click();
  const file = await downloading;
  expect(file.suggestedFilename()).toMatch(/^Lead actor [\d-]+\.csv$/);
  const csv = await readFile(await file.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"Name"/);
  expect(csv).toMatch(new RegExp(`"प्रिया शर्मा".*${day} 10:00`));

  await page.getByRole('checkbox', { name: /^Select Asha Rao/ }).click();
  await choose('More selected', 'Print a sheet of faces');
  expect((await print({ withNotes: true })).text).toMatch(/1 face .*Asha Rao.*Too dear/s);

  await page.goto(`/projects/${call.projectId}/cast`);
  await choose('Cast board options', 'Print a sheet of faces');
  expect((await print()).text).toMatch(/1 face .*Lead actor.*Asha Rao.*Booked\s*$/s);

  await page.goto(`/running-order?date=${day}`);
  await button('Print the running order').click();
  const order = await print();
  expect(order.text).toMatch(/10 March.*10:00 AM.*प्रिया शर्मा.*Lead actor/s);
  expect(order.text).not.toContain('Often late');
  await button('Print the running order').click();
  expect((await print({ withNotes: true })).text).toContain('Often late');

  await page.goto('/settings');
  await choose(/^Slots in your calendar/, 'Make a link');
  const url = await text(/\.ics$/).innerText();
  await expectAccessible(page);
  expect(await (await fetch(url)).text()).toContain('प्रिया');
  await button('Turn off').click();
  await confirm('Turn off');
  await expect(button('Make a link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
