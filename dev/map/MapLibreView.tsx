import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapViewProps } from '../../src/services/mapAdapter';
import { useDeviceStore } from '../device/deviceStore';
import { cityStyle } from './cityStyle';
import { MapLibreContext } from './MapLibreContext';

/** The schematic has no further detail beyond this zoom. */
const MAX_CAMERA_ZOOM = 12.8;
const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, direction: 'ltr' } as const;

export function MapLibreView(props: MapViewProps) {
  const { camera, padding, animationDurationMs, isInteractive, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const isMapAvailable = useDeviceStore((state) => state.isMapAvailable);
  const reportLoadError = useEffectEvent(() => props.onLoadError());
  const reportDragStart = useEffectEvent(() => props.onDragStart());
  const reportDragEnd = useEffectEvent(({ lat, lng }: { lat: number; lng: number }) =>
    props.onDragEnd({ lat, lng }),
  );

  const getCameraOptions = useEffectEvent(() => ({
    ...(camera && { center: camera.center, zoom: Math.min(camera.zoom, MAX_CAMERA_ZOOM) }),
    padding: { ...padding, left: 0, right: 0 },
  }));

  useEffect(() => {
    if (!containerRef.current || !isMapAvailable) {
      reportLoadError();
      return;
    }
    const instance = new MapLibreMap({
      container: containerRef.current,
      style: cityStyle,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
      validateStyle: false,
    });
    instance.jumpTo(getCameraOptions());
    instance.on('style.load', () => setMap(instance));
    // Only gestures carry an originalEvent.
    instance.on('movestart', ({ originalEvent }) => originalEvent && reportDragStart());
    instance.on('moveend', ({ originalEvent }) => {
      if (originalEvent) {
        reportDragEnd(instance.getCenter());
      }
    });
    // The browser tests wait for aria-busy to clear before they take a screenshot.
    const setBusy = (isBusy: boolean) => (instance.getContainer().ariaBusy = String(isBusy));
    instance.on('render', () => setBusy(true));
    instance.on('idle', () => setBusy(false));
    return () => {
      setMap(null);
      instance.remove();
    };
  }, [isInteractive, isMapAvailable]);

  useEffect(() => {
    if (map && (camera || !map.isMoving())) {
      map.easeTo({ ...getCameraOptions(), duration: animationDurationMs });
    }
  }, [map, camera, padding, animationDurationMs]);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE} data-testid="map" aria-busy>
      <MapLibreContext value={map}>{children}</MapLibreContext>
    </div>
  );
}
