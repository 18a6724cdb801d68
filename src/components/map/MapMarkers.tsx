import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../services/mapAdapter';
import { usePlatform } from '../../services/PlatformContext';
import { spacing } from '../../themes';
import { MapLabel } from './MapLabel';
import { DropoffPin, PICKUP_DOT_SIZE, PickupDot } from './MarkerArtwork';

type MarkerProps = { position: Coordinates };

export function PickupMarker({ position, label }: MarkerProps & { label?: string }) {
  const { map } = usePlatform();

  return (
    <>
      <map.Marker position={position} anchor="center">
        <PickupDot />
      </map.Marker>
      {!!label && (
        <map.Marker position={position} anchor="top">
          <View style={styles.belowDot}>
            <MapLabel text={label} />
          </View>
        </map.Marker>
      )}
    </>
  );
}

export function DropoffMarker({ position }: MarkerProps) {
  const { map } = usePlatform();

  return (
    <map.Marker position={position} anchor="bottom">
      <DropoffPin />
    </map.Marker>
  );
}

export function LabelMarker({ position, text }: MarkerProps & { text: string }) {
  const { map } = usePlatform();

  return (
    <map.Marker position={position} anchor="center">
      <MapLabel text={text} />
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  belowDot: { paddingTop: PICKUP_DOT_SIZE / 2 + spacing.xs },
});
