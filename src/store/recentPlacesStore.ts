import { z } from 'zod';

import { getDistanceM } from '../utils/geo';
import type { NamedPoint } from '../utils/placeNames';
import { createPersistedStore } from './createStore';

const MAX_PLACE_COUNT = 8;
const DUPLICATE_RADIUS_M = 50;

const placeSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  name: z.string(),
  nameUr: z.string().optional(),
  address: z.string(),
  addressUr: z.string().optional(),
});

/** Her latest destinations, newest first. They never leave the phone. */
export const useRecentPlacesStore = createPersistedStore({
  name: 'recentPlaces',
  version: 1,
  schema: z.object({ places: z.array(placeSchema) }),
  initialState: { places: [] },
});

export function addRecentPlace(place: NamedPoint) {
  const others = useRecentPlacesStore
    .getState()
    .places.filter(
      (other) => other.name !== place.name && getDistanceM(other, place) > DUPLICATE_RADIUS_M,
    );
  useRecentPlacesStore.setState({
    places: [placeSchema.parse(place), ...others].slice(0, MAX_PLACE_COUNT),
  });
}

export function clearRecentPlaces() {
  useRecentPlacesStore.setState({ places: [] });
}
