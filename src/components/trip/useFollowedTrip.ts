import { useMemo } from 'react';

import type { Trip } from '../../api/types';
import { useOutboxItems } from '../../realtime/outbox';
import { useFollowedTripStore } from '../../store/followedTripStore';
import type { OutboxItemOf } from '../../store/outboxStore';
import { selectTrip, useServerState } from '../../store/serverStateStore';
import { isLaterStatus } from '../../utils/tripStatus';

function applyQueuedStage(trip: Trip, item: OutboxItemOf<'stage'>): Trip {
  if (item.tripId !== trip.id || item.errorCode || !isLaterStatus(item.input.status, trip.status)) {
    return trip;
  }
  const endedAt = item.input.status === 'completed' ? item.queuedAt : undefined;
  return { ...trip, ...item.input, endedAt };
}

/** Returns the active or just-ended trip, with the stage changes that are still in the outbox. */
export function useFollowedTrip(): Trip | undefined {
  const tripId = useFollowedTripStore((followed) => followed.tripId);
  const trip = useServerState((state) => selectTrip(state, tripId));
  const stageItems = useOutboxItems('stage');

  return useMemo(() => trip && stageItems.reduce(applyQueuedStage, trip), [trip, stageItems]);
}
