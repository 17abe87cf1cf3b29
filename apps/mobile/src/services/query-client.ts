import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './api';

/** Each shelf of the offline cache has its own budget, so that one can't crowd out another. */
export type OfflineShelf = 'account' | 'lists' | 'searches' | 'profiles';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Error;
    /** Only queries that name a shelf are stored on the device. */
    queryMeta: { offline?: OfflineShelf };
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

const NOT_WORK: unknown[] = ['reference', 'talent'];

/** Refetches the recruiter's own records: every query but those keyed `reference` or `talent`. */
export const refreshWork = (client: QueryClient) =>
  client.invalidateQueries({ predicate: ({ queryKey }) => !NOT_WORK.includes(queryKey[0]) });
