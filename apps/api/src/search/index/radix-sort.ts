import { inSlices } from '../../pacing';

const DIGIT_BITS = 11;
const DIGITS = 1 << DIGIT_BITS;

/**
 * Sorts the slots by their keys, keeping ties in order. Unlike the native sort, it lets other work
 * run meanwhile. The given slots are overwritten.
 */
export async function sortByKey(slots: Uint32Array, keys: Uint32Array) {
  let [source, target]: Uint32Array[] = [slots, new Uint32Array(slots.length)];
  for (let shift = 0; shift < 32; shift += DIGIT_BITS) {
    const digitAt = (at: number) => (keys[source[at]] >>> shift) & (DIGITS - 1);
    const starts = new Uint32Array(DIGITS + 1);
    await inSlices(slots.length, (from, to) => {
      for (let at = from; at < to; at++) starts[digitAt(at) + 1]++;
    });
    for (let digit = 0; digit < DIGITS; digit++) starts[digit + 1] += starts[digit];
    await inSlices(slots.length, (from, to) => {
      for (let at = from; at < to; at++) target[starts[digitAt(at)]++] = source[at];
    });
    [source, target] = [target, source];
  }
  return source;
}
