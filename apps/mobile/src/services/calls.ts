import type { CallChange, CallInput, CallQuery } from '@callboard/contract';
import { api } from './api';

export const calls = {
  list: (query: Partial<CallQuery>, signal?: AbortSignal) => api.get('/calls', { query, signal }),
  get: (id: string, signal?: AbortSignal) => api.get('/calls/{id}', { path: { id }, signal }),
  create: (body: CallInput & { publish?: boolean }, key: string) =>
    api.post('/calls', { body, key }),
  change: (id: string, body: CallChange) => api.patch('/calls/{id}', { path: { id }, body }),
  remove: (id: string) => api.delete('/calls/{id}', { path: { id } }),
};
