import type { Reading, UntestedParam } from './schemas';
import { nameKey } from '../common/names';
import type { Problem } from '../common/problems';
import type { TestParam } from '../products/schemas';

export const OK = 1;
export const NOT_OK = 0;

export interface Limits {
  min: number | null;
  max: number | null;
}

/** Both limits are included, and a limit of 0 is a limit. */
export function passes(value: number, { min, max }: Limits): boolean {
  return (min === null || value >= min) && (max === null || value <= max);
}

/** An optional parameter needs a reading too while it is what failed last time, or leaving it out would lift a hold. */
export function needsReading(param: TestParam, failedBefore: readonly string[]): boolean {
  return !param.optional || failedBefore.some((name) => nameKey(name) === nameKey(param.name));
}

export function failedParams(test: { readings: readonly Reading[] }): string[] {
  return test.readings.filter((reading) => !reading.pass).map((reading) => reading.param);
}

export interface Verdict {
  readings: Reading[];
  notTested: UntestedParam[];
  overallPass: boolean;
}

export type Judgement =
  { verdict: Verdict; problems?: undefined } | { verdict?: undefined; problems: Record<string, Problem> };

/** Judges what was measured against a product's parameters. Problems are keyed by the request's field. */
export function judge(
  params: readonly TestParam[],
  measured: readonly { param: string; value?: number | null }[],
  failedBefore: readonly string[] = [],
): Judgement {
  const problems: Record<string, Problem> = {};
  const readings: Reading[] = [];
  const notTested: UntestedParam[] = [];
  const paramKeys = params.map((param) => nameKey(param.name));
  const measuredKeys = measured.map(({ param }) => nameKey(param));

  measured.forEach(({ param }, index) => {
    if (paramKeys.includes(nameKey(param))) return;
    problems[`readings.${index}.param`] = { code: 'unknown_param', params: { param } };
  });
  for (const param of params) {
    const { name, unit, min, max, kind } = param;
    const index = measuredKeys.indexOf(nameKey(name));
    const field = index < 0 ? 'readings' : `readings.${index}.value`;
    const value = measured[index]?.value ?? null;
    if (value === null && needsReading(param, failedBefore)) {
      problems[field] ??= { code: 'reading_missing', params: { param: name } };
    } else if (value === null) {
      notTested.push({ param: name, unit, min, max, kind });
    } else if (kind === 'check' && value !== OK && value !== NOT_OK) {
      problems[field] = { code: 'not_ok_or_not_ok', params: { param: name } };
    } else {
      readings.push({ param: name, value, pass: passes(value, param), unit, min, max, kind });
    }
  }

  if (Object.keys(problems).length > 0) return { problems };
  if (readings.length === 0) return { problems: { readings: { code: 'no_readings' } } };
  return { verdict: { readings, notTested, overallPass: readings.every((reading) => reading.pass) } };
}
