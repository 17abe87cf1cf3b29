import type { FinderQuery, NeedsQuery, PageQuery } from '@callboard/contract';
import { api } from './api';

export const dashboard = {
  get(signal: AbortSignal) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return api.get('/dashboard', { query: { timeZone }, signal });
  },
  openCalls: (query: PageQuery, signal: AbortSignal) =>
    api.get('/dashboard/calls', { query, signal }),
  needs: (query: Partial<NeedsQuery>, signal: AbortSignal) =>
    api.get('/dashboard/needs', { query, signal }),
  find: (query: FinderQuery, signal: AbortSignal) => api.get('/dashboard/find', { query, signal }),
};
