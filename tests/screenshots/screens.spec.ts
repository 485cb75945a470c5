import type { Page } from '@playwright/test';

import { createAppDriver } from '../browser/support/appDriver';
import { test } from '../browser/support/fixtures';
import { SCENARIOS } from '../browser/support/scenarios';
import { waitUntilSettled } from '../browser/support/settle';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const VARIANTS = [
  { name: 'en-390', language: 'en', viewport: LARGE_PHONE, fontScale: 1 },
  { name: 'en-320', language: 'en', viewport: SMALL_PHONE, fontScale: 1 },
  { name: 'hi-390', language: 'hi', viewport: LARGE_PHONE, fontScale: 1 },
  { name: 'en-320-large-text', language: 'en', viewport: SMALL_PHONE, fontScale: 2 },
] as const;

/** The browser ignores the system font scale, so this applies it as a phone would. */
async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript((scale) => {
    const getScaleLimit = (element: any) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = fiberKey && element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return scale;
    };
    new MutationObserver(() => {
      const selector = '[style*="font-size"]:not([data-scaled])';
      for (const element of document.querySelectorAll<HTMLElement>(selector)) {
        const factor = Math.min(scale, getScaleLimit(element));
        element.dataset.scaled = '';
        element.style.fontSize = `${parseFloat(element.style.fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(element.style.lineHeight) * factor}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}

test.describe.configure({ mode: 'parallel', timeout: 240_000 });

for (const { name: variantName, language, viewport, fontScale } of VARIANTS) {
  test.describe(variantName, () => {
    test.use({ viewport, locale: `${language}-IN` });

    for (const [title, runScenario] of Object.entries(SCENARIOS)) {
      test(title, async ({ page, preview, feedServer }) => {
        if (fontScale !== 1) await emulateFontScale(page, fontScale);
        await runScenario({
          ...createAppDriver(page, language),
          page,
          feedServer,
          updateSettings: preview.updateSettings,
          async capture(name) {
            for (const colorScheme of ['dark', 'light'] as const) {
              await page.emulateMedia({ colorScheme });
              await waitUntilSettled(page);
              await preview.saveScreenshot(`${variantName}/${name}-${colorScheme}`);
            }
          },
        });
      });
    }
  });
}
