import { FIXED_OUTLETS } from '../../dev/sample/fixedOutlets';
import { issueSignInLink } from '../../dev/stack/stationfeed';
import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

test('a move to the E20 payload and a closure reach a phone without a second download', async ({
  page,
  context,
  feedServer,
}) => {
  const { launch, expectText, press, search } = createAppDriver(page);
  let downloadCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/stations/e20')) downloadCount += 1;
  });
  await launch();
  await page.getByRole('checkbox', { name: 'E20' }).click();
  await press(/^Download [\d.]+ MB$/);
  await expectText('All petrol pumps downloaded');
  await press('Show list');
  await search('Gulmohar');
  const row = page.getByRole('button', { name: /Gulmohar Service Station/ });
  await expect(row).toContainText('XP100');

  const petrol = { name: 'Petrol', priceInr: 110.93 };
  await feedServer.importOutlets([{ ...FIXED_OUTLETS[0], products: [petrol], ageDays: 1 }]);
  await expect(row).not.toContainText('XP100');
  await expect(row).toContainText('₹110.93');

  const reviewPage = await context.newPage();
  await reviewPage.goto(await issueSignInLink(feedServer.settings, 'Maintainer'));
  await reviewPage.goto(`${feedServer.url}/review/stations/iocl-900001`);
  await reviewPage.getByRole('button', { name: 'Mark as closed' }).click();
  await expect(row).toBeHidden();
  expect(downloadCount).toBe(1);
});
