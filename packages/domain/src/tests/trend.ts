import Big from 'big.js';

import type { Limits } from './judging';
import type { TestResult } from './schemas';
import { READING_PLACES } from '../common/decimal';
import { nameKey } from '../common/names';
import type { TestParam } from '../products/schemas';

/** This many readings in a row, each past the last, are unlikely to be chance. */
export const DRIFT_RUN = 6;

export interface TrendPoint {
  testedAt: string;
  batchNo: string;
  value: number;
  pass: boolean;
}

export interface Trend {
  /** Oldest first. */
  points: TrendPoint[];
  passPercent: number;
  mean: number;
  /** The limit that the last readings are moving towards. */
  driftingTo: keyof Limits | null;
}

function driftOf(values: readonly number[], { min, max }: Limits): Trend['driftingTo'] {
  if (values.length < DRIFT_RUN) return null;
  const run = values.slice(-DRIFT_RUN);
  const steps = run.slice(1).map((value, index) => Math.sign(value - (run[index] ?? value)));
  if (max !== null && steps.every((step) => step > 0)) return 'max';
  return min !== null && steps.every((step) => step < 0) ? 'min' : null;
}

/** The mean has one decimal place more than the finest reading. */
function meanOf(values: readonly number[]): number {
  const finest = Math.max(...values.map((value) => Big(value).toFixed().split('.')[1]?.length ?? 0));
  const total = values.reduce((sum, value) => sum.plus(value), Big(0));
  return total
    .div(values.length)
    .round(Math.min(finest + 1, READING_PLACES))
    .toNumber();
}

/** One parameter over some results, or null if none measured it. Void results and readings in another unit are left out. */
export function trendOf(
  param: TestParam,
  tests: readonly Pick<TestResult, 'readings' | 'testedAt' | 'batchNo' | 'voidedAt'>[],
): Trend | null {
  const points = tests
    .filter((test) => test.voidedAt === null)
    .flatMap(({ readings, testedAt, batchNo }) =>
      readings
        .filter((reading) => nameKey(reading.param) === nameKey(param.name))
        .filter((reading) => reading.kind === param.kind && nameKey(reading.unit) === nameKey(param.unit))
        .map(({ value, pass }) => ({ testedAt, batchNo, value, pass })),
    )
    .sort((first, second) => first.testedAt.localeCompare(second.testedAt));
  if (points.length === 0) return null;
  const values = points.map((point) => point.value);
  return {
    points,
    // Rounded down, so that 100% means no failure at all.
    passPercent: Math.floor((100 * points.filter((point) => point.pass).length) / points.length),
    mean: meanOf(values),
    driftingTo: driftOf(values, param),
  };
}
