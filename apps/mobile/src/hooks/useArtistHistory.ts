import { MAX_BULK_ARTISTS, type ArtistHistories, type Standing } from '@callboard/contract';
import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { pipeline } from '@/services/pipeline';
import { candidateKeys } from './usePipeline';
import { useUncovered } from './useRead';

const byArtist = (results: UseQueryResult<ArtistHistories>[]) =>
  new Map(
    results.flatMap(({ data }) => data?.items ?? []).map((each) => [each.artistId, each.standings]),
  );

/** This recruiter's history with each artist that has one, latest first. */
export function useArtistHistory(artistIds: string[]): Map<string, Standing[]> {
  const client = useQueryClient();
  const batches = Array.from({ length: Math.ceil(artistIds.length / MAX_BULK_ARTISTS) }, (_, at) =>
    artistIds.slice(at * MAX_BULK_ARTISTS, (at + 1) * MAX_BULK_ARTISTS),
  );
  return useQueries({
    queries: batches.map((ids) => ({
      queryKey: candidateKeys.other('history', ids[0], ids),
      queryFn: () => pipeline.historiesOf(ids),
      // A batch grows as its list is scrolled, and its badges stay meanwhile.
      placeholderData: () =>
        client
          .getQueriesData<ArtistHistories>({ queryKey: candidateKeys.other('history', ids[0]) })
          .findLast(([, data]) => data)?.[1],
      meta: { offline: 'searches' as const },
    })),
    subscribed: useUncovered(),
    combine: byArtist,
  });
}
