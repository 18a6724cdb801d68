import { screen } from '@testing-library/react-native';

import { buildSavedPlace, stubBookingApi } from '../../../test/booking';
import { fakeApi } from '../../../test/fakeApi';
import { buildRequest, buildState, buildUser } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const CASES: [name: string, options: Parameters<typeof renderApp>[0]][] = [
  ['role choice', { state: buildState({ user: buildUser({ activeRole: undefined }) }) }],
  ['the offers', { state: buildState({ request: buildRequest() }) }],
  ['the search', { route: ['PlaceSearch', { target: 'dropoff' }] }],
  ['the map pin', { route: ['MapPin', { target: 'dropoff' }] }],
  ['a saved place', { route: ['SavedPlaceForm', { place: buildSavedPlace(), isNew: false }] }],
  ['an application step', { route: ['ApplicationVehicle'] }],
];

it.each(CASES)('reaches the helpline in two taps from %s', async (_, options) => {
  stubBookingApi();
  fakeApi.on('get', '/reports', { items: [] });
  const { links } = await renderApp(options);

  await pressButton('Help');
  await pressButton(/^Call helpline/);

  expect(screen.getByRole('heading', { name: 'Help' })).toBeOnTheScreen();
  expect(links.dialPhone).toHaveBeenCalledTimes(1);
});
