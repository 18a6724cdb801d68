import type { LinksAdapter } from '../../src/services/adapters';
import type { OpenedLink } from './deviceState';
import { useDeviceStore } from './deviceStore';

async function recordLink(type: OpenedLink['type'], value: string) {
  useDeviceStore.setState((state) => ({ links: [...state.links, { type, value }] }));
}

async function openLink(type: OpenedLink['type'], value: string) {
  if (!useDeviceStore.getState().canOpenLinks) {
    throw new Error(`no app can open the ${type} link ${value}`);
  }
  await recordLink(type, value);
}

/** Records each link for the menu and the tests, and opens nothing. */
export const links: LinksAdapter = {
  dialPhone: (phone) => openLink('phone', phone),
  openBrowser: (url) => openLink('browser', url),
  openNavigation: ({ lat, lng }) => openLink('navigation', `${lat},${lng}`),
  openSettings: () => recordLink('settings', ''),
  shareText: (text) => recordLink('share', text),
  copyText: (text) => recordLink('clipboard', text),
};
