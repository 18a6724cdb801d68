import { screen } from '@testing-library/react-native';

import { acceptUserUpdates, buildApplication } from '../../../test/applicationFixtures';
import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildCaptainState, buildUser } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import type { Schemas } from '../../api/types';

async function openApplication(overrides: Partial<Schemas['Application']>) {
  const application = buildApplication(overrides);
  const user = buildUser({ roles: ['passenger', 'captain'] });
  fakeApi.on('get', '/captain/application', application);
  fakeApi.on('put', '/captain/application', buildApplication());
  const state = buildCaptainState({ status: application.status }, { user });
  await renderApp({ state, route: ['Onboarding'] });
}

it('shows a decision as soon as it is made', async () => {
  await openApplication({ status: 'pending' });
  await screen.findByText('Your application is pending');
  const rejected = buildApplication({ status: 'rejected', rejectReason: 'The selfie is dark.' });
  fakeApi.on('get', '/captain/application', rejected);

  await fakeSocket.emit('account.updated', {});

  expect(await screen.findByText('The selfie is dark.')).toBeOnTheScreen();
});

it('resubmits a rejected application with her data filled in', async () => {
  await openApplication({ status: 'rejected' });

  await pressButton('Fix and resubmit');
  await pressButton('Send for review');

  const { name, cnic, dob, vehicle } = buildApplication();
  expect(fakeApi.getRequests('put', '/captain/application').map(({ body }) => body)).toEqual([
    { name, cnic, dob, vehicle, photoId: 'stored-photo', selfieId: 'stored-selfie' },
  ]);
});

it('warns an approved captain that a new vehicle needs a new review', async () => {
  await openApplication({ status: 'approved' });

  await pressButton('Change vehicle');
  await fillField('Number plate', 'xyz100');
  await pressButton('Continue');

  expect(await screen.findByText(/Changes need a new review/)).toBeOnTheScreen();
  expect(screen.getByText('XYZ-100')).toBeOnTheScreen();
});

it.each([
  { input: 'Blue', expected: 1 },
  { input: 'White', expected: 0 },
])('shows $expected unsent-changes notice after the colour $input', async ({ input, expected }) => {
  await openApplication({ status: 'approved' });
  await pressButton('Change vehicle');
  await fillField('Colour', input);

  await pressButton('Back');

  await screen.findByText('You are approved');
  expect(screen.queryAllByText(/changes that are not sent yet/)).toHaveLength(expected);
});

it('switches an approved passenger to captain mode', async () => {
  acceptUserUpdates();
  await openApplication({ status: 'approved' });

  await pressButton('Start driving');

  expect(await screen.findByRole('tab', { name: 'Wallet' })).toBeOnTheScreen();
});
