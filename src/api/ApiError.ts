import type { AxiosError } from 'axios';

import type { ErrorCode, Schemas } from './types';

/** `NETWORK` and `TIMEOUT` mean that no response arrived, so the request may have been applied. */
export type ApiErrorCode = ErrorCode | 'NETWORK' | 'TIMEOUT';

type ApiErrorDetail = Omit<Schemas['ErrorDetail'], 'code'> & { code: ApiErrorCode };

const RETRYABLE_CODES: ApiErrorCode[] = [
  'NETWORK',
  'TIMEOUT',
  'INTERNAL',
  'UNAVAILABLE',
  'RATE_LIMITED',
];

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(readonly detail: ApiErrorDetail) {
    super(detail.message);
    this.name = 'ApiError';
    this.code = detail.code;
  }
}

export function convertAxiosError({
  response,
  code,
  message,
}: AxiosError<Partial<Schemas['ErrorResponse']> | undefined>): ApiError {
  if (!response) {
    return new ApiError({ code: code === 'ETIMEDOUT' ? 'TIMEOUT' : 'NETWORK', message });
  }
  // A response without an error code comes from a proxy, not from the server.
  const detail = response.data?.error;
  return new ApiError(detail?.code ? detail : { code: 'UNAVAILABLE', message });
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Reports whether the same request can succeed later. */
export function isRetryableError(error: unknown): boolean {
  return hasErrorCode(error, ...RETRYABLE_CODES);
}
