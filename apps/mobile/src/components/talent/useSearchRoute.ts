import { MAX_BRIEF_LENGTH } from '@callboard/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import { useSearchState } from '@/hooks/useSearchState';
import { useStableHandler } from '@/hooks/useStableHandler';
import { useBrief, type Brief } from '@/hooks/useSuggestions';
import { useSearchForCall } from '@/hooks/useTalentSearch';
import { changed, contextOf, searchKey, type Search, type SearchChange } from '@/lib/talent/search';

type Route = { brief?: string; forCall?: string };

/** A run of edits made on this screen. A search that arrives from elsewhere is no part of it. */
interface Edits {
  searches: string[];
  /** The brief that they began with. */
  brief?: Brief;
  /** A typed brief that is being read. */
  asking?: string;
}

const EDITS_KEPT = 10;

/** What a link asks to have read, until the recruiter does something newer. */
function useLinkedRequest() {
  const { brief, forCall } = useLocalSearchParams<Route>();
  const link = brief || forCall;
  const [overtaken, setOvertaken] = useState<string>();
  if (overtaken !== undefined && overtaken !== link) setOvertaken(undefined);
  const request: Route = overtaken === undefined ? { brief, forCall } : {};
  return [request, () => link && setOvertaken(link)] as const;
}

/**
 * The route's search. A typed brief, or a brief or call that a link names, is `pending` until the
 * search that it stands for has replaced it. Any newer input withdraws it.
 */
export function useSearchRoute() {
  const [search, apply] = useSearchState();
  const { remember } = useRecentSearches();
  const [linked, overtakeLink] = useLinkedRequest();
  const [edits] = useState(() => createStore<Edits>(() => ({ searches: [] })));
  const key = searchKey(search);
  const asking = useStore(edits, (now) => (now.searches.includes(key) ? now.asking : undefined));
  const brief = useStore(edits, (now) => (now.searches.includes(key) ? now.brief : undefined));

  function record(from: Search, to: Search, more?: Partial<Edits>) {
    const { searches, brief: earlier } = edits.getState();
    const goesOn = searches.includes(searchKey(from));
    edits.setState({
      searches: [...(goesOn ? searches.slice(-EDITS_KEPT) : []), searchKey(from), searchKey(to)],
      brief: goesOn ? earlier : undefined,
      asking: undefined,
      ...more,
    });
  }
  const edit = (change: SearchChange, more?: Partial<Edits>) =>
    apply((latest) => {
      const next = changed(latest, change);
      record(latest, next, more);
      return next;
    });

  const text = (asking ?? String(linked.brief ?? '')).trim().slice(0, MAX_BRIEF_LENGTH);
  const reading = useBrief(text);
  const role = useSearchForCall(linked.forCall);
  const pending = text ? reading : linked.forCall ? role : undefined;
  const meant = text ? reading.data?.search : role.isFetching ? undefined : role.data;

  const adopt = useEffectEvent((next: Search) => {
    remember(next);
    edit((latest) => ({ ...contextOf(latest), ...next }), {
      brief: text ? reading.data : undefined,
    });
  });
  useEffect(() => meant && adopt(meant), [meant]);

  const setSearch = useStableHandler((change: SearchChange) => {
    overtakeLink();
    edit(change);
  });
  const runSearch = useStableHandler((change: SearchChange) => {
    remember(changed(search, change));
    setSearch(change);
  });
  const withdraw = useStableHandler<void>(() => pending && setSearch((latest) => latest));
  return {
    search,
    pending,
    /** `search` is about to be replaced. */
    outgoing: meant ? searchKey({ ...contextOf(search), ...meant }) !== key : !!pending?.isFetching,
    brief,
    setSearch,
    /** Runs a search that the recruiter composed, and lists it among the recent ones. */
    runSearch,
    withdraw,
    runBrief(typed: string) {
      overtakeLink();
      record(search, search, { asking: typed });
    },
    forgetBrief: () => edits.setState({ brief: undefined }),
  };
}

export interface SearchControl {
  search: Search;
  onChange: (change: SearchChange) => void;
}
