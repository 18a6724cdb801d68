import { openTab, pressButton } from './support/controls';
import { expect, test, TEST_LOGINS } from './support/fixtures';
import { createTrip } from './support/rides';
import { createBonus, FAILING_AMOUNT, submitTopup } from './support/wallet';

test('acceptance check 10: a failed top-up leaves a failed entry and the same balance', async ({
  openApp,
  openApi,
  t,
}) => {
  const { page } = await openApp({ phone: TEST_LOGINS.captain });
  await openTab(page, 'Wallet');
  await page.getByRole('button', { name: 'Top up', exact: true }).click();

  await submitTopup(page, t, FAILING_AMOUNT);

  await expect(page.getByRole('heading', { name: 'Not enough balance' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /JazzCash top-up.*Rs 513.*Failed/ })).toBeVisible();
  await expect(page.getByText(/^Rs\s1,500$/).last()).toBeVisible();
  const captain = await openApi(TEST_LOGINS.captain);
  expect(await captain.get('/wallet')).toEqual({ balance: 1500 });
});

test('a lowered bonus target pays the captain while she watches', async ({ openApp, openApi }) => {
  await createBonus(await openApi(TEST_LOGINS.reviewer), { title: 'Eid bonus', targetTrips: 3 });
  await createTrip(
    await openApi(TEST_LOGINS.passenger),
    await openApi(TEST_LOGINS.secondCaptain),
    'completed',
  );
  const captain = await openApp({ phone: TEST_LOGINS.secondCaptain });
  await openTab(captain.page, 'Performance');
  await expect(captain.page.getByText('2 more trips to go')).toBeVisible();

  const reviewer = await openApp({ phone: TEST_LOGINS.reviewer });
  await openTab(reviewer.page, 'Bonuses');
  await pressButton(reviewer.page, /Eid bonus/);
  await reviewer.page.getByRole('textbox', { name: 'Trips to complete' }).fill('1');
  await pressButton(reviewer.page, 'Save bonus');

  await expect(captain.page.getByText('Paid to your wallet')).toBeVisible();
  await openTab(captain.page, 'Wallet');
  await expect(captain.page.getByText(/^Rs\s2,450$/).last()).toBeVisible();
});
