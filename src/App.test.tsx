import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../test/fakeAdapters';
import { fakeApi } from '../test/fakeApi';
import { fakeSocket } from '../test/fakeSocket';
import { buildState, buildTrip, buildUser } from '../test/fixtures';
import { renderApp, restartApp, SESSION_TOKEN } from '../test/renderApp';
import { emitTripChange, renderPassengerTrip } from '../test/tripScenarios';
import { pressButton } from '../test/userActions';
import { startSession } from './api/session';

function findSignInScreen() {
  return screen.findByRole('button', { name: 'Send code' });
}

describe('session', () => {
  it('sends the token in the first frame of the socket, not in its URL', async () => {
    await renderApp();

    await waitFor(() =>
      expect(fakeSocket.sentFrames).toEqual([{ type: 'auth', data: { token: SESSION_TOKEN } }]),
    );
    expect(fakeSocket.connections.map(({ url }) => url)).toEqual(['ws://api.test/ws']);
  });

  it('starts signed out when secure storage throws on read', async () => {
    const adapters = createFakeAdapters();
    adapters.secureStorage.getItem.mockRejectedValue(new Error('could not decrypt'));

    await renderApp({ adapters });

    expect(await findSignInScreen()).toBeOnTheScreen();
  });

  it('signs in when secure storage throws on write', async () => {
    const adapters = await renderApp({ state: null });
    adapters.secureStorage.setItem.mockRejectedValue(new Error('keystore unavailable'));

    await act(async () => startSession({ token: SESSION_TOKEN, user: buildUser() }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(console.warn).toHaveBeenCalledWith(new Error('keystore unavailable'));
    jest.mocked(console.warn).mockClear();
  });

  it('signs out and erases the trip when the server refuses the token', async () => {
    const adapters = await renderPassengerTrip();
    fakeApi.fail('get', '/me/state', 'UNAUTHENTICATED');

    await fakeSocket.emit('state.stale', {});

    expect(await findSignInScreen()).toBeOnTheScreen();
    expect(await adapters.secureStorage.getItem('sessionToken')).toBeNull();
    expect(await AsyncStorage.getItem('serverState')).not.toContain('ABC-482');
  });

  it('signs out when the socket closes with 4401', async () => {
    await renderApp();

    await fakeSocket.close(4401);

    expect(await findSignInScreen()).toBeOnTheScreen();
  });
});

describe('restart', () => {
  it('shows the last known trip without a network', async () => {
    const adapters = await renderPassengerTrip({ status: 'arrived' });
    act(() => adapters.network.setConnected(false));

    await restartApp(adapters);

    expect(await screen.findByText('Sana has arrived')).toBeOnTheScreen();
    expect(screen.getByText('ABC-482')).toBeOnTheScreen();
    expect(screen.getByText('4827')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call support' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it.each([
    { name: 'truncated JSON', input: '{"state":{"sta' },
    { name: 'null', input: 'null' },
    { name: 'another shape', input: '{"state":{"state":{"user":7},"items":[{}]},"version":1}' },
  ])('recovers the trip from the server when stored data is $name', async ({ input }) => {
    const adapters = await renderPassengerTrip();
    cleanup();
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiSet(keys.map((key) => [key, input]));

    await restartApp(adapters);

    expect(await screen.findByText('Sana is on her way')).toBeOnTheScreen();
  });

  it('offers a retry when there is no stored state and the server fails', async () => {
    const adapters = createFakeAdapters();
    await adapters.secureStorage.setItem('sessionToken', SESSION_TOKEN);
    fakeApi.fail('get', '/me/state', 'UNAVAILABLE');
    await renderApp({ state: null, adapters });
    await screen.findByText(/Saheli is not available right now/);
    fakeApi.on('get', '/me/state', buildState());

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('suspension', () => {
  it('takes effect only after the trip', async () => {
    const user = buildUser({ suspensionReason: 'Repeated no-shows' });
    await renderApp({ state: buildState({ user, trip: buildTrip() }) });
    await screen.findByText('Sana is on her way');

    await emitTripChange({ status: 'completed' });
    await pressButton('Skip');

    expect(await screen.findByText(/Repeated no-shows/)).toBeOnTheScreen();
  });
});
