import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_SCHEDULED_REMINDERS, planReminders, reminderTime } from './reminders';
import { calibrationState, nextDueOf } from './rules';
import { addDays, dayOf } from '../common/days';

const someDay = fc.integer({ min: 0, max: 20 }).map((days) => addDays('2026-12-20', days));
const someTime = fc.date({ min: new Date('2026-12-15'), max: new Date('2027-01-15'), noInvalidDate: true });
const fleet = fc
  .array(someDay, { maxLength: 90, size: 'max' })
  .map((days) => days.map((nextDue, index) => ({ id: `${index}`, nextDue })));

test('the reminder is at 09:00 IST on the day that the instrument turns Due soon', () => {
  expect(reminderTime(nextDueOf('2026-07-05', 180)).toISOString()).toBe('2026-12-30T03:30:00.000Z');
  fc.assert(
    fc.property(someDay, (nextDue) => {
      const day = dayOf(reminderTime(nextDue));
      const states = [-1, 0, 2, 3].map((days) => calibrationState(nextDue, addDays(day, days)));
      expect(states).toEqual(['ok', 'due_soon', 'due_soon', 'overdue']);
    }),
  );
});

test('however often the app opens, and whatever its clock does, each due date is announced exactly once', () => {
  fc.assert(
    fc.property(fleet, fc.array(fc.tuple(someTime, fc.boolean())), (instruments, openings) => {
      let plan = planReminders([], {}, [], new Date(0));
      const announced = [];
      for (const [now, stillWaiting] of [...openings, [new Date('2027-02-01'), false]]) {
        plan = planReminders(
          instruments,
          plan.log,
          stillWaiting ? plan.schedule.map(({ id }) => id) : [],
          now,
        );
        announced.push(...plan.show, ...plan.wentBy);
        expect(plan.schedule.length).toBeLessThanOrEqual(MAX_SCHEDULED_REMINDERS);
        expect(plan.schedule.filter(({ nextDue }) => reminderTime(nextDue) <= now)).toEqual([]);
        expect([...plan.show, ...plan.wentBy].filter(({ nextDue }) => reminderTime(nextDue) > now)).toEqual(
          [],
        );
      }
      expect(announced.map(({ id }) => id).sort()).toEqual(instruments.map(({ id }) => id).sort());
    }),
  );
});

test('the nearest reminders are the ones scheduled', () => {
  fc.assert(
    fc.property(fleet, (instruments) => {
      const { schedule } = planReminders(instruments, {}, [], new Date(0));
      const soonest = instruments
        .map(({ nextDue }) => nextDue)
        .sort()
        .slice(0, MAX_SCHEDULED_REMINDERS);
      expect(schedule.map(({ nextDue }) => nextDue)).toEqual(soonest);
    }),
  );
});
