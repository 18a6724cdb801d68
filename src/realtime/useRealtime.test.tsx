import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { buildMessage } from '../../test/fixtures';
import { renderApp } from '../../test/renderApp';
import { changeServerTrip, renderPassengerTrip } from '../../test/tripScenarios';
import { pressButton } from '../../test/userActions';

beforeEach(() => {
  AppState.currentState = 'active';
  fakeApi.on('get', '/trips/{id}/messages', { items: [buildMessage({ body: 'At Gate 2' })] });
});

it('shows a notification while the app is in the background', async () => {
  const { notifications } = await renderApp();
  AppState.currentState = 'background';

  await fakeSocket.emit('notification', { kind: 'offer', amount: 1200 });

  expect(notifications.show.mock.lastCall?.[0]).toMatchObject({
    title: 'A captain replied',
    body: expect.stringContaining('Rs 1,200'),
    data: { kind: 'offer' },
  });
});

it('shows no notification while the app is in the foreground', async () => {
  const { notifications } = await renderApp();

  await fakeSocket.emit('notification', { kind: 'offer' });

  expect(notifications.show).not.toHaveBeenCalled();
});

it('opens the chat from a message notification', async () => {
  const { notifications } = await renderPassengerTrip();

  act(() => notifications.emitTap({ kind: 'message', tripId: 'trip-1' }));

  expect(await screen.findByText('At Gate 2')).toBeOnTheScreen();
});

it('returns to the trip from an arrival notification', async () => {
  const { notifications } = await renderPassengerTrip();
  await pressButton('Chat');

  act(() => notifications.emitTap({ kind: 'arrival', tripId: 'trip-1' }));

  expect(await screen.findByRole('button', { name: 'Share trip' })).toBeOnTheScreen();
});

it('refetches when the server reports that events may have been lost', async () => {
  await renderPassengerTrip();
  changeServerTrip({ status: 'arrived' });

  await fakeSocket.emit('state.stale', {});

  expect(await screen.findByText('Sana has arrived')).toBeOnTheScreen();
});
