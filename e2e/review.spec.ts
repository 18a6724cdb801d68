import type { Page } from '@playwright/test';

import { openTab, pressButton } from './support/controls';
import { expect, test, TEST_LOGINS } from './support/fixtures';
import { createReport } from './support/reports';
import { createTrip, registerPassenger } from './support/rides';
import { NEW_PHONE } from './support/signIn';

async function sendReply(page: Page, fieldName: string | RegExp, body: string) {
  await page.getByRole('textbox', { name: fieldName }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

test('a report is filed, taken, answered, closed and reopened, live on both sides', async ({
  openApp,
  openApi,
}) => {
  await registerPassenger(await openApi(NEW_PHONE));
  const { page: reviewer } = await openApp({ phone: TEST_LOGINS.reviewer });
  const { page: author } = await openApp({ phone: NEW_PHONE });
  await expect(reviewer.getByRole('heading', { name: 'Reports' })).toBeVisible();

  await openTab(author, 'Help');
  await pressButton(author, 'Report a problem');
  await author.getByRole('radio', { name: 'Lost item' }).click();
  await author.getByRole('textbox', { name: 'What happened?' }).fill('I lost a red umbrella.');
  await pressButton(author, 'Send report');
  await pressButton(author, 'View report');
  await expect(author.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeVisible();

  await pressButton(reviewer, 'I lost a red umbrella.');
  await pressButton(reviewer, 'Take report');
  await expect(author.getByRole('progressbar', { name: 'Step 2 of 3' })).toBeVisible();

  await sendReply(reviewer, /^Reply to/, 'Where did you sit?');
  await expect(getVisibleText(author, 'Where did you sit?')).toBeVisible();
  await sendReply(author, 'Write a reply', 'In the back.');
  await expect(getVisibleText(reviewer, 'In the back.')).toBeVisible();

  await reviewer.getByRole('checkbox', { name: 'Close the report with this reply' }).click();
  await sendReply(reviewer, /^Reply to/, 'It is at our office.');
  await expect(getVisibleText(author, 'reply within 7 days to reopen it')).toBeVisible();
  await expect(getVisibleText(reviewer, 'This report is closed.')).toBeVisible();

  await sendReply(author, 'Write a reply', 'That one is not mine.');
  await expect(getVisibleText(reviewer, 'That one is not mine.')).toBeVisible();
  await expect(reviewer.getByRole('button', { name: 'Take report' })).toBeVisible();
  await expect(author.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeVisible();
});

test('an SOS raised offline appears first in the queue once the phone reconnects', async ({
  openApp,
  openApi,
}) => {
  const passengerApi = await registerPassenger(await openApi(NEW_PHONE));
  await createReport(passengerApi, { category: 'safety', description: 'An older safety report.' });
  await createTrip(passengerApi, await openApi(TEST_LOGINS.captain), 'on_trip');
  const reviewer = await openApp({ phone: TEST_LOGINS.reviewer });
  const passenger = await openApp({ phone: NEW_PHONE });
  await expect(reviewer.page.getByText('An older safety report.')).toBeVisible();

  await pressButton(passenger.page, 'SOS');
  await passenger.setDevice({ isConnected: false });
  await pressButton(passenger.page, 'Alert Saheli');
  await expect(passenger.page.getByText('Not sent yet')).toBeVisible();
  await passenger.setDevice({ isConnected: true });

  await expect(passenger.page.getByText('Saheli has your alert')).toBeVisible();
  const firstCard = reviewer.page.getByRole('button', { name: /R-\d+/ }).first();
  await expect(firstCard).toContainText(/SOS from .*Urgent.*near F-8/);
  await pressButton(reviewer.page, 'Call her');
  await expect
    .poll(async () => (await reviewer.getDevice()).links)
    .toEqual([{ type: 'phone', value: NEW_PHONE }]);
});
