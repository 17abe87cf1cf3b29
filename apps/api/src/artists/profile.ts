import type { ArtistProfile, Geo } from '@callboard/contract';
import { and, eq } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { artists } from '../db/schema';
import { notFound } from '../http/errors';
import { describeVideos } from '../media/access';
import { artistMediaUrl, type ImageSize, type Site } from '../media/urls';
import { CARD_COLUMNS, toCard } from './cards';
import { maskContacts } from './mask-contacts';

const { portfolio, reels, credits } = artists;
export const PROFILE_COLUMNS = { ...CARD_COLUMNS, portfolio, reels, credits };
type ProfileRow = SelectResultFields<typeof PROFILE_COLUMNS>;

/** Looks up these artists' reels at once, and returns a function that shows one artist's work. */
export async function describeWork(db: Db, rows: ProfileRow[]) {
  const withoutThumb = rows.flatMap((row) => row.reels).filter((reel) => !reel.thumbPath);
  const videos = await describeVideos(
    db,
    withoutThumb.map((reel) => reel.path),
  );
  return (row: ProfileRow, url: (path: string, size: ImageSize) => string) => {
    const photoFullUrl = row.photoPath && url(row.photoPath, 'full');
    const posterOf = (path: string) =>
      videos.get(path)?.hasPoster ? url(path, 'poster') : photoFullUrl;
    return {
      photoFullUrl,
      portfolio: row.portfolio.map(({ path, caption }) => ({
        url: url(path, 'full'),
        thumbUrl: url(path, 'card'),
        caption: maskContacts(caption),
      })),
      reels: row.reels.map(({ path, thumbPath, durationSec }) => ({
        url: url(path, 'full'),
        thumbUrl: thumbPath ? url(thumbPath, 'full') : posterOf(path),
        durationSec,
      })),
      credits: row.credits.map(({ title, role, year }) => ({
        title: maskContacts(title),
        role: maskContacts(role),
        year,
      })),
    };
  };
}

export async function readProfile(
  core: Core,
  site: Site,
  id: string,
  origin?: Geo,
): Promise<ArtistProfile> {
  const found = await core.db
    .select(PROFILE_COLUMNS)
    .from(artists)
    .where(and(eq(artists.id, id), eq(artists.visible, true)));
  const row = found.at(0);
  if (!row) throw notFound('Profile no longer available');

  const workOf = await describeWork(core.db, found);
  return {
    ...toCard(core, site, row, origin),
    ...workOf(row, (path, size) => artistMediaUrl(site, id, path, size)),
    birthYear: row.birthYear,
  };
}
