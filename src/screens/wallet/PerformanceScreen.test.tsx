import { screen } from '@testing-library/react-native';

import { buildApiError, fakeApi } from '../../../test/fakeApi';
import { buildCaptainState } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';
import { buildPerformance } from '../../../test/walletFixtures';
import type { Schemas } from '../../api/types';
import { navigationRef } from '../../navigation/navigationRef';

const PERFORMANCE = '/captain/performance';

async function renderPerformance(overrides: Partial<Schemas['Performance']> = {}) {
  fakeApi.on('get', PERFORMANCE, buildPerformance(overrides));
  await renderApp({ state: buildCaptainState(), tab: 'Performance' });
  await screen.findByText('5 trips, after commission');
}

it("shows the week's earnings and figures", async () => {
  await renderPerformance({ ratingAvg: 4.86, acceptanceRate: 0.716, completionRate: 0 });

  expect(screen.getByText(/^Rs\s2,250$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Rating: 4.9')).toBeOnTheScreen();
  expect(screen.getByLabelText('Acceptance: 72%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Completion: 0%')).toBeOnTheScreen();
});

it('shows a dash for each figure without data', async () => {
  await renderPerformance();

  expect(screen.getAllByText('–')).toHaveLength(3);
});

it('shows the day whose bar she presses', async () => {
  await renderPerformance();

  await pressButton('Tuesday, Rs 1,350');

  expect(screen.getByText('3 trips, after commission')).toBeOnTheScreen();
});

it('goes back as far as her first week', async () => {
  await renderPerformance();
  fakeApi.on('get', PERFORMANCE, buildPerformance({ tripCount: 1, hasEarlierWeeks: false }));

  await pressButton('Earlier week');

  expect(await screen.findByText('1 trip, after commission')).toBeOnTheScreen();
  expect(screen.getByText('Last week')).toBeOnTheScreen();
  expect(fakeApi.getRequests('get', PERFORMANCE).at(-1)?.query).toEqual({ weeksAgo: 1 });
  expect(screen.getByRole('button', { name: 'Earlier week' })).toBeDisabled();
});

it('can return from a week that fails to load', async () => {
  await renderPerformance();
  fakeApi.on('get', PERFORMANCE, () => Promise.reject(buildApiError('INTERNAL')));
  await pressButton('Earlier week');
  await screen.findByText('We could not load this');

  await pressButton('Later week');

  expect(await screen.findByText('5 trips, after commission')).toBeOnTheScreen();
});

it.each([
  { input: {}, expected: '6 more trips to go' },
  { input: { paid: true }, expected: 'Paid to your wallet' },
  { input: { periodEnd: '2027-01-05T19:00:00Z' }, expected: 'This bonus has ended' },
  { input: { periodStart: '2027-01-06T19:00:00Z' }, expected: 'Starts on 7 January' },
])('describes a bonus as $expected', async ({ input, expected }) => {
  const bonus = {
    id: 'bonus-1',
    title: 'Weekly bonus',
    targetTrips: 30,
    completedTrips: 24,
    reward: 1000,
    periodStart: '2027-01-03T19:00:00Z',
    periodEnd: '2027-01-10T19:00:00Z',
    paid: false,
  };

  await renderPerformance({ bonuses: [{ ...bonus, ...input }] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens her trips', async () => {
  await renderPerformance();
  fakeApi.on('get', '/trips', { items: [] });

  await pressButton(/My trips/);

  expect(navigationRef.getCurrentRoute()?.name).toBe('TripHistory');
});

it('shows a new rating when she returns to the tab', async () => {
  await renderPerformance({ ratingAvg: 5 });
  await pressTab('Home');
  fakeApi.on('get', PERFORMANCE, buildPerformance({ ratingAvg: 4.5 }));

  await pressTab('Performance');

  expect(await screen.findByLabelText('Rating: 4.5')).toBeOnTheScreen();
});
