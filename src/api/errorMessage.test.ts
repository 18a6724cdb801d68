import { act, renderHook } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { useForm } from 'react-hook-form';

import { buildApiError } from '../../test/fakeApi';
import { i18n, LANGUAGES } from '../translations';
import { getErrorMessage, setServerError } from './errorMessage';
import type { ErrorCode } from './types';

function readContractErrorCodes() {
  const contract = readFileSync('server/openapi.yaml', 'utf8');
  return contract.match(/(?<=^ +- )[A-Z_]+$/gm) as ErrorCode[];
}

describe('getErrorMessage', () => {
  it.each(LANGUAGES)('has text in %s for every error code of the contract', (lng) => {
    const codes = readContractErrorCodes();

    expect(codes).toContain('TRIP_ENDED');
    expect(
      codes.filter((code) => !i18n.exists(`errors.codes.${code}`, { lng, fallbackLng: false })),
    ).toEqual([]);
  });

  it.each([
    {
      input: buildApiError('TOPUP_AMOUNT_OUT_OF_RANGE', { minimum: 100, maximum: 25_000 }),
      expected: 'Top up between Rs 100 and Rs 25,000.',
    },
    {
      input: buildApiError('CODE_LOCKED', { retryAfterS: 599 }),
      expected: 'Too many wrong codes. Try again in 10 minutes.',
    },
    {
      input: buildApiError('CODE_RESEND_TOO_SOON', { retryAfterS: 1 }),
      expected: 'You can ask for a new code in 1 second.',
    },
    {
      input: buildApiError('CODE_LIMIT_REACHED', { retryAfterS: 7000 }),
      expected: 'This number has had too many codes. Try again in 2 hours.',
    },
    {
      input: buildApiError('CODE_INCORRECT', { remainingAttempts: 2 }),
      expected: 'That code is not right. 2 tries left.',
    },
  ])('formats $input.code with its values', ({ input, expected }) => {
    expect(getErrorMessage(input)).toBe(expected);
  });

  it.each([new TypeError('x is undefined'), buildApiError('ADDED_LATER' as ErrorCode)])(
    'hides the technical text of %s',
    (error) => {
      expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
    },
  );
});

describe('setServerError', () => {
  function applyError(field: string) {
    const { result } = renderHook(() => {
      const form = useForm({ defaultValues: { plate: '' } });
      return { form, errors: form.formState.errors };
    });
    const error = buildApiError('PLATE_INVALID', { field });
    act(() => setServerError(result.current.form, error, { 'vehicle.plate': 'plate' }));
    return result.current.errors;
  }

  it('puts the error under the field that the server names', () => {
    expect(applyError('vehicle.plate').plate?.message).toMatch(/^Enter the plate/);
  });

  it('puts the error at the root when the form has no such field', () => {
    expect(applyError('photoId').root?.server?.message).toMatch(/^Enter the plate/);
  });
});
