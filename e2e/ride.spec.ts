import { randomUUID } from 'node:crypto';

import { openTab, pressButton } from './support/controls';
import { expect, TEST_LOGINS } from './support/fixtures';
import { CAPTAIN_POSITION, DROPOFF, PICKUP } from './support/rides';
import { test } from './support/trips';

const RIDES = [
  {
    title: 'acceptance check 8: a ride of Rs 500 ends with a Rs 50 commission and the Rate screen',
    language: 'en',
    isMapAvailable: true,
  },
  { title: 'a whole ride in Urdu', language: 'ur', isMapAvailable: false },
] as const;

for (const { title, language, isMapAvailable } of RIDES) {
  test.describe(language, () => {
    test.use({ language });

    test(title, async ({ openApp, openApi, press, server, t }) => {
      const api = await openApi(TEST_LOGINS.passenger);
      await api.post('/me/places', {
        id: randomUUID(),
        kind: 'other',
        label: 'Campus',
        ...DROPOFF,
      });
      const [passenger, captain] = await Promise.all([
        openApp({ phone: TEST_LOGINS.passenger, isMapAvailable }),
        openApp({ phone: TEST_LOGINS.captain, isMapAvailable, position: CAPTAIN_POSITION }),
      ]);

      await test.step('the passenger books, and accepts a counter offer', async () => {
        await captain.page.getByRole('switch', { name: t('captain.toggle.label') }).click();
        await expect(passenger.page.getByRole('button', { name: 'Campus' })).toBeVisible();
        await expect(passenger.page.getByText(t('booking.home.locating'))).toBeHidden();
        await pressButton(passenger.page, 'Campus');
        await pressButton(passenger.page, t('booking.fare.book', { amount: 'Rs 460' }));
        await press(captain, 'captain.offer.otherTitle');
        await captain.page.getByRole('textbox').fill('500');
        await press(captain, 'captain.offer.send');
        const offer = { amount: 'Rs 500', name: 'Sana Malik' };
        await pressButton(passenger.page, t('booking.offers.acceptFrom', offer));
      });

      await test.step('both see the same code, and the passenger follows the captain', async () => {
        const getEta = (minutes: number) =>
          passenger.page.getByRole('timer', {
            name: t('trip.eta', { duration: t('common.units.minutes', { minutes }) }),
          });
        await expect(getEta(3)).toBeVisible();
        const code = await server.queryDatabase(`SELECT code FROM trips WHERE ended_at IS NULL`);
        const codeLabel = t('trip.code', { digits: [...code].join(' ') });
        await expect(passenger.page.getByLabel(codeLabel)).toBeVisible();
        await expect(captain.page.getByLabel(codeLabel)).toBeVisible();
        await captain.setDevice({ position: PICKUP });
        await expect(getEta(1)).toBeVisible();
      });

      await test.step('the captain passes each stage', async () => {
        await press(captain, 'trip.captain.arrive');
        const arrival = t('trip.passenger.arrived.title', { name: 'Sana' });
        await expect(passenger.page.getByText(arrival)).toBeVisible();
        await press(captain, 'trip.start.action', 'trip.start.confirm');
        await expect(passenger.page.getByText(t('trip.passenger.on_trip.title'))).toBeVisible();
        await press(captain, 'trip.cash.action', 'trip.cash.confirm');
      });

      await test.step('the passenger rates the ride', async () => {
        await passenger.page.getByRole('radio', { name: t('common.stars', { count: 5 }) }).click();
        await press(passenger, 'rating.send');
        await expect(passenger.page.getByRole('tab', { name: t('shell.tabs.Home') })).toBeVisible();
      });

      await test.step('the ledger shows the commission', async () => {
        await press(captain, 'common.done');
        await openTab(captain.page, t('shell.tabs.Wallet'));
        await expect(captain.page.getByText(t('wallet.types.commission'))).toBeVisible();
        // Anchored, because a trip's reference can be "T-50…". Urdu adds direction marks.
        await expect(captain.page.getByText(/^\W?-50\W?$/)).toBeVisible();
      });
    });
  });
}
