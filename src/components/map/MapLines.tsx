import { useMemo } from 'react';

import type { Coordinates } from '../../services/mapAdapter';
import { usePlatform } from '../../services/PlatformContext';
import { colors } from '../../themes';
import { createArc } from '../../utils/geo';

const LINE_WIDTH = 3.5;

/** The route is not a road, so it is drawn as a dotted arc. */
export function RouteArc({ from, to }: { from: Coordinates; to: Coordinates }) {
  const { map } = usePlatform();
  const points = useMemo(
    () => createArc({ lat: from.lat, lng: from.lng }, { lat: to.lat, lng: to.lng }),
    [from.lat, from.lng, to.lat, to.lng],
  );
  return <map.Line points={points} color={colors.dark} width={LINE_WIDTH} isDotted />;
}

/** The path along which a vehicle reported its position. */
export function PingTrail({ points }: { points: readonly Coordinates[] }) {
  const { map } = usePlatform();
  if (points.length < 2) {
    return null;
  }
  return <map.Line points={points} color={colors.action} width={LINE_WIDTH} isDotted={false} />;
}
