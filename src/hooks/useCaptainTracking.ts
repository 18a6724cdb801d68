import { useEffect } from 'react';

import { createPingSender } from '../realtime/pings';
import { useServerEvent } from '../realtime/serverEvents';
import { usePlatform } from '../services/PlatformContext';
import { useServerState } from '../store/serverStateStore';
import { i18n } from '../translations';
import { useLocationAccess } from './useLocationAccess';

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
    const notice = {
      title: i18n.t('captain.tracking.title'),
      body: i18n.t('captain.tracking.body'),
    };
    const started = location.startTracking(notice, createPingSender()).catch(console.warn);
    return () => void started.then(location.stopTracking).catch(console.warn);
  }, [shouldTrack, location]);

  useServerEvent('offer.accepted', () => {
    if (isWorking) {
      device.playHaptic('success');
    }
  });
}
