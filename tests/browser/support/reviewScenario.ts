import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { FIXED_OUTLETS } from '../../../dev/sample/fixedOutlets';
import { issueSignInLink } from '../../../dev/stack/stationfeed';
import type { FeedServer } from './feedServer';

const REPORTS = [
  ['iocl-900001', 'wrong_price', 'E0', 'The board showed ₹171.20 this morning.'],
  ['iocl-900001', 'wrong_price', 'E0', null],
  ['iocl-900001', 'grade_not_available', 'E0', 'मंगलवार से XP100 नहीं है, says the attendant.'],
  ['hpcl-900002', 'wrong_location', null, 'x'.repeat(300)],
  ['bpcl-0000900004', 'closed_permanently', null, null],
];

async function fillQueues(page: Page, feedServer: FeedServer) {
  const submit = (route: string, fields: object) =>
    page.request.post(`${feedServer.url}${route}`, {
      data: { localId: randomUUID(), createdAt: new Date().toISOString(), ...fields },
      failOnStatusCode: true,
    });
  for (const [stationId, reason, grade, note] of REPORTS) {
    await submit('/reports', { stationId, reason, grade, note });
  }
  await submit('/confirmations', { stationId: 'iocl-900001', grade: 'E0' });

  const areaWideOutlets = Array.from({ length: 45 }, (_, index) => ({
    ...FIXED_OUTLETS[1],
    outletId: String(910000 + index),
    name: `Coral Auto Centre ${index + 1}`,
    ...{ city: 'Kavaratti', state: 'Lakshadweep', pincode: '682555', lat: 10.56, lng: 72.64 },
  }));
  await feedServer.importOutlets([
    ...areaWideOutlets,
    { ...FIXED_OUTLETS[1], lat: 13.1, ageDays: 1 },
  ]);
}

/** Shows every review page and state, and calls `inspect` for each in both colour schemes. */
export async function walkThroughReviewPages(
  page: Page,
  feedServer: FeedServer,
  inspect: (name: string) => Promise<unknown>,
) {
  const press = (name: string) => page.getByRole('button', { name }).first().click();
  const openLink = (name: string | RegExp) => page.getByRole('link', { name }).first().click();
  const openSection = (path: string) => page.goto(`${feedServer.url}/review/${path}`);
  async function capture(name: string, expectedText: string) {
    await expect(page.getByRole('main').getByText(expectedText).first()).toBeVisible();
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await inspect(`${name}-${colorScheme}`);
    }
  }

  const link = await issueSignInLink(feedServer.settings, 'Maintainer');
  await page.goto(link.slice(0, -4));
  await capture('link-refused', 'This sign-in link is not valid');
  await page.goto(link);
  await capture('reports-empty', 'No open reports');
  await fillQueues(page, feedServer);
  await page.reload();
  await capture('reports', '5 open reports at 3 stations');

  await openLink('Review Gulmohar');
  await page.getByText('A rider found it').click();
  await page.getByLabel('Price of XP100').fill('17120');
  await press('Save price');
  await capture('station-error', 'Enter a price from ₹40 to ₹400');
  await page.getByLabel('Price of XP100').fill('171.20');
  await press('Save price');
  await capture('station-saved', 'resolved 2 reports');
  await press('Mark as closed');
  await page.getByText('Correct the position').click();
  await page.getByText('Marked as closed').last().scrollIntoViewIfNeeded();
  await capture('station-closed', 'Riders do not see this station');

  await openSection('withheld');
  await openLink('Next page');
  await press('Release');
  await capture('withheld', 'Page 2 of 3');
  await press('Undo');
  await openSection('moved');
  await capture('moved', '13 km away');
  await press('Accept move');
  await openLink('History');
  await capture('history', 'Undone by Maintainer');
  await openLink('Sources');
  await capture('sources', 'IndianOil');
  await page.getByRole('searchbox').fill('gulmohar');
  await press('Search');
  await capture('search', 'iocl-900001');
}
