import { SESSION_TOKEN_KEY } from '../dev/testLogins';
import { expect, TEST_LOGINS } from './support/fixtures';
import { createRequest, sendOffer } from './support/rides';
import { getCodeInput, requestCode } from './support/signIn';
import { test } from './support/trips';

const HOUR_MS = 3_600_000;

for (const offsetHours of [2, -2]) {
  test(`an offer can be accepted when the phone clock is off by ${offsetHours} hours`, async ({
    openApi,
    openApp,
    server,
  }) => {
    const request = await createRequest(await openApi(TEST_LOGINS.passenger));
    const { page } = await openApp({
      phone: TEST_LOGINS.passenger,
      clockOffsetMs: offsetHours * HOUR_MS,
      isMapAvailable: false,
    });
    await expect(page.getByText('Waiting for offers')).toBeVisible();
    const offer = await sendOffer(await openApi(TEST_LOGINS.captain), request);

    await expect(page.getByRole('timer', { name: /^[1-3]?\d seconds left/ })).toBeVisible();
    await page.getByRole('button', { name: /^Accept Rs 500/ }).click();

    await expect(page.getByRole('button', { name: 'Call support' })).toBeVisible();
    const status = await server.queryDatabase(`SELECT status FROM offers WHERE id = '${offer.id}'`);
    expect(status).toBe('accepted');
  });
}

test('a trip continues with corrupt storage, no GPS fix and no map', async ({
  openTrip,
  press,
  server,
}) => {
  const { trip, passenger, captain } = await openTrip({ isMapAvailable: false });
  for (const app of [passenger, captain]) {
    await app.setDevice({ gps: 'noSignal' });
    await app.page.addInitScript(() => {
      for (const key of ['serverState', 'followedTrip', 'outbox']) {
        window.sessionStorage.setItem(key, '{"state":');
      }
    });
    await app.restart();
  }

  await press(captain, 'trip.captain.arrive');

  await expect(passenger.page.getByRole('heading', { name: /has arrived$/ })).toBeVisible();
  await expect(passenger.page.getByText(trip.captain.vehicle.plate)).toBeVisible();
  for (const { page } of [passenger, captain]) {
    await expect(page.getByText(String(trip.code), { exact: true })).toBeVisible();
  }
  const status = await server.queryDatabase(`SELECT status FROM trips WHERE id = '${trip.id}'`);
  expect(status).toBe('arrived');
});

test('a passenger whose secure storage throws returns to her trip after signing in', async ({
  openTrip,
  server,
  t,
}) => {
  const { trip, passenger, captain } = await openTrip({ isMapAvailable: false });
  await passenger.page.addInitScript((failingKey) => {
    const readItem = Storage.prototype.getItem;
    Storage.prototype.getItem = function (key) {
      if (key === failingKey) {
        throw new Error('keystore is unavailable');
      }
      return readItem.call(this, key);
    };
  }, SESSION_TOKEN_KEY);
  await passenger.restart();

  await requestCode(passenger.page, t, TEST_LOGINS.passenger);
  const codeInput = getCodeInput(passenger.page, t);
  await expect(codeInput).toBeFocused();
  await codeInput.fill(await server.getSignInCode(TEST_LOGINS.passenger));

  for (const { page } of [passenger, captain]) {
    await expect(page.getByText(String(trip.code), { exact: true })).toBeVisible();
  }
  const status = await server.queryDatabase(`SELECT status FROM trips WHERE id = '${trip.id}'`);
  expect(status).toBe('heading');
});
