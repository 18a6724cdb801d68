import { useMutation } from '@tanstack/react-query';

import { api } from './client';
import { refreshState, refreshStateAfterError, removeOffer, storeTrip } from './state';

/**
 * Accepts an offer, after which the app shows the trip. A failure settles only after the state has
 * been fetched again, which finds the trip if merely the response was lost.
 */
export function useAcceptOfferMutation() {
  return useMutation({
    mutationFn: (id: string) => api.post('/offers/{id}/accept', { path: { id } }),
    onSuccess: storeTrip,
    onError: refreshState,
  });
}

export function useDeclineOfferMutation() {
  return useMutation({
    mutationFn: (id: string) => api.post('/offers/{id}/decline', { path: { id } }),
    onSuccess: (_, id) => removeOffer(id),
    onError: refreshStateAfterError,
  });
}
