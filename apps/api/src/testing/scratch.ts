import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { startServer } from './processes';

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'callboard-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A `callboard serve` process that ends with the test. */
export async function scratchServer(env: Parameters<typeof startServer>[0]) {
  const server = await startServer(env);
  onTestFinished(async () => void (await server.signal('SIGKILL')));
  return server;
}
