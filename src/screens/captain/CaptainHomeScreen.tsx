import { useTranslation } from 'react-i18next';

import { AvailabilityCard } from '../../components/captain/AvailabilityCard';
import { EarningsRow } from '../../components/captain/EarningsRow';
import { NotReceivingNotice } from '../../components/captain/NotReceivingNotice';
import { OfflineStatus } from '../../components/captain/OfflineStatus';
import { RequestList } from '../../components/captain/RequestList';
import { useAvailability } from '../../components/captain/useAvailability';
import { useCaptainFix } from '../../components/captain/useCaptainFix';
import { useRequestCards } from '../../components/captain/useRequestCards';
import { RouteArc } from '../../components/map/MapLines';
import { PickupMarker } from '../../components/map/MapMarkers';
import { MapScreen } from '../../components/map/MapScreen';
import { VehicleMarker } from '../../components/map/VehicleMarker';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsBefore } from '../../hooks/useCountdown';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useOfflineTiles } from '../../hooks/useOfflineTiles';

/** The server matches a captain only while her latest ping is this recent. */
const PING_LIFETIME_MS = 60_000;

export function CaptainHomeScreen() {
  const { t } = useTranslation();
  const availability = useAvailability();
  const { captain, blocker, isOnline } = availability;
  const requests = useRequestCards(isOnline);
  const lastPingAt = captain?.lastPingAt;
  const hasRecentPing = useIsBefore(lastPingAt && Date.parse(lastPingAt) + PING_LIFETIME_MS);
  const fix = useCaptainFix();
  const pickup = hasRecentPing ? requests.cards[0]?.pickup : undefined;
  // A short window has room for the way to the pickup or for her earnings, but not for both.
  const hidesEarnings = useIsShortWindow() && pickup !== undefined;
  useOfflineTiles(fix);

  function renderSheetContent() {
    if (!isOnline) {
      return (
        <>
          <OfflineBanner message={t('captain.noNetwork')} />
          <OfflineStatus availability={availability} />
        </>
      );
    }
    return hasRecentPing ? <RequestList {...requests} /> : <NotReceivingNotice blocker={blocker} />;
  }

  return (
    <MapScreen
      aboveTabBar
      maxHeightRatio={0.56}
      focus={[fix, pickup].filter((point) => point !== undefined)}
      header={
        <>
          <AvailabilityCard availability={availability} />
          {captain?.status === 'approved' && !hidesEarnings && <EarningsRow captain={captain} />}
        </>
      }
      markers={
        <>
          {fix && pickup && <RouteArc from={fix} to={pickup} />}
          {pickup && <PickupMarker position={pickup} />}
          {fix && (
            <VehicleMarker
              position={fix}
              type={captain?.vehicleType ?? 'car'}
              accessibilityLabel={t('captain.ownPosition')}
              isStale={!isOnline}
            />
          )}
        </>
      }
    >
      {renderSheetContent()}
    </MapScreen>
  );
}
