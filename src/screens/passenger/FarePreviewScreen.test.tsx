import { act, screen } from '@testing-library/react-native';

import { buildSavedPlace, stubBookingApi } from '../../../test/booking';
import { fakeApi } from '../../../test/fakeApi';
import { buildRequest, DROPOFF, PICKUP } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';

async function openFarePreview() {
  fakeApi.on('get', '/me/places', { items: [buildSavedPlace()] });
  const adapters = await renderApp();
  await screen.findByText('Pickup · F-8 Markaz');
  await pressButton('Campus');
  return adapters;
}

async function typeFare(text: string) {
  await pressButton(/Type another amount/);
  await fillField('Amount in rupees', text);
  await pressButton('Done');
}

function getBookings() {
  return fakeApi.getRequests('post', '/requests').map(({ body }) => body);
}

beforeEach(stubBookingApi);

it('books the route with her offer and pickup note', async () => {
  await openFarePreview();
  await pressButton('Raise your offer');
  await pressButton('Add pickup note');
  await fillField('Pickup note', ' Gate 2 ');
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Pickup note: Gate 2' });

  await pressButton('Book for Rs 480');

  expect(await screen.findByText('Finding a captain')).toBeOnTheScreen();
  expect(getBookings()).toEqual([
    {
      id: expect.any(String),
      pickup: PICKUP,
      dropoff: DROPOFF,
      vehicleType: 'car',
      offeredFare: 480,
      pickupNote: 'Gate 2',
    },
  ]);
});

it('returns to the estimate when she changes the vehicle type', async () => {
  await openFarePreview();
  await pressButton('Raise your offer');

  await pressRadio(/^Rickshaw, Rs 280/);

  expect(screen.getByRole('button', { name: 'Book for Rs 280' })).toBeOnTheScreen();
});

it('does not step below the estimate', async () => {
  await openFarePreview();

  expect(await screen.findByRole('button', { name: 'Lower your offer' })).toBeDisabled();
});

it('stops stepping at the maximum fare', async () => {
  await openFarePreview();
  await typeFare('680');
  await screen.findByRole('button', { name: 'Book for Rs 680' });

  await pressButton('Raise your offer');

  expect(screen.getByRole('button', { name: 'Book for Rs 690' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Raise your offer' })).toBeDisabled();
});

it('accepts an amount in Urdu digits', async () => {
  await openFarePreview();

  await typeFare('Rs ۵۲۵');

  expect(await screen.findByRole('button', { name: 'Book for Rs 525' })).toBeOnTheScreen();
});

it.each([
  { input: '459', expected: 'Offer between Rs 460 and Rs 690.' },
  { input: '691', expected: 'Offer between Rs 460 and Rs 690.' },
  { input: '500.50', expected: 'Enter whole rupees, without paisa.' },
])('refuses the typed amount $input', async ({ input, expected }) => {
  await openFarePreview();

  await typeFare(input);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('swaps the pickup and the drop-off', async () => {
  await openFarePreview();

  await pressButton('Swap pickup and drop-off');

  expect(await screen.findByRole('button', { name: 'Pickup: NUST, H-12' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Drop-off: F-8 Markaz' })).toBeOnTheScreen();
});

it('explains a route that the server refuses, and offers no booking', async () => {
  fakeApi.fail('post', '/routes', 'ROUTE_TOO_SHORT');

  await openFarePreview();

  expect(await screen.findByText(/Pickup and drop-off are too close/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Book/ })).not.toBeOnTheScreen();
});

it('blocks booking while offline', async () => {
  const { network } = await openFarePreview();
  await screen.findByRole('button', { name: 'Book for Rs 460' });

  act(() => network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Book for Rs 460' })).toBeDisabled();
});

it('retries a failed booking with the same id', async () => {
  fakeApi.fail('post', '/requests', 'NETWORK');
  await openFarePreview();
  await pressButton('Book for Rs 460');
  await screen.findByText(/We could not reach Saheli/);
  stubBookingApi();

  await pressButton('Book for Rs 460');

  await screen.findByText('Finding a captain');
  const [first, second] = getBookings();
  expect(second).toEqual(first);
});

it('books with a new id when a retry finds that the first attempt has expired', async () => {
  fakeApi.on('post', '/requests', ({ body }) => {
    stubBookingApi();
    return buildRequest({ ...body, status: 'expired' });
  });
  await openFarePreview();

  await pressButton('Book for Rs 460');

  await screen.findByText('Finding a captain');
  expect(new Set(getBookings().map(({ id }) => id)).size).toBe(2);
});

it('shows the offers when only the response to the booking is lost', async () => {
  await openFarePreview();
  await screen.findByRole('button', { name: 'Book for Rs 460' });
  fakeApi.fail('post', '/requests', 'NETWORK');
  fakeApi.updateState({ request: buildRequest() });

  await pressButton('Book for Rs 460');

  expect(await screen.findByText('Finding a captain')).toBeOnTheScreen();
});
