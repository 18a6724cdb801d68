import type { Coordinates } from '../../src/services/mapAdapter';

/** A position on Islamabad's sector grid. G-9 is (0, 0), and a sector is one unit wide. */
export type GridPoint = [column: number, row: number];

export function convertGridPoint([column, row]: GridPoint): Coordinates {
  return {
    lat: 33.68702 - 0.009259 * column - 0.014885 * row,
    lng: 73.03335 - 0.017709 * column + 0.010796 * row,
  };
}

export function getSectorGridPoint(letter: string, number: number): GridPoint {
  return [number - 9, letter.charCodeAt(0) - 'G'.charCodeAt(0)];
}

export function getSectorCenter(letter: string, number: number): Coordinates {
  return convertGridPoint(getSectorGridPoint(letter, number));
}
