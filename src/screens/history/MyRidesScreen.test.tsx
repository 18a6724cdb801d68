import { act, fireEvent, screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildCaptainState, buildTrip } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { openTab } from '../../navigation/navigationRef';

const COMPLETED_TRIP = buildTrip({
  status: 'completed',
  rating: { stars: 4 },
  createdAt: '2025-03-02T08:25:00Z',
});

it('shows the date, route, fare, status and rating of a ride', async () => {
  fakeApi.on('get', '/trips', { items: [COMPLETED_TRIP] });

  await renderApp({ tab: 'MyRides' });

  expect(await screen.findByRole('button', { name: /2 March 2025, 1:25 pm/ })).toHaveTextContent(
    /Completed.*F-8 Markaz.*NUST, H-12.*Sana Malik.*Rs 500/,
  );
  expect(screen.getByRole('img', { name: '4 stars' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'March 2025' })).toBeOnTheScreen();
});

it.each([
  { input: 'passenger', expected: 'Cancelled by you' },
  { input: 'captain', expected: 'Cancelled by the captain' },
  { input: 'reviewer', expected: 'Ended by Saheli support' },
] as const)('shows no charge for a ride cancelled by the $input', async ({ input, expected }) => {
  fakeApi.on('get', '/trips', { items: [buildTrip({ status: 'cancelled', cancelledBy: input })] });

  await renderApp({ tab: 'MyRides' });

  expect(await screen.findByRole('button', { name: expected })).toHaveTextContent(/No charge/);
});

it('loads the next page at the end of the list', async () => {
  const olderTrip = { ...COMPLETED_TRIP, id: 'trip-2', fare: 190 };
  fakeApi.on('get', '/trips', ({ query }) =>
    query.cursor === 'next'
      ? { items: [olderTrip] }
      : { items: [COMPLETED_TRIP], nextCursor: 'next' },
  );
  await renderApp({ tab: 'MyRides' });

  fireEvent(await screen.findByText('Rs 500'), 'endReached');

  expect(await screen.findByText('Rs 190')).toBeOnTheScreen();
});

it('loads the list on a retry after an error', async () => {
  fakeApi.fail('get', '/trips', 'INTERNAL');
  await renderApp({ tab: 'MyRides' });
  await screen.findByRole('button', { name: 'Try again' });

  fakeApi.on('get', '/trips', { items: [] });
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Book a ride' })).toBeOnTheScreen();
});

it('says that she is offline, and loads once she is back online', async () => {
  fakeApi.on('get', '/trips', { items: [COMPLETED_TRIP] });
  const { network } = await renderApp({ tab: 'Help' });
  act(() => network.setConnected(false));

  await act(async () => openTab('MyRides'));
  expect(await screen.findByRole('heading', { name: 'You are offline' })).toBeOnTheScreen();
  act(() => network.setConnected(true));

  expect(await screen.findByText('Rs 500')).toBeOnTheScreen();
});

it('names the passenger in the list of a captain', async () => {
  fakeApi.on('get', '/trips', { items: [COMPLETED_TRIP] });

  await renderApp({ state: buildCaptainState(), route: ['TripHistory'] });

  expect(await screen.findByRole('button', { name: /Ayesha Khan/ })).toBeOnTheScreen();
});
