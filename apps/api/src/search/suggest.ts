import {
  parseWording,
  type Correction,
  type SuggestRequest,
  type Suggestions,
} from '@callboard/contract';
import type { FastifyRequest } from 'fastify';
import { readCards } from '../artists/cards';
import { findCities } from '../reference/cities';
import { countChoices, countSkills } from './facets';
import type { ArtistIndex } from './index/artist-index';
import { match } from './match';
import { readQuery } from './query';
import { corrected, readSearch, SCOPE_OF } from './corrections';
import { rank } from './rank';
import { byRelevance } from './relevance';
import { Run } from './run';
import { combine, holdersOf } from './text-match';
import { everyWord } from './wording';
import { codesWithPrefix } from './vocabulary';
import { wordsOf } from '../text/words';
import type { SearchContext } from './service';

const LIMITS = { artists: 5, skills: 6, categories: 3, cities: 3 };

const beginsWordsOf = (words: string[], prefixes: string[]) =>
  prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));

function skillsBegunBy(index: ArtistIndex, prefixes: string[]) {
  const { texts } = index.table.dictionaries.skills;
  const codes = [
    ...new Set(
      codesWithPrefix(
        index,
        'skills',
        prefixes.reduce((a, b) => (b.length > a.length ? b : a)),
      ),
    ),
  ];
  return codes.filter((code) => beginsWordsOf(texts[code].split(' '), prefixes));
}

/** Counts keep the current filters; artists are found by name among everyone. */
export async function suggest(
  context: SearchContext,
  request: FastifyRequest,
  { text, ...params }: SuggestRequest,
): Promise<Suggestions> {
  const { search } = context;
  const around = await search.surroundingsOf(params, request.recruiterId);
  const run = new Run(search.index(), around);
  const { index } = run;
  const query = await readSearch(run, params);

  const typed = wordsOf(text);
  const cities = findCities(text, LIMITS.cities).items;
  const corrections: Correction[] = [];
  if (typed.length === 0) return { artists: [], skills: [], categories: [], cities, corrections };

  const categoryIds = around.categories
    .filter(({ id, name }) => beginsWordsOf(wordsOf(`${name} ${id}`), typed))
    .map(({ id }) => id)
    .slice(0, LIMITS.categories);
  // The name of a city or a category is no misspelling.
  const isKnown = cities.length + categoryIds.length > 0;
  const asTyped = everyWord(typed);
  const isQuoted = parseWording(text).needs.some(([{ whole }]) => whole);
  const name =
    isKnown || isQuoted ? asTyped : await corrected(run, asTyped, SCOPE_OF.q, corrections);

  const matches = await match(run, query);
  const skills = countSkills(index, matches.all, LIMITS.skills, skillsBegunBy(index, name.plain));
  const categories = countChoices(index, matches, 'category', categoryIds);
  const named = run.everyone.and(
    await combine(run, name.needs, 'intersection', (clause) =>
      holdersOf(run, clause, { scope: 'names', typed: name.plain }),
    ),
  );
  const byName = await byRelevance(run, { ...readQuery({}, []), q: name }, query.centres);
  const ids = (await rank(run, byName, named, { size: LIMITS.artists })).map(({ id }) => id);
  const artists = await readCards(context, request, ids, query.centres);
  return { artists, skills, categories, cities, corrections };
}
