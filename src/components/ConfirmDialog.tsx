import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useId } from 'react';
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

const useConfirmationStore = create<{ current?: Confirmation; hostIds: string[] }>(() => ({
  hostIds: [],
}));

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

/** Declines the open question, unless it is shown over a modal sheet. */
export function dismissRootConfirmation() {
  if (useConfirmationStore.getState().hostIds.length === 1) {
    settleConfirmation(false);
  }
}

/** Returns a function that unregisters the host, and declines a question if no host remains. */
function registerHost(hostId: string) {
  useConfirmationStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => {
    const hostIds = useConfirmationStore.getState().hostIds.filter((id) => id !== hostId);
    useConfirmationStore.setState({ hostIds });
    if (hostIds.length === 0) {
      settleConfirmation(false);
    }
  };
}

/**
 * Shows the questions of `confirmAction`. iOS presents a second modal only from inside the first,
 * so the root and each open modal sheet have a host, and the latest one shows the question.
 */
export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const hostId = useId();
  const confirmation = useConfirmationStore(({ current, hostIds }) =>
    hostIds.at(-1) === hostId ? current : undefined,
  );

  useEffect(() => registerHost(hostId), [hostId]);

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
