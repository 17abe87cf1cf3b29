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

type CardRow = SelectResultFields<typeof CARD_COLUMNS>;

const CARD_JSON = sql.join(
  Object.entries(CARD_COLUMNS).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`),
  sql`, `,
);

/** One JSON value takes the driver a fraction of the time that rows of arrays do. */
const prepareCardQuery = (db: Db) =>
  db
    .select({ rows: sql<CardRow[] | null>`json_agg(json_build_object(${CARD_JSON}))` })
    .from(artists)
    .where(and(sql`${artists.id} = any(${sql.placeholder('ids')})`, sql`${artists.visible}`))
    .prepare('artist_cards');

const cardQueries = new WeakMap<Db, ReturnType<typeof prepareCardQuery>>();

async function readRows(db: Db, ids: readonly string[]) {
  const query = cardQueries.get(db) ?? prepareCardQuery(db);
  cardQueries.set(db, query);
  const rows = ids.length > 0 ? (await query.execute({ ids }))[0].rows : null;
  for (const row of rows ?? []) row.lastActiveAt = toInstant(row.lastActiveAt);
  return new Map(rows?.map((row) => [row.id, row]));
}

export function toCard(reader: Reader, site: Site, row: CardRow, origin?: Geo | null): ArtistCard {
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
    distanceKm: origin
      ? distanceKm(origin, coarsePoint(row, reader.settings.artistPointDecimals))
      : null,
  };
}

/** The cards of these artists, in the order given, without those who are hidden or deleted. */
export async function readCards(
  reader: Reader,
  site: Site,
  ids: readonly string[],
  origin?: Geo | null,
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
