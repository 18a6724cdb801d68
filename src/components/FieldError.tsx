import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { TranslationKey } from '../translations';
import { Text } from './Text';

/** `message` is either translated text or a translation key, which is what schemas report. */
export function FieldError({ message }: { message?: string }) {
  const { t, i18n } = useTranslation();
  const text = message && i18n.exists(message) ? t(message as TranslationKey) : message;

  // iOS has no live regions, and Text ignores `aria-live` on Android.
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  if (!text) {
    return null;
  }
  return (
    <Text role="alert" variant="secondaryBold" color="dangerText">
      {text}
    </Text>
  );
}
