import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Ids } from './ids';

const id = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 128 }),
  fc.string({ unit: fc.constantFrom('a', 'é', '王', '🎭'), minLength: 1, maxLength: 3 }),
);

test('ids of any script are numbered once, found, read back and ordered bytewise', () => {
  fc.assert(
    fc.property(fc.array(id, { size: 'medium' }), id, (added, other) => {
      const ids = new Ids();
      const distinct = [...new Set(added)];
      expect(added.map((each) => ids.add(each))).toEqual(
        added.map((each) => distinct.indexOf(each)),
      );
      for (const each of [...added, other])
        expect(ids.find(each) ?? -1).toBe(distinct.indexOf(each));
      const sorted = [...distinct.keys()].sort((a, b) => ids.compare(a, b));
      expect(sorted.map((code) => ids.textOf(code))).toEqual(
        distinct.sort((a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b))),
      );
    }),
  );
});

test('ids with one hash stay apart', () => {
  expect(crc32('plumless')).toBe(crc32('buckeroo'));
  const ids = new Ids();
  ids.add('plumless');
  expect(ids.find('buckeroo')).toBeUndefined();
  expect([ids.add('buckeroo'), ids.find('plumless'), ids.find('buckeroo')]).toEqual([1, 0, 1]);
});
