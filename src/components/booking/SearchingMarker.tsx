import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Coordinates } from '../../services/mapAdapter';
import { usePlatform } from '../../services/PlatformContext';
import { colors, radius } from '../../themes';
import { PickupDot } from '../map/MarkerArtwork';

const OUTER_SIZE = 184;
const INNER_SIZE = 116;
const PULSE_SCALE = 0.84;
const PULSE_DURATION_MS = 1400;

/** The pickup, with rings that pulse while captains are being asked. */
export function SearchingMarker({ position }: { position: Coordinates }) {
  const { map } = usePlatform();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <map.Marker position={position} anchor="center">
      <View style={styles.marker}>
        <Animated.View style={[styles.ring, styles.outer, pulseStyle]} />
        <Animated.View style={[styles.ring, styles.inner, pulseStyle]} />
        <View>
          <PickupDot />
        </View>
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  marker: { width: OUTER_SIZE, height: OUTER_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: radius.full,
    backgroundColor: colors.actionHalo,
    opacity: 0.6,
  },
  outer: { width: OUTER_SIZE, height: OUTER_SIZE },
  inner: { width: INNER_SIZE, height: INNER_SIZE },
});
