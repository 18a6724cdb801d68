import { useQuery, type InfiniteData } from '@tanstack/react-query';

import { getServerState, selectTrip, useServerState } from '../store/serverStateStore';
import { api } from './client';
import { flattenPages, usePaginatedQuery } from './pagination';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas, Trip } from './types';

/** Her trips in her active role, newest first. */
export function useTripsQuery() {
  const role = useServerState((state) => state.user.activeRole);
  return usePaginatedQuery({
    queryKey: [...queryKeys.trips, 'list', role],
    fetchPage: (cursor, signal) => api.get('/trips', { query: { cursor }, signal }),
  });
}

/** The trip that the phone already holds, so that it opens at once and without a network. */
function findKnownTrip(tripId: string): Trip | undefined {
  const listedTrips = queryClient
    .getQueriesData<InfiniteData<Schemas['TripPage']>>({ queryKey: [...queryKeys.trips, 'list'] })
    .flatMap(([, pages]) => flattenPages(pages));
  return selectTrip(getServerState(), tripId) ?? listedTrips.find(({ id }) => id === tripId);
}

export function useTripQuery(tripId: string) {
  return useQuery({
    queryKey: queryKeys.trip(tripId),
    queryFn: ({ signal }) => api.get('/trips/{id}', { path: { id: tripId }, signal }),
    initialData: () => findKnownTrip(tripId),
    initialDataUpdatedAt: 0,
  });
}
