import { COMPANY_TYPES, SIGN_OUT_REASONS, type NotifyPrefs } from '@callboard/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { generatedId, instant, instantNow, key, oneOf, point } from './columns';

export const recruiters = pgTable('recruiters', {
  id: generatedId(),
  authUid: key()
    .notNull()
    .default(sql`gen_random_uuid()::text`),
  /** Deleting the account clears these two, which frees the address. */
  email: text().unique(),
  passwordHash: text(),
  emailConfirmed: boolean().notNull().default(false),
  createdAt: instantNow(),
  pushTokens: text().array().notNull().default([]),
  notifyPrefs: jsonb()
    .$type<NotifyPrefs>()
    .notNull()
    .default({ applications: true, responses: true, messages: true }),
  mailDigest: boolean().notNull().default(true),
  /** In each digest's link. It can only turn the digest off. */
  unsubscribeKey: key()
    .notNull()
    .unique('recruiters_unsubscribe_key')
    .default(sql`gen_random_uuid()::text`),
  /** In the calendar feed's link. It can only read the held slots. */
  calendarToken: key().unique('recruiters_calendar_token'),
  status: text({ enum: ['active', 'deleted'] })
    .notNull()
    .default('active'),
  deletedAt: instant(),
});

/** The owner of a record. Erasing the recruiter erases the record. */
export const recruiterRef = () =>
  key()
    .notNull()
    .references(() => recruiters.id, { onDelete: 'cascade' });

/** A row is always a complete profile. */
export const businessProfiles = pgTable(
  'business_profiles',
  {
    recruiterId: recruiterRef().primaryKey(),
    companyName: text().notNull(),
    roleTitle: text().notNull(),
    companyType: text({ enum: COMPANY_TYPES }).notNull(),
    city: text().notNull(),
    ...point(),
    logoPath: key(),
    website: text(),
    bio: text().notNull().default(''),
  },
  () => [check('business_profiles_company_type', oneOf('company_type', COMPANY_TYPES))],
);

export const sessions = pgTable(
  'sessions',
  { tokenHash: key().primaryKey(), recruiterId: recruiterRef(), createdAt: instantNow() },
  (table) => [index('sessions_recruiter').on(table.recruiterId)],
);

/** Why a token stopped working, for the device that still holds it. */
export const endedSessions = pgTable('ended_sessions', {
  tokenHash: key().primaryKey(),
  reason: text({ enum: SIGN_OUT_REASONS }).notNull(),
  endedAt: instantNow(),
});

/** Hashes of the devices and addresses from which the owner has signed in. */
export const knownClients = pgTable(
  'known_clients',
  { recruiterId: recruiterRef(), mark: key().notNull(), seenAt: instantNow() },
  (table) => [primaryKey({ columns: [table.recruiterId, table.mark] })],
);

const codeTable = (name: string) =>
  pgTable(name, {
    recruiterId: recruiterRef().primaryKey(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
    tries: integer().notNull().default(0),
  });
export type CodeTable = ReturnType<typeof codeTable>;

export const passwordResets = codeTable('password_resets');
export const emailConfirmations = codeTable('email_confirmations');

/** Every artist whom a recruiter has approached. It outlasts the records that did so. */
export const contacts = pgTable(
  'contacts',
  {
    recruiterId: recruiterRef(),
    artistId: key().notNull(),
    /** Null when the first approach took nothing from the quota. */
    countedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.recruiterId, table.artistId] }),
    index('contacts_counted').on(table.recruiterId, table.countedAt),
  ],
);

/** The settings that triggers read, as the server that started last had them. */
export const sharedSettings = pgTable('shared_settings', {
  name: key().primaryKey(),
  value: integer().notNull(),
});

/** Attempts in a window, under a hash of what is counted. */
export const throttles = pgTable('throttles', {
  key: key().primaryKey(),
  attempts: integer().notNull(),
  resetsAt: instant().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    /** A recruiter's id, or `artist-app`. */
    caller: key().notNull(),
    key: key().notNull(),
    requestHash: text().notNull(),
    outcome: jsonb().$type<{ result: unknown }>(),
    createdAt: instantNow(),
  },
  (table) => [primaryKey({ columns: [table.caller, table.key] })],
);
