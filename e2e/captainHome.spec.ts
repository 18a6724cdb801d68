import { expect, test, TEST_LOGINS } from './support/fixtures';

const TOGGLE = { name: 'Receive ride requests' };

test('acceptance check 5: a pending captain finds the toggle disabled', async ({ openApp }) => {
  const { page } = await openApp({ phone: TEST_LOGINS.pendingCaptain });

  await expect(page.getByText('Awaiting approval', { exact: true })).toBeVisible();
  await expect(page.getByRole('switch', TOGGLE)).toBeDisabled();
});

test('acceptance check 6: a captain with Rs 150 is prompted to top up', async ({ openApp }) => {
  const { page } = await openApp({ phone: TEST_LOGINS.lowBalanceCaptain });
  await expect(page.getByText('Wallet balance too low')).toBeVisible();

  await page.getByRole('switch', TOGGLE).click();

  await expect(page.getByText('Top up to go online')).toBeVisible();
});
