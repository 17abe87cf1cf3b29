import type { AuditionDayInput, FinderQuery, NeedKind } from '@callboard/contract';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import * as service from '@/services/dashboard';
import { usePagedQuery } from './usePagedQuery';

/** Deadlines pass and invites lapse with no event to say so. */
const CLOCK_MS = 60_000;

export const useDashboard = () =>
  useQuery({
    queryKey: ['dashboard'],
    queryFn: ({ signal }) => service.fetchDashboard(signal),
    refetchInterval: CLOCK_MS,
    meta: { offline: 'account' },
  });

export const useOpenCalls = () =>
  usePagedQuery({ queryKey: ['dashboard', 'calls'], fetchPage: service.fetchOpenCalls });

export const useNeeds = (kind: NeedKind | undefined) =>
  usePagedQuery({
    queryKey: ['dashboard', 'needs', { kind }],
    fetchPage: (page, signal) => service.fetchNeeds({ kind, page }, signal),
    keepPrevious: true,
  });

export const useFinder = (query: FinderQuery) =>
  useQuery({
    queryKey: ['finder', query],
    queryFn: query.q ? ({ signal }) => service.fetchFinds(query, signal) : skipToken,
    placeholderData: keepPreviousData,
  });

export const usePipeline = (filters: service.PipelineFilters, enabled: boolean) =>
  usePagedQuery({
    queryKey: ['pipeline', 'list', filters],
    fetchPage: (page, signal) => service.fetchPipeline({ ...filters, page }, signal),
    keepPrevious: true,
    enabled,
  });

export const useBoard = (filters: service.PipelineFilters, enabled: boolean) =>
  useQuery({
    queryKey: ['pipeline', 'board', filters],
    queryFn: ({ signal }) => service.fetchBoard(filters, signal),
    placeholderData: keepPreviousData,
    meta: { offline: 'lists' },
    enabled,
  });

export const useAuditionDayPlan = (input: AuditionDayInput | undefined) =>
  useQuery({
    queryKey: ['audition-day', input],
    queryFn: input ? () => service.previewAuditionDay(input) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
