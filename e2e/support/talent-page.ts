import type { Page } from '@playwright/test';
import { expect } from './test';

export const NEAR_PUNE = 'lat=18.52&lng=73.86&city=Pune&radiusKm=50';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page) => page.getByRole('textbox', { name: 'Search talent' });
export const cards = (page: Page) => page.getByTestId('artist');
export const card = (page: Page, name: string) => button(page, new RegExp(`^${name}, age`));
export const chips = (page: Page) =>
  page.getByRole('group', { name: 'Active filters' }).getByTestId('criterion');

/** The cards on screen in reading order; the list recycles them, so the page's order differs. */
export const shown = (page: Page) =>
  cards(page).evaluateAll((all) =>
    all
      .filter((node) => !node.closest('[aria-label="Near misses"]'))
      .map((node) => ({ label: node.ariaLabel, box: node.getBoundingClientRect() }))
      .filter(({ box }) => box.width > 0)
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ label }) => label),
  );
export const names = async (page: Page) => (await shown(page)).map((label) => label.split(',')[0]);
export const expectArtists = (page: Page, expected: string[]) =>
  expect.poll(async () => (await names(page)).sort()).toEqual([...expected].sort());

export async function searchFor(page: Page, brief: string) {
  await field(page).fill(brief);
  await field(page).press('Enter');
}
