import type {
  HapticType,
  LayoutDirection,
  LocalNotification,
  LocationFix,
  LocationListener,
  NotificationData,
  PermissionStatus,
  Photo,
  PlatformAdapters,
  TrackingNotice,
} from '../src/services/adapters';
import type { Coordinates } from '../src/services/mapAdapter';
import { createFakeMap } from './fakeMap';

/** F-8 Markaz, Islamabad. */
export const DEFAULT_POSITION: Coordinates = { lat: 33.7112, lng: 73.0403 };

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakePermission() {
  let status: PermissionStatus = 'granted';
  let statusAfterRequest: PermissionStatus = 'granted';
  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(async () => (status = statusAfterRequest)),
    /** By default a request grants an undetermined permission and leaves any other unchanged. */
    setPermission(current: PermissionStatus, afterRequest?: PermissionStatus) {
      status = current;
      statusAfterRequest = afterRequest ?? (current === 'undetermined' ? 'granted' : current);
    },
  };
}

function createFakeLocation() {
  const watchers = createEmitter<LocationFix>();
  let trackingListener: LocationListener | null = null;
  let currentFix: Omit<LocationFix, 'timestamp'> = {
    ...DEFAULT_POSITION,
    heading: 0,
    accuracyM: 10,
  };
  return {
    ...createFakePermission(),
    isEnabled: jest.fn(async () => true),
    getCurrentFix: jest.fn(async () => ({ ...currentFix, timestamp: Date.now() })),
    watchFixes: jest.fn(async (listener: LocationListener) => watchers.subscribe(listener)),
    startTracking: jest.fn(async (_notice: TrackingNotice, listener: LocationListener) => {
      trackingListener = listener;
    }),
    stopTracking: jest.fn(async () => {
      trackingListener = null;
    }),
    /** Moves the phone and reports the fix to the watchers and the tracking listener. */
    emitFix({ timestamp = Date.now(), ...changes }: Partial<LocationFix> = {}) {
      currentFix = { ...currentFix, ...changes };
      watchers.emit({ ...currentFix, timestamp });
      trackingListener?.({ ...currentFix, timestamp });
    },
  };
}

function createFakeCamera() {
  return {
    ...createFakePermission(),
    takeSelfie: jest.fn(async (): Promise<Photo | null> => ({ uri: 'file:///selfie.jpg' })),
    pickPhoto: jest.fn(async (): Promise<Photo | null> => ({ uri: 'file:///photo.jpg' })),
    getPendingPhoto: jest.fn(async (): Promise<Photo | null> => null),
    deletePhoto: jest.fn(async (_photo: Photo) => {}),
    appendPhoto: jest.fn(async (form: FormData, fieldName: string, photo: Photo) =>
      form.append(fieldName, photo.uri),
    ),
  };
}

function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: jest.fn(async (key: string) => void items.delete(key)),
  };
}

function createFakeNotifications() {
  const taps = createEmitter<NotificationData>();
  return {
    ...createFakePermission(),
    show: jest.fn(async (_notification: LocalNotification, _channelName: string) => {}),
    subscribeToTaps: taps.subscribe,
    emitTap: taps.emit,
  };
}

function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      changes.emit(value);
    },
  };
}

/** In-memory adapters: online, with every permission granted. Methods are Jest mocks. */
export function createFakeAdapters() {
  return {
    map: createFakeMap(),
    location: createFakeLocation(),
    camera: createFakeCamera(),
    secureStorage: createFakeSecureStorage(),
    notifications: createFakeNotifications(),
    links: {
      dialPhone: jest.fn(async (_phone: string) => {}),
      openBrowser: jest.fn(async (_url: string) => {}),
      openNavigation: jest.fn(async (_destination: Coordinates) => {}),
      openSettings: jest.fn(async () => {}),
      shareText: jest.fn(async (_text: string) => {}),
      copyText: jest.fn(async (_text: string) => {}),
    },
    network: createFakeNetwork(),
    device: {
      playHaptic: jest.fn((_type: HapticType) => {}),
      keepAwake: jest.fn(() => () => {}),
      setLayoutDirection: jest.fn(async (_direction: LayoutDirection) => {}),
    },
  } satisfies PlatformAdapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
