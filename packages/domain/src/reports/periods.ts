import { addDays, type Day, financialYearOf } from '../common/days';

/** Both ends are included, and either may be open. */
export interface Period {
  from?: Day;
  to?: Day;
}

export const PERIOD_NAMES = ['all', 'today', 'month', 'year'] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

const LONGEST_MONTH = 31;

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

export function firstOfNextMonth(day: Day): Day {
  return firstOfMonth(addDays(firstOfMonth(day), LONGEST_MONTH));
}

/** A month and a year run to their last day, since orders can be due later than today. */
export function periodOf(name: PeriodName, today: Day): Period {
  const year = financialYearOf(today);
  return {
    all: {},
    today: { from: today, to: today },
    month: { from: firstOfMonth(today), to: addDays(firstOfNextMonth(today), -1) },
    year: { from: `${year}-04-01`, to: `${year + 1}-03-31` },
  }[name];
}
