import { TypedFastBitSet } from 'typedfastbitset';
import { withRoom } from './columns';

/** A block is the 32 slots that share one word of a bitset. */
export const blockOf = (slot: number) => slot >>> 5;
export const blocksFor = (slotCount: number) => (slotCount + 31) >>> 5;
export const firstSlot = (block: number) => block << 5;
export const BLOCK_SLOTS = 32;
/** A region is 32 blocks. */
export const REGION_SLOTS = 32 * BLOCK_SLOTS;
const regionOf = (block: number) => block >>> 5;
/** The place of the lowest set bit. `bits &= bits - 1` then clears it. */
export const lowestBit = (bits: number) => 31 - Math.clz32(bits & -bits);

/** The library's version multiplies in floating point, which slows the innermost loop of counting. */
function countBits(word: number) {
  const twos = (word - ((word >>> 1) & 0x55555555)) | 0;
  const fours = (twos & 0x33333333) + ((twos >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export const emptySet = (slotCount: number) =>
  TypedFastBitSet.fromWords(new Uint32Array(blocksFor(slotCount) + 1));

const BLOCKS_A_PART = 1024;

let scratch = new Uint32Array();

/**
 * The artists that a search has narrowed to: a bitset without its empty words, so that each further
 * step costs only as much as what is left.
 */
export class Selection {
  private knownSize: number | undefined;

  private constructor(
    /** Pairs of a block and its bits. */
    readonly pairs: Uint32Array,
    readonly slotCount: number,
  ) {}

  static of({ words }: TypedFastBitSet, slotCount: number) {
    const pairs = new Uint32Array(2 * blocksFor(slotCount));
    let length = 0;
    for (let block = 0; block < blocksFor(slotCount); block++) {
      if (!words[block]) continue;
      pairs[length++] = block;
      pairs[length++] = words[block];
    }
    return new Selection(pairs.subarray(0, length), slotCount);
  }

  get blockCount() {
    return this.pairs.length / 2;
  }

  get size() {
    if (this.knownSize !== undefined) return this.knownSize;
    const { pairs } = this;
    let size = 0;
    for (let at = 1; at < pairs.length; at += 2) size += countBits(pairs[at] | 0);
    return (this.knownSize = size);
  }

  /** The set's words, long enough for every block. */
  wordsOf(set: TypedFastBitSet) {
    set.resize(this.slotCount);
    return set.words;
  }

  /** The region of the pair at this place. */
  regionAt(at: number) {
    return regionOf(this.pairs[at]);
  }

  /** The place of the first later pair that lies in another region. */
  regionEnd(at: number) {
    const { pairs } = this;
    const region = regionOf(pairs[at]);
    let end = Math.min(pairs.length, at + 2 * (REGION_SLOTS / BLOCK_SLOTS - (pairs[at] & 31)));
    while (regionOf(pairs[end - 2]) !== region) end -= 2;
    return end;
  }

  /** Keeps the bits that `keep` gives back for each block, in the regions worth a visit. */
  narrow(
    keep: (block: number, bits: number) => number,
    isWorthVisiting?: (region: number) => boolean,
  ): Selection {
    const { pairs } = this;
    const kept = (scratch = withRoom(scratch, pairs.length));
    let length = 0;
    for (let at = 0; at < pairs.length;) {
      const end = isWorthVisiting ? this.regionEnd(at) : pairs.length;
      if (isWorthVisiting && !isWorthVisiting(this.regionAt(at))) at = end;
      for (; at < end; at += 2) {
        const bits = keep(pairs[at], pairs[at + 1] | 0) & pairs[at + 1];
        if (bits === 0) continue;
        kept[length++] = pairs[at];
        kept[length++] = bits;
      }
    }
    return new Selection(kept.slice(0, length), this.slotCount);
  }

  where(test: (slot: number) => boolean): Selection {
    return this.narrow((block, bits) => {
      let passed = 0;
      for (; bits !== 0; bits &= bits - 1) {
        if (test(firstSlot(block) + lowestBit(bits))) passed |= bits & -bits;
      }
      return passed;
    });
  }

  /** The commonest step, so it has a loop of its own with no call or branch. */
  and(set: TypedFastBitSet): Selection {
    const { pairs } = this;
    const words = this.wordsOf(set);
    const kept = (scratch = withRoom(scratch, pairs.length));
    let length = 0;
    for (let at = 0; at < pairs.length; at += 2) {
      const block = pairs[at];
      const bits = pairs[at + 1] & words[block];
      kept[length] = block;
      kept[length + 1] = bits;
      length += ((bits | -bits) >>> 31) << 1;
    }
    return new Selection(kept.slice(0, length), this.slotCount);
  }

  without(set: TypedFastBitSet): Selection {
    const words = this.wordsOf(set);
    return this.narrow((block) => ~words[block]);
  }

  forEach(visit: (slot: number) => unknown) {
    const { pairs } = this;
    for (let at = 0; at < pairs.length; at += 2) {
      for (let bits = pairs[at + 1] | 0; bits !== 0; bits &= bits - 1) {
        visit(firstSlot(pairs[at]) + lowestBit(bits));
      }
    }
  }

  /** In pieces small enough to visit artist by artist without a pause. */
  *parts() {
    for (let at = 0; at < this.pairs.length; at += 2 * BLOCKS_A_PART) {
      yield new Selection(this.pairs.subarray(at, at + 2 * BLOCKS_A_PART), this.slotCount);
    }
  }

  countIn(set: TypedFastBitSet): number {
    const { pairs } = this;
    const words = this.wordsOf(set);
    let count = 0;
    for (let at = 0; at < pairs.length; at += 2) {
      count += countBits(pairs[at + 1] & words[pairs[at]]);
    }
    return count;
  }

  toSet(): TypedFastBitSet {
    const { pairs } = this;
    const set = emptySet(this.slotCount);
    for (let at = 0; at < pairs.length; at += 2) set.words[pairs[at]] = pairs[at + 1];
    return set;
  }
}
