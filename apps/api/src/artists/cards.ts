import { coarsePoint, distanceKm, type ArtistCard, type Geo } from '@callboard/contract';
import { and, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { artists } from '../db/schema';
import { toInstant } from '../db/schema/columns';
import { artistMediaUrl, type Site } from '../media/urls';
import { maskContacts } from './mask-contacts';

type Reader = Pick<Core, 'db' | 'settings' | 'now'>;

export const CARD_COLUMNS = {
  id: artists.id,
  stageName: artists.stageName,
  categories: artists.categories,
  gender: artists.gender,
  birthYear: artists.birthYear,
  heightCm: artists.heightCm,
  languages: artists.languages,
  skills: artists.skills,
  experience: artists.experience,
  city: artists.city,
  lat: artists.lat,
  lng: artists.lng,
  photoPath: artists.photoPath,
  hasReel: sql<boolean>`${artists.reels} <> '[]'`,
  lastActiveAt: artists.lastActiveAt,
};

export type CardRow = SelectResultFields<typeof CARD_COLUMNS>;

export const CARD_JSON = sql.join(
  Object.entries(CARD_COLUMNS).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`),
  sql`, `,
);

export const visibleAmongIds = and(
  sql`${artists.id} = any(${sql.placeholder('ids')})`,
  sql`${artists.visible}`,
);

/** One JSON value takes the driver a fraction of the time that rows of arrays do. */
const prepareCardQuery = (db: Db) =>
  db
    .select({ rows: sql<CardRow[] | null>`json_agg(json_build_object(${CARD_JSON}))` })
    .from(artists)
    .where(visibleAmongIds)
    .prepare('artist_cards');

const cardQueries = new WeakMap<Db, ReturnType<typeof prepareCardQuery>>();

async function readRows(db: Db, ids: readonly string[]) {
  const query = cardQueries.get(db) ?? prepareCardQuery(db);
  cardQueries.set(db, query);
  return byId(ids.length > 0 ? (await query.execute({ ids }))[0].rows : null);
}

/** Takes rows that were read through `CARD_JSON`. */
export function byId<Row extends CardRow>(rows: Row[] | null) {
  for (const row of rows ?? []) row.lastActiveAt = toInstant(row.lastActiveAt);
  return new Map(rows?.map((row) => [row.id, row]));
}

/** With several points, distance is from the nearest. */
type Origin = Geo | Geo[] | null;

export function toCard(reader: Reader, site: Site, row: CardRow, origin?: Origin): ArtistCard {
  const point = coarsePoint(row, reader.settings.artistPointDecimals);
  const distances = [origin ?? []].flat().map((from) => distanceKm(from, point));
  return {
    id: row.id,
    stageName: maskContacts(row.stageName),
    categories: row.categories,
    gender: row.gender,
    age: reader.now().getUTCFullYear() - row.birthYear,
    heightCm: row.heightCm,
    languages: row.languages,
    skills: row.skills.map(maskContacts),
    experience: row.experience,
    city: maskContacts(row.city),
    photoUrl: row.photoPath && artistMediaUrl(site, row.id, row.photoPath, 'card'),
    hasReel: row.hasReel,
    lastActiveAt: row.lastActiveAt,
    distanceKm: distances.length > 0 ? Math.min(...distances) : null,
  };
}

/** The cards of these artists, in the order given, without those who are hidden or deleted. */
export async function readCards(
  reader: Reader,
  site: Site,
  ids: readonly string[],
  origin?: Origin,
): Promise<ArtistCard[]> {
  const found = await readRows(reader.db, ids);
  return ids.flatMap((id) => found.get(id) ?? []).map((row) => toCard(reader, site, row, origin));
}

/** Adds each record's `artist`, which is null once they are hidden or deleted. */
export async function withArtists<Row extends { artistId: string | null }>(
  reader: Reader,
  site: Site,
  records: readonly Row[],
  originOf?: (record: Row) => Geo | null | undefined,
): Promise<(Row & { artist: ArtistCard | null })[]> {
  const found = await readRows(
    reader.db,
    records.flatMap(({ artistId }) => artistId ?? []),
  );
  return records.map((record) => {
    const row = found.get(record.artistId ?? '');
    return { ...record, artist: row ? toCard(reader, site, row, originOf?.(record)) : null };
  });
}
