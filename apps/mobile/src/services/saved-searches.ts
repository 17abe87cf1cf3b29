import { MAX_PAGE_SIZE, type SavedSearch } from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import { fromApiParams, NEAR_ME, originName, tidy, type Search } from '@/lib/talent/search';
import { placesOf } from '@/lib/talent/places';
import { api } from './api';
import { toApiParams } from './talent';

/** Leaves behind the device's point, which the server keeps in order to count new matches. */
function withSearch(saved: SavedSearch) {
  const { id, name, newMatches, lastOpenedAt, params, placeName, nearNames, nearMe } = saved;
  const search = fromApiParams(params, {
    ...(nearMe ? NEAR_ME : { city: placeName ?? undefined }),
    nearNames: nearNames.join('|'),
  });
  const callId = saved.callId ?? undefined;
  return { id, name, newMatches, lastOpenedAt, search: tidy({ ...search, callId }) };
}
export type NamedSearch = ReturnType<typeof withSearch>;

export async function fetchSavedSearches(signal: AbortSignal) {
  const query = { pageSize: MAX_PAGE_SIZE };
  return (await api.get('/saved-searches', { query, signal })).items.map(withSearch);
}

export const markSearchOpened = (id: string) =>
  api.patch('/saved-searches/{id}', { path: { id }, body: { opened: true } });

export async function saveSearch(client: QueryClient, name: string, search: Search, key: string) {
  const params = await toApiParams(client, search);
  const { callId, city, from } = search;
  const nearNames = placesOf(search).slice(1).map(originName);
  const body = { name, params, callId, placeName: city, nearNames, nearMe: !!from };
  return api.post('/saved-searches', { body, key });
}

export const renameSearch = (id: string, name: string) =>
  api.patch('/saved-searches/{id}', { path: { id }, body: { name } });

export const deleteSearch = (id: string) => api.delete('/saved-searches/{id}', { path: { id } });
