import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from './controls';

export const NEW_PHONE = '+923800000101';

export async function requestCode(page: Page, t: TFunction, phone = '0380-0000101') {
  await page.getByRole('textbox', { name: t('auth.signIn.phone') }).fill(phone);
  await pressButton(page, t('auth.signIn.submit'));
}

export function getCodeInput(page: Page, t: TFunction) {
  return page.getByRole('textbox', { name: t('auth.code.label') });
}

export function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}
