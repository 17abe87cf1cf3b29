import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { isNotFound } from '@/lib/api-error';
import { onSessionEnd, useSession } from '@/stores/session';
import { version } from '../../package.json';
import { eraseStored, ownerOf } from './account-storage';
import { clearPhotoCache } from './photo-cache';
import type { OfflineShelf } from './query-client';

const PREFIX = 'callboard.cache.';
const SHELVES: OfflineShelf[] = ['account', 'lists', 'searches', 'profiles'];
// A shelf is one stored value. Android cannot read back a value of about 2 MB.
const SHELF_BYTES = 600_000;
const SHELF_ENTRIES = 200;
const STORED_PAGES = 3;
const SAVE_DELAY_MS = 250;

type Entry = [queryKey: QueryKey, updatedAt: number, data: unknown];

/** Another version of the app may not understand these replies. */
const prefixOf = (token: string) => `${PREFIX}${version}.${ownerOf(token)}.`;
const keyOf = (token: string, shelf: OfflineShelf) => prefixOf(token) + shelf;

onSessionEnd(() => {
  void eraseStored(PREFIX);
  clearPhotoCache();
});

const isPaged = (data: unknown): data is { pages: unknown[]; pageParams: unknown[] } =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const encoded = new WeakMap<Query['state'], { json: string; bytes: number }>();

function encode({ queryKey, state }: Query) {
  const known = encoded.get(state);
  if (known) return known;
  const data = isPaged(state.data)
    ? {
        pages: state.data.pages.slice(0, STORED_PAGES),
        pageParams: state.data.pageParams.slice(0, STORED_PAGES),
      }
    : state.data;
  const json = JSON.stringify([queryKey, state.dataUpdatedAt, data] satisfies Entry);
  const entry = { json, bytes: new TextEncoder().encode(json).length + 1 };
  encoded.set(state, entry);
  return entry;
}

/** A record that the API now hides must leave the device too. */
const isWorthKeeping = ({ state }: Query) => state.data !== undefined && !isNotFound(state.error);

/** The shelf's newest queries that fit, as JSON. The rest also leave memory, unless on screen. */
function packShelf(client: QueryClient, shelf: OfflineShelf) {
  const cache = client.getQueryCache();
  const newestFirst = cache
    .findAll({ predicate: (query) => query.meta?.offline === shelf && isWorthKeeping(query) })
    .reverse()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const packed: string[] = [];
  let room = SHELF_BYTES;
  for (const query of newestFirst) {
    if (packed.length < SHELF_ENTRIES && encode(query).bytes <= room) {
      packed.push(encode(query).json);
      room -= encode(query).bytes;
    } else if (query.getObserversCount() === 0) cache.remove(query);
  }
  return `[${packed.join()}]`;
}

/** Bounds the memory of queries that are never stored, such as suggestions. */
function dropOldUnshelved(client: QueryClient) {
  const cache = client.getQueryCache();
  const idle = cache.findAll({
    predicate: (query) => !query.meta?.offline && query.getObserversCount() === 0,
  });
  for (const query of idle.slice(0, -SHELF_ENTRIES)) cache.remove(query);
}

/** Loads this session's stored queries, as stale, and erases anyone else's. */
export async function restoreQueries(client: QueryClient, token: string) {
  await eraseStored(PREFIX, prefixOf(token));
  for (const shelf of SHELVES) {
    const entries: Entry[] = JSON.parse((await AsyncStorage.getItem(keyOf(token, shelf))) ?? '[]');
    for (const [queryKey, initialDataUpdatedAt, initialData] of entries) {
      const options = { queryKey, initialData, initialDataUpdatedAt, meta: { offline: shelf } };
      client.getQueryCache().build(client, options).invalidate();
    }
  }
}

/** Stores changed shelves shortly after each change. Returns the function that stops it. */
export function storeQueries(client: QueryClient, token: string) {
  const changed = new Set<OfflineShelf>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save() {
    clearTimeout(timer);
    timer = undefined;
    if (useSession.getState().token !== token) return;
    for (const shelf of changed) {
      // A full disk costs only the offline copy.
      AsyncStorage.setItem(keyOf(token, shelf), packShelf(client, shelf)).catch(() => undefined);
    }
    changed.clear();
    dropOldUnshelved(client);
  }

  const stopWatching = client.getQueryCache().subscribe((event) => {
    const shelf: OfflineShelf | undefined = event.query.meta?.offline;
    const settled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
    if (!shelf || !(settled || event.type === 'removed')) return;
    changed.add(shelf);
    timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  // An app that goes to the background may never come back.
  const stopOnFocus = focusManager.subscribe(save);
  return () => {
    stopWatching();
    stopOnFocus();
    save();
  };
}
