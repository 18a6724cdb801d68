import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from './client';
import { invalidateQueries, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

export type SavedPlace = Schemas['SavedPlace'];

function updateSavedPlaces(update: (places: SavedPlace[]) => SavedPlace[]) {
  queryClient.setQueryData<SavedPlace[]>(
    queryKeys.savedPlaces,
    (places) => places && update(places),
  );
  invalidateQueries(queryKeys.savedPlaces);
}

export function useSavedPlacesQuery() {
  return useQuery({
    queryKey: queryKeys.savedPlaces,
    queryFn: async () => (await api.get('/me/places')).items,
  });
}

/** Creates a saved place, or replaces the one with the same id. */
export function useSavePlaceMutation() {
  return useMutation({
    mutationFn: (body: SavedPlace) => api.post('/me/places', { body }),
    onSuccess: (saved) =>
      updateSavedPlaces((places) => [...places.filter(({ id }) => id !== saved.id), saved]),
  });
}

export function useDeletePlaceMutation() {
  return useMutation({
    mutationFn: (id: string) => api.delete('/me/places/{id}', { path: { id } }),
    onSuccess: (_, deletedId) =>
      updateSavedPlaces((places) => places.filter(({ id }) => id !== deletedId)),
  });
}
