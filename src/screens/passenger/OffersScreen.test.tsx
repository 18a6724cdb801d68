import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { stubBookingApi } from '../../../test/booking';
import { skipTime } from '../../../test/clock';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import {
  buildOffer,
  buildRequest,
  buildState,
  buildTimestamp,
  buildTrip,
} from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import type { Offer, RideRequest } from '../../api/types';

const ACCEPT_LABEL = 'Accept Rs 500 from Sana Malik';

function renderOffers(offers: Offer[] = [], request = buildRequest()) {
  return renderApp({ state: buildState({ request, offers }) });
}

async function closeRequest(request: RideRequest) {
  fakeApi.on('get', '/requests/{id}', request);
  fakeApi.updateState({ request: undefined });
  await fakeSocket.emit('request.closed', { requestId: request.id, status: request.status });
}

beforeEach(stubBookingApi);

it('shows the captain, vehicle, ETA and price difference of an arriving offer', async () => {
  await renderOffers();
  expect(screen.getByText('Waiting for offers')).toBeOnTheScreen();

  await fakeSocket.emit('offer.sent', buildOffer({ price: 560 }));

  for (const text of ['1 captain replied', 'Sana Malik', '4.9', /Suzuki Alto.*3 min/, '+ Rs 60']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('vibrates and announces once for an offer that is delivered twice', async () => {
  const { device } = await renderOffers();

  await fakeSocket.emit('offer.sent', buildOffer());
  await fakeSocket.emit('offer.sent', buildOffer());

  expect(device.playHaptic).toHaveBeenCalledTimes(1);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Sana Malik offers Rs 500, 3 min away'],
  ]);
});

it('asks for the notification permission while she waits', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.setPermission('undetermined');

  await renderApp({ state: buildState({ request: buildRequest() }), adapters });

  expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it.each([
  { phoneClock: 'correct', serverOffsetS: 0 },
  { phoneClock: '2 hours fast', serverOffsetS: -7200 },
  { phoneClock: '2 hours slow', serverOffsetS: 7200 },
])('shows an offer for 30 s when the phone clock is $phoneClock', async ({ serverOffsetS }) => {
  const getServerTime = (offsetS = 0) => buildTimestamp(serverOffsetS + offsetS);
  fakeApi.on('get', '/me/state', () => ({ ...fakeApi.state, serverTime: getServerTime() }));
  fakeSocket.isResponsive = false;
  await renderOffers([], buildRequest({ expiresAt: getServerTime(180) }));
  const offer = buildOffer({ createdAt: getServerTime(), expiresAt: getServerTime(30) });
  fakeApi.updateState({ offers: [offer] });
  await fakeSocket.emit('offer.sent', offer);

  await skipTime(29_000);
  expect(screen.getByRole('button', { name: ACCEPT_LABEL })).toBeOnTheScreen();

  await skipTime(2000);
  expect(screen.queryByText('Sana Malik')).not.toBeOnTheScreen();
});

it('shows the trip after she accepts', async () => {
  fakeApi.on('post', '/offers/{id}/accept', buildTrip());
  await renderOffers([buildOffer()]);

  await pressButton(ACCEPT_LABEL);

  expect(await screen.findByText('ABC-482')).toBeOnTheScreen();
});

it('shows the trip, and no error, when the accept response is lost', async () => {
  fakeApi.fail('post', '/offers/{id}/accept', 'NETWORK');
  const { device } = await renderOffers([buildOffer()]);
  await screen.findByRole('button', { name: ACCEPT_LABEL });
  fakeApi.updateState({ request: undefined, offers: [], trip: buildTrip() });
  device.playHaptic.mockClear();

  await pressButton(ACCEPT_LABEL);

  expect(await screen.findByText('ABC-482')).toBeOnTheScreen();
  await waitFor(() => expect(device.playHaptic).toHaveBeenCalledWith('success'));
  expect(screen.queryByText(/We could not reach Saheli/)).not.toBeOnTheScreen();
});

it('explains a refused acceptance and removes the offer', async () => {
  fakeApi.fail('post', '/offers/{id}/accept', 'CAPTAIN_UNAVAILABLE');
  await renderOffers([buildOffer()]);
  await screen.findByRole('button', { name: ACCEPT_LABEL });
  fakeApi.updateState({ offers: [] });

  await pressButton(ACCEPT_LABEL);

  expect(await screen.findByText(/This captain is no longer available/)).toBeOnTheScreen();
  expect(screen.getByText('Waiting for offers')).toBeOnTheScreen();
});

it('removes a declined offer', async () => {
  fakeApi.on('post', '/offers/{id}/decline', () => fakeApi.updateState({ offers: [] }));
  await renderOffers([buildOffer()]);

  await pressButton('Decline Rs 500 from Sana Malik');

  expect(await screen.findByText('Waiting for offers')).toBeOnTheScreen();
});

it('raises the fare up to the maximum, then stops offering to', async () => {
  fakeApi.on('patch', '/requests/{id}', ({ body }) => buildRequest(body));
  await renderOffers([], buildRequest({ offeredFare: 650 }));

  await pressButton('Raise offer to Rs 690');

  expect(await screen.findByText(/· your offer Rs 690/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Raise offer/ })).not.toBeOnTheScreen();
});

it('cancels the request after she confirms', async () => {
  fakeApi.on('post', '/requests/{id}/cancel', buildRequest({ status: 'cancelled' }));
  await renderOffers();

  await pressButton('Cancel request');
  await pressButton('Yes, cancel');

  expect(await screen.findByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
});

it.each([
  { offeredFare: 500, expected: 550 },
  { offeredFare: 690, expected: 690 },
])(
  'rebooks an expired Rs $offeredFare request for Rs $expected',
  async ({ offeredFare, expected }) => {
    const request = buildRequest({ offeredFare, pickupNote: 'Gate 2' });
    await renderOffers([], request);
    await closeRequest({ ...request, status: 'expired' });

    await pressButton(`Book again for Rs ${expected}`);

    await screen.findByText('Finding a captain');
    expect(fakeApi.state.request).toMatchObject({ offeredFare: expected, pickupNote: 'Gate 2' });
  },
);

it('opens the fare preview to change an expired request', async () => {
  await renderOffers();
  await closeRequest(buildRequest({ status: 'expired' }));

  await pressButton('Change my ride');

  expect(await screen.findByRole('button', { name: 'Drop-off: NUST, H-12' })).toBeOnTheScreen();
});

it('closes the question about cancelling when the request ends', async () => {
  await renderOffers();
  await pressButton('Cancel request');
  await screen.findByText('Cancel this request?');

  await closeRequest(buildRequest({ status: 'expired' }));

  expect(await screen.findByText('No captain this time')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel this request?')).not.toBeOnTheScreen();
});

it('offers to rebook an expired request only after she leaves Help', async () => {
  fakeApi.on('get', '/reports', { items: [] });
  await renderOffers();
  await pressButton('Help');

  await closeRequest(buildRequest({ status: 'expired' }));

  expect(screen.queryByText('No captain this time', { includeHiddenElements: true })).toBeNull();
  await pressButton('Back');
  expect(await screen.findByText('No captain this time')).toBeOnTheScreen();
});
