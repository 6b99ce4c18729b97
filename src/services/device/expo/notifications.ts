import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService, PushToken } from '../types';
import { toPermissionStatus } from './permissions';

const ALERT_VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

function toPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

export const notifications: NotificationService = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),

  async configureChannels(names) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync('alerts', {
      name: names.alerts,
      importance: Notifications.AndroidImportance.MAX,
      vibrationPattern: ALERT_VIBRATION_PATTERN_MS,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    });
    await Notifications.setNotificationChannelAsync('updates', {
      name: names.updates,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  // It rejects on Android when the build has no google-services.json.
  getPushToken: () => Notifications.getDevicePushTokenAsync().then(toPushToken, () => null),

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    // It rejects without a push service or a network; the server forgets the token as well.
    await Notifications.unregisterForNotificationsAsync().catch(() => {});
  },

  setMuted(isMuted) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: !isMuted,
        shouldShowList: true,
        shouldPlaySound: !isMuted,
        shouldSetBadge: false,
      }),
    });
  },

  onPushTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toPushToken(token)),
    );
    return () => subscription.remove();
  },

  onTap(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
