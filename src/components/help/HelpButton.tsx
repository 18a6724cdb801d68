import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconButton } from '../IconButton';

/** Opens Help from a screen where the Help tab is more than two taps away. */
export function HelpButton({ floating }: { floating?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <IconButton
      icon={CircleQuestionMark}
      label={t('help.title')}
      variant={floating ? 'floating' : 'outlined'}
      onPress={() => navigation.navigate('HelpCenter')}
    />
  );
}
