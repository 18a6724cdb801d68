import { Camera, MapView, StyleURL, type MapState } from '@rnmapbox/maps';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { toGeoJsonPosition } from '../../utils/geo';
import type { MapViewProps } from '../mapAdapter';

/** Mapbox's own idle event also waits for tiles, which can take minutes on a weak network. */
export const DRAG_END_DELAY_MS = 250;
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

export function MapboxView(props: MapViewProps) {
  const { camera, padding, animationDurationMs, isInteractive, children } = props;
  const dragEndTimer = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);
  const hasLoadedStyle = useRef(false);

  const cameraStop = useMemo(
    () => ({
      centerCoordinate: camera ? toGeoJsonPosition(camera.center) : undefined,
      zoomLevel: camera?.zoom,
      padding: {
        paddingTop: padding.top,
        paddingBottom: padding.bottom,
        paddingLeft: 0,
        paddingRight: 0,
      },
    }),
    [camera, padding],
  );

  useEffect(() => () => clearTimeout(dragEndTimer.current), []);

  function handleCameraChange({ gestures, properties }: MapState) {
    const isDragging = dragEndTimer.current !== undefined;
    if (!isDragging && !gestures.isGestureActive) {
      return;
    }
    if (!isDragging) {
      props.onDragStart();
    }
    const [lng, lat] = properties.center as [number, number];
    clearTimeout(dragEndTimer.current);
    dragEndTimer.current = setTimeout(() => {
      dragEndTimer.current = undefined;
      props.onDragEnd({ lat, lng });
    }, DRAG_END_DELAY_MS);
  }

  function handleLoadError() {
    // Mapbox also reports each missing tile, after which the rest of the map is still usable.
    if (!hasLoadedStyle.current) {
      props.onLoadError();
    }
  }

  const ornamentBottom = padding.bottom + ORNAMENT_MARGIN;

  return (
    <MapView
      style={styles.map}
      // A static map sits in a rounded, scrolling card, and Android cannot clip a SurfaceView.
      surfaceView={isInteractive}
      styleURL={StyleURL.Street}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onCameraChanged={handleCameraChange}
      onDidFinishLoadingStyle={() => (hasLoadedStyle.current = true)}
      onMapLoadingError={handleLoadError}
    >
      <Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        animationMode="easeTo"
        // Android completes a stop without a center with the current one, so an animation would
        // pull the map back to where the drag started.
        animationDuration={camera ? animationDurationMs : 0}
      />
      {children}
    </MapView>
  );
}

const styles = StyleSheet.create({
  // Mapbox offsets markers and ornaments from the left edge, which a right-to-left layout breaks.
  map: { ...StyleSheet.absoluteFill, direction: 'ltr' },
});
