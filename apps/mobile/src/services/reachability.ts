import { focusManager, onlineManager } from '@tanstack/react-query';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 10_000;

/** Resolves after the wait, or sooner when the network changes or the app comes to the front. */
const pause = (ms: number) =>
  new Promise<void>((resolve) => {
    const timer = setTimeout(finish, ms);
    const stops = [onlineManager.subscribe(finish), focusManager.subscribe(finish)];
    function finish() {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      resolve();
    }
  });

/**
 * A network can be up with the API out of reach. Call the result when a request gets no answer:
 * unless `answers` then finds the API, the app is offline until it does.
 */
export function watchReach(answers: () => Promise<boolean>) {
  let checking = false;
  return async function checkReach() {
    if (checking || !onlineManager.isOnline()) return;
    checking = true;
    let wait = FIRST_WAIT_MS;
    while (!(await answers())) {
      onlineManager.setOnline(false);
      await pause(wait);
      wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    }
    if (wait > FIRST_WAIT_MS) onlineManager.setOnline(true);
    checking = false;
  };
}
