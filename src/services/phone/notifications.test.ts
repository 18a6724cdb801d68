import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const DATA = { kind: 'message', tripId: 'trip-1' };
const TAP = {
  notification: { request: { content: { data: DATA as Record<string, unknown> } } },
} as Notifications.NotificationResponse;

it('shows a notification at once on a high-importance channel', async () => {
  await notifications.show({ id: 'message', title: 'Title', body: 'Body', data: DATA }, 'Rides');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('rides', {
    name: 'Rides',
    importance: Notifications.AndroidImportance.HIGH,
  });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'message',
    content: { title: 'Title', body: 'Body', data: DATA, sound: true },
    trigger: { channelId: 'rides' },
  });
});

it.each([
  { input: { granted: false, canAskAgain: true, status: 'denied' }, expected: 'undetermined' },
  { input: { granted: false, canAskAgain: false, status: 'denied' }, expected: 'blocked' },
  { input: { granted: true, canAskAgain: true, status: 'granted' }, expected: 'granted' },
])('reports the permission of Android 13 as $expected', async ({ input, expected }) => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue(input as Notifications.NotificationPermissionsStatus);

  expect(await notifications.getPermission()).toBe(expected);
});

it('reports a tap', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall?.[0](TAP);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

it('reports and clears the tap that launched the app', () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(TAP);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
