import type {
  ArtistHistories,
  AuditionDayInput,
  AuditionDayPlan,
  BulkOutcome,
  Dashboard,
  FinderQuery,
  FinderResults,
  NeedsPage,
  NeedsQuery,
  OpenCall,
  Page,
  PipelineBoard,
  PipelinePage,
  PipelineQuery,
} from '@callboard/contract';
import { api } from './api';

const BOARD_ROWS = 10;

export type PipelineFilters = Partial<Omit<PipelineQuery, 'page' | 'pageSize'>>;

export const fetchDashboard = (signal: AbortSignal) =>
  api.get<Dashboard>(
    '/dashboard',
    { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
    signal,
  );

export const fetchOpenCalls = (page: number, signal: AbortSignal) =>
  api.get<Page<OpenCall>>('/dashboard/calls', { page }, signal);

export const fetchNeeds = (query: Partial<NeedsQuery>, signal: AbortSignal) =>
  api.get<NeedsPage>('/dashboard/needs', query, signal);

export const fetchFinds = (query: FinderQuery, signal: AbortSignal) =>
  api.get<FinderResults>('/dashboard/find', query, signal);

export const fetchHistories = (artistIds: string[]) =>
  api.post<ArtistHistories>('/dashboard/history', { artistIds });

export const fetchPipeline = (query: Partial<PipelineQuery>, signal: AbortSignal) =>
  api.get<PipelinePage>('/pipeline', query, signal);

export const fetchBoard = (filters: PipelineFilters, signal: AbortSignal) =>
  api.get<PipelineBoard>('/pipeline/board', { ...filters, pageSize: BOARD_ROWS }, signal);

export const rejectApplications = (applicationIds: string[], key: string) =>
  api.post<BulkOutcome>('/applications/bulk', { applicationIds, status: 'rejected' }, key);

export const previewAuditionDay = (input: AuditionDayInput) =>
  api.post<AuditionDayPlan>('/audition-days/preview', input);

export const bookAuditionDay = (input: AuditionDayInput, key: string) =>
  api.post<BulkOutcome>('/audition-days', input, key);
