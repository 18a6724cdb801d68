import type { Page } from '@playwright/test';

/**
 * Lets the first `lossCount` POST requests to `url` reach the server, and drops their responses.
 * Returns a function that counts the POST requests so far.
 */
export async function loseResponses(page: Page, url: string, lossCount: number) {
  let postCount = 0;
  await page.route(url, async (route) => {
    if (route.request().method() !== 'POST' || ++postCount > lossCount) {
      return route.continue();
    }
    await route.fetch();
    await route.abort();
  });
  return () => postCount;
}
