import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { invites, slots } from '../db/schema';

/** Everyone whom the recruiter has invited or scheduled for a call, whatever came of it. */
export async function contactedArtistIds(db: Db, recruiterId: string, callId: string) {
  const artistsIn = (table: typeof invites | typeof slots) =>
    db
      .select({ artistId: table.artistId })
      .from(table)
      .where(and(eq(table.callId, callId), eq(table.recruiterId, recruiterId)));
  const rows = await artistsIn(invites).union(artistsIn(slots));
  return rows.map((row) => row.artistId);
}
