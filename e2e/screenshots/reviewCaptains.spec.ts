import { resubmitApplication } from '../support/application';
import { openTab, pressButton } from '../support/controls';
import { expect, test, TEST_LOGINS } from '../support/fixtures';
import { createTrip } from '../support/rides';

test('pending application', async ({ openApp, openApi, t, capture }) => {
  await resubmitApplication(await openApi(TEST_LOGINS.rejectedCaptain), { cnic: '3520276543217' });
  const app = await openApp({ phone: TEST_LOGINS.reviewer });
  const { page } = app;
  await openTab(page, t('shell.tabs.Captains'));
  await expect(page.getByRole('button', { name: 'Mehwish Ali' })).toBeVisible();
  await capture(app, 'captains-pending');

  await pressButton(page, 'Mehwish Ali');
  await expect(page.getByText(t('reviewCaptains.oddCnic.title'))).toBeVisible();
  await capture(app, 'captains-application');

  await pressButton(page, t('reviewCaptains.enlarge.selfie'));
  await expect(page.getByRole('button', { name: t('common.close') })).toBeInViewport();
  await capture(app, 'captains-photo');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('reviewCaptains.reject.action'));
  await capture(app, 'captains-reject');
  await pressButton(page, t('common.cancel'));

  await page.getByRole('button', { name: t('reviewCaptains.approve.action'), exact: true }).click();
  await capture(app, 'captains-approve');
});

test('flagged captain', async ({ openApp, openApi, t, capture }) => {
  const passenger = await openApi(TEST_LOGINS.passenger);
  const trip = await createTrip(passenger, await openApi(TEST_LOGINS.secondCaptain), 'completed');
  await passenger.post(`/trips/${trip.id}/rating`, { stars: 2 });
  const app = await openApp({ phone: TEST_LOGINS.reviewer });
  const { page } = app;
  const selectQueue = (queue: 'approved' | 'suspended') =>
    page.getByRole('radio', { name: t(`reviewCaptains.queues.${queue}`) }).click();
  await openTab(page, t('shell.tabs.Captains'));

  await selectQueue('suspended');
  await expect(page.getByText(t('reviewCaptains.empty.suspended.title'))).toBeVisible();
  await capture(app, 'captains-empty');

  await selectQueue('approved');
  await expect(page.getByRole('button', { name: 'Hina Raza' })).toBeVisible();
  await capture(app, 'captains-approved');

  await pressButton(page, 'Hina Raza');
  await expect(page.getByText(t('reviewCaptains.flaggedMessage'))).toBeVisible();
  await capture(app, 'captains-flagged');

  await pressButton(page, t('review.suspend.label', { name: 'Hina Raza' }));
  await page.getByRole('textbox').fill('Several passengers reported unsafe driving.');
  await page.getByRole('button', { name: t('review.suspend.action'), exact: true }).click();
  await expect(page.getByRole('textbox')).toBeHidden();
  await page.getByLabel(t('review.reinstate.label', { name: 'Hina Raza' })).hover();
  await capture(app, 'captains-suspended');
});
