import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import Toast from 'react-native-toast-message';

import { syncReminders } from './calibration-reminders';
import { onNotificationTap, switchNotifications } from './notifications';

const mockWaiting = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-toast-message', () => ({ show: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(
    async (request) => request.trigger.date && mockWaiting.set(request.identifier, request),
  ),
  getAllScheduledNotificationsAsync: async () => [...mockWaiting.values()],
  cancelScheduledNotificationAsync: async (id) => mockWaiting.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockWaiting.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const scale = { id: 'scale', name: 'Scale', serial: 'S-1', siteName: 'Plant', nextDue: '2026-07-09' };
const requests = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const triggers = () => requests().map(({ trigger }) => trigger);
const dateTrigger = (time) => ({ type: 'date', date: new Date(time), channelId: 'alerts' });

function openAt(time, instruments = [scale]) {
  jest.useFakeTimers({ now: new Date(time), advanceTimers: true });
  jest.clearAllMocks();
  return syncReminders('member', instruments, new Date(time));
}

beforeEach(async () => {
  mockWaiting.clear();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('check 6: before 09:00, an instrument due in 2 days gets a trigger for 09:00 today', async () => {
  await openAt('2026-07-07T08:59:00+05:30');
  expect(triggers()).toEqual([dateTrigger('2026-07-07T09:00:00+05:30')]);
});

test('check 6: after 09:00 it shows at once, only once, and a tap opens the instrument', async () => {
  await Promise.all([openAt('2026-07-07T09:01:00+05:30'), syncReminders('member', [scale], new Date())]);
  expect(triggers()).toEqual([{ channelId: 'alerts' }]);

  const open = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: requests()[0] } });
  onNotificationTap(open)();
  expect(open.mock.calls).toEqual([['/instruments/scale']]);

  await openAt('2026-07-08T09:01:00+05:30');
  expect(triggers()).toEqual([]);
});

test('an early calibration replaces the reminder, and removing the instrument ends it', async () => {
  await openAt('2026-07-01T12:00:00+05:30');
  await openAt('2026-07-05T12:00:00+05:30', [{ ...scale, nextDue: '2027-01-01' }]);
  expect([...mockWaiting.values()].map(({ trigger }) => trigger)).toEqual([
    dateTrigger('2026-12-30T09:00:00+05:30'),
  ]);
  await openAt('2026-07-05T12:01:00+05:30', []);
  expect(mockWaiting.size).toBe(0);
});

test('a reminder that the phone never fired is caught on opening', async () => {
  await openAt('2026-07-01T12:00:00+05:30');
  await openAt('2026-07-07T12:00:00+05:30');
  expect(triggers()).toEqual([{ channelId: 'alerts' }]);
  expect(mockWaiting.size).toBe(0);
});

test('one that went by while the app was closed is mentioned in the app, with no second notification', async () => {
  await openAt('2026-07-01T12:00:00+05:30');
  mockWaiting.clear();
  await openAt('2026-07-07T12:00:00+05:30');
  expect(triggers()).toEqual([]);
  expect(Toast.show).toHaveBeenCalledTimes(1);
});

test('switching notifications off drops the reminders, and switching on brings them back', async () => {
  await openAt('2026-07-01T12:00:00+05:30');
  await switchNotifications(false);
  await openAt('2026-07-02T12:00:00+05:30');
  expect(mockWaiting.size).toBe(0);
  await switchNotifications(true);
  await openAt('2026-07-03T12:00:00+05:30');
  expect(mockWaiting.size).toBe(1);
});
