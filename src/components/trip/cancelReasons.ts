import type { Schemas } from '../../api/types';
import type { TripRole } from '../../utils/tripStatus';

export type CancelReason = Schemas['CancelReason'];

type ReasonLists = { beforeStart: CancelReason[]; onTrip: CancelReason[]; safety: CancelReason[] };

export const CANCEL_REASONS: Record<TripRole, ReasonLists> = {
  passenger: {
    beforeStart: ['changed_plans', 'captain_too_far', 'wrong_pickup', 'captain_asked', 'other'],
    onTrip: ['changed_plans', 'vehicle_problem', 'other'],
    safety: ['man_present', 'not_person_in_photo', 'felt_unsafe'],
  },
  captain: {
    beforeStart: ['no_show', 'passenger_unreachable', 'wrong_pickup', 'vehicle_problem', 'other'],
    onTrip: ['vehicle_problem', 'other'],
    safety: ['man_present', 'felt_unsafe'],
  },
};

export function isSafetyReason(reason: CancelReason | undefined): boolean {
  return reason !== undefined && CANCEL_REASONS.passenger.safety.includes(reason);
}
