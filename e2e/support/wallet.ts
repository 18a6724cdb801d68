import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ApiClient, Schemas } from './apiClient';

const DAY_MS = 86_400_000;

/** The development server fails an amount that ends in 13. */
export const FAILING_AMOUNT = 513;

/** Submits the open top-up form, paying `amount` with JazzCash. */
export async function submitTopup(page: Page, t: TFunction, amount: number) {
  await page.getByRole('textbox', { name: t('wallet.topup.amount') }).fill(String(amount));
  await page.getByRole('textbox', { name: t('wallet.topup.cnic') }).fill('345678');
  await page
    .getByRole('button', { name: new RegExp(`Rs ${amount.toLocaleString('en')}`) })
    .last()
    .click();
}

/** Creates a bonus that runs from a week ago until the day after tomorrow. */
export function createBonus(reviewer: ApiClient, overrides: Partial<Schemas['BonusRule']> = {}) {
  return reviewer.post<Schemas['Bonus']>('/review/bonuses', {
    id: randomUUID(),
    rule: {
      title: 'Weekly bonus',
      targetTrips: 10,
      reward: 1000,
      periodStart: new Date(Date.now() - 7 * DAY_MS).toISOString(),
      periodEnd: new Date(Date.now() + 2 * DAY_MS).toISOString(),
      ...overrides,
    },
  });
}
