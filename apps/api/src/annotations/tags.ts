import { MAX_TAGS_PER_ARTIST, type BulkTagging, type PageQuery } from '@callboard/contract';
import { and, count, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { artists, artistTags, recruiters } from '../db/schema';
import { invalid } from '../http/errors';
import { offsetOf } from '../http/routes';
import { fold } from '../text/words';

const TAGS_COUNTED = 100;
/** A search looks a tag's artists up in one go, so their number bounds how long it takes. */
const MAX_TAGGINGS = 50_000;

const foldedName = (name: string) => fold(name).replace(/\s+/g, ' ') || name;
const ownedBy = (recruiterId: string) => eq(artistTags.recruiterId, recruiterId);
const tagName = sql<string>`min(${artistTags.name})`;

export async function taggedArtistIds(db: Db, recruiterId: string, name: string) {
  const [{ ids }] = await db
    .select({ ids: sql<string[] | null>`json_agg(${artistTags.artistId})` })
    .from(artistTags)
    .where(and(ownedBy(recruiterId), eq(artistTags.folded, foldedName(name))));
  return ids ?? [];
}

/** The most used tags, each with its artists. */
export async function artistIdsByTag(db: Db, recruiterId: string) {
  const tags = await db
    .select({ name: tagName, ids: sql<string[]>`json_agg(${artistTags.artistId})` })
    .from(artistTags)
    .where(ownedBy(recruiterId))
    .groupBy(artistTags.folded)
    .orderBy(desc(count()), artistTags.folded)
    .limit(TAGS_COUNTED);
  return new Map(tags.map(({ name, ids }) => [name, ids]));
}

export async function listTags(db: Db, recruiterId: string, query: PageQuery) {
  const tags = await db
    .select({ value: tagName, count: count() })
    .from(artistTags)
    .innerJoin(artists, and(eq(artists.id, artistTags.artistId), eq(artists.visible, true)))
    .where(ownedBy(recruiterId))
    .groupBy(artistTags.folded)
    .orderBy(desc(count()), artistTags.folded);
  return {
    ...query,
    items: tags.slice(offsetOf(query)).slice(0, query.pageSize),
    total: tags.length,
  };
}

/** The visible among these artists, who then cannot be deleted until the transaction ends. */
export async function holdVisible(tx: Db, artistIds: string[]) {
  const found = await tx
    .select({ id: artists.id })
    .from(artists)
    .where(and(inArray(artists.id, artistIds), eq(artists.visible, true)))
    .orderBy(artists.id)
    .for('key share');
  return found.map(({ id }) => id);
}

/** Call inside a transaction, with artists who are held. A tag keeps its first spelling. */
export async function changeTags(tx: Db, recruiterId: string, change: BulkTagging) {
  const { artistIds, addTags = [], removeTags = [] } = change;
  const theirs = and(ownedBy(recruiterId), inArray(artistTags.artistId, artistIds));
  if (removeTags.length > 0) {
    await tx
      .delete(artistTags)
      .where(and(theirs, inArray(artistTags.folded, removeTags.map(foldedName))));
  }
  if (addTags.length === 0 || artistIds.length === 0) return;

  // Two devices take turns here, so they cannot pass the limit or coin two spellings together.
  await tx
    .select({ id: recruiters.id })
    .from(recruiters)
    .where(eq(recruiters.id, recruiterId))
    .for('no key update');
  const names = new Map(addTags.toReversed().map((name) => [foldedName(name), name]));
  const known = await tx
    .selectDistinctOn([artistTags.folded], { folded: artistTags.folded, name: artistTags.name })
    .from(artistTags)
    .where(and(ownedBy(recruiterId), inArray(artistTags.folded, [...names.keys()])));
  for (const { folded, name } of known) names.set(folded, name);
  const rows = artistIds.flatMap((artistId) =>
    Array.from(names, ([folded, name]) => ({ recruiterId, artistId, folded, name })),
  );
  await tx.insert(artistTags).values(rows).onConflictDoNothing();

  const overfull = await tx
    .select({ id: artistTags.artistId })
    .from(artistTags)
    .where(theirs)
    .groupBy(artistTags.artistId)
    .having(gt(count(), MAX_TAGS_PER_ARTIST));
  if (overfull.length > 0) {
    throw invalid({ addTags: `An artist can have ${MAX_TAGS_PER_ARTIST} tags. Remove one first.` });
  }
  if ((await tx.$count(artistTags, ownedBy(recruiterId))) > MAX_TAGGINGS) {
    const most = MAX_TAGGINGS.toLocaleString('en');
    throw invalid({ addTags: `You can give ${most} tags in all. Remove some first.` });
  }
}
