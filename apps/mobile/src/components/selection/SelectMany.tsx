import { MAX_BULK_ARTISTS, PAGE_SIZE } from '@callboard/contract';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';

export interface SelectManyProps {
  /** The length of the whole list, loaded or not. */
  total: number;
  /** Selects the list's first rows, and loads them if it must. */
  selectFirst: (count: number) => unknown;
}

/** "First 20", and "All" or as many as one action takes. */
export function SelectMany({ total, selectFirst }: SelectManyProps) {
  const [loading, setLoading] = useState<number>();
  const most = Math.min(total, MAX_BULK_ARTISTS);
  async function select(count: number) {
    setLoading(count);
    await selectFirst(count);
    setLoading(undefined);
  }
  return [PAGE_SIZE, most]
    .filter((count, at) => (at === 0 ? count < most : count > 1))
    .map((count) => (
      <Button
        key={count}
        label={count === total ? `All ${count}` : `First ${count}`}
        spoken={count === total ? `Select all ${count}` : `Select the first ${count}`}
        variant="ghost"
        size="sm"
        className="px-2.5"
        loading={loading === count}
        onPress={() => select(count)}
      />
    ));
}
