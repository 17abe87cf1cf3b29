import type { Annotation, AnnotationChange } from '@callboard/contract';
import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import type { Db } from '../db/database';
import { artistNotes, artists } from '../db/schema';
import { notFound } from '../http/errors';
import { changeTags, holdVisible } from './tags';

const gone = () => notFound('Profile no longer available');

/** In a query of `artists`: this recruiter's tags for each, or null. */
export const tagsOfArtist = (recruiterId: string | Placeholder) =>
  sql<string[] | null>`(select json_agg(name order by folded) from artist_tags
    where artist_id = artists.id and recruiter_id = ${recruiterId})`;

export async function readAnnotation(db: Db, recruiterId: string, id: string): Promise<Annotation> {
  const [found] = await db
    .select({ tags: tagsOfArtist(recruiterId), note: artistNotes.note })
    .from(artists)
    .leftJoin(
      artistNotes,
      and(eq(artistNotes.artistId, id), eq(artistNotes.recruiterId, recruiterId)),
    )
    .where(and(eq(artists.id, id), eq(artists.visible, true)));
  if (!found) throw gone();
  return { tags: found.tags ?? [], note: found.note ?? '' };
}

export function changeAnnotation(
  db: Db,
  recruiterId: string,
  artistId: string,
  { note, ...tags }: AnnotationChange,
) {
  return db.transaction(async (tx) => {
    const artistIds = await holdVisible(tx, [artistId]);
    if (artistIds.length === 0) throw gone();
    await changeTags(tx, recruiterId, { artistIds, ...tags });
    if (note) {
      const target = [artistNotes.recruiterId, artistNotes.artistId];
      await tx
        .insert(artistNotes)
        .values({ recruiterId, artistId, note })
        .onConflictDoUpdate({ target, set: { note } });
    } else if (note === '') {
      await tx
        .delete(artistNotes)
        .where(and(eq(artistNotes.recruiterId, recruiterId), eq(artistNotes.artistId, artistId)));
    }
    return readAnnotation(tx, recruiterId, artistId);
  });
}
