import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

export default defineConfig({
  test: { ...base.test, include: ['e2e/native/*.test.ts'], testTimeout: 300_000 },
});
