import { briefReading, MAX_BRIEF_LENGTH, text } from '@callboard/contract';
import * as z from 'zod';
import type { Routes } from '../http/routes';
import { readBrief } from './read-brief';
import { tradesFor } from './trades';
import type { SearchContext } from '../search/service';

const briefQuery = z.object({ text: text(0, MAX_BRIEF_LENGTH).default('') });

export const briefRoutes: Routes<SearchContext> = async (app, { context: { search } }) => {
  app.get(
    '/artists/interpret',
    { schema: { querystring: briefQuery, response: { 200: briefReading } } },
    async ({ query, recruiterId }) =>
      readBrief(query.text, {
        trades: tradesFor((await search.surroundingsOf({})).categories),
        vocabulary: search.vocabulary,
        hasMatches: async (params) => (await search.count(params, { recruiterId })) > 0,
      }),
  );
};
