import type { SearchParams } from '@callboard/contract';
import type { Core } from '../core';
import type { Db } from '../db/database';
import { listCategories } from '../reference/categories';
import { startLiveIndex } from './index/live-index';
import { match } from './match';
import { readQuery } from './query';
import { vocabularyOf } from './vocabulary';

export type { Vocabulary } from './vocabulary';

const CATEGORIES_FRESH_MS = 1000;

/** Operators add categories by SQL, which nothing announces, so an unknown one is looked for. */
function categoryReader({ db }: Core) {
  let known: Awaited<ReturnType<typeof listCategories>> = [];
  let freshUntil = 0;
  return async (wanted?: string) => {
    const isUnknown = wanted !== undefined && !known.some(({ id }) => id === wanted);
    if (isUnknown || performance.now() > freshUntil) {
      known = await listCategories(db);
      freshUntil = performance.now() + CATEGORIES_FRESH_MS;
    }
    return known;
  };
}

/** Whom a recruiter has already contacted for a call. */
type ContactedLookup = (db: Db, recruiterId: string, callId: string) => Promise<string[]>;

export async function startSearch(core: Core, contactedArtistIds: ContactedLookup) {
  const live = await startLiveIndex(core);
  const vocabulary = vocabularyOf(live.current);
  const readCategories = categoryReader(core);

  /** Reads what these parameters depend on in the database; all that follows is synchronous. */
  async function surroundingsOf({ category, notContactedFor }: SearchParams, recruiterId?: string) {
    const categories = await readCategories(category);
    const contactedIds =
      notContactedFor && recruiterId
        ? await contactedArtistIds(core.db, recruiterId, notContactedFor)
        : [];
    const categoryIds = categories.map(({ id }) => id);
    return { vocabulary, categories, categoryIds, contactedIds, now: core.now() };
  }

  return {
    vocabulary,
    surroundingsOf,
    index: live.current,
    applyChanges: live.applyChanges,
    /** Resolves once every artist change committed before the call is searchable. */
    catchUp: live.catchUp,
    stop: live.stop,

    /** Throws the 422 that `GET /artists` would answer these parameters with. */
    async check(params: SearchParams) {
      readQuery(params, await surroundingsOf(params));
    },

    /** A search's total; with `newSince`, only artists who first became visible after it. */
    async count(params: SearchParams, options: { recruiterId: string; newSince?: string }) {
      const query = readQuery(params, await surroundingsOf(params, options.recruiterId));
      const newSince = options.newSince === undefined ? undefined : Date.parse(options.newSince);
      return match(live.current(), { ...query, newSince }).all.size;
    },
  };
}

export type SearchService = Awaited<ReturnType<typeof startSearch>>;

export interface SearchContext extends Core {
  search: SearchService;
}
