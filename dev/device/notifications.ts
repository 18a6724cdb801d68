import type { NotificationData, NotificationsAdapter } from '../../src/services/adapters';
import { useDeviceStore } from './deviceStore';
import { createPermission } from './permission';

const tapListeners = new Set<(data: NotificationData) => void>();

/** Brings the app to the foreground and reports the tap, as a phone does. */
export function tapNotification(data: NotificationData) {
  useDeviceStore.setState({ isInBackground: false });
  tapListeners.forEach((listener) => listener(data));
}

export const notifications: NotificationsAdapter = {
  ...createPermission('notificationPermission'),
  async show(notification) {
    const { notificationPermission, notifications: shown } = useDeviceStore.getState();
    if (notificationPermission === 'granted') {
      const others = shown.filter(({ id }) => id !== notification.id);
      useDeviceStore.setState({ notifications: [...others, notification] });
    }
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
