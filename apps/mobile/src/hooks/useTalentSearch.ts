import type { Geo, SearchHit } from '@callboard/contract';
import {
  infiniteQueryOptions,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import { originOf, searchKey, tidy, type Search } from '@/lib/talent/search';
import {
  DEVICE_POINT_KEY,
  searchArtists,
  searchForCall,
  type ResultsPage,
} from '@/services/talent';
import { callKeys } from './useCalls';
import { useRows } from './usePagedQuery';
import { CANDIDACY } from './write';

export type { ResultsPage } from '@/services/talent';

const SEARCHES = ['talent', 'artist-search'];
const ALL_SEARCHES: QueryFilters = { queryKey: SEARCHES };

const keyOf = ({ callId, view, ...filters }: Search) => [...SEARCHES, tidy(filters)];

const pagesOf = (client: QueryClient, search: Search) =>
  infiniteQueryOptions({
    queryKey: keyOf(search),
    queryFn: ({ pageParam, signal }) => searchArtists(client, tidy(search), pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
    // Tags, and who has been contacted, depend on the recruiter's work.
    meta: {
      offline: 'searches',
      follows: ['annotations', ...(search.notContactedFor ? CANDIDACY : [])],
    },
  });

/** Resolves once the search has results to show, or has failed, which `useTalentSearch` reports. */
export const loadSearch = (client: QueryClient, search: Search) =>
  client.infiniteQuery({ ...pagesOf(client, search), staleTime: 'static' }).catch(() => undefined);

/** Returns the function that starts loading a search that may be asked for next. */
export function useSearchPreload() {
  const client = useQueryClient();
  return (search: Search) => {
    // A guess is no reason to ask for the device's location.
    if (!search.from || client.getQueryData(DEVICE_POINT_KEY)) void loadSearch(client, search);
  };
}

/** Returns the function that moves searches "near me" to where the device now is. */
export function useMoveDevicePoint() {
  const client = useQueryClient();
  return (geo: Geo) => {
    client.setQueryData(DEVICE_POINT_KEY, geo);
    void client.invalidateQueries(ALL_SEARCHES);
  };
}

/** The search that a call's requirements stand for. */
export const useSearchForCall = (callId: string | undefined) =>
  useQuery({
    queryKey: callKeys.other('search', callId),
    queryFn: callId ? () => searchForCall(callId) : skipToken,
    staleTime: 0,
    meta: { offline: 'lists' },
  });

/**
 * A search's results, facets and looser searches. The last ones stay until the next arrive.
 * A draft shares its reply with the applied search, so applying it needs no request.
 */
export function useTalentSearch(search: Search, enabled = true) {
  const client = useQueryClient();
  const results = useRows(
    useInfiniteQuery({ ...pagesOf(client, search), enabled, placeholderData: keepPreviousData }),
  );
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
      const card = data?.pages
        .flatMap(({ items, nearMisses = [] }) => [...items, ...nearMisses])
        .find((item) => item.id === id);
      // With several centres, a card's distance is from whichever is nearest.
      const centres = { ...originOf(search as Search), near: (search as Search).near };
      return card ? [{ card, measured: searchKey(centres) === searchKey(originOf(from)) }] : [];
    });
  const best = cards.findLast(({ measured }) => measured) ?? cards.at(-1);
  return best && (best.measured ? best.card : { ...best.card, distanceKm: null });
}
