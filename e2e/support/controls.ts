import type { Page } from '@playwright/test';

/** A string matches any part of the button's name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
