import { useMutation } from '@tanstack/react-query';

import { clearCodeEntry, useSignInStore, type CodeEntry } from '../store/signInStore';
import { getServerNow } from '../utils/serverClock';
import { hasErrorCode, type ApiError } from './ApiError';
import { api } from './client';
import { startSession } from './session';
import type { Schemas } from './types';

const DEFAULT_RETRY_AFTER_S = 60;
const CODE_LIFETIME_S = 600;

function getDeadline(seconds: number) {
  return getServerNow() + seconds * 1000;
}

function getRetryDeadline(error: ApiError) {
  return getDeadline(error.detail.retryAfterS ?? DEFAULT_RETRY_AFTER_S);
}

/** Sends a code. The refusals that code entry shows as a countdown become part of the entry. */
async function requestCodeEntry(input: Schemas['CodeInput']): Promise<CodeEntry> {
  try {
    const { phone, resendAfterS, expiresInS } = await api.post('/auth/codes', { body: input });
    return {
      ...input,
      phone,
      isSent: true,
      resendAt: getDeadline(resendAfterS),
      expiresAt: getDeadline(expiresInS),
    };
  } catch (error) {
    if (!hasErrorCode(error, 'CODE_RESEND_TOO_SOON', 'CODE_SEND_FAILED', 'CODE_LOCKED')) {
      throw error;
    }
    return {
      ...input,
      isSent: error.code === 'CODE_RESEND_TOO_SOON',
      resendAt: getRetryDeadline(error),
      expiresAt: getDeadline(CODE_LIFETIME_S),
      lockedUntil: error.code === 'CODE_LOCKED' ? getRetryDeadline(error) : undefined,
    };
  }
}

export function useSendCodeMutation() {
  return useMutation({
    mutationFn: requestCodeEntry,
    onSuccess: (codeEntry) => useSignInStore.setState({ codeEntry }),
  });
}

export function useVerifyCodeMutation(entry: CodeEntry) {
  return useMutation({
    mutationFn: (code: string) =>
      api.post('/auth/sessions', { body: { phone: entry.phone, code } }),
    onSuccess: (session) => {
      startSession(session);
      clearCodeEntry();
    },
    onError: (error) => {
      if (hasErrorCode(error, 'CODE_LOCKED')) {
        useSignInStore.setState({ codeEntry: { ...entry, lockedUntil: getRetryDeadline(error) } });
      }
    },
  });
}
