import type { FinderQuery, NeedKind } from '@callboard/contract';
import { keepPreviousData, skipToken } from '@tanstack/react-query';
import { dashboard } from '@/services/dashboard';
import { useList } from './useList';
import { useRead } from './useRead';
import { CANDIDACY } from './write';

/** Deadlines pass and invites lapse with no event to say so. */
const CLOCK_MS = 60_000;

const follows = ['projects', 'calls', 'notifications', ...CANDIDACY] as const;

const keys = {
  overview: ['dashboard'],
  openCalls: ['dashboard', 'calls'],
  needs: (kind?: NeedKind) => ['dashboard', 'needs', { kind }],
  finds: (query: FinderQuery) => ['dashboard', 'finds', query],
};

export const useDashboard = () =>
  useRead({
    queryKey: keys.overview,
    queryFn: ({ signal }) => dashboard.get(signal),
    refetchInterval: CLOCK_MS,
    meta: { offline: 'account', follows },
  });

export const useOpenCalls = () =>
  useList({ queryKey: keys.openCalls, fetch: dashboard.openCalls, follows });

export const useNeeds = (kind: NeedKind | undefined) =>
  useList({
    queryKey: keys.needs(kind),
    fetch: (paging, signal) => dashboard.needs({ kind, ...paging }, signal),
    keepPrevious: true,
    follows,
  });

export const useFinder = (query: FinderQuery) =>
  useRead({
    queryKey: keys.finds(query),
    queryFn: query.q ? ({ signal }) => dashboard.find(query, signal) : skipToken,
    placeholderData: keepPreviousData,
    meta: { follows },
  });
