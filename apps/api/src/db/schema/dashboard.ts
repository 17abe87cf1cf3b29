import { FINDER_KINDS } from '@callboard/contract';
import { doublePrecision, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { recruiterRef } from './accounts';
import { instant, key } from './columns';

// These tables hold nothing of their own: dashboard/backlog.ts derives them from the records.

/** What has changed since a recruiter's derived rows were made. Triggers only ever append here. */
export const dashboardBacklog = pgTable(
  'dashboard_backlog',
  {
    recruiterId: recruiterRef(),
    kind: text({ enum: [...FINDER_KINDS, 'cast'] }).notNull(),
    refId: key().notNull(),
  },
  (table) => [index('dashboard_backlog_recruiter').on(table.recruiterId, table.kind)],
);

/** Artists whose name, point or visibility changed, until that reaches each recruiter's backlog. */
export const artistBacklog = pgTable('artist_backlog', { artistId: key().notNull() });

/** What sorts candidates by name and by distance. Both are null for a hidden artist. */
export const sortKeys = pgTable(
  'sort_keys',
  {
    candidateId: key().primaryKey(),
    recruiterId: recruiterRef(),
    callId: key(),
    artistId: key().notNull(),
    name: key(),
    distanceKm: doublePrecision(),
    /** The ARTIST_POINT_DECIMALS that the distance was measured with. */
    pointDecimals: integer().notNull(),
  },
  (table) => [
    index('sort_keys_artist').on(table.artistId, table.recruiterId),
    index('sort_keys_name').on(table.recruiterId, table.name, table.candidateId),
    index('sort_keys_distance').on(table.recruiterId, table.distanceKm, table.candidateId),
    index('sort_keys_call_name').on(table.callId, table.name, table.candidateId),
    index('sort_keys_call_distance').on(table.callId, table.distanceKm, table.candidateId),
  ],
);

export const finderEntries = pgTable(
  'finder_entries',
  {
    recruiterId: recruiterRef(),
    kind: text({ enum: FINDER_KINDS }).notNull(),
    refId: key().notNull(),
    /** Whom the record is about. Their name is in their own entry. */
    artistId: key(),
    /** Distinct folded words, each after a space. */
    words: key().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.refId, table.kind, table.recruiterId] }),
    index('finder_entries_recent').on(table.recruiterId, table.kind, table.at),
  ],
);
