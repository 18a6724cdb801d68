import { useFollowedTrip } from '../../components/trip/useFollowedTrip';
import { useUser } from '../../store/serverStateStore';
import { getTripRole } from '../../utils/tripStatus';
import { CaptainSummaryScreen } from './CaptainSummaryScreen';
import { CaptainTripScreen } from './CaptainTripScreen';
import { PassengerTripScreen } from './PassengerTripScreen';
import { RatePromptScreen } from './RateScreen';
import { TripCancelledScreen } from './TripCancelledScreen';

/** Shows the followed trip, active or just ended, from the side of the signed-in user. */
export function TripScreen() {
  const user = useUser();
  const trip = useFollowedTrip();

  if (!trip) {
    return null;
  }
  const role = getTripRole(trip, user.id);
  if (trip.status === 'cancelled') {
    return <TripCancelledScreen trip={trip} role={role} />;
  }
  if (trip.status === 'completed') {
    return role === 'captain' ? (
      <CaptainSummaryScreen trip={trip} />
    ) : (
      <RatePromptScreen trip={trip} />
    );
  }
  const activeTrip = { ...trip, status: trip.status };
  return role === 'captain' ? (
    <CaptainTripScreen trip={activeTrip} />
  ) : (
    <PassengerTripScreen trip={activeTrip} />
  );
}
