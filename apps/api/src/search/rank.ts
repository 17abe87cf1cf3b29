import FlatQueue from 'flatqueue';
import type { ArtistIndex } from './index/artist-index';
import { firstSlot, lowestBit, type Selection } from './index/selection';
import { tenthsOfKm, toVector } from './index/sphere';
import { Top } from './index/top';
import type { Query } from './query';
import { byRelevance } from './relevance';

/** Lower keys come first. */
export interface Order {
  keyOf(slot: number): number;
  /** No higher than the key of any of these bits of the block. */
  lowestKeyIn(block: number, bits: number): number;
}

function orderFor(index: ArtistIndex, query: Query, matches: Selection): Order {
  const { blocks, table } = index;
  if (query.sort === 'recent') {
    return {
      keyOf: (slot) => -table.columns.lastActiveAt[slot],
      lowestKeyIn: (block) => -blocks.latestActivity(block),
    };
  }
  if (query.sort === 'distance' && query.origin) {
    const origin = toVector(query.origin);
    return {
      keyOf: (slot) => tenthsOfKm(blocks.chordToSlot(origin, slot)),
      lowestKeyIn: (block) => tenthsOfKm(blocks.shortestChord(origin, block)),
    };
  }
  return byRelevance(index, query, matches);
}

/** Reused, so that its arrays grow only once. */
const promising = new FlatQueue<number>();

/** One page of ids. Blocks are opened best first, until none is left that could reach the page. */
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
  for (let at = 0; at < pairs.length; at += 2) {
    promising.push(at, order.lowestKeyIn(pairs[at], pairs[at + 1] | 0));
  }

  const top = new Top(offset, size, (slot) => index.table.idAt(slot));
  while (promising.length > 0 && promising.values[0] <= top.limit) {
    const at = promising.ids[0];
    promising.pop();
    for (let bits = pairs[at + 1] | 0; bits !== 0; bits &= bits - 1) {
      const slot = firstSlot(pairs[at]) + lowestBit(bits);
      top.offer(slot, order.keyOf(slot));
    }
  }
  return top.page().map(({ item }) => index.table.idAt(item));
}
