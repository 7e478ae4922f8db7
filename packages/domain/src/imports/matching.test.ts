import fc from 'fast-check';
import { expect, test } from 'vitest';

import { matchRows } from './matching';

const identity = fc.record({
  name: fc.constantFrom('Talc', 'TALC ', 'Chalk', 'Resin'),
  key: fc.constantFrom(null, 'a', 'A', 'b', 'c'),
});
const rows = fc.array(identity, { maxLength: 4 }).map((list) => list.map((one, row) => ({ ...one, row })));
const records = fc.uniqueArray(identity, { maxLength: 4, selector: (one) => one.key?.toLowerCase() ?? one });

test('no two rows change the same record', () => {
  fc.assert(
    fc.property(rows, records, (listed, stored) => {
      const matched = matchRows(listed, stored).flatMap((match) => match.stored ?? []);
      expect(new Set(matched).size).toBe(matched.length);
    }),
  );
});

test('once a file is imported, the same file adds no record', () => {
  fc.assert(
    fc.property(rows, records, (listed, stored) => {
      const first = matchRows(listed, stored);
      fc.pre(first.every((match) => !match.conflict));
      const after = [
        ...stored.filter((record) => first.every((match) => match.stored !== record)),
        ...listed.map(({ name, key }, index) => ({ name, key: key ?? first[index]!.stored?.key })),
      ];
      expect(matchRows(listed, after).filter((match) => !match.stored)).toEqual([]);
    }),
  );
});
