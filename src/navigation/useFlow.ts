import { useFollowedTrip } from '../components/trip/useFollowedTrip';
import { useFollowedTripStore } from '../store/followedTripStore';
import { useServerState } from '../store/serverStateStore';
import { getTripRole, isTripEnded } from '../utils/tripStatus';

/** What the bottom of the stack shows. A role stands for the tabs of that role. */
export type Flow =
  | 'signIn'
  | 'roleChoice'
  | 'suspended'
  | 'offers'
  | 'trip'
  | 'tripOutcome'
  | 'passenger'
  | 'captain'
  | 'reviewer';

export function useFlow(): Flow {
  const user = useServerState((state) => state.user);
  const hasOpenRequest = useServerState((state) => state.request !== undefined);
  const trip = useFollowedTrip();
  const dismissedStatus = useFollowedTripStore((followed) => followed.dismissedStatus);

  if (!user) {
    return 'signIn';
  }
  if (trip && !isTripEnded(trip.status)) {
    return 'trip';
  }
  if (hasOpenRequest) {
    return 'offers';
  }
  const isRatedByUser = trip?.rating && getTripRole(trip, user.id) === 'passenger';
  if (trip && trip.status !== dismissedStatus && !isRatedByUser) {
    return 'tripOutcome';
  }
  // A suspension takes effect only after the trip.
  return user.suspensionReason === undefined ? (user.activeRole ?? 'roleChoice') : 'suspended';
}
