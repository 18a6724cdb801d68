import type { ServerState } from '../api/types';
import { useServerState } from '../store/serverStateStore';

/** What the bottom of the stack shows. A role stands for the tabs of that role. */
export type Flow =
  'signIn' | 'roleChoice' | 'suspended' | 'offers' | 'trip' | 'passenger' | 'captain' | 'reviewer';

function selectFlow({ user, request, trip }: ServerState): Flow {
  // A suspension takes effect only when the trip ends.
  if (trip) {
    return 'trip';
  }
  if (user.suspensionReason !== undefined) {
    return 'suspended';
  }
  return request ? 'offers' : (user.activeRole ?? 'roleChoice');
}

export function useFlow(): Flow {
  return useServerState(selectFlow) ?? 'signIn';
}
