import type {
  LocationAdapter,
  LocationFix,
  LocationListener,
  Unsubscribe,
} from '../../src/services/adapters';
import { subscribeToDevice, useDeviceStore } from './deviceStore';
import { createPermission } from './permission';

const TRACKING_INTERVAL_MS = 5_000;
const ACCURACY_M = 8;

let unsubscribeTracking: Unsubscribe | undefined;

function readFix(): LocationFix {
  const { position, heading } = useDeviceStore.getState();
  return { ...position, heading, accuracyM: ACCURACY_M, timestamp: Date.now() };
}

function assertLocationAvailable() {
  const { gps, locationPermission } = useDeviceStore.getState();
  if (gps === 'off' || locationPermission !== 'granted') {
    throw new Error(`location is unavailable: gps=${gps}, permission=${locationPermission}`);
  }
}

function subscribeToFixes(listener: LocationListener): Unsubscribe {
  const emitFix = () => {
    if (useDeviceStore.getState().gps === 'on') {
      listener(readFix());
    }
  };
  const timer = setInterval(emitFix, TRACKING_INTERVAL_MS);
  const unsubscribe = subscribeToDevice('position', emitFix);
  emitFix();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export const location: LocationAdapter = {
  ...createPermission('locationPermission'),
  isEnabled: async () => useDeviceStore.getState().gps !== 'off',
  async getCurrentFix() {
    assertLocationAvailable();
    return useDeviceStore.getState().gps === 'noSignal' ? new Promise(() => {}) : readFix();
  },
  async watchFixes(listener) {
    assertLocationAvailable();
    return subscribeToFixes(listener);
  },
  async startTracking(_notice, listener) {
    assertLocationAvailable();
    unsubscribeTracking?.();
    unsubscribeTracking = subscribeToFixes(listener);
  },
  stopTracking: async () => unsubscribeTracking?.(),
};
