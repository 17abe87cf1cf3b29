import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/api,packages,bench}/**/*.test.ts'],
    globalSetup: 'apps/api/src/testing/databases.ts',
    // The default leaves one core idle, which on two cores doubles the run.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
