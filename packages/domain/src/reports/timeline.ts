import { firstOfMonth, firstOfNextMonth } from './periods';
import { addDays, type Day, daysBetween } from '../common/days';
import { add } from '../common/decimal';

export interface DatedValue {
  label: Day;
  value: number;
}

const MOST_DAILY_BARS = 31;

/** Bars from the first day to the last with no gap left out: one a day, or one a month past 31 days. */
export function timelineOf(days: readonly DatedValue[]): { step: 'day' | 'month'; bars: DatedValue[] } {
  const dates = days.map(({ label }) => label).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return { step: 'day', bars: [] };
  const daily = daysBetween(first, last) < MOST_DAILY_BARS;
  const barOf = (day: Day): Day => (daily ? day : firstOfMonth(day));
  const values = new Map<Day, number>();
  for (let day = barOf(first); day <= last; day = daily ? addDays(day, 1) : firstOfNextMonth(day)) {
    values.set(day, 0);
  }
  for (const { label, value } of days) values.set(barOf(label), add(values.get(barOf(label)) ?? 0, value));
  return { step: daily ? 'day' : 'month', bars: [...values].map(([label, value]) => ({ label, value })) };
}
