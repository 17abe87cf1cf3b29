import type { QueryClient } from '@tanstack/react-query';
import { refreshWork } from '@/services/query-client';

const GATHER_MS = 200;

/** Turns a burst of changes into one refetch at a time, and never misses the last of them. */
export function createRefresher(client: QueryClient) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;

  async function refresh() {
    // A query's first load is not restarted, and may have been answered before the change.
    wanted = client.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0;
    await refreshWork(client);
    timer = wanted ? setTimeout(refresh, GATHER_MS) : undefined;
  }

  return {
    request() {
      wanted = true;
      timer ??= setTimeout(refresh, GATHER_MS);
    },
    stop() {
      wanted = false;
      clearTimeout(timer);
    },
  };
}
