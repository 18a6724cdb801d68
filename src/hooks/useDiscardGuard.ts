import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../components/ConfirmDialog';
import { useAppNavigation } from '../navigation/useAppNavigation';

/**
 * Asks before the back button or gesture closes a screen that `hasChanges`. Returns a function that
 * closes the screen without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSaved = useRef(false);

  const confirmDiscard = () =>
    confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    isSaved.current = true;
    // She may have left while the save was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
