import { printGroups } from '@callboard/contract';
import type { TypedFastBitSet } from 'typedfastbitset';
import { Counter } from './index/counter';
import type { Query } from './query';
import type { Run } from './run';
import { holdersOf } from './text-match';
import { printWanted, type Clause } from './wording';

interface Wish {
  parameter: 'prefer' | 'preferLang';
  /** As the parameter would spell it alone. */
  value: string;
  meeters(): Promise<TypedFastBitSet>;
}

export function wishesOf(run: Run, { prefer, preferLang }: Query): Wish[] {
  const holders = (clause: Clause) => holdersOf(run, clause, { scope: 'skills' });
  return [
    ...prefer.needs.map((clause) => ({
      parameter: 'prefer' as const,
      value: printWanted({ needs: [clause], excludes: [] }),
      meeters: () => holders(clause),
    })),
    ...prefer.excludes.map((clause) => ({
      parameter: 'prefer' as const,
      value: printWanted({ needs: [], excludes: [clause] }),
      meeters: async () => run.everyone.without(await holders(clause)).toSet(),
    })),
    ...preferLang.map((codes) => ({
      parameter: 'preferLang' as const,
      value: printGroups([codes]),
      meeters: async () => run.index.fields.lang.holdersOf(...codes),
    })),
  ];
}

/** How many wishes each artist meets. */
export const countWishes = (run: Run, query: Query) =>
  run.once(['wishes'], async () => {
    const counter = new Counter(run.everyone.slotCount);
    for (const wish of wishesOf(run, query)) {
      counter.add(await wish.meeters());
      await run.pace();
    }
    return counter;
  });
