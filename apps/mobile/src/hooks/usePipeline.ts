import type { PipelineQuery } from '@callboard/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { pipeline } from '@/services/pipeline';
import { keysOf } from './records';
import { useList, type Filters } from './useList';
import { useRead } from './useRead';

export type PipelineFilters = Filters<PipelineQuery>;

export const candidateKeys = keysOf('candidates');

/** A row also shows its role's title, its application's status and its slot's time. */
const follows = ['projects', 'calls', 'applications', 'slots'] as const;

export const usePipeline = (filters: PipelineFilters, enabled = true) =>
  useList({
    queryKey: candidateKeys.list(filters),
    fetch: (paging, signal) => pipeline.list({ ...filters, ...paging }, signal),
    keepPrevious: true,
    follows,
    enabled,
  });

export const useBoard = (filters: PipelineFilters, enabled = true) =>
  useRead({
    queryKey: candidateKeys.list({ board: filters }),
    queryFn: ({ signal }) => pipeline.board(filters, signal),
    placeholderData: keepPreviousData,
    meta: { offline: 'lists', follows },
    enabled,
  });
