import { fireEvent, screen } from '@testing-library/react-native';

import { skipTime } from '../../../test/clock';
import { fakeApi } from '../../../test/fakeApi';
import { buildState, buildUser } from '../../../test/fixtures';
import { renderApp, restartApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';
import { clearCodeEntry } from '../../store/signInStore';

const CODE_LABEL = '6-digit code';
const PHONE = '+923001234567';

beforeEach(() => {
  clearCodeEntry();
  const user = buildUser({ name: '', roles: [], activeRole: undefined });
  fakeApi.state = buildState({ user });
  fakeApi.on('post', '/auth/codes', { phone: PHONE, resendAfterS: 60, expiresInS: 600 });
  fakeApi.on('post', '/auth/sessions', { token: 'token', user });
});

async function openCodeEntry() {
  const adapters = await renderApp({ state: null });
  await fillField('Mobile number', PHONE);
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Enter your code' });
  return adapters;
}

function getCodeInput() {
  return screen.getByLabelText(CODE_LABEL);
}

async function enterLockingCode() {
  fakeApi.fail('post', '/auth/sessions', 'CODE_LOCKED', { retryAfterS: 600 });
  await fillField(CODE_LABEL, '000000');
  await screen.findByText('Code entry is locked for 10 minutes.');
}

it.each(['123456', '۱۲۳ ۴۵۶', 'Valid for 10 minutes. Your Saheli code is 123456.'])(
  'signs in with the input "%s"',
  async (input) => {
    await openCodeEntry();

    // `fillField` would blur the input, which the sign-in has unmounted by then.
    fireEvent.changeText(getCodeInput(), input);

    expect(await screen.findByRole('heading', { name: 'Welcome to Saheli' })).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/auth/sessions')[0].body).toEqual({
      phone: PHONE,
      code: '123456',
    });
  },
);

it('does not spend an attempt on an incomplete code', async () => {
  await openCodeEntry();

  await fillField(CODE_LABEL, '123');
  await pressButton('Confirm');

  expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/auth/sessions')).toEqual([]);
});

it('clears a wrong code and counts the remaining attempts', async () => {
  fakeApi.fail('post', '/auth/sessions', 'CODE_INCORRECT', { remainingAttempts: 2 });
  await openCodeEntry();

  await fillField(CODE_LABEL, '000000');

  expect(await screen.findByText(/That code is not right.*2/)).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('');
});

it('keeps the code after a network failure', async () => {
  fakeApi.fail('post', '/auth/sessions', 'NETWORK');
  await openCodeEntry();

  await fillField(CODE_LABEL, '123456');

  await screen.findByRole('alert');
  expect(getCodeInput()).toHaveDisplayValue('123456');
});

it('ignores a seventh digit', async () => {
  fakeApi.fail('post', '/auth/sessions', 'NETWORK');
  await openCodeEntry();
  await fillField(CODE_LABEL, '123456');
  await screen.findByRole('alert');

  await fillField(CODE_LABEL, '1234567');

  expect(fakeApi.getRequests('post', '/auth/sessions')).toHaveLength(1);
});

it('unlocks entry when the lock ends', async () => {
  await openCodeEntry();
  await enterLockingCode();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  await skipTime(600_000);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('keeps the lock after a restart', async () => {
  const adapters = await openCodeEntry();
  await enterLockingCode();

  await restartApp(adapters);

  expect(await screen.findByText('Code entry is locked for 10 minutes.')).toBeOnTheScreen();
});

it('starts at sign-in after a restart once the code has expired', async () => {
  const adapters = await openCodeEntry();
  await skipTime(600_000);

  await restartApp(adapters);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('forgets the entry when she changes the number', async () => {
  const adapters = await openCodeEntry();

  await pressButton('Change number');
  await restartApp(adapters);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('offers a new code through either channel after 60 seconds', async () => {
  await openCodeEntry();
  expect(screen.queryByRole('button', { name: /Send again/ })).not.toBeOnTheScreen();

  await skipTime(60_000);
  await pressButton('Send again by WhatsApp');

  expect(await screen.findByText(/by WhatsApp to 0300 1234567/)).toBeOnTheScreen();
});

it('reports a failed send with the time until a retry', async () => {
  fakeApi.fail('post', '/auth/codes', 'CODE_SEND_FAILED', { retryAfterS: 60 });

  await openCodeEntry();

  expect(screen.getByText('We could not send your code')).toBeOnTheScreen();
  expect(screen.getByText(/You can ask for a new code in/)).toBeOnTheScreen();
});
