import { eq } from 'drizzle-orm';
import { PROFILE_COLUMNS } from '../artists/profile';
import { readTakes } from '../casting/requests/takes';
import type { Db } from '../db/database';
import { artists, reviewEntries } from '../db/schema';
import { digest } from '../http/digest';
import { fileName, IMAGE_SIZES, type ImageSize } from '../media/urls';
import { shownOn } from './entries';

/** A stored file's own name also opens it at `/media`, which would outlive the link. */
export const aliasOf = (entryId: string, path: string, size: ImageSize) =>
  `${entryId}.${digest(entryId + fileName(path, size)).slice(0, 11)}`;

/** The stored name behind an alias, while the link still shows that file. */
export async function resolveAlias(db: Db, linkId: string, alias: string) {
  const [entryId] = alias.split('.');
  const { photoPath, portfolio, reels } = PROFILE_COLUMNS;
  const [shown] = await db
    .select({ candidateId: reviewEntries.candidateId, photoPath, portfolio, reels })
    .from(reviewEntries)
    .innerJoin(artists, shownOn(linkId))
    .where(eq(reviewEntries.id, entryId));
  if (!shown) return undefined;

  const findAmong = (paths: (string | null | undefined)[]) =>
    paths
      .flatMap((path) => (path ? IMAGE_SIZES.map((size) => ({ path, size })) : []))
      .filter(({ path, size }) => aliasOf(entryId, path, size) === alias)
      .map(({ path, size }) => fileName(path, size))
      .at(0);
  const onProfile = findAmong([
    shown.photoPath,
    ...shown.portfolio.map(({ path }) => path),
    ...shown.reels.flatMap(({ path, thumbPath }) => [path, thumbPath]),
  ]);
  if (onProfile) return onProfile;
  const takes = (await readTakes(db, [shown.candidateId])).get(shown.candidateId) ?? [];
  return findAmong(takes.map(({ path }) => path));
}
