/** Two taps that come closer together than this were meant as one. */
export const DOUBLE_TAP_MS = 400;

const SAME_SPOT = 24;

let last = { x: NaN, y: NaN, at: 0 };

/** Whether a tap lands where the last one just did, whatever has moved under the finger since. */
export function isSecondTap(x: number, y: number) {
  const at = Date.now();
  if (at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT) return true;
  last = { x, y, at };
  return false;
}
