import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

export function useUnread(list: 'notifications' | 'threads') {
  const { data } = useQuery({
    queryKey: [list, 'unread'],
    queryFn: async () => (await api.get<{ unread: number }>(`/${list}`, { pageSize: 1 })).unread,
    meta: { offline: 'account' },
  });
  return data ?? 0;
}
