import type { SavedPlace } from '../src/api/savedPlaces';
import type { Schemas } from '../src/api/types';
import { fakeApi } from './fakeApi';
import { buildRequest, DROPOFF, PICKUP } from './fixtures';
import { fillField } from './userActions';

export function buildPlace(overrides: Partial<Schemas['Place']> = {}): Schemas['Place'] {
  return {
    name: 'NUST',
    nameUr: 'نسٹ',
    address: 'H-12, Islamabad',
    addressUr: 'ایچ-12، اسلام آباد',
    category: 'university',
    lat: DROPOFF.lat,
    lng: DROPOFF.lng,
    approximate: false,
    ...overrides,
  };
}

export function buildSavedPlace(overrides: Partial<SavedPlace> = {}): SavedPlace {
  return { id: 'place-1', kind: 'work', label: 'Campus', ...DROPOFF, ...overrides };
}

/** Answers the booking operations for a passenger at F-8 Markaz and a Rs 460 route. */
export function stubBookingApi() {
  const markaz = buildPlace({ ...PICKUP, name: 'F-8 Markaz', address: 'Islamabad', distanceM: 0 });
  fakeApi.on('get', '/me/places', { items: [] });
  fakeApi.on('get', '/places/search', { items: [buildPlace()] });
  fakeApi.on('get', '/places/reverse', { place: markaz });
  fakeApi.on('post', '/routes', {
    distanceM: 10_000,
    durationS: 1200,
    polyline: [],
    steps: [],
    fares: { car: 460, rickshaw: 280 },
    maximumFares: { car: 690, rickshaw: 420 },
  });
  fakeApi.on('post', '/requests', ({ body }) => {
    const request = buildRequest(body);
    fakeApi.updateState({ request });
    return request;
  });
}

export function searchPlaces(text: string) {
  return fillField('Search for a place', text);
}
