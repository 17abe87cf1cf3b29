import type { TypedFastBitSet } from 'typedfastbitset';
import { blockOf, blocksFor } from './selection';

/** Counts the sets that each slot is in, with one bitset a binary digit however many are added. */
export class Counter {
  readonly digits: Uint32Array[] = [];

  constructor(private readonly slotCount: number) {}

  add({ words }: TypedFastBitSet) {
    const { digits } = this;
    const blocks = blocksFor(this.slotCount);
    for (let block = Math.min(blocks, words.length) - 1; block >= 0; block--) {
      for (let place = 0, carry = words[block] | 0; carry !== 0; place++) {
        const digit = (digits[place] ??= new Uint32Array(blocks));
        const held = digit[block];
        digit[block] = held ^ carry;
        carry &= held;
      }
    }
  }

  countAt(slot: number) {
    const block = blockOf(slot);
    return this.digits.reduce(
      (sum, digit, place) => sum + (((digit[block] >>> slot) & 1) << place),
      0,
    );
  }
}
