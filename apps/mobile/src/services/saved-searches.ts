import { MAX_PAGE_SIZE, type Page, type SavedSearch } from '@callboard/contract';
import { fromApiParams } from '@/lib/talent/search';
import { api } from './api';

/** Leaves behind the device's point, which the server keeps in order to count new matches. */
const withSearch = ({ id, name, newMatches, params, placeName, nearMe }: SavedSearch) => ({
  id,
  name,
  newMatches,
  search: fromApiParams(params, nearMe ? { near: 'me' } : { city: placeName ?? undefined }),
});
export type NamedSearch = ReturnType<typeof withSearch>;

export async function fetchSavedSearches(signal: AbortSignal) {
  const query = { pageSize: MAX_PAGE_SIZE };
  return (await api.get<Page<SavedSearch>>('/saved-searches', query, signal)).items.map(withSearch);
}

export const markSearchOpened = (id: string) =>
  api.patch(`/saved-searches/${id}`, { opened: true });
