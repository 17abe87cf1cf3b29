import {
  APPLICATION_STATUSES,
  ATTENDANCES,
  CALL_GENDERS,
  CALL_MODES,
  CALL_STATUSES,
  LANGUAGE_MODES,
  INVITE_STATUSES,
  PROJECT_STATUSES,
  SLOT_STATUSES,
  SLOT_TYPES,
} from '@callboard/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { recruiterRef } from './accounts';
import { categories } from './artists';
import { byTrigger, generatedId, instant, instantNow, key, oneOf, point } from './columns';

export const projects = pgTable(
  'projects',
  {
    id: generatedId(),
    recruiterId: recruiterRef(),
    title: text().notNull(),
    description: text().notNull().default(''),
    status: text({ enum: PROJECT_STATUSES }).notNull().default('draft'),
    /** The status that restoring it brings back. */
    archivedFrom: text({ enum: PROJECT_STATUSES }),
    createdAt: instantNow(),
    updatedAt: instantNow(),
  },
  (table) => [
    index('projects_recruiter').on(table.recruiterId, table.updatedAt),
    check('projects_status', oneOf('status', PROJECT_STATUSES)),
  ],
);

export const projectRef = () =>
  key()
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' });

export const calls = pgTable(
  'calls',
  {
    id: generatedId(),
    projectId: projectRef(),
    recruiterId: recruiterRef(),
    title: text().notNull(),
    categoryId: key()
      .notNull()
      .references(() => categories.id),
    description: text().notNull().default(''),
    gender: text({ enum: CALL_GENDERS }).notNull(),
    ageMin: integer().notNull(),
    ageMax: integer().notNull(),
    languages: text().array().notNull().default([]),
    langMode: text({ enum: LANGUAGE_MODES }).notNull().default('any'),
    skills: text().array().notNull().default([]),
    niceSkills: text().array().notNull().default([]),
    heightMin: integer(),
    heightMax: integer(),
    workStart: date(),
    workEnd: date(),
    listed: boolean().notNull().default(true),
    ...point(),
    city: text().notNull(),
    mode: text({ enum: CALL_MODES }).notNull(),
    payNote: text(),
    deadline: date().notNull(),
    timeZone: text().notNull(),
    closesAt: instant().notNull(),
    openings: integer().notNull(),
    status: text({ enum: CALL_STATUSES }).notNull().default('draft'),
    applicationCount: integer().notNull().default(0),
    createdAt: instantNow(),
  },
  (table) => [
    index('calls_recruiter').on(table.recruiterId, table.createdAt),
    index('calls_project').on(table.projectId),
    index('calls_published')
      .on(table.closesAt)
      .where(sql`status = 'published'`),
    check('calls_status', oneOf('status', CALL_STATUSES)),
    check(
      'calls_age_range',
      sql`status <> 'published' or (0 <= age_min and age_min <= age_max and age_max <= 99)`,
    ),
  ],
);

/** For records that outlive their call. They outlive their artist too, so that is no foreign key. */
const aboutArtistAndCall = () => ({
  id: generatedId(),
  recruiterId: recruiterRef().$default(byTrigger),
  artistId: key().notNull(),
  callId: key().references(() => calls.id, { onDelete: 'set null' }),
  /** Set when the call is deleted. Read `callTitleOf`, so that renaming a call writes one row. */
  keptTitle: text('call_title'),
});

export const applications = pgTable(
  'applications',
  {
    ...aboutArtistAndCall(),
    coverNote: text().notNull().default(''),
    createdAt: instantNow(),
    status: text({ enum: APPLICATION_STATUSES }).notNull().default('new'),
    statusAt: instantNow(),
  },
  (table) => [
    unique('applications_once').on(table.callId, table.artistId),
    index('applications_recruiter').on(table.recruiterId, table.createdAt, table.id),
    index('applications_by_status').on(table.recruiterId, table.status, table.createdAt, table.id),
    // Narrow indexes whose keys repeat are a fraction of the size, which makes counting quick.
    index('applications_tally').on(table.recruiterId, table.status),
    index('applications_call_tally').on(table.callId, table.recruiterId, table.status),
    index('applications_new')
      .on(table.recruiterId, table.callId, table.createdAt)
      .where(sql`status = 'new'`),
    index('applications_artist').on(table.artistId),
    check('applications_status', oneOf('status', APPLICATION_STATUSES)),
  ],
);

export const shortlistEntries = pgTable(
  'shortlist_entries',
  {
    id: generatedId(),
    recruiterId: recruiterRef(),
    projectId: projectRef(),
    artistId: key().notNull(),
    note: text().notNull().default(''),
    addedAt: instantNow(),
    /** The application whose shortlisting made this entry, so that undoing it can remove it. */
    madeByApplicationId: key(),
  },
  (table) => [
    unique('shortlist_once').on(table.projectId, table.artistId),
    index('shortlist_artist').on(table.artistId, table.recruiterId),
    index('shortlist_recruiter').on(table.recruiterId, table.addedAt),
  ],
);

export const shortlistCalls = pgTable(
  'shortlist_calls',
  {
    entryId: key()
      .notNull()
      .references(() => shortlistEntries.id, { onDelete: 'cascade' }),
    callId: key()
      .notNull()
      .references(() => calls.id, { onDelete: 'cascade' }),
    recruiterId: key().notNull().$default(byTrigger),
    artistId: key().notNull().$default(byTrigger),
    linkedAt: instantNow(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.callId] }),
    index('shortlist_calls_candidate').on(table.callId, table.artistId),
  ],
);

export const slots = pgTable(
  'slots',
  {
    ...aboutArtistAndCall(),
    type: text({ enum: SLOT_TYPES }).notNull(),
    start: instant().notNull(),
    durationMin: integer().notNull(),
    place: text(),
    videoLink: text(),
    instructions: text(),
    notes: text(),
    /** What the recruiter marked on the day. `status` is kept, so that the mark can be cleared. */
    attendance: text({ enum: ATTENDANCES }),
    status: text({ enum: SLOT_STATUSES }).notNull().default('proposed'),
    /** From the first confirmation on, the artist is told of each change. */
    wasConfirmed: boolean().notNull().default(false),
    /** After a move, a confirmation must name the time. */
    wasMoved: boolean().notNull().default(false),
    /** Its start passed with no answer. */
    missed: boolean().notNull().default(false),
    /** Declined, and not yet moved, replaced or cancelled. */
    awaitsNewTime: boolean().notNull().default(false),
    /** Cancelled because the artist withdrew or declined, which needs no message to them. */
    releasedByArtist: boolean().notNull().default(false),
    createdAt: instantNow(),
    updatedAt: instantNow(),
  },
  (table) => [
    index('slots_recruiter').on(table.recruiterId, table.start),
    index('slots_call').on(table.callId, table.artistId),
    index('slots_artist').on(table.artistId),
    index('slots_confirmed')
      .on(table.start)
      .where(sql`status = 'confirmed'`),
    index('slots_unanswered')
      .on(table.start)
      .where(sql`status = 'proposed' and not missed`),
    index('slots_awaiting')
      .on(table.recruiterId)
      .where(sql`awaits_new_time`),
    check('slots_duration', sql`duration_min between 15 and 240`),
    check('slots_attendance', oneOf('attendance', ATTENDANCES)),
    check('slots_status', oneOf('status', SLOT_STATUSES)),
  ],
);

export const invites = pgTable(
  'invites',
  {
    ...aboutArtistAndCall(),
    message: text().notNull().default(''),
    slotId: key().references(() => slots.id, { onDelete: 'set null' }),
    status: text({ enum: INVITE_STATUSES }).notNull().default('sent'),
    sentAt: instantNow(),
    /** Kept by a trigger: 14 days after sending, or when the call closes if that is sooner. */
    expiresAt: instantNow(),
    respondedAt: instant(),
  },
  (table) => [
    uniqueIndex('invites_one_open')
      .on(table.callId, table.artistId)
      .where(sql`status in ('sent', 'accepted')`),
    index('invites_recruiter').on(table.recruiterId, table.sentAt),
    index('invites_call').on(table.callId, table.artistId),
    index('invites_artist').on(table.artistId),
    index('invites_slot').on(table.slotId),
    index('invites_unanswered')
      .on(table.expiresAt)
      .where(sql`status = 'sent'`),
    check('invites_status', oneOf('status', INVITE_STATUSES)),
  ],
);
