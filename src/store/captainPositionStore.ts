import { useShallow } from 'zustand/react/shallow';

import type { CaptainPosition } from '../api/types';
import type { Coordinates } from '../services/mapAdapter';
import { createUserStore } from './createStore';

/** About 200 m. */
const COARSE_STEP_DEGREES = 0.002;

type PositionState = { position?: CaptainPosition };

/** Separate from the trip, so that a ping re-renders only the components that show the position. */
const useCaptainPositionStore = createUserStore<PositionState>({});

function selectPosition({ position }: PositionState, tripId: string) {
  return position?.tripId === tripId ? position : undefined;
}

function roundAwayFrom(origin: number, value: number): number {
  const stepCount = Math.ceil(Math.abs(value - origin) / COARSE_STEP_DEGREES);
  return origin + Math.sign(value - origin) * stepCount * COARSE_STEP_DEGREES;
}

/** Ignores a position that is older than the stored one. */
export function storeCaptainPosition(position: CaptainPosition) {
  const stored = selectPosition(useCaptainPositionStore.getState(), position.tripId);
  if (!stored || Date.parse(position.recordedAt) >= Date.parse(stored.recordedAt)) {
    useCaptainPositionStore.setState({ position });
  }
}

export function useCaptainPosition(tripId: string): CaptainPosition | undefined {
  return useCaptainPositionStore((state) => selectPosition(state, tripId));
}

/**
 * Returns the position rounded away from `origin`, so that a camera that frames both points shows
 * the captain. Most pings leave it unchanged.
 */
export function useCoarseCaptainPosition(tripId: string, origin: Coordinates | undefined) {
  return useCaptainPositionStore(
    useShallow((state): Coordinates | undefined => {
      const position = selectPosition(state, tripId);
      return (
        position &&
        origin && {
          lat: roundAwayFrom(origin.lat, position.lat),
          lng: roundAwayFrom(origin.lng, position.lng),
        }
      );
    }),
  );
}
