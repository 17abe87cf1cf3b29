import type { TypedFastBitSet } from 'typedfastbitset';
import type { ArtistIndex } from './index/artist-index';
import { emptySet, type Selection } from './index/selection';
import { chordLimit, toVector, type Vector } from './index/sphere';
import type { Query } from './query';
import { matchText } from './text-match';

/** Filters whose values are alternatives, so that each one's counts ignore its own choice. */
const CHOICES = ['category', 'gender', 'exp', 'lang'] as const;
export type Choice = (typeof CHOICES)[number];

export interface Matches {
  all: Selection;
  /** Who would match if this one filter were dropped. */
  ignoring(choice: Choice): Selection;
}

function withoutIds({ table }: ArtistIndex, selection: Selection, ids: readonly string[]) {
  const excluded = emptySet(table.size);
  for (const id of ids) {
    const slot = table.slotOf(id);
    if (slot !== undefined) excluded.add(slot);
  }
  return selection.narrow((block) => ~excluded.words[block]);
}

function within({ table, blocks, regions, everyone }: ArtistIndex, origin: Vector, km: number) {
  const limit = chordLimit(km);
  return everyone.narrow(
    (block, bits) => {
      if (blocks.longestChord(origin, block) < limit) return bits;
      return blocks.shortestChord(origin, block) < limit ? table.bitsNear(origin, limit, block) : 0;
    },
    (region) => regions.shortestChord(origin, region) < limit,
  );
}

/** Applies every filter but the choices. */
function narrowDown(index: ArtistIndex, query: Query): Selection {
  const { origin, radiusKm, birthYear, heightCm, excludedIds, newSince } = query;
  let left = origin && radiusKm ? within(index, toVector(origin), radiusKm) : index.everyone;
  left = matchText(index, left, 'names and skills', query.q);
  left = matchText(index, left, 'skills', query.skills);
  for (const code of query.needsAllLanguages ? query.lang : []) {
    left = left.and(index.fields.lang.holdersOf(code));
  }
  if (birthYear) left = index.birthYears.between(left, birthYear.min, birthYear.max);
  if (heightCm) left = index.heights.between(left, heightCm.min, heightCm.max);
  if (excludedIds.length > 0) left = withoutIds(index, left, excludedIds);
  const { firstVisibleAt } = index.table.columns;
  return newSince === undefined ? left : left.where((slot) => firstVisibleAt[slot] > newSince);
}

export function match(index: ArtistIndex, query: Query): Matches {
  const narrowed = narrowDown(index, query);
  const chosen = new Map<Choice, TypedFastBitSet>();
  for (const choice of CHOICES) {
    if (query[choice].length === 0 || (choice === 'lang' && query.needsAllLanguages)) continue;
    chosen.set(choice, index.fields[choice].holdersOf(...query[choice]));
  }
  const applyChoices = (except?: Choice) =>
    [...chosen].reduce(
      (left, [choice, set]) => (choice === except ? left : left.and(set)),
      narrowed,
    );
  const all = applyChoices();
  return { all, ignoring: (choice) => (chosen.has(choice) ? applyChoices(choice) : all) };
}
