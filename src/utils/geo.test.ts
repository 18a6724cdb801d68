import { createArc, getArcPoint, getDistanceM, interpolateHeading } from './geo';

const WEST = { lat: 33.7, lng: 73 };
const EAST = { lat: 33.7, lng: 73.1 };

it('measures one degree of latitude as 111.3 km', () => {
  expect(getDistanceM({ lat: 30, lng: 70 }, { lat: 31, lng: 70 })).toBeCloseTo(111_319, 0);
});

it.each([
  { from: 350, to: 10, expected: 0 },
  { from: 10, to: 330, expected: 350 },
  { from: 90, to: 180, expected: 135 },
])('turns from $from to $to through $expected', ({ from, to, expected }) => {
  expect(interpolateHeading(from, to, 0.5)).toBe(expected);
});

it('starts and ends an arc on its end points', () => {
  const arc = createArc(WEST, EAST);

  expect([arc.at(0), arc.at(-1)]).toEqual([WEST, EAST]);
});

it('bows an arc to the north in either direction of travel', () => {
  expect(getArcPoint(WEST, EAST, 0.5).lat).toBeGreaterThan(WEST.lat);
  expect(getArcPoint(EAST, WEST, 0.5).lat).toBeGreaterThan(WEST.lat);
});
