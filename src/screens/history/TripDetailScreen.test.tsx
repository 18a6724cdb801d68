import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import {
  buildCaptainState,
  buildCaptainSummary,
  buildState,
  buildTimestamp,
  buildTrip,
  DROPOFF,
  PICKUP,
} from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import type { Trip } from '../../api/types';
import { navigationRef } from '../../navigation/navigationRef';
import { useBookingDraftStore } from '../../store/bookingDraftStore';

async function renderTrip(overrides: Partial<Trip> = {}, state = buildState()) {
  const trip = buildTrip({
    status: 'completed',
    cashCollected: true,
    endedAt: buildTimestamp(-3600),
    ...overrides,
  });
  fakeApi.on('get', '/trips/{id}', trip);
  const adapters = await renderApp({ state, route: ['TripDetail', { tripId: trip.id }] });
  await screen.findByRole('heading', { name: 'Timeline' });
  return adapters;
}

it('shows a passenger her captain and fare, but no commission', async () => {
  await renderTrip();

  expect(screen.getByLabelText('Number plate ABC-482')).toBeOnTheScreen();
  expect(screen.getByText('Rs 500')).toBeOnTheScreen();
  expect(screen.queryByText('Commission')).not.toBeOnTheScreen();
});

it('shows a captain her earnings after commission', async () => {
  await renderTrip({}, buildCaptainState());

  expect(screen.getByText('-Rs 50')).toBeOnTheScreen();
  expect(screen.getByText('Rs 450')).toBeOnTheScreen();
});

it('shows only the stages that a cancelled trip reached', async () => {
  await renderTrip({
    status: 'cancelled',
    cancelledBy: 'captain',
    arrivedAt: buildTimestamp(-3700),
  });

  expect(screen.getByText('Captain reached the pickup')).toBeOnTheScreen();
  expect(screen.getByText('Cancelled by the captain')).toBeOnTheScreen();
  expect(screen.queryByText('Trip started')).not.toBeOnTheScreen();
});

it.each([
  { minutesAgo: 20, expected: 1 },
  { minutesAgo: 31, expected: 0 },
])(
  'shows $expected SOS buttons $minutesAgo minutes after the trip',
  async ({ minutesAgo, expected }) => {
    await renderTrip({ endedAt: buildTimestamp(-60 * minutesAgo) });

    expect(screen.queryAllByRole('button', { name: 'SOS' })).toHaveLength(expected);
  },
);

it('opens the report form for the trip', async () => {
  await renderTrip();

  await pressButton('Report a problem');

  expect(await screen.findByRole('button', { name: /F-8 Markaz to NUST, H-12/ })).toBeOnTheScreen();
});

it('books the same route again', async () => {
  await renderTrip();

  await pressButton('Book again');

  expect(navigationRef.getCurrentRoute()?.name).toBe('FarePreview');
  expect(useBookingDraftStore.getState()).toMatchObject({ pickup: PICKUP, dropoff: DROPOFF });
});

it('puts the trip reference in the WhatsApp draft', async () => {
  const { links } = await renderTrip({ id: '3f2a9c1b-0000-4000-8000-000000000000' });

  await pressButton(/Ask about this trip/);

  expect(links.openBrowser).toHaveBeenCalledWith(expect.stringContaining('T-3F2A9C1B'));
});

it('cannot rebook a trip whose addresses were erased', async () => {
  await renderTrip({
    pickup: undefined,
    dropoff: undefined,
    captain: buildCaptainSummary({ name: '' }),
  });

  expect(screen.getByText('Deleted account')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book again' })).not.toBeOnTheScreen();
});

it('forgets the earlier pickup and note when she backs out of booking again', async () => {
  await renderTrip({ pickupNote: 'Gate 2' });
  await pressButton('Book again');

  await pressButton('Back');

  expect(useBookingDraftStore.getState()).toMatchObject({ followsGps: true, pickupNote: '' });
});
