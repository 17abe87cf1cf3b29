import type { InviteBulkInput, InviteInput, InviteQuery } from '@callboard/contract';
import { api } from './api';

export const invites = {
  list: (query: Partial<InviteQuery>, signal?: AbortSignal) =>
    api.get('/invites', { query, signal }),
  get: (id: string, signal?: AbortSignal) => api.get('/invites/{id}', { path: { id }, signal }),
  create: (body: InviteInput, key: string) => api.post('/invites', { body, key }),
  createMany: (body: InviteBulkInput, key: string) => api.post('/invites/bulk', { body, key }),
  cancel: (id: string) =>
    api.patch('/invites/{id}', { path: { id }, body: { status: 'cancelled' } }),
};
