import { MAX_PAGE_SIZE, type SavedSearch } from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import { filtersOf, fromApiParams, type Search } from '@/lib/talent/search';
import { api } from './api';
import { toApiParams } from './talent';

/** Leaves behind the device's point, which the server keeps in order to count new matches. */
const withSearch = ({ id, name, newMatches, params, placeName, nearMe }: SavedSearch) => ({
  id,
  name,
  newMatches,
  search: fromApiParams(params, nearMe ? { from: 'me' } : { city: placeName ?? undefined }),
});
export type NamedSearch = ReturnType<typeof withSearch>;

export async function fetchSavedSearches(signal: AbortSignal) {
  const query = { pageSize: MAX_PAGE_SIZE };
  return (await api.get('/saved-searches', { query, signal })).items.map(withSearch);
}

export const markSearchOpened = (id: string) =>
  api.patch('/saved-searches/{id}', { path: { id }, body: { opened: true } });

export async function saveSearch(client: QueryClient, name: string, search: Search, key: string) {
  const params = await toApiParams(client, filtersOf(search));
  const body = { name, params, placeName: search.city, nearMe: !!search.from };
  return api.post('/saved-searches', { body, key });
}

export const renameSearch = (id: string, name: string) =>
  api.patch('/saved-searches/{id}', { path: { id }, body: { name } });

export const deleteSearch = (id: string) => api.delete('/saved-searches/{id}', { path: { id } });
