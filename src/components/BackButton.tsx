import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

type BackButtonProps = {
  /** Defaults to leaving the screen. */
  onPress?: () => void;
  floating?: boolean;
};

export function BackButton({ onPress, floating }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      variant={floating ? 'floating' : 'outlined'}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
