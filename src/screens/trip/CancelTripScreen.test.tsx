import { screen } from '@testing-library/react-native';

import { buildApiError, fakeApi } from '../../../test/fakeApi';
import { buildRequest, buildTimestamp, buildUser } from '../../../test/fixtures';
import {
  changeServerTrip,
  emitTripChange,
  renderCaptainTrip,
  renderPassengerTrip,
} from '../../../test/tripScenarios';
import { pressButton, pressRadio } from '../../../test/userActions';
import type { Schemas } from '../../api/types';

function cancelOnServer({ body }: { body: Schemas['CancelInput'] }) {
  return changeServerTrip({
    status: 'cancelled',
    cancelledBy: 'passenger',
    cancelReason: body.reason,
  });
}

async function cancelRide(reason: string) {
  await pressButton('Cancel ride');
  await pressRadio(reason);
  await pressButton('Yes, cancel ride');
}

beforeEach(() => fakeApi.on('post', '/trips/{id}/cancel', cancelOnServer));

it('requires a reason', async () => {
  await renderPassengerTrip();

  await pressButton('Cancel ride');

  expect(await screen.findByRole('button', { name: 'Yes, cancel ride' })).toBeDisabled();
});

it('cancels with the chosen reason', async () => {
  await renderPassengerTrip();

  await cancelRide('My plans changed');

  expect(await screen.findByText('You cancelled the ride')).toBeOnTheScreen();
  expect(fakeApi.state.lastTrip?.cancelReason).toBe('changed_plans');
});

it('says that a safety reason has opened a report', async () => {
  await renderPassengerTrip();

  await cancelRide('A man was present');

  expect(await screen.findByText(/^We have opened a report/)).toBeOnTheScreen();
});

it('keeps the reason and shows the cause when cancelling fails', async () => {
  fakeApi.fail('post', '/trips/{id}/cancel', 'NETWORK');
  await renderPassengerTrip();

  await cancelRide('My plans changed');

  expect(await screen.findByText(/^We could not reach Saheli/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'My plans changed' })).toBeChecked();
});

it('shows the cancellation when its response is lost', async () => {
  fakeApi.on('post', '/trips/{id}/cancel', (request) => {
    cancelOnServer(request);
    throw buildApiError('NETWORK');
  });
  await renderPassengerTrip();

  await cancelRide('My plans changed');

  expect(await screen.findByText('You cancelled the ride')).toBeOnTheScreen();
});

it('says that nothing is owed for ending a trip early', async () => {
  await renderPassengerTrip({ status: 'on_trip', startedAt: buildTimestamp() });

  await pressButton('End trip early');

  expect(await screen.findByText(/^No fare or commission is owed/)).toBeOnTheScreen();
});

it('does not offer a no-show before the wait is over', async () => {
  await renderCaptainTrip({ status: 'arrived', arrivedAt: buildTimestamp() });

  await pressButton('Cancel ride');

  await screen.findByRole('radio', { name: 'I cannot reach the passenger' });
  expect(screen.queryByRole('radio', { name: 'The passenger did not come' })).toBeNull();
});

it('rebooks the same request in one tap after the captain cancels', async () => {
  const request = buildRequest({ pickupNote: 'Gate 2', offeredFare: 520 });
  fakeApi.on('get', '/requests/{id}', { ...request, status: 'matched' });
  fakeApi.on('post', '/requests', ({ body }) => ({ ...request, id: body.id }));
  await renderPassengerTrip();
  await emitTripChange({ status: 'cancelled', cancelledBy: 'captain' });
  await screen.findByText('Sana cancelled the ride');

  await pressButton('Find another captain');

  expect(await screen.findByRole('button', { name: 'Cancel request' })).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/requests')).toMatchObject([
    { body: { pickup: request.pickup, pickupNote: 'Gate 2', offeredFare: 520 } },
  ]);
});

it('does not offer rebooking to a passenger who has been suspended', async () => {
  await renderPassengerTrip();
  fakeApi.updateState({ user: buildUser({ suspensionReason: 'Under review' }) });

  await emitTripChange({ status: 'cancelled', cancelledBy: 'reviewer' });

  expect(await screen.findByText('Support cancelled the ride')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Find another captain' })).not.toBeOnTheScreen();
});
