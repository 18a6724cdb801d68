import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { ApiError, isRetryableError } from '../api/ApiError';
import { refreshState } from '../api/state';
import type { Unsubscribe } from '../services/adapters';
import { useOutboxStore, type OutboxItem, type OutboxItemOf } from '../store/outboxStore';
import { getBackoffDelayMs } from '../utils/backoff';
import { getServerNow } from '../utils/serverClock';
import { sendOutboxItem } from './outboxSenders';

const MAX_RETRY_DELAY_MS = 15_000;
const MAX_SOS_RETRY_DELAY_MS = 5000;

type NewOutboxItem = {
  [Kind in OutboxItem['kind']]: Omit<OutboxItemOf<Kind>, 'id' | 'queuedAt' | 'errorCode'>;
}[OutboxItem['kind']];

type WorkerOptions = {
  canSend: (item: OutboxItem) => boolean;
  maxRetryDelayMs: number;
  signal: AbortSignal;
};

let workers: (() => Promise<void>)[] = [];

function updateItems(update: (items: OutboxItem[]) => OutboxItem[]) {
  useOutboxStore.setState(({ items }) => ({ items: update(items) }));
}

function markRefused(id: string, error: unknown) {
  const errorCode = error instanceof ApiError ? error.code : 'INTERNAL';
  updateItems((items) => items.map((item) => (item.id === id ? { ...item, errorCode } : item)));
  // A refusal usually means that the trip has changed and its event was lost.
  void refreshState();
}

/** Returns a function that sends the items that `canSend` selects, one at a time and in order. */
function createWorker({ canSend, maxRetryDelayMs, signal }: WorkerOptions) {
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  return async function sendNextItem() {
    const item = useOutboxStore.getState().items.find((next) => !next.errorCode && canSend(next));
    if (!item || isSending || signal.aborted) {
      return;
    }
    clearTimeout(retryTimer);
    isSending = true;
    const startedAtMs = Date.now();
    try {
      await sendOutboxItem(item, signal);
      removeOutboxItem(item.id);
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (!isRetryableError(error)) {
        markRefused(item.id, error);
      } else if (Date.now() - startedAtMs < maxRetryDelayMs) {
        // A slower failure is retried at once, because Android pauses timers while she is on a call.
        retryTimer = setTimeout(sendNextItem, getBackoffDelayMs(failureCount++, maxRetryDelayMs));
        return;
      }
    } finally {
      isSending = false;
    }
    await sendNextItem();
  };
}

/** Sends queued items until the returned function is called. */
export function startOutbox(): Unsubscribe {
  const controller = new AbortController();
  workers = [
    createWorker({
      canSend: (item) => item.kind !== 'sos' && onlineManager.isOnline(),
      maxRetryDelayMs: MAX_RETRY_DELAY_MS,
      signal: controller.signal,
    }),
    // An SOS alert waits neither for earlier items nor for the phone to report a network.
    createWorker({
      canSend: (item) => item.kind === 'sos',
      maxRetryDelayMs: MAX_SOS_RETRY_DELAY_MS,
      signal: controller.signal,
    }),
  ];
  const subscriptions = [onlineManager.subscribe(flushOutbox), focusManager.subscribe(flushOutbox)];
  flushOutbox();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    controller.abort();
  };
}

/** Sends pending items now, without waiting for the retry delay. */
export function flushOutbox() {
  workers.forEach((sendNextItem) => void sendNextItem());
}

/** Android pauses the retry timer in the background, so fixes and server events call this. */
export function flushOutboxInBackground() {
  if (!focusManager.isFocused()) {
    flushOutbox();
  }
}

/** Persists `item`, starts sending it, and returns its id. */
export function enqueueOutboxItem(item: NewOutboxItem): string {
  const id = randomUUID();
  updateItems((items) => [
    ...items,
    { ...item, id, queuedAt: new Date(getServerNow()).toISOString() },
  ]);
  flushOutbox();
  return id;
}

export function removeOutboxItem(id: string) {
  updateItems((items) => items.filter((item) => item.id !== id));
}

/** Returns the pending and the refused items of one kind, oldest first. */
export function useOutboxItems<Kind extends OutboxItem['kind']>(kind: Kind): OutboxItemOf<Kind>[] {
  return useOutboxStore(
    useShallow(({ items }) =>
      items.filter((item): item is OutboxItemOf<Kind> => item.kind === kind),
    ),
  );
}
