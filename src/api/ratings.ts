import { useMutation } from '@tanstack/react-query';

import { skipRatingPrompt } from '../store/followedTripStore';
import { hasErrorCode } from './ApiError';
import { api } from './client';
import { invalidateQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { storeTrip } from './state';
import type { Schemas, Trip } from './types';

async function rateTrip(id: string, rating: Schemas['Rating']) {
  try {
    return await api.post('/trips/{id}/rating', { path: { id }, body: rating });
  } catch (error) {
    // An earlier attempt was applied although its response was lost.
    if (hasErrorCode(error, 'TRIP_ALREADY_RATED')) {
      return api.get('/trips/{id}', { path: { id } });
    }
    throw error;
  }
}

export function useRateTripMutation({ id }: Trip) {
  return useMutation({
    mutationFn: (rating: Schemas['Rating']) => rateTrip(id, rating),
    onSuccess: (trip) => {
      storeTrip(trip);
      invalidateQueries(queryKeys.trips);
    },
  });
}

/** Closes the prompt at once, whether or not the server is reachable. */
export function useSkipRatingMutation(trip: Trip) {
  return useMutation({
    mutationFn: () => api.post('/trips/{id}/rating/skip', { path: { id: trip.id } }),
    onMutate: () => skipRatingPrompt(trip),
  });
}
