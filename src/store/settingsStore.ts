import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { i18n, LANGUAGES, type Language } from '../translations';
import { createPersistedStore } from './createStore';

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  version: 0,
  keepOnSignOut: true,
  schema: z.object({ language: z.enum(LANGUAGES) }),
  initialState: { language: getLocales()[0].languageCode === 'ur' ? 'ur' : 'en' },
});

function applyLanguage({ language }: { language: Language }) {
  if (i18n.language !== language) {
    void i18n.changeLanguage(language);
  }
}

applyLanguage(useSettingsStore.getState());
useSettingsStore.subscribe(applyLanguage);

export function useIsRtl() {
  return useSettingsStore((state) => state.language === 'ur');
}
