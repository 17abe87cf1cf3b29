import {
  EXPERIENCE_LEVELS,
  GENDERS,
  printPoints,
  type FacetCounts,
  type SearchFacets,
} from '@callboard/contract';
import type { ArtistIndex } from './index/artist-index';
import type { Selection } from './index/selection';
import { match, type Matches } from './match';
import type { Query } from './query';
import type { Run } from './run';
import { wishesOf } from './wishes';

export const SKILL_FACET_SIZE = 30;

type Counted = 'category' | 'gender' | 'exp' | 'lang';

const commonestFirst = (counts: FacetCounts) =>
  counts.sort((a, b) => b.count - a.count || (a.value < b.value ? -1 : 1));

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

const countValues = (index: ArtistIndex, matches: Matches, choice: Counted) =>
  index.fields[choice].counts(matches.ignoring(choice));

/** Counts for exactly these values, in their order, zeros included. */
export function countChoices(
  index: ArtistIndex,
  matches: Matches,
  choice: Counted,
  values: readonly string[],
): FacetCounts {
  const counts = countValues(index, matches, choice);
  return values.map((value) => ({ value, count: counts.get(value) ?? 0 }));
}

export async function countTags(run: Run, matches: Matches, tags: Map<string, string[]>) {
  const candidates = matches.ignoring('tag').toSet();
  const counts: FacetCounts = [];
  for (const [value, ids] of tags) {
    const count = ids.filter((id) => candidates.has(run.index.table.slotOf(id) ?? -1)).length;
    counts.push({ value, count });
    await run.pace();
  }
  return commonestFirst(counts);
}

export async function countFacets(run: Run, query: Query, matches: Matches, newSince?: string) {
  const { index } = run;
  const languages = countValues(index, matches, 'lang');
  for (const code of query.lang.flat()) if (!languages.has(code)) languages.set(code, 0);
  const choices = {
    category: countChoices(index, matches, 'category', run.around.categoryIds),
    gender: countChoices(index, matches, 'gender', GENDERS),
    exp: countChoices(index, matches, 'exp', EXPERIENCE_LEVELS),
    lang: commonestFirst(Array.from(languages, ([value, count]) => ({ value, count }))),
  };
  await run.pace();
  const facets: SearchFacets = {
    ...choices,
    skills: countSkills(index, matches.all, SKILL_FACET_SIZE),
  };

  for (const { parameter, value, meeters } of wishesOf(run, query)) {
    (facets[parameter] ??= []).push({ value, count: matches.all.countIn(await meeters()) });
    await run.pace();
  }
  for (const centre of query.radiusKm && query.centres.length > 1 ? query.centres : []) {
    const { all } = await match(run, { ...query, centres: [centre] }, newSince);
    (facets.near ??= []).push({ value: printPoints([centre]), count: all.size });
  }
  return facets;
}
