import type { Schemas } from '../support/apiClient';
import { expect, test, TEST_LOGINS } from '../support/fixtures';
import { answerReport, createReport } from '../support/reports';
import { createTrip, registerPassenger } from '../support/rides';
import { NEW_PHONE } from '../support/signIn';

test('help and report threads', async ({ openApp, openApi, t, capture }) => {
  const passenger = await registerPassenger(await openApi(NEW_PHONE));
  const reviewer = await openApi(TEST_LOGINS.reviewer);
  const trip = await createTrip(passenger, await openApi(TEST_LOGINS.captain), 'completed');
  await passenger.post(`/trips/${trip.id}/rating`, { stars: 5 });
  const closedReport = await createReport(passenger, {
    category: 'app',
    description: 'The map was blank this morning.',
  });
  await answerReport(reviewer, closedReport.id, {
    body: 'Thank you. It is fixed now.',
    close: true,
  });
  await passenger.post(`/reports/${closedReport.id}/read`);
  const report = await createReport(passenger, { tripId: trip.id });
  await answerReport(reviewer, report.id, {
    body: 'Sana has your wallet. She can bring it to NUST Gate 1 at 2 pm. Does that work for you?',
  });
  const app = await openApp({ phone: NEW_PHONE, canOpenLinks: false });
  const { page } = app;

  await page.getByRole('tab', { name: t('shell.tabs.Help') }).click();
  await expect(page.getByText(report.reference)).toBeVisible();
  await capture(app, 'help');

  await page.getByRole('button', { name: t('help.callHelpline') }).click();
  await expect(page.getByText(t('help.fallback.callFailed'))).toBeVisible();
  await capture(app, 'help-copy-number');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  await page.getByRole('button', { name: t('reports.myReports') }).click();
  await expect(page.getByText(closedReport.reference)).toBeVisible();
  await capture(app, 'reports-list');

  await page.getByRole('button', { name: report.description }).click();
  await expect(page.getByRole('button', { name: 'NUST' })).toBeVisible();
  await capture(app, 'reports-thread');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await page.getByRole('button', { name: closedReport.description }).click();
  await expect(page.getByText(t('reports.thread.reopenHint'))).toBeVisible();
  await capture(app, 'reports-thread-closed');
});

test('report form', async ({ openApp, openApi, t, capture }) => {
  await createTrip(
    await openApi(TEST_LOGINS.passenger),
    await openApi(TEST_LOGINS.secondCaptain),
    'completed',
  );
  const app = await openApp({ phone: TEST_LOGINS.secondCaptain });
  const { page } = app;
  const submitButton = page.getByRole('button', { name: t('reports.form.submit') });

  await page.getByRole('tab', { name: t('shell.tabs.Help') }).click();
  await page.getByRole('button', { name: t('reports.myReports') }).click();
  await expect(page.getByText(t('reports.list.emptyTitle'))).toBeVisible();
  await capture(app, 'reports-empty');

  await page.getByRole('button', { name: t('reports.list.create') }).click();
  await submitButton.click();
  await expect(page.getByText(t('reports.form.categoryRequired'))).toBeVisible();
  await capture(app, 'reports-form-errors');

  await page.getByRole('radio', { name: t('reports.categories.fare') }).click();
  await page.getByRole('button', { name: t('reports.form.noTrip') }).click();
  const tripOption = page.getByRole('radio', { name: 'Ayesha' }).first();
  await tripOption.hover();
  await capture(app, 'reports-trip-picker');

  await tripOption.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page
    .getByRole('textbox', { name: t('reports.form.description') })
    .fill('She paid Rs 100 less than we agreed.');
  await capture(app, 'reports-form');

  await app.setDevice({ isConnected: false });
  await submitButton.click();
  await expect(page.getByText(t('reports.sent.queuedTitle'))).toBeVisible();
  await capture(app, 'reports-queued');

  await app.setDevice({ isConnected: true });
  await expect(page.getByText(t('reports.sent.title'))).toBeVisible();
  await capture(app, 'reports-sent');
});

test('help while signed out', async ({ openApp, t, capture }) => {
  const app = await openApp();

  await app.page.getByRole('button', { name: t('auth.signIn.moreHelp') }).click();
  await app.page.getByRole('button', { name: t('help.questions.fare.question') }).click();

  await capture(app, 'help-signed-out');
});

test('suspended account', async ({ openApp, openApi, t, capture }) => {
  const user = await (await openApi(TEST_LOGINS.passenger)).get<Schemas['User']>('/me');
  const reviewer = await openApi(TEST_LOGINS.reviewer);
  await reviewer.post(`/review/users/${user.id}/suspend`, {
    reason: 'Three captains reported unpaid fares this week.',
  });

  const app = await openApp({ phone: TEST_LOGINS.passenger });

  await expect(app.page.getByText(t('help.suspended.title'))).toBeVisible();
  await capture(app, 'help-suspended');
});
