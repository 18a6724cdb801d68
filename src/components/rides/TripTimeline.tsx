import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../api/types';
import { useUser } from '../../store/serverStateStore';
import { colors, radius, spacing } from '../../themes';
import { formatTime } from '../../utils/dates';
import { Row } from '../Row';
import { Text } from '../Text';
import { getCancellationLabel } from './tripLabels';

export function TripTimeline({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const user = useUser();
  const isCancelled = trip.status === 'cancelled';
  const events = [
    { label: t('rides.detail.matched'), time: trip.createdAt },
    { label: t('rides.detail.arrived'), time: trip.arrivedAt },
    { label: t('rides.detail.started'), time: trip.startedAt },
    {
      label: isCancelled ? getCancellationLabel(trip, user.id) : t('rides.detail.completed'),
      time: trip.endedAt,
    },
  ].flatMap(({ label, time }) => (time ? [{ label, time }] : []));

  return (
    <View>
      {events.map(({ label, time }, index) => {
        const isLast = index === events.length - 1;
        return (
          <Row key={label} gap={spacing.md}>
            <View style={styles.rail}>
              <View style={[styles.line, index > 0 && styles.drawn]} />
              <View style={[styles.dot, isLast && isCancelled && styles.cancelledDot]} />
              <View style={[styles.line, !isLast && styles.drawn]} />
            </View>
            <Text variant="label" style={styles.label}>
              {label}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {formatTime(time)}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2 },
  drawn: { backgroundColor: colors.actionSoft },
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.action },
  cancelledDot: { backgroundColor: colors.danger },
  label: { flex: 1, marginVertical: 7 },
});
