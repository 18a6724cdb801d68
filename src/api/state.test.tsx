import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '../../test/clock';
import { createFakeAdapters } from '../../test/fakeAdapters';
import { fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { buildTrip } from '../../test/fixtures';
import { renderApp } from '../../test/renderApp';
import { changeServerTrip, emitTripChange, renderPassengerTrip } from '../../test/tripScenarios';
import { getServerState } from '../store/serverStateStore';
import { refreshState, storeTrip } from './state';
import type { ServerState } from './types';

const countStateRequests = () => fakeApi.getRequests('get', '/me/state').length;

it('learns of a lost event within 20 s', async () => {
  await renderPassengerTrip();
  changeServerTrip({ status: 'arrived' });

  await advanceTime(20_100);

  expect(screen.getByText('Sana has arrived')).toBeOnTheScreen();
});

it('polls every 5 s without a socket', async () => {
  fakeSocket.isResponsive = false;
  await renderPassengerTrip();
  changeServerTrip({ status: 'arrived' });

  await advanceTime(5100);

  expect(screen.getByText('Sana has arrived')).toBeOnTheScreen();
});

it('does not poll while no ride is in progress', async () => {
  await renderApp();
  await advanceTime(1000);
  const initialCount = countStateRequests();

  await advanceTime(60_000);

  expect(countStateRequests()).toBe(initialCount);
});

it('fetches when the network returns', async () => {
  const adapters = await renderPassengerTrip({}, createFakeAdapters());
  act(() => adapters.network.setConnected(false));
  changeServerTrip({ status: 'on_trip' });

  act(() => adapters.network.setConnected(true));
  await advanceTime(100);

  expect(screen.getByText('You are on your way')).toBeOnTheScreen();
});

it('discards a slow response that predates an event', async () => {
  await renderPassengerTrip();
  const staleState = fakeApi.state;
  let resolveSlowResponse = (_state: ServerState) => {};
  fakeApi.on('get', '/me/state', () => new Promise((resolve) => (resolveSlowResponse = resolve)));
  await act(async () => void refreshState());
  fakeApi.on('get', '/me/state', () => fakeApi.state);

  await emitTripChange({ status: 'arrived' });
  await act(async () => resolveSlowResponse(staleState));

  expect(getServerState()?.trip?.status).toBe('arrived');
});

it('ignores a late accept response for a trip that has been cancelled', async () => {
  await renderPassengerTrip();
  await emitTripChange({ status: 'cancelled', cancelledBy: 'captain' });

  act(() => storeTrip(buildTrip({ status: 'heading' })));

  expect(getServerState()?.trip).toBeUndefined();
});
