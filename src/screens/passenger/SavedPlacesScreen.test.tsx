import { screen } from '@testing-library/react-native';

import { buildSavedPlace, searchPlaces, stubBookingApi } from '../../../test/booking';
import { fakeApi } from '../../../test/fakeApi';
import { DROPOFF } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import type { SavedPlace } from '../../api/savedPlaces';

function stubSavedPlaces(initialPlaces: SavedPlace[]) {
  let items = initialPlaces;
  fakeApi.on('get', '/me/places', () => ({ items }));
  fakeApi.on('post', '/me/places', ({ body }) => {
    items = [...items.filter(({ id }) => id !== body.id), body];
    return body;
  });
  fakeApi.on('delete', '/me/places/{id}', ({ path }) => {
    items = items.filter(({ id }) => id !== path.id);
  });
}

async function openNewPlaceForm() {
  await renderApp({ route: ['SavedPlaces'] });
  await pressButton('Add place');
  await searchPlaces('nust');
  await pressButton(/NUST/);
}

beforeEach(() => {
  stubBookingApi();
  stubSavedPlaces([]);
});

it('saves home from the home screen', async () => {
  await renderApp();
  await pressButton('Add home');
  await searchPlaces('nust');
  await pressButton(/NUST/);

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Home' });
  expect(screen.queryByRole('button', { name: 'Add home' })).not.toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/me/places')).toMatchObject([
    { body: { kind: 'home', label: 'Home', ...DROPOFF } },
  ]);
});

it('requires a name for a new place', async () => {
  await openNewPlaceForm();

  await pressButton('Save');

  expect(await screen.findByText('Give this place a name.')).toBeOnTheScreen();
});

it('keeps what she typed when the server refuses the place', async () => {
  fakeApi.fail('post', '/me/places', 'SAVED_PLACE_LIMIT_REACHED');
  await openNewPlaceForm();
  await fillField('Name', 'Library');

  await pressButton('Save');

  expect(await screen.findByText(/You cannot save more places/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Library');
});

it('lists a place under its new name', async () => {
  stubSavedPlaces([buildSavedPlace()]);
  await renderApp({ route: ['SavedPlaces'] });
  await pressButton(/Campus/);
  await fillField('Name', 'Library');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Library/ })).toBeOnTheScreen();
});

it('removes a place after she confirms', async () => {
  stubSavedPlaces([buildSavedPlace()]);
  await renderApp({ route: ['SavedPlaces'] });
  await pressButton(/Campus/);

  await pressButton('Remove place');
  await pressButton('Remove');

  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});
