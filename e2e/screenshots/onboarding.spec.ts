import type { Route } from '@playwright/test';

import { fillProfileStep, fillVehicleStep } from '../support/application';
import { openTab, pressButton } from '../support/controls';
import { expect, test, TEST_LOGINS } from '../support/fixtures';

test('application steps', async ({ openApp, t, capture }) => {
  const app = await openApp({ phone: TEST_LOGINS.passenger, cameraPermission: 'blocked' });
  const { page } = app;
  const pressContinue = () => pressButton(page, t('common.continue'));
  await openTab(page, t('shell.tabs.Profile'));
  await pressButton(page, t('account.driving.apply'));
  await capture(app, 'onboarding-intro');

  await pressButton(page, t('onboarding.intro.start'));
  await capture(app, 'onboarding-profile-empty');
  await pressContinue();
  await expect(page.getByText(t('onboarding.profile.dobInvalid'))).toBeVisible();
  await capture(app, 'onboarding-profile-errors');

  await fillProfileStep(page, t);
  await page.route('**/uploads', (route) => route.abort());
  await pressButton(page, t('onboarding.profile.choosePhoto'));
  await expect(page.getByText(t('onboarding.upload.failed.photo'))).toBeVisible();
  await capture(app, 'onboarding-upload-failed');

  const heldUpload = new Promise<Route>(
    (resolve) => void page.route('**/uploads', resolve, { times: 1 }),
  );
  await pressButton(page, t('common.retry'));
  const route = await heldUpload;
  await capture(app, 'onboarding-uploading');
  await route.continue();
  await page.unrouteAll();
  await expect(page.getByText(t('onboarding.upload.done.photo'))).toBeVisible();
  await capture(app, 'onboarding-profile');

  await pressContinue();
  await pressContinue();
  await expect(page.getByText(t('common.validation.plateInvalid'))).toBeVisible();
  await capture(app, 'onboarding-vehicle-errors');
  await fillVehicleStep(page, t);
  await capture(app, 'onboarding-vehicle');

  await pressContinue();
  await expect(page.getByText(t('onboarding.selfie.deniedTitle'))).toBeVisible();
  await capture(app, 'onboarding-camera-denied');
  await app.setDevice({ cameraPermission: 'granted', isInBackground: true });
  await app.setDevice({ isInBackground: false });
  await expect(page.getByText(t('onboarding.selfie.deniedTitle'))).toBeHidden();
  await capture(app, 'onboarding-selfie-empty');
  await pressButton(page, t('onboarding.selfie.take'));
  await expect(page.getByText(t('onboarding.upload.done.selfie'))).toBeVisible();
  await capture(app, 'onboarding-selfie');

  await pressContinue();
  await capture(app, 'onboarding-summary');
  await pressButton(page, t('onboarding.summary.submit'));
  await expect(page.getByText(t('onboarding.outcomes.pending.title'))).toBeVisible();
  await capture(app, 'onboarding-pending');
});

for (const [status, phone, action] of [
  ['rejected', TEST_LOGINS.rejectedCaptain, 'onboarding.resubmit'],
  ['approved', TEST_LOGINS.captain, 'onboarding.change.vehicle'],
] as const) {
  test(`${status} application`, async ({ openApp, t, capture }) => {
    const app = await openApp({ phone });
    await openTab(app.page, t('shell.tabs.Profile'));
    await pressButton(app.page, t('onboarding.title'));
    const name = t(`onboarding.outcomes.${status}.title`);
    await expect(app.page.getByRole('heading', { name })).toBeVisible();
    await capture(app, `onboarding-${status}`);

    await pressButton(app.page, t(action));
    await capture(app, `onboarding-${status}-edit`);
  });
}
