import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsSocketConnected } from '../../realtime/socket';
import { useCaptainPosition } from '../../store/captainPositionStore';
import { formatTime } from '../../utils/dates';
import { Banner } from '../Banner';
import { OfflineBanner } from '../OfflineBanner';
import { useIsPositionStale } from './useTripProgress';

/** Says why the captain's marker is not moving: the passenger's network, or the captain's. */
export function SignalBanner({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSocketConnected = useIsSocketConnected();
  const isStale = useIsPositionStale(trip);
  const position = useCaptainPosition(trip.id);

  if (!isOnline || !isStale) {
    return <OfflineBanner message={t('common.offlineStale')} />;
  }
  return (
    <Banner
      icon={isSocketConnected ? MapPinOff : RefreshCw}
      title={t(isSocketConnected ? 'trip.signal.lost' : 'trip.signal.reconnecting')}
      message={
        position
          ? t('trip.signal.lastSeen', { time: formatTime(position.recordedAt) })
          : t('trip.signal.neverSeen')
      }
    />
  );
}
