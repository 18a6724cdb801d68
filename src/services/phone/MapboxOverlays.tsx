import { LineLayer, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { useId, useMemo } from 'react';

import { createLineString, toGeoJsonPosition } from '../../utils/geo';
import { DOTTED_LINE_PATTERN, type MapLineProps, type MapMarkerProps } from '../mapAdapter';

const ANCHORS = {
  top: { x: 0.5, y: 0 },
  center: { x: 0.5, y: 0.5 },
  bottom: { x: 0.5, y: 1 },
};

export function MapboxMarker({ position, anchor, children }: MapMarkerProps) {
  return (
    <MarkerView
      coordinate={toGeoJsonPosition(position)}
      anchor={ANCHORS[anchor]}
      allowOverlap
      pointerEvents="none"
    >
      {children}
    </MarkerView>
  );
}

export function MapboxLine({ points, color, width, isDotted }: MapLineProps) {
  const id = useId();
  const shape = useMemo(() => createLineString(points), [points]);

  return (
    <ShapeSource id={`${id}-source`} shape={shape}>
      <LineLayer
        id={`${id}-layer`}
        style={{
          lineColor: color,
          lineWidth: width,
          lineCap: 'round',
          lineJoin: 'round',
          ...(isDotted && { lineDasharray: DOTTED_LINE_PATTERN }),
        }}
      />
    </ShapeSource>
  );
}
