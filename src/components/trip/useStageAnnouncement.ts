import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { TripStatus } from '../../api/types';
import { usePlatform } from '../../services/PlatformContext';

/** Reads `message` out for each `status`, with a haptic when it changes while mounted. */
export function useStageAnnouncement(status: TripStatus, message: string) {
  const { device } = usePlatform();
  const initialStatus = useRef(status);
  const announce = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));

  useEffect(() => {
    announce();
    if (status === 'cancelled') {
      device.playHaptic('warning');
    } else if (status !== initialStatus.current) {
      device.playHaptic('success');
    }
  }, [status, device]);
}
