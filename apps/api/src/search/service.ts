import type { Geo, SearchParams } from '@callboard/contract';
import { LruMap } from 'toad-cache';
import type { Core } from '../core';
import { cityList } from '../reference/cities';
import { everydayLanguages } from '../reference/languages';
import { startLiveIndex } from './index/live-index';
import { countMatches } from './match';
import { readQuery } from './query';
import { Run } from './run';
import { surroundingsReader, type ContactedLookup } from './surroundings';
import { vocabularyOf } from './vocabulary';

export type { Vocabulary } from './vocabulary';

const REMEMBERED_BUSINESSES = 10_000;

export async function startSearch(core: Core, contactedArtistIds: ContactedLookup) {
  // Loading either list would hold up every request for as long as the first that needs it.
  cityList();
  everydayLanguages();
  const live = await startLiveIndex(core);
  const readSurroundings = surroundingsReader(core, contactedArtistIds);

  async function surroundingsOf(params: SearchParams, recruiterId?: string) {
    if (params.credit) await live.credited();
    return readSurroundings(params, recruiterId);
  }

  return {
    vocabulary: vocabularyOf(live.current),
    activity: live.activity,
    /** By recruiter, as last seen. Each page of results checks it, at no further round trip. */
    businessPoints: new LruMap<Geo | null>(REMEMBERED_BUSINESSES),
    surroundingsOf,
    index: live.current,
    applyChanges: live.applyChanges,
    /** Resolves once every artist change committed before the call is searchable. */
    catchUp: live.catchUp,
    stop: live.stop,

    /** Throws the refusal that `GET /artists` would answer these parameters with. */
    async check(params: SearchParams, recruiterId: string) {
      readQuery(params, (await surroundingsOf(params, recruiterId)).categoryIds);
    },

    /** A search's total; with `newSince`, only artists who first became visible after it. */
    async count(params: SearchParams, options: { recruiterId: string; newSince?: string }) {
      const around = await surroundingsOf(params, options.recruiterId);
      return countMatches(new Run(live.current(), around), params, options.newSince);
    },
  };
}

export type SearchService = Awaited<ReturnType<typeof startSearch>>;

export interface SearchContext extends Core {
  search: SearchService;
}
