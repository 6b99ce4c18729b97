import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '@/services/device/expo/notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const DATA = { kind: 'alert', alertId: 'alert-amna' };
const RESPONSE = { notification: { request: { content: { data: DATA } } } };

beforeEach(() => jest.resetAllMocks());

test('the alert channel has maximum importance, on Android only', async () => {
  await notifications.configureChannels({ alerts: 'Alerts', updates: 'Updates' });
  const { MAX, DEFAULT } = Notifications.AndroidImportance;
  const expectedChannels = Platform.select({
    ios: [],
    android: [
      ['alerts', { name: 'Alerts', importance: MAX }],
      ['updates', { name: 'Updates', importance: DEFAULT }],
    ],
  });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(expectedChannels);
});

test('the push token is the raw FCM or APNs token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'raw' });
  expect(await notifications.getPushToken()).toEqual({ token: 'raw', platform: Platform.OS });
});

test('a build without a push service has no push token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error('FirebaseApp is not initialized'),
  );
  expect(await notifications.getPushToken()).toBeNull();
});

test('a rotated token reaches the listener', () => {
  const listener = jest.fn();
  notifications.onPushTokenChange(listener);
  Notifications.addPushTokenListener.mock.calls[0][0]({ data: 'rotated' });
  expect(listener).toHaveBeenCalledWith({ token: 'rotated', platform: Platform.OS });
});

test('a permanent denial is reported as blocked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await notifications.getPermission()).toBe('blocked');
});

test('unregistering removes the notifications on display, even without a push service', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('no Firebase'));
  await notifications.unregister();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([true, false])('a foreground notification follows the mute flag %s', async (isMuted) => {
  notifications.setMuted(isMuted);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({ shouldPlaySound: !isMuted });
});

test('the tap that launched the app is reported and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();
  notifications.onTap(listener);
  expect(listener.mock.calls).toEqual([[DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  notifications.onTap(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);
  expect(listener.mock.calls).toEqual([[DATA]]);
});
