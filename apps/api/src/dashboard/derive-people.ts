import { coarsePoint, distanceKm } from '@callboard/contract';
import { and, eq, sql } from 'drizzle-orm';
import { findProfile } from '../accounts/profile';
import { maskContacts } from '../artists/mask-contacts';
import type { Core } from '../core';
import { queryRows } from '../db/database';
import { artists, calls, candidates, sortKeys } from '../db/schema';
import { among } from '../records';
import { phraseOf } from '../text/words';
import { insertMany, replaceEntries, unindexed } from './derived-rows';
import { CALL_PLACE } from './pipeline-rows';

const SORT_NAME_CHARACTERS = 100;

/** Makes these artists' sort keys and finder entries anew. */
export async function derivePeople({ db, settings }: Core, recruiterId: string, ids: string[]) {
  const theirs = (table: typeof candidates | typeof sortKeys) =>
    and(unindexed(eq(table.recruiterId, recruiterId)), among(table.artistId, ids));
  const visible = await db
    .select({ id: artists.id, name: artists.stageName, lat: artists.lat, lng: artists.lng })
    .from(artists)
    .where(and(among(artists.id, ids), eq(artists.visible, true)));
  const people = new Map(visible.map((row) => [row.id, { ...row, name: maskContacts(row.name) }]));
  const business = await findProfile(db, recruiterId);
  const roles = await db
    .select({
      candidateId: candidates.id,
      callId: candidates.callId,
      artistId: candidates.artistId,
      place: CALL_PLACE,
    })
    .from(candidates)
    .leftJoin(calls, eq(calls.id, candidates.callId))
    .where(theirs(candidates));

  const pointDecimals = settings.artistPointDecimals;
  const keys = roles.map(({ place, ...role }): typeof sortKeys.$inferInsert => {
    const [artist, origin] = [people.get(role.artistId), place ?? business];
    return {
      ...role,
      recruiterId,
      name: artist && [...phraseOf(artist.name)].slice(0, SORT_NAME_CHARACTERS).join(''),
      distanceKm: artist && origin && distanceKm(origin, coarsePoint(artist, pointDecimals)),
      pointDecimals,
    };
  });
  await db.delete(sortKeys).where(theirs(sortKeys));
  await insertMany(db, sortKeys, keys);

  // A hidden artist keeps an entry without words, which is how their return is noticed.
  const met = await queryRows<{ id: string; at: string }>(
    db,
    sql`select artist_id as id, max(at) as at from encounters
      where ${unindexed(sql`recruiter_id = ${recruiterId}`)} and ${among(sql`artist_id`, ids)} group by artist_id`,
  );
  const entries = met.map((person) => ({ ...person, text: people.get(person.id)?.name ?? '' }));
  await replaceEntries(db, recruiterId, 'person', ids, entries);
}
