import { createFoundLocation, POSITIONS } from '../../dev/preview/previewSettings';
import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { waitUntilSettled } from './support/settle';

test.use({ viewport: { width: 320, height: 568 } });

test('the card of a distant station shows its buttons whole', async ({ page, preview }) => {
  const { launch, press, getButton, expectText } = createAppDriver(page);
  await launch();
  await preview.updateSettings({ location: createFoundLocation(POSITIONS.Leh) });

  await press('Near Me');

  await expectText('None within 200 km');
  for (const name of ['Call', 'Directions', 'Next']) {
    await expect(getButton(new RegExp(`^${name}$`))).toBeInViewport({ ratio: 1 });
  }
});

test('the Near Me button is below the last row of the list', async ({ page }) => {
  const { launch, press, search, getButton } = createAppDriver(page);
  await launch();
  await press('Show list');
  await search('Gulmohar');
  await waitUntilSettled(page);

  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 10_000);
  await waitUntilSettled(page);

  const rowBottoms = await page
    .getByRole('button', { name: /Gulmohar/ })
    .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().bottom));
  const button = await getButton('Near Me').boundingBox();
  expect(rowBottoms).not.toEqual([]);
  expect(Math.max(...rowBottoms)).toBeLessThan(button!.y);
});

test('the chip of a stored filter is in view at launch', async ({ page }) => {
  await createAppDriver(page).launch();
  const chip = page.getByRole('checkbox', { name: 'Speed 100' });
  await chip.click();

  await page.reload();

  await expect(chip).toBeInViewport({ ratio: 1 });
});

test('typing into a scrolled list keeps every key', async ({ page }) => {
  const { launch, press } = createAppDriver(page);
  await launch();
  await press('Show list');
  await waitUntilSettled(page);
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 600);
  await waitUntilSettled(page);
  const field = page.getByRole('searchbox');

  // The first key scrolls the list back to its top.
  await field.press('s');
  await waitUntilSettled(page);
  await page.keyboard.type('ervice');

  await expect(field).toHaveValue('service');
});
