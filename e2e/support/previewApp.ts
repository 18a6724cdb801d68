import type { Page } from '@playwright/test';

import { DEVICE_STORAGE_KEY, type DeviceState } from '../../dev/device/deviceState';
import { SESSION_TOKEN_KEY } from '../../dev/testLogins';
import type { NotificationData } from '../../src/services/adapters';
import type { Language } from '../../src/translations';

type LaunchState = { token?: string; language: Language; device: Partial<DeviceState> };

function serializeStore(state: object): string {
  return JSON.stringify({ state, version: 0 });
}

/** One instance of the app, with the controls of its simulated phone. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async launch(apiUrl: string, { token, language, device }: LaunchState) {
    const items = {
      ...(token && { [SESSION_TOKEN_KEY]: token }),
      [DEVICE_STORAGE_KEY]: serializeStore(device),
      settings: serializeStore({ language }),
    };
    await this.page.addInitScript((initialItems) => {
      // The script also runs after a restart, which must keep what the app has stored.
      if (window.location.protocol === 'http:' && window.sessionStorage.length === 0) {
        Object.assign(window.sessionStorage, initialItems);
      }
    }, items);
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}/?${new URLSearchParams({ api: apiUrl })}`);
  }

  /** Restarts the app. Its storage and the phone's state, such as being offline, are kept. */
  async restart() {
    await this.page.reload();
  }

  setDevice(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate((state) => void window.previewDevice.setState(state), changes);
  }

  /** Includes the links that the app has opened and the notifications that it has shown. */
  getDevice(): Promise<DeviceState> {
    return this.page.evaluate(() => window.previewDevice.getState());
  }

  tapNotification(data: NotificationData): Promise<void> {
    return this.page.evaluate((value) => window.previewDevice.tapNotification(value), data);
  }
}
