import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CaptainState } from '../../api/types';
import { openTab } from '../../navigation/navigationRef';
import { radius, shadows, sizes, spacing, type ColorName } from '../../themes';
import { formatMoney } from '../../utils/format';
import { Card } from '../Card';
import { Money } from '../Money';
import { Row } from '../Row';
import { Text } from '../Text';

export function EarningsRow({ captain }: { captain: CaptainState }) {
  const { t } = useTranslation();

  return (
    <Row>
      <AmountCard
        label={t('captain.today')}
        amount={captain.todayEarnings}
        color="price"
        onPress={() => openTab('Performance')}
      />
      <AmountCard
        label={t('captain.wallet')}
        amount={captain.balance}
        color={captain.balance < 0 ? 'dangerText' : 'text'}
        onPress={() => openTab('Wallet')}
      />
    </Row>
  );
}

type AmountCardProps = { label: string; amount: number; color: ColorName; onPress: () => void };

function AmountCard({ label, amount, color, onPress }: AmountCardProps) {
  return (
    <Card
      accessibilityLabel={`${label}: ${formatMoney(amount)}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row spread wrap gap={0}>
        <Text variant="secondaryBold" color="textSecondary">
          {label}
        </Text>
        <Money amount={amount} variant="figureSmall" color={color} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    boxShadow: shadows.floating,
  },
});
