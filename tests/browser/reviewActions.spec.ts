import type { Locator, Page } from '@playwright/test';

import { FIXED_OUTLETS } from '../../dev/sample/fixedOutlets';
import { issueSignInLink } from '../../dev/stack/stationfeed';
import type { FeedServer } from './support/feedServer';
import { expect, test } from './support/fixtures';
import { createAreaWideOutlets } from './support/reviewScenario';
import { startTlsProxy } from './support/tlsProxy';

const STATION_PATH = 'stations/iocl-900001';
const CLICK_INTERVAL_MS = 300;

async function openReviewPage(page: Page, feedServer: FeedServer, path: string) {
  const link = await issueSignInLink(feedServer.settings, 'Maintainer');
  await page.goto(link);
  await page.goto(new URL(`/review/${path}`, link).href);
}

async function listHistory(page: Page) {
  await page.getByRole('link', { name: 'History' }).click();
  await expect(page.getByRole('heading', { name: 'History', level: 1 })).toBeVisible();
  return page.locator('main li p.name').allInnerTexts();
}

async function typePrice(page: Page, price: string) {
  await page.locator('summary', { hasText: 'XP100' }).click();
  await page.getByLabel('Price of XP100').fill(price);
}

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) }).first();

/** Waits until `button` takes clicks, and returns a function that clicks where it is now. */
async function prepareClick(button: Locator) {
  await button.hover();
  const { x, y, width, height } = (await button.boundingBox())!;
  return () => button.page().mouse.click(x + width / 2, y + height / 2);
}

/** The two orders in which a double click can meet the server's response. */
const DOUBLE_CLICKS = {
  // The next page's animation clock is set by hand, so the machine's speed does not matter.
  'the next page loads between the clicks': async (button: Locator) => {
    const page = button.page();
    const click = await prepareClick(button);
    const session = await page.context().newCDPSession(page);
    await session.send('Animation.enable');
    await session.send('Animation.setPlaybackRate', { playbackRate: 0 });
    await Promise.all([page.waitForEvent('load'), click()]);
    await page.evaluate((elapsedMs) => {
      for (const animation of document.getAnimations()) animation.currentTime = elapsedMs;
    }, CLICK_INTERVAL_MS);
    await click();
    await session.send('Animation.setPlaybackRate', { playbackRate: 1 });
  },

  'the second click comes before the response': async (button: Locator) => {
    const page = button.page();
    const click = await prepareClick(button);
    const applied = new Promise((resolve) => {
      void page.route(
        '**/review/stations/*',
        (route) => resolve(route.fetch({ maxRedirects: 0 })),
        {
          times: 1,
        },
      );
    });
    await click();
    await applied;
    await Promise.all([page.waitForEvent('load'), click()]);
  },
};

test.use({ viewport: { width: 1280, height: 900 } });

for (const [order, doubleClick] of Object.entries(DOUBLE_CLICKS)) {
  test.describe(`when ${order}`, () => {
    test('a double click on Release releases one station', async ({ page, feedServer }) => {
      await feedServer.importOutlets(createAreaWideOutlets());
      await openReviewPage(page, feedServer, 'withheld');
      // With the first result's banner in place, the next row slides exactly under the pointer.
      await getButton(page, 'Release').click();
      await expect(page.getByRole('status')).toBeVisible();

      await doubleClick(getButton(page, 'Release'));

      expect(await listHistory(page)).toEqual(['Power 100 released', 'Power 100 released']);
    });

    test('a double click on Accept move accepts one move', async ({ page, feedServer }) => {
      await feedServer.importOutlets(
        FIXED_OUTLETS.slice(0, 3).map((outlet) => ({ ...outlet, lat: 13.1, ageDays: 1 })),
      );
      await openReviewPage(page, feedServer, 'moved');
      await getButton(page, 'Keep current').click();
      await expect(page.getByRole('status')).toBeVisible();

      await doubleClick(getButton(page, 'Accept move'));

      expect(await listHistory(page)).toEqual([
        'Move to 13.10000, 77.60360 accepted',
        'Position kept at 12.97660, 77.61260',
      ]);
    });

    test('one Undo reverts a double click on Save price', async ({ page, feedServer }) => {
      await openReviewPage(page, feedServer, STATION_PATH);
      await typePrice(page, '171.20');

      await doubleClick(getButton(page, 'Save price'));
      await getButton(page, 'Undo').click();

      await expect(page.getByRole('status')).toContainText('Undone');
      await expect(page.locator('summary', { hasText: 'XP100' })).toContainText('₹167.35');
    });

    test('a double click on Mark as closed ends on its result', async ({ page, feedServer }) => {
      await openReviewPage(page, feedServer, STATION_PATH);

      await doubleClick(getButton(page, 'Mark as closed'));

      await expect(page.getByRole('status')).toContainText('Marked as closed');
      expect(await listHistory(page)).toEqual(['Marked as closed']);
    });
  });
}

test('the second of two maintainers gets a conflict', async ({ page, context, feedServer }) => {
  const otherPage = await context.newPage();
  await openReviewPage(page, feedServer, STATION_PATH);
  await openReviewPage(otherPage, feedServer, STATION_PATH);
  await typePrice(otherPage, '171.20');
  await getButton(otherPage, 'Save price').click();
  await expect(otherPage.getByRole('status')).toBeVisible();

  await typePrice(page, '150');
  await getButton(page, 'Save price').click();

  await expect(page.getByRole('alert')).toContainText('This station changed');
  await page.getByLabel('Price of XP100').clear();
  expect(await listHistory(page)).toEqual(['XP100 price set to ₹171.20']);
});

test('a move that an import made after the page loaded stays queued', async ({
  page,
  feedServer,
}) => {
  await feedServer.importOutlets([{ ...FIXED_OUTLETS[0], lat: 13.1, ageDays: 1 }]);
  await openReviewPage(page, feedServer, 'moved');
  await feedServer.importOutlets([{ ...FIXED_OUTLETS[0], lat: 14.287, ageDays: 0 }]);

  await getButton(page, 'Keep current').click();

  await expect(page.getByRole('alert')).toContainText('This station changed');
  await page.getByRole('link', { name: 'Moved' }).click();
  await expect(page.getByRole('article')).toContainText('146 km away');
});

/** Answers every `confirm()` of `page`, and returns the list that collects the questions. */
function answerQuestions(page: Page, answer: 'accept' | 'dismiss') {
  const questions: string[] = [];
  page.on('dialog', (dialog) => {
    questions.push(dialog.message());
    return dialog[answer]();
  });
  return questions;
}

test.describe('with a typed price', () => {
  const QUESTION =
    'You typed “171.20” in “Price of XP100, in rupees per litre”. Discard that and continue?';

  test.beforeEach(async ({ page, feedServer }) => {
    await openReviewPage(page, feedServer, STATION_PATH);
    await typePrice(page, '171.20');
  });

  test('every other button and link asks, and Cancel keeps the price', async ({ page }) => {
    const questions = answerQuestions(page, 'dismiss');
    await page.getByText('Rename').click();
    await page.getByRole('searchbox').fill('gulmohar');

    for (const name of ['Save name', 'Mark as closed', 'Search', 'Sign out']) {
      await getButton(page, name).click();
    }
    await page.getByRole('link', { name: 'History' }).click();

    expect(questions).toEqual(Array(5).fill(QUESTION));
    await expect(page.getByLabel('Price of XP100')).toHaveValue('171.20');
  });

  test('Cancel reopens a collapsed field', async ({ page }) => {
    answerQuestions(page, 'dismiss');
    await page.locator('summary', { hasText: 'XP100' }).click();

    await getButton(page, 'Mark as closed').click();

    await expect(page.getByLabel('Price of XP100')).toBeFocused();
  });

  test('OK discards the price and applies the other button', async ({ page }) => {
    answerQuestions(page, 'accept');

    await getButton(page, 'Mark as closed').click();

    await expect(page.getByRole('status')).toBeVisible();
    expect(await listHistory(page)).toEqual(['Marked as closed']);
  });

  test('a price that the server refused still counts as typed', async ({ page }) => {
    const questions = answerQuestions(page, 'dismiss');
    await getButton(page, 'Remove XP100').click();
    await expect(page.getByText('That button saves no price')).toBeVisible();

    await getButton(page, 'Mark as closed').click();

    expect(questions).toEqual([QUESTION]);
  });
});

test.describe('behind a TLS proxy', () => {
  test.use({ ignoreHTTPSErrors: true });

  test('a maintainer signs in and saves', async ({ page, context, feedServer }) => {
    const proxy = await startTlsProxy(feedServer.settings.port);
    try {
      await feedServer.stop();
      feedServer.settings.publicUrl = proxy.url;
      await feedServer.start();

      await openReviewPage(page, feedServer, STATION_PATH);
      await typePrice(page, '171.20');
      await getButton(page, 'Save price').click();

      await expect(page.getByRole('status')).toContainText('XP100 price set to ₹171.20');
      await expect(page).toHaveURL(`${proxy.url}/review/${STATION_PATH}?changed=1`);
      expect(await context.cookies()).toMatchObject([{ secure: true, httpOnly: true }]);
    } finally {
      proxy.stop();
    }
  });
});
