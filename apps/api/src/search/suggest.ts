import type { Correction, SuggestRequest, Suggestions } from '@callboard/contract';
import type { FastifyRequest } from 'fastify';
import { readCards } from '../artists/cards';
import { findCities } from '../reference/cities';
import { countChoices, countSkills } from './facets';
import type { ArtistIndex } from './index/artist-index';
import { match } from './match';
import { readCorrected, readQuery } from './query';
import { rank } from './rank';
import { matchText } from './text-match';
import { codesWithPrefix } from './vocabulary';
import { wordsOf } from '../text/words';
import type { SearchContext } from './service';

const LIMITS = { artists: 5, skills: 6, categories: 3, cities: 3 };

const beginsWordsOf = (words: string[], prefixes: string[]) =>
  prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));

function skillsBegunBy(index: ArtistIndex, prefixes: string[]) {
  const { texts } = index.table.dictionaries.skills;
  const codes = [...new Set(codesWithPrefix(index, 'skills', prefixes[0]))];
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
  const query = readQuery(params, around);
  const index = search.index();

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
  const { words, phrases } = readCorrected(
    text,
    (word) => (isKnown ? undefined : search.vocabulary.correct(word, 'names and skills')),
    corrections,
  );
  const name = { words: [...words, ...phrases.flatMap(wordsOf)], phrases: [] };

  const matches = match(index, query);
  const skills = countSkills(index, matches.all, LIMITS.skills, skillsBegunBy(index, name.words));
  const categories = countChoices(index, matches, 'category', categoryIds);
  const named = matchText(index, index.everyone, 'names', name);
  const byName = { ...readQuery({}, around), q: name, origin: query.origin };
  const ids = rank(index, byName, named, 0, LIMITS.artists);
  const artists = await readCards(context, request, ids, query.origin);
  return { artists, skills, categories, cities, corrections };
}
