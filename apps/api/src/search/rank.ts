import FlatQueue from 'flatqueue';
import type { ArtistIndex } from './index/artist-index';
import type { Bounds } from './index/bounds';
import { firstSlot, lowestBit, type Selection } from './index/selection';
import { tenthsOfKm, toVector } from './index/sphere';
import { Top } from './index/top';
import type { Query } from './query';
import { byRelevance } from './relevance';

/** Lower keys come first. */
export interface Order {
  keyOf(slot: number): number;
  /** No higher than any key in a region, or among these bits of a block. */
  lowestKeyIn(bounds: Bounds, run: number, bits?: number): number;
}

function orderFor(index: ArtistIndex, query: Query, matches: Selection): Order {
  const { table } = index;
  if (query.sort === 'recent') {
    return {
      keyOf: (slot) => -table.columns.lastActiveAt[slot],
      lowestKeyIn: (bounds, run) => -bounds.latestActivity(run),
    };
  }
  if (query.sort === 'distance' && query.origin) {
    const origin = toVector(query.origin);
    return {
      keyOf: (slot) => tenthsOfKm(table.chordTo(origin, slot)),
      lowestKeyIn: (bounds, run) => tenthsOfKm(bounds.shortestChord(origin, run)),
    };
  }
  return byRelevance(index, query, matches);
}

/** Holds a block's place in the selection, or a region's inverted. Reused, so it grows only once. */
const promising = new FlatQueue<number>();

/** One page of ids. Regions and blocks are opened best first, while any could reach the page. */
export function rank(
  index: ArtistIndex,
  query: Query,
  matches: Selection,
  offset: number,
  size: number,
): string[] {
  if (offset >= matches.size) return [];
  const { pairs } = matches;
  const order = orderFor(index, query, matches);
  promising.clear();
  for (let at = 0; at < pairs.length; at = matches.regionEnd(at)) {
    promising.push(~at, order.lowestKeyIn(index.regions, matches.regionAt(at)));
  }

  const top = new Top(offset, size, (a, b) => index.table.compareIds(a, b));
  function openRegion(from: number) {
    for (let at = from, end = matches.regionEnd(from); at < end; at += 2) {
      const key = order.lowestKeyIn(index.blocks, pairs[at], pairs[at + 1] | 0);
      if (key <= top.limit) promising.push(at, key);
    }
  }
  function openBlock(at: number) {
    for (let bits = pairs[at + 1] | 0; bits !== 0; bits &= bits - 1) {
      const slot = firstSlot(pairs[at]) + lowestBit(bits);
      top.offer(slot, order.keyOf(slot));
    }
  }
  while (promising.length > 0 && promising.values[0] <= top.limit) {
    const at = promising.ids[0];
    promising.pop();
    if (at < 0) openRegion(~at);
    else openBlock(at);
  }
  return top.page().map(({ item }) => index.table.idAt(item));
}
