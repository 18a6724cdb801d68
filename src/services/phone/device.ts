import { reloadAppAsync } from 'expo';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { I18nManager } from 'react-native';

import type { DeviceAdapter, HapticType } from '../adapters';

const HAPTICS: Record<HapticType, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

let keepAwakeCount = 0;

/** Haptics and keep-awake reject without a vibrator or an activity, which needs no recovery. */
function ignoreError() {}

export const device: DeviceAdapter = {
  playHaptic: (type) => void HAPTICS[type]().catch(ignoreError),

  keepAwake() {
    const tag = `saheli.${++keepAwakeCount}`;
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void deactivateKeepAwake(tag).catch(ignoreError);
  },

  async setLayoutDirection(direction) {
    const isRtl = direction === 'rtl';
    // Disallowing RTL keeps English left-to-right on a phone whose system language is Urdu.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL !== isRtl) {
      await reloadAppAsync('layout direction changed');
    }
  },
};
