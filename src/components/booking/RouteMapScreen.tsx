import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Schemas } from '../../api/types';
import type { Coordinates } from '../../services/mapAdapter';
import { formatDistance, formatDuration } from '../../utils/format';
import { getArcPoint } from '../../utils/geo';
import { BackButton } from '../BackButton';
import { MapLabel } from '../map/MapLabel';
import { RouteArc } from '../map/MapLines';
import { DropoffMarker, LabelMarker, PickupMarker } from '../map/MapMarkers';
import { MapScreen } from '../map/MapScreen';
import { Row } from '../Row';

/** In a shorter window the arc is so small that a label on it would hide both of its ends. */
const MIN_ARC_LABEL_HEIGHT = 780;
/** The same holds for a shorter route, because the zoom is limited. */
const MIN_ARC_LABEL_DISTANCE_M = 3000;

type RouteMapScreenProps = {
  pickup: Coordinates;
  dropoff: Coordinates;
  route: Schemas['Route'] | undefined;
  footer: ReactNode;
  children: ReactNode;
};

/** A map of a route with its distance and duration, above a tall sheet. */
export function RouteMapScreen({ pickup, dropoff, route, ...sheet }: RouteMapScreenProps) {
  const { t } = useTranslation();
  const isLabelOnArc =
    useWindowDimensions().height >= MIN_ARC_LABEL_HEIGHT &&
    (route?.distanceM ?? 0) >= MIN_ARC_LABEL_DISTANCE_M;
  const label =
    route &&
    t('booking.fare.distanceAndDuration', {
      distance: formatDistance(route.distanceM),
      duration: formatDuration(route.durationS),
    });

  return (
    <MapScreen
      {...sheet}
      maxHeightRatio={0.66}
      focus={[pickup, dropoff]}
      header={
        <Row spread style={styles.header}>
          <BackButton floating />
          {label && !isLabelOnArc && <MapLabel text={label} />}
        </Row>
      }
      markers={
        <>
          <RouteArc from={pickup} to={dropoff} />
          <PickupMarker position={pickup} />
          <DropoffMarker position={dropoff} />
          {label && isLabelOnArc && (
            <LabelMarker position={getArcPoint(pickup, dropoff, 0.5)} text={label} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
});
