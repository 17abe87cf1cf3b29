import { printTerm, type Geo, type SearchParams } from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import { isNotFound } from '@/lib/api-error';
import { NoLocation } from '@/lib/talent/no-location';
import { fromApiParams, NEAR_ME, tidy, type Search } from '@/lib/talent/search';
import { searchOfReading } from '@/lib/talent/places';
import { api } from './api';
import { calls } from './calls';
import { locateDevice } from './location';
import { searchForRole } from './role-search';

const locate = () =>
  locateDevice().catch((error: Error) => Promise.reject(new NoLocation(error.message)));

/** Held in memory only, and for long enough that the pages of one search agree. */
export const DEVICE_POINT_KEY = ['talent', 'device-point'];
const devicePoint = (client: QueryClient) =>
  client.fetchQuery({ queryKey: DEVICE_POINT_KEY, queryFn: locate, staleTime: 30 * 60_000 });

/** A search as the API takes it, with "near me" turned into the device's point. */
export async function toApiParams(
  client: QueryClient,
  { city, from, nearNames, newSince, newOnly, callId, view, ...params }: Search,
): Promise<SearchParams> {
  return from ? { ...params, ...(await devicePoint(client)) } : params;
}

/** `after` is the `next` of the page before, or null for the first. */
export async function searchArtists(
  client: QueryClient,
  search: Search,
  after: string | null,
  signal: AbortSignal,
) {
  const { newSince, newOnly } = search;
  const once = after === null ? 'true' : undefined;
  const page = { after: after ?? undefined, facets: once, nearMisses: once };
  const query = { ...(await toApiParams(client, search)), newSince, newOnly, ...page };
  const { relax = [], ...results } = await api.get('/artists', { query, signal });
  const looser = relax.map(({ params, ...offer }) => ({
    ...offer,
    search: fromApiParams(params, search),
  }));
  return { ...results, looser };
}
export type ResultsPage = Awaited<ReturnType<typeof searchArtists>>;

/** How many of a search's results have each skill and language. */
export async function countWithin(client: QueryClient, search: Search, signal: AbortSignal) {
  const query = { ...(await toApiParams(client, search)), facets: 'true', pageSize: 1 };
  return (await api.get('/artists', { query, signal })).facets ?? null;
}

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

const LONGEST_NAME = 80;

export async function readBrief(text: string) {
  const reading = await api.post('/artists/interpret', { body: { text } });
  const { nearMeKm, ignored, corrections, evidence, roleCount } = reading;
  const nearMe = nearMeKm === null ? {} : { ...NEAR_ME, radiusKm: nearMeKm };
  const search = tidy({ ...searchOfReading(reading), ...nearMe });
  const brief = { text, search, ignored, corrections, evidence, roleCount };
  if (Object.keys(search).length > 0) return brief;
  // Words that make no filter must not find everybody.
  const q = printTerm({ text: text.slice(0, LONGEST_NAME), whole: false });
  return { ...brief, search: tidy({ q }), ignored: [] };
}
export type Brief = Awaited<ReturnType<typeof readBrief>>;

export const searchForCall = async (callId: string): Promise<Search> => ({
  ...(await searchForRole(await calls.get(callId))),
  callId,
});
