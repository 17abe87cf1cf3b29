import type {
  AuditionDayInput,
  DelayInput,
  OverlapQuery,
  RunningOrderQuery,
  PageQuery,
  SlotChange,
  SlotInput,
  SlotQuery,
} from '@callboard/contract';
import { api } from './api';

export const slots = {
  list: (query: Partial<SlotQuery>, signal?: AbortSignal) => api.get('/slots', { query, signal }),
  get: (id: string, signal?: AbortSignal) => api.get('/slots/{id}', { path: { id }, signal }),
  create: (body: SlotInput, key: string) => api.post('/slots', { body, key }),
  change: (id: string, body: SlotChange) => api.patch('/slots/{id}', { path: { id }, body }),
  overlapping: async (query: Omit<OverlapQuery, keyof PageQuery>) =>
    (await api.get('/slots/overlaps', { query })).items,
};

export const auditionDays = {
  preview: (body: AuditionDayInput) => api.post('/audition-days/preview', { body }),
  read: (query: RunningOrderQuery, signal?: AbortSignal) =>
    api.get('/dashboard/running-order', { query, signal }),
  delay: (body: DelayInput, key: string) => api.post('/audition-days/delay', { body, key }),
  book: (body: AuditionDayInput, key: string) => api.post('/audition-days', { body, key }),
};
