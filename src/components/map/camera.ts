import type { Coordinates, MapCamera } from '../../services/mapAdapter';
import { getArcPoint, toRadians } from '../../utils/geo';

export type MapSize = { width: number; height: number };

/** Central Islamabad, shown until a position is known. */
export const DEFAULT_CENTER: Coordinates = { lat: 33.7, lng: 73.045 };

const CITY_ZOOM = 11.5;
const STREET_ZOOM = 15;
const MAX_FIT_ZOOM = 15.5;
/** The width in points of the whole world at zoom 0. */
const WORLD_SIZE = 512;
/** Room for the markers and labels around the framed points. */
const FIT_MARGIN = { horizontal: 64, vertical: 44 };
const MIN_FIT_SIZE = 48;

function getRange(values: number[]) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { middle: (minimum + maximum) / 2, span: maximum - minimum };
}

function getFitZoom(spanDegrees: number, sizePoints: number): number {
  return Math.log2((Math.max(sizePoints, MIN_FIT_SIZE) * 360) / (WORLD_SIZE * spanDegrees));
}

/** Returns the camera that shows `points`, and the arcs between them, in an area of `size`. */
export function frameCamera(points: readonly Coordinates[], size: MapSize): MapCamera {
  const [first, ...others] = points;
  if (!first) {
    return { center: DEFAULT_CENTER, zoom: CITY_ZOOM };
  }
  if (others.length === 0) {
    return { center: { lat: first.lat, lng: first.lng }, zoom: STREET_ZOOM };
  }
  const arcMiddles = others.map((point, index) => getArcPoint(points[index] ?? first, point, 0.5));
  const lats = getRange([...points, ...arcMiddles].map(({ lat }) => lat));
  const lngs = getRange([...points, ...arcMiddles].map(({ lng }) => lng));
  const mercatorLatSpan = lats.span / Math.cos(toRadians(lats.middle));
  return {
    center: { lat: lats.middle, lng: lngs.middle },
    zoom: Math.min(
      getFitZoom(lngs.span, size.width - 2 * FIT_MARGIN.horizontal),
      getFitZoom(mercatorLatSpan, size.height - 2 * FIT_MARGIN.vertical),
      MAX_FIT_ZOOM,
    ),
  };
}
