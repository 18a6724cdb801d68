import { useEffect } from 'react';

import { useLocationAccess } from '../../hooks/useLocationAccess';
import { locatePhone } from '../../services/locate';
import { usePlatform } from '../../services/PlatformContext';
import { useTrackingStore } from '../../store/trackingStore';

/** Returns her position: live while she is online, and from a single reading before that. */
export function useCaptainFix() {
  const { location } = usePlatform();
  const access = useLocationAccess();

  useEffect(() => {
    if (access === 'granted') {
      void locatePhone(location).then(
        (result) => result.status === 'found' && useTrackingStore.setState({ fix: result.fix }),
      );
    }
  }, [access, location]);

  return useTrackingStore((tracking) => tracking.fix);
}
