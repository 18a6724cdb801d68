import { useQuery } from '@tanstack/react-query';

import type { Coordinates } from '../services/mapAdapter';
import { api } from './client';

export function useRouteQuery(pickup: Coordinates, dropoff: Coordinates) {
  const body = {
    pickup: { lat: pickup.lat, lng: pickup.lng },
    dropoff: { lat: dropoff.lat, lng: dropoff.lng },
  };
  return useQuery({
    queryKey: ['routes', body],
    queryFn: ({ signal }) => api.post('/routes', { body, signal }),
  });
}
