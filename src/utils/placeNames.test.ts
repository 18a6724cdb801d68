import { getPlaceLabel, namePointAfter } from './placeNames';

const PLACE = {
  name: 'PIMS',
  address: 'G-8, Islamabad',
  category: 'hospital',
  lat: 33.7,
  lng: 73,
} as const;

it.each([
  { input: { name: 'NUST', address: 'H-12, Islamabad' }, expected: 'NUST, H-12' },
  { input: { name: 'F-8 Markaz', address: 'F-8, Islamabad' }, expected: 'F-8 Markaz' },
  { input: { name: 'Saddar', address: 'Karachi' }, expected: 'Saddar' },
])('labels $input.name as $expected', ({ input, expected }) => {
  expect(getPlaceLabel(input)).toBe(expected);
});

it.each([
  { distanceM: 40, approximate: false, expected: 'PIMS' },
  { distanceM: 400, approximate: false, expected: 'Near PIMS' },
  { distanceM: 40, approximate: true, expected: 'Near PIMS' },
])('names a point $distanceM m from a place as $expected', ({ expected, ...fields }) => {
  expect(namePointAfter({ ...PLACE, ...fields }).name).toBe(expected);
});
