import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../test/clock';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { buildCaptainState, buildTimestamp, DROPOFF } from '../../../test/fixtures';
import { restartApp } from '../../../test/renderApp';
import { changeServerTrip, emitTripChange, renderCaptainTrip } from '../../../test/tripScenarios';
import { pressButton } from '../../../test/userActions';

const getSentStages = () =>
  fakeApi.getRequests('post', '/trips/{id}/stage').map(({ body }) => body);

const ALL_STAGES = [
  { status: 'arrived' },
  { status: 'on_trip' },
  { status: 'completed', cashCollected: true },
];

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

function completeAllStages() {
  return pressButtons(
    'I have arrived',
    'Start trip',
    'Yes, start',
    'Complete trip',
    'I have the cash',
  );
}

it('shows the trip code and the pickup note', async () => {
  await renderCaptainTrip({ pickupNote: 'Gate 2' });

  expect(await screen.findByText('4827')).toBeOnTheScreen();
  expect(screen.getByText('Gate 2')).toBeOnTheScreen();
});

it('keeps the screen awake until the trip ends', async () => {
  const adapters = createFakeAdapters();
  const release = jest.fn();
  adapters.device.keepAwake.mockReturnValue(release);
  await renderCaptainTrip({}, adapters);
  expect(release).not.toHaveBeenCalled();

  await emitTripChange({ status: 'cancelled', cancelledBy: 'passenger' });

  await waitFor(() => expect(release).toHaveBeenCalled());
});

it('says that the passenger cannot see her when location is denied', async () => {
  const adapters = createFakeAdapters();
  adapters.location.setPermission('blocked');
  await renderCaptainTrip({}, adapters);

  await pressButton('Allow location');

  expect(adapters.links.openSettings).toHaveBeenCalled();
});

describe('directions', () => {
  it('describes the next step', async () => {
    fakeApi.on('get', '/trips/{id}/route', {
      distanceM: 2400,
      durationS: 300,
      steps: [{ direction: 'north_west', distanceM: 2400, placeName: 'F-8' }],
    });

    await renderCaptainTrip();

    expect(await screen.findByText('Head north-west toward F-8')).toBeOnTheScreen();
  });

  it('names the next stop when the steps do not load', async () => {
    fakeApi.fail('get', '/trips/{id}/route', 'NETWORK');

    await renderCaptainTrip({ status: 'on_trip' });

    expect(await screen.findByText('Next stop: NUST, H-12')).toBeOnTheScreen();
  });

  it('hands the drop-off to the maps app once on trip', async () => {
    const { links } = await renderCaptainTrip({ status: 'on_trip' });

    await pressButton('Open in Maps');

    expect(links.openNavigation).toHaveBeenCalledWith(DROPOFF);
  });
});

describe('stages', () => {
  it('ends with the earnings after commission', async () => {
    await renderCaptainTrip();

    await completeAllStages();

    expect(await screen.findByText('Rs 450')).toBeOnTheScreen();
    await waitFor(() => expect(getSentStages()).toEqual(ALL_STAGES));
  });

  it('does not start the trip on a double tap of the arrival button', async () => {
    await renderCaptainTrip();

    await pressButtons('I have arrived', 'Start trip', 'Not yet');

    expect(getSentStages()).toEqual([{ status: 'arrived' }]);
  });

  it('marks the fare as unpaid', async () => {
    await renderCaptainTrip({ status: 'on_trip' });

    await pressButtons('Complete trip', 'She did not pay', 'Report and complete');

    expect(await screen.findByText('Fare not paid')).toBeOnTheScreen();
    expect(getSentStages()).toEqual([{ status: 'completed', cashCollected: false }]);
  });

  it('offers a top-up when the commission leaves the balance below the minimum', async () => {
    await renderCaptainTrip({ status: 'on_trip' });
    fakeApi.updateState({ captain: buildCaptainState({ balance: 160 }).captain });

    await pressButtons('Complete trip', 'I have the cash');

    expect(await screen.findByText(/^Your wallet is below Rs 200/)).toBeOnTheScreen();
  });

  it('sends offline stages in order after a restart', async () => {
    const adapters = await renderCaptainTrip();
    act(() => adapters.network.setConnected(false));
    await completeAllStages();
    await restartApp(adapters);
    await screen.findByText('Trip completed');

    act(() => adapters.network.setConnected(true));

    await waitFor(() => expect(getSentStages()).toEqual(ALL_STAGES));
  });

  it('shows a cancellation that overtook a completion which she had dismissed', async () => {
    const { network } = await renderCaptainTrip({ status: 'on_trip', startedAt: buildTimestamp() });
    act(() => network.setConnected(false));
    await pressButtons('Complete trip', 'I have the cash', 'Done');
    changeServerTrip({ status: 'cancelled', cancelledBy: 'passenger' });
    fakeApi.fail('post', '/trips/{id}/stage', 'TRIP_ENDED');

    act(() => network.setConnected(true));

    expect(await screen.findByText('Ayesha ended the trip early')).toBeOnTheScreen();
    expect(await screen.findByText('“Completed” was not sent')).toBeOnTheScreen();
  });
});

describe('no-show', () => {
  it('counts down from her arrival', async () => {
    await renderCaptainTrip({ status: 'arrived', arrivedAt: buildTimestamp(-60) });

    expect(await screen.findByText('4:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report it' })).not.toBeOnTheScreen();
  });

  it('is available after 5 minutes, with its reason selected', async () => {
    await renderCaptainTrip({ status: 'arrived', arrivedAt: buildTimestamp(-298) });
    await advanceTime(3000);

    await pressButton('Report it');

    expect(await screen.findByRole('radio', { name: 'The passenger did not come' })).toBeChecked();
  });
});

it('asks her to turn on a location switch that is off', async () => {
  const adapters = createFakeAdapters();
  adapters.location.isEnabled.mockResolvedValue(false);

  await renderCaptainTrip({}, adapters);

  expect(await screen.findByText('Turn on your location')).toBeOnTheScreen();
});
