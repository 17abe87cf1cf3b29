import type { CandidateBulkChange, CandidateChange, PipelineQuery } from '@callboard/contract';
import { api } from './api';

const BOARD_ROWS = 10;

export const pipeline = {
  list: (query: Partial<PipelineQuery>, signal?: AbortSignal) =>
    api.get('/pipeline', { query, signal }),
  get: (id: string, signal?: AbortSignal) => api.get('/pipeline/{id}', { path: { id }, signal }),
  change: (id: string, body: CandidateChange) =>
    api.patch('/pipeline/{id}', { path: { id }, body }),
  changeMany: (body: CandidateBulkChange, key: string) => api.post('/pipeline/bulk', { body, key }),
  board: ({ stage, page, ...filters }: Partial<PipelineQuery>, signal: AbortSignal) =>
    api.get('/pipeline/board', { query: { ...filters, pageSize: BOARD_ROWS }, signal }),
  cast: (id: string, signal?: AbortSignal) =>
    api.get('/projects/{id}/cast', { path: { id }, signal }),
  historiesOf: (artistIds: string[]) => api.post('/dashboard/history', { body: { artistIds } }),
};
