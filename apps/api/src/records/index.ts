import type { Page, PageQuery } from '@callboard/contract';
import { and, eq, inArray, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import type { Db } from '../db/database';
import { calls, recruiters } from '../db/schema';
import { toInstant } from '../db/schema/columns';
import { notFound, unauthorized } from '../http/errors';
import { offsetOf } from '../http/routes';
import type { Site } from '../media/urls';

/** Who is reading, and at which address. A request will do. */
export type Viewer = Site & { recruiterId: string };

/**
 * Every change to a recruiter's records starts with this lock, so that they take turns: a check
 * still holds when its write lands, and no two deadlock.
 */
export const lockOwner = (tx: Db, recruiterId: string | SQLWrapper) =>
  tx
    .select({ status: recruiters.status, now: sql`app_now()`.mapWith(toInstant) })
    .from(recruiters)
    .where(eq(recruiters.id, recruiterId))
    .for('no key update');

/** `lockOwner` for the recruiter's own requests. Returns the database's time. */
export async function lockRecruiter(tx: Db, recruiterId: string): Promise<Date> {
  const [recruiter] = await lockOwner(tx, recruiterId);
  if (recruiter?.status !== 'active') throw unauthorized();
  return new Date(recruiter.now);
}

export const owned = (
  table: { id: Column; recruiterId: Column },
  recruiterId: string,
  id: string,
) => and(eq(table.id, id), eq(table.recruiterId, recruiterId));

/** The one row, or a 404. Another recruiter's record reads the same as a removed one. */
export function found<Row>(noun: string, [row]: Row[]): Row {
  if (!row) throw notFound(`This ${noun} is no longer available.`);
  return row;
}

/** A list's filter, which is no condition while its value is absent. */
export const matching = (column: SQLWrapper, value: string | undefined) =>
  value === undefined ? undefined : sql`${column} = ${value}`;

/** The filters shared by applications, invites and slots. */
export function aboutCallAndArtist(
  db: Db,
  table: { recruiterId: Column; callId: Column; artistId: Column },
  recruiterId: string,
  filters: { projectId?: string; callId?: string; artistId?: string },
): SQL | undefined {
  const { projectId, callId, artistId } = filters;
  const callsOf = (id: string) =>
    db.select({ id: calls.id }).from(calls).where(eq(calls.projectId, id));
  return and(
    eq(table.recruiterId, recruiterId),
    matching(table.callId, callId),
    matching(table.artistId, artistId),
    projectId === undefined ? undefined : inArray(table.callId, callsOf(projectId)),
  );
}

export const onePage = <Query extends PgSelect>(select: Query, query: PageQuery) =>
  select.limit(query.pageSize).offset(offsetOf(query));

export async function pageWith<Item>(
  { page, pageSize }: PageQuery,
  pendingItems: PromiseLike<Item[]>,
  pendingTotal: PromiseLike<number>,
): Promise<Page<Item>> {
  const [items, total] = await Promise.all([pendingItems, pendingTotal]);
  return { items, total, page, pageSize };
}

/** PostgreSQL reads fewer offsets than ISO 8601 allows. */
export const inUtc = (instant: string) => new Date(instant).toISOString();

/** One parameter however many ids there are. */
export const among = (column: SQLWrapper, ids: readonly string[]) =>
  sql`${column} = any(${sql.param(ids)})`;

/** Such a list is about one project, call or artist, and so is no dashboard count. */
export const isNarrowed = (filters: { projectId?: string; callId?: string; artistId?: string }) =>
  Boolean(filters.projectId ?? filters.callId ?? filters.artistId);
