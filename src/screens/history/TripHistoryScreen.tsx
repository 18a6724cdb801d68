import { useTranslation } from 'react-i18next';

import { TripList } from '../../components/rides/TripList';
import { Screen } from '../../components/Screen';

/** A captain's trips, which have no tab of their own. */
export function TripHistoryScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('rides.captainTitle')} scroll={false}>
      <TripList />
    </Screen>
  );
}
