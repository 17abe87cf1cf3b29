import {
  RADIUS_KM,
  type ArtistProfile,
  type BriefReading,
  type City,
  type Geo,
  type SearchParams,
  type SearchResults,
  type Suggestions,
} from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import { atCity, fromApiParams, NEAR_ME, tidy, type Search } from '@/lib/talent/search';
import { api, ApiError } from './api';
import { locateDevice } from './location';
import { calls } from './workflow';

/** Location is refused or unknown, which no retry mends: a city must be chosen. */
export class NoLocation extends Error {}

const locate = () =>
  locateDevice().catch((error: Error) => Promise.reject(new NoLocation(error.message)));

/** Held in memory only, and for long enough that the pages of one search agree. */
export const DEVICE_POINT_KEY = ['talent', 'device-point'];
const devicePoint = (client: QueryClient) =>
  client.fetchQuery({ queryKey: DEVICE_POINT_KEY, queryFn: locate, staleTime: 30 * 60_000 });

/** A search as the API takes it, with "near me" turned into the device's point. */
export async function toApiParams(
  client: QueryClient,
  { city, near, callId, view, ...params }: Search,
): Promise<SearchParams> {
  return near ? { ...params, ...(await devicePoint(client)) } : params;
}

export async function searchArtists(
  client: QueryClient,
  search: Search,
  page: number,
  signal: AbortSignal,
) {
  const query = { ...(await toApiParams(client, search)), page, facets: page === 1 || undefined };
  const { relax = [], ...results } = await api.get<SearchResults>('/artists', query, signal);
  const origin = { city: search.city, near: search.near };
  const looser = relax.map(({ params, ...offer }) => ({
    ...offer,
    search: fromApiParams(params, origin),
  }));
  return { ...results, looser };
}
export type ResultsPage = Awaited<ReturnType<typeof searchArtists>>;

/** Null once the artist is hidden or deleted, which also overwrites the copy on the device. */
export async function fetchArtist(id: string, from: Partial<Geo>, signal: AbortSignal) {
  try {
    return await api.get<ArtistProfile>(`/artists/${encodeURIComponent(id)}`, from, signal);
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
}

export async function fetchSuggestions(
  client: QueryClient,
  text: string,
  within: Search,
  signal: AbortSignal,
) {
  const query = { ...(await toApiParams(client, within)), text };
  return api.get<Suggestions>('/artists/suggest', query, signal);
}

export async function readBrief(text: string) {
  const reading = await api.get<BriefReading>('/artists/interpret', { text });
  const { params, place, nearMeKm, ignored, corrections } = reading;
  const origin = nearMeKm === null ? place && atCity(place) : { ...NEAR_ME, radiusKm: nearMeKm };
  return { search: tidy({ ...params, near: undefined, ...origin }), ignored, corrections };
}
export type Brief = Awaited<ReturnType<typeof readBrief>>;

/** A call's point may be where the device once stood, so the search takes its city's instead. */
export async function searchForCall(callId: string): Promise<Search> {
  const call = await calls.get(callId);
  const city = call.mode === 'remote' ? null : await api.get<City>('/cities/nearest', call.geo);
  return tidy({
    callId,
    category: call.categoryId,
    gender: call.gender === 'any' ? undefined : call.gender,
    ageMin: call.ageMin > 0 ? call.ageMin : undefined,
    ageMax: call.ageMax > 0 && call.ageMax < 99 ? call.ageMax : undefined,
    lang: call.languages.join(),
    ...(city && { ...atCity(city), radiusKm: RADIUS_KM.near }),
  });
}
