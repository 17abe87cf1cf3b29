import type { TypedFastBitSet } from 'typedfastbitset';
import { inSlices } from '../../pacing';
import { withRoom } from './columns';
import type { Dictionary } from './dictionary';
import type { Lists } from './lists';
import { blockOf, emptySet, type Selection } from './selection';
import { Tally } from './tally';
import { Top } from './top';

/** A value that at least one artist in this many holds gets a bitset; a rarer one, a slot list. */
const COMMON_ONE_IN = 48;
/** In a field of no more values than this, all get one. */
const FEW_VALUES = 24;
const NO_SLOTS: readonly number[] = [];

/** Is offered each value with its count negated, so that the commonest has the lowest key. */
type Collector = Pick<Top, 'limit' | 'offer'>;

const valueTally = new Tally();

/** Finds and counts the holders of each value of one field. It lists outdated slots too. */
export class Field {
  /** By code: how many current artists hold it. */
  private totals: Uint32Array;
  private artistCount: number;
  private heldValues = 0;
  private readonly sets = new Map<number, TypedFastBitSet>();
  private readonly listStarts: Uint32Array;
  private listedSlots = new Uint32Array();
  private readonly laterSlots = new Map<number, number[]>();

  private constructor(
    readonly lists: Lists,
    readonly dictionary: Dictionary,
  ) {
    this.artistCount = lists.size;
    this.totals = new Uint32Array(dictionary.texts.length);
    this.listStarts = new Uint32Array(dictionary.texts.length + 1);
  }

  /** Lets other work run meanwhile. The lists must not change until it is done. */
  static async of(lists: Lists, dictionary: Dictionary) {
    const field = new Field(lists, dictionary);
    const { totals, listStarts } = field;
    const { codes, size } = lists;
    await inSlices(size, (from, to) => {
      for (let slot = from; slot < to; slot++) {
        for (let at = lists.startOf(slot), end = lists.endOf(slot); at < end; at++)
          totals[codes[at]]++;
      }
    });

    const setWords: (Uint32Array | undefined)[] = [];
    await inSlices(totals.length, (from, to) => {
      for (let code = from; code < to; code++) {
        const isCommon = totals.length <= FEW_VALUES || totals[code] * COMMON_ONE_IN > size;
        const set = isCommon ? emptySet(size) : undefined;
        listStarts[code + 1] = listStarts[code] + (set ? 0 : totals[code]);
        if (set) field.sets.set(code, set);
        if (totals[code] > 0) field.heldValues++;
        setWords.push(set?.words);
      }
    });

    const listedSlots = (field.listedSlots = new Uint32Array(listStarts[totals.length]));
    const next = listStarts.slice();
    await inSlices(size, (from, to) => {
      for (let slot = from; slot < to; slot++) {
        for (let at = lists.startOf(slot), end = lists.endOf(slot); at < end; at++) {
          const words = setWords[codes[at]];
          if (words) words[blockOf(slot)] |= 1 << slot;
          else listedSlots[next[codes[at]]++] = slot;
        }
      }
    });
    return field;
  }

  private codesAt(slot: number) {
    return this.lists.codes.subarray(this.lists.startOf(slot), this.lists.endOf(slot));
  }

  add(slot: number) {
    this.artistCount++;
    this.totals = withRoom(this.totals, this.dictionary.texts.length);
    for (const code of this.codesAt(slot)) {
      if (this.totals[code]++ === 0) this.heldValues++;
      const set = this.sets.get(code);
      if (set) set.add(slot);
      else if (this.laterSlots.has(code)) this.laterSlots.get(code)?.push(slot);
      else this.laterSlots.set(code, [slot]);
    }
  }

  remove(slot: number) {
    this.artistCount--;
    for (const code of this.codesAt(slot)) if (--this.totals[code] === 0) this.heldValues--;
  }

  /** How many of the dictionary's values no current artist holds. */
  get unusedValues() {
    return this.dictionary.texts.length - this.heldValues;
  }

  totalOf(code: number): number {
    return this.totals[code] ?? 0;
  }

  /** The slots that hold any of these values. The set may be shared, so leave it unchanged. */
  holders(codes: readonly number[]): TypedFastBitSet {
    const shared = codes.length === 1 && this.sets.get(codes[0]);
    return shared || this.addHolders(codes, emptySet(this.lists.size));
  }

  holdersOf(...texts: string[]) {
    return this.holders(this.dictionary.findAll(texts));
  }

  addHolders(codes: Iterable<number>, holders: TypedFastBitSet): TypedFastBitSet {
    const { listStarts, listedSlots } = this;
    for (const code of codes) {
      const set = this.sets.get(code);
      if (set) {
        holders.union(set);
        continue;
      }
      const { words } = holders;
      const end = code + 1 < listStarts.length ? listStarts[code + 1] : 0;
      for (let at = end && listStarts[code]; at < end; at++) {
        words[blockOf(listedSlots[at])] |= 1 << listedSlots[at];
      }
      for (const slot of this.laterSlots.get(code) ?? NO_SLOTS) holders.add(slot);
    }
    return holders;
  }

  forEachHolder(codes: readonly number[], visit: (slot: number) => void) {
    if (codes.length > 0) this.holders(codes).forEach(visit);
  }

  /** The values that most of the selected artists hold, commonest first; or only `among` these. */
  commonest(selection: Selection, limit: number, among?: Iterable<number>) {
    const { texts } = this.dictionary;
    const top = new Top(limit, (a, b) => (texts[a] < texts[b] ? -1 : 1));
    this.count(selection, top, among);
    return top.from(0).map(({ item, key }) => ({ code: item, count: -key }));
  }

  /** How many of the selected artists hold each value that any of them does. */
  counts(selection: Selection) {
    const counts = new Map<string, number>();
    const { texts } = this.dictionary;
    this.count(selection, { limit: Infinity, offer: (code, key) => counts.set(texts[code], -key) });
    return counts;
  }

  private isEveryone(selection: Selection) {
    return selection.size === this.artistCount;
  }

  private count(selection: Selection, top: Collector, among?: Iterable<number>) {
    const lookUpCost = this.sets.size * selection.blockCount + this.listedSlots.length;
    if (
      among ||
      this.isEveryone(selection) ||
      this.lists.costToTally(selection.size) > lookUpCost
    ) {
      this.lookUp(selection, among, top);
    } else {
      valueTally.makeRoom(this.totals.length);
      this.lists.tally(selection, valueTally);
      valueTally.drain((code, count) => top.offer(code, -count));
    }
  }

  /** For many artists: looks up each value's holders, unless it has too few to reach the top. */
  private lookUp(selection: Selection, among: Iterable<number> | undefined, top: Collector) {
    let selected: TypedFastBitSet | undefined;
    const countOf = (code: number) => {
      if (this.isEveryone(selection)) return this.totalOf(code);
      const set = this.sets.get(code);
      return set
        ? selection.countIn(set)
        : this.countListed(code, (selected ??= selection.toSet()));
    };
    const { totals } = this;
    let needed = 1;
    const offer = (code: number) => {
      const count = countOf(code);
      if (count < needed) return;
      top.offer(code, -count);
      needed = Math.max(1, -top.limit);
    };
    if (among) {
      for (const code of among) if (totals[code] >= needed) offer(code);
    } else {
      for (let code = 0; code < totals.length; code++) if (totals[code] >= needed) offer(code);
    }
  }

  private countListed(code: number, selected: TypedFastBitSet) {
    const { listStarts, listedSlots } = this;
    const { words } = selected;
    const end = code + 1 < listStarts.length ? listStarts[code + 1] : 0;
    let count = 0;
    for (let at = end && listStarts[code]; at < end; at++) {
      count += (words[blockOf(listedSlots[at])] >>> listedSlots[at]) & 1;
    }
    for (const slot of this.laterSlots.get(code) ?? NO_SLOTS) if (selected.has(slot)) count++;
    return count;
  }
}
