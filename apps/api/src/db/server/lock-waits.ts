import { setTimeout as sleep } from 'node:timers/promises';
import { Semaphore } from 'async-mutex';
import { metLock } from '../database';

export const FIRST_WAIT_MS = 100;
/** Under PostgreSQL's second before it looks for a deadlock, so that an import is not its victim. */
const LATER_WAIT_MS = 800;
const MAX_PAUSE_MS = 500;
const MAX_WAITING = 4;

/**
 * Work that meets a lock gives its connection back almost at once, and tries again among a few
 * others. However many wait for one row, the rest of the pool stays free.
 */
export function lockWaits() {
  const waiting = new Semaphore(MAX_WAITING);

  return async function run<Result>(limitMs: number, attempt: (waitMs: number) => Promise<Result>) {
    let deadline: number | undefined;
    const timeLeft = () =>
      Math.round((deadline ??= performance.now() + limitMs) - performance.now());
    const again = () => attempt(Math.max(FIRST_WAIT_MS, Math.min(LATER_WAIT_MS, timeLeft())));
    for (let tries = 0; ; tries++) {
      try {
        return await (tries === 0 ? attempt(FIRST_WAIT_MS) : waiting.runExclusive(again));
      } catch (error) {
        if (!metLock(error) || timeLeft() <= 0) throw error;
      }
      await sleep(Math.random() * Math.min(MAX_PAUSE_MS, 25 * 2 ** tries));
    }
  };
}
