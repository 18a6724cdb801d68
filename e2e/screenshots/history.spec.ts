import { expect, test, TEST_LOGINS } from '../support/fixtures';
import { createTrip, registerPassenger } from '../support/rides';
import { NEW_PHONE } from '../support/signIn';

test('rides of a passenger', async ({ openApp, openApi, t, capture }) => {
  const passenger = await registerPassenger(await openApi(NEW_PHONE));
  const captain = await openApi(TEST_LOGINS.captain);
  const cancelledTrip = await createTrip(passenger, captain);
  await passenger.post(`/trips/${cancelledTrip.id}/cancel`, { reason: 'changed_plans' });
  const trip = await createTrip(passenger, captain, 'completed');
  await passenger.post(`/trips/${trip.id}/rating`, {
    stars: 4,
    tags: ['felt_safe', 'on_time'],
    comment: 'She waited at the gate for me.',
  });
  const app = await openApp({ phone: NEW_PHONE });
  const { page } = app;

  await page.getByRole('tab', { name: t('shell.tabs.MyRides') }).click();
  await expect(page.getByText(t('rides.noCharge'))).toBeVisible();
  await capture(app, 'rides-list');

  await page.getByRole('button', { name: t('rides.statuses.completed') }).click();
  await expect(page.getByText(t('rides.detail.title'))).toBeVisible();
  await capture(app, 'rides-detail');
  await page.getByText(t('rides.detail.whatsapp')).scrollIntoViewIfNeeded();
  await capture(app, 'rides-detail-end');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await page.getByRole('button', { name: t('rides.noCharge') }).click();
  await expect(page.getByText(t('rides.detail.nothingOwed'))).toBeVisible();
  await capture(app, 'rides-detail-cancelled');
});

test('trips of a captain', async ({ openApp, openApi, t, capture }) => {
  await createTrip(
    await openApi(TEST_LOGINS.passenger),
    await openApi(TEST_LOGINS.secondCaptain),
    'completed',
  );
  const app = await openApp({ phone: TEST_LOGINS.secondCaptain });
  const { page } = app;
  const tripCard = page.getByRole('button', { name: t('rides.statuses.completed') }).first();

  await page.getByRole('tab', { name: t('shell.tabs.Profile') }).click();
  await page.getByRole('button', { name: t('rides.captainTitle') }).click();
  await expect(tripCard).toBeVisible();
  await capture(app, 'rides-captain-list');

  await tripCard.click();
  await page.getByText(t('rides.detail.earnings')).scrollIntoViewIfNeeded();
  await capture(app, 'rides-captain-detail');
});

test('empty ride history', async ({ openApp, openApi, t, capture }) => {
  await registerPassenger(await openApi(NEW_PHONE));
  const app = await openApp({ phone: NEW_PHONE });
  const { page } = app;

  await page.getByRole('tab', { name: t('shell.tabs.MyRides') }).click();
  await expect(page.getByText(t('rides.empty.passenger.title'))).toBeVisible();
  await capture(app, 'rides-empty');
});
