import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildCaptainState, buildConfig } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';
import { buildTopup } from '../../../test/walletFixtures';
import type { WalletTransaction } from '../../api/wallet';

const TOPUPS = '/wallet/topups';
const CNIC = 'Last 6 digits of CNIC';
const WAITING = 'Approve it on your phone';

const getSentTopups = () => fakeApi.getRequests('post', TOPUPS).map(({ body }) => body);
const submitForm = () => pressButton(/^Top up/);

async function renderForm() {
  const adapters = await renderApp({ state: buildCaptainState(), tab: 'Wallet', route: ['Topup'] });
  await screen.findByLabelText('Amount');
  return adapters;
}

async function startTopup() {
  const adapters = await renderForm();
  await fillField(CNIC, '345678');
  await submitForm();
  await screen.findByText(WAITING);
  return adapters;
}

async function announceOutcome(outcome: Partial<WalletTransaction>) {
  fakeApi.on('get', '/wallet/transactions/{id}', buildTopup(outcome));
  await fakeSocket.emit('wallet.updated', {});
}

beforeEach(() => {
  fakeApi.on('post', TOPUPS, buildTopup());
  fakeApi.on('get', '/wallet/transactions/{id}', buildTopup());
  fakeApi.on('get', '/wallet/transactions', { items: [] });
});

it('sends a preset amount to her own number, without CNIC digits for Easypaisa', async () => {
  await renderForm();
  await fillField(CNIC, '345678');
  await pressRadio('Rs 2,000');
  await pressRadio('Easypaisa');

  await submitForm();

  await screen.findByText(WAITING);
  expect(getSentTopups()).toEqual([
    { id: expect.any(String), amount: 2000, provider: 'easypaisa', phone: '+923800000011' },
  ]);
});

it('accepts an amount, number and whole CNIC as people type them', async () => {
  await renderForm();
  await fillField('Amount', 'Rs ۱,۲۵۰');
  await fillField('JazzCash number', '+92 (0) 380-7654321');
  await fillField(CNIC, '61101-1234567-8');

  await submitForm();

  await screen.findByText(WAITING);
  expect(getSentTopups()).toMatchObject([
    { amount: 1250, provider: 'jazzcash', phone: '+923807654321', cnicLast6: '345678' },
  ]);
});

it.each([
  { field: 'Amount', input: '99', expected: 'Top up between Rs 100 and Rs 25,000.' },
  { field: 'Amount', input: '100.50', expected: 'Enter whole rupees, without paisa.' },
  { field: 'JazzCash number', input: '051 2345678', expected: /That is a landline/ },
  { field: CNIC, input: '12345', expected: /Enter the last 6 digits/ },
])('refuses $input in $field', async ({ field, input, expected }) => {
  await renderForm();
  await fillField(CNIC, '345678');
  await fillField(field, input);

  await submitForm();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(getSentTopups()).toEqual([]);
});

it('offers only the configured provider', async () => {
  fakeApi.on('get', '/config', buildConfig({ walletProviders: ['easypaisa'] }));

  await renderForm();

  expect(await screen.findByLabelText('Easypaisa number')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'JazzCash' })).not.toBeOnTheScreen();
});

it('repeats the id after a lost response, so that she is charged once', async () => {
  await renderForm();
  await fillField(CNIC, '345678');
  fakeApi.fail('post', TOPUPS, 'NETWORK');
  await submitForm();
  await screen.findByRole('alert');
  fakeApi.on('post', TOPUPS, buildTopup());

  await submitForm();

  await screen.findByText(WAITING);
  const [firstAttempt, secondAttempt] = getSentTopups();
  expect(secondAttempt).toEqual(firstAttempt);
});

it('shows the success when the provider confirms', async () => {
  const { device } = await startTopup();

  await announceOutcome({ status: 'success' });

  expect(await screen.findByText('Money added')).toBeOnTheScreen();
  expect(device.playHaptic).toHaveBeenCalledWith('success');
});

it('retries a failed top-up with her details and a new id', async () => {
  await startTopup();
  await announceOutcome({ status: 'failed', failure: 'wrong_pin' });
  await screen.findByText('Wrong PIN');

  await pressButton('Try again');
  await screen.findByLabelText('Amount');
  fakeApi.on('get', '/wallet/transactions/{id}', buildTopup());
  await submitForm();

  await screen.findByText(WAITING);
  const [firstAttempt, secondAttempt] = getSentTopups();
  expect(secondAttempt?.cnicLast6).toBe('345678');
  expect(secondAttempt?.id).not.toBe(firstAttempt?.id);
});

it('puts the reference of a failed top-up in her report', async () => {
  await startTopup();
  await announceOutcome({ status: 'failed', failure: 'amount_mismatch' });
  await screen.findByText('Amount does not match');

  await pressButton('Report a problem');

  expect(await screen.findByDisplayValue(/Rs 1,000.*TQ4ZK7M2XW5BHN3RD6FA/)).toBeOnTheScreen();
});

it('never writes the CNIC digits to storage', async () => {
  await startTopup();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain('cnicLast6');
});
