import { useTranslation } from 'react-i18next';

import { useTripQuery } from '../../api/trips';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryView';
import { TripActions } from '../../components/rides/TripActions';
import { TripMapCard } from '../../components/rides/TripMapCard';
import { TripPaymentCard } from '../../components/rides/TripPaymentCard';
import { TripPersonCard } from '../../components/rides/TripPersonCard';
import { TripTimeline } from '../../components/rides/TripTimeline';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SosButton } from '../../components/sos/SosButton';
import type { ScreenProps } from '../../navigation/routes';
import { useFlow } from '../../navigation/useFlow';
import { rebookRoute } from '../../store/bookingDraftStore';
import { useUser } from '../../store/serverStateStore';
import { formatDateTime } from '../../utils/dates';
import { getTripRole } from '../../utils/tripStatus';

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const tripQuery = useTripQuery(tripId);
  const user = useUser();
  const flow = useFlow();
  const trip = tripQuery.data;

  if (!trip) {
    return (
      <Screen title={t('rides.detail.title')}>
        <QueryPlaceholder query={tripQuery} />
      </Screen>
    );
  }
  const { pickup, dropoff, pickupNote, captain } = trip;
  const isCaptain = getTripRole(trip, user.id) === 'captain';

  const footer = (
    <Row>
      <Button
        variant="secondary"
        grow
        label={t('reports.reportProblem')}
        onPress={() => navigation.navigate('ReportForm', { tripId })}
      />
      {flow === 'passenger' && !isCaptain && pickup && dropoff && (
        <Button
          grow
          label={t('rides.detail.bookAgain')}
          onPress={() => {
            rebookRoute({ pickup, dropoff, pickupNote, vehicleType: captain.vehicle.type });
            navigation.navigate('FarePreview');
          }}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={t('rides.detail.title')}
      subtitle={formatDateTime(trip.createdAt)}
      trailing={<SosButton tripId={tripId} endedAt={trip.endedAt} />}
      onRefresh={tripQuery.refetch}
      footer={footer}
    >
      <StaleDataBanner query={tripQuery} />
      <TripMapCard trip={trip} />
      <TripPersonCard trip={trip} isCaptain={isCaptain} />
      <SectionLabel label={t('rides.detail.payment')} />
      <TripPaymentCard trip={trip} isCaptain={isCaptain} />
      <SectionLabel label={t('rides.detail.timeline')} />
      <Card>
        <TripTimeline trip={trip} />
      </Card>
      <TripActions trip={trip} isCaptain={isCaptain} />
    </Screen>
  );
}
