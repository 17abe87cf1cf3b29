import { setImmediate } from 'node:timers/promises';

const TURN_MS = 8;

/** Await the result between steps of long work, so that other requests get their turns. */
export function pacer() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < TURN_MS) return;
    await setImmediate();
    since = performance.now();
  };
}
