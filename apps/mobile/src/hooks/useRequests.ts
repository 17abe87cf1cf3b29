import {
  MAX_PAGE_SIZE,
  type ArtistRequest,
  type PipelineRow,
  type RequestBulkInput,
  type RequestQuery,
} from '@callboard/contract';
import { skipToken } from '@tanstack/react-query';
import { useEffect } from 'react';
import { requests } from '@/services/requests';
import * as sides from '@/services/sides';
import { keysOf, useRecord } from './records';
import { useInSight } from './useInSight';
import { useList, type Filters } from './useList';
import { useRead } from './useRead';
import { useQuietWrite } from './useWrite';
import { CANDIDACY, defineWrite, type ContactWrite } from './write';

const keys = keysOf('requests');

/** What an artist sent goes when they hide. */
const follows = ['artists'] as const;

export const useRequests = (filters: Filters<RequestQuery>) =>
  useList({
    queryKey: keys.list(filters),
    fetch: (paging, signal) => requests.list({ ...filters, ...paging }, signal),
    keepPrevious: true,
    follows,
  });

export const useRequest = (id: string) => useRecord(keys, id, requests.get, follows);

/** Everything that a candidate was asked for their role. */
export function useRequestsOf(
  { callId, artistId }: Pick<PipelineRow, 'callId' | 'artistId'>,
  wanted = true,
) {
  const query = callId && wanted ? { callId, artistId, pageSize: MAX_PAGE_SIZE } : undefined;
  return useRead({
    queryKey: keys.list({ candidate: query ?? null }),
    queryFn: query ? ({ signal }) => requests.list(query, signal) : skipToken,
    meta: { offline: 'lists', follows },
  });
}

export const askArtists: ContactWrite<Omit<RequestBulkInput, 'artistIds'>> = {
  send: ({ fields, artistIds }, key) => requests.createMany({ ...fields, artistIds }, key),
  touches: CANDIDACY,
};

export const cancelRequest = defineWrite({ send: requests.cancel, touches: CANDIDACY });
export const remindArtists = defineWrite({
  send: requests.remind,
  touches: ['requests', 'threads'],
});

export const { pickSides } = sides;
export const uploadSides = defineWrite({ send: sides.uploadSides, touches: [] });

const markSeen = defineWrite({ send: requests.markSeen, touches: ['requests', 'notifications'] });

/** Answers in sight leave Needs you, by whichever path they were opened. */
export function useAnswersSeen(shown: ArtistRequest[] = []) {
  const inSight = useInSight();
  const mark = useQuietWrite(markSeen);
  const unseen = shown
    .filter(({ seen, respondedAt }) => respondedAt && !seen)
    .slice(0, MAX_PAGE_SIZE)
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (inSight && unseen) mark(unseen.split(','));
  }, [inSight, unseen, mark]);
}
