import { StyleSheet } from 'react-native';

import type { Trip } from '../../api/types';
import { useUser } from '../../store/serverStateStore';
import { spacing } from '../../themes';
import { formatDateTime } from '../../utils/dates';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { TripFare } from './TripFare';
import { getOtherPartyName } from './tripLabels';
import { TripRouteSummary } from './TripRouteSummary';

type TripSummaryCardProps = { trip: Trip; onPress?: () => void; selected?: boolean };

/** A trip as a report refers to it. */
export function TripSummaryCard({ trip, onPress, selected }: TripSummaryCardProps) {
  const user = useUser();

  return (
    <Card onPress={onPress} selected={selected} style={styles.card}>
      <Row>
        <Text variant="secondaryBold" color="textSecondary" style={styles.caption}>
          {`${formatDateTime(trip.createdAt)} · ${getOtherPartyName(trip, user.id)}`}
        </Text>
        <TripFare trip={trip} />
      </Row>
      <TripRouteSummary trip={trip} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 10 },
  caption: { flex: 1 },
});
