import type { RequestBulkInput, RequestQuery } from '@callboard/contract';
import { api } from './api';

export const requests = {
  list: (query: Partial<RequestQuery>, signal?: AbortSignal) =>
    api.get('/requests', { query, signal }),
  get: (id: string, signal?: AbortSignal) => api.get('/requests/{id}', { path: { id }, signal }),
  createMany: (body: RequestBulkInput, key: string) => api.post('/requests/bulk', { body, key }),
  cancel: (id: string) =>
    api.patch('/requests/{id}', { path: { id }, body: { status: 'cancelled' } }),
  remind: (callId: string, key: string) =>
    api.post('/requests/reminders', { body: { callId }, key }),
  markSeen: (requestIds: string[]) => api.patch('/requests', { body: { requestIds, seen: true } }),
};
