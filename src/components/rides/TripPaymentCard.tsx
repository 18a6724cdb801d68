import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/types';
import { Card, ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Money } from '../Money';
import { Text } from '../Text';

export function TripPaymentCard({ trip, isCaptain }: { trip: Trip; isCaptain: boolean }) {
  const { t } = useTranslation();
  const isCompleted = trip.status === 'completed';
  const isUnpaid = trip.cashCollected === false;
  const showsEarnings = isCaptain && isCompleted;

  if (trip.status === 'cancelled') {
    return (
      <Card>
        <Text color="textSecondary">
          {t(isCaptain ? 'rides.detail.nothingEarned' : 'rides.detail.nothingOwed')}
        </Text>
      </Card>
    );
  }
  return (
    <ListCard>
      <ListRow
        title={t('rides.detail.fare')}
        subtitle={
          isCompleted ? t(isUnpaid ? 'rides.detail.unpaid' : 'rides.detail.paidInCash') : undefined
        }
        trailing={<Money amount={trip.fare} color={showsEarnings ? 'text' : 'price'} />}
      />
      {showsEarnings && (
        <ListRow
          title={t('rides.detail.commission')}
          trailing={<Money amount={-trip.commission} color="text" />}
        />
      )}
      {showsEarnings && !isUnpaid && (
        <ListRow
          title={t('rides.detail.earnings')}
          trailing={<Money amount={trip.fare - trip.commission} />}
        />
      )}
    </ListCard>
  );
}
