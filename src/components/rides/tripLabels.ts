import type { Location, Trip } from '../../api/types';
import type { Tone } from '../../themes';
import { i18n } from '../../translations';
import { localizeName } from '../../utils/placeNames';

/** The address in the current language. An erased trip has none. */
export function getAddressLabel(location: Location | undefined) {
  return localizeName(location?.address, location?.addressUr) || i18n.t('rides.unknownPlace');
}

export function getRouteLabel({ pickup, dropoff }: Trip) {
  return i18n.t('rides.route', {
    pickup: getAddressLabel(pickup),
    dropoff: getAddressLabel(dropoff),
  });
}

export function getOtherPartyName(trip: Trip, viewerId: string) {
  const { name } = trip.captain.id === viewerId ? trip.passenger : trip.captain;
  return name || i18n.t('rides.deletedUser');
}

export function getTripStatusLabel({ status, startedAt }: Trip): { label: string; tone: Tone } {
  if (status === 'completed') {
    return { label: i18n.t('rides.statuses.completed'), tone: 'success' };
  }
  if (status === 'cancelled') {
    return {
      label: i18n.t(`rides.statuses.${startedAt ? 'endedEarly' : 'cancelled'}`),
      tone: 'failed',
    };
  }
  return { label: i18n.t('rides.statuses.active'), tone: 'pending' };
}

export function getCancellationLabel(trip: Trip, viewerId: string) {
  const role = trip.cancelledBy ?? 'reviewer';
  const isOwn = role !== 'reviewer' && trip[role].id === viewerId;
  return i18n.t(`rides.cancelledBy.${isOwn ? 'self' : role}`);
}
