import { z } from 'zod';

import type { Config } from '../../api/types';
import { i18n, type TranslationKey } from '../../translations';
import { amountSchema, normalizeDigits, phoneSchema } from '../../utils/typedInput';

/** The last 6 digits, or all 13. */
const CNIC_DIGITS_PATTERN = /^(\d{7})?\d{6}$/;

export function createTopupSchema({ minimumTopup: minimum, maximumTopup: maximum }: Config) {
  const sharedFields = {
    amount: amountSchema.refine(
      (amount) => amount >= minimum && amount <= maximum,
      i18n.t('errors.codes.TOPUP_AMOUNT_OUT_OF_RANGE', { minimum, maximum }),
    ),
    phone: phoneSchema,
  };
  return z.discriminatedUnion('provider', [
    z.object({
      ...sharedFields,
      provider: z.literal('jazzcash'),
      cnicLast6: z
        .string()
        .transform(normalizeDigits)
        .refine(
          (digits) => CNIC_DIGITS_PATTERN.test(digits),
          'wallet.topup.cnicInvalid' satisfies TranslationKey,
        )
        .transform((digits) => digits.slice(-6)),
    }),
    z.object({
      ...sharedFields,
      provider: z.literal('easypaisa'),
      cnicLast6: z.string().transform(() => undefined),
    }),
  ]);
}
