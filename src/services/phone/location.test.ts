import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { location } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
}));

const NOTICE = { title: 'You are online', body: 'Sharing your location' };
const [taskName, task] = jest.mocked(TaskManager.defineTask).mock.calls[0]!;

function buildPosition(timestamp: number, heading = 90): Location.LocationObject {
  const unknowns = { altitude: null, altitudeAccuracy: null, speed: null };
  return {
    timestamp,
    coords: { latitude: 33.7, longitude: 73, accuracy: 12, heading, ...unknowns },
  };
}

async function deliverPositions(...timestamps: number[]) {
  const data = { locations: timestamps.map((timestamp) => buildPosition(timestamp)) };
  await task({ data, error: null, executionInfo: { eventId: 'event-1', taskName } });
}

async function trackTimestamps() {
  const timestamps: number[] = [];
  await location.startTracking(NOTICE, (fix) => timestamps.push(fix.timestamp));
  return timestamps;
}

it('converts the current position, in which a negative heading is unknown', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildPosition(1000, -1));

  expect(await location.getCurrentFix()).toEqual({
    lat: 33.7,
    lng: 73,
    heading: null,
    accuracyM: 12,
    timestamp: 1000,
  });
});

it('reads the position without the system dialog for location accuracy', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildPosition(1000));

  await location.getCurrentFix();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it('reports watched positions until it is unsubscribed', async () => {
  const remove = jest.fn();
  jest.mocked(Location.watchPositionAsync).mockImplementation(async (_options, callback) => {
    callback(buildPosition(1000));
    return { remove };
  });
  const listener = jest.fn();

  const unsubscribe = await location.watchFixes(listener);
  unsubscribe();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ heading: 90 }));
  expect(remove).toHaveBeenCalledTimes(1);
});

it('tracks a parked phone through a foreground service', async () => {
  await trackTimestamps();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: NOTICE.title }),
    }),
  );
});

it('throttles tracked fixes to about one in 5 s', async () => {
  const timestamps = await trackTimestamps();

  for (const timestamp of [0, 1000, 4000, 4900, 6000]) {
    await deliverPositions(timestamp);
  }

  expect(timestamps).toEqual([0, 4900]);
});

it('reports only the latest position of a batch', async () => {
  const timestamps = await trackTimestamps();

  await deliverPositions(0, 5000, 10_000);

  expect(timestamps).toEqual([10_000]);
});

it('keeps tracking after the phone clock is set back', async () => {
  const timestamps = await trackTimestamps();

  await deliverPositions(7_200_000);
  await deliverPositions(5000);

  expect(timestamps).toEqual([7_200_000, 5000]);
});

it('unregisters a task that runs without a listener', async () => {
  await location.stopTracking();
  jest.mocked(Location.stopLocationUpdatesAsync).mockClear();

  await deliverPositions(0);

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

it('does not stop a task that is not registered, which would throw', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValueOnce(false);

  await location.stopTracking();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('keeps the task when tracking starts while it is being stopped', async () => {
  await Promise.all([location.stopTracking(), trackTimestamps()]);

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
