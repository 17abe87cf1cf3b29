import type { Geo } from '@callboard/contract';
import FlatQueue from 'flatqueue';
import type { Bounds } from './index/bounds';
import { emptySet, firstSlot, lowestBit, type Selection } from './index/selection';
import { tenthsOfKm, toVector } from './index/sphere';
import { Top, type Ranked } from './index/top';
import type { Query } from './query';
import { byRelevance } from './relevance';
import type { Run } from './run';

/** Lower keys come first. */
export interface Order {
  /** Any key above the limit will do for one that is. */
  keyOf(slot: number, lastActiveAt: number, limit: number): number;
  /** No higher than any key in a region, or among these bits of a block. */
  lowestKeyIn(bounds: Bounds, run: number, bits?: number): number;
}

/** A place in an order. */
export interface Position {
  key: number;
  id: string;
}

interface Slice {
  size: number;
  offset?: number;
  after?: Position;
  /** By slot: the activity to rank with, in place of the latest. */
  earlierActivity?: Map<number, number>;
}

/** A deep page is reached in hops, since one pick of so many could not be interrupted. */
const MAX_HOP = 30_000;
const OPENINGS_A_PACE = 64;

export function byDistance({ index }: Run, centres: Geo[]): Order {
  const origins = centres.map(toVector);
  return {
    keyOf: (slot) => tenthsOfKm(index.table.chordToNearest(origins, slot)),
    lowestKeyIn: (bounds, run) => tenthsOfKm(bounds.shortestChordToAny(origins, run)),
  };
}

const BY_ACTIVITY: Order = {
  keyOf: (_slot, lastActiveAt) => -lastActiveAt,
  lowestKeyIn: (bounds, run) => -bounds.latestActivity(run),
};

/** `business` stands in for the place when the search has none. */
export async function orderFor(run: Run, query: Query, business?: Geo | null, today?: number) {
  const { sort, centres } = query;
  if (sort === 'recent') return BY_ACTIVITY;
  if (sort === 'distance') return byDistance(run, centres);
  return byRelevance(run, query, centres.length === 0 && business ? [business] : centres, today);
}

/** Regions and blocks are opened best first, while any could hold one of the first. */
async function first(run: Run, order: Order, matches: Selection, slice: Slice) {
  const { table, regions, blocks } = run.index;
  const { lastActiveAt } = table.columns;
  const top = new Top(slice.size, (a, b) => table.compareIds(a, b));
  const afterKey = slice.after?.key ?? -Infinity;
  const afterId = Buffer.from(slice.after?.id ?? '');
  function offer(slot: number, activity: number) {
    const key = order.keyOf(slot, activity, top.limit);
    if (key > top.limit) return;
    if (key > afterKey || (key === afterKey && table.idFollows(slot, afterId)))
      top.offer(slot, key);
  }

  let unchanged = matches;
  if (slice.earlierActivity?.size) {
    const [matching, changed] = [matches.toSet(), emptySet(table.size)];
    for (const [slot, activity] of slice.earlierActivity) {
      changed.add(slot);
      if (matching.has(slot)) offer(slot, activity);
    }
    unchanged = matches.without(changed);
  }

  const { pairs } = unchanged;
  /** Holds a block's place in the selection, or a region's inverted. */
  const promising = new FlatQueue<number>();
  for (let at = 0; at < pairs.length; at = unchanged.regionEnd(at)) {
    promising.push(~at, order.lowestKeyIn(regions, unchanged.regionAt(at)));
  }
  function openRegion(from: number) {
    for (let at = from, end = unchanged.regionEnd(from); at < end; at += 2) {
      const key = order.lowestKeyIn(blocks, pairs[at], pairs[at + 1] | 0);
      if (key <= top.limit) promising.push(at, key);
    }
  }
  function openBlock(at: number) {
    for (let bits = pairs[at + 1] | 0; bits !== 0; bits &= bits - 1) {
      const slot = firstSlot(pairs[at]) + lowestBit(bits);
      offer(slot, lastActiveAt[slot]);
    }
  }
  const hasPromise = () => promising.length > 0 && promising.values[0] <= top.limit;
  function openSome() {
    for (let opened = 0; opened < OPENINGS_A_PACE && hasPromise(); opened++) {
      const at = promising.ids[0];
      promising.pop();
      if (at < 0) openRegion(~at);
      else openBlock(at);
    }
  }
  for (openSome(); hasPromise(); openSome()) if (run.isTurnOver) await run.pace();
  return top;
}

export type Placed = Position & { slot: number };

/** One page of the matches. */
export async function rank(run: Run, order: Order, matches: Selection, slice: Slice) {
  const placed = ({ item, key }: Ranked): Placed => ({
    slot: item,
    key,
    id: run.index.table.idAt(item),
  });
  let { offset = 0, after } = slice;
  if (offset >= matches.size) return [];
  for (; offset > MAX_HOP; offset -= MAX_HOP) {
    const hop = await first(run, order, matches, { ...slice, after, size: MAX_HOP });
    after = placed(hop.from(MAX_HOP - 1)[0]);
  }
  const top = await first(run, order, matches, { ...slice, after, size: offset + slice.size });
  return top.from(offset).map(placed);
}
