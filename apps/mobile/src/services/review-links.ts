import type { PageQuery, ReviewLinkInput } from '@callboard/contract';
import { api } from './api';

export const reviewLinks = {
  list: (query: Partial<PageQuery>, signal?: AbortSignal) =>
    api.get('/review-links', { query, signal }),
  create: (body: ReviewLinkInput, key: string) => api.post('/review-links', { body, key }),
  revoke: (id: string) => api.delete('/review-links/{id}', { path: { id } }),
};
