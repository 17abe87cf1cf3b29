import type { ArtistCard } from '@callboard/contract';
import {
  queryOptions,
  useQueries,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { atCity, hasOrigin, originOf, tidy, type Origin, type Search } from '@/lib/talent/search';
import { forgetArtists } from '@/services/gone-artists';
import { fetchArtist, toApiParams } from '@/services/talent';
import { useCall } from './useCalls';
import { useWatchArtists } from './useGoneArtists';
import { useMe } from './useMe';
import { findCard } from './useTalentSearch';

/** Distances are from the search's origin, else the role's place, else the business's. */
export function useDistanceOrigin(from: Search) {
  const given = hasOrigin(from);
  const me = useMe();
  const call = useCall(given ? undefined : from.callId);
  const place = call.data?.mode === 'in_person' ? call.data : me.data?.profile;
  const fallback = place ? atCity({ name: place.city, geo: place.geo }) : {};
  const origin: Origin = tidy(given ? originOf(from) : fallback);
  return { origin, known: given || !(me.isLoading || call.isLoading) };
}

const artistQuery = (client: QueryClient, id: string, origin: Origin) =>
  queryOptions({
    queryKey: ['talent', 'artist', id, origin],
    queryFn: async ({ signal }) => {
      // With location switched off, the profile still opens; it only lacks a distance.
      const point = await toApiParams(client, origin).catch(() => null);
      const profile = await fetchArtist(id, point ?? {}, signal);
      if (!profile) forgetArtists(client, [id]);
      return profile && (point ? profile : { ...profile, distanceKm: null });
    },
    // An artist may have left since, so a copy is shown but always checked.
    staleTime: 0,
    meta: { offline: 'profiles' },
  });

/** `artist` is the profile, or until it arrives a card of it; null when no longer available. */
export function useArtist(id: string, from: Search, card?: ArtistCard | null) {
  const client = useQueryClient();
  const { origin, known } = useDistanceOrigin(from);
  const query = useQuery({ ...artistQuery(client, id, origin), enabled: known });
  useWatchArtists(() => (query.data ? [id] : []));
  const { lat, lng, city, from: device } = origin;
  const listed = useMemo(
    () => card ?? findCard(client, id, { lat, lng, city, from: device }),
    [card, client, id, lat, lng, city, device],
  );
  const artist: ArtistCard | null | undefined = query.data === undefined ? listed : query.data;
  return { query, artist, origin, callId: from.callId };
}
export type ArtistLookup = ReturnType<typeof useArtist>;

/** Several artists, each as `useArtist` gives them. */
export function useArtists(ids: string[], from: Search) {
  const client = useQueryClient();
  const { origin, known } = useDistanceOrigin(from);
  const queries = useQueries({
    queries: ids.map((id) => ({ ...artistQuery(client, id, origin), enabled: known })),
  });
  useWatchArtists(() => queries.flatMap(({ data }) => data?.id ?? []));
  const artists = queries.map((query, index) => ({
    id: ids[index],
    query,
    artist: query.data === undefined ? findCard(client, ids[index], origin) : query.data,
  }));
  return { artists, origin };
}
