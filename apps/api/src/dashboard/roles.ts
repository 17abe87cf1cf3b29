import { and, eq } from 'drizzle-orm';
import { findProfile } from '../accounts/profile';
import type { Db } from '../db/database';
import { calls, projects } from '../db/schema';
import { among } from '../records';

interface Role {
  projectId: string;
  callId: string | null;
}

/** Looks up the titles of these roles, and the point that their distances are measured from. */
export async function describeRoles(db: Db, recruiterId: string, roles: Role[]) {
  const callIds = [...new Set(roles.flatMap(({ callId }) => callId ?? []))];
  const rows = await db
    .select({
      project: { id: projects.id, title: projects.title, status: projects.status },
      call: { id: calls.id, title: calls.title, mode: calls.mode, lat: calls.lat, lng: calls.lng },
    })
    .from(projects)
    .leftJoin(calls, and(eq(calls.projectId, projects.id), among(calls.id, callIds)))
    .where(among(projects.id, [...new Set(roles.map(({ projectId }) => projectId))]));
  const business = await findProfile(db, recruiterId);
  const projectsById = new Map(rows.map(({ project }) => [project.id, project]));
  const callsById = new Map(rows.map(({ call }) => [call?.id, call]));

  return ({ projectId, callId }: Role) => {
    const project = projectsById.get(projectId);
    const call = callId ? callsById.get(callId) : null;
    return {
      projectTitle: project?.title ?? '',
      callTitle: call?.title ?? null,
      isArchived: project?.status === 'archived',
      origin: call?.mode === 'in_person' ? call : business,
    };
  };
}
