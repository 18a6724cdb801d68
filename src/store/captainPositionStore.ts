import type { CaptainPosition } from '../api/types';
import { createUserStore } from './createStore';

/** Separate from the trip, so that a ping re-renders only the components that show the position. */
const useCaptainPositionStore = createUserStore<{ position?: CaptainPosition }>({});

/** Ignores a position that is no newer than the stored one. */
export function storeCaptainPosition(position: CaptainPosition) {
  const stored = useCaptainPositionStore.getState().position;
  const isNewer =
    stored?.tripId !== position.tripId ||
    Date.parse(position.recordedAt) > Date.parse(stored.recordedAt);
  if (isNewer) {
    useCaptainPositionStore.setState({ position });
  }
}

export function useCaptainPosition(tripId: string): CaptainPosition | undefined {
  return useCaptainPositionStore(({ position }) =>
    position?.tripId === tripId ? position : undefined,
  );
}
