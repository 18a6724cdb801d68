import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPlace, buildSavedPlace, searchPlaces, stubBookingApi } from '../../../test/booking';
import { advanceTime } from '../../../test/clock';
import { createFakeAdapters, DEFAULT_POSITION } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { renderApp, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { FIX_TIMEOUT_MS } from '../../services/locate';
import { useBookingDraftStore } from '../../store/bookingDraftStore';

const F9_PARK = { lat: 33.7019, lng: 73.0226 };

beforeEach(stubBookingApi);

it('names the pickup after the GPS position', async () => {
  await renderApp();

  expect(await screen.findByText('Pickup · F-8 Markaz')).toBeOnTheScreen();
});

it('asks her to correct a pickup that comes from an approximate position', async () => {
  const adapters = createFakeAdapters();
  adapters.location.emitFix({ accuracyM: 2000 });

  await renderApp({ adapters });

  expect(await screen.findByText(/Move the map to your exact pickup/)).toBeOnTheScreen();
});

it('moves the pickup to where she drags the map', async () => {
  const { map } = await renderApp();
  await screen.findByText('Pickup · F-8 Markaz');
  const park = buildPlace({ name: 'F-9 Park', address: 'Islamabad', distanceM: 300 });
  fakeApi.on('get', '/places/reverse', { place: park });

  act(() => map.dragTo(F9_PARK));

  expect(await screen.findByText('Pickup · Near F-9 Park')).toBeOnTheScreen();
  expect(useBookingDraftStore.getState().pickup).toEqual(F9_PARK);
});

it('returns a dragged pickup to the GPS position', async () => {
  const { map } = await renderApp();
  await screen.findByText('Pickup · F-8 Markaz');
  act(() => map.dragTo(F9_PARK));

  await pressButton('Use my location');

  await waitFor(() => expect(map.getCamera()?.center).toEqual(DEFAULT_POSITION));
});

it('asks for the location permission on the first visit', async () => {
  const adapters = createFakeAdapters();
  adapters.location.setPermission('undetermined');

  await renderApp({ adapters });

  expect(await screen.findByText('Pickup · F-8 Markaz')).toBeOnTheScreen();
});

it('offers pickup by search when the GPS call never returns', async () => {
  const adapters = createFakeAdapters();
  adapters.location.getCurrentFix.mockReturnValue(new Promise(() => {}));
  await renderApp({ adapters });
  expect(screen.getByText('Finding your location')).toBeOnTheScreen();

  await advanceTime(FIX_TIMEOUT_MS);
  expect(screen.getByText(/We could not find your location/)).toBeOnTheScreen();
  await pressButton('Search for your pickup');
  await searchPlaces('nust');
  await pressButton(/NUST/);

  expect(await screen.findByText('Pickup · NUST, H-12')).toBeOnTheScreen();
});

it('opens the settings when the location permission is blocked', async () => {
  const adapters = createFakeAdapters();
  adapters.location.setPermission('blocked');
  await renderApp({ adapters });

  await pressButton('Open settings');

  await waitFor(() => expect(adapters.links.openSettings).toHaveBeenCalledTimes(1));
});

it('asks for the pickup after the destination when location is denied', async () => {
  fakeApi.on('get', '/me/places', { items: [buildSavedPlace()] });
  fakeApi.on('get', '/places/search', { items: [buildPlace({ name: 'Park gate', ...F9_PARK })] });
  const adapters = createFakeAdapters();
  adapters.location.setPermission('denied');
  await renderApp({ adapters });

  await pressButton('Campus');
  await searchPlaces('park');
  await pressButton(/Park gate/);

  expect(await screen.findByRole('button', { name: /^Pickup: Park gate/ })).toBeOnTheScreen();
});

it('stores the map tiles around her position', async () => {
  const { map } = await renderApp();

  await waitFor(() =>
    expect(map.downloadOfflineTiles).toHaveBeenCalledWith({ lat: 33.71, lng: 73.04 }),
  );
});

it('says that booking needs a network', async () => {
  const { network } = await renderApp();

  act(() => network.setConnected(false));

  expect(await screen.findByText(/You can book when you are back online/)).toBeOnTheScreen();
});

it('keeps a recent destination across a restart', async () => {
  const adapters = await renderApp();
  await pressButton('Where to?');
  await searchPlaces('nust');
  await pressButton(/NUST/);
  await screen.findByRole('button', { name: 'Book for Rs 460' });

  await restartApp(adapters);

  expect(await screen.findByRole('button', { name: /NUST/ })).toBeOnTheScreen();
});
