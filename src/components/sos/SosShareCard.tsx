import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Trip } from '../../api/types';
import { usePermission } from '../../hooks/usePermission';
import type { Coordinates } from '../../services/mapAdapter';
import { usePlatform } from '../../services/PlatformContext';
import { selectTrip, useServerState } from '../../store/serverStateStore';
import { colors } from '../../themes';
import { i18n } from '../../translations';
import { Banner } from '../Banner';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { useSosPosition } from './useSosPosition';

function buildShareText(trip: Trip | undefined, position: Coordinates | undefined): string {
  return [
    i18n.t('sos.share.help'),
    trip && i18n.t('sos.share.vehicle', trip.captain.vehicle),
    position && i18n.t('sos.share.position'),
    position && `https://maps.google.com/?q=${position.lat.toFixed(5)},${position.lng.toFixed(5)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Hands her position and the vehicle to the phone's share sheet, which needs no mobile data. */
export function SosShareCard({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { links, location } = usePlatform();
  const permission = usePermission(location);
  const { status, getPosition, refreshPosition } = useSosPosition();
  const trip = useServerState((state) => selectTrip(state, tripId));
  const [isLocating, setIsLocating] = useState(false);

  async function sharePosition() {
    setIsLocating(true);
    const position = await getPosition();
    setIsLocating(false);
    await links.shareText(buildShareText(trip, position));
  }

  // A missing fix is known late, when a new banner would move the buttons under her thumb.
  const idleSubtitle = status === 'noFix' ? 'sos.position.noFix' : 'sos.share.message';
  const allowAction = {
    label: t('sos.position.allow'),
    onPress: () => permission.request().then(() => refreshPosition()),
  };

  return (
    <>
      <ListCard>
        <ListRow
          icon={Share2}
          tone="success"
          title={t('sos.share.title')}
          subtitle={t(isLocating ? 'sos.share.locating' : idleSubtitle)}
          trailing={isLocating ? <ActivityIndicator color={colors.action} /> : undefined}
          onPress={isLocating ? undefined : sharePosition}
        />
      </ListCard>
      {(status === 'denied' || status === 'disabled') && (
        <Banner
          icon={MapPinOff}
          message={t(`sos.position.${status}`)}
          action={status === 'denied' ? allowAction : undefined}
        />
      )}
    </>
  );
}
