import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildReport, buildState, buildTimestamp, buildTrip } from '../../../test/fixtures';
import { renderApp, renderWithProviders, restartApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import type { LocationFix } from '../../services/adapters';
import { useOutboxStore } from '../../store/outboxStore';
import { clearSession } from '../../store/sessionStore';
import { SosButton } from './SosButton';

const POSITION = { lat: 33.6768, lng: 73.0262 };

beforeEach(() => {
  fakeApi.on('post', '/trips/{id}/sos', buildReport({ source: 'sos', category: 'safety' }));
});

function listAlerts() {
  return fakeApi.getRequests('post', '/trips/{id}/sos').map(({ body }) => body);
}

async function openSheet(
  permission: 'granted' | 'denied' = 'granted',
  adapters = createFakeAdapters(),
) {
  adapters.location.setPermission(permission);
  adapters.location.emitFix(POSITION);
  await renderApp({ adapters, state: buildState({ trip: buildTrip({ status: 'on_trip' }) }) });
  await pressButton('SOS');
  return adapters;
}

it.each(['15', '1122'])('calls %s', async (phone) => {
  const { links } = await openSheet();

  await pressButton(new RegExp(`Call ${phone}`));

  expect(links.dialPhone).toHaveBeenCalledWith(phone);
});

it('alerts nobody until she asks for it', async () => {
  await openSheet();

  expect(screen.getByRole('button', { name: 'Alert Saheli' })).toBeOnTheScreen();
  expect(listAlerts()).toEqual([]);
});

it('sends the alert before the GPS answers, and the position after', async () => {
  const { location } = await openSheet();
  const resolvers: ((fix: LocationFix) => void)[] = [];
  location.getCurrentFix.mockReturnValue(new Promise((resolve) => resolvers.push(resolve)));

  await pressButton('Alert Saheli');

  expect(await screen.findByText('Saheli has your alert')).toBeOnTheScreen();
  expect(listAlerts()).toEqual([{ ageS: expect.any(Number) }]);
  await act(async () => resolvers[0]?.({ ...POSITION, heading: 0, accuracyM: 5, timestamp: 0 }));
  await waitFor(() => expect(listAlerts()[1]).toMatchObject(POSITION));
});

it('keeps an offline alert through a restart, and calls it sent only once it is', async () => {
  const adapters = await openSheet();
  await act(async () => adapters.network.setConnected(false));
  await pressButton('Alert Saheli');

  await restartApp(adapters);
  await pressButton('SOS');
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  await act(async () => adapters.network.setConnected(true));

  expect(await screen.findByText('Saheli has your alert')).toBeOnTheScreen();
});

it('does not call a second alert sent because the first one was', async () => {
  const { network } = await openSheet('denied');
  await pressButton('Alert Saheli');
  await screen.findByText('Saheli has your alert');
  await act(async () => network.setConnected(false));

  await pressButton('Alert again');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

it('explains a refused alert and lets her send it again', async () => {
  fakeApi.fail('post', '/trips/{id}/sos', 'SOS_EXPIRED');
  await openSheet('denied');
  await pressButton('Alert Saheli');
  expect(await screen.findByText(/ended too long ago/)).toBeOnTheScreen();
  fakeApi.on('post', '/trips/{id}/sos', buildReport());

  await pressButton('Alert Saheli');

  expect(await screen.findByText('Saheli has your alert')).toBeOnTheScreen();
});

it('shares her position and the vehicle without a network', async () => {
  const { links, network } = await openSheet();
  await act(async () => network.setConnected(false));

  await pressButton(/Share my location/);

  await waitFor(() =>
    expect(links.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/White Suzuki Alto, plate ABC-482\n.*\n.*q=33\.67680,73\.02620$/),
    ),
  );
});

it('shares the vehicle when location is denied, and says why there is no position', async () => {
  const { links } = await openSheet('denied');
  expect(await screen.findByText(/Location is not allowed/)).toBeOnTheScreen();

  await pressButton(/Share my location/);

  expect(links.shareText).toHaveBeenCalledWith(expect.stringMatching(/plate ABC-482$/));
});

it('says that there is no fix, and still alerts', async () => {
  const adapters = createFakeAdapters();
  adapters.location.getCurrentFix.mockRejectedValue(new Error('no fix'));
  await openSheet('granted', adapters);
  expect(await screen.findByText(/No location yet/)).toBeOnTheScreen();

  await pressButton('Alert Saheli');

  expect(await screen.findByText('Saheli has your alert')).toBeOnTheScreen();
});

it('stays open when the other party ends the trip', async () => {
  await openSheet();

  const lastTrip = buildTrip({ status: 'completed', endedAt: buildTimestamp() });
  fakeApi.updateState({ trip: undefined, lastTrip });
  await fakeSocket.emit('trip.stage', { tripId: lastTrip.id, status: 'completed' });

  expect(await screen.findByText('You have arrived')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Alert Saheli' })).toBeOnTheScreen();
});

it.each([
  { minutesAgo: 20, expectedCount: 1 },
  { minutesAgo: 31, expectedCount: 0 },
])(
  'shows $expectedCount SOS button $minutesAgo minutes after the trip',
  async ({ minutesAgo, expectedCount }) => {
    await renderWithProviders(
      <SosButton tripId="trip-1" endedAt={buildTimestamp(-minutesAgo * 60)} />,
    );

    expect(screen.queryAllByRole('button', { name: 'SOS' })).toHaveLength(expectedCount);
  },
);

it('drops a position that arrives after she has signed out', async () => {
  const { location } = await openSheet();
  const resolvers: ((fix: LocationFix) => void)[] = [];
  location.getCurrentFix.mockReturnValue(new Promise((resolve) => resolvers.push(resolve)));
  await pressButton('Alert Saheli');
  await screen.findByText('Saheli has your alert');

  await act(async () => clearSession());
  await act(async () => resolvers[0]?.({ ...POSITION, heading: 0, accuracyM: 5, timestamp: 0 }));

  expect(useOutboxStore.getState().items).toEqual([]);
});
