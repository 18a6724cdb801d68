import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBookingDraftStore } from '../../store/bookingDraftStore';
import { Banner } from '../Banner';
import { Button } from '../Button';
import type { GpsPickup } from './useGpsPickup';

/** Explains why GPS gave no exact pickup and offers another way, until she has chosen one. */
export function LocationProblem({ gps }: { gps: GpsPickup }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const followsGps = useBookingDraftStore((draft) => draft.followsGps);
  const { status, isApproximate, isPermissionBlocked, locate } = gps;

  if (isApproximate && followsGps) {
    return <Banner icon={LocateOff} message={t('booking.locationProblems.approximate')} />;
  }
  if (status === 'found' || status === 'locating' || !followsGps) {
    return null;
  }
  const permissionLabel = isPermissionBlocked
    ? t('booking.locationProblems.openSettings')
    : t('booking.locationProblems.allow');

  return (
    <>
      <Banner
        icon={LocateOff}
        message={t(`booking.locationProblems.${status}`)}
        action={{
          label: status === 'denied' ? permissionLabel : t('common.retry'),
          onPress: locate,
        }}
      />
      <Button
        label={t('booking.home.searchPickup')}
        onPress={() => navigation.navigate('PlaceSearch', { target: 'pickup' })}
      />
    </>
  );
}
