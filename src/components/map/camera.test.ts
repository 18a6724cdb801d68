import { frameCamera } from './camera';

const SIZE = { width: 384, height: 600 };
const WEST = { lat: 33.7, lng: 73 };

it('centers a single point', () => {
  expect(frameCamera([WEST], SIZE).center).toEqual(WEST);
});

it('fits a route between the horizontal margins', () => {
  // 256 points remain, and at zoom 12 they span 360 / 2^13 degrees.
  const east = { ...WEST, lng: WEST.lng + 360 / 2 ** 13 };

  expect(frameCamera([WEST, east], SIZE).zoom).toBeCloseTo(12);
});

it('limits the zoom when the points coincide', () => {
  expect(frameCamera([WEST, WEST], SIZE).zoom).toBe(15.5);
});

it('returns a finite zoom when the sheet covers the whole map', () => {
  const { zoom } = frameCamera([WEST, { lat: 33.8, lng: 73 }], { width: 360, height: -20 });

  expect(Number.isFinite(zoom)).toBe(true);
});
