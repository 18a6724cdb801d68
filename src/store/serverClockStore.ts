import { z } from 'zod';

import { setServerClockOffset } from '../utils/serverClock';
import { createPersistedStore } from './createStore';

/** A smaller difference is network jitter, and applying it would make countdowns stutter. */
const MIN_CORRECTION_MS = 1000;

const useServerClockStore = createPersistedStore({
  name: 'serverClock',
  version: 1,
  schema: z.object({ offsetMs: z.number() }),
  initialState: { offsetMs: 0 },
});

useServerClockStore.subscribe(({ offsetMs }) => setServerClockOffset(offsetMs));

/** Records that the server's clock read `serverTime` when the phone's read `phoneTimeMs`. */
export function syncServerClock(serverTime: string, phoneTimeMs: number) {
  const offsetMs = Date.parse(serverTime) - phoneTimeMs;
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) >= MIN_CORRECTION_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}
