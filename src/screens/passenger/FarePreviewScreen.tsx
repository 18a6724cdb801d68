import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateRequestMutation } from '../../api/requests';
import { useRouteQuery } from '../../api/routes';
import { FareStepper } from '../../components/booking/FareStepper';
import { RideExtras } from '../../components/booking/RideExtras';
import { RouteCard } from '../../components/booking/RouteCard';
import { RouteMapScreen } from '../../components/booking/RouteMapScreen';
import { RoutePlaceholder } from '../../components/booking/RoutePlaceholder';
import { useStopAddress } from '../../components/booking/useStopAddress';
import { VehicleOptions } from '../../components/booking/VehicleOptions';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { showErrorToast } from '../../components/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  discardRebooking,
  setOfferedFare,
  setVehicleType,
  useBookingDraftStore,
  type Stop,
} from '../../store/bookingDraftStore';
import { formatMoney } from '../../utils/format';

export function FarePreviewScreen() {
  const { pickup, dropoff } = useBookingDraftStore();
  useEffect(() => discardRebooking, []);

  // The draft is emptied by a booking, just before this screen closes.
  return pickup && dropoff ? <FarePreview pickup={pickup} dropoff={dropoff} /> : null;
}

function FarePreview({ pickup, dropoff }: { pickup: Stop; dropoff: Stop }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { vehicleType, offeredFare, pickupNote } = useBookingDraftStore();
  const pickupName = useStopAddress(pickup);
  const dropoffName = useStopAddress(dropoff);
  const routeQuery = useRouteQuery(pickup, dropoff);
  const createRequest = useCreateRequestMutation();
  const route = routeQuery.data;
  const fare = route && (offeredFare ?? route.fares[vehicleType]);

  function bookRide(amount: number) {
    createRequest.mutate(
      {
        pickup: { ...pickup, address: pickupName.address },
        dropoff: { ...dropoff, address: dropoffName.address },
        vehicleType,
        offeredFare: amount,
        pickupNote,
      },
      { onError: showErrorToast },
    );
  }

  const footer = (
    <>
      <OfflineBanner message={t('booking.offline')} />
      {fare !== undefined && (
        <Button
          label={t('booking.fare.book', { amount: formatMoney(fare) })}
          disabled={!isOnline}
          pending={createRequest.isPending || pickupName.isLoading || dropoffName.isLoading}
          onPress={() => bookRide(fare)}
        />
      )}
    </>
  );

  return (
    <RouteMapScreen pickup={pickup} dropoff={dropoff} route={route} footer={footer}>
      <RouteCard pickup={pickupName.address} dropoff={dropoffName.address} />
      {route && fare !== undefined ? (
        <>
          <VehicleOptions fares={route.fares} value={vehicleType} onChange={setVehicleType} />
          <FareStepper
            value={fare}
            minimum={route.fares[vehicleType]}
            maximum={route.maximumFares[vehicleType]}
            onChange={setOfferedFare}
          />
          <RideExtras />
        </>
      ) : (
        <RoutePlaceholder query={routeQuery} />
      )}
    </RouteMapScreen>
  );
}
