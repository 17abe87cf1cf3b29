import type { PageQuery } from '@callboard/contract';
import { api } from './api';

export const notifications = {
  list: (query: Partial<PageQuery>, signal?: AbortSignal) =>
    api.get('/notifications', { query, signal }),
  markRead: (id: string) =>
    api.patch('/notifications/{id}', { path: { id }, body: { read: true } }),
  markReadAbout: (refId: string) => api.patch('/notifications', { body: { read: true, refId } }),
  markAllRead: () => api.patch('/notifications', { body: { read: true } }),
};
