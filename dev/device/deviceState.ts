import type {
  LayoutDirection,
  LocalNotification,
  NotificationData,
  PermissionStatus,
} from '../../src/services/adapters';
import type { Coordinates } from '../../src/services/mapAdapter';

export const DEVICE_STORAGE_KEY = 'preview.device';

export type OpenedLink = {
  type: 'phone' | 'browser' | 'navigation' | 'settings' | 'share' | 'clipboard';
  value: string;
};

/** The simulated phone. The development menu and the browser tests read and change it. */
export type DeviceState = {
  position: Coordinates;
  heading: number;
  /** With `noSignal`, a request for the current position never settles. */
  gps: 'on' | 'off' | 'noSignal';
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  isConnected: boolean;
  isMapAvailable: boolean;
  canOpenLinks: boolean;
  isInBackground: boolean;
  direction: LayoutDirection;
  links: OpenedLink[];
  notifications: LocalNotification[];
};

type DeviceControls = {
  getState: () => DeviceState;
  setState: (changes: Partial<DeviceState>) => void;
  tapNotification: (data: NotificationData) => void;
};

declare global {
  interface Window {
    previewDevice: DeviceControls;
  }
}
