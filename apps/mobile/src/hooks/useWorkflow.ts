import type { Page } from '@callboard/contract';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import * as workflow from '@/services/workflow';
import { usePagedQuery } from './usePagedQuery';

type Row = { id: string };

export const workflowKeys = {
  lists: (name: string) => [name, 'list'],
  list: (name: string, filters: object) => [name, 'list', filters],
  record: (name: string, id: string | undefined) => [name, 'record', id],
};

const listHook = <Reply extends Page<Row>, Filters extends object>({
  name,
  list,
}: workflow.Collection<Reply, Filters>) =>
  function useList(filters: Filters) {
    return usePagedQuery({
      queryKey: workflowKeys.list(name, filters),
      fetchPage: (page, signal) => list({ ...filters, page }, signal),
    });
  };

/** The newest copy of a record in any list that is loaded, and when that list was read. */
function findListed<Item extends Row>(client: QueryClient, name: string, id: string | undefined) {
  const copies = client
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: workflowKeys.lists(name) })
    .flatMap(([key, data]) => {
      const item = data?.pages.flatMap((page) => page.items).find((row) => row.id === id);
      return item ? [{ item, at: client.getQueryState(key)?.dataUpdatedAt ?? 0 }] : [];
    });
  return copies.sort((a, b) => b.at - a.at).at(0)?.item;
}

/** A record opens at once from its list's copy, also offline, and is then read again. */
const recordHook = <Reply extends Page<Row>, Filters>({
  name,
  get,
}: workflow.Collection<Reply, Filters>) =>
  function useRecord(id: string | null | undefined) {
    type Item = Reply['items'][number];
    const client = useQueryClient();
    return useQuery<Item>({
      queryKey: workflowKeys.record(name, id ?? undefined),
      queryFn: id ? ({ signal }) => get(id, signal) : skipToken,
      initialData: () => findListed<Item>(client, name, id ?? undefined),
      initialDataUpdatedAt: 0,
      meta: { offline: 'lists' },
    });
  };

/** Shows a change in every loaded copy of a record before the API confirms it. */
export function patchCached<Reply extends Page<Row>, Filters>(
  client: QueryClient,
  { name }: workflow.Collection<Reply, Filters>,
  id: string,
  change: Partial<Reply['items'][number]>,
) {
  const patch = (row: Row) => (row.id === id ? { ...row, ...change } : row);
  client.setQueryData<Row>(workflowKeys.record(name, id), (row) => row && patch(row));
  client.setQueriesData<InfiniteData<Page<Row>>>(
    { queryKey: workflowKeys.lists(name), type: 'active' },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(patch) })),
      },
  );
}

/** Keeps a record that was just saved, so that its screen opens with it. */
export function cacheRecord(client: QueryClient, { name }: { name: string }, record: Row) {
  client.setQueryData(workflowKeys.record(name, record.id), record);
}

export const useProjects = listHook(workflow.projects);
export const useCalls = listHook(workflow.calls);
export const useApplications = listHook(workflow.applications);
export const useShortlist = listHook(workflow.shortlist);
export const useInvites = listHook(workflow.invites);
export const useSlots = listHook(workflow.slots);
export const useThreads = listHook(workflow.threads);
export const useMessages = listHook(workflow.messages);
export const useNotifications = listHook(workflow.notifications);

export const useProject = recordHook(workflow.projects);
export const useCall = recordHook(workflow.calls);
export const useApplication = recordHook(workflow.applications);
export const useInvite = recordHook(workflow.invites);
export const useSlot = recordHook(workflow.slots);
export const useThread = recordHook(workflow.threads);

export const useAllProjects = () =>
  useQuery({
    queryKey: ['projects', 'all'],
    queryFn: () => workflow.listAll(workflow.projects.list),
    meta: { offline: 'lists' },
  });

export const useAllCalls = () =>
  useQuery({
    queryKey: ['calls', 'all'],
    queryFn: () => workflow.listAll(workflow.calls.list),
    meta: { offline: 'lists' },
  });
