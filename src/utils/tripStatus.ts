import type { TripStatus } from '../api/types';

const STATUS_RANKS: Record<TripStatus, number> = {
  heading: 0,
  arrived: 1,
  on_trip: 2,
  completed: 3,
  cancelled: 3,
};

export function isTripEnded(status: TripStatus): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function isLaterStatus(status: TripStatus, other: TripStatus): boolean {
  return STATUS_RANKS[status] > STATUS_RANKS[other];
}
