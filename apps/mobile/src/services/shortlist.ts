import type {
  ShortlistBulkInput,
  ShortlistChange,
  ShortlistInput,
  ShortlistQuery,
} from '@callboard/contract';
import { api } from './api';

export const shortlist = {
  list: (query: Partial<ShortlistQuery>, signal?: AbortSignal) =>
    api.get('/shortlist', { query, signal }),
  create: (body: ShortlistInput, key: string) => api.post('/shortlist', { body, key }),
  createMany: (body: ShortlistBulkInput, key: string) => api.post('/shortlist/bulk', { body, key }),
  change: (id: string, body: ShortlistChange) =>
    api.patch('/shortlist/{id}', { path: { id }, body }),
  remove: (id: string) => api.delete('/shortlist/{id}', { path: { id } }),
};
