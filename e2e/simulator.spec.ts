import type { Page } from '@playwright/test';

import { openTab, pressButton } from './support/controls';
import { expect, test, TEST_LOGINS } from './support/fixtures';
import { getCodeInput, NEW_PHONE, requestCode } from './support/signIn';

test.use({ hasSimulator: true });

/** The duration of the simulator's longest stage. */
const STAGE_DURATION_S = 30;

/** Several simulated users answer. */
function acceptFirstCard(page: Page) {
  return page
    .getByRole('button', { name: /^Accept Rs/ })
    .first()
    .click();
}

test('a new passenger signs in, rides with a simulated captain and rates her', async ({
  openApp,
  server,
  t,
}) => {
  const { page } = await openApp();

  await requestCode(page, t);
  await expect(page.getByRole('status', { name: 'Incoming text' })).toBeVisible();
  await getCodeInput(page, t).fill(await server.getSignInCode(NEW_PHONE));
  await page.getByRole('radio', { name: /Passenger/ }).click();
  await page.getByRole('textbox').fill('Sadia Noor');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');

  await pressButton(page, 'Where to?');
  await page.getByLabel('Search for a place').fill('islamabad airport');
  await page
    .getByRole('button', { name: /International Airport/ })
    .first()
    .click();
  await pressButton(page, /^Book for/);
  await acceptFirstCard(page);

  await expect(page.getByRole('button', { name: 'Share trip' })).toBeVisible();
  await expect
    .poll(
      async () => {
        await server.advanceClock(STAGE_DURATION_S);
        return server.queryDatabase('SELECT count(*) FROM trips WHERE ended_at IS NULL');
      },
      { intervals: [1000] },
    )
    .toBe('0');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await pressButton(page, 'Send rating');

  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
});

test('a captain drives a simulated passenger and is charged commission', async ({ openApp }) => {
  const { page } = await openApp({ phone: TEST_LOGINS.captain });

  await pressButton(page, 'Go online');
  await acceptFirstCard(page);
  await pressButton(page, 'I have arrived');
  await pressButton(page, 'Start trip');
  await pressButton(page, 'Yes, start');
  await pressButton(page, 'Complete trip');
  await pressButton(page, 'I have the cash');
  await pressButton(page, 'Done');
  await openTab(page, 'Wallet');

  await expect(page.getByText('Commission', { exact: true })).toBeVisible();
});
