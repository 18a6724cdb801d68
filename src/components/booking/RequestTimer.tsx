import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCountdown } from '../../hooks/useCountdown';
import { formatCountdown } from '../../utils/format';
import { Pill } from '../Pill';

export function RequestTimer({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation();
  const time = formatCountdown(useCountdown(expiresAt));

  return (
    <View accessible role="timer" aria-label={t('booking.offers.timeLeft', { time })}>
      <Pill label={time} />
    </View>
  );
}
