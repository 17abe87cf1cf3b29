import {
  ENDED_STAGES,
  RATINGS,
  STAGES,
  WORDING_KINDS,
  type EventDetail,
  type EventKind,
} from '@callboard/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  check,
  index,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { recruiterRef } from './accounts';
import { calls, projectRef } from './casting';
import { instant, instantNow, key, oneOf, writingTransaction } from './columns';

export const hasEnded = oneOf('stage', ENDED_STAGES);

/** One artist for one call. Only routines/transitions.sql moves the stage. */
export const candidates = pgTable(
  'candidates',
  {
    /** `candidate_id(call_id, artist_id)`. */
    id: key().primaryKey(),
    recruiterId: recruiterRef(),
    projectId: projectRef(),
    /** Null for someone shortlisted for the project alone. */
    callId: key().references(() => calls.id, { onDelete: 'cascade' }),
    artistId: key().notNull(),
    /** Null while they are out of the pipeline. */
    stage: text({ enum: STAGES }),
    since: instant().notNull(),
    activityAt: instant().notNull(),
    /** Said no from a hold, offer or booking, and nobody has taken their place. */
    droppedOut: boolean().notNull().default(false),
    rating: text({ enum: RATINGS }),
    note: text().notNull().default(''),
    backup: boolean().notNull().default(false),
  },
  (table) => [
    index('candidates_artist').on(table.artistId, table.recruiterId),
    // Keys that repeat make these small, and counting quick.
    index('candidates_stage').on(table.recruiterId, table.stage, table.projectId),
    index('candidates_project').on(table.projectId, table.stage),
    index('candidates_call').on(table.callId, table.stage),
    index('candidates_activity').on(table.recruiterId, table.activityAt, table.id),
    index('candidates_waiting').on(table.recruiterId, sql`(${hasEnded})`, table.since, table.id),
    index('candidates_call_activity').on(table.callId, table.activityAt, table.id),
    index('candidates_call_waiting').on(table.callId, sql`(${hasEnded})`, table.since, table.id),
    index('candidates_dropouts')
      .on(table.recruiterId)
      .where(sql`dropped_out`),
    index('candidates_backups')
      .on(table.callId)
      .where(sql`backup`),
    check('candidates_stages', oneOf('stage', STAGES)),
    check('candidates_rating', oneOf('rating', RATINGS)),
  ],
);

/** The message that a recruiter last sent with each kind of decision. */
export const wordings = pgTable(
  'wordings',
  {
    recruiterId: recruiterRef(),
    kind: text({ enum: WORDING_KINDS }).notNull(),
    body: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recruiterId, table.kind] })],
);

/** What happened, written by triggers with the change itself. */
export const events = pgTable(
  'events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    kind: text().$type<EventKind>().notNull(),
    recruiterId: recruiterRef(),
    /** With the artist, names the candidate. An event without one is kept for 30 days. */
    callId: key().references(() => calls.id, { onDelete: 'set null' }),
    artistId: key().notNull(),
    /** The application, invite, slot, message or thread. */
    refId: key(),
    detail: jsonb().$type<EventDetail>().notNull().default({}),
    /** Raises no notification, though its kind does. */
    quiet: boolean().notNull().default(false),
    at: instantNow(),
    txid: writingTransaction(),
  },
  (table) => [
    index('events_candidate').on(table.callId, table.artistId),
    index('events_recruiter').on(table.recruiterId),
  ],
);

/** The events that artists should hear of. */
export const artistFeed = pgTable(
  'artist_feed',
  {
    eventId: bigint({ mode: 'number' })
      .primaryKey()
      .references(() => events.id, { onDelete: 'cascade' }),
    /** Given by the first read after the commit, so that a late commit comes later. */
    position: bigint({ mode: 'number' }),
    addedAt: instantNow(),
  },
  (table) => [uniqueIndex('artist_feed_order').on(table.position, table.eventId)],
);

export const artistFeedPositions = pgSequence('artist_feed_positions');
