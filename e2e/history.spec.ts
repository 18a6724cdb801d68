import type { Schemas } from './support/apiClient';
import { openTab, pressButton } from './support/controls';
import { expect, test, TEST_LOGINS } from './support/fixtures';
import { createTrip, registerPassenger } from './support/rides';
import { NEW_PHONE } from './support/signIn';

test('acceptance check 3: a new passenger sees an empty My Rides with "Book a ride"', async ({
  openApp,
  openApi,
}) => {
  await registerPassenger(await openApi(NEW_PHONE));
  const { page } = await openApp({ phone: NEW_PHONE });

  await openTab(page, 'My Rides');

  await expect(page.getByRole('heading', { name: 'No rides yet' })).toBeVisible();
  await pressButton(page, 'Book a ride');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('acceptance check 11: a report from Trip detail is open in the reviewer queue', async ({
  openApp,
  openApi,
}) => {
  const passengerApi = await registerPassenger(await openApi(NEW_PHONE));
  const trip = await createTrip(passengerApi, await openApi(TEST_LOGINS.captain), 'completed');
  await passengerApi.post(`/trips/${trip.id}/rating`, { stars: 4 });
  const { page } = await openApp({ phone: NEW_PHONE });

  await openTab(page, 'My Rides');
  await pressButton(page, /Completed.*NUST/);
  await pressButton(page, 'Report a problem');
  await page.getByRole('radio', { name: 'Lost item' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('My umbrella is in the car.');
  await pressButton(page, 'Send report');

  const reference = await page.getByText(/^R-\d+$/).innerText();
  const reviewer = await openApp({ phone: TEST_LOGINS.reviewer });
  await expect(reviewer.page.getByRole('radio', { name: /^Open/ })).toBeChecked();
  await expect(reviewer.page.getByText(reference)).toBeVisible();
  const { items } = await passengerApi.get<Schemas['ReportPage']>('/reports');
  expect(items).toMatchObject([{ reference, status: 'open', tripId: trip.id }]);
});
