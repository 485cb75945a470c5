import { createFoundLocation, POSITIONS } from '../../dev/preview/previewSettings';
import { createAppDriver } from '../browser/support/appDriver';
import { expect, test } from '../browser/support/fixtures';
import { waitUntilSettled } from '../browser/support/settle';

const datasetDirectory = process.env.OUTLET_DATASET_DIR ?? null;
const E20_TIMEOUT_MS = 120_000;

test.skip(!datasetDirectory, 'OUTLET_DATASET_DIR is not set');
test.use({ datasetDirectory });

test('real data', async ({ page, preview, feedServer }) => {
  test.slow();
  const { launch, press, search, openTab, chooseWaypoint, expectText } = createAppDriver(page);
  async function capture(name: string) {
    await waitUntilSettled(page);
    await preview.saveScreenshot(`real-data/${name}`);
  }

  await expect
    .poll(async () => (await fetch(`${feedServer.url}/stations/e20/meta`)).status, {
      timeout: E20_TIMEOUT_MS,
    })
    .toBe(200);
  await launch();
  await capture('map');
  for (const city of ['Leh', 'Bankura', 'Bengaluru'] as const) {
    await preview.updateSettings({ location: createFoundLocation(POSITIONS[city]) });
    await press('Near Me');
    await capture(`near-me-${city}`);
    await press(/Nearest · /);
    await capture(`detail-${city}`);
    await press('Back');
  }

  await openTab('Trip');
  await chooseWaypoint('start', 'Bengaluru');
  await chooseWaypoint('destination', 'Hyderabad');
  await capture('trip');
  await openTab('Stations');

  await press('Filters');
  await page.getByRole('dialog').getByRole('checkbox', { name: /^E20/ }).click();
  await press(/^Show [\d,]+ stations/);
  await capture('e20-offer');
  await press(/^Download/);
  await expectText('All petrol pumps downloaded');
  for (const query of ['bangalore', 'karnataka', 'fuel']) {
    await search(query);
    await expect(page.getByRole('alert')).toBeHidden();
    await page.waitForTimeout(1_000);
    await capture(`e20-map-${query}`);
  }
  await press('Show list');
  await search('hassan');
  await capture('e20-list');
});
