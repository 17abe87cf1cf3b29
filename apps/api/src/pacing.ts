import { setImmediate } from 'node:timers/promises';

const TURN_MS = 8;
const SLICE = 512;

/** Await the result between steps of long work, so that other requests get their turns. */
export function pacer() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < TURN_MS) return;
    await setImmediate();
    since = performance.now();
  };
}

export type Pause = ReturnType<typeof pacer>;

/** For steps too small to pause after each: `work` gets the places below `count`, a range at a time. */
export async function inSlices(count: number, work: (from: number, to: number) => void) {
  const pause = pacer();
  for (let from = 0; from < count; from += SLICE) {
    work(from, Math.min(count, from + SLICE));
    await pause();
  }
}
