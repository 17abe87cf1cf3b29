import { MAX_BRIEF_LENGTH } from '@callboard/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { create } from 'zustand';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import { briefQuery } from '@/hooks/useSuggestions';
import { contextOf, readSearch, searchKey, tidy, type Search } from '@/lib/talent/search';
import { searchForCall, type Brief } from '@/services/talent';
import { onSessionEnd } from '@/stores/session';

type Route = { brief?: string; forCall?: string };

/** The last brief that was read, so that its results can say what was left out of it. */
const useLastBrief = create<{ brief?: Brief }>(() => ({}));
onSessionEnd(() => useLastBrief.setState({ brief: undefined }));

/**
 * The search, which lives wholly in the route. A route may instead name a brief or a call: that
 * is `pending` until the search it stands for has replaced it.
 */
export function useSearchRoute() {
  const route = useLocalSearchParams<Route>();
  const navigation = useNavigation();
  const key = searchKey(readSearch(route));
  const search: Search = useMemo(() => JSON.parse(key), [key]);
  const { remember } = useRecentSearches();
  const setSearch = useCallback(
    (next: Search) =>
      navigation.dispatch({ type: 'REPLACE_PARAMS', payload: { params: tidy(next) } }),
    [navigation],
  );

  const { forCall } = route;
  const text = String(route.brief ?? '')
    .trim()
    .slice(0, MAX_BRIEF_LENGTH);
  const brief = useQuery({ ...briefQuery(text), enabled: text !== '' });
  const role = useQuery({
    queryKey: ['calls', 'search', forCall],
    queryFn: forCall ? () => searchForCall(forCall) : skipToken,
    staleTime: 0,
    meta: { offline: 'lists' },
  });
  const pending = text ? brief : forCall ? role : undefined;
  const meant = text ? brief.data?.search : role.isFetching ? undefined : role.data;

  const adopt = useEffectEvent((next: Search) => {
    useLastBrief.setState({ brief: text ? brief.data : undefined });
    remember(next);
    setSearch({ ...contextOf(search), ...next });
  });
  useEffect(() => meant && adopt(meant), [meant]);

  const lastBrief = useLastBrief((last) => last.brief);
  const isBriefs = lastBrief && searchKey({ ...contextOf(search), ...lastBrief.search }) === key;
  return {
    search,
    pending,
    setSearch,
    brief: isBriefs ? lastBrief : undefined,
    /** Runs a search that the recruiter composed, and lists it among the recent ones. */
    runSearch(next: Search) {
      remember(next);
      setSearch(next);
    },
    runBrief: (typed: string) =>
      navigation.dispatch({ type: 'SET_PARAMS', payload: { params: { brief: typed } } }),
  };
}

export interface SearchControl {
  search: Search;
  onChange: (search: Search) => void;
}
