import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { i18n, LANGUAGES, type Language } from '../translations';

type SettingsState = { language: Language };

const storedSettingsSchema = z.object({ language: z.enum(LANGUAGES) });

/** Settings of the phone rather than of an account: they outlive a sign-out. */
export const useSettingsStore = create<SettingsState>()(
  persist(
    (): SettingsState => ({
      language: getLocales()[0].languageCode === 'ur' ? 'ur' : 'en',
    }),
    {
      name: 'settings',
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored, current) => ({ ...current, ...storedSettingsSchema.safeParse(stored).data }),
    },
  ),
);

function applyLanguage({ language }: SettingsState) {
  if (i18n.language !== language) {
    void i18n.changeLanguage(language);
  }
}

applyLanguage(useSettingsStore.getState());
useSettingsStore.subscribe(applyLanguage);

export function useIsRtl() {
  return useSettingsStore((state) => state.language === 'ur');
}
