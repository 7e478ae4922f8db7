import { REMINDER_DAYS } from './rules';
import { addDays, type Day, instantOn } from '../common/days';

/** iOS keeps only 64 pending notifications. The later ones get their turn as these go by. */
export const MAX_SCHEDULED_REMINDERS = 60;

export function reminderTime(nextDue: Day): Date {
  return instantOn(addDays(nextDue, -REMINDER_DAYS), '09:00');
}

interface Due {
  id: string;
  nextDue: Day;
}

/** What one device has done about each instrument. It is kept there, since each person gets their own reminder. */
export type ReminderLog = Record<string, { notifiedFor: Day; shown: boolean }>;

export interface ReminderPlan<Instrument> {
  /** Still ahead, soonest first. */
  schedule: Instrument[];
  /** Their time has passed without a reminder. */
  show: Instrument[];
  /** Their time passed while the device held the reminder, which it has shown unless it was switched off. */
  wentBy: Instrument[];
  log: ReminderLog;
}

/** `waitingIds` are the instruments whose reminders the device still holds. */
export function planReminders<Instrument extends Due>(
  instruments: readonly Instrument[],
  log: ReminderLog,
  waitingIds: readonly string[],
  now: Date,
): ReminderPlan<Instrument> {
  const plan: ReminderPlan<Instrument> = { schedule: [], show: [], wentBy: [], log: {} };
  for (const instrument of [...instruments].sort((first, second) =>
    first.nextDue.localeCompare(second.nextDue),
  )) {
    const { id, nextDue } = instrument;
    const earlier = log[id]?.notifiedFor === nextDue ? log[id] : undefined;
    if (earlier?.shown || reminderTime(nextDue) <= now) {
      plan.log[id] = { notifiedFor: nextDue, shown: true };
      if (!earlier?.shown) (earlier && !waitingIds.includes(id) ? plan.wentBy : plan.show).push(instrument);
    } else if (plan.schedule.length < MAX_SCHEDULED_REMINDERS) {
      plan.log[id] = { notifiedFor: nextDue, shown: false };
      plan.schedule.push(instrument);
    }
  }
  return plan;
}
