import { useTranslation } from 'react-i18next';

import { useSendCodeMutation } from '../../api/auth';
import { useSignInChannels } from '../../api/config';
import { getErrorMessage } from '../../api/errorMessage';
import { useCountdown } from '../../hooks/useCountdown';
import type { CodeEntry } from '../../store/signInStore';
import { formatCountdown } from '../../utils/format';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { CHANNEL_ICONS } from './PhoneForm';

export function ResendCode({ entry, onResent }: { entry: CodeEntry; onResent: () => void }) {
  const { t } = useTranslation();
  const channels = useSignInChannels();
  const sendCode = useSendCodeMutation();
  const remainingS = useCountdown(entry.resendAt);

  function resend(channel: CodeEntry['channel']) {
    const onSuccess = ({ isSent }: CodeEntry) => {
      onResent();
      if (isSent) {
        showToast(t('auth.code.resent'));
      }
    };
    sendCode.mutate({ phone: entry.phone, channel }, { onSuccess });
  }

  if (remainingS > 0) {
    return (
      <Text variant="secondary" color="textSecondary" centered>
        {t('auth.code.resendIn', { countdown: formatCountdown(remainingS) })}
      </Text>
    );
  }
  return (
    <>
      {sendCode.error && <Banner tone="failed" message={getErrorMessage(sendCode.error)} />}
      {channels.map((channel) => {
        const isSending = sendCode.isPending && sendCode.variables.channel === channel;
        return (
          <Button
            key={channel}
            variant="secondary"
            compact
            icon={CHANNEL_ICONS[channel]}
            label={t('auth.code.resend', { channel: t(`auth.channels.${channel}`) })}
            pending={isSending}
            disabled={sendCode.isPending && !isSending}
            onPress={() => resend(channel)}
          />
        );
      })}
    </>
  );
}
