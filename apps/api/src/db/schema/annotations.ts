import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { recruiterRef } from './accounts';
import { key } from './columns';

/** What a recruiter wrote about an artist goes when either of them does. */
const about = () => ({
  recruiterId: recruiterRef(),
  artistId: key().notNull(),
});

export const artistNotes = pgTable(
  'artist_notes',
  { ...about(), note: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.recruiterId, table.artistId] }),
    index('artist_notes_artist').on(table.artistId),
  ],
);

export const artistTags = pgTable(
  'artist_tags',
  /** `folded` is what two spellings of the name have in common. */
  { ...about(), folded: key().notNull(), name: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.recruiterId, table.folded, table.artistId] }),
    index('artist_tags_artist').on(table.artistId, table.recruiterId),
  ],
);
