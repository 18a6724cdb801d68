import { randomUUID } from 'node:crypto';

import type { Schemas } from './support/apiClient';
import { dragMap, searchDestination } from './support/booking';
import { pressButton } from './support/controls';
import { expect, test, TEST_LOGINS } from './support/fixtures';
import { loseResponses } from './support/network';
import { createRequest, DROPOFF, PICKUP, sendOffer } from './support/rides';

test('acceptance check 4: a 10 km, 20-minute car route costs Rs 460', async ({
  openApp,
  openApi,
}) => {
  const api = await openApi(TEST_LOGINS.passenger);
  await api.post('/me/places', { id: randomUUID(), kind: 'other', label: 'Campus', ...DROPOFF });
  const { page } = await openApp({ phone: TEST_LOGINS.passenger });
  await expect(page.getByText(/^Pickup · .*F-8/)).toBeVisible();

  await pressButton(page, 'Campus');

  await expect(page.getByText('10 km · 20 min')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Car, Rs 460' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Book for Rs 460' })).toBeVisible();
});

test('acceptance check 7: an unanswered offer disappears after 30 seconds', async ({
  openApp,
  openApi,
  server,
}) => {
  const request = await createRequest(await openApi(TEST_LOGINS.passenger));
  const captain = await openApi(TEST_LOGINS.captain);
  const { page } = await openApp({ phone: TEST_LOGINS.passenger });
  await expect(page.getByText('Waiting for offers')).toBeVisible();
  const offer = await sendOffer(captain, request);
  const acceptButton = page.getByRole('button', { name: /^Accept Rs 500/ });
  await expect(acceptButton).toBeVisible();

  await server.advanceClock(30);

  await expect
    .poll(() => server.queryDatabase(`SELECT status FROM offers WHERE id = '${offer.id}'`))
    .toBe('expired');
  await expect(acceptButton).toBeHidden();
  await expect(page.getByText('Waiting for offers')).toBeVisible();
});

test('books from a dragged pickup to a searched place', async ({ openApp, openApi, t }) => {
  const { page } = await openApp({ phone: TEST_LOGINS.passenger });
  await expect(page.getByText(/^Pickup · .*F-8/)).toBeVisible();

  await dragMap(page, 0, 120);
  await expect(page.getByText(/^Pickup · .*F-8 Markaz/)).toBeHidden();
  await searchDestination(page, t, 'faisal mosqe');
  await pressButton(page, /^Faisal Mosque/);
  await pressButton(page, 'Confirm drop-off');
  await pressButton(page, /^Book for/);

  await expect(page.getByText('Finding a captain')).toBeVisible();
  const api = await openApi(TEST_LOGINS.passenger);
  const { request } = await api.get<Schemas['State']>('/me/state');
  expect(request?.pickup.lat).toBeGreaterThan(PICKUP.lat);
  expect(request?.dropoff.address).toContain('Faisal Mosque');
});

test('rebooks an expired request at a higher fare', async ({ openApp, openApi, server }) => {
  await createRequest(await openApi(TEST_LOGINS.passenger));
  const { page } = await openApp({ phone: TEST_LOGINS.passenger });
  await expect(page.getByText('Finding a captain')).toBeVisible();

  await server.advanceClock(180);
  await pressButton(page, 'Book again for Rs 550');

  await expect(page.getByText('your offer Rs 550')).toBeVisible();
});

test('reaches the trip when the accept response is lost', async ({ openApp, openApi, server }) => {
  const request = await createRequest(await openApi(TEST_LOGINS.passenger));
  const captain = await openApi(TEST_LOGINS.captain);
  const { page } = await openApp({ phone: TEST_LOGINS.passenger });
  await loseResponses(page, '**/accept', 1);
  await expect(page.getByText('Waiting for offers')).toBeVisible();
  const offer = await sendOffer(captain, request);

  await pressButton(page, /^Accept Rs 500/);

  await expect(page.getByText(offer.captain.vehicle.plate)).toBeVisible();
  const { trip } = await captain.get<Schemas['State']>('/me/state');
  expect(trip?.requestId).toBe(request.id);
  expect(await server.queryDatabase(`SELECT id FROM trips WHERE status = 'heading'`)).toBe(
    trip?.id,
  );
});
