import { setImmediate as breathe } from 'node:timers/promises';
import type { ArtistCard, SearchHit, SearchRequest, SearchResults } from '@callboard/contract';
import type { FastifyRequest } from 'fastify';
import { readCards } from '../artists/cards';
import { offsetOf } from '../http/routes';
import { countFacets } from './facets';
import { match } from './match';
import { readQuery, type Query } from './query';
import { rank } from './rank';
import { relax } from './relax';
import { wordsOf } from '../text/words';
import type { SearchContext } from './service';

const MAX_ATTEMPTS = 3;

function matchedBy({ q, skills, lang }: Query) {
  const prefixes = [...q.words, ...skills.words];
  const phrases = [...q.phrases, ...skills.phrases];
  function isAskedFor(skill: string) {
    const words = wordsOf(skill);
    return (
      phrases.includes(words.join(' ')) ||
      words.some((word) => prefixes.some((prefix) => word.startsWith(prefix)))
    );
  }
  return (card: ArtistCard): SearchHit['matched'] => ({
    skills: prefixes.length + phrases.length > 0 ? card.skills.filter(isAskedFor) : [],
    languages: card.languages.filter((code) => lang.includes(code)),
  });
}

export async function searchArtists(
  context: SearchContext,
  request: FastifyRequest,
  { page, pageSize, facets: wantsFacets, ...params }: SearchRequest,
): Promise<SearchResults> {
  const { search } = context;
  const around = await search.surroundingsOf(params, request.recruiterId);
  for (let attempt = 1; ; attempt++) {
    const index = search.index();
    const query = readQuery(params, around);
    const matches = match(index, query);
    const ids = rank(index, query, matches.all, offsetOf({ page, pageSize }), pageSize);
    const looser =
      matches.all.size === 0
        ? relax(params, (each) => match(index, readQuery(each, around)).all.size)
        : undefined;

    // The pause lets the read leave, so the database works while the facets are counted.
    const [cards, facets] = await Promise.all([
      readCards(context, request, ids, query.origin),
      wantsFacets
        ? breathe().then(() => countFacets(index, query, matches, around.categoryIds))
        : undefined,
    ]);
    const justHidden = ids.length - cards.length;
    if (justHidden > 0 && attempt < MAX_ATTEMPTS) {
      // The database is ahead of the index. Catching up gives a full page and a true total.
      await search.applyChanges();
      continue;
    }
    const matched = matchedBy(query);
    return {
      items: cards.map((card) => Object.assign(card, { matched: matched(card) })),
      total: matches.all.size - justHidden,
      page,
      pageSize,
      next: null,
      corrections: query.corrections,
      facets,
      relax: looser,
    };
  }
}
