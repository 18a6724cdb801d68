import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Schemas } from '../api/types';
import type { LocalNotification } from '../services/adapters';
import { usePlatform } from '../services/PlatformContext';
import { useSessionStore } from '../store/sessionStore';
import { i18n } from '../translations';
import { formatMoney } from '../utils/format';
import { applyServerEvent } from './eventHandlers';
import { flushOutboxInBackground, startOutbox } from './outbox';
import { subscribeToServerEvents, useServerEvent } from './serverEvents';
import { startSocket } from './socket';

function buildLocalNotification({ amount, ...data }: Schemas['Notification']): LocalNotification {
  const body = i18n.t(`notifications.kinds.${data.kind}.body`);
  return {
    id: `${data.kind}:${data.reportId ?? data.tripId ?? ''}`,
    title: i18n.t(`notifications.kinds.${data.kind}.title`),
    body: amount
      ? `${i18n.t('notifications.amount', { amount: formatMoney(amount) })} ${body}`
      : body,
    data,
  };
}

/** Runs the socket, its event handlers and the outbox for the current session. */
export function useRealtime() {
  const { notifications } = usePlatform();
  const token = useSessionStore((session) => session.token);

  useEffect(() => {
    if (!token) {
      return;
    }
    const teardowns = [
      subscribeToServerEvents(applyServerEvent),
      subscribeToServerEvents(flushOutboxInBackground),
      startSocket(token),
      startOutbox(),
    ];
    return () => teardowns.forEach((teardown) => teardown());
  }, [token]);

  useServerEvent('notification', (notification) => {
    if (AppState.currentState === 'background') {
      notifications
        .show(buildLocalNotification(notification), i18n.t('notifications.channelName'))
        .catch(console.warn);
    }
  });
}
