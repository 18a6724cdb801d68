import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { useApproveMutation, useRejectMutation } from '../../api/reviewCaptains';
import type { Schemas } from '../../api/types';
import { Button } from '../Button';
import { confirmAction } from '../ConfirmDialog';
import { Row } from '../Row';
import { showErrorToast, showToast } from '../Toast';
import { ReasonDialog } from './ReasonDialog';

type ApplicationDecisionProps = {
  captainId: string;
  application: Schemas['Application'];
  onDecided: () => void;
  /** The application was resubmitted, or another reviewer decided it. */
  onOutdated: () => unknown;
};

export function ApplicationDecision({
  captainId,
  application: { name, submittedAt },
  onDecided,
  onOutdated,
}: ApplicationDecisionProps) {
  const { t } = useTranslation();
  const approval = useApproveMutation(captainId);
  const rejection = useRejectMutation(captainId);
  const [isRejecting, setIsRejecting] = useState(false);

  async function awaitDecision(request: Promise<unknown>, doneMessage: string) {
    try {
      await request;
      showToast(doneMessage);
      onDecided();
    } catch (error) {
      if (!hasErrorCode(error, 'APPLICATION_CHANGED')) {
        throw error;
      }
      showErrorToast(error);
      onOutdated();
    }
  }

  async function approveApplication() {
    const isConfirmed = await confirmAction({
      icon: BadgeCheck,
      title: t('reviewCaptains.approve.title', { name }),
      message: t('reviewCaptains.approve.message'),
      confirmLabel: t('reviewCaptains.approve.confirm'),
    });
    if (isConfirmed) {
      const request = approval.mutateAsync({ submittedAt });
      await awaitDecision(request, t('reviewCaptains.approve.done', { name })).catch(
        showErrorToast,
      );
    }
  }

  function rejectApplication(reason: string) {
    const request = rejection.mutateAsync({ submittedAt, reason });
    return awaitDecision(request, t('reviewCaptains.reject.done', { name }));
  }

  return (
    <Row>
      <Button
        grow
        variant="secondary"
        label={t('reviewCaptains.reject.action')}
        disabled={approval.isPending}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        grow
        label={t('reviewCaptains.approve.action')}
        pending={approval.isPending}
        onPress={approveApplication}
      />
      <ReasonDialog
        visible={isRejecting}
        destructive
        icon={CircleX}
        title={t('reviewCaptains.reject.title')}
        message={t('reviewCaptains.reject.message')}
        confirmLabel={t('reviewCaptains.reject.confirm')}
        onSubmit={rejectApplication}
        onClose={() => setIsRejecting(false)}
      />
    </Row>
  );
}
