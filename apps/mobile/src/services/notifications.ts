import type { PageQuery } from '@callboard/contract';
import { api } from './api';

export const notifications = {
  list: (query: Partial<PageQuery>, signal?: AbortSignal) =>
    api.get('/notifications', { query, signal }),
  markRead: (id: string) =>
    api.patch('/notifications/{id}', { path: { id }, body: { read: true } }),
  markAllRead: () => api.patch('/notifications', { body: { read: true } }),
};
