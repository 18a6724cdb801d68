import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { endSession } from '../api/session';
import { confirmAction } from '../components/ConfirmDialog';
import { useOutboxStore } from '../store/outboxStore';

/** Signs out after a confirmation, which warns if the outbox has items that would be lost. */
export function useSignOut() {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: endSession });

  async function signOut() {
    const count = useOutboxStore.getState().items.filter((item) => !item.errorCode).length;
    const isConfirmed = await confirmAction({
      icon: LogOut,
      title: t('shell.signOut.title'),
      message: count > 0 ? t('shell.signOut.unsent', { count }) : t('shell.signOut.message'),
      confirmLabel: t('shell.signOut.action'),
      destructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return { signOut, isPending };
}
