import type { Page } from '@callboard/contract';
import {
  skipToken,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { Subject } from '@/services/refresh';
import { useRead } from './useRead';

type Row = { id: string };
type Rows<Item> = Pick<Page<Item>, 'items'>;
type List<Item> = InfiniteData<Rows<Item>> | Rows<Item>;

/** A subject's query keys. Whatever is kept under `list` has `items`, or pages of them. */
export const keysOf = (subject: Subject) => ({
  lists: [subject, 'list'],
  list: (filters: object) => [subject, 'list', filters],
  record: (id: string | null | undefined) => [subject, 'record', id ?? null],
  other: (name: string, ...details: unknown[]) => [subject, name, ...details],
});
type Keys = ReturnType<typeof keysOf>;

const rowsOf = <Item>(list: List<Item> | undefined) =>
  list && 'pages' in list ? list.pages.flatMap(({ items }) => items) : (list?.items ?? []);

/** The newest copy of a record in any list that is loaded. */
export function findListed<Item extends Row>(client: QueryClient, keys: Keys, id: string) {
  const copies = client
    .getQueriesData<List<Item>>({ queryKey: keys.lists })
    .flatMap(([key, list]) => {
      const item = rowsOf(list).find((row) => row.id === id);
      return item ? [{ item, at: client.getQueryState(key)?.dataUpdatedAt ?? 0 }] : [];
    });
  return copies.sort((a, b) => b.at - a.at).at(0)?.item;
}

/** A record opens at once from its list's copy, also offline, and is then read again. */
export function useRecord<Item extends Row>(
  keys: Keys,
  id: string | null | undefined,
  get: (id: string, signal: AbortSignal) => Promise<Item>,
  follows?: readonly Subject[],
) {
  const client = useQueryClient();
  return useRead<Item, unknown[]>({
    queryKey: keys.record(id),
    queryFn: id ? ({ signal }) => get(id, signal) : skipToken,
    initialData: () => (id ? findListed<Item>(client, keys, id) : undefined),
    initialDataUpdatedAt: 0,
    meta: { offline: 'lists', follows },
  });
}

/** Keeps a record that was just saved, so that its screen opens with it. */
export const keepRecord = (keys: Keys) => (client: QueryClient, record: Row) =>
  void client.setQueryData(keys.record(record.id), record);

/** Changes every loaded copy of these records. */
export function patchRecords<Item extends Row>(
  client: QueryClient,
  keys: Keys,
  ids: string[],
  change: (row: Item) => Partial<Item>,
) {
  const isMeant = (row: Item) => ids.includes(row.id);
  const patch = (row: Item) => (isMeant(row) ? { ...row, ...change(row) } : row);
  const patchRows = (rows: Rows<Item>) => ({ ...rows, items: rows.items.map(patch) });
  for (const id of ids) client.setQueryData<Item>(keys.record(id), (row) => row && patch(row));
  client.setQueriesData<List<Item>>({ queryKey: keys.lists }, (list) => {
    if (!list || !rowsOf(list).some(isMeant)) return undefined;
    return 'pages' in list ? { ...list, pages: list.pages.map(patchRows) } : patchRows(list);
  });
}
