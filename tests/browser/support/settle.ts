import type { Page } from '@playwright/test';

const POLL_INTERVAL_MS = 250;

/** Resolves once the page's markup has stopped changing, so that animations are over. */
export async function waitUntilSettled(page: Page) {
  let previousMarkup = '';
  let markup = await page.content();
  while (markup !== previousMarkup) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    [previousMarkup, markup] = [markup, await page.content()];
  }
}
