import type { ArtistProfile, Geo } from '@callboard/contract';
import { and, eq } from 'drizzle-orm';
import type { Core } from '../core';
import { artists } from '../db/schema';
import { notFound } from '../http/errors';
import { describeVideos } from '../media/access';
import { artistMediaUrl, type ImageSize, type Site } from '../media/urls';
import { CARD_COLUMNS, toCard } from './cards';
import { maskContacts } from './mask-contacts';

export async function readProfile(
  core: Core,
  site: Site,
  id: string,
  origin?: Geo,
): Promise<ArtistProfile> {
  const { portfolio, reels, credits } = artists;
  const found = await core.db
    .select({ ...CARD_COLUMNS, portfolio, reels, credits })
    .from(artists)
    .where(and(eq(artists.id, id), eq(artists.visible, true)));
  const row = found.at(0);
  if (!row) throw notFound('Profile no longer available');

  const url = (path: string, size: ImageSize) => artistMediaUrl(site, id, path, size);
  const photoFullUrl = row.photoPath && url(row.photoPath, 'full');
  const withoutThumb = row.reels.flatMap((reel) => (reel.thumbPath ? [] : reel.path));
  const videos = await describeVideos(core.db, withoutThumb);
  const posterOf = (path: string) =>
    videos.get(path)?.hasPoster ? url(path, 'poster') : photoFullUrl;
  return {
    ...toCard(core, site, row, origin),
    birthYear: row.birthYear,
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
}
