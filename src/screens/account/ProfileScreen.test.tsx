import { screen, waitFor } from '@testing-library/react-native';

import { acceptUserUpdates } from '../../../test/applicationFixtures';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { buildCaptainState, buildState, buildUser } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';

beforeEach(() => {
  acceptUserUpdates();
  fakeApi.on('delete', '/me', undefined);
});

async function saveName(name: string) {
  await renderApp({ tab: 'Profile' });
  await pressButton('Edit name');
  await fillField('Your name', name);
  await pressButton('Save');
}

describe('name', () => {
  it('shows the new name after saving', async () => {
    await saveName(' Ayesha Noor ');

    expect(await screen.findByText('Ayesha Noor')).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await saveName('  ');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
    expect(fakeApi.getRequests('patch', '/me')).toEqual([]);
  });

  it('keeps the typed name when saving fails', async () => {
    fakeApi.fail('patch', '/me', 'NETWORK');

    await saveName('Ayesha Noor');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ayesha Noor');
  });
});

describe('role', () => {
  it('switches a captain to the passenger tabs', async () => {
    await renderApp({ state: buildCaptainState(), tab: 'Profile' });

    await pressRadio('Passenger');

    expect(await screen.findByRole('tab', { name: 'My Rides' })).toBeOnTheScreen();
  });

  it('warns an online captain that switching takes her offline', async () => {
    await renderApp({ state: buildCaptainState({ online: true }), tab: 'Profile' });

    await pressRadio('Passenger');

    expect(await screen.findByText(/You will go offline/)).toBeOnTheScreen();
    expect(fakeApi.getRequests('patch', '/me')).toEqual([]);
  });

  it('does not offer captain mode before approval', async () => {
    const user = buildUser({ roles: ['passenger', 'captain'] });

    await renderApp({ state: buildCaptainState({ status: 'pending' }, { user }), tab: 'Profile' });

    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Captain' })).not.toBeOnTheScreen();
  });

  it('explains a refused switch', async () => {
    fakeApi.fail('patch', '/me', 'TRIP_ALREADY_ACTIVE');
    await renderApp({ state: buildCaptainState(), tab: 'Profile' });

    await pressRadio('Passenger');

    expect(await screen.findByText('Finish your current trip first.')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function pressNotifications(status: 'undetermined' | 'blocked') {
    const adapters = createFakeAdapters();
    adapters.notifications.setPermission(status);
    await renderApp({ adapters, tab: 'Profile' });
    await pressButton('Turn on');
    return adapters;
  }

  it('asks for the permission', async () => {
    await pressNotifications('undetermined');

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  it('opens the settings when the permission is blocked', async () => {
    const { links } = await pressNotifications('blocked');

    await waitFor(() => expect(links.openSettings).toHaveBeenCalled());
  });
});

describe('deletion', () => {
  it('states the balance and the safety-report policy before deleting', async () => {
    await renderApp({ state: buildCaptainState({ balance: 1450 }), tab: 'Profile' });

    await pressButton('Delete account');

    expect(screen.getByText('Your wallet balance is Rs 1,450')).toBeOnTheScreen();
    expect(screen.getByText(/erased when the report closes/)).toBeOnTheScreen();
    expect(screen.queryByText(/suspension/)).not.toBeOnTheScreen();
    expect(fakeApi.getRequests('delete', '/me')).toEqual([]);
  });

  it('tells a suspended user that the suspension remains', async () => {
    await renderApp({ state: buildState({ user: buildUser({ suspensionReason: 'Abuse' }) }) });

    await pressButton('Delete account');

    expect(screen.getByText(/does not lift your suspension/)).toBeOnTheScreen();
  });

  it('signs out afterwards', async () => {
    const { secureStorage } = await renderApp({ tab: 'Profile' });

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
    expect(await secureStorage.getItem('sessionToken')).toBeNull();
  });

  it('shows a refusal in the dialog', async () => {
    fakeApi.fail('delete', '/me', 'TRIP_ALREADY_ACTIVE');
    await renderApp({ tab: 'Profile' });

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByText('Finish your current trip first.')).toBeOnTheScreen();
  });
});
