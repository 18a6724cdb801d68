import { useTranslation } from 'react-i18next';

import type { TranslationKey } from '../translations';
import { Text } from './Text';

/** `message` is either translated text or a translation key, which is what schemas report. */
export function FieldError({ message }: { message?: string }) {
  const { t, i18n } = useTranslation();
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" aria-live="polite" variant="secondaryBold" color="dangerText">
      {i18n.exists(message) ? t(message as TranslationKey) : message}
    </Text>
  );
}
