import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { DeviceState } from '../../dev/device/deviceState';
import { i18n, type Language } from '../../src/translations';
import { createApiClient, type ApiClient } from './apiClient';
import { DevServer } from './devServer';
import { PreviewApp } from './previewApp';

export { expect } from '@playwright/test';
export { TEST_LOGINS } from '../../dev/testLogins';

export type AppOptions = {
  language: Language;
  hasSimulator: boolean;
};

type OpenAppOptions = Partial<DeviceState> & {
  /** Signs in as this number. Without it, the app starts as a fresh install. */
  phone?: string;
  language?: Language;
  /** How far the phone's clock is ahead of the real time. */
  clockOffsetMs?: number;
};

type AppFixtures = {
  server: DevServer;
  /** Opens an instance of the app. Each call is a separate phone. */
  openApp: (options?: OpenAppOptions) => Promise<PreviewApp>;
  /** Returns an API client that is signed in as `phone`. */
  openApi: (phone: string) => Promise<ApiClient>;
  /** Looks up the app's text in the `language` option. */
  t: TFunction;
  /** Saves a screenshot of `app` as build/screenshots/<language>-<width>/<name>.png. */
  capture: (app: Pick<PreviewApp, 'page'>, name: string) => Promise<void>;
};

export const test = base.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],
  hasSimulator: [false, { option: true }],

  async server({ hasSimulator }, provide, testInfo) {
    const server = new DevServer();
    try {
      await server.start({
        DEV_SIMULATOR: hasSimulator ? 'on' : 'off',
        UPLOAD_DIR: testInfo.outputPath('uploads'),
      });
      await provide(server);
    } finally {
      await server.stop();
    }
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.log });
    }
  },

  async openApp({ browser, contextOptions, server, language: defaultLanguage }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async ({ phone, language = defaultLanguage, clockOffsetMs, ...device } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      if (clockOffsetMs !== undefined) {
        await context.clock.install({ time: Date.now() + clockOffsetMs });
      }
      const app = new PreviewApp(await context.newPage());
      app.page.on('pageerror', (error) => pageErrors.push(error));
      const token = phone && (await server.createSession(phone));
      await app.launch(server.url, { token, language, device });
      return app;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  async openApi({ server }, provide) {
    await provide(async (phone) => createApiClient(server.url, await server.createSession(phone)));
  },

  async t({ language }, provide) {
    await provide(i18n.getFixedT(language));
  },

  async capture({ language, viewport }, provide) {
    await provide(async ({ page }, name) => {
      const drawingMaps = page.locator('[data-testid="map"][aria-busy="true"]:visible');
      await expect(drawingMaps).toHaveCount(0);
      await page.screenshot({
        path: `build/screenshots/${language}-${viewport?.width}/${name}.png`,
        animations: 'disabled',
        style: '.preview-text { display: none }',
      });
    });
  },
});
