import { LACKS, type ArtistCard, type Experience, type NearMiss } from '@callboard/contract';
import type { Condition } from './conditions';
import { meeting, type Matches } from './match';
import type { Query } from './query';
import { byDistance, rank, type Order, type Placed } from './rank';
import type { Run } from './run';

/** With fewer matches than this, near misses are offered. */
export const FEW = 10;
const MAX_NEAR_MISSES = 12;

type Miss = NonNullable<Condition['miss']>;

const LEVELS: Record<Experience, string> = { new: 'Newcomer', mid: 'Mid-level', pro: 'Pro' };

export function describeMiss({ filter, what }: Miss, card: ArtistCard): NearMiss['lacks'] {
  const labels = {
    radiusKm: `${card.distanceKm} km away`,
    height: `${card.heightCm} cm tall`,
    age: `Age ${card.age}`,
    exp: LEVELS[card.experience],
    lang: `No ${what}`,
    credit: `No credit in ${what}`,
    skills: `No ${what}`,
  };
  return { filter, label: labels[filter] };
}

/** Artists who fail one condition only. Each condition's best comes first, then each one's second. */
export async function findNearMisses(run: Run, query: Query, matches: Matches, order: Order) {
  const { conditions } = matches;
  const found: (Placed & { miss: Miss; turn: number })[] = [];
  for (const condition of conditions) {
    const { miss, keep } = condition;
    // With nothing else asked for, everybody would be a near miss.
    if (!miss || (!miss.close && conditions.length === 1)) continue;
    const others = conditions.map((each) =>
      each === condition ? { keep: miss.close ?? ((among: typeof matches.all) => among) } : each,
    );
    const close = meeting(others, run.everyone);
    const missing = close.without(keep(close).toSet());
    const best = miss.filter === 'radiusKm' ? byDistance(run, query.centres) : order;
    const placed = await rank(run, best, missing, { size: MAX_NEAR_MISSES });
    found.push(...placed.map((each, turn) => ({ ...each, miss, turn })));
    await run.pace();
  }
  const slightness = ({ filter }: Miss) => LACKS.indexOf(filter);
  return found
    .sort((a, b) => a.turn - b.turn || slightness(a.miss) - slightness(b.miss))
    .slice(0, MAX_NEAR_MISSES);
}
