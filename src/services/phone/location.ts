import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { colors } from '../../themes';
import type { LocationAdapter, LocationFix, LocationListener } from '../adapters';
import { createPermissionAdapter } from './permission';

const TRACKING_TASK = 'saheli.tracking';
const TRACKING_INTERVAL_MS = 5_000;
/** iOS ignores `timeInterval`. The margin admits an Android fix that arrives slightly early. */
const MINIMUM_FIX_GAP_MS = TRACKING_INTERVAL_MS - 500;
const WATCH_DISTANCE_M = 10;

/** Android's location-accuracy dialog pauses the app, which would locate again on each dismissal. */
const FOREGROUND_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

let trackingListener: LocationListener | null = null;
let lastTrackedTimestamp = -Infinity;

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown heading as -1.
    heading: coords.heading !== null && coords.heading >= 0 ? coords.heading : null,
    accuracyM: coords.accuracy,
    timestamp,
  };
}

async function stopTracking() {
  trackingListener = null;
  const isRegistered = await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK);
  // `startTracking` may have been called during the check.
  if (isRegistered && !trackingListener) {
    await Location.stopLocationUpdatesAsync(TRACKING_TASK);
  }
}

// The system can run the task without mounting the app, so it is defined at module scope.
TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
  TRACKING_TASK,
  async ({ data }) => {
    if (!trackingListener) {
      // The registration has outlived the process that started it.
      return stopTracking();
    }
    const latest = data?.locations?.at(-1);
    // The absolute difference keeps fixes flowing after the phone's clock is set back.
    if (latest && Math.abs(latest.timestamp - lastTrackedTimestamp) >= MINIMUM_FIX_GAP_MS) {
      lastTrackedTimestamp = latest.timestamp;
      trackingListener(toFix(latest));
    }
  },
);

export const location: LocationAdapter = {
  ...createPermissionAdapter(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  isEnabled: Location.hasServicesEnabledAsync,

  getCurrentFix: async () => toFix(await Location.getCurrentPositionAsync(FOREGROUND_OPTIONS)),

  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      { ...FOREGROUND_OPTIONS, distanceInterval: WATCH_DISTANCE_M },
      (position) => listener(toFix(position)),
    );
    return () => subscription.remove();
  },

  async startTracking(notice, listener) {
    trackingListener = listener;
    lastTrackedTimestamp = -Infinity;
    await Location.startLocationUpdatesAsync(TRACKING_TASK, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: TRACKING_INTERVAL_MS,
      // A parked captain must keep pinging, or matching drops her.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        notificationColor: colors.action,
        killServiceOnDestroy: true,
      },
    });
  },

  stopTracking,
};
