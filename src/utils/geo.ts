import type { Coordinates } from '../services/mapAdapter';

/** The equatorial radius, which the server also uses. */
const EARTH_RADIUS_M = 6_378_137;
const ARC_SEGMENT_COUNT = 32;
/** The offset of an arc's control point from its chord, as a fraction of the chord's length. */
const ARC_CURVATURE = 0.28;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function isSamePoint(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/** Returns the great-circle distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function interpolatePoint(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Interpolates between two headings in degrees, turning through the smaller angle. */
export function interpolateHeading(from: number, to: number, fraction: number): number {
  const turn = ((to - from + 540) % 360) - 180;
  return (from + turn * fraction + 360) % 360;
}

/** Returns the point at `fraction` along a quadratic curve that bows to the north. */
export function getArcPoint(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  const middle = interpolatePoint(from, to, 0.5);
  const lngScale = Math.cos(toRadians(middle.lat));
  const bow = to.lng >= from.lng ? ARC_CURVATURE : -ARC_CURVATURE;
  const control = {
    lat: middle.lat + bow * (to.lng - from.lng) * lngScale,
    lng: middle.lng - (bow * (to.lat - from.lat)) / lngScale,
  };
  return interpolatePoint(
    interpolatePoint(from, control, fraction),
    interpolatePoint(control, to, fraction),
    fraction,
  );
}

export function createArc(from: Coordinates, to: Coordinates): Coordinates[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    getArcPoint(from, to, index / ARC_SEGMENT_COUNT),
  );
}

/** Returns a GeoJSON position, which lists the longitude first. */
export function toGeoJsonPosition({ lat, lng }: Coordinates): [lng: number, lat: number] {
  return [lng, lat];
}

export function createLineString(points: readonly Coordinates[]) {
  return { type: 'LineString' as const, coordinates: points.map(toGeoJsonPosition) };
}
