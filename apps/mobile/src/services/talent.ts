import { RADIUS_KM, type Geo, type SearchParams } from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import { isNotFound } from '@/lib/api-error';
import { NoLocation } from '@/lib/talent/no-location';
import { atCity, fromApiParams, NEAR_ME, tidy, type Search } from '@/lib/talent/search';
import { api } from './api';
import { calls } from './calls';
import { locateDevice } from './location';
import { findNearestCity } from './reference';

const locate = () =>
  locateDevice().catch((error: Error) => Promise.reject(new NoLocation(error.message)));

/** Held in memory only, and for long enough that the pages of one search agree. */
export const DEVICE_POINT_KEY = ['talent', 'device-point'];
const devicePoint = (client: QueryClient) =>
  client.fetchQuery({ queryKey: DEVICE_POINT_KEY, queryFn: locate, staleTime: 30 * 60_000 });

/** A search as the API takes it, with "near me" turned into the device's point. */
export async function toApiParams(
  client: QueryClient,
  { city, from, callId, view, ...params }: Search,
): Promise<SearchParams> {
  return from ? { ...params, ...(await devicePoint(client)) } : params;
}

export async function searchArtists(
  client: QueryClient,
  search: Search,
  page: number,
  signal: AbortSignal,
) {
  const facets = page === 1 ? 'true' : undefined;
  const query = { ...(await toApiParams(client, search)), page, facets };
  const { relax = [], ...results } = await api.get('/artists', { query, signal });
  const origin = { city: search.city, from: search.from };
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
    return await api.get('/artists/{id}', { path: { id }, query: from, signal });
  } catch (error) {
    if (isNotFound(error)) return null;
    throw error;
  }
}

export const findArtistsNamed = async (q: string, signal: AbortSignal) =>
  (await api.get('/artists', { query: { q }, signal })).items;

export async function fetchSuggestions(
  client: QueryClient,
  text: string,
  within: Search,
  signal: AbortSignal,
) {
  const query = { ...(await toApiParams(client, within)), text };
  return api.get('/artists/suggest', { query, signal });
}

export async function readBrief(text: string) {
  const reading = await api.post('/artists/interpret', { body: { text } });
  const { params, place, nearMeKm, ignored, corrections } = reading;
  const origin = nearMeKm === null ? place && atCity(place) : { ...NEAR_ME, radiusKm: nearMeKm };
  return { search: tidy({ ...params, ...origin }), ignored, corrections };
}
export type Brief = Awaited<ReturnType<typeof readBrief>>;

/** A call's point may be where the device once stood, so the search takes its city's instead. */
export async function searchForCall(callId: string): Promise<Search> {
  const call = await calls.get(callId);
  const city = call.mode === 'remote' ? null : await findNearestCity(call.geo);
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
