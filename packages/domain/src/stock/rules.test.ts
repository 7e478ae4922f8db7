import fc from 'fast-check';
import { expect, test } from 'vitest';

import { allocate } from './allocation';
import { holdReasons } from './holds';
import { limitCrossed, quantityToBuy } from './levels';
import { entryTime } from './movements';
import { add, subtract, sum } from '../common/decimal';

const amount = fc.integer({ min: 0, max: 5_000_000 }).map((units) => units / 10_000);
const batches = fc.array(fc.record({ onHold: fc.boolean(), quantity: amount }), { maxLength: 6 });

test('an allocation adds up, spares held batches, and empties older stock first', () => {
  fc.assert(
    fc.property(amount, amount, batches, (wanted, unbatched, stock) => {
      const { taken, missing } = allocate(
        wanted,
        add(unbatched, sum(stock.map((batch) => batch.quantity))),
        stock,
      );
      const free = stock.filter((batch) => !batch.onHold && batch.quantity > 0);
      expect(sum([Math.min(wanted, unbatched), missing, ...taken.map((part) => part.quantity)])).toBe(wanted);
      expect(missing).toBe(
        Math.max(0, subtract(wanted, sum([unbatched, ...free.map((batch) => batch.quantity)]))),
      );
      expect(taken.map((part) => part.batch)).toEqual(free.slice(0, taken.length));
      for (const part of taken.slice(0, -1)) expect(part.quantity).toBe(part.batch.quantity);
    }),
  );
});

test('a limit is crossed only from its allowed side', () => {
  fc.assert(
    fc.property(amount, amount, amount, amount, (onHand, after, min, span) => {
      const max = add(min, span);
      const expected =
        onHand >= min && after < min ? 'low' : onHand <= max && after > max ? 'over' : undefined;
      expect(limitCrossed({ onHand, min, max }, subtract(after, onHand))).toBe(expected);
    }),
  );
});

test('an entry is never dated after its arrival, whatever the clock of the device', () => {
  const now = new Date('2027-01-06T10:00:00Z');
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2026-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
      (queued) => {
        expect(Date.parse(entryTime({ queuedAt: queued.toISOString() }, now))).toBe(Math.min(+queued, +now));
      },
    ),
  );
});

test('a release overrules the failures so far, and a return waits for any test', () => {
  const facts = {
    latestTests: { sample: { id: 'a', passed: false } },
    returned: false,
    releasedAt: null,
    releasedTestIds: [],
  };
  expect(holdReasons(facts)).toEqual(['sample']);
  expect(holdReasons({ ...facts, releasedTestIds: ['a'] })).toEqual([]);
  expect(holdReasons({ ...facts, releasedTestIds: ['earlier'] })).toEqual(['sample']);
  expect(holdReasons({ ...facts, returned: true, latestTests: {} })).toEqual(['customer_return']);
  expect(holdReasons({ ...facts, returned: true })).toEqual(['sample']);
});

test('a purchase covers the orders and leaves the min', () => {
  expect(quantityToBuy({ needed: 300, available: 50, min: 200, belowMin: 150 })).toBe(450);
  expect(quantityToBuy({ needed: 0, available: 900, min: 200, belowMin: 150 })).toBe(150);
});
