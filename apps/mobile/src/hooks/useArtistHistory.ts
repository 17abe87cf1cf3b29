import { isLive, MAX_BULK_ARTISTS, type ArtistHistories, type Standing } from '@callboard/contract';
import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { pipeline } from '@/services/pipeline';
import { candidateKeys } from './usePipeline';
import { useRead, useUncovered } from './useRead';

const byArtist = (results: UseQueryResult<ArtistHistories>[]) =>
  new Map(
    results.flatMap(({ data }) => data?.items ?? []).map((each) => [each.artistId, each.standings]),
  );

const historyQuery = (ids: string[]) => ({
  queryKey: candidateKeys.other('history', ids[0], ids),
  queryFn: () => pipeline.historiesOf(ids),
  meta: { offline: 'searches', follows: ['projects', 'calls', 'slots'] } as const,
});

/** This recruiter's history with each artist that has one, latest first. */
export function useArtistHistory(artistIds: string[]): Map<string, Standing[]> {
  const client = useQueryClient();
  const batches = Array.from({ length: Math.ceil(artistIds.length / MAX_BULK_ARTISTS) }, (_, at) =>
    artistIds.slice(at * MAX_BULK_ARTISTS, (at + 1) * MAX_BULK_ARTISTS),
  );
  return useQueries({
    queries: batches.map((ids) => ({
      ...historyQuery(ids),
      // A batch grows as its list is scrolled, and its badges stay meanwhile.
      placeholderData: () =>
        client
          .getQueriesData<ArtistHistories>({ queryKey: candidateKeys.other('history', ids[0]) })
          .findLast(([, data]) => data)?.[1],
    })),
    subscribed: useUncovered(),
    combine: byArtist,
  });
}

/**
 * Sorts several artists into those who `go` on with an action for a call, and those `leftOut`
 * because they declined it, or were rejected or released. Choosing only such people is taken as
 * meant. `read` waits for the histories.
 */
export function useStillInPlay<Artist extends { id: string }>(artists: Artist[], callId?: string) {
  const client = useQueryClient();
  const query = historyQuery(artists.map(({ id }) => id));
  const applies = artists.length > 1 && callId !== undefined;
  const { data, isLoading } = useRead({ ...query, enabled: applies });

  function sort(histories: ArtistHistories | undefined) {
    const ended = artists.filter(({ id }) =>
      histories?.items
        .find(({ artistId }) => artistId === id)
        ?.standings.some((standing) => standing.callId === callId && !isLive(standing.stage)),
    );
    const leftOut = ended.length < artists.length ? ended : [];
    return { go: artists.filter((artist) => !leftOut.includes(artist)), leftOut };
  }

  const read = async () => sort(applies ? await client.fetchQuery(query) : undefined);
  return { ...sort(data), isLoading, read };
}
