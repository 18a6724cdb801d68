import { z } from 'zod';

import type { Schemas } from '../api/types';
import { i18n } from '../translations';
import { getKarachiCalendar } from './dates';
import { getServerNow } from './serverClock';
import {
  cnicSchema,
  convertDigits,
  createTextSchema,
  nameSchema,
  normalizeDigits,
  plateSchema,
  refuse,
} from './typedInput';
import { VEHICLE_TYPES } from './vehicleTypes';

const MAX_AGE = 100;
const EARLIEST_VEHICLE_YEAR = 1980;

/** Reads 14.08.1995, 14/8/1995, 14081995 or 1995-08-14. Returns undefined for an impossible date. */
function parseDate(text: string): Date | undefined {
  const dashed = convertDigits(text).match(/\d+/g)?.join('-') ?? '';
  const dayFirst = /^(\d{1,2})-(\d{1,2})-(\d{4})$/.exec(dashed);
  const compact = /^(\d{2})-?(\d{2})-?(\d{4})$/.exec(dashed);
  const yearFirst = /^(\d{4})-(\d{1,2})-(\d{1,2})$/.exec(dashed);
  const parts = (dayFirst ?? compact)?.slice(1).reverse() ?? yearFirst?.slice(1) ?? [];
  const [year = NaN, month = NaN, day = NaN] = parts.map(Number);

  const date = new Date(Date.UTC(year, month - 1, day));
  const isExact = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return isExact ? date : undefined;
}

/** Completed years today, which is negative for a future `birthDate`. */
export function getAge(birthDate: Date | string): number {
  const birth = getKarachiCalendar(birthDate);
  const today = getKarachiCalendar(getServerNow());
  const isBeforeBirthday = (today.monthIndex - birth.monthIndex || today.day - birth.day) < 0;
  return today.year - birth.year - (isBeforeBirthday ? 1 : 0);
}

function createBirthDateSchema(minimumAge: number) {
  return z.string().transform((text, context) => {
    const birthDate = parseDate(text);
    const age = birthDate ? getAge(birthDate) : -1;
    if (!birthDate || age < 0 || age > MAX_AGE) {
      return refuse(context, 'onboarding.profile.dobInvalid');
    }
    if (age < minimumAge) {
      const message = i18n.t('errors.codes.CAPTAIN_TOO_YOUNG', { minimum: minimumAge });
      context.addIssue({ code: 'custom', message });
    }
    return birthDate.toISOString().slice(0, 10);
  });
}

const vehicleYearSchema = z.string().transform((text, context) => {
  const digits = normalizeDigits(text);
  const year = Number(digits);
  const latestYear = getKarachiCalendar(getServerNow()).year + 1;
  return /^\d{4}$/.test(digits) && year >= EARLIEST_VEHICLE_YEAR && year <= latestYear
    ? year
    : refuse(context, 'errors.codes.VEHICLE_YEAR_INVALID');
});

/** Without `minimumAge`, which comes from `/config`, only the server checks the age. */
export function createProfileSchema(minimumAge = 0) {
  return z.object({ name: nameSchema, cnic: cnicSchema, dob: createBirthDateSchema(minimumAge) });
}

export const vehicleSchema = z.object({
  type: z.enum(VEHICLE_TYPES),
  make: createTextSchema(40),
  model: createTextSchema(40),
  colour: createTextSchema(30),
  plate: plateSchema,
  year: vehicleYearSchema,
});

/** "3520212345678" becomes "35202-1234567-8". */
export function formatCnic(cnic: string) {
  return cnic.replace(/^(\d{5})(\d{7})(\d)$/, '$1-$2-$3');
}

/** Returns a submitted application as the text of its form fields. */
export function formatApplicationFields({ name, cnic, dob, vehicle }: Schemas['Application']) {
  return {
    ...vehicle,
    year: String(vehicle.year),
    name,
    cnic: formatCnic(cnic),
    dob: dob.split('-').reverse().join('.'),
  };
}
