import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { usePlatform } from '../../services/PlatformContext';
import { spacing } from '../../themes';
import { formatMoney } from '../../utils/format';
import { AmountSheet } from '../AmountSheet';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Money } from '../Money';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const FARE_STEP = 20;

type FareStepperProps = {
  value: number;
  minimum: number;
  maximum: number;
  onChange: (fare: number) => void;
};

/** Her offer. The buttons step it, and the amount opens a field to type it. */
export function FareStepper({ value, minimum, maximum, onChange }: FareStepperProps) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const [isTyping, setIsTyping] = useState(false);
  const limitText = t('booking.fare.limit', { amount: formatMoney(maximum) });

  function stepFare(step: number) {
    const fare = Math.min(Math.max(value + step, minimum), maximum);
    onChange(fare);
    device.playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatMoney(fare));
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon={Minus}
        label={t('booking.fare.lower')}
        disabled={value <= minimum}
        onPress={() => stepFare(-FARE_STEP)}
      />
      <Touchable
        aria-label={t('booking.fare.edit', { amount: formatMoney(value) })}
        onPress={() => setIsTyping(true)}
        style={styles.amount}
      >
        <Text variant="section" color="textSecondary">
          {t('booking.fare.yourOffer')}
        </Text>
        <Money amount={value} variant="figureLarge" color="text" />
        <Text variant="secondary" color="textSecondary" centered>
          {limitText}
        </Text>
      </Touchable>
      <IconButton
        icon={Plus}
        label={t('booking.fare.raise')}
        disabled={value >= maximum}
        onPress={() => stepFare(FARE_STEP)}
      />
      {isTyping && (
        <AmountSheet
          title={t('booking.fare.yourOffer')}
          subtitle={limitText}
          initialAmount={value}
          minimum={minimum}
          maximum={maximum}
          onSubmit={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  amount: { flex: 1, alignItems: 'center' },
});
