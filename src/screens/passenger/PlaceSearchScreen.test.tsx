import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlace, searchPlaces, stubBookingApi } from '../../../test/booking';
import { DEFAULT_POSITION } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { DROPOFF } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { useBookingDraftStore } from '../../store/bookingDraftStore';
import { useSettingsStore } from '../../store/settingsStore';

async function openSearch() {
  const adapters = await renderApp();
  await screen.findByText('Pickup · F-8 Markaz');
  await pressButton('Where to?');
  return adapters;
}

async function openApproximatePlace() {
  fakeApi.on('get', '/places/search', { items: [buildPlace({ approximate: true })] });
  const adapters = await openSearch();
  await searchPlaces('nust');
  await pressButton(/NUST/);
  await screen.findByText(/We know this place only roughly/);
  return adapters;
}

beforeEach(stubBookingApi);

it('shows a result with its area and its distance from the pickup', async () => {
  await openSearch();

  await searchPlaces('nust');

  expect(await screen.findByRole('button', { name: /NUST/ })).toHaveTextContent(
    /H-12, Islamabad.*11\.9 km/,
  );
});

it('sends one search, near the pickup, for text that is typed without a pause', async () => {
  await openSearch();
  const field = screen.getByLabelText('Search for a place');

  ['n', 'nu', 'nust '].forEach((text) => fireEvent.changeText(field, text));
  await screen.findByText('NUST');

  expect(fakeApi.getRequests('get', '/places/search').map(({ query }) => query)).toEqual([
    { query: 'nust', ...DEFAULT_POSITION },
  ]);
});

it('shows the Urdu name of a result in Urdu', async () => {
  await openSearch();
  await searchPlaces('nust');

  await act(async () => useSettingsStore.setState({ language: 'ur' }));

  expect(await screen.findByText('نسٹ')).toBeOnTheScreen();
});

it('offers the map pin when nothing matches', async () => {
  fakeApi.on('get', '/places/search', { items: [] });
  await openSearch();
  await searchPlaces('qqq');
  await screen.findByText('We could not find that place');

  await pressButton('Choose on the map');

  expect(await screen.findByRole('button', { name: 'Confirm drop-off' })).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  fakeApi.fail('get', '/places/search', 'INTERNAL');
  await openSearch();
  await searchPlaces('nust');
  await screen.findByRole('button', { name: 'Try again' });
  stubBookingApi();

  await pressButton('Try again');

  expect(await screen.findByText('NUST')).toBeOnTheScreen();
});

it('keeps the name of an approximate place whose pin she corrects slightly', async () => {
  const { map } = await openApproximatePlace();
  const corrected = { lat: DROPOFF.lat + 0.002, lng: DROPOFF.lng };

  act(() => map.dragTo(corrected));
  await pressButton('Confirm drop-off');

  await screen.findByRole('button', { name: 'Book for Rs 460' });
  expect(useBookingDraftStore.getState().dropoff).toEqual({ ...corrected, address: 'NUST, H-12' });
});

it('drops the name of an approximate place whose pin she moves far away', async () => {
  const { map } = await openApproximatePlace();
  fakeApi.on('get', '/places/reverse', {});

  act(() => map.dragTo({ lat: DROPOFF.lat + 0.05, lng: DROPOFF.lng }));
  await pressButton('Confirm drop-off');

  expect(
    await screen.findByRole('button', { name: 'Drop-off: Pinned location' }),
  ).toBeOnTheScreen();
});

it('goes back from the fare preview to the home screen, not to the picker', async () => {
  await openApproximatePlace();
  await pressButton('Confirm drop-off');
  await screen.findByRole('button', { name: 'Book for Rs 460' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});
