import { createFoundLocation, POSITIONS } from '../../dev/preview/previewSettings';
import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

const datasetDirectory = process.env.OUTLET_DATASET_DIR ?? null;

/** For the snapshot of 2026-10-03. */
const CASES = [
  { city: 'Bengaluru', chip: 'All', stationId: 'bpcl-0000104480', distance: '0.5 km' },
  { city: 'Bengaluru', chip: 'XP100', stationId: 'iocl-183339', distance: '0.5 km' },
  { city: 'Bankura', chip: 'All', stationId: 'iocl-195973', distance: '42 km' },
  { city: 'Leh', chip: 'All', stationId: 'bpcl-0000139958', distance: '271 km' },
] as const;

test.skip(!datasetDirectory, 'OUTLET_DATASET_DIR is not set');
test.use({ datasetDirectory });

// One test with steps, because each test imports the dataset anew.
test('Near Me finds the nearest real station in Bengaluru, Bankura and Leh', async ({
  page,
  preview,
}) => {
  const { launch, press, getButton, expectText } = createAppDriver(page);
  await launch();

  for (const { city, chip, stationId, distance } of CASES) {
    await test.step(`${city}, ${chip}`, async () => {
      await preview.updateSettings({ location: createFoundLocation(POSITIONS[city]) });
      await page.getByRole('checkbox', { name: chip, exact: true }).click();

      await press('Near Me');
      await expect(getButton(/Nearest · /)).toContainText(distance);
      await expect(page.getByText('None within 200 km')).toBeVisible({ visible: city === 'Leh' });
      await press(/Nearest · /);

      await expect(page).toHaveURL(`/station/${stationId}`);
      await expectText(`${distance} in a straight line`);
      await press('Back');
    });
  }
});
