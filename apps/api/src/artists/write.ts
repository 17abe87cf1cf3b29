import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from '../db/database';
import { artists } from '../db/schema';
import { holdUploads } from '../media/access';
import { isKind, type MediaKind } from '../media/formats';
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

function fieldAt<Key extends string>(
  prefix: string,
  holder: { [_ in NoInfer<Key>]?: string | null },
  key: Key,
  kind: MediaKind,
): MediaField[] {
  const path = holder[key];
  return path ? [{ field: prefix + key, kind, path, replace: (to) => (holder[key] = to) }] : [];
}

/** Each place in a profile that names a file. */
export const mediaFields = (artist: ArtistInput): MediaField[] => [
  ...fieldAt('', artist, 'photoPath', 'image'),
  ...(artist.portfolio ?? []).flatMap((photo, place) =>
    fieldAt(`portfolio.${place}.`, photo, 'path', 'image'),
  ),
  ...(artist.reels ?? []).flatMap((reel, place) => [
    ...fieldAt(`reels.${place}.`, reel, 'path', 'reel'),
    ...fieldAt(`reels.${place}.`, reel, 'thumbPath', 'image'),
  ]),
];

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
      if (!isKind(path, kind)) {
        throw new ArtistRefusal(index, field, `Use the path of an uploaded ${kind}.`);
      }
    }
  });
}

/** Finds a category by its id or its name, however it is spaced or capitalised. */
async function categoryFinder(tx: Db) {
  const categories = await listCategories(tx);
  const keyOf = (name: string) => nameKey(name).replaceAll(' ', '');
  const ids = new Map<string, string>();
  for (const { id, name } of categories) ids.set(keyOf(name), id).set(keyOf(id), id);
  for (const { id } of categories) ids.set(id, id);
  return (given: string, index: number) => {
    const id = ids.get(given) ?? ids.get(keyOf(given));
    if (id) return id;
    const known = categories.map((category) => category.id).join(', ');
    throw new ArtistRefusal(index, 'categories', `"${given}" is not one of: ${known}.`);
  };
}

const COLUMNS: Record<string, Column> = getTableColumns(artists);

/** Holds only the fields that were given. */
type Row = Record<string, unknown>;

/**
 * Writes these fields of the rows, which it locks in the order of their ids. A row that would not
 * change is left alone, as is every row that exists unless `updates`.
 */
function upsert(rows: Row[], fields = Object.keys(rows[0]), updates = true) {
  const list = (spell: (column: string, field: string) => string) =>
    sql.raw(fields.map((field) => spell(toSnakeCase(field), field)).join(', '));
  const columns = list((column) => column);
  const incoming = list((column) => `excluded.${column}`);
  return sql`insert into artists (${columns})
        select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
          as given (${list((_, field) => `"${field}" ${COLUMNS[field].getSQLType()}`)})
        order by id
        on conflict (id) do update set (${columns}) = (${incoming})
        where ${updates} and (${list((column) => `artists.${column}`)}) is distinct from (${incoming})`;
}

/** Several statements would each lock in an order of their own, so this one takes every row first. */
function claim(groups: Row[][]) {
  const shared = Object.keys(groups[0][0]).filter((field) => groups.every(([row]) => field in row));
  return upsert(groups.flat(), shared, false);
}

function groupByFields(rows: Iterable<Row>) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const fields = Object.keys(row).join();
    const group = groups.get(fields) ?? [];
    groups.set(fields, group);
    group.push(row);
  }
  return [...groups.values()];
}

/**
 * Adds or updates artists by id, inside the caller's transaction. Absent optional fields keep their
 * values, and of two entries with one id the later updates the earlier. Preparing a batch needs no
 * query, so it can overlap the write of the one before. Either step may throw an ArtistRefusal.
 */
export async function artistWriter(tx: Db, uploader: string, now: Date) {
  const findCategory = await categoryFinder(tx);

  return function prepare(batch: ArtistInput[], { lockInOrder = false } = {}) {
    const rowsById = new Map<string, Row>();
    batch.forEach((artist, index) => {
      if (artist.birthYear > now.getUTCFullYear()) {
        throw new ArtistRefusal(index, 'birthYear', 'This year is in the future.');
      }
      const row = rowsById.get(artist.id) ?? {};
      const given: Row = artist;
      for (const field in given) {
        if (given[field] !== undefined && field !== 'geo') row[field] = given[field];
      }
      row.categories = [...new Set(artist.categories.map((name) => findCategory(name, index)))];
      rowsById.set(artist.id, Object.assign(row, artist.geo));
    });
    const groups = groupByFields(rowsById.values());
    const statements = groups.map((rows) => upsert(rows));
    if (lockInOrder && groups.length > 1) statements.unshift(claim(groups));

    return async function write() {
      await checkMedia(tx, uploader, batch);
      for (const statement of statements) await tx.execute(statement);
    };
  };
}

const SLICE_LENGTH = 256 * 1024;

/** The batch's places in the database's order of ids, in slices that are quick to prepare. */
function* slicesInOrder(batch: ArtistInput[]) {
  const ids = batch.map(({ id }) => Buffer.from(id));
  let [slice, length]: [number[], number] = [[], 0];
  for (const place of [...ids.keys()].sort((a, b) => ids[a].compare(ids[b]))) {
    slice.push(place);
    length += JSON.stringify(batch[place]).length;
    if (length < SLICE_LENGTH) continue;
    yield slice;
    [slice, length] = [[], 0];
  }
  if (slice.length > 0) yield slice;
}

/** Writes one batch, and returns how many artists it held. Two that overlap take turns. */
export async function writeArtists(tx: Db, uploader: string, batch: ArtistInput[], now: Date) {
  const prepare = await artistWriter(tx, uploader, now);
  for (const places of slicesInOrder(batch)) {
    try {
      await prepare(
        places.map((place) => batch[place]),
        { lockInOrder: true },
      )();
    } catch (error) {
      if (!(error instanceof ArtistRefusal)) throw error;
      throw new ArtistRefusal(places[error.index], error.field, error.message);
    }
  }
  return new Set(batch.map(({ id }) => id)).size;
}
