import type { ProjectChange, ProjectInput, ProjectQuery } from '@callboard/contract';
import { projects } from '@/services/projects';
import { keepRecord, keysOf, useRecord } from './records';
import { listAll, useList, type Filters } from './useList';
import { useRead } from './useRead';
import { CANDIDACY, defineWrite } from './write';

const keys = keysOf('projects');
const keep = keepRecord(keys);

/** A project counts its calls and its shortlist. */
const follows = ['calls', 'shortlist'] as const;

export const useProjects = (filters: Filters<ProjectQuery>) =>
  useList({
    queryKey: keys.list(filters),
    fetch: (paging, signal) => projects.list({ ...filters, ...paging }, signal),
    follows,
  });

export const useProject = (id: string | null | undefined) =>
  useRecord(keys, id, projects.get, follows);

export const useAllProjects = (enabled = true) =>
  useRead({
    queryKey: keys.other('all'),
    queryFn: () => listAll(projects.list),
    meta: { offline: 'lists' },
    enabled,
  });

/** Creates the project, unless it has an id. */
export const saveProject = defineWrite({
  send: ({ id, ...fields }: ProjectInput & { id?: string }, key) =>
    id ? projects.change(id, fields) : projects.create(fields, key),
  touches: ['projects', 'calls'],
  keep,
});

export const setProjectStatus = defineWrite({
  send: ({ id, status }: { id: string } & Pick<ProjectChange, 'status'>) =>
    projects.change(id, { status }),
  touches: ['projects', 'calls', ...CANDIDACY],
  keep,
});

export const deleteProject = defineWrite({
  send: projects.remove,
  touches: ['projects', 'calls', ...CANDIDACY],
});
