import type { SearchHit } from '@callboard/contract';
import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { originOf, searchKey, tidy, type Search } from '@/lib/talent/search';
import { searchArtists, type ResultsPage } from '@/services/talent';
import { pagedQuery, usePagedQuery } from './usePagedQuery';

const SEARCH = 'artist-search';
export const ALL_SEARCHES: QueryFilters = { predicate: ({ queryKey }) => queryKey[1] === SEARCH };

// Hiding the contacted depends on the recruiter's work, so that key is refreshed along with it.
const keyOf = ({ callId, view, ...filters }: Search) => [
  filters.notContactedFor ? 'uncontacted' : 'talent',
  SEARCH,
  tidy(filters),
];

const pagesOf = (client: QueryClient, search: Search) => ({
  queryKey: keyOf(search),
  fetchPage: (page: number, signal: AbortSignal) =>
    searchArtists(client, tidy(search), page, signal),
  offline: 'searches' as const,
});

/** Resolves once the search has results to show, or has failed, which `useTalentSearch` reports. */
export const loadSearch = (client: QueryClient, search: Search) =>
  client
    .infiniteQuery({ ...pagedQuery(pagesOf(client, search)), staleTime: 'static' })
    .catch(() => undefined);

/**
 * A search's results, facets and looser searches. The last ones stay until the next arrive.
 * A draft shares its reply with the applied search, so applying it needs no request.
 */
export function useTalentSearch(search: Search, enabled = true) {
  const client = useQueryClient();
  const results = usePagedQuery({ ...pagesOf(client, search), enabled, keepPrevious: true });
  const { isPlaceholderData, isPaused } = results.query;
  if (!isPlaceholderData) return results;
  // Offline the next results will not come, and the last ones would pass for them.
  const query = { ...results.query, hasNextPage: false, ...(isPaused && { data: undefined }) };
  return isPaused ? { query, items: [], first: undefined } : { ...results, query };
}
export type TalentResults = ReturnType<typeof useTalentSearch>;

/** An artist's card from any search that is loaded; with a distance only if measured from `from`. */
export function findCard(client: QueryClient, id: string, from: Search): SearchHit | undefined {
  const cards = client
    .getQueriesData<InfiniteData<ResultsPage>>(ALL_SEARCHES)
    .flatMap(([[, , search], data]) => {
      const card = data?.pages.flatMap(({ items }) => items).find((item) => item.id === id);
      const origin = originOf(search as Search);
      return card ? [{ card, measured: searchKey(origin) === searchKey(originOf(from)) }] : [];
    });
  const best = cards.findLast(({ measured }) => measured) ?? cards.at(-1);
  return best && (best.measured ? best.card : { ...best.card, distanceKm: null });
}
