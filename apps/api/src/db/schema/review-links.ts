import { RATINGS } from '@callboard/contract';
import { check, index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { recruiterRef } from './accounts';
import { candidates } from './candidates';
import { generatedId, instant, instantNow, key, oneOf } from './columns';

const candidateRef = () =>
  key()
    .notNull()
    .references(() => candidates.id, { onDelete: 'cascade' });

export const reviewLinks = pgTable(
  'review_links',
  {
    id: generatedId(),
    recruiterId: recruiterRef(),
    title: text().notNull(),
    /** Kept as it is, so that the recruiter can copy the link again. */
    token: key().notNull().unique(),
    createdAt: instantNow(),
    expiresAt: instant().notNull(),
    openedAt: instant(),
    revokedAt: instant(),
  },
  (table) => [index('review_links_recruiter').on(table.recruiterId, table.createdAt)],
);

/** A candidate on a link. Reviewers know them by this id, which names no artist or call. */
export const reviewEntries = pgTable(
  'review_entries',
  {
    id: generatedId(),
    linkId: key()
      .notNull()
      .references(() => reviewLinks.id, { onDelete: 'cascade' }),
    candidateId: candidateRef(),
    artistId: key().notNull(),
    position: integer().notNull(),
  },
  (table) => [
    uniqueIndex('review_entries_link').on(table.linkId, table.candidateId),
    index('review_entries_candidate').on(table.candidateId),
    index('review_entries_artist').on(table.artistId),
  ],
);

/** One for each reviewer and candidate, through whichever link it came last. */
export const votes = pgTable(
  'votes',
  {
    recruiterId: recruiterRef(),
    candidateId: candidateRef(),
    entryId: key()
      .notNull()
      .references(() => reviewEntries.id, { onDelete: 'cascade' }),
    /** What two spellings of the name have in common. */
    reviewerKey: key().notNull(),
    reviewer: text().notNull(),
    vote: text({ enum: RATINGS }).notNull(),
    comment: text().notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.candidateId, table.reviewerKey] }),
    index('votes_recruiter').on(table.recruiterId),
    index('votes_entry').on(table.entryId),
    check('votes_vote', oneOf('vote', RATINGS)),
  ],
);
