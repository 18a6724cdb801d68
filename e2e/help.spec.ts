import { pressButton } from './support/controls';
import { expect, test, TEST_LOGINS } from './support/fixtures';
import { answerReport, createReport } from './support/reports';

test('the helpline and WhatsApp open on a first launch with the server down', async ({
  openApp,
  server,
}) => {
  await server.stop();
  const app = await openApp();

  await pressButton(app.page, 'Call helpline');
  await pressButton(app.page, 'Message us');

  await expect
    .poll(async () => (await app.getDevice()).links)
    .toEqual([
      { type: 'phone', value: expect.stringContaining('+923800000900') },
      { type: 'browser', value: expect.stringMatching(/^https:\/\/wa\.me\/923800000901\?text=/) },
    ]);
});

test('the badge of a reply from support clears once she reads it', async ({ openApp, openApi }) => {
  const report = await createReport(await openApi(TEST_LOGINS.secondCaptain));
  const app = await openApp({ phone: TEST_LOGINS.secondCaptain });
  const { page } = app;
  await page.getByRole('tab', { name: 'Help', exact: true }).click();

  await answerReport(await openApi(TEST_LOGINS.reviewer), report.id, { body: 'We found it.' });

  await expect(page.getByRole('tab', { name: 'Help, 1 unread' })).toBeVisible();
  await app.tapNotification({ kind: 'report_reply', reportId: report.id });
  await expect(page.getByText('We found it.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Help', exact: true })).toBeVisible();
});
