import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../api/types';
import { useUser } from '../../store/serverStateStore';
import { spacing } from '../../themes';
import { formatDateTime } from '../../utils/dates';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Stars } from '../Stars';
import { Text } from '../Text';
import { TripFare } from './TripFare';
import { getCancellationLabel, getOtherPartyName, getTripStatusLabel } from './tripLabels';
import { TripRouteSummary } from './TripRouteSummary';

export function TripCard({ trip, onPress }: { trip: Trip; onPress: () => void }) {
  const user = useUser();

  return (
    <Card onPress={onPress}>
      <View style={styles.route}>
        <Row>
          <Text variant="secondaryBold" color="textSecondary" style={styles.fill}>
            {formatDateTime(trip.createdAt)}
          </Text>
          <Pill {...getTripStatusLabel(trip)} />
        </Row>
        <TripRouteSummary trip={trip} />
      </View>
      <Divider />
      <Row>
        {trip.rating && <Stars count={trip.rating.stars} />}
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.fill}>
          {trip.status === 'cancelled'
            ? getCancellationLabel(trip, user.id)
            : getOtherPartyName(trip, user.id)}
        </Text>
        <TripFare trip={trip} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  route: { gap: 6, marginBottom: -spacing.xs },
  fill: { flex: 1 },
});
