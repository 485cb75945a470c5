import type { Page } from '@playwright/test';

const POLL_INTERVAL_MS = 250;

/** Resolves once the page's markup has stopped changing, so that animations are over. */
export async function waitUntilSettled(page: Page) {
  let previousMarkup = '';
  let markup = await page.content();
  while (markup !== previousMarkup) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    // A busy browser can draw no frame in that interval, and an animation then looks finished.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    [previousMarkup, markup] = [markup, await page.content()];
  }
}
