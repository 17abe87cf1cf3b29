import type { ProjectChange, ProjectInput } from '@callboard/contract';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { projects } from '../../db/schema';
import { found, lockRecruiter, owned } from '../../records';

export async function createProject(tx: Db, recruiterId: string, input: ProjectInput) {
  await lockRecruiter(tx, recruiterId);
  const [{ id }] = await tx
    .insert(projects)
    .values({ ...input, recruiterId })
    .returning({ id: projects.id });
  return id;
}

/** A trigger refuses to archive a project with a published call. */
export async function changeProject(
  tx: Db,
  recruiterId: string,
  id: string,
  change: ProjectChange,
) {
  await lockRecruiter(tx, recruiterId);
  await tx
    .update(projects)
    .set({ ...change, updatedAt: sql`app_now()` })
    .where(owned(projects, recruiterId, id));
}

/** Triggers refuse this while a call is published, and otherwise wind each call down. */
export async function deleteProject(tx: Db, recruiterId: string, id: string) {
  await lockRecruiter(tx, recruiterId);
  found(
    'project',
    await tx
      .delete(projects)
      .where(owned(projects, recruiterId, id))
      .returning(),
  );
}
