import { test } from '../browser/support/fixtures';
import { walkThroughReviewPages } from '../browser/support/reviewScenario';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1280, height: 900 },
];

for (const viewport of VIEWPORTS) {
  test(`review pages, ${viewport.width} wide`, async ({ page, preview, feedServer }) => {
    await page.setViewportSize(viewport);
    await walkThroughReviewPages(page, feedServer, (name) =>
      preview.saveScreenshot(`review-${viewport.width}/${name}`),
    );
  });
}
