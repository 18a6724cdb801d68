import { expect, test, TEST_LOGINS } from './support/fixtures';
import { getCodeInput, NEW_PHONE, requestCode } from './support/signIn';

test.use({ hasSimulator: true });

const SIMULATED_STAGE_TIMEOUT = { timeout: 90_000 };

test('a new passenger signs in, rides with a simulated captain and rates her', async ({
  openApp,
  server,
  t,
}) => {
  const { page } = await openApp();
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();

  await requestCode(page, t);
  await expect(page.getByRole('status', { name: 'Incoming text' })).toBeVisible();
  await getCodeInput(page, t).fill(await server.getSignInCode(NEW_PHONE));
  await page.getByRole('radio', { name: /Passenger/ }).click();
  await page.getByRole('textbox').fill('Sadia Noor');
  await page.getByRole('checkbox').click();
  await clickButton('Continue');

  await clickButton('Where to?');
  await page.getByLabel('Search for a place').fill('islamabad airport');
  await clickButton(/International Airport/);
  await clickButton(/^Book for/);
  await clickButton(/^Accept Rs/);

  await expect(page.getByRole('heading', { name: /is on her way/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: /has arrived/ })).toBeVisible(
    SIMULATED_STAGE_TIMEOUT,
  );
  await page.getByRole('radio', { name: '5 stars' }).click(SIMULATED_STAGE_TIMEOUT);
  await clickButton('Send rating');

  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
});

test('a captain drives a simulated passenger and is charged commission', async ({ openApp }) => {
  const { page } = await openApp({ phone: TEST_LOGINS.captain });
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();

  await clickButton('Go online');
  await clickButton(/^Accept Rs/);
  await clickButton('I have arrived');
  await clickButton('Start trip');
  await clickButton('Yes, start');
  await clickButton('Complete trip');
  await clickButton('I have the cash');
  await clickButton('Done');
  await page.getByRole('tab', { name: 'Wallet' }).click();

  await expect(page.getByText('Commission', { exact: true })).toBeVisible();
});
