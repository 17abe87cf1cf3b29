import type { Query, QueryClient } from '@tanstack/react-query';

/** The kinds of record that can change. A query's key begins with the one that it reads. */
export const SUBJECTS = [
  'me',
  'projects',
  'calls',
  'candidates',
  'applications',
  'shortlist',
  'invites',
  'slots',
  'threads',
  'notifications',
  'saved-searches',
] as const;
export type Subject = (typeof SUBJECTS)[number];

/** The key of a write that is shown before the API has it. A read would briefly take it back. */
export const SHOWN_EARLY = ['shown-early'];

/** Long enough for a write's reply and the live update about it to share one read. */
const GATHER_MS = 100;

export const reading =
  (subjects: readonly Subject[]) =>
  ({ queryKey, meta }: Query) =>
    subjects.some((subject) => subject === queryKey[0] || meta?.follows?.includes(subject));

const waitingIn = new WeakMap<QueryClient, Set<Subject>>();

async function drain(client: QueryClient, waiting: Set<Subject>) {
  while (waiting.size > 0) {
    await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
    if (client.isMutating({ mutationKey: SHOWN_EARLY }) > 0) continue;
    const predicate = reading([...waiting]);
    waiting.clear();
    // A first load is not restarted, and may have been answered before the change.
    const loading = client
      .getQueryCache()
      .findAll({ predicate, fetchStatus: 'fetching' })
      .filter(({ state }) => state.data === undefined);
    await client.invalidateQueries({ predicate });
    await client.invalidateQueries({ predicate: (query) => loading.includes(query) });
  }
  waitingIn.delete(client);
}

/**
 * Outdates what reads these subjects: what is on screen is read again, and the rest when it next
 * shows. A burst of changes makes one read at a time, and its last change is never missed.
 */
export function refresh(client: QueryClient, subjects: readonly Subject[]) {
  const draining = waitingIn.get(client);
  if (draining) return subjects.forEach((subject) => draining.add(subject));
  const waiting = new Set(subjects);
  waitingIn.set(client, waiting);
  void drain(client, waiting);
}
