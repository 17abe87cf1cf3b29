import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { restoreQueries, storeQueries } from '@/services/offline-cache';
import { createQueryClient } from '@/services/query-client';

export function PublicQueries({ children }: { children: ReactNode }) {
  const [client] = useState(createQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** One query client per session, filled from the device before the first screen shows. */
export function AccountQueries({ token, children }: { token: string; children: ReactNode }) {
  const [client] = useState(createQueryClient);
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    // A damaged cache is no reason not to start: the next save replaces it.
    const start = () => setRestored(true);
    restoreQueries(client, token).then(start, start);
    return storeQueries(client, token);
  }, [client, token]);
  return restored && <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
