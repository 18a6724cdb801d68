import type { WebSocketRoute } from '@playwright/test';

import type { TranslationKey } from '../../src/translations';
import type { Schemas } from './apiClient';
import { expect, test as base, TEST_LOGINS } from './fixtures';
import type { PreviewApp } from './previewApp';
import { CAPTAIN_POSITION, createTrip } from './rides';

type TripOptions = {
  status?: Parameters<typeof createTrip>[2];
  request?: Parameters<typeof createTrip>[3];
  isMapAvailable?: boolean;
  clockOffsetMs?: number;
};

type OpenTrip = { trip: Schemas['Trip']; passenger: PreviewApp; captain: PreviewApp };

type TripFixtures = {
  /** Creates a trip through the API and opens both parties' apps on it. */
  openTrip: (options?: TripOptions) => Promise<OpenTrip>;
  /** Presses the buttons with these labels, in order. */
  press: (app: PreviewApp, ...keys: TranslationKey[]) => Promise<void>;
};

export const test = base.extend<TripFixtures>({
  async openTrip({ openApi, openApp, t }, provide) {
    await provide(async ({ status, request, ...appOptions } = {}) => {
      const passengerApi = await openApi(TEST_LOGINS.passenger);
      const captainApi = await openApi(TEST_LOGINS.captain);
      const trip = await createTrip(passengerApi, captainApi, status, request);
      const [passenger, captain] = await Promise.all([
        openApp({ phone: TEST_LOGINS.passenger, ...appOptions }),
        openApp({ phone: TEST_LOGINS.captain, position: CAPTAIN_POSITION, ...appOptions }),
      ]);
      for (const { page } of [passenger, captain]) {
        await expect(page.getByRole('button', { name: t('trip.callSupport') })).toBeVisible();
      }
      return { trip, passenger, captain };
    });
  },

  async press({ t }, provide) {
    await provide(async ({ page }, ...keys) => {
      for (const key of keys) {
        await page.getByRole('button', { name: t(key), exact: true }).click();
      }
    });
  },
});

/**
 * Restarts `app` behind a socket proxy, and waits until it has connected. The proxy drops the
 * server frames for which `shouldDrop` is true. Returns the connections, in a list that grows.
 */
export async function proxySocket(
  app: PreviewApp,
  shouldDrop: (type: string, connectionIndex: number) => boolean,
) {
  const connections: WebSocketRoute[] = [];
  let isAuthenticated = false;
  await app.page.routeWebSocket(/\/ws$/, (route) => {
    const connectionIndex = connections.push(route) - 1;
    route.connectToServer().onMessage((frame) => {
      const { type } = JSON.parse(String(frame));
      isAuthenticated ||= type === 'auth.ok';
      if (!shouldDrop(type, connectionIndex)) {
        route.send(frame);
      }
    });
  });
  await app.restart();
  await expect.poll(() => isAuthenticated).toBe(true);
  return connections;
}
