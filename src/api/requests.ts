import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { api } from './client';
import { refreshState, updateState } from './state';
import type { Location, RideRequest, Schemas } from './types';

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

/** A failed call may still have been applied, or the request may have ended meanwhile. */
function refreshAfterError() {
  void refreshState();
}

/** Books a ride, after which the app shows the offers. Retrying a booking never makes two. */
export function useCreateRequestMutation() {
  const lastAttempt = useRef({ id: '', content: '' });

  return useMutation({
    async mutationFn(booking: Booking) {
      const content = JSON.stringify(booking);
      if (content !== lastAttempt.current.content) {
        lastAttempt.current = { id: randomUUID(), content };
      }
      const request = await postRequest(lastAttempt.current.id, booking);
      if (request.status === 'open') {
        return request;
      }
      // An earlier attempt reached the server, and its request has ended since.
      lastAttempt.current.id = randomUUID();
      return postRequest(lastAttempt.current.id, booking);
    },
    onSuccess: (request) => updateState(() => ({ request })),
    onError: refreshAfterError,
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
    onError: refreshAfterError,
  });
}

export function useCancelRequestMutation({ id }: RideRequest) {
  return useMutation({
    mutationFn: () => api.post('/requests/{id}/cancel', { path: { id } }),
    onSuccess: () => updateState(() => ({ request: undefined, offers: [] })),
    onError: refreshAfterError,
  });
}
