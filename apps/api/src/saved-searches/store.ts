import {
  coarsePoint,
  MAX_SAVED_SEARCHES,
  type PageQuery,
  type SavedSearch,
  type SavedSearchChange,
  type SavedSearchInput,
} from '@callboard/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { calls, recruiters, savedSearches } from '../db/schema';
import { conflict, HttpError, notFound } from '../http/errors';
import { offsetOf } from '../http/routes';
import type { SearchContext } from '../search/service';

/** About 1 km: enough to count matches, without recording where the recruiter stood. */
const DEVICE_POINT_DECIMALS = 2;

type Row = typeof savedSearches.$inferSelect;

const ownedBy = (recruiterId: string) => eq(savedSearches.recruiterId, recruiterId);
const ownOne = (recruiterId: string, id: string) =>
  and(ownedBy(recruiterId), eq(savedSearches.id, id));

function onlyRow([row]: Row[]): Row {
  if (!row) throw notFound('This saved search no longer exists.');
  return row;
}

async function withNewMatches({ search }: SearchContext, row: Row): Promise<SavedSearch> {
  const { params, recruiterId, lastOpenedAt } = row;
  try {
    return {
      ...row,
      newMatches: await search.count(params, { recruiterId, newSince: lastOpenedAt }),
    };
  } catch (error) {
    // Its category or call may have gone since. It must stay listed, so that it can be deleted.
    if (error instanceof HttpError) return { ...row, newMatches: 0 };
    throw error;
  }
}

export async function listSavedSearches(
  context: SearchContext,
  recruiterId: string,
  query: PageQuery,
) {
  const rows = await context.db
    .select()
    .from(savedSearches)
    .where(ownedBy(recruiterId))
    .orderBy(desc(savedSearches.createdAt), savedSearches.id);
  const items = [];
  for (const row of rows.slice(offsetOf(query)).slice(0, query.pageSize)) {
    items.push(await withNewMatches(context, row));
  }
  return { ...query, items, total: rows.length };
}

export async function readSavedSearch(context: SearchContext, recruiterId: string, id: string) {
  const rows = await context.db.select().from(savedSearches).where(ownOne(recruiterId, id));
  return withNewMatches(context, onlyRow(rows));
}

/** Call inside a transaction. Returns the new id. */
export async function addSavedSearch(tx: Db, recruiterId: string, input: SavedSearchInput) {
  // Simultaneous saves take turns here, so they cannot pass the limit together.
  await tx
    .select({ id: recruiters.id })
    .from(recruiters)
    .where(eq(recruiters.id, recruiterId))
    .for('no key update');
  if ((await tx.$count(savedSearches, ownedBy(recruiterId))) >= MAX_SAVED_SEARCHES) {
    throw conflict(
      'too_many_saved_searches',
      `You can keep ${MAX_SAVED_SEARCHES} saved searches. Delete one to save another.`,
    );
  }
  if (input.callId) {
    const ownCall = and(eq(calls.id, input.callId), eq(calls.recruiterId, recruiterId));
    const found = await tx.select({ id: calls.id }).from(calls).where(ownCall).for('key share');
    if (found.length === 0) throw notFound('This casting call no longer exists.');
  }
  const { lat, lng } = input.params;
  const isDevicePoint = input.nearMe && lat !== undefined && lng !== undefined;
  const params = isDevicePoint
    ? { ...input.params, ...coarsePoint({ lat, lng }, DEVICE_POINT_DECIMALS) }
    : input.params;
  const rows = await tx
    .insert(savedSearches)
    .values({ ...input, params, recruiterId })
    .returning();
  return onlyRow(rows).id;
}

export async function changeSavedSearch(
  context: SearchContext,
  recruiterId: string,
  id: string,
  { name, opened }: SavedSearchChange,
) {
  const rows = await context.db
    .update(savedSearches)
    .set({ name, lastOpenedAt: opened ? sql`app_now()` : savedSearches.lastOpenedAt })
    .where(ownOne(recruiterId, id))
    .returning();
  return withNewMatches(context, onlyRow(rows));
}

export async function deleteSavedSearch(db: Db, recruiterId: string, id: string) {
  onlyRow(await db.delete(savedSearches).where(ownOne(recruiterId, id)).returning());
}
