import { withRoom } from './columns';
import { blockOf, type Selection } from './selection';

const BITS = 12;
const HIGHEST = 2 ** BITS - 1;

/** Whole numbers stored bit by bit, so that a block's 32 values are compared at once. */
export class RangeIndex {
  /** For each block, one word per binary digit. */
  private digits = new Uint32Array();

  add(slot: number, value: number) {
    const first = blockOf(slot) * BITS;
    const digits = (this.digits = withRoom(this.digits, first + BITS));
    const stored = Math.min(value, HIGHEST);
    for (let digit = 0; digit < BITS; digit++) {
      digits[first + digit] |= ((stored >>> digit) & 1) << slot;
    }
  }

  /** Both ends are included. */
  between(selection: Selection, min = 0, max = HIGHEST): Selection {
    const { digits } = this;
    return selection.narrow((block) => {
      // From the lowest digit up, a differing digit overrules what the lower ones decided.
      let atLeast = -1;
      let above = 0;
      for (let digit = 0; digit < BITS; digit++) {
        const ones = digits[block * BITS + digit];
        atLeast = (min >>> digit) & 1 ? atLeast & ones : atLeast | ones;
        above = (max >>> digit) & 1 ? above & ones : above | ones;
      }
      return atLeast & ~above;
    });
  }
}
