import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useOfflineTiles } from '../../hooks/useOfflineTiles';
import { useOnForeground } from '../../hooks/useOnForeground';
import { usePermission } from '../../hooks/usePermission';
import { locatePhone, type LocateResult } from '../../services/locate';
import { usePlatform } from '../../services/PlatformContext';
import { requestPermissionOnce } from '../../services/requestPermissionOnce';
import { applyGpsFix, followGps } from '../../store/bookingDraftStore';

/** With only the approximate-location permission, a fix is kilometres from the phone. */
const MAX_PICKUP_ACCURACY_M = 200;

export type GpsPickup = ReturnType<typeof useGpsPickup>;

/** Keeps the draft's pickup at the phone's position whenever the screen comes into view. */
export function useGpsPickup() {
  const { location } = usePlatform();
  const permission = usePermission(location);
  const isFocused = useIsFocused();
  const [result, setResult] = useState<LocateResult>();

  const updatePickup = useCallback(async () => {
    await requestPermissionOnce(location);
    const newResult = await locatePhone(location);
    setResult(newResult);
    if (newResult.status === 'found') {
      applyGpsFix(newResult.fix);
    }
  }, [location]);

  useFocusEffect(useCallback(() => void updatePickup(), [updatePickup]));
  useOnForeground(() => isFocused && void updatePickup());
  useOfflineTiles(result?.status === 'found' ? result.fix : undefined);

  /** Returns the pickup to the phone's position, asking for the permission if it is missing. */
  async function locate() {
    followGps();
    if (result?.status !== 'denied' || (await permission.request())) {
      setResult(undefined);
      await updatePickup();
    }
  }

  return {
    status: result?.status ?? ('locating' as const),
    isApproximate:
      result?.status === 'found' && (result.fix.accuracyM ?? 0) > MAX_PICKUP_ACCURACY_M,
    isPermissionBlocked: permission.status === 'blocked',
    locate,
  };
}
