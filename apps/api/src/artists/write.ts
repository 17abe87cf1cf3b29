import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from '../db/database';
import { artists } from '../db/schema';
import { holdUploads } from '../media/access';
import { STORED_EXTENSION, type MediaKind } from '../media/formats';
import { listCategories } from '../reference/categories';
import { nameKey } from '../reference/name-key';
import type { ArtistInput } from './input';

/** Names the artist, by their place in the batch, and the field that cannot be stored. */
export class ArtistRefusal extends Error {
  constructor(
    readonly index: number,
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

export interface MediaField {
  field: string;
  kind: MediaKind;
  path: string;
  replace: (path: string) => void;
}

/** Each place in a profile that names a file. */
export function mediaFields(artist: ArtistInput): MediaField[] {
  const fields: MediaField[] = [];
  function add<Key extends string>(
    prefix: string,
    holder: { [_ in NoInfer<Key>]?: string | null },
    key: Key,
    kind: MediaKind,
  ) {
    const path = holder[key];
    if (path) fields.push({ field: prefix + key, kind, path, replace: (to) => (holder[key] = to) });
  }
  add('', artist, 'photoPath', 'image');
  artist.portfolio?.forEach((photo, place) => add(`portfolio.${place}.`, photo, 'path', 'image'));
  artist.reels?.forEach((reel, place) => {
    add(`reels.${place}.`, reel, 'path', 'reel');
    add(`reels.${place}.`, reel, 'thumbPath', 'image');
  });
  return fields;
}

async function checkMedia(tx: Db, uploader: string, batch: ArtistInput[]) {
  const named = batch.map(mediaFields);
  const paths = new Set(named.flat().map(({ path }) => path));
  if (paths.size === 0) return;
  const uploaded = await holdUploads(tx, uploader, [...paths]);
  named.forEach((fields, index) => {
    for (const { field, kind, path } of fields) {
      if (!uploaded.has(path)) {
        throw new ArtistRefusal(index, field, 'Upload this file first, and use the path you get.');
      }
      if (!path.endsWith(STORED_EXTENSION[kind])) {
        throw new ArtistRefusal(index, field, `Use the path of an uploaded ${kind}.`);
      }
    }
  });
}

/** Finds a category by its id or its name, in any case. */
async function categoryFinder(tx: Db) {
  const categories = await listCategories(tx);
  const ids = new Map<string, string>();
  for (const { id, name } of categories) ids.set(nameKey(name), id).set(nameKey(id), id);
  for (const { id } of categories) ids.set(id, id);
  return (given: string, index: number) => {
    const id = ids.get(given) ?? ids.get(nameKey(given));
    if (id) return id;
    const known = categories.map((category) => category.id).join(', ');
    throw new ArtistRefusal(index, 'categories', `"${given}" is not one of: ${known}.`);
  };
}

const COLUMNS: Record<string, Column> = getTableColumns(artists);

/** Holds only the fields that were given. */
type Row = Record<string, unknown>;

/** Writes rows that all have the same fields. A row that would not change is left alone. */
function upsert(tx: Db, rows: Row[]) {
  const fields = Object.keys(rows[0]);
  const list = (spell: (column: string, field: string) => string) =>
    sql.raw(fields.map((field) => spell(toSnakeCase(field), field)).join(', '));
  const columns = list((column) => column);
  const incoming = list((column) => `excluded.${column}`);
  return tx.execute(
    sql`insert into artists (${columns})
        select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
          as given (${list((_, field) => `"${field}" ${COLUMNS[field].getSQLType()}`)})
        order by id
        on conflict (id) do update set (${columns}) = (${incoming})
        where (${list((column) => `artists.${column}`)}) is distinct from (${incoming})`,
  );
}

/**
 * Adds or updates artists by id, inside the caller's transaction. Absent optional fields keep their
 * values, and of two entries with one id the later updates the earlier. Throws an ArtistRefusal.
 */
export async function writeArtists(tx: Db, uploader: string, batch: ArtistInput[], now: Date) {
  const findCategory = await categoryFinder(tx);
  await checkMedia(tx, uploader, batch);

  const rowsById = new Map<string, Row>();
  batch.forEach((artist, index) => {
    if (artist.birthYear > now.getUTCFullYear()) {
      throw new ArtistRefusal(index, 'birthYear', 'This year is in the future.');
    }
    const row = rowsById.get(artist.id) ?? {};
    for (const [field, value] of Object.entries(artist)) {
      if (value !== undefined && field !== 'geo') row[field] = value;
    }
    row.categories = [...new Set(artist.categories.map((given) => findCategory(given, index)))];
    rowsById.set(artist.id, Object.assign(row, artist.geo));
  });

  const byFields = new Map<string, Row[]>();
  for (const row of rowsById.values()) {
    const fields = Object.keys(row).join();
    if (!byFields.get(fields)?.push(row)) byFields.set(fields, [row]);
  }
  for (const rows of byFields.values()) await upsert(tx, rows);
  return rowsById.size;
}
