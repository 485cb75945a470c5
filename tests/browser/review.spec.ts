import { AxeBuilder } from '@axe-core/playwright';

import { issueSignInLink } from '../../dev/stack/stationfeed';
import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { walkThroughReviewPages } from './support/reviewScenario';

const STATION_NAME = 'Gulmohar Service Station';
const NOTE = 'The board shows <b>₹171.20</b>';

test('a report accepted on the review page changes the open app, and Undo restores it', async ({
  page,
  context,
  feedServer,
}) => {
  const app = createAppDriver(page);
  await app.launch();
  await app.openStation(STATION_NAME);
  await app.expectText('₹167.35');
  await app.submitReport(app.t('report.reason.wrong_price'), NOTE, 'XP100');

  const reviewPage = await context.newPage();
  await reviewPage.goto(await issueSignInLink(feedServer.settings, 'Maintainer'));
  await expect(async () => {
    await reviewPage.reload();
    await expect(reviewPage.getByText(NOTE)).toBeVisible({
      timeout: 500,
    });
  }).toPass();
  await reviewPage.getByRole('link', { name: `Review ${STATION_NAME}` }).click();
  await reviewPage.locator('summary', { hasText: 'XP100' }).click();
  await reviewPage.getByLabel('Price of XP100').fill('171.20');
  await reviewPage.keyboard.press('Enter');
  await expect(reviewPage.getByText('No open reports')).toBeVisible();

  await app.expectText('₹171.20');

  await reviewPage.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  await expect(reviewPage.getByText('Wrong price')).toBeVisible();
  await app.expectText('₹167.35');
});

test('the sign-in link leaves the address bar, and signing out ends the session', async ({
  page,
  feedServer,
}) => {
  await page.goto(await issueSignInLink(feedServer.settings, 'Maintainer'));

  await expect(page).toHaveURL(`${feedServer.url}/review`);
  expect(await page.evaluate(() => document.cookie)).toBe('');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'You are signed out' })).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('no review page overflows, breaks its CSP or has a serious axe-core violation', async ({
    page,
    feedServer,
  }) => {
    test.setTimeout(600_000);
    const policyViolations: string[] = [];
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
    });

    await walkThroughReviewPages(page, feedServer, async (name) => {
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(320);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(seriousViolations, name).toEqual([]);
    });

    expect(policyViolations).toEqual([]);
  });
});
