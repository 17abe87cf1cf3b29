import type { Credit, Geo } from '@callboard/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { tagsOfArtist } from '../annotations/annotation';
import { byId, CARD_JSON, visibleAmongIds, type CardRow } from '../artists/cards';
import type { Db } from '../db/database';
import { artists, businessProfiles } from '../db/schema';

const recruiter = sql.placeholder('recruiterId');

/** All that a page needs from the database comes in one round trip, which is most of its time. */
const preparePageQuery = (db: Db) =>
  db
    .select({
      rows: sql<(CardRow & { tags: string[] | null })[] | null>`
        json_agg(json_build_object(${CARD_JSON}, 'tags', ${tagsOfArtist(recruiter)}))`,
      business: sql<Geo | null>`(select json_build_object('lat', lat, 'lng', lng)
        from business_profiles where recruiter_id = ${recruiter})`,
      hasTags: sql<boolean>`exists (select from artist_tags where recruiter_id = ${recruiter})`,
    })
    .from(artists)
    .where(visibleAmongIds)
    .prepare('search_page');

const pageQueries = new WeakMap<Db, ReturnType<typeof preparePageQuery>>();

export async function readPage(db: Db, recruiterId: string, ids: string[]) {
  const query = pageQueries.get(db) ?? preparePageQuery(db);
  pageQueries.set(db, query);
  const [{ rows, ...rest }] = await query.execute({ ids, recruiterId });
  return { ...rest, rows: byId(rows) };
}

export async function readBusinessPoint(db: Db, recruiterId: string): Promise<Geo | null> {
  const [point] = await db
    .select({ lat: businessProfiles.lat, lng: businessProfiles.lng })
    .from(businessProfiles)
    .where(eq(businessProfiles.recruiterId, recruiterId));
  return point ?? null;
}

export async function readCredits(db: Db, ids: string[]): Promise<Map<string, Credit[]>> {
  const rows = await db
    .select({ id: artists.id, credits: artists.credits })
    .from(artists)
    .where(inArray(artists.id, ids));
  return new Map(rows.map(({ id, credits }) => [id, credits]));
}

/** Those of these artists who have hidden or been deleted. */
export async function goneAmong(db: Db, ids: string[]) {
  const [{ visible }] = await db
    .select({ visible: sql<string[] | null>`json_agg(${artists.id})` })
    .from(artists)
    .where(and(sql`${artists.id} = any(${sql.param(ids)})`, eq(artists.visible, true)));
  const present = new Set(visible);
  return [...new Set(ids)].filter((id) => !present.has(id));
}
