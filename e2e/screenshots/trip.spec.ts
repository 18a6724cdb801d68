import { expect } from '../support/fixtures';
import { DROPOFF, PICKUP } from '../support/rides';
import { test } from '../support/trips';

const REQUEST = { pickupNote: 'Gate 2, beside the pharmacy' };

test('trip from pickup to rating', async ({ openTrip, press, capture, t }) => {
  const { passenger, captain } = await openTrip({ request: REQUEST });
  const stepsButton = captain.page.getByRole('button', { name: t('trip.steps.directions.south') });
  await expect(passenger.page.getByRole('timer')).toBeVisible();
  await expect(stepsButton).toBeEnabled();
  await capture(passenger, 'trip-passenger-heading');
  await capture(captain, 'trip-captain-heading');

  await captain.setDevice({ position: { lat: PICKUP.lat + 0.0005, lng: PICKUP.lng + 0.0005 } });
  await press(captain, 'trip.captain.arrive');
  await expect(captain.page.getByText(t('trip.noShow.waiting'))).toBeVisible();
  await expect(passenger.page.getByRole('timer')).toBeHidden();
  await capture(passenger, 'trip-passenger-arrived');
  await capture(captain, 'trip-captain-arrived');

  await press(captain, 'trip.start.action');
  await capture(captain, 'trip-captain-start');
  await press(captain, 'trip.start.confirm');
  await press(passenger, 'trip.share.action');
  await expect(passenger.page.getByText(t('trip.share.active'))).toBeVisible();
  await expect(stepsButton).toBeEnabled();
  await capture(passenger, 'trip-passenger-on-trip-shared');
  await capture(captain, 'trip-captain-on-trip');
  await stepsButton.click();
  await expect(captain.page.getByText(t('trip.steps.notice'))).toBeInViewport();
  await capture(captain, 'trip-captain-steps');
  await press(captain, 'common.close');

  await captain.setDevice({ position: DROPOFF });
  await press(captain, 'trip.cash.action');
  await capture(captain, 'trip-captain-cash');
  await press(captain, 'trip.unpaid.action');
  await capture(captain, 'trip-captain-unpaid');
  await press(captain, 'common.back', 'trip.cash.confirm');
  await passenger.page.getByRole('radio', { name: t('common.stars', { count: 4 }) }).click();
  await passenger.page.getByRole('checkbox', { name: t('rating.tags.felt_safe') }).click();
  await capture(passenger, 'trip-rate');
  await expect(captain.page.getByText(t('trip.summary.today'))).toBeVisible();
  await capture(captain, 'trip-captain-summary');
});

test('chat', async ({ openTrip, press, capture, t }) => {
  const { passenger, captain } = await openTrip();
  await press(captain, 'chat.open');
  await expect(captain.page.getByText(t('chat.empty.title'), { exact: true })).toBeVisible();
  await capture(captain, 'chat-empty');

  await press(captain, 'chat.quickReplies.onMyWay');
  const chatButton = passenger.page.getByRole('button', {
    name: t('chat.openUnread', { unread: 1 }),
  });
  await expect(chatButton).toBeVisible();
  await capture(passenger, 'trip-passenger-unread');
  await chatButton.click();
  const field = passenger.page.getByRole('textbox', { name: t('chat.message') });
  await field.fill('Walaikum assalam. I am outside the pharmacy.');
  await press(passenger, 'common.send');
  await expect(passenger.page.getByRole('img', { name: t('common.message.read') })).toBeVisible();
  await passenger.setDevice({ isConnected: false });
  await field.fill('Wearing a blue dupatta');
  await press(passenger, 'common.send');
  await capture(passenger, 'chat-offline');

  await press(captain, 'common.back', 'trip.cancel.action');
  await captain.page.getByRole('radio', { name: t('trip.cancel.reasons.vehicle_problem') }).click();
  await capture(captain, 'trip-cancel-captain');
  await press(captain, 'trip.cancel.beforeStart.confirm');
  await expect(captain.page.getByText(t('trip.cancelled.nothingOwed'))).toBeVisible();
  await passenger.setDevice({ isConnected: true });
  await expect(passenger.page.getByText(t('common.message.failed'))).toBeVisible();
  await expect(passenger.page.getByText(t('chat.readOnly'))).toBeVisible();
  await capture(passenger, 'chat-read-only');

  await press(passenger, 'common.back');
  await capture(passenger, 'trip-cancelled-by-captain');
});

test('weak network and cancellation', async ({ openTrip, press, capture, server, t }) => {
  const { passenger, captain } = await openTrip({ status: 'arrived' });
  await captain.setDevice({ locationPermission: 'blocked' });
  await server.advanceClock(301);
  await Promise.all([passenger.restart(), captain.restart()]);
  await expect(passenger.page.getByText(t('trip.signal.lost'))).toBeVisible();
  await expect(captain.page.getByText(t('trip.noShow.available'))).toBeVisible();
  await capture(passenger, 'trip-passenger-signal-lost');
  await capture(captain, 'trip-captain-no-show-location-denied');

  await captain.setDevice({ isConnected: false, locationPermission: 'granted' });
  await passenger.setDevice({ isConnected: false, isMapAvailable: false });
  await Promise.all([passenger.restart(), captain.restart()]);
  await press(captain, 'trip.start.action', 'trip.start.confirm');
  await expect(passenger.page.getByText(t('map.loadFailed'))).toBeVisible();
  await capture(passenger, 'trip-passenger-offline-no-map');
  await capture(captain, 'trip-captain-offline');

  await passenger.setDevice({ isConnected: true });
  await press(passenger, 'trip.cancel.action');
  await passenger.page.getByRole('radio', { name: t('trip.cancel.reasons.man_present') }).click();
  await capture(passenger, 'trip-cancel-safety');
  await press(passenger, 'trip.cancel.beforeStart.confirm');
  await expect(passenger.page.getByText(t('trip.reportOpened'))).toBeVisible();
  await capture(passenger, 'trip-cancelled-safety');

  await captain.setDevice({ isConnected: true });
  await expect(captain.page.getByText(t('errors.codes.TRIP_ENDED'))).toBeVisible();
  await expect(captain.page.getByText(t('trip.cancelled.nothingOwed'))).toBeVisible();
  await capture(captain, 'trip-cancelled-stage-not-sent');
});
