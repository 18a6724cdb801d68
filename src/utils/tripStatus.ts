import type { Location, Trip, TripStatus } from '../api/types';

export type ActiveTrip = Trip & { status: Exclude<TripStatus, 'completed' | 'cancelled'> };

export type TripRole = 'passenger' | 'captain';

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

export const STAGE_COUNT = 4;

/** Returns the 1-based number of the stage, for a progress bar. */
export function getStageNumber(status: TripStatus): number {
  return STATUS_RANKS[status] + 1;
}

/** Returns the point that the captain is driving to, or waiting at. */
export function getNextStop({ status, pickup, dropoff }: Trip): Location | undefined {
  return status === 'on_trip' ? dropoff : pickup;
}

export function getTripRole(trip: Trip, userId: string): TripRole {
  return trip.captain.id === userId ? 'captain' : 'passenger';
}
