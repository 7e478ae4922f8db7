import AsyncStorage from '@react-native-async-storage/async-storage';

import { type Notice, onLinkFollowed } from './notice';
import { cancel, clearAll, followTaps, post, waitingIds } from './notification-center';

const OFF_KEY = 'notifications-off';

export async function notificationsAreOn(): Promise<boolean> {
  return (await AsyncStorage.getItem(OFF_KEY)) === null;
}

/** Switching off also drops whatever was scheduled. */
export async function switchNotifications(on: boolean): Promise<void> {
  if (on) return AsyncStorage.removeItem(OFF_KEY);
  await AsyncStorage.setItem(OFF_KEY, 'yes');
  await clearAll();
}

/** Shows a local notification at `at`, or at once, unless notifications are switched off in Settings. */
export async function notify(notice: Notice, at?: Date): Promise<void> {
  if (await notificationsAreOn()) await post(notice, at);
}

export function onNotificationTap(open: (link: string) => void): () => void {
  const stops = [onLinkFollowed(open), followTaps()];
  return () => stops.forEach((stop) => stop());
}

export { cancel as cancelNotification, clearAll as clearNotifications, waitingIds as waitingNotificationIds };
