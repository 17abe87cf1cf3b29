import { and, eq, gt, sql } from 'drizzle-orm';
import { queryRows, type Db } from '../db/database';
import { media } from '../db/schema';
import { isKind, type MediaKind } from './formats';

export const isAmong = (paths: string[]) => sql`${media.path} = any(${sql.param(paths)}::text[])`;

/** Which of these paths the uploader stored. They cannot be deleted until the transaction ends. */
export async function holdUploads(tx: Db, uploader: string, paths: string[]) {
  const held = await tx
    .select({ path: media.path })
    .from(media)
    .where(and(isAmong(paths), eq(media.uploader, uploader)))
    .for('key share');
  return new Set(held.map(({ path }) => path));
}

/** `holdUploads`, for files that must all be the uploader's and of one kind. */
export async function holdsUploadsOf(tx: Db, uploader: string, kind: MediaKind, paths: string[]) {
  const held = await holdUploads(tx, uploader, paths);
  return paths.every((path) => held.has(path) && isKind(path, kind));
}

/** What was found out about each of these videos when it was stored. */
export async function describeVideos(db: Db, paths: string[]) {
  const { path, durationSec, hasPoster } = media;
  const found =
    paths.length > 0
      ? await db.select({ path, durationSec, hasPoster }).from(media).where(isAmong(paths))
      : [];
  return new Map(found.map((video) => [video.path, video]));
}

export const countUnusedUploads = (db: Db, uploader: string) =>
  db.$count(media, and(eq(media.uploader, uploader), gt(media.deleteAfter, sql`app_now()`)));

/** Through an artist, a file is served while they are visible. Otherwise any live use will do. */
export async function mayServe(db: Db, path: string, artistId?: string) {
  const ofVisibleArtist = sql`select from media_uses join artists on artists.id = holder_id
    where path = ${path} and kind = 'artist' and visible`;
  const condition =
    artistId === undefined
      ? sql`exists (select from media where path = ${path} and delete_after > app_now())
          or exists (select from media_uses where path = ${path} and kind = 'logo')
          or exists (${ofVisibleArtist})`
      : sql`exists (${ofVisibleArtist} and holder_id = ${artistId})`;
  const [{ allowed }] = await queryRows<{ allowed: boolean }>(
    db,
    sql`select ${condition} as allowed`,
  );
  return allowed;
}
