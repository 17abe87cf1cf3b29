import { demandsOf, FORCES, withDemands, type Topic } from './demands';
import { ANYWHERE, hasOrigin, type Search } from './search';

const TOPICS = Object.keys(FORCES) as Topic[];

/** Adds what a brief asks for to a search. Words and languages add up; the rest is replaced. */
export function refine(search: Search, more: Search): Search {
  const replaced = {
    ...search,
    ...(hasOrigin(more) && { ...ANYWHERE, radiusKm: undefined }),
    ...((more.ageMin ?? more.ageMax) !== undefined && { ageMin: undefined, ageMax: undefined }),
    ...((more.heightMin ?? more.heightMax) !== undefined && {
      heightMin: undefined,
      heightMax: undefined,
    }),
    ...more,
  };
  return TOPICS.reduce<Search>(
    (all, topic) =>
      withDemands(all, topic, [...demandsOf(search, topic), ...demandsOf(more, topic)]),
    replaced,
  );
}
