import { MAX_GONE_IDS } from '@callboard/contract';
import type { QueryClient } from '@tanstack/react-query';
import { api } from './api';

const isNested = (value: unknown): value is object => typeof value === 'object' && value !== null;

/** A card or a profile, wherever a reply holds it. */
const isArtist = (value: unknown): value is { id: string } =>
  isNested(value) && 'stageName' in value && 'lastActiveAt' in value;

function idsIn(value: unknown, ids = new Set<string>()) {
  if (isArtist(value)) ids.add(value.id);
  else if (isNested(value)) for (const inner of Object.values(value)) idsIn(inner, ids);
  return ids;
}

/** What the API would now send: they leave lists, and are null anywhere else. */
function without(value: unknown, gone: Set<string>): unknown {
  const isGone = (each: unknown) => isArtist(each) && gone.has(each.id);
  if (isGone(value)) return null;
  if (!isNested(value)) return value;
  if (Array.isArray(value))
    return value.filter((each) => !isGone(each)).map((each) => without(each, gone));
  return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, without(each, gone)]));
}

/** Takes artists out of every reply in memory, and so out of the copy on the device. */
export function forgetArtists(client: QueryClient, ids: string[]) {
  for (const { queryKey, state } of client.getQueryCache().getAll()) {
    const held = idsIn(state.data);
    if (!ids.some((id) => held.has(id))) continue;
    const rest = without(state.data, new Set(ids));
    client.setQueryData(queryKey, rest, { updatedAt: state.dataUpdatedAt });
    // Its counts are now too high.
    if (rest !== null) void client.invalidateQueries({ queryKey, exact: true });
  }
}

/** Asks which of these artists have hidden or been deleted, forgets those, and returns their ids. */
export async function dropGoneArtists(client: QueryClient, ids: string[]) {
  const gone: string[] = [];
  for (let at = 0; at < ids.length; at += MAX_GONE_IDS) {
    const body = { ids: ids.slice(at, at + MAX_GONE_IDS) };
    gone.push(...(await api.post('/artists/gone', { body })).gone);
  }
  if (gone.length > 0) forgetArtists(client, gone);
  return gone;
}

export function storedArtistIds(client: QueryClient) {
  const stored = client.getQueryCache().findAll({ predicate: ({ meta }) => !!meta?.offline });
  return [...idsIn(stored.map(({ state }) => state.data))];
}
