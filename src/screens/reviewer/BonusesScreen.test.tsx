import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildReviewerState } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';
import { ENDED_BONUS } from '../../../test/walletFixtures';
import type { Bonus } from '../../api/bonuses';

const BONUSES = '/review/bonuses';
const BONUS = '/review/bonuses/{id}';

async function renderBonuses(items: Bonus[]) {
  fakeApi.on('get', BONUSES, () => ({ items }));
  fakeApi.on('post', BONUSES, ({ body }) => {
    items.push({ ...body, paidCount: 0 });
    return { ...body, paidCount: 0 };
  });
  fakeApi.on('put', BONUS, ({ body }) => ({ ...ENDED_BONUS, rule: body }));
  await renderApp({ state: buildReviewerState(), tab: 'Bonuses' });
}

async function fillNewBonus() {
  await renderBonuses([]);
  await screen.findByText('No bonuses yet');
  await pressButton('New bonus');
  await fillField('Name that captains see', ' Weekly bonus ');
  await fillField('Trips to complete', '۲۰');
  await fillField('Reward', 'Rs 1,500');
}

async function editEndedBonus() {
  await renderBonuses([ENDED_BONUS]);
  await pressButton(/Eid bonus/);
}

it('lists a bonus with its period and payouts', async () => {
  await renderBonuses([ENDED_BONUS]);

  expect(await screen.findByText('30 trips, 24 May 2020')).toBeOnTheScreen();
  expect(screen.getByText('Ended')).toBeOnTheScreen();
  expect(screen.getByText('Paid to 12 captains')).toBeOnTheScreen();
});

it('creates a bonus and shows it in the list', async () => {
  await fillNewBonus();
  await pressRadio('Next month');

  await pressButton('Save bonus');

  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', BONUSES)).toMatchObject([
    { body: { rule: { title: 'Weekly bonus', targetTrips: 20, reward: 1500 } } },
  ]);
});

it.each([
  { field: 'Name that captains see', input: ' ', expected: 'Give the bonus a name.' },
  { field: 'Trips to complete', input: '2.5', expected: /whole number of trips/ },
  { field: 'Trips to complete', input: '0', expected: /whole number of trips/ },
  { field: 'Reward', input: '25001', expected: 'Enter a reward from Rs 1 to Rs 25,000.' },
])('refuses "$input" in $field', async ({ field, input, expected }) => {
  await fillNewBonus();
  await fillField(field, input);

  await pressButton('Save bonus');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', BONUSES)).toEqual([]);
});

it('applies a change made after a lost response to the same bonus', async () => {
  await fillNewBonus();
  fakeApi.fail('post', BONUSES, 'NETWORK');
  await pressButton('Save bonus');
  fakeApi.on('post', BONUSES, ENDED_BONUS);
  await fillField('Reward', '900');

  await pressButton('Save bonus');

  await screen.findByRole('heading', { name: 'Bonuses' });
  const id = fakeApi.getRequests('post', BONUSES)[0]?.body.id;
  expect(fakeApi.getRequests('put', BONUS)).toMatchObject([
    { path: { id }, body: { reward: 900 } },
  ]);
});

it('edits a target and keeps the rest of the rule', async () => {
  await editEndedBonus();
  await fillField('Trips to complete', '25');

  await pressButton('Save bonus');

  await screen.findByRole('heading', { name: 'Bonuses' });
  expect(fakeApi.getRequests('put', BONUS)[0]?.body).toEqual({
    ...ENDED_BONUS.rule,
    targetTrips: 25,
  });
});

it('moves the last day along when the first day passes it', async () => {
  await editEndedBonus();

  await pressButton('First day: one day later');

  expect(screen.getAllByText('Monday 25 May 2020')).toHaveLength(2);
});

it('keeps an unsaved edit when she goes back and then chooses to keep editing', async () => {
  await fillNewBonus();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Reward')).toHaveDisplayValue('Rs 1,500');
});

it('closes the form when she goes back and discards her edit', async () => {
  await fillNewBonus();

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Reward')).not.toBeOnTheScreen());
});

it('closes the form without a question after a save', async () => {
  await fillNewBonus();

  await pressButton('Save bonus');

  await waitFor(() => expect(screen.queryByLabelText('Reward')).not.toBeOnTheScreen());
});
