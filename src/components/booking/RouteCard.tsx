import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { swapStops } from '../../store/bookingDraftStore';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { RouteSummary } from '../RouteSummary';

/** The draft's stops. She can change either one, or swap them. */
export function RouteCard({ pickup, dropoff }: { pickup: string; dropoff: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card style={styles.card}>
      <RouteSummary
        pickup={pickup}
        dropoff={dropoff}
        onStopPress={(target) => navigation.navigate('PlaceSearch', { target })}
        style={styles.stops}
      />
      <IconButton icon={ArrowUpDown} round label={t('booking.fare.swap')} onPress={swapStops} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  stops: { flex: 1 },
});
