import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccountQueryClient, useNewQueryClient } from '@/hooks/useQueryClients';

export function PublicQueries({ children }: { children: ReactNode }) {
  const client = useNewQueryClient();
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

export function AccountQueries({ token, children }: { token: string; children: ReactNode }) {
  const client = useAccountQueryClient(token);
  return client && <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
