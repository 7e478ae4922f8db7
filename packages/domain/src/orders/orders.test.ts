import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dispatchProblem, spreadOverBatches } from './dispatching';
import { materialUse, needFor } from './materials';
import { documentNumber, placeInSeries } from './numbers';
import { endingOf, roomOn } from './quantities';
import { isStep, ORDER_STATUSES } from './status';
import { add, sum } from '../common/decimal';
import { nameKey } from '../common/names';

const amount = fc.integer({ min: 1, max: 99_999_999 }).map((units) => units / 10_000);
const amountOrZero = fc.oneof(fc.constant(0), amount);

test('an order moves one step forward, or is cancelled before it has ended', () => {
  const targets = ORDER_STATUSES.map((from) => [from, ORDER_STATUSES.filter((to) => isStep(from, to))]);
  expect(Object.fromEntries(targets)).toEqual({
    draft: ['confirmed', 'cancelled'],
    confirmed: ['in_production', 'cancelled'],
    in_production: ['quality_check', 'cancelled'],
    quality_check: ['dispatched', 'cancelled'],
    dispatched: ['closed', 'cancelled'],
    closed: [],
    cancelled: [],
  });
});

test('a suggested number tells its place in the series', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2000, max: 2099 }),
      fc.integer({ min: 1, max: 999_999 }),
      (year, serial) => {
        expect(placeInSeries(nameKey(documentNumber('WO', year, serial)))).toEqual({ year, serial });
      },
    ),
  );
});

test('however a dispatch is split, it is accepted exactly when the line stays within 10% over', () => {
  fc.assert(
    fc.property(amount, fc.array(amount, { minLength: 1, maxLength: 4 }), (quantity, parts) => {
      const line = { id: 'line', unit: 'kg', quantity, dispatched: 0 };
      const problemWith = (amounts) =>
        dispatchProblem(
          { lines: [line], failedProductIds: [] },
          { lines: amounts.map((part) => ({ lineId: 'line', quantity: part })) },
          'admin',
        );
      expect(problemWith(parts) === undefined).toBe(Big(sum(parts)).lte(Big(quantity).times(1.1)));
      expect(problemWith([roomOn(line)])).toBeUndefined();
      expect(problemWith([roomOn(line), 0.0001])?.code).toBe('over_allowance');
    }),
  );
});

test('an order is far short exactly when a line is under 90%', () => {
  fc.assert(
    fc.property(
      fc.array(fc.record({ quantity: amount, dispatched: amountOrZero }), { maxLength: 3 }),
      (lines) => {
        expect(endingOf(lines) === 'far_short').toBe(
          lines.some((line) => Big(line.quantity).times(0.9).gt(line.dispatched)),
        );
      },
    ),
  );
});

test('a need is the least quantity that covers the recipe', () => {
  fc.assert(
    fc.property(amount, amount, fc.integer({ min: 1, max: 1000 }), (units, quantity, per) => {
      const need = Big(needFor(units, { quantity, per }));
      expect(need.times(per).gte(Big(units).times(quantity))).toBe(true);
      expect(need.minus(0.0001).times(per).lt(Big(units).times(quantity))).toBe(true);
    }),
  );
});

test('stock and hand issues together meet the need, and hand issues go first', () => {
  fc.assert(
    fc.property(amount, amount, amountOrZero, (units, quantity, unused) => {
      const part = { productId: 'material', quantity, per: 10, unused };
      const [use] = materialUse(units, [part]);
      expect(add(use.quantity, use.fromIssued)).toBe(needFor(units, part));
      expect(use.fromIssued).toBe(Math.min(unused, needFor(units, part)));
    }),
  );
});

test('a suggested dispatch adds up, and takes no more of a batch than is left of it', () => {
  const entry = fc.record({
    batchNo: fc.constantFrom('F1', 'f1', 'F2', null),
    quantity: amount,
    voidedAt: fc.constantFrom(null, 'then'),
  });
  fc.assert(
    fc.property(fc.array(entry), amount, amount, (entries, sent, wanted) => {
      const order = {
        production: entries.map((each) => ({ ...each, lineId: 'line' })),
        dispatches: [{ lines: [{ lineId: 'line', batches: [{ batchNo: 'F1', quantity: sent }] }] }],
      };
      const parts = spreadOverBatches(order, 'line', wanted);
      const ofFirstBatch = (rows) =>
        sum(
          rows
            .filter((row) => row.batchNo?.toUpperCase() === 'F1' && !row.voidedAt)
            .map((row) => row.quantity),
        );
      expect(sum(parts.map((part) => part.quantity))).toBe(wanted);
      expect(ofFirstBatch(parts)).toBeLessThanOrEqual(Math.max(0, add(ofFirstBatch(entries), -sent)));
    }),
  );
});
