import { MAX_BULK_ARTISTS } from '@callboard/contract';
import { useLayoutEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { toast } from '@/stores/toast';

function createSelection<Item extends { id: string }>() {
  const store = createStore<{ items: Item[] }>(() => ({ items: [] }));

  function add(more: Item[]) {
    const all = [...new Map([...store.getState().items, ...more].map((i) => [i.id, i])).values()];
    if (all.length > MAX_BULK_ARTISTS) toast(`You can select up to ${MAX_BULK_ARTISTS} at a time.`);
    store.setState({ items: all.slice(0, MAX_BULK_ARTISTS) });
  }

  function toggle(item: Item) {
    const { items } = store.getState();
    const others = items.filter(({ id }) => id !== item.id);
    if (others.length < items.length) store.setState({ items: others });
    else add([item]);
  }

  const remove = (ids: string[]) =>
    store.setState(({ items }) => ({ items: items.filter(({ id }) => !ids.includes(id)) }));

  return { store, add, toggle, remove, clear: () => store.setState({ items: [] }) };
}

/** Chosen rows, in the order of choosing. Its actions never change identity. */
export function useSelection<Item extends { id: string }>() {
  const [{ store, add, toggle, remove, clear }] = useState(createSelection<Item>);
  const { items } = useStore(store);
  return useMemo(() => {
    const ids = new Set(items.map(({ id }) => id));
    return { items, has: (id: string) => ids.has(id), add, toggle, remove, clear };
  }, [items, add, toggle, remove, clear]);
}

/**
 * A selection that holds only rows which are listed, as they now are. It empties when `scope`,
 * which names the list, changes.
 */
export function useListedSelection<Item extends { id: string }>(listed: Item[], scope: string) {
  const selection = useSelection<Item>();
  const { clear } = selection;
  useLayoutEffect(clear, [clear, scope]);
  return useMemo(() => {
    const current = new Map(listed.map((row) => [row.id, row]));
    return { ...selection, items: selection.items.flatMap(({ id }) => current.get(id) ?? []) };
  }, [selection, listed]);
}

export type Selection<Item extends { id: string }> = ReturnType<typeof useSelection<Item>>;
