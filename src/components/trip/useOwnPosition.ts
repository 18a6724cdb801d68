import { useEffect } from 'react';

import type { LocationFix } from '../../services/adapters';
import { locatePhone } from '../../services/locate';
import { usePlatform } from '../../services/PlatformContext';
import { storeCaptainPosition } from '../../store/captainPositionStore';
import { convertToServerTime } from '../../utils/serverClock';

/** Moves the captain's own marker from her phone's GPS, which needs no network. */
export function useOwnPosition(tripId: string, isPermitted: boolean) {
  const { location } = usePlatform();

  useEffect(() => {
    if (!isPermitted) {
      return;
    }
    function storeFix({ lat, lng, heading, timestamp }: LocationFix) {
      const recordedAt = new Date(convertToServerTime(timestamp)).toISOString();
      storeCaptainPosition({ tripId, lat, lng, heading: heading ?? 0, recordedAt });
    }
    void locatePhone(location).then((result) => result.status === 'found' && storeFix(result.fix));
    const subscription = location.watchFixes(storeFix).catch(console.warn);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [tripId, isPermitted, location]);
}
