import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';

import { useSwitchLanguage } from '../hooks/useLanguage';
import { useSettingsStore } from '../store/settingsStore';
import { LANGUAGE_NAMES } from '../translations';
import { Chip } from './Chip';

/** Shows the other language in its own script, and switches to it. */
export function LanguageButton() {
  const { t } = useTranslation();
  const switchLanguage = useSwitchLanguage();
  const otherLanguage = useSettingsStore(({ language }) => (language === 'en' ? 'ur' : 'en'));

  return (
    <Chip
      icon={Languages}
      label={LANGUAGE_NAMES[otherLanguage]}
      accessibilityLabel={t('auth.switchLanguage')}
      onPress={() => switchLanguage(otherLanguage)}
    />
  );
}
