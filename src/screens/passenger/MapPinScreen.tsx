import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePointNames } from '../../api/places';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HelpButton } from '../../components/help/HelpButton';
import { ListRow } from '../../components/ListRow';
import { DEFAULT_CENTER } from '../../components/map/camera';
import { MapScreen } from '../../components/map/MapScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { usePlacePicker } from '../../components/places/usePlacePicker';
import { Row } from '../../components/Row';
import { SheetHeader } from '../../components/SheetHeader';
import type { ScreenProps } from '../../navigation/routes';
import type { Coordinates } from '../../services/mapAdapter';
import { useBookingDraftStore } from '../../store/bookingDraftStore';
import { getDistanceM } from '../../utils/geo';
import { getPlaceAddress, getPlaceName } from '../../utils/placeNames';

/** A pin that she corrects by less than this keeps the name of the place that she searched for. */
const CORRECTION_RADIUS_M = 500;

export function MapPinScreen({ route: { params } }: ScreenProps<'MapPin'>) {
  const { t } = useTranslation();
  const { target, approximatePlace } = params;
  const picker = usePlacePicker(params);
  const [point, setPoint] = useState<Coordinates>(
    () => approximatePlace ?? useBookingDraftStore.getState().pickup ?? DEFAULT_CENTER,
  );
  const searchedPlace =
    approximatePlace && getDistanceM(approximatePlace, point) <= CORRECTION_RADIUS_M
      ? approximatePlace
      : undefined;
  const { names, isLoading } = usePointNames(searchedPlace ? undefined : point);
  const place = { ...(searchedPlace ?? names), lat: point.lat, lng: point.lng };
  const role = target === 'pickup' || target === 'dropoff' ? target : 'place';

  return (
    <MapScreen
      focus={[point]}
      header={
        <Row spread style={styles.header}>
          <BackButton floating />
          <HelpButton floating />
        </Row>
      }
      pin={{ shape: target === 'pickup' ? 'dot' : 'pin', onMove: setPoint }}
      footer={
        <Button
          label={t(`places.pin.confirm.${role}`)}
          pending={isLoading}
          onPress={() => picker.choosePlace(place)}
        />
      }
    >
      <SheetHeader
        title={t(`places.pin.titles.${role}`)}
        subtitle={t(approximatePlace ? 'places.pin.approximateHint' : 'places.pin.hint')}
      />
      <OfflineBanner />
      <Card>
        <ListRow
          flush
          icon={MapPin}
          tone={target === 'pickup' ? 'success' : 'accent'}
          title={isLoading ? t('places.findingAddress') : getPlaceName(place)}
          subtitle={getPlaceAddress(place)}
        />
      </Card>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
});
