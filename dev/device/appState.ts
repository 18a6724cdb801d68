import { useDeviceStore } from './deviceStore';

/**
 * Drives react-native-web's AppState from `isInBackground`, so that a hidden tab keeps running as
 * a second phone. Changing a permission or the GPS switch also counts as a return from the system
 * settings.
 */
export function simulateAppState() {
  let isHidden = useDeviceStore.getState().isInBackground;
  Object.defineProperty(document, 'visibilityState', {
    get: () => (isHidden ? 'hidden' : 'visible'),
  });

  function setHidden(value: boolean) {
    isHidden = value;
    document.dispatchEvent(new Event('visibilitychange'));
  }

  useDeviceStore.subscribe((state, previousState) => {
    const settings = [
      'gps',
      'locationPermission',
      'cameraPermission',
      'notificationPermission',
    ] as const;
    if (settings.some((key) => state[key] !== previousState[key])) {
      setHidden(true);
    }
    if (isHidden !== state.isInBackground) {
      setHidden(state.isInBackground);
    }
  });
}
