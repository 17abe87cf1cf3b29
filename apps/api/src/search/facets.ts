import {
  EXPERIENCE_LEVELS,
  GENDERS,
  type FacetCounts,
  type SearchFacets,
} from '@callboard/contract';
import type { ArtistIndex } from './index/artist-index';
import type { Selection } from './index/selection';
import type { Choice, Matches } from './match';
import type { Query } from './query';

export const SKILL_FACET_SIZE = 30;

export function countSkills(
  { fields, table }: ArtistIndex,
  selection: Selection,
  limit: number,
  among?: Iterable<number>,
): FacetCounts {
  return fields.skills
    .commonest(selection, limit, among)
    .map(({ code, count }) => ({ value: table.dictionaries.skills.label(code), count }));
}

const countValues = (index: ArtistIndex, matches: Matches, choice: Choice) =>
  index.fields[choice].counts(matches.ignoring(choice));

/** Counts for exactly these values, in their order, zeros included. */
export function countChoices(
  index: ArtistIndex,
  matches: Matches,
  choice: Choice,
  values: readonly string[],
): FacetCounts {
  const counts = countValues(index, matches, choice);
  return values.map((value) => ({ value, count: counts.get(value) ?? 0 }));
}

export function countFacets(
  index: ArtistIndex,
  query: Query,
  matches: Matches,
  categoryIds: readonly string[],
): SearchFacets {
  const languages = countValues(index, matches, 'lang');
  for (const code of query.lang) if (!languages.has(code)) languages.set(code, 0);
  return {
    category: countChoices(index, matches, 'category', categoryIds),
    gender: countChoices(index, matches, 'gender', GENDERS),
    exp: countChoices(index, matches, 'exp', EXPERIENCE_LEVELS),
    lang: Array.from(languages, ([value, count]) => ({ value, count })).sort(
      (a, b) => b.count - a.count || (a.value < b.value ? -1 : 1),
    ),
    skills: countSkills(index, matches.all, SKILL_FACET_SIZE),
  };
}
