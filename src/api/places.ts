import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import type { Coordinates } from '../services/mapAdapter';
import { namePointAfter } from '../utils/placeNames';
import { api } from './client';

/** The place list changes only when an operator imports a file. */
const PLACES_STALE_TIME_MS = 60 * 60_000;

/** Ranks results by their distance from `origin`. Keeps the previous results while loading. */
export function usePlaceSearchQuery(text: string, origin: Coordinates | undefined) {
  const query = { query: text, lat: origin?.lat, lng: origin?.lng };
  return useQuery({
    queryKey: ['places', 'search', query],
    queryFn: ({ signal }) => api.get('/places/search', { query, signal }),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
    staleTime: PLACES_STALE_TIME_MS,
  });
}

/** Returns names for `point`: generic ones unless the server has described it. */
export function usePointNames(point: Coordinates | undefined) {
  const query = point && { lat: point.lat, lng: point.lng };
  const { data, isLoading } = useQuery({
    queryKey: ['places', 'reverse', query],
    queryFn: query ? ({ signal }) => api.get('/places/reverse', { query, signal }) : skipToken,
    staleTime: PLACES_STALE_TIME_MS,
    // A name is optional, so a failure must not hold up a booking.
    retry: false,
  });
  return { names: namePointAfter(data?.place), isLoading };
}
