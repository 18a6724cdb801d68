import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import type { Coordinates } from '../services/mapAdapter';
import { dismissTripOutcome } from '../store/followedTripStore';
import { api } from './client';
import { invalidateQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useCreateRequestMutation } from './requests';
import { refreshState, storeTrip, updateActiveTrip } from './state';
import type { Schemas, Trip } from './types';

const ROUTE_REFETCH_INTERVAL_MS = 15_000;

/** The steps from `position` to the next stop. */
export function useTripRouteQuery({ id, status }: Trip, position: Coordinates | undefined) {
  return useQuery({
    queryKey: ['tripRoute', id, status],
    queryFn: position
      ? ({ signal }) =>
          api.get('/trips/{id}/route', {
            path: { id },
            query: { lat: position.lat, lng: position.lng },
            signal,
          })
      : skipToken,
    refetchInterval: ROUTE_REFETCH_INTERVAL_MS,
  });
}

export function useCancelTripMutation({ id }: Trip) {
  return useMutation({
    mutationFn: (reason: Schemas['CancelReason']) =>
      api.post('/trips/{id}/cancel', { path: { id }, body: { reason } }),
    onSuccess: storeTrip,
    // A failed call may have been applied, or the trip may have ended meanwhile.
    onSettled: () => {
      invalidateQueries(queryKeys.trips, queryKeys.reports);
      void refreshState();
    },
  });
}

export function useShareTripMutation({ id }: Trip) {
  return useMutation({
    mutationFn: () => api.post('/trips/{id}/share', { path: { id } }),
    onSuccess: () => updateActiveTrip(id, { isShared: true }),
  });
}

export function useRevokeSharesMutation({ id }: Trip) {
  return useMutation({
    mutationFn: () => api.delete('/trips/{id}/share', { path: { id } }),
    onSuccess: () => updateActiveTrip(id, { isShared: false }),
  });
}

/** Books the request of `trip` again, with the same route, note and offered fare. */
export function useRebookTripMutation(trip: Trip) {
  const { mutateAsync: createRequest } = useCreateRequestMutation();
  return useMutation({
    mutationFn: async () =>
      createRequest(await api.get('/requests/{id}', { path: { id: trip.requestId } })),
    onSuccess: () => dismissTripOutcome(trip),
  });
}
