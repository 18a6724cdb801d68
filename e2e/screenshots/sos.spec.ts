import { expect, test, TEST_LOGINS } from '../support/fixtures';
import { createTrip } from '../support/rides';

test('SOS sheet', async ({ openApp, openApi, t, capture }) => {
  await createTrip(
    await openApi(TEST_LOGINS.passenger),
    await openApi(TEST_LOGINS.captain),
    'on_trip',
  );
  const app = await openApp({ phone: TEST_LOGINS.passenger });
  const { page } = app;
  const alertButton = page.getByRole('button', { name: t('sos.alert.send') });

  await page.getByRole('button', { name: t('sos.button') }).click();
  await alertButton.hover();
  await capture(app, 'sos');

  await app.setDevice({ isConnected: false, locationPermission: 'denied' });
  await alertButton.click();
  await expect(page.getByText(t('sos.position.denied'))).toBeVisible();
  await page.getByText(t('sos.alert.offlineMessage')).hover();
  await capture(app, 'sos-offline-without-location');

  await app.setDevice({ isConnected: true, locationPermission: 'granted' });
  await expect(page.getByText(t('sos.position.denied'))).toBeHidden();
  await page.getByText(t('sos.alert.sentTitle')).hover();
  await capture(app, 'sos-sent');
});
