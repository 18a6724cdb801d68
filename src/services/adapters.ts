import type { Coordinates, MapAdapter } from './mapAdapter';

export type Unsubscribe = () => void;

/** After `denied` the system dialog can be shown again; `blocked` needs the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type PermissionAdapter = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
};

export type LocationFix = Coordinates & {
  /** Degrees clockwise from north, or null if unknown. */
  heading: number | null;
  accuracyM: number | null;
  /** Milliseconds since the epoch on the phone's clock. */
  timestamp: number;
};

export type LocationListener = (fix: LocationFix) => void;

/** The text of the Android foreground-service notification. */
export type TrackingNotice = { title: string; body: string };

export type LocationAdapter = PermissionAdapter & {
  /** Resolves to false if location is switched off for the whole phone. */
  isEnabled: () => Promise<boolean>;
  /** May reject or never settle, so the caller applies a timeout. */
  getCurrentFix: () => Promise<LocationFix>;
  /** Reports movement while the app is in the foreground. */
  watchFixes: (listener: LocationListener) => Promise<Unsubscribe>;
  /**
   * Reports a fix about every 5 s, in the foreground and the background, whether or not the phone
   * moves. Must be called in the foreground. A second call replaces the listener and the notice.
   */
  startTracking: (notice: TrackingNotice, listener: LocationListener) => Promise<void>;
  stopTracking: () => Promise<void>;
};

/** A downscaled JPEG on the phone. `uri` can be displayed and persisted. */
export type Photo = { uri: string };

/** The permission methods concern the camera; the photo library needs none. */
export type CameraAdapter = PermissionAdapter & {
  /** Opens the front camera. Resolves to null if the user cancels. */
  takeSelfie: () => Promise<Photo | null>;
  /** Opens the photo library. Resolves to null if the user cancels. */
  pickPhoto: () => Promise<Photo | null>;
  /** Returns, once, the photo that was taken while Android had killed the app. */
  getPendingPhoto: () => Promise<Photo | null>;
  appendPhoto: (form: FormData, fieldName: string, photo: Photo) => Promise<void>;
  /** Removes the app's copy of a photo, and never a file of the photo library. */
  deletePhoto: (photo: Photo) => Promise<void>;
};

/** Every method may reject, for example after a reinstall. */
export type SecureStorageAdapter = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type NotificationData = Record<string, string>;

export type LocalNotification = {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
};

export type NotificationsAdapter = PermissionAdapter & {
  /** `channelName` is the translated name of the Android channel in the system settings. */
  show: (notification: LocalNotification, channelName: string) => Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: (data: Record<string, unknown>) => void) => Unsubscribe;
};

/** `dialPhone`, `openBrowser` and `openNavigation` reject if no app can handle the link. */
export type LinksAdapter = {
  dialPhone: (phone: string) => Promise<void>;
  openBrowser: (url: string) => Promise<void>;
  openNavigation: (destination: Coordinates) => Promise<void>;
  openSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
};

export type NetworkAdapter = {
  /** Reports the current state, then every change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
};

export type HapticType = 'selection' | 'success' | 'warning';

export type LayoutDirection = 'ltr' | 'rtl';

export type DeviceAdapter = {
  playHaptic: (type: HapticType) => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => Unsubscribe;
  /** Reloads the app if `direction` differs from the current one, so persist state first. */
  setLayoutDirection: (direction: LayoutDirection) => Promise<void>;
};

/** Everything that the app needs from native code. The entry point supplies it. */
export type PlatformAdapters = {
  map: MapAdapter;
  location: LocationAdapter;
  camera: CameraAdapter;
  secureStorage: SecureStorageAdapter;
  notifications: NotificationsAdapter;
  links: LinksAdapter;
  network: NetworkAdapter;
  device: DeviceAdapter;
};
