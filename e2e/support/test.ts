import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { startTestApi, type TestApi } from '../../apps/api/src/testing/test-api';

export { expect };
export * from './viewports';

interface Running {
  file?: string;
  api?: TestApi;
}

/** `api` is the real API serving the web build. Each spec file has its own, shared by its tests. */
export const test = base.extend<{ api: TestApi; pageGuard: void }, { running: Running }>({
  running: [
    async ({}, use) => {
      const running: Running = {};
      await use(running);
      await running.api?.close();
    },
    { scope: 'worker' },
  ],
  api: async ({ running }, use, { file }) => {
    if (!running.api || running.file !== file) {
      await running.api?.close();
      Object.assign(running, { file, api: await startTestApi() });
    }
    await use(running.api!);
  },
  baseURL: ({ api }, use) => use(api.origin),
  // Any test fails on an uncaught error, a breach of the content policy, or a call to another host.
  pageGuard: [
    async ({ page, api }, use) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) problems.push(message.text());
      });
      page.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(api.origin)) problems.push(url);
      });
      await use();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
  expect(serious).toEqual([]);
}
