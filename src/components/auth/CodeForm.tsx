import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { useVerifyCodeMutation } from '../../api/auth';
import { getErrorMessage } from '../../api/errorMessage';
import { useCountdown } from '../../hooks/useCountdown';
import type { CodeEntry } from '../../store/signInStore';
import { formatCountdown } from '../../utils/format';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Text } from '../Text';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';

export function CodeForm({ entry }: { entry: CodeEntry }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const verifyCode = useVerifyCodeMutation(entry);
  const lockRemainingS = useCountdown(entry.lockedUntil);
  const isLocked = lockRemainingS > 0;

  function handleRefusal(cause: Error) {
    // After a network failure the code may be right, so it stays for another try.
    if (hasErrorCode(cause, 'CODE_INCORRECT', 'CODE_EXPIRED', 'CODE_LOCKED')) {
      setCode('');
    }
    setError(hasErrorCode(cause, 'CODE_LOCKED') ? undefined : getErrorMessage(cause));
  }

  function submit(digits: string) {
    if (digits.length < CODE_LENGTH) {
      setError(t('auth.code.incomplete'));
      return;
    }
    setError(undefined);
    verifyCode.mutate(digits, { onError: handleRefusal });
  }

  function resetForm() {
    setCode('');
    setError(undefined);
  }

  function changeCode(digits: string) {
    // Each submission can cost one of three attempts, so an unchanged code is not sent again.
    if (verifyCode.isPending || digits === code) {
      return;
    }
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH) {
      submit(digits);
    }
  }

  return (
    <>
      {isLocked && (
        <Banner
          tone="failed"
          icon={Lock}
          title={t('auth.code.lockedTitle')}
          message={t('auth.code.locked')}
        />
      )}
      {!isLocked && !entry.isSent && entry.lockedUntil === undefined && (
        <Banner title={t('auth.code.sendFailedTitle')} message={t('auth.code.sendFailed')} />
      )}
      <CodeInput value={code} onChange={changeCode} isInvalid={!!error} isLocked={isLocked} />
      <FieldError message={error} />
      <Button
        label={t('auth.code.submit')}
        pending={verifyCode.isPending}
        disabled={isLocked}
        onPress={() => submit(code)}
      />
      {isLocked ? (
        <Text variant="label" centered>
          {t('auth.code.unlockIn', { countdown: formatCountdown(lockRemainingS) })}
        </Text>
      ) : (
        <ResendCode entry={entry} onResent={resetForm} />
      )}
    </>
  );
}
