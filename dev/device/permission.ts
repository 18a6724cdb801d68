import type { PermissionAdapter } from '../../src/services/adapters';
import { useDeviceStore } from './deviceStore';

type PermissionKey = 'locationPermission' | 'cameraPermission' | 'notificationPermission';

/** A request grants an undetermined permission and leaves a denied or blocked one unchanged. */
export function createPermission(key: PermissionKey): PermissionAdapter {
  const getPermission = async () => useDeviceStore.getState()[key];
  return {
    getPermission,
    async requestPermission() {
      if (useDeviceStore.getState()[key] === 'undetermined') {
        useDeviceStore.setState({ [key]: 'granted' });
      }
      return getPermission();
    },
  };
}
