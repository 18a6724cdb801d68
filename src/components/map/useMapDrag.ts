import { useState } from 'react';

import type { Coordinates } from '../../services/mapAdapter';
import { isSamePoint } from '../../utils/geo';

type Drag = { status: 'none' } | { status: 'moving' } | { status: 'ended'; center: Coordinates };

/**
 * Suspends the camera once the user drags the map, until `recenter` is called. With `onPinMove`,
 * the camera also resumes when `focus` changes to a point other than the one that she dragged to.
 */
export function useMapDrag(
  focus: readonly Coordinates[],
  onPinMove?: (center: Coordinates) => void,
) {
  const [drag, setDrag] = useState<Drag>({ status: 'none' });

  const hasPinMovedElsewhere =
    onPinMove !== undefined &&
    drag.status === 'ended' &&
    !focus.some((point) => isSamePoint(point, drag.center));

  return {
    isCameraSuspended: drag.status !== 'none' && !hasPinMovedElsewhere,
    recenter: () => setDrag({ status: 'none' }),
    dragHandlers: {
      onDragStart: () => setDrag({ status: 'moving' }),
      onDragEnd(center: Coordinates) {
        setDrag({ status: 'ended', center });
        onPinMove?.(center);
      },
    },
  };
}
