import { MAX_BRIEF_LENGTH } from '@callboard/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import { useSearchState } from '@/hooks/useSearchState';
import { useStableHandler } from '@/hooks/useStableHandler';
import { useBrief, type Brief } from '@/hooks/useSuggestions';
import { useSearchForCall } from '@/hooks/useTalentSearch';
import { changed, contextOf, searchKey, type Search, type SearchChange } from '@/lib/talent/search';
import { onSessionEnd } from '@/stores/session';

type Route = { brief?: string; forCall?: string };

/** The last brief that was read, so that its results can say what was left out of it. */
const useLastBrief = create<{ brief?: Brief }>(() => ({}));
onSessionEnd(() => useLastBrief.setState({ brief: undefined }));

/**
 * The route's search. A route may instead name a brief or a call: that
 * is `pending` until the search it stands for has replaced it.
 */
export function useSearchRoute() {
  const route = useLocalSearchParams<Route>();
  const navigation = useNavigation();
  const [search, setSearch] = useSearchState();
  const { remember } = useRecentSearches();

  const { forCall } = route;
  const text = String(route.brief ?? '')
    .trim()
    .slice(0, MAX_BRIEF_LENGTH);
  const brief = useBrief(text);
  const role = useSearchForCall(forCall);
  const pending = text ? brief : forCall ? role : undefined;
  const meant = text ? brief.data?.search : role.isFetching ? undefined : role.data;

  const adopt = useEffectEvent((next: Search) => {
    useLastBrief.setState({ brief: text ? brief.data : undefined });
    remember(next);
    setSearch({ ...contextOf(search), ...next });
  });
  useEffect(() => meant && adopt(meant), [meant]);

  const lastBrief = useLastBrief((last) => last.brief);
  const isBriefs =
    lastBrief && searchKey({ ...contextOf(search), ...lastBrief.search }) === searchKey(search);
  const runSearch = useStableHandler((change: SearchChange) => {
    remember(changed(search, change));
    setSearch(change);
  });
  return {
    search,
    pending,
    /** `search` is about to be replaced, and is not worth fetching. */
    outgoing: Boolean(meant || pending?.isFetching),
    setSearch,
    brief: isBriefs ? lastBrief : undefined,
    /** Runs a search that the recruiter composed, and lists it among the recent ones. */
    runSearch,
    runBrief: (typed: string) =>
      navigation.dispatch({ type: 'SET_PARAMS', payload: { params: { brief: typed } } }),
  };
}

export interface SearchControl {
  search: Search;
  onChange: (change: SearchChange) => void;
}
