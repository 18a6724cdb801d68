import { useCallback, useEffect, useState } from 'react';

import type { PermissionAdapter, PermissionStatus } from '../services/adapters';
import { usePlatform } from '../services/PlatformContext';
import { useOnForeground } from './useOnForeground';

/**
 * Tracks a permission, including changes made in the system settings. `status` is null until it
 * has been read. `request` shows the system dialog, or opens the settings if the permission is
 * blocked, and resolves to whether the permission is now granted.
 */
export function usePermission(adapter: PermissionAdapter) {
  const { links } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const refresh = useCallback(() => void adapter.getPermission().then(setStatus), [adapter]);
  useEffect(refresh, [refresh]);
  useOnForeground(refresh);

  const request = useCallback(async () => {
    if ((await adapter.getPermission()) === 'blocked') {
      await links.openSettings();
      return false;
    }
    const newStatus = await adapter.requestPermission();
    setStatus(newStatus);
    return newStatus === 'granted';
  }, [adapter, links]);

  return { status, request };
}
