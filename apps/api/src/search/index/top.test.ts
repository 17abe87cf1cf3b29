import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Top } from './top';

test('keeps what a full sort would put first, whatever the ties', () => {
  const keys = fc.array(fc.integer({ min: 0, max: 5 }), { maxLength: 900, size: 'max' });
  fc.assert(
    fc.property(keys, fc.integer({ min: 1, max: 700 }), fc.nat(40), (all, size, offset) => {
      const top = new Top(size, (a, b) => (a > b ? -1 : 1));
      all.forEach((key, item) => top.offer(item, key));
      const sorted = all
        .map((key, item) => ({ item, key }))
        .sort((a, b) => a.key - b.key || b.item - a.item);
      expect(top.from(offset)).toEqual(sorted.slice(offset, size));
    }),
  );
});
