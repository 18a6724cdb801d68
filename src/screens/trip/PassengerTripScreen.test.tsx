import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../../test/clock';
import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildTimestamp, PICKUP } from '../../../test/fixtures';
import { buildPosition, emitTripChange, renderPassengerTrip } from '../../../test/tripScenarios';
import { pressButton } from '../../../test/userActions';
import * as textModule from '../../components/Text';

it('shows the captain, her plate, the trip code and the ETA', async () => {
  await renderPassengerTrip({ captainPosition: buildPosition() });

  expect(await screen.findByRole('timer', { name: 'About 3 min away' })).toBeOnTheScreen();
  expect(screen.getByText('Sana Malik')).toBeOnTheScreen();
  expect(screen.getByText('ABC-482')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trip code 4 8 2 7')).toBeOnTheScreen();
});

it('still shows the plate, stage and code when the map fails to load', async () => {
  const { map } = await renderPassengerTrip({ status: 'arrived' });

  act(() => map.failToLoad());

  expect(screen.getByText('Sana has arrived')).toBeOnTheScreen();
  expect(screen.getByText('ABC-482')).toBeOnTheScreen();
  expect(screen.getByText('4827')).toBeOnTheScreen();
});

it('announces the arrival with a haptic', async () => {
  const { device } = await renderPassengerTrip();

  await emitTripChange({ status: 'arrived' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Sana has arrived');
  expect(device.playHaptic).toHaveBeenCalledWith('success');
});

describe('ping', () => {
  it('updates the ETA', async () => {
    await renderPassengerTrip({ captainPosition: buildPosition() });

    await fakeSocket.emit('ping', buildPosition({ lat: PICKUP.lat + 0.003 }));

    expect(await screen.findByRole('timer', { name: 'About 1 min away' })).toBeOnTheScreen();
  });

  it('is ignored when it is older than the known position', async () => {
    await renderPassengerTrip({ captainPosition: buildPosition() });

    await fakeSocket.emit('ping', buildPosition({ ...PICKUP, recordedAt: buildTimestamp(-5) }));

    expect(await screen.findByRole('timer', { name: 'About 3 min away' })).toBeOnTheScreen();
  });

  it('re-renders only the marker and the ETA', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    const { map } = await renderPassengerTrip({ captainPosition: buildPosition() });
    await advanceTime(1000);
    const camera = map.getCamera();
    const lat = PICKUP.lat + 0.0095;
    renderText.mockClear();

    await fakeSocket.emit('ping', buildPosition({ lat }));
    await advanceTime(2000);

    expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual([3, 'min']);
    expect(map.Marker.mock.lastCall?.[0].position.lat).toBeCloseTo(lat, 6);
    expect(map.getCamera()).toBe(camera);
    renderText.mockRestore();
  });
});

describe('signal', () => {
  it('is lost after 30 s without a ping, and the last position stays', async () => {
    await renderPassengerTrip({ captainPosition: buildPosition() });
    await advanceTime(28_000);
    expect(screen.queryByText('Signal lost')).not.toBeOnTheScreen();

    await advanceTime(3000);

    expect(screen.getByText('Signal lost')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Captain’s last known location' })).toBeOnTheScreen();
  });

  it('returns with the next ping', async () => {
    await renderPassengerTrip({ captainPosition: buildPosition() });
    await advanceTime(31_000);

    await fakeSocket.emit('ping', buildPosition());

    expect(screen.queryByText('Signal lost')).not.toBeOnTheScreen();
  });

  it('is not reported as lost while the passenger is offline', async () => {
    const { network } = await renderPassengerTrip({ captainPosition: buildPosition() });

    act(() => network.setConnected(false));
    await advanceTime(31_000);

    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
    expect(screen.queryByText('Signal lost')).not.toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('passes the link and the plate to the share sheet', async () => {
    fakeApi.on('post', '/trips/{id}/share', { url: 'https://api.test/share/abc' });
    const { links } = await renderPassengerTrip();

    await pressButton('Share trip');

    await waitFor(() => expect(links.shareText).toHaveBeenCalled());
    expect(links.shareText.mock.lastCall?.[0]).toMatch(/ABC-482.*https:\/\/api.test\/share\/abc$/);
  });

  it('revokes the link', async () => {
    fakeApi.on('delete', '/trips/{id}/share', undefined);
    await renderPassengerTrip({ isShared: true });

    await pressButton('Stop sharing');

    expect(await screen.findByText('Your link no longer works.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Stop sharing' })).not.toBeOnTheScreen();
  });

  it('still shows the link as live when revocation fails', async () => {
    fakeApi.fail('delete', '/trips/{id}/share', 'NETWORK');
    await renderPassengerTrip({ isShared: true });

    await pressButton('Stop sharing');

    expect(await screen.findByText(/^We could not reach Saheli/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
  });
});
