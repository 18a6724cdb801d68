import { useQuery } from '@tanstack/react-query';

import { locatePhone } from '../../services/locate';
import type { Coordinates } from '../../services/mapAdapter';
import { usePlatform } from '../../services/PlatformContext';

const REFRESH_INTERVAL_MS = 5000;

/** Follows the phone's position from the moment the SOS sheet opens, with or without a network. */
export function useSosPosition() {
  const { location } = usePlatform();
  const { data, refetch } = useQuery({
    queryKey: ['sosPosition'],
    queryFn: () => locatePhone(location),
    networkMode: 'always',
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });

  /** Resolves at once after the first attempt to locate the phone, and otherwise when it ends. */
  async function getPosition(): Promise<Coordinates | undefined> {
    const result = data ?? (await refetch({ cancelRefetch: false })).data;
    return result?.status === 'found' ? { lat: result.fix.lat, lng: result.fix.lng } : undefined;
  }

  return { status: data?.status, getPosition, refreshPosition: refetch };
}
