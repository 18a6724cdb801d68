import { z } from 'zod';

import type { TranslationKey } from '../translations';
import { countCodePoints } from './text';

// Each schema turns text as people type it into a clean value. Its messages are translation keys.

const DIRECTION_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SPACES_AND_DASHES = /[\s\u00AD\u2010-\u2015\u2212\uFE58\uFE63\uFF0D-]/g;

/** Converts Urdu (U+06F0–9) and Arabic-Indic (U+0660–9) digits to ASCII. */
export function convertDigits(text: string) {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** ASCII digits, without spaces, dashes or direction marks. Other characters remain. */
export function normalizeDigits(text: string) {
  return convertDigits(text).replace(DIRECTION_MARKS, '').replace(SPACES_AND_DASHES, '');
}

export function refuse(context: z.RefinementCtx, message: TranslationKey) {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** A Pakistani mobile number, as E.164. */
export const phoneSchema = z.string().transform((text, context) => {
  const compact = normalizeDigits(text).replace(/[.()]/g, '');
  if (compact === '') return refuse(context, 'common.validation.phoneEmpty');
  if (/^(\+|00)(?!92)\d{6,}$/.test(compact))
    return refuse(context, 'common.validation.phoneForeign');

  const national = compact.replace(/^(\+92|0092|92)?0?/, '');
  if (/^3\d{9}$/.test(national)) return `+92${national}`;
  const isLandline = /^[24-9]\d{8,9}$/.test(national);
  return refuse(
    context,
    isLandline ? 'common.validation.phoneLandline' : 'common.validation.phoneInvalid',
  );
});

/** 13 digits. */
export const cnicSchema = z.string().transform((text, context) => {
  const digits = normalizeDigits(text);
  return /^\d{13}$/.test(digits) ? digits : refuse(context, 'common.validation.cnicInvalid');
});

/** Upper-case groups joined by dashes, such as LEA-17-1234. */
export const plateSchema = z.string().transform((text, context) => {
  const groups = convertDigits(text)
    .toUpperCase()
    .match(/\p{L}+|\d+/gu);
  const plate = groups?.join('-') ?? '';
  const isValid = /^(?=.*[A-Z])(?=.*\d)[A-Z\d-]{3,16}$/.test(plate);
  return isValid ? plate : refuse(context, 'common.validation.plateInvalid');
});

/** Whole rupees. A minus sign is refused rather than ignored, since it changes the meaning. */
export const amountSchema = z.string().transform((text, context) => {
  const withoutCurrency = text.replace(/rs\.?|pkr|₨|روپے|\/-/gi, '');
  const isNegative = /^[\s\u200E\u200F]*[-\u2212]/.test(withoutCurrency);
  const digits = normalizeDigits(withoutCurrency).replace(/[,\u060C\u066C]/g, '');
  if (/^\d*[.\u066B]\d+$/.test(digits)) return refuse(context, 'common.validation.amountFraction');
  return !isNegative && /^\d{1,9}$/.test(digits)
    ? Number(digits)
    : refuse(context, 'common.validation.amountInvalid');
});

/** Trimmed text of at most `maxCodePoints`, which may be empty. */
export function createOptionalTextSchema(maxCodePoints: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxCodePoints,
      'common.validation.tooLong' satisfies TranslationKey,
    );
}

export function createTextSchema(
  maxCodePoints: number,
  blankMessage: TranslationKey = 'common.validation.required',
) {
  return createOptionalTextSchema(maxCodePoints).min(1, blankMessage);
}

export const nameSchema = createTextSchema(60, 'auth.role.nameRequired');
