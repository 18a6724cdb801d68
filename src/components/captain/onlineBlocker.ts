import type { CaptainState } from '../../api/types';
import type { LocationAccess } from '../../services/locate';

/** Why a captain cannot go online. */
export type OnlineBlocker =
  | 'noApplication'
  | 'pending'
  | 'rejected'
  | 'locked'
  | 'locationDenied'
  | 'locationDisabled'
  | 'lowBalance';

type Conditions = {
  captain: CaptainState | undefined;
  isLocked: boolean;
  locationAccess: LocationAccess | undefined;
  minimumBalance: number;
};

/** Returns the first condition that she must resolve, or undefined if she can go online. */
export function findOnlineBlocker(conditions: Conditions): OnlineBlocker | undefined {
  const { captain, isLocked, locationAccess, minimumBalance } = conditions;
  if (!captain) {
    return 'noApplication';
  }
  if (captain.status === 'pending' || captain.status === 'rejected') {
    return captain.status;
  }
  if (isLocked) {
    return 'locked';
  }
  if (captain.balance < minimumBalance) {
    return 'lowBalance';
  }
  if (locationAccess === 'denied' || locationAccess === 'blocked') {
    return 'locationDenied';
  }
  return locationAccess === 'disabled' ? 'locationDisabled' : undefined;
}
