import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useStartCallMutation } from '../../api/reviewReports';
import type { Schemas } from '../../api/types';
import { useSupportActions } from '../../hooks/useSupportActions';
import { Button } from '../Button';
import { showErrorToast } from '../Toast';
import { getUserName } from './reviewLabels';

type CallButtonProps = { reportId: string; user: Schemas['UserSummary'] };

/** Shares a row with other buttons. The server reveals the number only as it audits the call. */
export function CallButton({ reportId, user }: CallButtonProps) {
  const { t } = useTranslation();
  const { dialPhone } = useSupportActions();
  const call = useStartCallMutation(reportId);

  function startCall() {
    call.mutateAsync(user.id).then(({ phone }) => dialPhone(phone), showErrorToast);
  }

  return (
    <Button
      variant="secondary"
      compact
      grow
      icon={Phone}
      label={t('review.call.action')}
      accessibilityLabel={t('review.call.label', { name: getUserName(user) })}
      pending={call.isPending}
      onPress={startCall}
    />
  );
}
