import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates, MapPadding } from '../../services/mapAdapter';
import { usePlatform } from '../../services/PlatformContext';
import { colors } from '../../themes';
import { frameCamera, type MapSize } from './camera';
import { MapFallback } from './MapFallback';

const CAMERA_ANIMATION_MS = 600;

type MapSurfaceProps = {
  /** The points that the camera frames. Null leaves the map where the user dragged it. */
  focus: readonly Coordinates[] | null;
  padding?: MapPadding;
  /** The map follows gestures only if this is given. */
  dragHandlers?: { onDragStart: () => void; onDragEnd: (center: Coordinates) => void };
  /** Drawn over the center of the padded area while the map moves beneath it. */
  centerOverlay?: ReactNode;
  /** Markers and lines. */
  children?: ReactNode;
};

const NO_PADDING: MapPadding = { top: 0, bottom: 0 };
const NO_DRAG_HANDLERS = { onDragStart() {}, onDragEnd() {} };

/** A map that fills its parent, or a notice in its place if the map fails to load. */
export function MapSurface(props: MapSurfaceProps) {
  const { focus, padding: { top, bottom } = NO_PADDING, dragHandlers, centerOverlay } = props;
  const { map } = usePlatform();
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  const [hasFailed, setHasFailed] = useState(false);
  const isMotionReduced = useReducedMotion();

  const padding = useMemo(() => ({ top, bottom }), [top, bottom]);
  const { center, zoom } = frameCamera(focus ?? [], {
    ...size,
    height: size.height - top - bottom,
  });
  const { lat, lng } = center;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

  return (
    <View
      style={styles.surface}
      // A screen that is covered by another can report an empty layout.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {!hasFailed && (
        <map.View
          camera={focus && camera}
          padding={padding}
          animationDurationMs={isMotionReduced ? 0 : CAMERA_ANIMATION_MS}
          isInteractive={dragHandlers !== undefined}
          onLoadError={() => setHasFailed(true)}
          {...(dragHandlers ?? NO_DRAG_HANDLERS)}
        >
          {props.children}
        </map.View>
      )}
      <View style={[styles.visibleArea, padding]}>
        {hasFailed ? <MapFallback onRetry={() => setHasFailed(false)} /> : centerOverlay}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, backgroundColor: colors.mapLand, overflow: 'hidden' },
  visibleArea: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
