import { mkdirSync, mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as tar from 'tar';
import { onTestFinished } from 'vitest';
import { DATABASE_FOLDER } from '../paths';
import { startServer } from './processes';

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'callboard-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** A data folder with an empty embedded database. Creating one costs several times more than a start. */
export function scratchDataDir(folder = scratchFolder()) {
  const cwd = path.join(folder, DATABASE_FOLDER);
  mkdirSync(cwd, { mode: 0o700 });
  tar.extract({ file: String(process.env.TEST_TEMPLATE), cwd, sync: true });
  return folder;
}

/** A `callboard serve` process that ends with the test. */
export async function scratchServer(env: Parameters<typeof startServer>[0]) {
  const server = await startServer(env);
  onTestFinished(async () => void (await server.signal('SIGKILL')));
  return server;
}
