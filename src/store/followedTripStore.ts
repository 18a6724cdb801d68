import { z } from 'zod';

import type { Trip } from '../api/types';
import { createPersistedStore } from './createStore';

/** The latest trip that this phone has seen active. Its outcome is shown until it is dismissed. */
export const useFollowedTripStore = createPersistedStore({
  name: 'followedTrip',
  version: 1,
  schema: z.object({
    tripId: z.string().optional(),
    /** A completion dismissed offline is shown again if the trip turns out to be cancelled. */
    dismissedStatus: z.string().optional(),
    ratingSkipCount: z.number(),
  }),
  initialState: { ratingSkipCount: 0 },
});

export function followTrip(tripId: string) {
  if (useFollowedTripStore.getState().tripId !== tripId) {
    useFollowedTripStore.setState({ tripId, ratingSkipCount: 0 }, true);
  }
}

export function dismissTripOutcome({ status }: Trip) {
  useFollowedTripStore.setState({ dismissedStatus: status });
}

/** Counts here as well as on the server, so that a skip without a network also counts. */
export function skipRatingPrompt(trip: Trip) {
  useFollowedTripStore.setState(({ ratingSkipCount }) => ({
    dismissedStatus: trip.status,
    ratingSkipCount: Math.max(ratingSkipCount, trip.ratingSkipCount) + 1,
  }));
}

/** Brings back a rating prompt that has been skipped exactly once. Called on launch. */
export function repeatRatingPrompt() {
  if (useFollowedTripStore.getState().ratingSkipCount === 1) {
    useFollowedTripStore.setState({ dismissedStatus: undefined });
  }
}
