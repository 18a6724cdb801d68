import type { GridPoint } from './sectorGrid';

/** A model-written schematic of Islamabad and Rawalpindi. It is not suitable for navigation. */

export const SECTOR_ROWS = [
  { letter: 'D', first: 10, last: 14 },
  { letter: 'E', first: 7, last: 15 },
  { letter: 'F', first: 5, last: 15 },
  { letter: 'G', first: 5, last: 15 },
  { letter: 'H', first: 8, last: 15 },
  { letter: 'I', first: 8, last: 15 },
];

/** Rows south of the sectors, drawn with streets but without sector names. */
export const RAWALPINDI_ROWS = ['J', 'K', 'L', 'M', 'N'].map((letter) => ({
  letter,
  first: 6,
  last: 14,
}));

export const PARK_SECTOR = 'F-9';

// prettier-ignore
export const PARKS: GridPoint[][] = [
  [[-0.48, -1.48], [0.48, -1.48], [0.48, -0.52], [-0.48, -0.52]],
  [[-40, -6], [-12, -2.4], [-7, -1.3], [-4.4, -1.6], [-2.7, -1.62], [-2.55, -2.55], [0.4, -2.6], [0.5, -3.55], [5, -3.7], [8, -3.1], [12, -4.4], [30, -9], [30, -40], [-40, -40]],
  [[-3.3, 0.56], [-1.56, 0.56], [-1.56, 1.9], [-2.4, 2.1], [-3.2, 1.5]],
];

// prettier-ignore
export const LAKES: GridPoint[][] = [
  [[-3.7, 1.3], [-4.1, 0.95], [-4.7, 1], [-5.2, 0.8], [-5.5, 1.2], [-5.1, 1.5], [-4.9, 2], [-4.3, 2.05], [-3.8, 1.8]],
];

// prettier-ignore
export const HIGHWAYS: GridPoint[][] = [
  [[-4.5, -0.5], [2.5, -0.5]],
  [[-6, 0.5], [10, 0.5]],
  [[-1.5, -2.5], [-1.5, 9]],
  [[-1.5, 2.5], [6.5, 2.5]],
];

/** The columns along which streams run down from the hills. */
export const STREAM_COLUMNS = [-3.3, -1.36, 1.3, 3.7];

export const AREA_LABELS: { name: string; point: GridPoint; isGreen: boolean }[] = [
  { name: 'F-9 Park', point: [0, -1], isGreen: true },
  { name: 'Margalla Hills', point: [-1.5, -3.2], isGreen: true },
  { name: 'Shakarparian', point: [-2.3, 1.1], isGreen: true },
  { name: 'Rawal Lake', point: [-4.55, 1.45], isGreen: false },
  { name: 'Rawalpindi', point: [1, 5], isGreen: false },
];
