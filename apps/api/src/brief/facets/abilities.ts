import { alternativesOf } from '../structure/lists';
import type { Finding } from './finding';

/** A language or a skill, and how much it is wanted once the category is known. */
export interface Ability extends Finding {
  /** The same for every mention of it. */
  id: string;
}

export interface Abilities<Found> {
  /** Each is needed, and any one of its alternatives meets it. */
  needs: Found[][];
  wishes: Found[];
}

const MAX_NEEDS = 8;
const MAX_WISHES = 8;

/** Groups what is needed as its sentences list it. What is asked for twice counts once. */
export function gather<Found extends Ability>(musts: Found[], wishes: Found[]): Abilities<Found> {
  const lists = [...new Set(musts.map(({ statement }) => statement))]
    .slice(0, MAX_NEEDS * 2)
    .flatMap((statement) =>
      alternativesOf(
        statement,
        musts.filter((each) => each.statement === statement).sort((a, b) => a.start - b.start),
      ),
    );
  const needs: Found[][] = [];
  const seen = new Set<string>();
  const isNew = ({ id }: Found) => !seen.has(id) && Boolean(seen.add(id));
  // "A Hindi host … Hindi or Urdu will do": the choice is the fuller statement.
  for (const list of lists) {
    const isPartOfChoice =
      list.length === 1 &&
      lists.some((other) => other.length > 1 && other.some(({ id }) => id === list[0].id));
    if (!isPartOfChoice && list.every(({ id }) => !seen.has(id))) needs.push(list.filter(isNew));
  }
  return { needs: needs.slice(0, MAX_NEEDS), wishes: wishes.filter(isNew).slice(0, MAX_WISHES) };
}
