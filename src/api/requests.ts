import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { refreshStateAfterError, updateState } from './state';
import type { Location, RideRequest, Schemas } from './types';
import { useSubmissionId } from './useSubmissionId';

type Booking = Omit<Schemas['RideRequestInput'], 'id'>;

function toLocationInput({ lat, lng, address }: Location): Location {
  return { lat, lng, address };
}

function postRequest(id: string, booking: Booking) {
  const { pickup, dropoff, vehicleType, offeredFare, pickupNote } = booking;
  return api.post('/requests', {
    body: {
      id,
      pickup: toLocationInput(pickup),
      dropoff: toLocationInput(dropoff),
      vehicleType,
      offeredFare,
      pickupNote: pickupNote || undefined,
    },
  });
}

/** Books a ride, after which the app shows the offers. Retrying a booking never makes two. */
export function useCreateRequestMutation() {
  const { getSubmissionId, resetSubmissionId } = useSubmissionId();

  return useMutation({
    async mutationFn(booking: Booking) {
      const request = await postRequest(getSubmissionId(booking), booking);
      if (request.status === 'open') {
        return request;
      }
      // An earlier attempt reached the server, and its request has ended since.
      resetSubmissionId();
      return postRequest(getSubmissionId(booking), booking);
    },
    onSuccess: (request) => updateState(() => ({ request })),
    onError: refreshStateAfterError,
  });
}

export function useRequestQuery(id: string) {
  return useQuery({
    queryKey: ['requests', id],
    queryFn: () => api.get('/requests/{id}', { path: { id } }),
    staleTime: 0,
  });
}

export function useRaiseFareMutation({ id }: RideRequest) {
  return useMutation({
    mutationFn: (offeredFare: number) =>
      api.patch('/requests/{id}', { path: { id }, body: { offeredFare } }),
    onSuccess: (request) => updateState((state) => (state.request?.id === id ? { request } : {})),
    onError: refreshStateAfterError,
  });
}

export function useCancelRequestMutation({ id }: RideRequest) {
  return useMutation({
    mutationFn: () => api.post('/requests/{id}/cancel', { path: { id } }),
    onSuccess: () => updateState(() => ({ request: undefined, offers: [] })),
    onError: refreshStateAfterError,
  });
}
