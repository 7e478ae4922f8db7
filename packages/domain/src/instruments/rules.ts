import { addDays, type Day } from '../common/days';

export const REMINDER_DAYS = 2;
export const MAX_INTERVAL_DAYS = 3660;

export type CalibrationState = 'ok' | 'due_soon' | 'overdue';

export function nextDueOf(lastCalibrated: Day, intervalDays: number): Day {
  return addDays(lastCalibrated, intervalDays);
}

/** The furthest due date that already needs attention today. */
export function dueSoonUntil(today: Day): Day {
  return addDays(today, REMINDER_DAYS);
}

/** An instrument may still be used on its due date. */
export function calibrationState(nextDue: Day, today: Day): CalibrationState {
  if (nextDue < today) return 'overdue';
  return nextDue <= dueSoonUntil(today) ? 'due_soon' : 'ok';
}
