import type { ProjectQuery } from '@callboard/contract';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { calls, projects, shortlistEntries } from '../../db/schema';
import { found, matching, onePage, owned, pageWith } from '../../records';
import { callIsOpen } from '../status';

function selectProjects(db: Db, where: SQL | undefined) {
  const inProject = eq(calls.projectId, projects.id);
  return db
    .select({
      ...getTableColumns(projects),
      callCount: db.$count(calls, inProject),
      openCallCount: db.$count(calls, and(inProject, callIsOpen)),
      shortlistCount: db.$count(shortlistEntries, eq(shortlistEntries.projectId, projects.id)),
    })
    .from(projects)
    .where(where)
    .$dynamic();
}

export async function readProject(db: Db, recruiterId: string, id: string) {
  return found('project', await selectProjects(db, owned(projects, recruiterId, id)));
}

export async function requireProject(db: Db, recruiterId: string, id: string) {
  const mine = owned(projects, recruiterId, id);
  found('project', await db.select({ id: projects.id }).from(projects).where(mine));
}

export function listProjects(db: Db, recruiterId: string, query: ProjectQuery) {
  const where = and(eq(projects.recruiterId, recruiterId), matching(projects.status, query.status));
  const rows = selectProjects(db, where).orderBy(desc(projects.updatedAt), projects.id);
  return pageWith(query, onePage(rows, query), db.$count(projects, where));
}
