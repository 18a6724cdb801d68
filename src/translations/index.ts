import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolateLtr } from '../utils/text';
import { en } from './en';
import { ur } from './ur';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'ur'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that a user can find hers. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ur: 'اردو' };

export type TranslationKey = ParseKeys;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ur: { translation: ur } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// `{{plate, ltr}}` isolates a value, so that its parts keep their order inside an Urdu sentence.
i18n.services.formatter?.add('ltr', isolateLtr);
