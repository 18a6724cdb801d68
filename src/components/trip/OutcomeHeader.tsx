import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../api/types';
import { colors, radius, spacing, type Tone } from '../../themes';
import { formatDistance, formatDuration } from '../../utils/format';
import { IconTile } from '../IconTile';
import { Money } from '../Money';
import { getAddressLabel } from '../rides/tripLabels';
import { Row } from '../Row';
import { Text } from '../Text';

type OutcomeHeaderProps = { icon: LucideIcon; tone: Tone; title: string; subtitle: string };

/** Such as "NUST, H-12 · 10 km · 22 min", with the actual duration when it is known. */
export function describeTrip({ dropoff, distanceM, durationS, startedAt, endedAt }: Trip): string {
  const elapsedS =
    startedAt && endedAt ? (Date.parse(endedAt) - Date.parse(startedAt)) / 1000 : durationS;
  return [getAddressLabel(dropoff), formatDistance(distanceM), formatDuration(elapsedS)].join(
    ' · ',
  );
}

export function OutcomeHeader({ icon, tone, title, subtitle }: OutcomeHeaderProps) {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} size={64} round />
      <Text role="heading" variant="screenTitle" centered style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" centered>
        {subtitle}
      </Text>
    </View>
  );
}

/** The one amount that an ended trip comes down to. */
export function OutcomeAmount({ label, amount }: { label: string; amount: number }) {
  return (
    <Row style={styles.amount}>
      <Text variant="label" color="textOnDark" style={styles.amountLabel}>
        {label}
      </Text>
      <Money amount={amount} variant="figureMedium" color="textOnDark" />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  amount: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.card,
    borderRadius: radius.card,
    backgroundColor: colors.dark,
  },
  amountLabel: { flex: 1 },
});
