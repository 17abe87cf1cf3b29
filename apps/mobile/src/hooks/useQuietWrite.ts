import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshWork } from '@/services/query-client';

/** For marking something as seen: nobody asked for it, so a failure is not announced. */
export function useQuietWrite<Input>(send: (input: Input) => Promise<unknown>) {
  const client = useQueryClient();
  return useMutation({ mutationFn: send, onSuccess: () => void refreshWork(client) }).mutate;
}
