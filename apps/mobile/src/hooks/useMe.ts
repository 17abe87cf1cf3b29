import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchMe } from '@/services/account';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: fetchMe,
  meta: { offline: 'account' },
});

export const useMe = () => useQuery(meQuery);

/** True once it is known that publishing, inviting, scheduling and messaging are locked. */
export function useProfileMissing() {
  const { data } = useMe();
  return data !== undefined && !data.profile?.complete;
}
