import Ban from 'lucide-react-native/icons/ban';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSuspensionMutation } from '../../api/reviewUsers';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ReasonDialog } from './ReasonDialog';

type SuspensionAction = 'suspend' | 'reinstate';

const ACTION_ICONS = { suspend: Ban, reinstate: UserRoundCheck };

type SuspensionControlProps = {
  userId: string;
  name: string;
  /** Defined, even as an empty string, while the account is suspended. */
  suspensionReason: string | undefined;
  /** The case whose audit trail records the action. */
  reportId?: string;
  /** Refetches data that is not under `queryKeys.review`. */
  onChanged?: () => unknown;
};

/** Shows a suspension with its reason, and suspends or reinstates the account. */
export function SuspensionControl({
  userId,
  name,
  suspensionReason,
  reportId,
  onChanged,
}: SuspensionControlProps) {
  const { t } = useTranslation();
  const availableAction = suspensionReason === undefined ? 'suspend' : 'reinstate';
  // The dialog keeps the action that opened it while the account changes and while it fades out.
  const [action, setAction] = useState<SuspensionAction>(availableAction);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const mutation = useSuspensionMutation(userId, action);

  function openDialog() {
    setAction(availableAction);
    setIsDialogOpen(true);
  }

  async function submitAction(reason: string) {
    await mutation.mutateAsync({ reason, reportId });
    await onChanged?.();
  }

  return (
    <>
      {suspensionReason !== undefined && (
        <Banner
          tone="failed"
          icon={Ban}
          title={t('review.suspended')}
          message={suspensionReason || t('review.reason.erased')}
        />
      )}
      <Button
        variant={availableAction === 'suspend' ? 'dangerText' : 'text'}
        compact
        icon={ACTION_ICONS[availableAction]}
        label={t(`review.${availableAction}.action`)}
        accessibilityLabel={t(`review.${availableAction}.label`, { name })}
        onPress={openDialog}
      />
      <ReasonDialog
        visible={isDialogOpen}
        icon={ACTION_ICONS[action]}
        destructive={action === 'suspend'}
        title={t(`review.${action}.title`, { name })}
        message={t(`review.${action}.message`)}
        confirmLabel={t(`review.${action}.action`)}
        onSubmit={submitAction}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
