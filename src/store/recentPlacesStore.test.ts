import { addRecentPlace, clearRecentPlaces, useRecentPlacesStore } from './recentPlacesStore';

function addPlaces(indexes: number[]) {
  for (const index of indexes) {
    addRecentPlace({ name: `Place ${index}`, address: '', lat: 33 + index / 100, lng: 73 });
  }
  return useRecentPlacesStore.getState().places.map(({ name }) => name);
}

beforeEach(clearRecentPlaces);

it('moves a repeated place to the front', () => {
  expect(addPlaces([1, 2, 1])).toEqual(['Place 1', 'Place 2']);
});

it('keeps the latest eight places', () => {
  const names = addPlaces([1, 2, 3, 4, 5, 6, 7, 8, 9]);

  expect(names).toHaveLength(8);
  expect(names).not.toContain('Place 1');
});
