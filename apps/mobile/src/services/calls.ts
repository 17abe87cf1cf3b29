import type { CallChange, CallInput, CallQuery } from '@callboard/contract';
import { api } from './api';
import type { Body } from './api-shapes';

export const calls = {
  list: (query: Partial<CallQuery>, signal?: AbortSignal) => api.get('/calls', { query, signal }),
  get: (id: string, signal?: AbortSignal) => api.get('/calls/{id}', { path: { id }, signal }),
  create: (body: CallInput & { publish?: boolean }, key: string) =>
    api.post('/calls', { body, key }),
  copy: (id: string, key: string) => api.post('/calls/{id}/copy', { path: { id }, key }),
  createDrafts: (body: Body<'post', '/calls/drafts'>, key: string) =>
    api.post('/calls/drafts', { body, key }),
  readBreakdown: (text: string) => api.post('/breakdowns/read', { body: { text } }),
  suggestSkills: async (text: string, signal: AbortSignal) =>
    (await api.get('/artists/suggest', { query: { text }, signal })).skills,
  change: (id: string, body: CallChange) => api.patch('/calls/{id}', { path: { id }, body }),
  remove: (id: string) => api.delete('/calls/{id}', { path: { id } }),
};
