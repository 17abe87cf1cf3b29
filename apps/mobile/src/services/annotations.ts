import { MAX_PAGE_SIZE, type AnnotationChange, type BulkTagging } from '@callboard/contract';
import { api } from './api';

export const annotations = {
  get: (id: string, signal: AbortSignal) =>
    api.get('/artists/{id}/annotation', { path: { id }, signal }),
  change: (id: string, body: AnnotationChange) =>
    api.patch('/artists/{id}/annotation', { path: { id }, body }),
  tagMany: (body: BulkTagging, key: string) => api.post('/tags/bulk', { body, key }),
  tags: (signal: AbortSignal) => api.get('/tags', { query: { pageSize: MAX_PAGE_SIZE }, signal }),
};
