import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, key } from './columns';

/** One row a stored image, video or document. It is written before its files and deleted after them. */
export const media = pgTable(
  'media',
  {
    path: key().primaryKey(),
    /** A recruiter's id, `artist-app` or `import`. Null while the files are being deleted. */
    uploader: key(),
    /** When to delete the file if nothing uses it then. Null while it is known to be in use. */
    deleteAfter: instant(),
    /** A video's measured length. */
    durationSec: integer(),
    hasPoster: boolean().notNull().default(false),
  },
  (table) => [
    index('media_delete_after').on(table.deleteAfter).where(isNotNull(table.deleteAfter)),
  ],
);

/** Kept by triggers on artists, business profiles and requests. */
export const mediaUses = pgTable(
  'media_uses',
  {
    kind: text({ enum: ['artist', 'logo', 'request'] }).notNull(),
    /** The artist's, the recruiter's or the request's id. */
    holderId: key().notNull(),
    path: key()
      .notNull()
      .references(() => media.path),
  },
  (table) => [
    primaryKey({ columns: [table.holderId, table.kind, table.path] }),
    index('media_uses_path').on(table.path),
  ],
);
