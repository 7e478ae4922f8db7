import fc from 'fast-check';
import { expect, test } from 'vitest';

import { periodOf } from './periods';
import { timelineOf } from './timeline';
import { addDays } from '../common/days';
import { sum } from '../common/decimal';

const day = fc.nat(1500).map((offset) => addDays('2026-01-01', offset));

test('the financial year turns on 1 April', () => {
  expect(periodOf('year', '2027-03-31')).toEqual({ from: '2026-04-01', to: '2027-03-31' });
  expect(periodOf('year', '2027-04-01')).toEqual({ from: '2027-04-01', to: '2028-03-31' });
});

test('a period holds its day, and the next one starts the day after it ends', () => {
  fc.assert(
    fc.property(day, fc.constantFrom('today', 'month', 'year'), (today, name) => {
      const { from, to } = periodOf(name, today);
      expect(from! <= today && today <= to!).toBe(true);
      expect(periodOf(name, addDays(to!, 1)).from).toBe(addDays(to!, 1));
    }),
  );
});

test('a timeline keeps the total and runs in order', () => {
  const values = fc.array(fc.record({ label: day, value: fc.nat(9999).map((tenths) => tenths / 10) }));
  fc.assert(
    fc.property(values, (days) => {
      const { bars } = timelineOf(days);
      expect(sum(bars.map(({ value }) => value))).toBe(sum(days.map(({ value }) => value)));
      expect(bars.map(({ label }) => label)).toEqual(bars.map(({ label }) => label).sort());
    }),
  );
});
