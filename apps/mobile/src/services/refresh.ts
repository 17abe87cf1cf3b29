import type { RefreshSubject } from '@callboard/contract';
import type { Query, QueryClient } from '@tanstack/react-query';

/** A kind of record that can change. A query's key begins with the one that it reads. */
export type Subject = RefreshSubject | 'me' | 'saved-searches' | 'annotations';

/** The key of a write that is shown before the API has it. A read would briefly take it back. */
export const SHOWN_EARLY = ['shown-early'];

/** Long enough for a write's reply and the live update about it to share one read. */
const GATHER_MS = 100;
/** How long a change that is already on screen waits for the live update about it. */
const ECHO_MS = 1_500;

export const reading =
  (subjects: readonly Subject[]) =>
  ({ queryKey, meta }: Query) =>
    subjects.some((subject) => subject === queryKey[0] || meta?.follows?.includes(subject));

interface Backlog {
  subjects: Set<Subject>;
  notBefore: number;
}

const backlogs = new WeakMap<QueryClient, Backlog>();

async function drain(client: QueryClient, backlog: Backlog) {
  while (backlog.subjects.size > 0) {
    await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
    if (Date.now() < backlog.notBefore || client.isMutating({ mutationKey: SHOWN_EARLY })) continue;
    const predicate = reading([...backlog.subjects]);
    backlog.subjects.clear();
    // A first load is not restarted, and may have been answered before the change.
    const loading = client
      .getQueryCache()
      .findAll({ predicate, fetchStatus: 'fetching' })
      .filter(({ state }) => state.data === undefined);
    await client.invalidateQueries({ predicate });
    await client.invalidateQueries({ predicate: (query) => loading.includes(query) });
  }
  backlogs.delete(client);
}

/**
 * Outdates what reads these subjects: what is on screen is read again, and the rest when it next
 * shows. A burst of changes makes one read at a time, and its last change is never missed.
 */
export function refresh(client: QueryClient, subjects: readonly Subject[], isShown = false) {
  const draining = backlogs.get(client);
  const backlog = draining ?? { subjects: new Set(), notBefore: 0 };
  backlog.notBefore = isShown && backlog.subjects.size === 0 ? Date.now() + ECHO_MS : 0;
  for (const subject of subjects) backlog.subjects.add(subject);
  if (draining) return;
  backlogs.set(client, backlog);
  void drain(client, backlog);
}
