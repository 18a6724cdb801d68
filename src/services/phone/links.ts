import * as Clipboard from 'expo-clipboard';
import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

import type { LinksAdapter } from '../adapters';
import type { Coordinates } from '../mapAdapter';

function getNavigationUrl({ lat, lng }: Coordinates): string {
  // Android offers every installed navigation app for a geo: URI.
  return Platform.OS === 'ios'
    ? `maps://?daddr=${lat},${lng}&dirflg=d`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

export const links: LinksAdapter = {
  async dialPhone(phone) {
    await Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`);
  },
  async openBrowser(url) {
    await WebBrowser.openBrowserAsync(url);
  },
  async openNavigation(destination) {
    await Linking.openURL(getNavigationUrl(destination));
  },
  openSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
