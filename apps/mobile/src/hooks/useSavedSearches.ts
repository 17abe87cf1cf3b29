import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { talentLink } from '@/lib/talent/links';
import type { Search } from '@/lib/talent/search';
import * as service from '@/services/saved-searches';
import { ALL_SEARCHES } from './useTalentSearch';
import { useQuietWrite } from './useWrite';
import { defineWrite } from './write';

export type NamedSearch = service.NamedSearch;

const touches = ['saved-searches'] as const;

export const useSavedSearches = (options?: { refetchOnMount: 'always' }) =>
  useQuery({
    ...options,
    queryKey: ['saved-searches'],
    queryFn: ({ signal }) => service.fetchSavedSearches(signal),
    meta: { offline: 'lists' },
  });

export const saveSearch = defineWrite({
  send: ({ name, search }: { name: string; search: Search }, key, client) =>
    service.saveSearch(client, name, search, key),
  touches,
});

export const renameSearch = defineWrite({
  send: ({ id, name }: { id: string; name: string }) => service.renameSearch(id, name),
  touches,
});

export const deleteSearch = defineWrite({ send: service.deleteSearch, touches });

/** Shows a saved search's results, and starts its count of new matches again. */
export function useOpenSavedSearch() {
  const client = useQueryClient();
  const markOpened = useQuietWrite({ send: service.markSearchOpened, touches });
  return ({ id, search, newMatches }: NamedSearch) => {
    // Cached results would lack the very artists that the count promised.
    if (newMatches > 0) void client.invalidateQueries(ALL_SEARCHES);
    markOpened(id);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(talentLink(search));
  };
}
