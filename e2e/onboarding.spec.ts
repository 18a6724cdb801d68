import type { Page } from '@playwright/test';

import { fillProfileStep, fillVehicleStep } from './support/application';
import { openTab, pressButton } from './support/controls';
import { expect, test, TEST_LOGINS } from './support/fixtures';
import { NEW_PHONE } from './support/signIn';

const REJECT_REASON = 'The selfie is too dark.';

async function registerAsCaptain(page: Page) {
  await page.getByRole('radio', { name: /^Captain/ }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Farzana Iqbal');
  await page.getByRole('checkbox', { name: 'I confirm that I am a woman' }).click();
  await pressButton(page, 'Continue');
}

async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('a new number applies, is rejected, resubmits, is approved, tops up and goes online', async ({
  openApp,
  t,
}) => {
  test.slow();
  const app = await openApp({ phone: NEW_PHONE });
  const { page } = app;
  const { page: reviewer } = await openApp({ phone: TEST_LOGINS.reviewer });
  await openTab(reviewer, 'Captains');

  await test.step('application, with a restart in the middle', async () => {
    await registerAsCaptain(page);
    await pressButton(page, 'Start application');
    await pressButton(page, 'Choose photo');
    await expect(page.getByText('Photo uploaded')).toBeVisible();
    await fillProfileStep(page, t);
    await pressButton(page, 'Continue');
    await fillVehicleStep(page, t);

    await app.restart();
    await pressButton(page, 'Continue application');
    await expectHeading(page, 'Drive with Saheli');
    await pressButton(page, 'Continue application');
    await pressButton(page, 'Take selfie');
    await pressButton(page, 'Continue');
    await expect(page.getByText('LEB-18-7731')).toBeVisible();
    await pressButton(page, 'Send for review');
    await expectHeading(page, 'Your application is pending');
  });

  await test.step('rejection', async () => {
    await pressButton(reviewer, 'Farzana Iqbal');
    await expect(reviewer.getByText('35202-7654321-8')).toBeVisible();
    await pressButton(reviewer, 'Reject');
    await reviewer.getByRole('textbox').fill(REJECT_REASON);
    await pressButton(reviewer, 'Reject application');
    await expectHeading(page, 'Your application was rejected');
    await expect(page.getByRole('alert').getByText(REJECT_REASON)).toBeVisible();
  });

  await test.step('resubmission', async () => {
    await pressButton(page, 'Fix and resubmit');
    await pressButton(page, 'Change selfie');
    await pressButton(page, 'Take again');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Send for review');
    await expectHeading(page, 'Your application is pending');
  });

  await test.step('approval', async () => {
    await pressButton(reviewer, 'Farzana Iqbal');
    await pressButton(reviewer, 'Approve');
    await pressButton(reviewer, 'Approve captain');
    await pressButton(page, 'Start driving');
  });

  await test.step('top-up', async () => {
    await openTab(page, 'Wallet');
    await pressButton(page, 'Top up');
    await page.getByRole('textbox', { name: 'Amount' }).fill('500');
    await page.getByRole('radio', { name: 'Easypaisa' }).click();
    await pressButton(page, 'Top up Rs 500');
    await expectHeading(page, 'Money added');
    await pressButton(page, 'Done');
  });

  await test.step('going online', async () => {
    await openTab(page, 'Home');
    await page.getByRole('switch', { name: 'Receive ride requests' }).click();
    await expect(page.getByText('You are online')).toBeVisible();
  });
});
