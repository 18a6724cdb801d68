import { useQuery } from '@tanstack/react-query';

import { readLocationAccess, type LocationAccess } from '../services/locate';
import { usePlatform } from '../services/PlatformContext';

/** The phone's location switch raises no event, so it is polled. */
const POLL_INTERVAL_MS = 3000;

/** Returns whether the app can read the position, or undefined until that is known. */
export function useLocationAccess(enabled = true): LocationAccess | undefined {
  const { location } = usePlatform();
  return useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => readLocationAccess(location),
    enabled,
    networkMode: 'always',
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}
