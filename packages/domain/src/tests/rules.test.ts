import fc from 'fast-check';
import { expect, test } from 'vitest';

import { judge, passes } from './judging';
import { DRIFT_RUN, trendOf } from './trend';

const param = (fields = {}) => ({
  name: 'pH',
  unit: '',
  min: null,
  max: null,
  kind: 'number' as const,
  optional: false,
  ...fields,
});
const value = fc.integer({ min: -1e9, max: 1e9 }).map((millionths) => millionths / 1e6);
const limit = fc.option(value);
const resultsOf = (measured, values) =>
  values.map((reading, index) => ({
    ...judge([measured], [{ param: measured.name, value: reading }]).verdict,
    batchNo: '',
    voidedAt: null,
    testedAt: new Date(index * 1000).toISOString(),
  }));

test('a reading on a limit passes, and one a millionth past it fails', () => {
  fc.assert(
    fc.property(fc.integer(), (millionths) => {
      const limits = { min: millionths / 1e6, max: millionths / 1e6 };
      expect([-1, 0, 1].map((step) => passes((millionths + step) / 1e6, limits))).toEqual([
        false,
        true,
        false,
      ]);
    }),
  );
});

test('a result passes only if no reading is out of its limits, in whatever order they are sent', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ min: limit, max: limit, value }), { minLength: 1 }), (rows) => {
      const params = rows.map(({ min, max }, index) => param({ name: `P${index}`, min, max }));
      const measured = rows.map((row, index) => ({ param: `p${index}`, value: row.value })).reverse();
      const outside = rows.filter(
        (row) => row.value < (row.min ?? -Infinity) || row.value > (row.max ?? Infinity),
      );
      const { verdict } = judge(params, measured);
      expect(verdict.overallPass).toBe(outside.length === 0);
      expect(verdict.readings.map((reading) => reading.value)).toEqual(rows.map((row) => row.value));
    }),
  );
});

test('a blank is refused unless its parameter is optional and did not fail before', () => {
  const params = [param(), param({ name: 'Odour', optional: true })];
  const measured = [
    { param: 'pH', value: 0 },
    { param: 'Odour', value: null },
  ];
  expect(judge(params, measured).verdict).toMatchObject({
    overallPass: true,
    notTested: [{ param: 'Odour' }],
  });
  expect(judge(params, measured, ['ODOUR']).problems).toEqual({
    'readings.1.value': { code: 'reading_missing', params: { param: 'Odour' } },
  });
  expect(judge([params[1]], [measured[1]]).problems).toEqual({ readings: { code: 'no_readings' } });
});

test('the mean lies among the readings, and the pass rate is 100 only with no failure', () => {
  fc.assert(
    fc.property(fc.array(value, { minLength: 1, maxLength: 200 }), value, (values, max) => {
      const trend = trendOf(param({ max }), resultsOf(param({ max }), values).reverse());
      expect(trend.points.map((point) => point.value)).toEqual(values);
      expect(trend.mean).toBeGreaterThanOrEqual(Math.min(...values));
      expect(trend.mean).toBeLessThanOrEqual(Math.max(...values));
      expect(trend.passPercent === 100).toBe(values.every((reading) => reading <= max));
    }),
  );
});

test('a trend leaves out void results and readings in another unit', () => {
  const [kept, voided] = resultsOf(param(), [0.1, 9]);
  const tests = [
    kept,
    { ...voided, voidedAt: voided.testedAt },
    ...resultsOf(param({ unit: 'g' }), [500]),
    ...resultsOf(param(), [0.2]),
  ];
  expect(trendOf(param(), tests).mean).toBe(0.15);
  expect(trendOf(param({ name: 'Other' }), tests)).toBeNull();
});

test('a steady run towards a limit is drift, before any reading fails', () => {
  const rising = Array.from({ length: DRIFT_RUN }, (_, step) => 100 + step);
  const drift = (limits, values) => trendOf(param(limits), resultsOf(param(limits), values)).driftingTo;
  expect(drift({ max: 110 }, rising)).toBe('max');
  expect(drift({ min: 95 }, rising.toReversed())).toBe('min');
  expect(drift({ min: 95 }, rising)).toBeNull();
  expect(drift({ max: 110 }, rising.slice(1))).toBeNull();
});
