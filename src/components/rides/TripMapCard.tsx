import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../api/types';
import { spacing } from '../../themes';
import { formatDistance, formatDuration } from '../../utils/format';
import { Card } from '../Card';
import { RouteArc } from '../map/MapLines';
import { DropoffMarker, PickupMarker } from '../map/MapMarkers';
import { MapSurface } from '../map/MapSurface';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { getTripStatusLabel } from './tripLabels';
import { TripRouteSummary } from './TripRouteSummary';

export function TripMapCard({ trip }: { trip: Trip }) {
  const { pickup, dropoff } = trip;

  return (
    <Card style={styles.card}>
      {pickup && dropoff && (
        <View style={styles.map}>
          <MapSurface focus={[pickup, dropoff]}>
            <RouteArc from={pickup} to={dropoff} />
            <PickupMarker position={pickup} />
            <DropoffMarker position={dropoff} />
          </MapSurface>
        </View>
      )}
      <View style={styles.route}>
        <TripRouteSummary trip={trip} />
        <Row spread>
          <Text variant="secondaryBold" color="textSecondary">
            {`${formatDistance(trip.distanceM)} · ${formatDuration(trip.durationS)}`}
          </Text>
          <Pill {...getTripStatusLabel(trip)} />
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 200 },
  route: { gap: spacing.xs, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
});
