import type { PipelineQuery } from '@callboard/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { pipeline } from '@/services/pipeline';
import { keysOf } from './records';
import { useList, type Filters } from './useList';
import { useRead } from './useRead';

export type PipelineFilters = Filters<PipelineQuery>;

export const candidateKeys = keysOf('candidates');

/** A row also shows its role's title, and its application, invite and slots. */
export const ROW_FOLLOWS = ['projects', 'calls', 'applications', 'invites', 'slots'] as const;

export const usePipeline = (filters: PipelineFilters, enabled = true) =>
  useList({
    queryKey: candidateKeys.list(filters),
    fetch: (paging, signal) => pipeline.list({ ...filters, ...paging }, signal),
    keepPrevious: true,
    follows: ROW_FOLLOWS,
    enabled,
  });

export const useBoard = (filters: PipelineFilters, enabled = true) =>
  useRead({
    queryKey: candidateKeys.list({ board: filters }),
    queryFn: ({ signal }) => pipeline.board(filters, signal),
    placeholderData: keepPreviousData,
    meta: { offline: 'lists', follows: ROW_FOLLOWS },
    enabled,
  });
