import type { ApplicationQuery, ApplicationStatus } from '@callboard/contract';
import { api } from './api';

export const applications = {
  list: (query: Partial<ApplicationQuery>, signal?: AbortSignal) =>
    api.get('/applications', { query, signal }),
  get: (id: string, signal?: AbortSignal) =>
    api.get('/applications/{id}', { path: { id }, signal }),
  change: (id: string, body: { status: ApplicationStatus }) =>
    api.patch('/applications/{id}', { path: { id }, body }),
};
