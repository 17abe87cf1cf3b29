import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import {
  changed,
  readSearch,
  searchKey,
  tidy,
  type Search,
  type SearchChange,
} from '@/lib/talent/search';
import { useStableHandler } from './useStableHandler';
import { loadSearch } from './useTalentSearch';

/** Too short to notice, and long enough for a good connection to answer. */
const REPLY_WAIT_MS = 80;

/**
 * The route's search. A change is fetched first, then drawn, and only then written to the route:
 * a quick reply is drawn once, with its filters, and before the navigators redraw.
 */
export function useSearchState() {
  const client = useQueryClient();
  const navigation = useNavigation();
  const route = useLocalSearchParams();
  const asked = useRef<Search>(undefined);
  const [drawn, setDrawn] = useState<Search>();
  const key = searchKey(drawn ?? readSearch(route));
  const search: Search = useMemo(() => JSON.parse(key), [key]);

  const setSearch = useStableHandler(async (change: SearchChange) => {
    const next = tidy(changed(asked.current ?? search, change));
    asked.current = next;
    await Promise.race([
      loadSearch(client, next),
      new Promise((resolve) => setTimeout(resolve, REPLY_WAIT_MS)),
    ]);
    if (asked.current === next) setDrawn(next);
  });

  const settled = useDeferredValue(drawn);
  useEffect(() => {
    if (!settled) return;
    function writeRoute() {
      if (asked.current !== settled) return;
      navigation.dispatch({ type: 'REPLACE_PARAMS', payload: { params: settled } });
      asked.current = undefined;
      setDrawn(undefined);
    }
    const frame = requestAnimationFrame(() => setTimeout(writeRoute));
    return () => cancelAnimationFrame(frame);
  }, [settled, navigation]);

  return [search, setSearch] as const;
}
