import {
  goneArtists,
  goneRequest,
  searchRequest,
  searchResults,
  suggestions,
  suggestRequest,
} from '@callboard/contract';
import type { CardQuota } from '../accounts/card-quota';
import type { Routes } from '../http/routes';
import { goneAmong } from './page';
import { searchArtists } from './results';
import { suggest } from './suggest';
import type { SearchContext } from './service';

export const searchRoutes: Routes<SearchContext & { cardQuota: CardQuota }> = async (
  app,
  { context },
) => {
  app.get(
    '/artists',
    {
      config: { startsEarly: true },
      schema: { querystring: searchRequest, response: { 200: searchResults } },
      // The reply is built field by field, and checking it again would cost more than most searches.
      serializerCompiler: () => (reply) => JSON.stringify(reply),
    },
    async (request) => {
      const results = await searchArtists(context, request, request.query);
      const cards = results.items.length + (results.nearMisses?.length ?? 0);
      await context.cardQuota.spend(request.recruiterId, cards);
      return results;
    },
  );
  app.get(
    '/artists/suggest',
    { schema: { querystring: suggestRequest, response: { 200: suggestions } } },
    async (request) => {
      const found = await suggest(context, request, request.query);
      await context.cardQuota.spend(request.recruiterId, found.artists.length);
      return found;
    },
  );
  app.post(
    '/artists/gone',
    { schema: { body: goneRequest, response: { 200: goneArtists } } },
    async ({ body }) => ({ gone: await goneAmong(context.db, body.ids) }),
  );
};
