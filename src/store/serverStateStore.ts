import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

import type { ServerState, User } from '../api/types';
import { createPersistedStore, matchShape } from './createStore';
import { followTrip } from './followedTripStore';

const captainShape = z.object({ name: z.string(), vehicle: z.object({ plate: z.string() }) });

const tripShape = z.object({
  id: z.string(),
  status: z.string(),
  fare: z.number(),
  passenger: z.object({ name: z.string() }),
  captain: captainShape,
});

/** The last known `/me/state`, which a restart without a network shows. */
const useServerStateStore = createPersistedStore({
  name: 'serverState',
  version: 1,
  schema: z.object({
    state: matchShape<ServerState>({
      user: z.object({ id: z.string(), name: z.string(), roles: z.array(z.string()) }),
      request: z.object({ pickup: z.object({}), dropoff: z.object({}) }).optional(),
      offers: z.array(z.object({ captain: captainShape })),
      trip: tripShape.optional(),
      lastTrip: tripShape.optional(),
    }).optional(),
  }),
  initialState: {},
});

export function getServerState(): ServerState | undefined {
  return useServerStateStore.getState().state;
}

/** Returns the active or the last trip, if it is `tripId`. */
export function selectTrip(state: ServerState | undefined, tripId: string | undefined) {
  return [state?.trip, state?.lastTrip].find((trip) => trip?.id === tripId);
}

/** Unchanged parts keep their identity, so that their subscribers do not re-render. */
export function setServerState(state: ServerState) {
  useServerStateStore.setState({ state: replaceEqualDeep(getServerState(), state) });
  if (state.trip) {
    followTrip(state.trip.id);
  }
}

/**
 * Returns a part of `/me/state`, or undefined while signed out. `selector` must return a
 * primitive or an existing part of the state, never a new object or array.
 */
export function useServerState<Value>(selector: (state: ServerState) => Value): Value | undefined {
  return useServerStateStore(({ state }) => state && selector(state));
}

/** Returns the signed-in user, and throws on a screen that is shown while signed out. */
export function useUser(): User {
  const user = useServerState((state) => state.user);
  if (!user) {
    throw new Error('useUser requires a signed-in user');
  }
  return user;
}
