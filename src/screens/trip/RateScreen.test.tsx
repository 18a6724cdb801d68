import { act, screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildState, buildTimestamp, buildTrip } from '../../../test/fixtures';
import { renderApp, restartApp } from '../../../test/renderApp';
import { changeServerTrip, emitTripChange, renderPassengerTrip } from '../../../test/tripScenarios';
import { fillField, pressButton, pressCheckbox, pressRadio } from '../../../test/userActions';

const RATING = '/trips/{id}/rating';
const QUESTION = 'How was your ride with Sana?';

const findHome = () => screen.findByRole('tab', { name: 'Home' });
const getSentRatings = () => fakeApi.getRequests('post', RATING).map(({ body }) => body);

async function renderPrompt(endedAt = buildTimestamp()) {
  const adapters = await renderPassengerTrip({ status: 'on_trip' });
  await emitTripChange({ status: 'completed', cashCollected: true, endedAt });
  await screen.findByText(QUESTION);
  return adapters;
}

beforeEach(() => fakeApi.on('post', RATING, ({ body }) => changeServerTrip({ rating: body })));

it('sends the stars, tags and comment, then returns home', async () => {
  await renderPrompt();
  await pressRadio('5 stars');
  await pressCheckbox('Felt safe');
  await fillField('Add a comment', ' Shukriya ');

  await pressButton('Send rating');

  expect(await findHome()).toBeOnTheScreen();
  expect(getSentRatings()).toEqual([{ stars: 5, tags: ['felt_safe'], comment: 'Shukriya' }]);
});

it('drops a praise tag when the rating is lowered', async () => {
  await renderPrompt();
  await pressCheckbox('Polite');
  await pressRadio('2 stars');
  await pressCheckbox('Late');

  await pressButton('Send rating');

  await findHome();
  expect(getSentRatings()).toEqual([{ stars: 2, tags: ['late'] }]);
});

it('asks for a star before sending', async () => {
  await renderPrompt();

  await pressButton('Send rating');

  expect(await screen.findByText('Tap a star to rate your ride.')).toBeOnTheScreen();
});

it('refuses a comment of 301 characters', async () => {
  await renderPrompt();
  await pressRadio('4 stars');
  await fillField('Add a comment', 'a'.repeat(301));

  await pressButton('Send rating');

  expect(await screen.findByText(/^This is too long/)).toBeOnTheScreen();
  expect(getSentRatings()).toEqual([]);
});

it('keeps the comment when sending fails', async () => {
  fakeApi.fail('post', RATING, 'NETWORK');
  await renderPrompt();
  await pressRadio('4 stars');
  await fillField('Add a comment', 'Shukriya');

  await pressButton('Send rating');

  expect(await screen.findByText(/^We could not reach Saheli/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Shukriya')).toBeOnTheScreen();
});

it('treats a rating that already reached the server as sent', async () => {
  await renderPrompt();
  fakeApi.fail('post', RATING, 'TRIP_ALREADY_RATED');
  fakeApi.on('get', '/trips/{id}', () => changeServerTrip({ rating: { stars: 4 } }));
  await pressRadio('4 stars');

  await pressButton('Send rating');

  expect(await findHome()).toBeOnTheScreen();
});

it('repeats a skipped prompt on the next launch only', async () => {
  const adapters = await renderPrompt();
  await pressButton('Skip');
  await findHome();

  await restartApp(adapters);
  await pressButton('Skip');
  await findHome();
  await restartApp(adapters);

  expect(await findHome()).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});

it.each([
  { ageMinutes: 20, expected: 1 },
  { ageMinutes: 31, expected: 0 },
])('shows $expected SOS button $ageMinutes minutes after the trip', async (testCase) => {
  await renderPrompt(buildTimestamp(-testCase.ageMinutes * 60));

  expect(screen.queryAllByRole('button', { name: 'SOS' })).toHaveLength(testCase.expected);
});

it('rates an earlier trip and goes back', async () => {
  const lastTrip = buildTrip({ status: 'completed', endedAt: buildTimestamp(-7200) });
  fakeApi.on('get', '/trips/{id}', lastTrip);
  await renderApp({ state: buildState({ lastTrip }), route: ['Rate', { tripId: 'trip-1' }] });
  await pressRadio('3 stars');

  await pressButton('Send rating');

  expect(await findHome()).toBeOnTheScreen();
  expect(getSentRatings()).toEqual([{ stars: 3, tags: [] }]);
});

it('closes no other screen when a rating is saved after she has left', async () => {
  const lastTrip = buildTrip({ status: 'completed', endedAt: buildTimestamp(-7200) });
  const resolvers: ((trip: typeof lastTrip) => void)[] = [];
  fakeApi.on('get', '/trips/{id}', lastTrip);
  fakeApi.on('post', RATING, () => new Promise((resolve) => resolvers.push(resolve)));
  await renderApp({ route: ['TripDetail', { tripId: lastTrip.id }] });
  await pressButton('Rate this ride');
  await pressRadio('3 stars');
  await pressButton('Send rating');
  await pressButton('Back');
  await pressButton('Discard');

  await act(async () => resolvers[0]?.({ ...lastTrip, rating: { stars: 3 } }));

  expect(screen.getByRole('heading', { name: 'Trip details' })).toBeOnTheScreen();
});
