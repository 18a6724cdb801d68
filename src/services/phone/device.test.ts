import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { I18nManager } from 'react-native';

import { device } from './device';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

it.each(['success', 'warning'] as const)('plays the %s haptic', (type) => {
  device.playHaptic(type);

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(type);
});

it('releases one keep-awake lock without releasing another', () => {
  const releaseFirst = device.keepAwake();
  device.keepAwake();

  releaseFirst();

  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(firstCall).not.toEqual(secondCall);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
});

it('reloads the app to change the layout direction', async () => {
  await device.setLayoutDirection('rtl');

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('pins the current direction without reloading', async () => {
  await device.setLayoutDirection('ltr');

  expect(allowRtl).toHaveBeenCalledWith(false);
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
