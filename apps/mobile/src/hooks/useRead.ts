import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';
import { useMinute } from './useMinute';

/** False while another screen or tab covers this one. It changes after the new screen is drawn. */
export function useUncovered() {
  const navigation = useNavigation();
  const [uncovered, setUncovered] = useState(() => navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setUncovered(true));
      return () => startTransition(() => setUncovered(false));
    }, []),
  );
  return uncovered;
}

/** `useQuery` for the recruiter's own records. A covered screen catches up when it shows again. */
export function useRead<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
) {
  const subscribed = useUncovered();
  useMinute(subscribed);
  return useQuery({ ...options, subscribed });
}
