import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates } from '../../services/mapAdapter';
import { interpolateHeading, interpolatePoint } from '../../utils/geo';

type Pose = Coordinates & { heading: number };

export const GLIDE_DURATION_MS = 1_200;
/** 25 frames a second looks smooth at this speed and limits renders on a slow phone. */
const FRAME_INTERVAL_MS = 40;
const FRAME_COUNT = GLIDE_DURATION_MS / FRAME_INTERVAL_MS;

/** Returns a pose that moves to the given one from wherever the previous glide had reached. */
export function useGlide({ lat, lng, heading }: Pose): Pose {
  const isMotionReduced = useReducedMotion();
  const [pose, setPose] = useState<Pose>({ lat, lng, heading });
  const latestPose = useRef(pose);

  useEffect(() => {
    const start = latestPose.current;
    if (isMotionReduced || (start.lat === lat && start.lng === lng && start.heading === heading)) {
      return;
    }
    let frameIndex = 0;
    const timer = setInterval(() => {
      const fraction = ++frameIndex / FRAME_COUNT;
      latestPose.current = {
        ...interpolatePoint(start, { lat, lng }, fraction),
        heading: interpolateHeading(start.heading, heading, fraction),
      };
      setPose(latestPose.current);
      if (frameIndex === FRAME_COUNT) {
        clearInterval(timer);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [lat, lng, heading, isMotionReduced]);

  return isMotionReduced ? { lat, lng, heading } : pose;
}
