import type { Locator, Page } from '@playwright/test';
import type { TestApi } from '../../apps/api/src/testing/test-api';
import { artistActions, publishCall } from '../../apps/api/src/testing/workflow';

/** Signs in a new recruiter, who has a published call and two artists to cast. */
export async function startCasting(page: Page, api: TestApi, callChanges = {}) {
  const recruiter = await api.signUp();
  await page.addInitScript(
    (token) => localStorage.setItem('callboard.token', token),
    recruiter.token,
  );
  const [asha, kabir] = await api.addArtists(
    { stageName: 'Asha Rao', geo: { lat: 19.18, lng: 72.88 } },
    { stageName: 'Kabir Shah', gender: 'male' },
  );
  return {
    recruiter,
    asha,
    kabir,
    call: await publishCall(recruiter, callChanges),
    artists: artistActions(api.artistApp),
    listed: async (path: string) => (await recruiter.get(path)).body.items,
  };
}

/** Screens below the top one stay in the page, so these look only at what is visible. */
export const controlsOf = (page: Page) => ({
  button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
  radio: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }),
  field: (name: string) =>
    page.getByLabel(name, { exact: true }).and(page.locator('input:visible, textarea:visible')),
  text: (text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true }),
  alert: (text: string | RegExp) => page.getByRole('alert').filter({ hasText: text }),
  /** Answers a confirmation, whose button is often named like the one that raised it. */
  confirm: (name: string) =>
    page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click(),
});

/** Opens a screen, and waits until the event stream is connected. */
export async function openLive(page: Page, path: string) {
  const connected = page.waitForResponse('**/api/me/events');
  await page.goto(path);
  await connected;
}

export async function swipe(page: Page, row: Locator, distance: number) {
  await row.hover();
  const box = (await row.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
  await page.mouse.up();
}
