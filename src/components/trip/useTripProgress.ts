import { useConfig } from '../../api/config';
import type { Trip } from '../../api/types';
import { useIsBefore } from '../../hooks/useCountdown';
import { useCaptainPosition } from '../../store/captainPositionStore';
import { getDistanceM } from '../../utils/geo';
import { getNextStop } from '../../utils/tripStatus';

const SIGNAL_TIMEOUT_MS = 30_000;

/** Estimates the way to the next stop with the server's route model. Re-renders on each ping. */
export function useRemainingRoute(trip: Trip) {
  const config = useConfig();
  const position = useCaptainPosition(trip.id);
  const stop = getNextStop(trip);
  if (!config || !position || !stop) {
    return undefined;
  }
  const distanceM = getDistanceM(position, stop) * config.detourFactor;
  return { distanceM, durationS: (distanceM / 1000 / config.speedKmh) * 3600 };
}

/** Reports whether the trip has had no captain position for 30 s. Re-renders on each ping. */
export function useIsPositionStale(trip: Trip): boolean {
  const recordedAt = useCaptainPosition(trip.id)?.recordedAt ?? trip.createdAt;
  const lastSignalMs = Math.max(Date.parse(recordedAt), Date.parse(trip.createdAt));
  return !useIsBefore(lastSignalMs + SIGNAL_TIMEOUT_MS);
}
