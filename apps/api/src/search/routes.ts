import { searchRequest, searchResults, suggestions, suggestRequest } from '@callboard/contract';
import type { Routes } from '../http/routes';
import { searchArtists } from './results';
import { suggest } from './suggest';
import type { SearchContext } from './service';

export const searchRoutes: Routes<SearchContext> = async (app, { context }) => {
  app.get(
    '/artists',
    {
      config: { startsEarly: true },
      schema: { querystring: searchRequest, response: { 200: searchResults } },
      // The reply is built field by field, and checking it again would cost more than most searches.
      serializerCompiler: () => (reply) => JSON.stringify(reply),
    },
    (request) => searchArtists(context, request, request.query),
  );
  app.get(
    '/artists/suggest',
    { schema: { querystring: suggestRequest, response: { 200: suggestions } } },
    (request) => suggest(context, request, request.query),
  );
};
