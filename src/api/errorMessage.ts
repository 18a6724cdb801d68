import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { i18n } from '../translations';
import { ApiError } from './ApiError';

function formatWait(seconds: number | undefined): string {
  if (seconds === undefined) {
    return i18n.t('errors.wait.unknown');
  }
  if (seconds <= 60) {
    return i18n.t('errors.wait.seconds', { count: seconds });
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 60
    ? i18n.t('errors.wait.minutes', { count: minutes })
    : i18n.t('errors.wait.hours', { count: Math.ceil(minutes / 60) });
}

/** Returns the sentence that the user reads for any thrown value, in the current language. */
export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this version has no text for.
  if (!(error instanceof ApiError) || !i18n.exists(`errors.codes.${error.code}`)) {
    return i18n.t('errors.unexpected');
  }
  const { code, minimum, maximum, retryAfterS, remainingAttempts } = error.detail;
  const message = i18n.t(`errors.codes.${code}`, {
    minimum,
    maximum,
    wait: formatWait(retryAfterS),
  });
  return remainingAttempts
    ? `${message} ${i18n.t('errors.remainingAttempts', { count: remainingAttempts })}`
    : message;
}

/**
 * Puts a server error under the form field that it names, or in `errors.root.server` if the form
 * has no such field. `fieldNames` maps the API's field paths to the form's where they differ.
 */
export function setServerError<Values extends FieldValues, Output>(
  form: Pick<UseFormReturn<Values, unknown, Output>, 'getValues' | 'setError'>,
  error: unknown,
  fieldNames: Record<string, Path<Values>> = {},
) {
  const message = getErrorMessage(error);
  const apiField = error instanceof ApiError ? error.detail.field : undefined;
  const field = apiField && (fieldNames[apiField] ?? (apiField as Path<Values>));
  if (field && form.getValues(field) !== undefined) {
    form.setError(field, { type: 'server', message }, { shouldFocus: true });
  } else {
    form.setError('root.server', { type: 'server', message });
  }
}
