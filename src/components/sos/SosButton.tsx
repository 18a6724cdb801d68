import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsBefore } from '../../hooks/useCountdown';
import { openSosSheet } from '../../store/sosSheetStore';
import { colors, radius, shadows, sizes, spacing } from '../../themes';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const AVAILABLE_AFTER_TRIP_MS = 30 * 60_000;

type SosButtonProps = {
  tripId: string;
  /** The button disappears 30 minutes after this time. */
  endedAt?: string;
};

export function SosButton({ tripId, endedAt }: SosButtonProps) {
  const { t } = useTranslation();
  const isRecent = useIsBefore(endedAt && Date.parse(endedAt) + AVAILABLE_AFTER_TRIP_MS);

  if (endedAt && !isRecent) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('sos.button')}
      accessibilityHint={t('sos.title')}
      onPress={() => openSosSheet(tripId)}
      style={styles.button}
    >
      <Icon icon={ShieldAlert} size={20} color="dangerText" />
      <Text variant="cardTitle" color="dangerText">
        {t('sos.button')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
