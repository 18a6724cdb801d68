import { openTab, pressButton } from '../support/controls';
import { expect, test, TEST_LOGINS } from '../support/fixtures';

test('passenger profile', async ({ openApp, t, capture }) => {
  const app = await openApp({ phone: TEST_LOGINS.passenger, notificationPermission: 'denied' });
  const { page } = app;
  await openTab(page, t('shell.tabs.Profile'));
  await expect(page.getByText(t('account.notifications.off.label'))).toBeVisible();
  await capture(app, 'account-passenger');

  await pressButton(page, t('account.privacy.title'));
  await capture(app, 'account-privacy');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('account.editName.title'));
  await capture(app, 'account-edit-name');
  await page.getByRole('textbox').fill('Syeda Umm-e-Kulsoom Fatima Bukhari Naqvi');
  await pressButton(page, t('common.back'));
  await expect(page.getByText(t('common.discard.title'))).toBeVisible();
  await capture(app, 'account-discard-changes');
  await pressButton(page, t('common.discard.cancel'));
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('account.driving.apply'))).toBeVisible();
  await app.setDevice({ isConnected: false });
  await capture(app, 'account-offline-long-name');
});

test('captain profile and deletion', async ({ openApp, t, capture }) => {
  const app = await openApp({ phone: TEST_LOGINS.captain });
  await openTab(app.page, t('shell.tabs.Profile'));
  await expect(app.page.getByText(t('account.driving.trips'))).toBeVisible();
  await capture(app, 'account-captain');

  await pressButton(app.page, t('account.delete.action'));
  await expect(app.page.getByText(t('account.delete.erased'))).toBeVisible();
  await capture(app, 'account-delete');
});

test('reviewer profile', async ({ openApp, t, capture }) => {
  const app = await openApp({ phone: TEST_LOGINS.reviewer });
  await openTab(app.page, t('shell.tabs.Profile'));
  await expect(app.page.getByRole('radio', { name: t('account.roles.reviewer') })).toBeChecked();
  await capture(app, 'account-reviewer');

  await pressButton(app.page, t('shell.signOut.action'));
  await expect(app.page.getByText(t('shell.signOut.title'))).toBeVisible();
  await capture(app, 'account-sign-out');
});
