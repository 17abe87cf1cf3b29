import { APPLICATION_STATUSES, FINDER_KINDS, NEED_KINDS, STAGES } from '@callboard/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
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

export const pipeline = pgTable(
  'pipeline',
  {
    id: key().notNull(),
    recruiterId: recruiterRef(),
    artistId: key().notNull(),
    projectId: key().notNull(),
    callId: key(),
    stage: text({ enum: STAGES }).notNull(),
    since: instant().notNull(),
    slotStart: instant(),
    roleCount: integer().notNull(),
    applicationId: key(),
    applicationStatus: text({ enum: APPLICATION_STATUSES }),
    activityAt: instant().notNull(),
    /** Declined or rejected, and so not waiting. */
    isOut: boolean().notNull(),
    sortName: key(),
    distanceKm: doublePrecision(),
    /** The ARTIST_POINT_DECIMALS that the distance was measured with. */
    pointDecimals: integer().notNull(),
    need: text({ enum: NEED_KINDS }),
    needRefId: key(),
    needAt: instant(),
    /** When time alone will change the row. */
    staleAt: instant(),
  },
  (table) => [
    index('pipeline_artist').on(table.artistId, table.recruiterId),
    index('pipeline_stage').on(table.recruiterId, table.stage),
    index('pipeline_project').on(table.projectId, table.stage),
    index('pipeline_call').on(table.callId, table.stage),
    // Ending in the stage lets a sort skip other stages without reading their rows.
    index('pipeline_activity').on(table.recruiterId, table.activityAt, table.id, table.stage),
    index('pipeline_waiting').on(
      table.recruiterId,
      table.isOut,
      table.since,
      table.id,
      table.stage,
    ),
    index('pipeline_distance').on(table.recruiterId, table.distanceKm, table.id, table.stage),
    index('pipeline_name').on(table.recruiterId, table.sortName, table.id, table.stage),
    index('pipeline_need')
      .on(table.recruiterId)
      .where(sql`need is not null`),
    index('pipeline_stale')
      .on(table.recruiterId, table.staleAt)
      .where(sql`stale_at is not null`),
  ],
);

export const finderEntries = pgTable(
  'finder_entries',
  {
    recruiterId: recruiterRef(),
    kind: text({ enum: FINDER_KINDS }).notNull(),
    refId: key().notNull(),
    /** Distinct folded words, each after a space. */
    words: key().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.refId, table.kind, table.recruiterId] }),
    index('finder_entries_recent').on(table.recruiterId, table.kind, table.at),
  ],
);
