import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useMarkMessagesReadMutation, useMessagesQuery } from '../../api/messages';
import { flattenPages } from '../../api/pagination';
import { getPollIntervalMs } from '../../api/state';
import type { Message, Trip } from '../../api/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOutboxItems } from '../../realtime/outbox';
import { useIsSocketConnected } from '../../realtime/socket';
import type { OutboxItemOf } from '../../store/outboxStore';
import { useUser } from '../../store/serverStateStore';
import { formatTime } from '../../utils/dates';
import { isTripEnded } from '../../utils/tripStatus';
import type { MessageStatus } from '../MessageBubble';

type ChatEntry = {
  id: string;
  body: string;
  isOwn: boolean;
  time?: string;
  status?: MessageStatus;
};

function buildSentEntry(
  { id, body, senderId, sentAt, readAt }: Message,
  userId: string,
): ChatEntry {
  const isOwn = senderId === userId;
  const status = readAt ? 'read' : 'delivered';
  return { id, body, isOwn, time: formatTime(sentAt), status: isOwn ? status : undefined };
}

function buildQueuedEntry({ id, body, errorCode }: OutboxItemOf<'message'>): ChatEntry {
  return { id, body, isOwn: true, status: errorCode ? 'failed' : 'pending' };
}

/** Marks the chat as read when `unreadMessageId` changes, but only while she can see it. */
function useMarkAsRead(tripId: string, unreadMessageId: string | undefined) {
  const { mutate } = useMarkMessagesReadMutation(tripId);
  const isScreenFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();

  useEffect(() => {
    if (unreadMessageId && isScreenFocused && isForeground && isOnline) {
      mutate();
    }
  }, [unreadMessageId, isScreenFocused, isForeground, isOnline, mutate]);
}

/** Returns the messages of the outbox and of the server as one list, newest first. */
export function useChat(trip: Trip) {
  const user = useUser();
  const pollIntervalMs = getPollIntervalMs(useIsSocketConnected());
  const query = useMessagesQuery(trip.id, !isTripEnded(trip.status) && pollIntervalMs);
  const messages = flattenPages(query.data);
  // The server already has a queued message whose response was lost.
  const queuedItems = useOutboxItems('message').filter(
    (item) => item.tripId === trip.id && !messages.some(({ id }) => id === item.id),
  );

  useMarkAsRead(
    trip.id,
    messages.find(({ senderId, readAt }) => senderId !== user.id && !readAt)?.id,
  );

  const entries = [
    ...queuedItems.map(buildQueuedEntry).reverse(),
    ...messages.map((message) => buildSentEntry(message, user.id)),
  ];
  return { query, entries };
}
