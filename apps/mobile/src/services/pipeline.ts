import type { PipelineQuery } from '@callboard/contract';
import { api } from './api';

const BOARD_ROWS = 10;

export const pipeline = {
  list: (query: Partial<PipelineQuery>, signal?: AbortSignal) =>
    api.get('/pipeline', { query, signal }),
  board: ({ stage, page, ...filters }: Partial<PipelineQuery>, signal: AbortSignal) =>
    api.get('/pipeline/board', { query: { ...filters, pageSize: BOARD_ROWS }, signal }),
  historiesOf: (artistIds: string[]) => api.post('/dashboard/history', { body: { artistIds } }),
};
