import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import type { Trip } from '../../api/types';
import { colors, radius, spacing } from '../../themes';
import { i18n } from '../../translations';
import { formatDistance, formatDuration } from '../../utils/format';
import { Money } from '../Money';
import { Outcome } from '../Outcome';
import { getAddressLabel } from '../rides/tripLabels';
import { Row } from '../Row';
import { Text } from '../Text';

type CompletedTripHeaderProps = { trip: Trip; title: string; amountLabel: string; amount: number };

/** Such as "NUST, H-12 · 10 km · 22 min", with the actual duration when it is known. */
function describeTrip({ dropoff, distanceM, durationS, startedAt, endedAt }: Trip): string {
  const elapsedS =
    startedAt && endedAt ? (Date.parse(endedAt) - Date.parse(startedAt)) / 1000 : durationS;
  return i18n.t('trip.overview', {
    place: getAddressLabel(dropoff),
    distance: formatDistance(distanceM),
    duration: formatDuration(elapsedS),
  });
}

export function CompletedTripHeader({
  trip,
  title,
  amountLabel,
  amount,
}: CompletedTripHeaderProps) {
  return (
    <>
      <Outcome compact icon={Check} tone="action" title={title} message={describeTrip(trip)} />
      <Row style={styles.amount}>
        <Text variant="label" color="textOnDark" style={styles.amountLabel}>
          {amountLabel}
        </Text>
        <Money amount={amount} variant="figureMedium" color="textOnDark" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  amount: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.card,
    borderRadius: radius.card,
    backgroundColor: colors.dark,
  },
  amountLabel: { flex: 1 },
});
