import type { LucideIcon } from 'lucide-react-native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from './Button';
import { Dialog } from './Dialog';

type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  destructive?: boolean;
};

type Confirmation = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ current?: Confirmation }>(() => ({}));

function settleConfirmation(isConfirmed: boolean) {
  useConfirmationStore.getState().current?.resolve(isConfirmed);
  useConfirmationStore.setState({ current: undefined });
}

/** Asks in a dialog. Resolves to false if it is dismissed or replaced by another question. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ current: { ...options, resolve } }),
  );
}

/** Shows the questions of `confirmAction`. Render it once, at the root. */
export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.current);

  useEffect(() => () => settleConfirmation(false), []);

  if (!confirmation) {
    return null;
  }
  const { title, message, icon, destructive, confirmLabel, cancelLabel } = confirmation;
  return (
    <Dialog
      visible
      title={title}
      message={message}
      icon={icon}
      tone={destructive ? 'failed' : 'success'}
      onClose={() => settleConfirmation(false)}
    >
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => settleConfirmation(true)}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => settleConfirmation(false)}
      />
    </Dialog>
  );
}
