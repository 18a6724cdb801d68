import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { buildConfig } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';
import { clearCodeEntry } from '../../store/signInStore';

beforeEach(() => {
  clearCodeEntry();
  fakeApi.on('post', '/auth/codes', ({ body }) => ({
    phone: body.phone,
    resendAfterS: 60,
    expiresInS: 600,
  }));
});

async function submitPhone(phone: string) {
  await fillField('Mobile number', phone);
  await pressButton('Send code');
}

it('sends a code to a full number that is pasted beside the prefix', async () => {
  await renderApp({ state: null });

  await submitPhone('+92 (0) 300-1234567');

  expect(await screen.findByText('We sent 6 digits by SMS to 0300 1234567.')).toBeOnTheScreen();
});

it('sends the code through the chosen channel', async () => {
  await renderApp({ state: null });

  await pressRadio('WhatsApp');
  await submitPhone('03001234567');

  expect(await screen.findByText(/by WhatsApp to/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/auth/codes')[0].body.channel).toBe('whatsapp');
});

it('uses the only channel that the server has configured', async () => {
  fakeApi.on('get', '/config', buildConfig({ channels: ['whatsapp'] }));
  await renderApp({ state: null });

  await submitPhone('03001234567');

  expect(await screen.findByText(/by WhatsApp to/)).toBeOnTheScreen();
});

it('explains a landline without asking the server', async () => {
  await renderApp({ state: null });

  await submitPhone('051 2345678');

  expect(await screen.findByText(/That is a landline/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/auth/codes')).toEqual([]);
});

it('keeps the number when the code limit is reached', async () => {
  fakeApi.fail('post', '/auth/codes', 'CODE_LIMIT_REACHED', { retryAfterS: 1800 });
  await renderApp({ state: null });

  await submitPhone('03001234567');

  expect(await screen.findByText(/too many codes. Try again in 30 minutes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('03001234567');
});

it('opens code entry for a number whose code was sent moments ago', async () => {
  fakeApi.fail('post', '/auth/codes', 'CODE_RESEND_TOO_SOON', { retryAfterS: 40 });
  await renderApp({ state: null });

  await submitPhone('03001234567');

  expect(await screen.findByText('We sent 6 digits by SMS to 0300 1234567.')).toBeOnTheScreen();
});

it('stores the language before the layout direction reloads the app', async () => {
  const adapters = createFakeAdapters();
  await renderApp({ state: null, adapters });
  const onReload = jest.fn();
  jest.mocked(adapters.device.setLayoutDirection).mockImplementation(async (direction) => {
    onReload(direction, await AsyncStorage.getItem('settings'));
  });

  await pressButton('Switch to Urdu');

  await waitFor(() =>
    expect(onReload).toHaveBeenCalledWith('rtl', expect.stringContaining('"language":"ur"')),
  );
  expect(screen.getByRole('button', { name: 'کوڈ بھیجیں' })).toBeOnTheScreen();
});

it('applies the direction of the stored language at launch', async () => {
  await AsyncStorage.setItem('settings', JSON.stringify({ state: { language: 'ur' }, version: 0 }));

  const { device } = await renderApp({ state: null });

  expect(jest.mocked(device.setLayoutDirection).mock.calls).toEqual([['rtl']]);
});
