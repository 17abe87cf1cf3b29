import { useEffect, useState } from 'react';
import { restoreQueries, storeQueries } from '@/services/offline-cache';
import { createQueryClient } from '@/services/query-client';
import { restoreUnsentWork, storeUnsentWork } from '@/services/unsent-work';

export const useNewQueryClient = () => useState(createQueryClient)[0];

/** One query client per session. It is given out once it has been filled from the device. */
export function useAccountQueryClient(token: string) {
  const client = useNewQueryClient();
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    // A damaged cache is no reason not to start: the next save replaces it.
    const restoring = [restoreQueries(client, token), restoreUnsentWork(token)];
    void Promise.allSettled(restoring).then(() => setRestored(true));
    const stops = [storeQueries(client, token), storeUnsentWork(token)];
    return () => stops.forEach((stop) => stop());
  }, [client, token]);
  return restored ? client : null;
}
