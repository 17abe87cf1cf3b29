import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import lockfile, { type LockOptions } from 'proper-lockfile';
import { OperatorError } from '../operator-error';

const STALE_MS = 5000;
const RETRY_MS = 250;

// The lock is kept fresh from a thread of its own, which no long job can hold up.
// A process that has lost the lock (it was suspended) must not write again, even to shut down.
const LOCK_KEEPER = `
  const { parentPort, workerData: { library, dataDir, options } } = require('node:worker_threads');
  function onCompromised() {
    require('node:fs').writeSync(2, 'callboard: Lost the lock on ' + dataDir + '. Stopping.\\n');
    process.kill(process.pid, 'SIGKILL');
  }
  require(library).lock(dataDir, { ...options, onCompromised }).then((release) => {
    parentPort.once('message', () => release());
    parentPort.postMessage('locked');
  });`;

async function holdLock(dataDir: string, lockfilePath: string, refusal: string) {
  const options: LockOptions = {
    lockfilePath,
    stale: STALE_MS,
    update: 1000,
    // A new lock's time stamp can lie up to a second ahead.
    retries: { retries: (STALE_MS + 1500) / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
  };
  const library = createRequire(import.meta.url).resolve('proper-lockfile');
  const keeper = new Worker(LOCK_KEEPER, {
    eval: true,
    execArgv: [],
    workerData: { library, dataDir, options },
  });
  await once(keeper, 'message').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ELOCKED' ? new OperatorError(refusal) : error;
  });
  return async () => {
    keeper.postMessage('release');
    await once(keeper, 'exit');
  };
}

/** Two processes on one embedded database lose writes. A crashed owner's lock goes stale. */
export async function lockDataDir(dataDir: string) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const refusal = `Another Callboard process is using ${dataDir}. Stop it first.`;
  return holdLock(dataDir, path.join(dataDir, 'database.lock'), refusal);
}

export const backupLockPath = (dataDir: string) => path.join(dataDir, 'backup.lock');

/** While this is held, a running server keeps its database's log and deletes no media. */
export const lockForBackup = (dataDir: string) =>
  holdLock(dataDir, backupLockPath(dataDir), `Another backup of ${dataDir} is running.`);

export const isBeingBackedUp = (dataDir: string) =>
  lockfile.check(dataDir, {
    lockfilePath: backupLockPath(dataDir),
    stale: STALE_MS,
    realpath: false,
  });

export async function withDataDirLock(dataDir: string, task: () => Promise<void>) {
  const unlock = await lockDataDir(dataDir);
  await task().finally(unlock);
}
