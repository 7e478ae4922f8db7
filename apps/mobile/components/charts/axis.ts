import { formatNumber } from '@factory-ops/domain/common/decimal';

/** The chart library mislabels fractions and offsets, so it is given heights on this scale and ready labels. */
export const AXIS_TOP = 100;
const WANTED_SECTIONS = 4;

export interface Axis {
  /** From the bottom up. */
  labels: string[];
  heightOf(value: number): number;
}

/** An axis of round steps that takes in every value. */
export function axisFor(values: readonly number[]): Axis {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const roughStep = (high - low || Math.abs(high) || 1) / WANTED_SECTIONS;
  const exponent = Math.floor(Math.log10(roughStep));
  const step = ([1, 2, 5].find((digit) => digit * 10 ** exponent >= roughStep) ?? 10) * 10 ** exponent;
  const first = Math.floor(low / step);
  const sections = Math.max(1, Math.ceil(high / step) - first);
  return {
    labels: Array.from({ length: sections + 1 }, (_, index) =>
      formatNumber(Number(((first + index) * step).toFixed(Math.max(0, -exponent)))),
    ),
    heightOf: (value) => ((value / step - first) / sections) * AXIS_TOP,
  };
}
