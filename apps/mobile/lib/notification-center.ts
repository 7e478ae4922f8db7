import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { followLink, type Notice, showInApp } from './notice';

const channelId = 'alerts';

// Without a handler, a notification that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function isPermitted(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askPermission(): Promise<boolean> {
  // Android 13 and later ask only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t('settings.notificationChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

let firstAsking: Promise<boolean> | undefined;

/** Shows the notice at `at`, or at once. The first notice after a start asks for permission. */
export async function post(notice: Notice, at?: Date): Promise<void> {
  const { id, title, body, link } = notice;
  await (firstAsking ??= askPermission());
  if (!at && !(await isPermitted())) return showInApp(notice);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link }, sound: true },
    trigger: at
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId }
      : { channelId },
  });
}

export async function waitingIds(): Promise<string[]> {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
}

export function cancel(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

export async function clearAll(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that started the app. */
export function followTaps(): () => void {
  const follow = (response: Notifications.NotificationResponse | null): void => {
    const link = response?.notification.request.content.data?.link;
    if (typeof link !== 'string') return;
    Notifications.clearLastNotificationResponse();
    followLink(link);
  };
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
