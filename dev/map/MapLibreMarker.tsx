import { Marker } from 'maplibre-gl';
import { useContext, useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarkerProps } from '../../src/services/mapAdapter';
import { MapLibreContext } from './MapLibreContext';

function createMarker(anchor: MapMarkerProps['anchor']) {
  const element = document.createElement('div');
  // Without a role and a label of its own, MapLibre announces the element as a "Map marker" button.
  element.setAttribute('role', 'presentation');
  element.setAttribute('aria-label', '');
  Object.assign(element.style, { display: 'flex', pointerEvents: 'none' });
  return new Marker({ element, anchor, subpixelPositioning: true }).setLngLat([0, 0]);
}

export function MapLibreMarker({ position: { lat, lng }, anchor, children }: MapMarkerProps) {
  const map = useContext(MapLibreContext);
  const marker = useMemo(() => createMarker(anchor), [anchor]);

  useEffect(() => {
    marker.setLngLat({ lat, lng });
  }, [marker, lat, lng]);

  useEffect(() => {
    if (map) {
      marker.addTo(map);
    }
    return () => void marker.remove();
  }, [map, marker]);

  return createPortal(children, marker.getElement());
}
