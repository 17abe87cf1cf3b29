import { inSlices } from '../../pacing';
import { pick, roomFor, withRoom } from './columns';
import type { Dictionary } from './dictionary';
import { firstSlot, lowestBit, type Selection } from './selection';
import { Tally } from './tally';

/** Tallying one code takes about as long as counting this many words of a bitset. */
const CODE_COST = 1.5;
const ARTISTS_PER_SHARED_LIST = 4;

export type Lists = CodeLists | SharedLists;

/** A list of codes for each slot, stored end to end. */
export class CodeLists {
  starts = new Uint32Array(1);
  codes = new Uint32Array(0);
  size = 0;
  private open = 0;

  /** Adds a code to the list that the next `endList` closes. */
  push(code: number) {
    if (this.open === this.codes.length) this.codes = withRoom(this.codes, this.open + 1);
    this.codes[this.open++] = code;
  }

  pushOnce(code: number) {
    for (let at = this.starts[this.size]; at < this.open; at++) if (this.codes[at] === code) return;
    this.push(code);
  }

  endList() {
    if (++this.size === this.starts.length) this.starts = withRoom(this.starts, this.size + 1);
    this.starts[this.size] = this.open;
  }

  append(codes: readonly number[]) {
    for (const code of codes) this.push(code);
    this.endList();
  }

  startOf(slot: number) {
    return this.starts[slot];
  }

  endOf(slot: number) {
    return this.starts[slot + 1];
  }

  /** In the time that counting one word of a bitset takes. */
  costToTally(artists: number) {
    return artists * (1 + (CODE_COST * this.open) / (this.size || 1));
  }

  tallyOne(slot: number, tally: Tally, times: number) {
    const { codes } = this;
    for (let at = this.startOf(slot), end = this.endOf(slot); at < end; at++) {
      tally.add(codes[at], times);
    }
  }

  tally({ pairs }: Selection, tally: Tally) {
    for (let at = 0; at < pairs.length; at += 2) {
      for (let bits = pairs[at + 1] | 0; bits !== 0; bits &= bits - 1) {
        this.tallyOne(firstSlot(pairs[at]) + lowestBit(bits), tally, 1);
      }
    }
  }

  async pick(slots: Uint32Array): Promise<CodeLists> {
    const { starts, codes } = this;
    const picked = new CodeLists();
    picked.starts = new Uint32Array(roomFor(slots.length));
    picked.codes = new Uint32Array(roomFor(this.open));
    await inSlices(slots.length, (from, to) => {
      for (let place = from; place < to; place++) {
        const end = starts[slots[place] + 1];
        for (let at = starts[slots[place]]; at < end; at++) picked.codes[picked.open++] = codes[at];
        picked.starts[++picked.size] = picked.open;
      }
    });
    return picked;
  }
}

/** Numbers each distinct list. The first is empty, and every other extends an earlier one. */
class DistinctLists extends CodeLists {
  /** By code: the list that adding it to a list gives. */
  private readonly extensions: Map<number, number>[] = [];

  constructor() {
    super();
    this.endList();
  }

  extend(list: number, code: number) {
    const extensions = (this.extensions[code] ??= new Map());
    const known = extensions.get(list);
    if (known !== undefined) return known;
    for (let at = this.startOf(list); at < this.endOf(list); at++) this.push(this.codes[at]);
    this.pushOnce(code);
    extensions.set(list, this.size);
    this.endList();
    return this.size - 1;
  }
}

const listTally = new Tally();

/** For a field in which many artists hold the same list: each list is stored and counted once. */
export class SharedLists {
  size = 0;
  private listOf = new Uint32Array();

  constructor(
    private readonly dictionary: Dictionary,
    private readonly distinct = new DistinctLists(),
  ) {}

  get codes() {
    return this.distinct.codes;
  }

  append(texts: readonly string[]) {
    let list = 0;
    for (const text of texts) list = this.distinct.extend(list, this.dictionary.add(text));
    if (this.size === this.listOf.length) this.listOf = withRoom(this.listOf, this.size + 1);
    this.listOf[this.size++] = list;
  }

  startOf(slot: number) {
    return this.distinct.startOf(this.listOf[slot]);
  }

  endOf(slot: number) {
    return this.distinct.endOf(this.listOf[slot]);
  }

  costToTally(artists: number) {
    return (
      artists +
      this.distinct.costToTally(Math.min(artists / ARTISTS_PER_SHARED_LIST, this.distinct.size))
    );
  }

  tally({ pairs }: Selection, tally: Tally) {
    const { listOf, distinct } = this;
    listTally.makeRoom(distinct.size);
    for (let at = 0; at < pairs.length; at += 2) {
      for (let bits = pairs[at + 1] | 0; bits !== 0; bits &= bits - 1) {
        listTally.add(listOf[firstSlot(pairs[at]) + lowestBit(bits)], 1);
      }
    }
    listTally.drain((list, holders) => distinct.tallyOne(list, tally, holders));
  }

  pick(slots: Uint32Array): SharedLists {
    const picked = new SharedLists(this.dictionary, this.distinct);
    picked.listOf = pick(this.listOf, slots);
    picked.size = slots.length;
    return picked;
  }
}
