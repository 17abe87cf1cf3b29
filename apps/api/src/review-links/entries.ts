import { and, eq, sql } from 'drizzle-orm';
import { artists, reviewEntries } from '../db/schema';

/** Joins a link's entries to their artists, and so leaves out whoever is hidden. */
export const shownOn = (linkId: string) =>
  and(
    eq(reviewEntries.linkId, linkId),
    eq(artists.id, reviewEntries.artistId),
    sql`${artists.visible}`,
  );
