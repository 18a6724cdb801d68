import { expect, test, TEST_LOGINS } from './support/fixtures';
import { createTrip, shareTrip } from './support/rides';

test('the share page follows a trip through a network loss until its link is revoked', async ({
  page,
  openApi,
}) => {
  const passenger = await openApi(TEST_LOGINS.passenger);
  const captain = await openApi(TEST_LOGINS.captain);
  const trip = await createTrip(passenger, captain, 'arrived');
  await page.goto(await shareTrip(passenger, trip));
  await expect(page.getByRole('heading', { name: 'The captain has arrived' })).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText('This page cannot update');
  await expect(page.getByText(trip.captain.vehicle.plate)).toBeVisible();

  await captain.post(`/trips/${trip.id}/stage`, { status: 'on_trip' });
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Trip in progress' })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  await passenger.delete(`/trips/${trip.id}/share`);
  await expect(page.getByRole('heading', { name: 'This link is not active' })).toBeVisible();
  await expect(page.getByText(trip.captain.vehicle.plate)).toBeHidden();
});
