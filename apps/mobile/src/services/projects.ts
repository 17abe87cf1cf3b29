import type { ProjectChange, ProjectInput, ProjectQuery } from '@callboard/contract';
import { api } from './api';

export const projects = {
  list: (query: Partial<ProjectQuery>, signal?: AbortSignal) =>
    api.get('/projects', { query, signal }),
  get: (id: string, signal?: AbortSignal) => api.get('/projects/{id}', { path: { id }, signal }),
  create: (body: ProjectInput, key: string) => api.post('/projects', { body, key }),
  change: (id: string, body: ProjectChange) => api.patch('/projects/{id}', { path: { id }, body }),
  remove: (id: string) => api.delete('/projects/{id}', { path: { id } }),
};
