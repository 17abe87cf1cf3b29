import { afterAll } from 'vitest';
import { startTestApi } from './test-api';

/** One API for a test file: `const api = await apiForFile()`. */
export async function apiForFile(env?: Parameters<typeof startTestApi>[0]) {
  const api = await startTestApi(env);
  afterAll(api.close);
  return api;
}
