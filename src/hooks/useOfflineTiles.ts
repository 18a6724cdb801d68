import { useEffect } from 'react';

import type { Coordinates } from '../services/mapAdapter';
import { usePlatform } from '../services/PlatformContext';
import { useIsOnline } from './useIsOnline';

/** Rounds to about 1 km, so that ordinary movement does not query the tile store. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** Stores the map around the phone's `position`, so that it still shows without a network. */
export function useOfflineTiles(position: Coordinates | undefined) {
  const { map } = usePlatform();
  const isOnline = useIsOnline();
  const lat = position && roundDegrees(position.lat);
  const lng = position && roundDegrees(position.lng);

  useEffect(() => {
    if (isOnline && lat !== undefined && lng !== undefined) {
      map.downloadOfflineTiles({ lat, lng }).catch(console.warn);
    }
  }, [map, isOnline, lat, lng]);
}
