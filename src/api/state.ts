import { useQuery } from '@tanstack/react-query';

import { syncServerClock } from '../store/serverClockStore';
import {
  getServerState,
  selectTrip,
  setServerState,
  useServerState,
} from '../store/serverStateStore';
import { isLaterStatus, isTripEnded } from '../utils/tripStatus';
import { api } from './client';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { ServerState, Trip } from './types';

const POLL_INTERVAL_MS = 20_000;
const POLL_INTERVAL_WITHOUT_SOCKET_MS = 5000;

export function getPollIntervalMs(isSocketConnected: boolean): number {
  return isSocketConnected ? POLL_INTERVAL_MS : POLL_INTERVAL_WITHOUT_SOCKET_MS;
}

async function fetchState({ signal }: { signal: AbortSignal }) {
  const startedAtMs = Date.now();
  const state = await api.get('/me/state', { signal });
  syncServerClock(state.serverTime, (startedAtMs + Date.now()) / 2);
  setServerState(state);
  return state;
}

/**
 * Keeps the stored `/me/state` current. It is polled while a ride is in progress, so that a lost
 * event only delays a screen. Screens read the result with `useServerState`.
 */
export function useStateQuery(isSocketConnected: boolean) {
  const needsPolling = useServerState((state) =>
    Boolean(state.request ?? state.trip ?? state.captain?.online),
  );
  return useQuery({
    queryKey: queryKeys.state,
    queryFn: fetchState,
    staleTime: 0,
    refetchInterval: needsPolling === false ? false : getPollIntervalMs(isSocketConnected),
  });
}

/** Fetches `/me/state` again, and discards a response in flight, which may predate a change. */
export async function refreshState() {
  await queryClient.cancelQueries({ queryKey: queryKeys.state });
  await queryClient.invalidateQueries({ queryKey: queryKeys.state });
}

/** The `onError` of a mutation, which may have been applied, or refused for a changed state. */
export function refreshStateAfterError() {
  void refreshState();
}

/** Applies a change that a response or an event has confirmed, ahead of the next fetch. */
export function updateState(getChanges: (state: ServerState) => Partial<ServerState>) {
  const state = getServerState();
  if (!state) {
    return;
  }
  setServerState({ ...state, ...getChanges(state) });
  if (queryClient.getQueryState(queryKeys.state)?.fetchStatus === 'fetching') {
    void refreshState();
  }
}

export function removeOffer(offerId: string) {
  updateState(({ offers }) => ({ offers: offers.filter(({ id }) => id !== offerId) }));
}

/** Changes fields of the active trip, if it is still `tripId`. */
export function updateActiveTrip(tripId: string, changes: Partial<Trip>) {
  updateState(({ trip }) => (trip?.id === tripId ? { trip: { ...trip, ...changes } } : {}));
}

/** Stores a trip from a response, unless a later status of the same trip is already known. */
export function storeTrip(trip: Trip) {
  const known = selectTrip(getServerState(), trip.id);
  if (known && isLaterStatus(known.status, trip.status)) {
    return;
  }
  queryClient.setQueryData(queryKeys.trip(trip.id), trip);
  if (!isTripEnded(trip.status)) {
    updateState(() => ({ trip, request: undefined, offers: [] }));
  } else if (known) {
    updateState((current) => ({
      trip: current.trip?.id === trip.id ? undefined : current.trip,
      lastTrip: trip,
    }));
  }
}
