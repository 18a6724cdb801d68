import { z } from 'zod';

import { createPersistedStore } from './createStore';

/** The latest trip that this phone has seen active. Its outcome is shown until it is dismissed. */
export const useFollowedTripStore = createPersistedStore({
  name: 'followedTrip',
  version: 1,
  schema: z.object({ tripId: z.string().optional(), isDismissed: z.boolean() }),
  initialState: { isDismissed: false },
});

export function followTrip(tripId: string) {
  if (useFollowedTripStore.getState().tripId !== tripId) {
    useFollowedTripStore.setState({ tripId, isDismissed: false });
  }
}
