import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { openTab } from '../support/controls';
import { expect, test, TEST_LOGINS } from '../support/fixtures';
import { createTrip } from '../support/rides';
import { createBonus, FAILING_AMOUNT, submitTopup } from '../support/wallet';

const pressLastButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).last().click();
const waitForText = (page: Page, text: string) => expect(page.getByText(text).last()).toBeVisible();

test('top-up', async ({ openApp, t, capture }) => {
  const app = await openApp({ phone: TEST_LOGINS.lowBalanceCaptain });
  const { page } = app;
  await openTab(page, t('shell.tabs.Wallet'));
  await waitForText(page, '+150');
  await capture(app, 'wallet-low-balance');

  await pressLastButton(page, t('wallet.topUp'));
  await waitForText(page, t('wallet.topup.cnicHint'));
  await capture(app, 'topup-form');
  await page.getByRole('textbox', { name: t('wallet.topup.amount') }).fill('50');
  await pressLastButton(page, 'Rs 50');
  await waitForText(page, t('wallet.topup.cnicInvalid'));
  await capture(app, 'topup-form-errors');

  await submitTopup(page, t, FAILING_AMOUNT);
  await waitForText(page, t('wallet.receipt.leave'));
  await capture(app, 'topup-waiting');
  await waitForText(page, t('wallet.receipt.report'));
  await capture(app, 'topup-failed');

  await pressLastButton(page, t('common.retry'));
  await app.setDevice({ isConnected: false });
  await waitForText(page, t('wallet.topup.offline'));
  await capture(app, 'topup-offline');
  await app.setDevice({ isConnected: true });
  await submitTopup(page, t, 1000);
  await waitForText(page, 'Rs 1,150');
  await capture(app, 'topup-success');
});

test('ledger and performance', async ({ openApp, openApi, server, t, capture }) => {
  const captain = await openApi(TEST_LOGINS.captain);
  const passenger = await openApi(TEST_LOGINS.passenger);
  const reviewer = await openApi(TEST_LOGINS.reviewer);
  await server.queryDatabase('DELETE FROM bonuses');
  await createBonus(reviewer);
  await createBonus(reviewer, { title: 'Welcome bonus', targetTrips: 8, reward: 500 });
  for (const daysAgo of [5, 4, 4, 3, 2, 2, 1, 0]) {
    const trip = await createTrip(passenger, captain, 'completed');
    await passenger.post(`/trips/${trip.id}/rating`, { stars: daysAgo === 3 ? 4 : 5 });
    const instant = `now() - interval '${daysAgo} days'`;
    await server.queryDatabase(`
      UPDATE trips SET ended_at = ${instant}, created_at = ${instant} WHERE id = '${trip.id}';
      UPDATE wallet_transactions SET created_at = ${instant} WHERE trip_id = '${trip.id}'`);
  }
  const app = await openApp({ phone: TEST_LOGINS.captain });
  const { page } = app;

  await openTab(page, t('shell.tabs.Wallet'));
  await captain.post('/wallet/topups', {
    id: randomUUID(),
    amount: FAILING_AMOUNT,
    provider: 'easypaisa',
    phone: TEST_LOGINS.captain,
  });
  await waitForText(page, t('wallet.statuses.failed'));
  await capture(app, 'wallet');

  await openTab(page, t('shell.tabs.Performance'));
  await waitForText(page, '8/10');
  await capture(app, 'performance');
  await page.getByText(t('performance.figures.completion.explanation')).scrollIntoViewIfNeeded();
  await capture(app, 'performance-explanations');
});

test('empty ledger and performance', async ({ openApp, server, t, capture }) => {
  await server.queryDatabase(
    'DELETE FROM wallet_transactions; DELETE FROM wallets; DELETE FROM bonuses',
  );
  const app = await openApp({ phone: TEST_LOGINS.secondCaptain });
  const { page } = app;
  await openTab(page, t('shell.tabs.Wallet'));
  await waitForText(page, t('wallet.empty.title'));
  await capture(app, 'wallet-empty');

  await openTab(page, t('shell.tabs.Performance'));
  await waitForText(page, t('performance.noTrips'));
  await capture(app, 'performance-empty');
});

test('bonus rules', async ({ openApp, openApi, server, t, capture }) => {
  await server.queryDatabase('DELETE FROM bonuses');
  const app = await openApp({ phone: TEST_LOGINS.reviewer });
  const { page } = app;
  await openTab(page, t('shell.tabs.Bonuses'));
  await waitForText(page, t('bonuses.empty.title'));
  await capture(app, 'bonuses-empty');

  await pressLastButton(page, t('bonuses.create'));
  await pressLastButton(page, t('bonuses.form.save'));
  await waitForText(page, t('bonuses.form.titleBlank'));
  await capture(app, 'bonus-form-errors');
  await pressLastButton(page, t('common.back'));

  const reviewer = await openApi(TEST_LOGINS.reviewer);
  await createBonus(reviewer, {
    title: 'Eid ul-Fitr evening rides in Islamabad and Rawalpindi',
    periodStart: '2026-03-19T19:00:00Z',
    periodEnd: '2026-03-23T19:00:00Z',
  });
  await createBonus(reviewer, { targetTrips: 30 });
  await waitForText(page, 'Weekly bonus');
  await capture(app, 'bonuses');

  await pressLastButton(page, 'Weekly bonus');
  await page.getByText(t('bonuses.form.lastDay')).scrollIntoViewIfNeeded();
  await capture(app, 'bonus-form');
});
