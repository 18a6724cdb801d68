import { useEffect } from 'react';

import type { DeviceAdapter } from '../services/adapters';
import { usePlatform } from '../services/PlatformContext';
import { useSettingsStore } from '../store/settingsStore';
import type { Language } from '../translations';

function applyLayoutDirection(device: DeviceAdapter) {
  return device.setLayoutDirection(useSettingsStore.getState().language === 'ur' ? 'rtl' : 'ltr');
}

/** Matches the layout direction to the stored language once `isHydrated` is true. */
export function useInitialLayoutDirection(device: DeviceAdapter, isHydrated: boolean) {
  useEffect(() => {
    if (isHydrated) {
      void applyLayoutDirection(device);
    }
  }, [device, isHydrated]);
}

export function useSwitchLanguage() {
  const { device } = usePlatform();

  return async (language: Language) => {
    // A new direction reloads the app, so the write to storage has to finish first.
    await useSettingsStore.setState({ language });
    await applyLayoutDirection(device);
  };
}
