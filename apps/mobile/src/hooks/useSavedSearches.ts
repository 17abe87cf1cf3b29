import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { talentLink } from '@/lib/talent/links';
import { fetchSavedSearches, markSearchOpened, type NamedSearch } from '@/services/saved-searches';
import { ALL_SEARCHES } from './useTalentSearch';

export const SAVED_SEARCHES = ['saved-searches'];

export const useSavedSearches = (options?: { refetchOnMount: 'always' }) =>
  useQuery({
    ...options,
    queryKey: SAVED_SEARCHES,
    queryFn: ({ signal }) => fetchSavedSearches(signal),
    meta: { offline: 'lists' },
  });

/** Shows a saved search's results, and starts its count of new matches again. */
export function useOpenSavedSearch() {
  const client = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: markSearchOpened,
    onSuccess: () => client.invalidateQueries({ queryKey: SAVED_SEARCHES }),
  });
  return ({ id, search, newMatches }: NamedSearch) => {
    // Cached results would lack the very artists that the count promised.
    if (newMatches > 0) void client.invalidateQueries(ALL_SEARCHES);
    mutate(id);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(talentLink(search));
  };
}
