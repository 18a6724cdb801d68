import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { getAddressLabel } from '../../components/rides/tripLabels';
import { Row } from '../../components/Row';
import { SosButton } from '../../components/sos/SosButton';
import { showToast } from '../../components/Toast';
import { NoShowBanner, NoShowCountdown } from '../../components/trip/NoShowNotice';
import { PassengerCard } from '../../components/trip/PassengerCard';
import { StageButton } from '../../components/trip/StageButton';
import { StageSyncBanner } from '../../components/trip/StageSyncBanner';
import { StepsCard } from '../../components/trip/StepsCard';
import { TripHeader } from '../../components/trip/TripHeader';
import { TripMapScreen } from '../../components/trip/TripMapScreen';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOwnPosition } from '../../components/trip/useOwnPosition';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../services/PlatformContext';
import { shadows } from '../../themes';
import { getNextStop, type ActiveTrip } from '../../utils/tripStatus';

export function CaptainTripScreen({ trip }: { trip: ActiveTrip }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { device, links, location } = usePlatform();
  const permission = usePermission(location);
  // In a short window the cancel button scrolls with the sheet, which leaves room for the map.
  const isShortWindow = useIsShortWindow();
  const locationAccess = useLocationAccess();
  const stop = getNextStop(trip);

  useOwnPosition(trip.id, permission.status === 'granted');
  useEffect(() => device.keepAwake(), [device]);

  function openMaps() {
    if (stop) {
      links.openNavigation(stop).catch(() => showToast(t('trip.captain.mapsFailed'), 'error'));
    }
  }

  const header = (
    <>
      {trip.status !== 'arrived' && <StepsCard trip={trip} />}
      <Row spread style={styles.controls}>
        <Chip
          icon={Navigation}
          label={t('trip.captain.openMaps')}
          onPress={openMaps}
          style={styles.mapsButton}
        />
        <SosButton tripId={trip.id} />
      </Row>
      <StageSyncBanner trip={trip} />
      <NoShowBanner
        trip={trip}
        onReport={() => navigation.navigate('CancelTrip', { reason: 'no_show' })}
      />
      {permission.status && permission.status !== 'granted' && (
        <Banner
          tone="failed"
          icon={MapPinOff}
          message={t('trip.captain.locationDenied')}
          action={{ label: t('trip.captain.allowLocation'), onPress: permission.request }}
        />
      )}
      {locationAccess === 'disabled' && (
        <Banner
          tone="failed"
          icon={MapPinOff}
          title={t('captain.blockers.locationDisabled.title')}
          message={t('trip.captain.locationDenied')}
        />
      )}
    </>
  );
  const cancelButton = (
    <Button
      variant="dangerText"
      label={t(trip.status === 'on_trip' ? 'trip.cancel.endEarly' : 'trip.cancel.action')}
      onPress={() => navigation.navigate('CancelTrip')}
    />
  );
  const footer = (
    <>
      <StageButton trip={trip} />
      {!isShortWindow && cancelButton}
    </>
  );

  return (
    <TripMapScreen
      trip={trip}
      header={header}
      footer={footer}
      maxHeightRatio={trip.status === 'arrived' ? 0.6 : 0.57}
    >
      <TripHeader
        trip={trip}
        title={t(`trip.stages.${trip.status}`)}
        subtitle={t(`trip.captain.subtitles.${trip.status}`, { place: getAddressLabel(stop) })}
      />
      <PassengerCard
        trip={trip}
        onOpenChat={() => navigation.navigate('Chat', { tripId: trip.id })}
      />
      <NoShowCountdown trip={trip} />
      {isShortWindow && cancelButton}
    </TripMapScreen>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  mapsButton: { boxShadow: shadows.floating },
});
