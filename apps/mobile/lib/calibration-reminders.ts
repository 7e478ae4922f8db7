import { formatDay } from '@factory-ops/domain/common/days';
import { planReminders, type ReminderLog, reminderTime } from '@factory-ops/domain/instruments/reminders';
import type { Instrument } from '@factory-ops/domain/instruments/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';

import { type Notice, showInApp } from './notice';
import { cancelNotification, notificationsAreOn, notify, waitingNotificationIds } from './notifications';

const ID_PREFIX = 'calibration:';

function noticeFor({ id, name, serial, siteName, nextDue }: Instrument): Notice {
  return {
    id: `${ID_PREFIX}${id}`,
    title: t('instruments.reminderTitle', { name }),
    body: t('instruments.reminderBody', { serial, site: siteName, date: formatDay(nextDue) }),
    link: `/instruments/${id}`,
  };
}

async function bringUpToDate(
  memberId: string,
  instruments: readonly Instrument[],
  openedAt: Date,
): Promise<void> {
  if (!(await notificationsAreOn())) return;
  const logKey = `reminders:${memberId}`;
  const log = JSON.parse((await AsyncStorage.getItem(logKey)) ?? '{}') as ReminderLog;
  const waiting = (await waitingNotificationIds()).filter((id) => id.startsWith(ID_PREFIX));
  const plan = planReminders(
    instruments,
    log,
    waiting.map((id) => id.slice(ID_PREFIX.length)),
    new Date(),
  );

  await Promise.all(waiting.map(cancelNotification));
  for (const instrument of plan.schedule)
    await notify(noticeFor(instrument), reminderTime(instrument.nextDue));
  for (const instrument of plan.show) await notify(noticeFor(instrument));
  // Android silently drops a reminder whose time passed while the phone was off, and a closed tab fires none.
  const whileAway = plan.wentBy.find(({ nextDue }) => reminderTime(nextDue) < openedAt);
  if (whileAway) showInApp(noticeFor(whileAway));
  await AsyncStorage.setItem(logKey, JSON.stringify(plan.log));
}

let latestRun: Promise<void> = Promise.resolve();

/** Makes the device's reminders match `instruments`. Runs take turns, so that none is shown twice. */
export function syncReminders(
  memberId: string,
  instruments: readonly Instrument[],
  openedAt: Date,
): Promise<void> {
  const run = (): Promise<void> => bringUpToDate(memberId, instruments, openedAt);
  latestRun = latestRun.then(run, run);
  return latestRun;
}
