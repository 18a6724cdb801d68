import { z } from 'zod';

import type { Schemas } from '../../api/types';
import type { TranslationKey } from '../../translations';
import { getWeekPeriod } from '../../utils/dates';
import { amountSchema, createTextSchema, normalizeDigits } from '../../utils/typedInput';

export const MAX_TITLE_LENGTH = 60;
const MAX_TARGET_TRIPS = 1000;
const MAX_REWARD = 25_000;

type BonusRule = Schemas['BonusRule'];

export const bonusFormSchema = z
  .object({
    title: createTextSchema(MAX_TITLE_LENGTH, 'bonuses.form.titleBlank'),
    targetTrips: z
      .string()
      .transform((text) => normalizeDigits(text).replace(/,/g, ''))
      .refine(
        (digits) =>
          /^\d+$/.test(digits) && Number(digits) >= 1 && Number(digits) <= MAX_TARGET_TRIPS,
        'bonuses.form.targetInvalid' satisfies TranslationKey,
      )
      .transform(Number),
    reward: amountSchema.refine(
      (reward) => reward >= 1 && reward <= MAX_REWARD,
      'bonuses.form.rewardInvalid' satisfies TranslationKey,
    ),
    period: z.object({ start: z.number(), end: z.number() }),
  })
  .transform(({ period, ...fields }): BonusRule => ({
    ...fields,
    periodStart: new Date(period.start).toISOString(),
    periodEnd: new Date(period.end).toISOString(),
  }));

/** Returns the form's values for `rule`, or for a new bonus in the current week. */
export function buildBonusFormValues(rule: BonusRule | undefined): z.input<typeof bonusFormSchema> {
  if (!rule) {
    return { title: '', targetTrips: '', reward: '', period: getWeekPeriod(0) };
  }
  return {
    title: rule.title,
    targetTrips: String(rule.targetTrips),
    reward: String(rule.reward),
    period: { start: Date.parse(rule.periodStart), end: Date.parse(rule.periodEnd) },
  };
}
