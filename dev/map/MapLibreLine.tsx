import type { GeoJSONSource } from 'maplibre-gl';
import { useContext, useEffect, useId } from 'react';

import { DOTTED_LINE_PATTERN, type MapLineProps } from '../../src/services/mapAdapter';
import { createLineString } from '../../src/utils/geo';
import { MapLibreContext } from './MapLibreContext';

export function MapLibreLine({ points, color, width, isDotted }: MapLineProps) {
  const map = useContext(MapLibreContext);
  const id = useId();

  useEffect(() => {
    if (!map) {
      return;
    }
    map.addSource(id, { type: 'geojson', data: createLineString([]) });
    map.addLayer({
      id,
      source: id,
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': color,
        'line-width': width,
        ...(isDotted && { 'line-dasharray': DOTTED_LINE_PATTERN }),
      },
    });
    return () => {
      // A map that has been removed has no style.
      if (map.style) {
        map.removeLayer(id).removeSource(id);
      }
    };
  }, [map, id, color, width, isDotted]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>(id)?.setData(createLineString(points));
  }, [map, id, points, color, width, isDotted]);

  return null;
}
