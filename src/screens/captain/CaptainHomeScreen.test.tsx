import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import {
  buildCaptainState,
  buildOffer,
  buildRequestCard,
  buildTimestamp,
} from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import type { CaptainState } from '../../api/types';

const OFFER_PATH = '/requests/{id}/offers';

const getToggle = () => screen.getByRole('switch', { name: 'Receive ride requests' });

function renderOnlineHome(captain: Partial<CaptainState> = {}) {
  fakeApi.on('get', '/captain/requests', { items: [buildRequestCard()] });
  fakeApi.on('post', OFFER_PATH, ({ body }) => buildOffer({ price: body.price }));
  fakeApi.on('post', '/captain/pings', undefined);
  const state = buildCaptainState({ online: true, lastPingAt: buildTimestamp(), ...captain });
  return renderApp({ state });
}

describe('the online toggle', () => {
  it.each([
    [{ status: 'pending' }, 'Awaiting approval'],
    [{ status: 'rejected' }, 'Application not approved'],
  ] as const)('is disabled with a reason for %j', async (captain, expected) => {
    await renderApp({ state: buildCaptainState(captain) });

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(getToggle()).toBeDisabled();
  });

  it('is disabled with a countdown while she is locked', async () => {
    await renderApp({ state: buildCaptainState({ lockedUntil: buildTimestamp(1800) }) });

    expect(screen.getByText('Paused for 30:00')).toBeOnTheScreen();
    expect(getToggle()).toBeDisabled();
  });

  it('is disabled while the location permission is denied', async () => {
    const adapters = createFakeAdapters();
    adapters.location.setPermission('denied');
    await renderApp({ state: buildCaptainState(), adapters });

    expect(await screen.findByText('Location is not allowed')).toBeOnTheScreen();
    expect(getToggle()).toBeDisabled();
  });

  it('prompts to top up when the balance is below the minimum', async () => {
    await renderApp({ state: buildCaptainState({ balance: 199 }) });
    await screen.findByText('Wallet balance too low');

    await userEvent.press(getToggle());

    expect(await screen.findByText('Top up to go online')).toBeOnTheScreen();
  });

  it('goes online at the minimum balance', async () => {
    const state = buildCaptainState({ balance: 200 });
    fakeApi.on('get', '/captain/requests', { items: [] });
    fakeApi.on('put', '/captain/availability', () => {
      const captain = { ...state.captain!, online: true, lastPingAt: buildTimestamp() };
      fakeApi.updateState({ captain });
      return captain;
    });
    await renderApp({ state });

    await userEvent.press(getToggle());

    expect(await screen.findByText('Looking for passengers')).toBeOnTheScreen();
  });

  it('stops tracking when she goes offline', async () => {
    const { location } = await renderOnlineHome();
    await waitFor(() => expect(location.startTracking).toHaveBeenCalled());
    fakeApi.updateState({ captain: buildCaptainState().captain });
    fakeApi.on('put', '/captain/availability', buildCaptainState().captain!);

    await userEvent.press(getToggle());

    await waitFor(() => expect(location.stopTracking).toHaveBeenCalled());
  });
});

describe('a request card', () => {
  it('shows what she keeps after commission', async () => {
    await renderOnlineHome();

    expect(await screen.findByText(/You keep Rs.450/)).toBeOnTheScreen();
  });

  it.each([
    ['Accept Rs 500', 500],
    ['Offer Rs 550', 550],
  ])('sends an offer from the button %s', async (name, expected) => {
    await renderOnlineHome();

    await pressButton(name);

    expect(await screen.findByText('Waiting for her answer')).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', OFFER_PATH)[0]?.body).toEqual({ price: expected });
  });

  it('refuses a typed price above her limit', async () => {
    await renderOnlineHome();
    await pressButton('Enter your offer');

    await fillField('Amount in rupees', '921');
    await pressButton('Send offer');

    expect(await screen.findByRole('alert')).toHaveTextContent(/368.*920/);
    expect(fakeApi.getRequests('post', OFFER_PATH)).toHaveLength(0);
  });

  it('can be offered on again after a decline', async () => {
    await renderOnlineHome();
    await pressButton('Accept Rs 500');
    await screen.findByText('Waiting for her answer');

    await fakeSocket.emit('offer.declined', { offerId: 'offer-1', requestId: 'request-1' });

    expect(await screen.findByRole('button', { name: 'Accept Rs 500' })).toBeOnTheScreen();
  });

  it('disappears when she ignores it', async () => {
    await renderOnlineHome();

    await pressButton('Ignore');

    expect(await screen.findByText('Looking for passengers')).toBeOnTheScreen();
  });

  it('returns after being ignored if the fare is raised', async () => {
    await renderOnlineHome();
    await pressButton('Ignore');
    const raisedCard = buildRequestCard({ offeredFare: 600 });
    fakeApi.on('get', '/captain/requests', { items: [raisedCard] });

    await fakeSocket.emit('request.new', raisedCard);

    expect(await screen.findByRole('button', { name: 'Accept Rs 600' })).toBeOnTheScreen();
  });
});

describe('without a stored ping for 60 s', () => {
  it('names the GPS as the cause when fixes are inaccurate', async () => {
    const { location } = await renderOnlineHome({ lastPingAt: buildTimestamp(-61) });
    await waitFor(() => expect(location.startTracking).toHaveBeenCalled());

    act(() => location.emitFix({ accuracyM: 101 }));

    expect(screen.getByText(/GPS signal is too weak/)).toBeOnTheScreen();
  });

  it('names the network as the cause when the phone has none', async () => {
    const { network } = await renderOnlineHome({ lastPingAt: buildTimestamp(-61) });

    act(() => network.setConnected(false));

    expect(screen.getByText(/Requests return when you reconnect/)).toBeOnTheScreen();
  });
});

it('shows requests within 5 s of the first ping after an interruption', async () => {
  await renderOnlineHome({ lastPingAt: buildTimestamp(-61) });
  await screen.findByText('You are not receiving requests');
  fakeApi.updateState(buildCaptainState({ online: true, lastPingAt: buildTimestamp() }));

  await act(() => jest.advanceTimersByTimeAsync(5100));

  expect(screen.getByText('Nearby requests')).toBeOnTheScreen();
});
