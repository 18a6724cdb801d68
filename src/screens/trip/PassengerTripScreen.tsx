import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Money } from '../../components/Money';
import { getAddressLabel } from '../../components/rides/tripLabels';
import { Row } from '../../components/Row';
import { SosButton } from '../../components/sos/SosButton';
import { Text } from '../../components/Text';
import { CaptainCard } from '../../components/trip/CaptainCard';
import { PassengerActions } from '../../components/trip/PassengerActions';
import { SignalBanner } from '../../components/trip/SignalBanner';
import { TripHeader } from '../../components/trip/TripHeader';
import { TripMapScreen } from '../../components/trip/TripMapScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getFirstName } from '../../utils/text';
import { getNextStop, type ActiveTrip } from '../../utils/tripStatus';

export function PassengerTripScreen({ trip }: { trip: ActiveTrip }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const names = {
    name: getFirstName(trip.captain.name),
    place: getAddressLabel(getNextStop(trip)),
  };

  const header = (
    <Row style={styles.controls}>
      <View style={styles.banner}>
        <SignalBanner trip={trip} />
      </View>
      <SosButton tripId={trip.id} />
    </Row>
  );

  return (
    <TripMapScreen trip={trip} header={header}>
      <TripHeader
        trip={trip}
        title={t(`trip.passenger.${trip.status}.title`, names)}
        subtitle={t(`trip.passenger.${trip.status}.subtitle`, names)}
      />
      <CaptainCard trip={trip} />
      <PassengerActions
        trip={trip}
        onOpenChat={() => navigation.navigate('Chat', { tripId: trip.id })}
      />
      <Row>
        <Icon icon={Banknote} color="textSecondary" />
        <Money amount={trip.fare} />
        <Text variant="secondary" color="textSecondary" style={styles.cash}>
          {t('trip.passenger.cash')}
        </Text>
        <Button
          variant="dangerText"
          label={t(trip.status === 'on_trip' ? 'trip.cancel.endEarly' : 'trip.cancel.action')}
          onPress={() => navigation.navigate('CancelTrip')}
          style={styles.cancel}
        />
      </Row>
    </TripMapScreen>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  banner: { flex: 1, pointerEvents: 'box-none' },
  cash: { flexGrow: 1 },
  cancel: { flexShrink: 1, paddingHorizontal: 0 },
});
