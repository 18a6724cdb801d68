import * as Clipboard from 'expo-clipboard';
import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

import { links } from './links';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('dials a formatted number by its digits', async () => {
  await links.dialPhone('+92 300-1234567');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+923001234567');
});

it('rejects when no app can dial', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no activity found'));

  await expect(links.dialPhone('15')).rejects.toThrow('no activity found');
});

it.each([
  { os: 'android', expected: 'geo:33.7,73.05?q=33.7,73.05' },
  { os: 'ios', expected: 'maps://?daddr=33.7,73.05&dirflg=d' },
] as const)('opens the navigation app on $os', async ({ os, expected }) => {
  jest.replaceProperty(Platform, 'OS', os);

  await links.openNavigation({ lat: 33.7, lng: 73.05 });

  expect(Linking.openURL).toHaveBeenCalledWith(expected);
});

it('opens a web link in the in-app browser', async () => {
  await links.openBrowser('https://example.com/');

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://example.com/');
});

it('shares text through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await links.shareText('Follow my ride');

  expect(share).toHaveBeenCalledWith({ message: 'Follow my ride' });
});

it('copies text to the clipboard', async () => {
  await links.copyText('1122');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('1122');
});
