import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { buildCaptainState, buildTimestamp } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { buildTopup } from '../../../test/walletFixtures';
import type { WalletTransaction } from '../../api/wallet';

const LEDGER = '/wallet/transactions';

function renderWallet(items: WalletTransaction[], balance = 1450) {
  fakeApi.on('get', LEDGER, { items });
  return renderApp({ state: buildCaptainState({ balance }), tab: 'Wallet' });
}

it('shows the balance and an empty ledger', async () => {
  await renderWallet([]);

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  expect(screen.getByText(/^Rs\s1,450$/)).toBeOnTheScreen();
  expect(screen.getByText('Keep at least Rs 200 to go online.')).toBeOnTheScreen();
});

it('says how much a negative balance lacks', async () => {
  await renderWallet([], -30);

  expect(await screen.findByText('You need Rs 230 more to go online.')).toBeOnTheScreen();
});

it('shows each settled row with its sign', async () => {
  const settled = { status: 'success', createdAt: buildTimestamp() } as const;
  await renderWallet([
    { ...settled, id: '1', type: 'commission', amount: -50, tripId: '3f2a9c1b-0000' },
    { ...settled, id: '2', type: 'bonus', amount: 500, note: 'Eid bonus' },
    buildTopup(settled),
  ]);

  expect(await screen.findByText('-50')).toBeOnTheScreen();
  expect(screen.getByText(/^Trip T-3F2A9C1B/)).toBeOnTheScreen();
  expect(screen.getByText(/^Eid bonus/)).toBeOnTheScreen();
  expect(screen.getByText('+1,000')).toBeOnTheScreen();
});

it('groups the rows by Karachi day', async () => {
  await renderWallet([
    buildTopup({ id: '1', createdAt: '2020-03-02T19:00:00Z' }),
    buildTopup({ id: '2', createdAt: '2020-03-02T18:59:00Z' }),
    buildTopup({ id: '3', createdAt: '2020-03-02T05:00:00Z' }),
  ]);

  const headings = await screen.findAllByRole('heading', { name: /March 2020/ });

  expect(headings).toHaveLength(2);
  expect(headings[0]).toHaveTextContent('3 March 2020');
});

it('shows the cause of a failed top-up and no credit', async () => {
  await renderWallet([buildTopup({ status: 'failed', failure: 'insufficient_funds' })]);

  expect(await screen.findByText('Rs 1,000 · Not enough balance')).toBeOnTheScreen();
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.queryByText('+1,000')).not.toBeOnTheScreen();
});

it('updates the row and the balance when the server announces a change', async () => {
  await renderWallet([buildTopup()]);
  await screen.findByText('Pending');
  fakeApi.on('get', LEDGER, { items: [buildTopup({ status: 'success' })] });
  fakeApi.updateState(buildCaptainState({ balance: 2450 }));

  await fakeSocket.emit('wallet.updated', {});

  expect(await screen.findByText('+1,000')).toBeOnTheScreen();
  expect(await screen.findByText(/^Rs\s2,450$/)).toBeOnTheScreen();
});

it('keeps the balance when the ledger fails, and retries', async () => {
  fakeApi.fail('get', LEDGER, 'INTERNAL');
  await renderApp({ state: buildCaptainState({ balance: 1450 }), tab: 'Wallet' });
  await screen.findByText('We could not load this');
  expect(screen.getByText(/^Rs\s1,450$/)).toBeOnTheScreen();
  fakeApi.on('get', LEDGER, { items: [buildTopup()] });

  await pressButton('Try again');

  expect(await screen.findByText('JazzCash top-up')).toBeOnTheScreen();
});

it('offers the application in place of a top-up until she has applied', async () => {
  fakeApi.on('get', LEDGER, { items: [] });
  await renderApp({ state: buildCaptainState({}, { captain: undefined }), tab: 'Wallet' });

  expect(await screen.findByText('Apply first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Top up' })).not.toBeOnTheScreen();
});
