import { randomUUID } from 'node:crypto';

import type { ApiClient, Schemas } from '../support/apiClient';
import type { DevServer } from '../support/devServer';
import { expect, test, TEST_LOGINS } from '../support/fixtures';
import { answerReport, createReport } from '../support/reports';
import { createTrip } from '../support/rides';

const DRIVEN_PATH = [
  { lat: 33.7112, lng: 73.0403 },
  { lat: 33.6985, lng: 73.0372 },
  { lat: 33.6893, lng: 73.0301 },
  { lat: 33.6768, lng: 73.0262 },
];

/** An active trip with a chat, pings and the passenger's SOS from the last ping. */
async function createSosCase(server: DevServer, passenger: ApiClient, captain: ApiClient) {
  const trip = await createTrip(passenger, captain, 'on_trip');
  const messagesPath = `/trips/${trip.id}/messages`;
  await captain.post(messagesPath, { id: randomUUID(), body: 'I am outside the pharmacy.' });
  await passenger.post(messagesPath, { id: randomUUID(), body: 'This is not the way to NUST.' });
  for (const point of DRIVEN_PATH) {
    await server.advanceClock(5);
    await captain.post('/captain/pings', { ...point, heading: 200, ageMs: 0 });
    await expect
      .poll(() => passenger.get(`/trips/${trip.id}`))
      .toMatchObject({ captainPosition: point });
  }
  return passenger.post<Schemas['Report']>(`/trips/${trip.id}/sos`, DRIVEN_PATH.at(-1));
}

test('report queue', async ({ server, openApp, openApi, t, capture }) => {
  const captain = await openApi(TEST_LOGINS.captain);
  const alert = await createSosCase(server, await openApi(TEST_LOGINS.passenger), captain);
  const description = 'My top-up has been pending since this morning.';
  await createReport(captain, { category: 'wallet', description });
  const taken = await createReport(await openApi(TEST_LOGINS.secondCaptain));
  await answerReport(await openApi(TEST_LOGINS.reviewer), taken.id, { body: 'We are on it.' });
  const app = await openApp({ phone: TEST_LOGINS.reviewer });
  const { page } = app;
  const searchField = page.getByRole('textbox', { name: t('review.queue.search') });

  await expect(page.getByText(alert.reference)).toBeVisible();
  await capture(app, 'review-queue');

  await page.getByRole('radio', { name: t('review.statuses.in_review') }).click();
  await expect(page.getByText(taken.reference)).toBeVisible();
  await capture(app, 'review-queue-in-review');

  await page.getByRole('button', { name: t('review.queue.filter') }).click();
  const categoryOption = page.getByRole('radio', { name: t('reports.categories.account') });
  await categoryOption.hover();
  await capture(app, 'review-queue-filter');
  await categoryOption.click();
  await expect(page.getByText(t('review.empty.category'))).toBeVisible();
  await capture(app, 'review-queue-empty');

  await searchField.fill('0380 0000011');
  await expect(page.getByText(description)).toBeVisible();
  await capture(app, 'review-queue-search');

  await page.route('**/review/reports?*', (route) => route.abort());
  await searchField.fill('R-1');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture(app, 'review-queue-loading');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture(app, 'review-queue-error');

  await app.setDevice({ isConnected: false });
  await searchField.fill('R-2');
  await expect(page.getByText(t('common.offlineMessage'))).toBeVisible();
  await capture(app, 'review-queue-offline');
});

test('case view', async ({ server, openApp, openApi, t, capture }) => {
  const passenger = await openApi(TEST_LOGINS.passenger);
  const fareReport = await createReport(passenger, {
    category: 'fare',
    description: 'The captain asked for Rs 100 more than we agreed.',
  });
  const alert = await createSosCase(server, passenger, await openApi(TEST_LOGINS.captain));
  const app = await openApp({ phone: TEST_LOGINS.reviewer });
  const { page } = app;
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  const openSection = (name: string) => page.getByRole('radio', { name }).click();

  await getButton(alert.reference).click();
  await expect(getButton(t('review.case.openInMaps'))).toBeVisible();
  await capture(app, 'review-case-sos');

  await getButton(t('review.take.action')).click();
  const replyField = page.getByRole('textbox', { name: t('review.answer.label') });
  await replyField.fill('We can see your trip and are calling you now.');
  await page.getByRole('button', { name: t('common.send'), exact: true }).click();
  await passenger.post(`/reports/${alert.id}/replies`, { id: randomUUID(), body: 'Please hurry.' });
  await expect(replyField).toBeEmpty();
  await page.getByText('Please hurry.').hover();
  await capture(app, 'review-case-thread');

  await openSection(t('review.case.sections.trip'));
  await capture(app, 'review-case-trip');
  await getButton(t('review.chat.action')).click();
  await page.getByText('This is not the way to NUST.').hover();
  await capture(app, 'review-case-chat');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await getButton(t('review.endTrip.action')).click();
  await page.getByRole('textbox', { name: t('review.reason.label') }).fill('She asked us to.');
  await capture(app, 'review-case-end-trip');
  await getButton(t('review.endTrip.confirm')).click();
  await expect(page.getByText(t('rides.cancelledBy.reviewer'))).toBeVisible();
  await page.getByText(t('rides.cancelledBy.reviewer')).hover();
  await capture(app, 'review-case-trip-ended');

  await openSection(t('review.case.sections.people'));
  await capture(app, 'review-case-people');
  await getButton(t('review.wallet.action')).click();
  await getButton(t('review.wallet.confirm')).click();
  await expect(page.getByText(t('review.reason.required'))).toBeVisible();
  await capture(app, 'review-case-wallet-errors');
  await page.getByRole('textbox', { name: t('review.wallet.amount') }).fill('50');
  await page.getByRole('textbox', { name: t('review.reason.label') }).fill('Charged twice');
  await getButton(t('review.wallet.confirm')).click();
  await expect(getButton(t('review.wallet.confirm'))).toBeHidden();

  await getButton(t('review.suspend.label', { name: 'Sana Malik' })).click();
  await page
    .getByRole('textbox', { name: t('review.reason.label') })
    .fill('We are checking a trip.');
  await capture(app, 'review-case-suspend');
  await getButton(t('review.suspend.action')).click();
  await getButton(t('review.reinstate.label', { name: 'Sana Malik' })).hover();
  await capture(app, 'review-case-suspended');

  await openSection(t('review.case.sections.audit'));
  await capture(app, 'review-case-audit');

  await app.setDevice({ isConnected: false });
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await getButton(fareReport.reference).click();
  await expect(page.getByText(t('common.offlineMessage'))).toBeVisible();
  await capture(app, 'review-case-offline');

  await app.setDevice({ isConnected: true });
  await expect(getButton(t('review.take.action'))).toBeVisible();
  await capture(app, 'review-case-report');
  await openSection(t('review.case.sections.trip'));
  await capture(app, 'review-case-no-trip');
});
