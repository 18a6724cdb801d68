import * as Notifications from 'expo-notifications';

import type { NotificationsAdapter } from '../adapters';
import { createPermissionAdapter } from './permission';

const CHANNEL_ID = 'rides';

// Without a handler, the library drops a notification that arrives in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Android 13 and later report `denied` before the first request, so a permission that can still be
 * requested counts as undetermined. The system shows its dialog at most twice.
 */
async function readPermission() {
  const response = await Notifications.getPermissionsAsync();
  return response.canAskAgain ? { ...response, status: 'undetermined' } : response;
}

export const notifications: NotificationsAdapter = {
  ...createPermissionAdapter(readPermission, Notifications.requestPermissionsAsync),

  async show({ id, title, body, data }, channelName) {
    // Creates or renames the Android channel, and does nothing on iOS.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse) {
      // Otherwise the next subscriber would receive this tap as the one that launched the app.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      reportTap(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
