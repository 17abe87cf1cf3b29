import type {
  MessageBulkInput,
  MessageInput,
  MessageQuery,
  ThreadQuery,
} from '@callboard/contract';
import { api } from './api';

export const threads = {
  list: (query: Partial<ThreadQuery>, signal?: AbortSignal) =>
    api.get('/threads', { query, signal }),
  get: (id: string, signal?: AbortSignal) => api.get('/threads/{id}', { path: { id }, signal }),
  markRead: (id: string) =>
    api.patch('/threads/{id}', { path: { id }, body: { unreadForRecruiter: 0 } }),
};

export const messages = {
  list: (query: Partial<MessageQuery>, signal?: AbortSignal) =>
    api.get('/messages', { query, signal }),
  create: (body: MessageInput, key: string) => api.post('/messages', { body, key }),
  createMany: (body: MessageBulkInput, key: string) => api.post('/messages/bulk', { body, key }),
};
