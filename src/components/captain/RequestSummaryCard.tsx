import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfig } from '../../api/config';
import type { RequestCard } from '../../api/types';
import { spacing } from '../../themes';
import { formatDistance, formatDuration, formatMoney } from '../../utils/format';
import { Card } from '../Card';
import { Money } from '../Money';
import { Pill } from '../Pill';
import { getAddressLabel } from '../rides/tripLabels';
import { RouteSummary } from '../RouteSummary';
import { Row } from '../Row';
import { Text } from '../Text';

type RequestSummaryCardProps = { card: RequestCard; price: number; children: ReactNode };

export function RequestSummaryCard({ card, price, children }: RequestSummaryCardProps) {
  const { t } = useTranslation();
  const commissionPercent = useConfig()?.commissionPercent;
  const details = [
    commissionPercent !== undefined &&
      t('captain.requests.youKeep', {
        amount: formatMoney(price - Math.floor((price * commissionPercent) / 100)),
      }),
    formatDistance(card.distanceM),
    formatDuration(card.durationS),
  ];

  return (
    <Card style={styles.card}>
      <View>
        <Row spread wrap>
          <Money amount={price} variant="figureLarge" />
          <Pill
            icon={Navigation}
            label={t('captain.requests.away', { distance: formatDistance(card.pickupDistanceM) })}
          />
        </Row>
        <Text variant="secondary" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <RouteSummary pickup={getAddressLabel(card.pickup)} dropoff={getAddressLabel(card.dropoff)} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
