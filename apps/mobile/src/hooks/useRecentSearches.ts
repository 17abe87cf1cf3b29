import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { filtersOf, searchKey, type Search } from '@/lib/talent/search';

const KEPT = 6;

// Kept in the query cache, which is stored for each account and erased on signing out.
const recentQuery = queryOptions<Search[]>({
  queryKey: ['talent', 'recent'],
  queryFn: skipToken,
  meta: { offline: 'account' },
});

export function useRecentSearches() {
  const client = useQueryClient();
  const recent = useQuery(recentQuery).data ?? [];
  return {
    recent,
    remember(search: Search) {
      const filters = filtersOf(search);
      if (Object.keys(filters).length === 0) return;
      client.setQueryData<Search[]>(recentQuery.queryKey, (earlier = []) =>
        [filters, ...earlier.filter((old) => searchKey(old) !== searchKey(filters))].slice(0, KEPT),
      );
    },
    forget: () => client.setQueryData<Search[]>(recentQuery.queryKey, []),
  };
}
