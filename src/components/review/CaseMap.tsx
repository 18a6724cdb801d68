import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { usePlatform } from '../../services/PlatformContext';
import { colors, radius } from '../../themes';
import { PingTrail, RouteArc } from '../map/MapLines';
import { DropoffMarker, PickupMarker } from '../map/MapMarkers';
import { MapSurface } from '../map/MapSurface';
import { VehicleMarker } from '../map/VehicleMarker';
import { Pill } from '../Pill';

const MAP_HEIGHT = 220;

/** The booked route, the captain's pings and the position of an SOS. */
export function CaseMap({ reviewCase }: { reviewCase: Schemas['ReviewCase'] }) {
  const { t } = useTranslation();
  const { map } = usePlatform();
  const { trip, pings, summary } = reviewCase;
  const { pickup, dropoff, captainPosition } = trip ?? {};
  const focus = [pickup, ...pings, dropoff, summary.position].filter((point) => !!point);

  if (focus.length === 0) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <MapSurface focus={focus}>
        {pickup && dropoff && <RouteArc from={pickup} to={dropoff} />}
        <PingTrail points={pings} />
        {pickup && <PickupMarker position={pickup} />}
        {dropoff && <DropoffMarker position={dropoff} />}
        {trip && captainPosition && (
          <VehicleMarker
            position={captainPosition}
            type={trip.captain.vehicle.type}
            accessibilityLabel={t('review.trip.vehiclePosition')}
          />
        )}
        {summary.position && (
          <map.Marker position={summary.position} anchor="bottom">
            <View style={styles.sosMarker}>
              <Pill tone="urgent" label={t('sos.button')} style={styles.sosLabel} />
              <View style={styles.sosStem} />
            </View>
          </map.Marker>
        )}
      </MapSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  sosMarker: { alignItems: 'center' },
  sosLabel: { borderWidth: 2, borderColor: colors.card },
  // Lifts the label clear of the vehicle, which is usually at the same position.
  sosStem: { width: 3, height: 18, marginTop: -2, backgroundColor: colors.danger },
});
