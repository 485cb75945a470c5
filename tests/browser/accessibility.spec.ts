import { AxeBuilder } from '@axe-core/playwright';

import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { SCENARIOS } from './support/scenarios';
import { waitUntilSettled } from './support/settle';

/** A phone scrolls a view by touch or by screen reader without keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

test.describe.configure({ timeout: 240_000 });

for (const [title, runScenario] of Object.entries(SCENARIOS)) {
  test(`axe-core finds no serious violation: ${title}`, async ({ page, preview, feedServer }) => {
    await runScenario({
      ...createAppDriver(page),
      page,
      feedServer,
      updateSettings: preview.updateSettings,
      async capture(name) {
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitUntilSettled(page);
          const { violations } = await new AxeBuilder({ page })
            .disableRules(BROWSER_ONLY_RULES)
            .analyze();
          const seriousViolations = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
          expect.soft(seriousViolations, `${name}, ${colorScheme}`).toEqual([]);
        }
      },
    });
  });
}
