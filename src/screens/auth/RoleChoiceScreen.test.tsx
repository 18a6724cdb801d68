import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildState, buildUser } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressCheckbox, pressRadio } from '../../../test/userActions';

function renderRoleChoice() {
  return renderApp({
    state: buildState({ user: buildUser({ name: '', roles: [], activeRole: undefined }) }),
  });
}

async function submitAs(role: RegExp, name: string) {
  await pressRadio(role);
  await fillField('Your name', name);
  await pressCheckbox('I confirm that I am a woman');
  await pressButton('Continue');
}

it.each([
  { input: /Passenger/, expected: 'passenger', nextScreenText: 'Where to?' },
  { input: /Captain/, expected: 'captain', nextScreenText: 'Drive with Saheli' },
])('registers her as a $expected', async ({ input, expected, nextScreenText }) => {
  fakeApi.on('patch', '/me', ({ body }) => {
    fakeApi.updateState({ user: buildUser({ ...body, roles: [body.activeRole!] }) });
    return fakeApi.state.user;
  });
  await renderRoleChoice();

  await submitAs(input, ' عائشہ خان ');

  expect(await screen.findByText(nextScreenText)).toBeOnTheScreen();
  expect(fakeApi.getRequests('patch', '/me')[0].body).toEqual({
    activeRole: expected,
    name: 'عائشہ خان',
    genderDeclared: 'female',
  });
});

it('requires a name and the declaration', async () => {
  await renderRoleChoice();

  await pressButton('Continue');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText(/Saheli is only for women/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('patch', '/me')).toEqual([]);
});

it('keeps her answers when saving fails', async () => {
  fakeApi.fail('patch', '/me', 'NETWORK');
  await renderRoleChoice();

  await submitAs(/Captain/, 'Sana');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sana');
});
