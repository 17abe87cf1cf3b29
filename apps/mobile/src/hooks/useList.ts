import { MAX_PAGE_SIZE, PAGE_SIZE, type Page, type PageQuery } from '@callboard/contract';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMinute } from './useMinute';
import { usePagedQuery, type AnyPage, type PagedOptions } from './usePagedQuery';
import { useUncovered } from './useRead';

/** What a list's hook takes: its route's query, without the paging. */
export type Filters<Query> = Partial<Omit<Query, keyof PageQuery>>;

type Fetch<P> = (paging: PageQuery, signal: AbortSignal) => Promise<P>;

const PAGES_A_REQUEST = MAX_PAGE_SIZE / PAGE_SIZE;

/** An endless list of the recruiter's own records. Like `useRead`, it rests while covered. */
export function useList<P extends AnyPage>({
  fetch,
  ...options
}: Omit<PagedOptions<P>, 'fetchPage' | 'subscribed'> & { fetch: Fetch<P> }) {
  const client = useQueryClient();
  const rereads = new WeakMap<AbortSignal, P>();

  // Pages that are already loaded are read again several to a request. One refetch has one signal.
  async function fetchPage(page: number, signal: AbortSignal): Promise<P> {
    const loaded = client.getQueryData<InfiniteData<P>>(options.queryKey)?.pages.length ?? 0;
    if (loaded < 2 || page > loaded) return fetch({ page, pageSize: PAGE_SIZE }, signal);
    const paging = { page: Math.ceil(page / PAGES_A_REQUEST), pageSize: MAX_PAGE_SIZE };
    const known = rereads.get(signal);
    const reply = known?.page === paging.page ? known : await fetch(paging, signal);
    rereads.set(signal, reply);
    const start = ((page - 1) % PAGES_A_REQUEST) * PAGE_SIZE;
    const items = reply.items.slice(start, start + PAGE_SIZE);
    return { ...reply, items, page, pageSize: PAGE_SIZE };
  }

  const subscribed = useUncovered();
  useMinute(subscribed);
  return usePagedQuery({ ...options, fetchPage, subscribed });
}

/** Every page of a list, for a picker. */
export async function listAll<Item>(list: (paging: PageQuery) => Promise<Page<Item>>) {
  const items: Item[] = [];
  for (let page = 1; ; page++) {
    const reply = await list({ page, pageSize: MAX_PAGE_SIZE });
    items.push(...reply.items);
    if (page * MAX_PAGE_SIZE >= reply.total) return items;
  }
}
