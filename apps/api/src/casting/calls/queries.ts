import type { CallQuery } from '@callboard/contract';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { calls, projects } from '../../db/schema';
import { found, matching, onePage, owned, pageWith } from '../../records';
import { callStatus } from '../status';

export const CALL_COLUMNS = {
  ...getTableColumns(calls),
  status: callStatus,
  geo: { lat: calls.lat, lng: calls.lng },
  projectTitle: projects.title,
};

const selectCalls = (db: Db, where: SQL | undefined) =>
  db
    .select(CALL_COLUMNS)
    .from(calls)
    .innerJoin(projects, eq(projects.id, calls.projectId))
    .where(where)
    .$dynamic();

export async function readCall(db: Db, recruiterId: string, id: string) {
  return found('call', await selectCalls(db, owned(calls, recruiterId, id)));
}

export function listCalls(db: Db, recruiterId: string, query: CallQuery) {
  const where = and(
    eq(calls.recruiterId, recruiterId),
    matching(calls.projectId, query.projectId),
    matching(callStatus, query.status),
  );
  const rows = selectCalls(db, where).orderBy(desc(calls.createdAt), calls.id);
  return pageWith(query, onePage(rows, query), db.$count(calls, where));
}
