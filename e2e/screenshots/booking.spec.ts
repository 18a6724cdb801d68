import type { Route } from '@playwright/test';

import { randomUUID } from 'node:crypto';

import type { ApiClient } from '../support/apiClient';
import { searchDestination } from '../support/booking';
import { expect, test, TEST_LOGINS } from '../support/fixtures';
import { createRequest, DROPOFF, sendOffer } from '../support/rides';

const phone = TEST_LOGINS.passenger;

function saveCampus(api: ApiClient) {
  return api.post('/me/places', { id: randomUUID(), kind: 'work', label: 'Campus', ...DROPOFF });
}

test('search and map pin', async ({ openApp, capture, t }) => {
  const app = await openApp({ phone });
  const { page } = app;
  const searchField = page.getByRole('textbox', { name: t('places.search.label') });
  await expect(page.getByText(/F-8|ایف/).first()).toBeVisible();

  await searchDestination(page, t, 'qqqqzz');
  await expect(page.getByText(t('places.search.noResultsTitle'))).toBeVisible();
  await capture(app, 'booking-search-no-results');

  await searchField.fill('centaurus');
  const result = page.getByRole('button', { name: /Centaurus|سینٹورس/ }).first();
  await result.click();
  const confirmButton = page.getByRole('button', { name: t('places.pin.confirm.dropoff') });
  await expect(confirmButton).toBeVisible();
  await capture(app, 'booking-map-pin');

  await confirmButton.click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await page.getByRole('button', { name: t('common.back') }).click();
  await capture(app, 'booking-home');

  await page.getByRole('button', { name: t('places.titles.dropoff') }).click();
  await expect(page.getByText(t('places.recent.clear'))).toBeVisible();
  await capture(app, 'booking-search');

  await searchField.fill('hospital');
  await expect(page.getByRole('button', { name: /Hospital|ہسپتال/ }).first()).toBeVisible();
  await capture(app, 'booking-search-results');
});

test('home without location, network or map', async ({ openApp, capture, t }) => {
  const app = await openApp({ phone, locationPermission: 'blocked' });
  await expect(app.page.getByText(t('booking.locationProblems.denied'))).toBeVisible();
  await capture(app, 'booking-home-location-denied');

  await app.setDevice({ locationPermission: 'granted', isConnected: false, isMapAvailable: false });
  await expect(app.page.getByText(t('map.loadFailed'))).toBeVisible();
  await capture(app, 'booking-home-offline');
});

test('fare preview', async ({ openApp, openApi, capture, t }) => {
  await saveCampus(await openApi(phone));
  const app = await openApp({ phone });
  const { page } = app;
  await expect(page.getByText(/F-8|ایف/).first()).toBeVisible();

  const heldRoute = new Promise<Route>((resolve) => {
    void page.route(/\/routes$/, resolve, { times: 1 });
  });
  await page.getByRole('button', { name: 'Campus' }).click();
  const route = await heldRoute;
  await capture(app, 'booking-fare-loading');

  await route.continue();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await capture(app, 'booking-fare');

  await page.getByRole('button', { name: t('booking.fare.edit', { amount: 'Rs 460' }) }).click();
  await page.getByRole('textbox').fill('900');
  await page.getByRole('button', { name: t('common.done') }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await capture(app, 'booking-fare-typed');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('booking.note.add') }).click();
  await capture(app, 'booking-pickup-note');

  await page.getByRole('button', { name: t('common.close') }).click();
  await app.setDevice({ isConnected: false });
  await capture(app, 'booking-fare-offline');

  await app.setDevice({ isConnected: true });
  await page.getByRole('button', { name: `${t('common.dropoff')}:` }).click();
  await page.getByRole('button', { name: t('places.search.chooseOnMap') }).click();
  await page.getByRole('button', { name: t('places.pin.confirm.dropoff') }).click();
  await expect(page.getByText(t('errors.codes.ROUTE_TOO_SHORT'))).toBeVisible();
  await capture(app, 'booking-fare-refused');
});

test('saved places', async ({ openApp, capture, t }) => {
  const app = await openApp({ phone });
  const { page } = app;

  await page.getByRole('tab', { name: t('shell.tabs.Profile') }).click();
  await page.getByRole('button', { name: t('account.savedPlaces.title') }).click();
  await expect(page.getByText(t('places.saved.emptyTitle'))).toBeVisible();
  await capture(app, 'booking-saved-places-empty');

  await page.getByRole('button', { name: t('places.saved.addKind.other') }).click();
  await page.getByRole('button', { name: t('places.search.chooseOnMap') }).click();
  await page.getByRole('button', { name: t('places.pin.confirm.place') }).click();
  await expect(page.getByText(t('places.saved.addressHint'))).toBeVisible();
  await page.getByRole('textbox').first().fill(t('places.saved.namePlaceholder'));
  await capture(app, 'booking-saved-place-form');

  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await page
    .getByRole('button', { name: t('places.saved.namePlaceholder') })
    .click({ trial: true });
  await capture(app, 'booking-saved-places');
});

test('offers', async ({ openApp, openApi, server, capture, t }) => {
  const request = await createRequest(await openApi(phone));
  const app = await openApp({ phone });
  const { page } = app;
  await expect(page.getByText(t('booking.offers.waitingCardTitle'))).toBeVisible();
  await capture(app, 'booking-offers-waiting');

  await sendOffer(await openApi(TEST_LOGINS.captain), request);
  await sendOffer(await openApi(TEST_LOGINS.secondCaptain), request, 560);
  await expect(page.getByText(t('booking.offers.title', { count: 2 }))).toBeVisible();
  await capture(app, 'booking-offers');

  await page.getByRole('button', { name: t('booking.offers.cancel') }).click();
  await capture(app, 'booking-offers-cancel');

  await page.getByRole('button', { name: t('booking.offers.keepWaiting') }).click();
  await server.advanceClock(180);
  await expect(page.getByText(t('booking.expired.title'))).toBeVisible();
  await capture(app, 'booking-request-expired');
});
