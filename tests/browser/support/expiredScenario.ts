import { writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import type { FeedServer } from './feedServer';

const EXPIRED_CSV = `station_id,product,price,source,verified_on
iocl-900005,E85,82.12,IndianOil press release,25/06/2025
bpcl-0000900003,E100,,साइट विज़िट,14/08/2025`;

/** Imports two manual listings that are over a year old. */
export async function importExpiredListings(feedServer: FeedServer) {
  const csvPath = test.info().outputPath('expired.csv');
  await writeFile(csvPath, EXPIRED_CSV);
  await feedServer.runCommand('import-csv', csvPath);
}
