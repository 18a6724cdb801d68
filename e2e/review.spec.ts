import type { Page } from '@playwright/test';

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

  await author.getByRole('tab', { name: 'Help' }).click();
  await author.getByRole('button', { name: 'Report a problem' }).click();
  await author.getByRole('radio', { name: 'Lost item' }).click();
  await author.getByRole('textbox', { name: 'What happened?' }).fill('I lost a red umbrella.');
  await author.getByRole('button', { name: 'Send report' }).click();
  await author.getByRole('button', { name: 'View report' }).click();
  await expect(author.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeVisible();

  await reviewer.getByRole('button', { name: 'I lost a red umbrella.' }).click();
  await reviewer.getByRole('button', { name: 'Take report' }).click();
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

  await passenger.page.getByRole('button', { name: 'SOS' }).click();
  await passenger.setDevice({ isConnected: false });
  await passenger.page.getByRole('button', { name: 'Alert Saheli' }).click();
  await expect(passenger.page.getByText('Not sent yet')).toBeVisible();
  await passenger.setDevice({ isConnected: true });

  await expect(passenger.page.getByText('Saheli has your alert')).toBeVisible();
  const firstCard = reviewer.page.getByRole('button', { name: /R-\d+/ }).first();
  await expect(firstCard).toContainText(/SOS from .*Urgent.*near F-8/);
  await reviewer.page.getByRole('button', { name: 'Call her' }).click();
  await expect
    .poll(async () => (await reviewer.getDevice()).links)
    .toEqual([{ type: 'phone', value: NEW_PHONE }]);
});
