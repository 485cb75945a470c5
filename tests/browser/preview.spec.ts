import { expect, test } from './support/fixtures';

test('a deep link shows a sample station from the real server, also after a reload', async ({
  page,
}) => {
  await page.goto('/station/iocl-900001');
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect(page.getByText('Gulmohar Service Station').first()).toBeVisible();
  await page.reload();

  await expect(page.getByText('Gulmohar Service Station').first()).toBeVisible();
  await expect(page.getByText('Sample data').first()).toBeVisible();
});

test('the sample feed covers every grade and confidence, a null price and a missing phone', async ({
  feedServer,
  request,
}) => {
  const { stations, products } = await (await request.get(`${feedServer.url}/stations`)).json();

  expect(new Set(products.map(({ grade }) => grade))).toEqual(
    new Set(['E0', 'E20', 'E85', 'E100']),
  );
  expect(products).toContainEqual(
    expect.objectContaining({ stationId: 'hpcl-900002', grade: 'E0', pricePerLitre: null }),
  );
  expect(stations).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ id: 'iocl-900001', confidence: 'high' }),
      expect.objectContaining({ id: 'hpcl-900002', confidence: 'medium' }),
      expect.objectContaining({ id: 'bpcl-0000900003', confidence: 'low', phone: null }),
    ]),
  );
});

test.describe('the dev control', () => {
  test.use({ previewSettings: { isControlVisible: true } });

  test('keeps a setting across a reload', async ({ page }) => {
    await page.goto('/');
    await page.getByText('Dev', { exact: true }).click();
    await page.getByRole('combobox', { name: 'Location' }).selectOption('Leh');

    await page.reload();
    await page.getByText('Dev', { exact: true }).click();

    await expect(page.getByRole('combobox', { name: 'Location' })).toHaveValue('Leh');
  });
});

test("the preview keeps content below a phone's status bar", async ({ page }) => {
  await page.goto('/privacy');
  await page.getByRole('button', { name: 'Got it' }).click();

  const backButton = page.getByRole('button', { name: 'Back' });

  await expect.poll(async () => (await backButton.boundingBox())?.y).toBe(52);
});
