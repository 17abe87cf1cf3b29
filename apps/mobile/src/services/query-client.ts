import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/lib/api-error';
import type { Subject } from './refresh';

/** Each shelf of the offline cache has its own budget, so that one can't crowd out another. */
export type OfflineShelf = 'account' | 'lists' | 'searches' | 'profiles';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Error;
    queryMeta: {
      /** Only queries that name a shelf are stored on the device. */
      offline?: OfflineShelf;
      /** The subjects whose changes outdate this query, besides the one that begins its key. */
      follows?: readonly Subject[];
    };
  }
}

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // What was seen must still open offline, so the offline cache evicts by size instead.
        gcTime: Infinity,
        // One more try after a server fault. A timeout has already cost 15 seconds.
        retry: (failures, error) =>
          failures < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
