import path from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../operator-error';

const STALE_MS = 10_000;

/** Two processes on one embedded database lose writes. A crashed owner's lock goes stale. */
export async function lockDataDir(dataDir: string): Promise<() => Promise<void>> {
  try {
    return await lockfile.lock(dataDir, {
      lockfilePath: path.join(dataDir, 'database.lock'),
      stale: STALE_MS,
      retries: { retries: STALE_MS / 500 + 2, factor: 1, minTimeout: 500 },
    });
  } catch {
    throw new OperatorError(`Another Callboard process is using ${dataDir}. Stop it first.`);
  }
}
