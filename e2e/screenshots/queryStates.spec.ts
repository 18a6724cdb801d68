import type { Route } from '@playwright/test';

import { searchDestination } from '../support/booking';
import { openTab, pressButton } from '../support/controls';
import { test as base, expect, TEST_LOGINS } from '../support/fixtures';
import type { PreviewApp } from '../support/previewApp';

type QueryScreen = {
  /** The prefix of the three screenshots. */
  name: string;
  /** Matches the URL that the screen loads. The app must not have loaded it before `open`. */
  url: RegExp;
  open: () => Promise<void>;
};

const test = base.extend<{
  /** Captures the loading, error and offline states of a screen, then lets it load. */
  captureStates: (app: PreviewApp, screen: QueryScreen) => Promise<void>;
}>({
  async captureStates({ t, capture }, provide) {
    await provide(async (app, { name, url, open }) => {
      const { page } = app;
      const heldRoutes: Route[] = [];
      const offlineMessage = page.getByText(t('common.offlineMessage')).last();

      await page.route(url, (route) => void heldRoutes.push(route));
      await open();
      await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
      await capture(app, `${name}-loading`);

      await page.route(url, (route) => route.abort());
      await Promise.all(heldRoutes.map((route) => route.abort()));
      await expect(page.getByText(t('common.loadFailed')).last()).toBeVisible();
      await capture(app, `${name}-error`);

      await app.setDevice({ isConnected: false });
      await pressButton(page, t('common.retry'));
      await expect(offlineMessage).toBeVisible();
      await capture(app, `${name}-offline`);

      await page.unrouteAll();
      await app.setDevice({ isConnected: true });
      await expect(offlineMessage).toBeHidden();
    });
  },
});

test('ride history', async ({ openApp, captureStates, t }) => {
  const app = await openApp({ phone: TEST_LOGINS.passenger });
  const { page } = app;
  const tripCard = page.getByRole('button', { name: t('rides.statuses.completed') }).first();

  await captureStates(app, {
    name: 'rides',
    url: /\/trips$/,
    open: () => openTab(page, t('shell.tabs.MyRides')),
  });
  await tripCard.click();
  await captureStates(app, {
    name: 'chat-history',
    url: /\/messages$/,
    open: () => pressButton(page, t('rides.detail.chat')),
  });
});

test('reports of a passenger', async ({ openApp, captureStates, t }) => {
  const app = await openApp({ phone: TEST_LOGINS.passenger });
  const { page } = app;

  await captureStates(app, {
    name: 'reports-list',
    url: /\/reports$/,
    async open() {
      await openTab(page, t('shell.tabs.Help'));
      await pressButton(page, t('reports.myReports'));
    },
  });
  await captureStates(app, {
    name: 'reports-thread',
    url: /\/reports\/[^/]+$/,
    open: () => pressButton(page, t('reports.statuses.open')),
  });
});

test('places', async ({ openApp, captureStates, t }) => {
  const app = await openApp({ phone: TEST_LOGINS.passenger });
  const { page } = app;

  await captureStates(app, {
    name: 'booking-search',
    url: /\/places\/search/,
    open: () => searchDestination(page, t, 'markaz'),
  });
  await captureStates(app, {
    name: 'booking-saved-places',
    url: /\/me\/places$/,
    async open() {
      await app.restart();
      await openTab(page, t('shell.tabs.Profile'));
      await pressButton(page, t('account.savedPlaces.title'));
    },
  });
});

test('screens of a captain', async ({ openApp, captureStates, t }) => {
  const app = await openApp({ phone: TEST_LOGINS.captain });
  const { page } = app;

  await captureStates(app, {
    name: 'captain-requests',
    url: /\/captain\/requests$/,
    open: () => pressButton(page, t('captain.ready.action')),
  });
  await captureStates(app, {
    name: 'wallet',
    url: /\/wallet\/transactions$/,
    open: () => openTab(page, t('shell.tabs.Wallet')),
  });
  await captureStates(app, {
    name: 'performance',
    url: /\/captain\/performance/,
    open: () => openTab(page, t('shell.tabs.Performance')),
  });
  await captureStates(app, {
    name: 'onboarding-status',
    url: /\/captain\/application$/,
    async open() {
      await openTab(page, t('shell.tabs.Profile'));
      await pressButton(page, t('onboarding.title'));
    },
  });
});

test('screens of a reviewer', async ({ openApp, captureStates, t }) => {
  const app = await openApp({ phone: TEST_LOGINS.reviewer });
  const { page } = app;

  await captureStates(app, {
    name: 'review-case',
    url: /\/review\/reports\/[^/]+$/,
    open: () => page.getByRole('button', { name: /R-\d+/ }).first().click(),
  });
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await captureStates(app, {
    name: 'bonuses',
    url: /\/review\/bonuses$/,
    open: () => openTab(page, t('shell.tabs.Bonuses')),
  });
  await captureStates(app, {
    name: 'captains',
    url: /\/review\/captains\?queue=approved/,
    async open() {
      await openTab(page, t('shell.tabs.Captains'));
      await page.getByRole('radio', { name: t('reviewCaptains.queues.approved') }).click();
    },
  });
  await captureStates(app, {
    name: 'captains-application',
    url: /\/review\/captains\/[^/]+$/,
    open: () => pressButton(page, 'Sana Malik'),
  });
});
