import type { Page } from '@callboard/contract';
import {
  infiniteQueryOptions,
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { OfflineShelf } from '@/services/query-client';
import type { Subject } from '@/services/refresh';
import { toast } from '@/stores/toast';

export type AnyPage = Page<{ id: string }>;

export interface PagedOptions<P> {
  queryKey: QueryKey;
  fetchPage: (page: number, signal: AbortSignal) => Promise<P>;
  enabled?: boolean;
  staleTime?: number;
  /** Keeps the last key's rows on screen while a new key loads. */
  keepPrevious?: boolean;
  /** `false` keeps the list off the device. */
  offline?: OfflineShelf | false;
  follows?: readonly Subject[];
  subscribed?: boolean;
}

function pagedQuery<P extends AnyPage>({
  fetchPage,
  keepPrevious,
  offline = 'lists',
  follows,
  ...options
}: PagedOptions<P>) {
  return infiniteQueryOptions({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: ({ page, pageSize, total }) => (page * pageSize < total ? page + 1 : null),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    meta: { offline: offline || undefined, follows },
  });
}

/** An endless list. `first` is page 1, for the total and whatever else the reply carries. */
export const usePagedQuery = <P extends AnyPage>(options: PagedOptions<P>) =>
  useRows(useInfiniteQuery(pagedQuery(options)));

export function useRows<P extends AnyPage>(query: UseInfiniteQueryResult<InfiniteData<P>>) {
  const pages = query.data?.pages;
  // Rows shift between pages when records are added meanwhile, so one can arrive twice.
  const items = useMemo((): P['items'][number][] => {
    const rows = pages?.flatMap((page) => page.items) ?? [];
    return [...new Map(rows.map((row) => [row.id, row])).values()];
  }, [pages]);
  return { query, items, first: pages?.[0] };
}

/** A list's first rows. It loads the pages that are missing, and says so if it cannot. */
export async function firstRows<Row>(
  query: UseInfiniteQueryResult<InfiniteData<{ items: Row[] }>>,
  count: number,
): Promise<Row[]> {
  const rows = query.data?.pages.flatMap(({ items }) => items) ?? [];
  if (rows.length >= count || !query.hasNextPage) return rows.slice(0, count);
  const longer = onlineManager.isOnline() && (await query.fetchNextPage({ cancelRefetch: false }));
  if (longer && !longer.isError) return firstRows(longer, count);
  toast(`Only the first ${rows.length} could be loaded.`, { tone: 'danger' });
  return rows;
}
