import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from './controls';

/** Opens the destination search from the home screen and types `text`. */
export async function searchDestination(page: Page, t: TFunction, text: string) {
  await pressButton(page, t('places.titles.dropoff'));
  await page.getByRole('textbox', { name: t('places.search.label') }).fill(text);
}

/** Drags the map by the given distance, starting from an area that no control covers. */
export async function dragMap(page: Page, x: number, y: number) {
  await page.locator('[data-testid="map"][aria-busy="false"]:visible').last().waitFor();
  await page.getByTestId('tapShield').waitFor({ state: 'detached' });
  await page.mouse.move(120, 160);
  await page.mouse.down();
  await page.mouse.move(120 + x, 160 + y, { steps: 4 });
  await page.mouse.up();
}
