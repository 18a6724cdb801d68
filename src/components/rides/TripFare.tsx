import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/types';
import { Money } from '../Money';
import { Text } from '../Text';

export function TripFare({ trip }: { trip: Trip }) {
  const { t } = useTranslation();

  return trip.status === 'cancelled' ? (
    <Text variant="secondaryBold" color="textSecondary">
      {t('rides.noCharge')}
    </Text>
  ) : (
    <Money amount={trip.fare} />
  );
}
