import type { Feature, FeatureCollection, Geometry } from 'geojson';

import {
  AREA_LABELS,
  HIGHWAYS,
  LAKES,
  PARK_SECTOR,
  PARKS,
  RAWALPINDI_ROWS,
  SECTOR_ROWS,
  STREAM_COLUMNS,
} from './cityLayout';
import { convertGridPoint, getSectorGridPoint, type GridPoint } from './sectorGrid';

export type FeatureKind =
  | 'park'
  | 'lake'
  | 'stream'
  | 'street'
  | 'road'
  | 'avenue'
  | 'highway'
  | 'market'
  | 'label'
  | 'parkLabel';

const QUADRANTS: GridPoint[] = [
  [-0.5, -0.5],
  [0, -0.5],
  [-0.5, 0],
  [0, 0],
];
const QUADRANT_SIZE = 0.5;
const MARKET_SIZE = 0.13;

function toPosition(point: GridPoint) {
  const { lat, lng } = convertGridPoint(point);
  return [lng, lat];
}

function createFeature(kind: FeatureKind, geometry: Geometry, name?: string): Feature {
  return { type: 'Feature', geometry, properties: { kind, name } };
}

function createLine(kind: FeatureKind, points: GridPoint[]) {
  return createFeature(kind, { type: 'LineString', coordinates: points.map(toPosition) });
}

function createPolygon(kind: FeatureKind, points: GridPoint[]) {
  const ring = [...points, ...points.slice(0, 1)].map(toPosition);
  return createFeature(kind, { type: 'Polygon', coordinates: [ring] });
}

function createLabel(kind: FeatureKind, point: GridPoint, name: string) {
  return createFeature(kind, { type: 'Point', coordinates: toPosition(point) }, name);
}

function getCorners([column, row]: GridPoint, width: number, height = width): GridPoint[] {
  return [
    [column, row],
    [column + width, row],
    [column + width, row + height],
    [column, row + height],
  ];
}

/** A seeded linear congruential generator, so that the city is the same on every load. */
function createRandom() {
  let state = 7;
  return (minimum: number, maximum: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return minimum + (state / 2_147_483_647) * (maximum - minimum);
  };
}

type Random = ReturnType<typeof createRandom>;

/** One through street with side streets of varying length, and a small park. */
function createQuadrant([column, row]: GridPoint, random: Random): Feature[] {
  const isTransposed = random(0, 1) < 0.5;
  const getPoint = (along: number, across: number): GridPoint =>
    isTransposed ? [column + across, row + along] : [column + along, row + across];
  const spine = random(0.18, 0.32);
  const sideStreets = [0.07, 0.14, 0.21, 0.28, 0.35, 0.42].map((along) => {
    const offset = along + random(-0.012, 0.012);
    const start = Math.max(0, random(-0.1, spine));
    const end = Math.min(QUADRANT_SIZE, random(spine, 0.6));
    return createLine('street', [getPoint(offset, start), getPoint(offset, end)]);
  });
  const parkOrigin = getPoint(random(0.05, 0.34), random(0.05, 0.34));
  return [
    createPolygon('park', getCorners(parkOrigin, random(0.04, 0.12), random(0.04, 0.1))),
    createLine('street', [getPoint(0, spine), getPoint(QUADRANT_SIZE, spine)]),
    ...sideStreets,
  ];
}

function createBlock([column, row]: GridPoint, random: Random): Feature[] {
  const corners = getCorners([column - 0.5, row - 0.5], 1);
  return [
    ...QUADRANTS.flatMap(([x, y]) => createQuadrant([column + x, row + y], random)),
    createLine('road', [
      [column - 0.5, row],
      [column + 0.5, row],
    ]),
    createLine('road', [
      [column, row - 0.5],
      [column, row + 0.5],
    ]),
    createLine('avenue', [...corners, ...corners.slice(0, 1)]),
  ];
}

function createMarket([column, row]: GridPoint, name: string): Feature[] {
  const origin: GridPoint = [column - MARKET_SIZE / 2, row - MARKET_SIZE / 2];
  return [
    createPolygon('market', getCorners(origin, MARKET_SIZE)),
    createLabel('label', [column, row], name),
  ];
}

function createStream(column: number): Feature {
  const points = Array.from({ length: 120 }, (_, index): GridPoint => {
    const row = -2.8 + index * 0.06;
    return [column + 0.1 * Math.sin(row * 3.4 + column) + 0.025 * Math.sin(row * 9), row];
  });
  return createLine('stream', points);
}

function listSectors(rows: typeof SECTOR_ROWS) {
  return rows.flatMap(({ letter, first, last }) =>
    Array.from({ length: last - first + 1 }, (_, index) => ({
      name: `${letter}-${first + index}`,
      center: getSectorGridPoint(letter, first + index),
    })),
  );
}

export function createCityFeatures(): FeatureCollection {
  const random = createRandom();
  const sectors = listSectors(SECTOR_ROWS).filter(({ name }) => name !== PARK_SECTOR);
  const blocks = [...sectors, ...listSectors(RAWALPINDI_ROWS)];
  return {
    type: 'FeatureCollection',
    features: [
      ...blocks.flatMap(({ center }) => createBlock(center, random)),
      ...sectors.flatMap(({ center, name }) => createMarket(center, name)),
      ...PARKS.map((points) => createPolygon('park', points)),
      ...LAKES.map((points) => createPolygon('lake', points)),
      ...HIGHWAYS.map((points) => createLine('highway', points)),
      ...STREAM_COLUMNS.map(createStream),
      ...AREA_LABELS.map(({ name, point, isGreen }) =>
        createLabel(isGreen ? 'parkLabel' : 'label', point, name),
      ),
    ],
  };
}
