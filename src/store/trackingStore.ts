import type { LocationFix } from '../services/adapters';
import { createUserStore } from './createStore';

type TrackingState = {
  /** The captain's latest usable position. */
  fix?: LocationFix;
  /** On the server's clock: until when the GPS counts as working. */
  fixValidUntilMs?: number;
};

export const useTrackingStore = createUserStore<TrackingState>({});
