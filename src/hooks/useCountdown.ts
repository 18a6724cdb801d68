import { useSyncExternalStore } from 'react';

import { getServerNow } from '../utils/serverClock';

const TICK_INTERVAL_MS = 250;

/** An ISO timestamp or milliseconds since the epoch, on the server's clock. */
type Deadline = string | number | undefined;

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

/** All countdowns share one timer, so that they change in the same render. */
function subscribeToTicks(listener: () => void) {
  tickListeners.add(listener);
  tickTimer ??= setInterval(() => tickListeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickTimer);
      tickTimer = undefined;
    }
  };
}

/** Without a deadline the result never changes, so no timer runs. */
function getSubscriber(deadline: Deadline) {
  return deadline === undefined ? subscribeToNothing : subscribeToTicks;
}

function subscribeToNothing() {
  return () => {};
}

function getRemainingSeconds(deadline: Deadline): number {
  const remainingMs = deadline === undefined ? 0 : new Date(deadline).getTime() - getServerNow();
  return Math.max(0, Math.ceil(remainingMs / 1000));
}

/** Returns the whole seconds until `deadline`: 0 once it has passed, or if it is undefined. */
export function useCountdown(deadline: Deadline): number {
  return useSyncExternalStore(getSubscriber(deadline), () => getRemainingSeconds(deadline));
}

/** Like `useCountdown(deadline) > 0`, but re-renders only when the result changes. */
export function useIsBefore(deadline: Deadline): boolean {
  return useSyncExternalStore(getSubscriber(deadline), () => getRemainingSeconds(deadline) > 0);
}

/** Returns the server's time rounded down to `stepMs`, and re-renders at each step. */
export function useServerTime(stepMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.floor(getServerNow() / stepMs) * stepMs);
}
