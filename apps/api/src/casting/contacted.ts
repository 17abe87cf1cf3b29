import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../db/database';

/**
 * Everyone whom the recruiter has invited, asked or scheduled for a call, whatever came of it. A message
 * belongs to no call, so it counts for all of them.
 */
export async function contactedArtistIds(db: Db, recruiterId: string, callId: string) {
  const forCall = sql`call_id = ${callId} and recruiter_id = ${recruiterId}`;
  const [{ ids }] = await queryRows<{ ids: string[] }>(
    db,
    sql`select to_json(array(
      select artist_id from invites where ${forCall}
      union select artist_id from requests where ${forCall}
      union select artist_id from slots where ${forCall}
      union select artist_id from threads where recruiter_id = ${recruiterId} and (
        select true from messages where thread_id = threads.id and sender_role = 'recruiter' and notice is null limit 1)
    )) as ids`,
  );
  return ids;
}
