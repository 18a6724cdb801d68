import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildState, buildUser } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

function renderSuspended() {
  return renderApp({
    state: buildState({ user: buildUser({ suspensionReason: 'Three unpaid fares' }) }),
  });
}

it('shows the reason in place of the tabs', async () => {
  await renderSuspended();

  expect(screen.getByText('Three unpaid fares')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

it('starts a report about her account', async () => {
  await renderSuspended();

  await pressButton('Write to support');

  expect(screen.getByRole('radio', { name: 'My account' })).toBeChecked();
});

it('returns to the tabs when she is reinstated', async () => {
  await renderSuspended();

  fakeApi.updateState({ user: buildUser() });
  await fakeSocket.emit('account.updated', {});

  expect(await screen.findByRole('tab', { name: 'My Rides' })).toBeOnTheScreen();
});
