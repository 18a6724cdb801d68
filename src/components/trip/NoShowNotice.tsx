import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Trip } from '../../api/types';
import { formatCountdown } from '../../utils/format';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { useNoShowWait } from './useNoShowWait';

export function NoShowBanner({ trip, onReport }: { trip: Trip; onReport: () => void }) {
  const { t } = useTranslation();

  if (useNoShowWait(trip) !== 0) {
    return null;
  }
  return (
    <Banner
      icon={Clock}
      message={t('trip.noShow.available')}
      action={{ label: t('trip.noShow.action'), onPress: onReport }}
    />
  );
}

export function NoShowCountdown({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const remainingS = useNoShowWait(trip);

  if (!remainingS) {
    return null;
  }
  return (
    <Row>
      <Icon icon={Clock} size={18} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" style={styles.label}>
        {t('trip.noShow.waiting')}
      </Text>
      <Text variant="figureSmall">{formatCountdown(remainingS)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
