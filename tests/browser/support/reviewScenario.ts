import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { FIXED_OUTLETS } from '../../../dev/sample/fixedOutlets';
import { generateOutlets } from '../../../dev/sample/generateOutlets';
import { issueSignInLink } from '../../../dev/stack/stationfeed';
import { toIndianDate } from '../../../src/domain/calendar';
import type { FeedServer } from './feedServer';

const REPORTS = [
  ['iocl-900001', 'wrong_price', 'E0', 'The board showed ₹171.20 this morning.'],
  ['iocl-900001', 'wrong_price', 'E0', null],
  [
    'iocl-900001',
    'grade_not_available',
    'E0',
    'मंगलवार से XP100 नहीं है, says the attendant.',
    'XP100',
  ],
  ['hpcl-900002', 'wrong_location', null, 'x'.repeat(300)],
  ['bpcl-0000900004', 'closed_permanently', null, null],
];

const MANUAL_CSV = `product,price,source,verified_on,brand,name,latitude,longitude,city
E85,84.10,Visit,${toIndianDate(Date.now())},IndianOil,Neem Flex Point,12.9990,77.6600,Bengaluru`;

/** Two manual listings that are over a year old. */
const EXPIRED_CSV = `station_id,product,price,source,verified_on
iocl-900005,E85,82.12,IndianOil press release,25/06/2025
bpcl-0000900003,E100,,साइट विज़िट,14/08/2025`;

async function importCsv(feedServer: FeedServer, csvText: string) {
  const csvPath = test.info().outputPath('manual.csv');
  await writeFile(csvPath, csvText);
  await feedServer.runCommand('import-csv', csvPath);
}

/** Every HP outlet of one territory lists Power 100, so all 45 listings are withheld. */
export function createAreaWideOutlets() {
  return Array.from({ length: 45 }, (_, index) => ({
    ...FIXED_OUTLETS[1],
    outletId: String(910000 + index),
    name: `Coral Auto Centre ${index + 1}`,
    contact: null,
    ...{ city: 'Kavaratti', state: 'Lakshadweep', pincode: '682555', lat: 10.56, lng: 72.64 },
  }));
}

async function fillQueues(page: Page, feedServer: FeedServer) {
  const submit = (route: string, fields: object) =>
    page.request.post(`${feedServer.url}${route}`, {
      data: { localId: randomUUID(), createdAt: new Date().toISOString(), ...fields },
      failOnStatusCode: true,
    });
  for (const [stationId, reason, grade, note, productName] of REPORTS) {
    await submit('/reports', { stationId, reason, grade, note, productName });
  }
  await submit('/confirmations', { stationId: 'iocl-900001', grade: 'E0' });
  await submit('/finds', { stationId: 'hpcl-900002', productName: 'E85', note: 'New nozzle.' });
  await submit('/finds', { stationId: 'bpcl-0000900003', productName: 'Speed 100' });

  await importCsv(feedServer, MANUAL_CSV);
  await feedServer.importOutlets([
    ...createAreaWideOutlets(),
    { ...FIXED_OUTLETS[1], lat: 13.1, ageDays: 1 },
    { ...FIXED_OUTLETS[0], outletId: '900099', name: 'Neem Fuels', lat: 12.99902, lng: 77.66 },
  ]);
}

/** A run that doubles the prices of XP100, and puts one station far from its PIN code. */
async function importFaultyRun(feedServer: FeedServer) {
  const doubledOutlets = generateOutlets()
    .filter(({ products }) => products[0].name === 'XP100')
    .map((outlet) => ({
      ...outlet,
      products: [{ name: 'XP100', priceInr: 334.7 }, ...outlet.products.slice(1)],
      ageDays: 0,
    }));
  const misplacedOutlet = {
    ...FIXED_OUTLETS[0],
    outletId: '920000',
    name: 'Teak Fuels',
    lat: 12.3,
    lng: 76.64,
  };
  await expect(feedServer.importOutlets([...doubledOutlets, misplacedOutlet])).rejects.toThrow(
    'held for a maintainer',
  );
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
  await page.getByText('Correct the position').click();
  await page.getByLabel('Latitude, longitude').fill('12.9936, 77.6046');
  await press('Save position');
  await capture('station-question', 'Move it 2.2 km');
  page.once('dialog', (dialog) => dialog.accept());
  await openLink('Resolved');
  await page.getByText('Erase this note').click();
  await capture('station-resolved', 'This cannot be undone');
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
  await openSection('checks');
  await capture('checks', 'Manual stations that a locator');
  await page.getByRole('main').getByRole('link', { name: 'Duplicates' }).click();
  await capture('duplicates', '2 m apart');
  await press('Merge');
  await capture('duplicates-empty', 'Merged into iocl-900099');
  await openLink('Finds');
  await capture('finds', 'New nozzle.');
  await press('Publish E85');
  await capture('finds-published', 'E85 published');
  await importCsv(feedServer, EXPIRED_CSV);
  await openSection('expired');
  await capture('expired', 'Last checked 25 Jun 2025');
  await press('Still sold');
  await capture('expired-renewed', 'E85 renewed for a year');
  await press('Remove');
  await capture('expired-empty', 'No expired listings');
  await openSection('bulk');
  await capture('bulk', '1 confirmation at 1 station');
  await press('Clear confirmations');
  await openLink('History');
  await capture('history', 'Undone by Maintainer');
  await openLink('Sources');
  await capture('sources', 'IndianOil');
  await page.getByRole('searchbox').fill('gulmohar');
  await press('Search');
  await capture('search', 'iocl-900001');

  await openSection('held');
  await capture('held-empty', 'Nothing is held');
  await importFaultyRun(feedServer);
  await page.reload();
  await capture('held', 'from a median of ₹167.35 to ₹334.70');
  await press('Discard');
  await capture('held-decided', 'Discarded by Maintainer');
  await openSection('misplaced');
  await capture('misplaced', 'km from PIN 560001');
  await openSection('unknown');
  await capture('not-found', 'Nothing at this address');
  await page.goto(`${feedServer.url}/privacy`);
  await capture('privacy', 'Erased 180 days');
  await openLink('हिन्दी');
  await capture('privacy-hindi', '180 दिन');
}
