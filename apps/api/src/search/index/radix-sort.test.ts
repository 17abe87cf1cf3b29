import { expect, test } from 'vitest';
import { sortByKey } from './radix-sort';

test('sorts by all 32 bits, and keeps ties in order', async () => {
  const keys = Uint32Array.from({ length: 5000 }, (_, at) => Math.imul(at % 1999, 0x9e3779b1));
  const slots = [...keys.keys()].filter((slot) => slot % 7 !== 0);
  const sorted = await sortByKey(Uint32Array.from(slots), keys);
  expect([...sorted]).toEqual(slots.toSorted((a, b) => keys[a] - keys[b]));
});
