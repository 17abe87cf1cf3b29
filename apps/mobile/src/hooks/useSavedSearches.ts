import { useQuery } from '@tanstack/react-query';
import { showSearch } from '@/lib/talent/links';
import type { Search } from '@/lib/talent/search';
import * as service from '@/services/saved-searches';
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

/** Shows a saved search's results with the new matches marked, and starts their count again. */
export function useOpenSavedSearch() {
  const markOpened = useQuietWrite({ send: service.markSearchOpened, touches });
  return ({ id, search, newMatches, lastOpenedAt }: NamedSearch) => {
    markOpened(id);
    showSearch(newMatches > 0 ? { ...search, newSince: lastOpenedAt } : search);
  };
}
