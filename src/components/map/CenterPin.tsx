import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';
import { MapLabel } from './MapLabel';
import { DropoffPin, PICKUP_DOT_SIZE, PickupDot } from './MarkerArtwork';

export type CenterPinProps = { shape: 'dot' | 'pin'; label?: string };

/** A marker whose point is at its parent's vertical center, with a label above it. */
export function CenterPin({ shape, label }: CenterPinProps) {
  return (
    <View style={[styles.container, styles[shape]]}>
      {!!label && <MapLabel text={label} />}
      {shape === 'dot' ? <PickupDot /> : <DropoffPin />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: '50%',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  dot: { marginBottom: -PICKUP_DOT_SIZE / 2 },
  pin: { marginBottom: -2 },
});
