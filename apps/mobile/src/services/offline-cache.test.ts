import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@/lib/api-error';
import { endSession, startSession } from '@/stores/session';
import { restoreQueries, storeQueries } from './offline-cache';
import { createQueryClient } from './query-client';

/** Runs the app's cache for a session, and returns the client of its next start. */
async function restartAfter(browse, nextToken = 'token') {
  await AsyncStorage.clear();
  await startSession('token', false);
  const client = createQueryClient();
  const stop = storeQueries(client, 'token');
  await browse((queryKey, offline, queryFn) =>
    client.prefetchQuery({ queryKey, queryFn, staleTime: 0, meta: { offline } }),
  );
  stop();
  const next = createQueryClient();
  await restoreQueries(next, nextToken);
  return next;
}

const storedValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);

test('the latest searches outlast 2,000 profiles, and no stored value exceeds 1 MB', async () => {
  const client = await restartAfter(async (load) => {
    await load(['search'], 'searches', () => ({ pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] }));
    for (let id = 0; id < 2000; id++)
      await load(['artist', id], 'profiles', () => 'नृत्य'.repeat(400));
  });
  expect(client.getQueryData(['search'])).toEqual({ pages: [1, 2, 3], pageParams: [1, 2, 3] });
  expect(client.getQueryData(['artist', 1999])).toBeDefined();
  expect(client.getQueryData(['artist', 0])).toBeUndefined();
  for (const value of await storedValues()) expect(Buffer.byteLength(value)).toBeLessThan(1e6);
});

test('only allowed queries are stored, and a record that is gone is forgotten', async () => {
  const fail = (status) => () => Promise.reject(new ApiError(status, { code: 'x', message: 'x' }));
  const client = await restartAfter(async (load) => {
    await load(['suggestions'], undefined, () => 'typed');
    for (const status of [0, 404]) {
      await load(['call', status], 'lists', () => 'seen');
      await load(['call', status], 'lists', fail(status));
    }
  });
  expect(client.getQueriesData({})).toEqual([[['call', 0], 'seen']]);
});

test('another session reads nothing, and a reply after signing out is not stored', async () => {
  const other = await restartAfter((load) => load(['projects'], 'lists', () => 'private'), 'other');
  expect(other.getQueriesData({})).toEqual([]);
  expect(await storedValues()).toEqual([]);

  await restartAfter(async (load) => {
    await endSession();
    await load(['projects'], 'lists', () => 'private');
  });
  expect(await storedValues()).toEqual([]);
});
