import type { Category, SearchParams } from '@callboard/contract';
import { and, eq } from 'drizzle-orm';
import { maskContacts } from '../artists/mask-contacts';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { artists } from '../db/schema';
import { notFound } from '../http/errors';
import { listCategories } from '../reference/categories';
import { taggedArtistIds } from '../annotations/tags';
import { categoriesIn } from './query';

const CATEGORIES_FRESH_MS = 1000;

/** Whom a recruiter has already contacted for a call. */
export type ContactedLookup = (db: Db, recruiterId: string, callId: string) => Promise<string[]>;

/** Operators add categories by SQL, which nothing announces, so an unknown one is looked for. */
function categoryReader(db: Db) {
  let known: Category[] = [];
  let freshUntil = 0;
  return async (wanted?: string) => {
    const ids = known.map(({ id }) => id);
    const isUnknown = categoriesIn(wanted, ids).some((id) => !ids.includes(id));
    if (isUnknown || performance.now() > freshUntil) {
      known = await listCategories(db);
      freshUntil = performance.now() + CATEGORIES_FRESH_MS;
    }
    return known;
  };
}

async function readLiked(db: Db, artistId: string) {
  const { id, stageName, categories, skills, languages, experience } = artists;
  const [liked] = await db
    .select({ id, stageName, categories, skills, languages, experience })
    .from(artists)
    .where(and(eq(id, artistId), eq(artists.visible, true)));
  if (!liked) throw notFound('Profile no longer available');
  return {
    ...liked,
    stageName: maskContacts(liked.stageName),
    skills: liked.skills.map(maskContacts),
  };
}

/** Reads what a search's parameters stand for in the database. */
export function surroundingsReader({ db, now }: Core, contactedArtistIds: ContactedLookup) {
  const readCategories = categoryReader(db);
  return async ({ category, notContactedFor, tag, like }: SearchParams, recruiterId = '') => {
    const [categories, contactedIds, taggedIds, liked] = await Promise.all([
      readCategories(category),
      notContactedFor ? contactedArtistIds(db, recruiterId, notContactedFor) : undefined,
      tag ? taggedArtistIds(db, recruiterId, tag) : undefined,
      like ? readLiked(db, like) : undefined,
    ]);
    const categoryIds = categories.map(({ id }) => id);
    return { categories, categoryIds, contactedIds, taggedIds, liked, now: now() };
  };
}

export type Surroundings = Awaited<ReturnType<ReturnType<typeof surroundingsReader>>>;
