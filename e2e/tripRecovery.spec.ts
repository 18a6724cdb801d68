import { pressButton } from './support/controls';
import type { DevServer } from './support/devServer';
import { expect } from './support/fixtures';
import { loseResponses } from './support/network';
import type { PreviewApp } from './support/previewApp';
import { proxySocket, test } from './support/trips';

/** These tests are about state, and drawing two maps would double their duration. */
const WITHOUT_MAP = { isMapAvailable: false };

function getHeading({ page }: PreviewApp, name: string | RegExp) {
  return page.getByRole('heading', { name });
}

/** Returns the status of the trip and its commission amounts, such as "completed|{-50}". */
function querySettlement(server: DevServer, tripId: string) {
  return server.queryDatabase(
    `SELECT status, ARRAY(SELECT amount FROM wallet_transactions WHERE trip_id = trips.id AND type = 'commission')
     FROM trips WHERE id = '${tripId}'`,
  );
}

test('acceptance check 9: an offline message is pending, then delivered', async ({
  openTrip,
  press,
}) => {
  const { passenger, captain } = await openTrip(WITHOUT_MAP);
  await press(passenger, 'chat.open');
  await passenger.setDevice({ isConnected: false });

  await passenger.page.getByRole('textbox', { name: 'Message' }).fill('Wearing a blue dupatta');
  await press(passenger, 'common.send');
  await expect(passenger.page.getByText('Pending')).toBeVisible();

  await passenger.setDevice({ isConnected: true });
  await expect(passenger.page.getByRole('img', { name: 'Delivered' })).toBeVisible();

  await pressButton(captain.page, 'Chat, 1 unread');
  await expect(captain.page.getByText('Wearing a blue dupatta')).toBeVisible();
  await expect(passenger.page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('a message that is sent three times appears once', async ({ openTrip, press, server }) => {
  const { trip, passenger, captain } = await openTrip(WITHOUT_MAP);
  const getPostCount = await loseResponses(passenger.page, '**/messages', 2);
  await press(captain, 'chat.open');
  await press(passenger, 'chat.open');

  await passenger.page.getByRole('textbox', { name: 'Message' }).fill('Gate 2');
  await press(passenger, 'common.send');

  await expect.poll(getPostCount).toBe(3);
  await expect(passenger.page.getByRole('img', { name: 'Read' })).toBeVisible();
  await expect(passenger.page.getByText('Gate 2')).toHaveCount(1);
  await expect(captain.page.getByText('Gate 2')).toHaveCount(1);
  expect(await server.queryDatabase(`SELECT body FROM messages WHERE trip_id = '${trip.id}'`)).toBe(
    'Gate 2',
  );
});

test('the passenger reaches Rate when the completion event is lost', async ({
  openTrip,
  press,
  server,
}) => {
  const options = { ...WITHOUT_MAP, status: 'on_trip', clockOffsetMs: 0 } as const;
  const { trip, passenger, captain } = await openTrip(options);
  await proxySocket(passenger, (type) => type === 'trip.stage');

  await press(captain, 'trip.cash.action', 'trip.cash.confirm');
  await expect.poll(() => querySettlement(server, trip.id)).toBe('completed|{-50}');
  await passenger.page.clock.fastForward(20_000);

  await expect(getHeading(passenger, 'You have arrived')).toBeVisible();
  await expect(getHeading(captain, 'Trip completed')).toBeVisible();
});

test('a half-open socket is replaced, and the missed stage is shown', async ({
  openTrip,
  press,
  server,
}) => {
  const { trip, passenger, captain } = await openTrip({ ...WITHOUT_MAP, clockOffsetMs: 0 });
  const connections = await proxySocket(
    passenger,
    (type, connectionIndex) => connectionIndex === 0 && type !== 'auth.ok',
  );

  await press(captain, 'trip.captain.arrive');
  await expect.poll(() => querySettlement(server, trip.id)).toBe('arrived|{}');
  await passenger.page.clock.fastForward(20_000);
  await passenger.page.clock.fastForward(10_000);

  await expect.poll(() => connections.length).toBeGreaterThan(1);
  await expect(getHeading(passenger, /has arrived/)).toBeVisible();
  await expect(getHeading(captain, 'Arrived')).toBeVisible();
});

test('stages that were passed offline apply after a restart, with one commission', async ({
  openTrip,
  press,
  server,
}) => {
  const { trip, passenger, captain } = await openTrip(WITHOUT_MAP);
  await captain.setDevice({ isConnected: false });
  await press(captain, 'trip.captain.arrive', 'trip.start.action', 'trip.start.confirm');
  await press(captain, 'trip.cash.action', 'trip.cash.confirm');
  await captain.restart();
  await expect(getHeading(captain, 'Trip completed')).toBeVisible();
  expect(await querySettlement(server, trip.id)).toBe('heading|{}');

  await captain.setDevice({ isConnected: true });

  await expect(getHeading(passenger, 'You have arrived')).toBeVisible();
  await expect(getHeading(captain, 'Trip completed')).toBeVisible();
  expect(await querySettlement(server, trip.id)).toBe('completed|{-50}');
});

test('a cancellation overtakes the queued stage change of the captain', async ({
  openTrip,
  press,
  server,
}) => {
  const { trip, passenger, captain } = await openTrip(WITHOUT_MAP);
  await captain.setDevice({ isConnected: false });
  await press(captain, 'trip.captain.arrive');
  await press(passenger, 'trip.cancel.action');
  await passenger.page.getByRole('radio', { name: 'My plans changed' }).click();
  await press(passenger, 'trip.cancel.beforeStart.confirm');
  await expect(getHeading(passenger, 'You cancelled the ride')).toBeVisible();

  await captain.setDevice({ isConnected: true });

  await expect(getHeading(captain, /cancelled the ride/)).toBeVisible();
  await expect(captain.page.getByText('“Arrived” was not sent')).toBeVisible();
  expect(await querySettlement(server, trip.id)).toBe('cancelled|{}');
});
