import { useEffect } from 'react';

import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useOnForeground } from '../../hooks/useOnForeground';
import { createPingSender } from '../../realtime/pings';
import { useServerEvent } from '../../realtime/serverEvents';
import type { LocationAdapter } from '../../services/adapters';
import { usePlatform } from '../../services/PlatformContext';
import { useServerState } from '../../store/serverStateStore';
import { i18n } from '../../translations';

function startPings(location: LocationAdapter) {
  const notice = { title: i18n.t('captain.tracking.title'), body: i18n.t('captain.tracking.body') };
  return location.startTracking(notice, createPingSender()).catch(console.warn);
}

/** Sends pings, also from the background, while she is an online captain or drives a trip. */
export function useCaptainTracking() {
  const { location, device } = usePlatform();
  const isWorking = useServerState(
    ({ user, captain, trip }) => captain?.online === true || trip?.captain.id === user.id,
  );
  const access = useLocationAccess(isWorking === true);
  const shouldTrack = isWorking && access === 'granted';

  useEffect(() => {
    if (!shouldTrack) {
      return undefined;
    }
    const started = startPings(location);
    return () => void started.then(location.stopTracking).catch(console.warn);
  }, [shouldTrack, location]);

  // Android refuses to start the service behind a permission dialog or a locked screen.
  useOnForeground(() => shouldTrack && void startPings(location));

  useServerEvent('offer.accepted', () => {
    if (isWorking) {
      device.playHaptic('success');
    }
  });
}
