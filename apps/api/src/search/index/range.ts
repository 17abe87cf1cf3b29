import { withRoom } from './columns';
import { blockOf, type Selection } from './selection';

const BITS = 12;
const HIGHEST = 2 ** BITS - 1;

/** Whole numbers stored bit by bit, so that a block's 32 values are compared at once. */
export class RangeIndex {
  /** For each block, one word per binary digit. */
  private digits = new Uint32Array();
  private lowest = HIGHEST;
  private highest = 0;

  add(slot: number, value: number) {
    const first = blockOf(slot) * BITS;
    const digits = (this.digits = withRoom(this.digits, first + BITS));
    const stored = Math.min(value, HIGHEST);
    this.lowest = Math.min(this.lowest, stored);
    this.highest = Math.max(this.highest, stored);
    for (let digit = 0; digit < BITS; digit++) {
      digits[first + digit] |= ((stored >>> digit) & 1) << slot;
    }
  }

  /** Both ends are included. */
  between(selection: Selection, from = 0, to = HIGHEST): Selection {
    const { digits, lowest, highest } = this;
    const [min, max] = [Math.max(from, lowest), Math.min(to, highest)];
    if (min > max) return selection.narrow(() => 0);
    // The digits above these are the same in every value, and so in both ends.
    const differing = 32 - Math.clz32(lowest ^ highest);
    return selection.narrow((block) => {
      // From the lowest digit up, a differing digit overrules what the lower ones decided.
      let atLeast = -1;
      let above = 0;
      for (let digit = 0; digit < differing; digit++) {
        const ones = digits[block * BITS + digit];
        atLeast = (min >>> digit) & 1 ? atLeast & ones : atLeast | ones;
        above = (max >>> digit) & 1 ? above & ones : above | ones;
      }
      return atLeast & ~above;
    });
  }
}
