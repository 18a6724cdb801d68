import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/types';
import {
  storeCaptainPosition,
  useCaptainPosition,
  useCoarseCaptainPosition,
} from '../../store/captainPositionStore';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getNextStop } from '../../utils/tripStatus';
import { RouteArc } from '../map/MapLines';
import { DropoffMarker, PickupMarker } from '../map/MapMarkers';
import { MapScreen } from '../map/MapScreen';
import { VehicleMarker } from '../map/VehicleMarker';
import { useIsPositionStale } from './useTripProgress';

type TripMapScreenProps = Omit<ComponentProps<typeof MapScreen>, 'focus' | 'markers'> & {
  trip: Trip;
};

/** The map of an active trip, framing the captain and her next stop above the sheet. */
export function TripMapScreen({ trip, ...screenProps }: TripMapScreenProps) {
  const stop = getNextStop(trip);
  const captainArea = useCoarseCaptainPosition(trip.id, stop);

  useEffect(() => {
    if (trip.captainPosition) {
      storeCaptainPosition(trip.captainPosition);
    }
  }, [trip.captainPosition]);

  return (
    <MapScreen
      focus={[captainArea, stop].filter((point) => point !== undefined)}
      markers={
        <>
          <StopMarker trip={trip} />
          <CaptainMarker trip={trip} />
        </>
      }
      {...screenProps}
    />
  );
}

function StopMarker({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const stop = getNextStop(trip);
  // In a short window the sheet would cut the label off.
  const label = useIsShortWindow() ? undefined : t('common.pickup');

  if (!stop) {
    return null;
  }
  return trip.status === 'on_trip' ? (
    <DropoffMarker position={stop} />
  ) : (
    <PickupMarker position={stop} label={label} />
  );
}

function CaptainMarker({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const position = useCaptainPosition(trip.id);
  const isStale = useIsPositionStale(trip);
  const stop = getNextStop(trip);

  if (!position) {
    return null;
  }
  return (
    <>
      {stop && trip.status !== 'arrived' && <RouteArc from={position} to={stop} />}
      <VehicleMarker
        position={position}
        type={trip.captain.vehicle.type}
        isStale={isStale}
        accessibilityLabel={t(isStale ? 'trip.lastPosition' : 'trip.livePosition')}
      />
    </>
  );
}
