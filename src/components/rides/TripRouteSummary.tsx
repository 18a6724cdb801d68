import type { Trip } from '../../api/types';
import { RouteSummary } from '../RouteSummary';
import { getAddressLabel } from './tripLabels';

export function TripRouteSummary({ trip }: { trip: Trip }) {
  return (
    <RouteSummary pickup={getAddressLabel(trip.pickup)} dropoff={getAddressLabel(trip.dropoff)} />
  );
}
