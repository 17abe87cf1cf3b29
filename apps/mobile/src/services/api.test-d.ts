// Checked by the compiler, never run: each of these requests has drifted from the API.
import { api } from './api';

export async function drifted(id: string, renamed: { page: number; state: string }) {
  // @ts-expect-error There is no such route.
  await api.get('/project');
  // @ts-expect-error The route does not take this method.
  await api.put('/projects', { body: { title: '' } });
  // @ts-expect-error The path needs its id.
  await api.get('/projects/{id}');
  // @ts-expect-error The API would ignore `state`.
  await api.get('/projects', { query: renamed });
  // @ts-expect-error No project has this status.
  await api.get('/projects', { query: { status: 'open' } });
  // @ts-expect-error The body needs a title.
  await api.post('/projects', { body: { description: '' } });
  // @ts-expect-error The API would ignore `name`.
  await api.patch('/projects/{id}', { path: { id }, body: { title: '', name: '' } });
  // @ts-expect-error The route takes no body.
  await api.post('/auth/logout', { body: { id } });
  const project = await api.get('/projects/{id}', { path: { id } });
  // @ts-expect-error The reply has no such field.
  return project.name;
}
