import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getSectorCenter } from '../map/sectorGrid';
import { DEVICE_STORAGE_KEY, type DeviceState } from './deviceState';

export const useDeviceStore = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      position: getSectorCenter('F', 8),
      heading: 0,
      gps: 'on',
      locationPermission: 'granted',
      cameraPermission: 'granted',
      notificationPermission: 'granted',
      isConnected: true,
      isMapAvailable: true,
      canOpenLinks: true,
      isInBackground: false,
      direction: 'ltr',
      links: [],
      notifications: [],
    }),
    { name: DEVICE_STORAGE_KEY, storage: createJSONStorage(() => window.sessionStorage) },
  ),
);

/** Calls `listener` whenever the value under `key` changes. */
export function subscribeToDevice<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
) {
  return useDeviceStore.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}
