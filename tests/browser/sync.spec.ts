import { createConnection } from 'mysql2/promise';

import { getConnectionOptions, getDatabaseName } from '../../dev/stack/mysql';
import { createAppDriver } from './support/appDriver';
import type { FeedServer } from './support/feedServer';
import { expect, test } from './support/fixtures';

const STATION_NAME = 'Gulmohar Service Station';

async function listStoredReports({ settings: { dsn } }: FeedServer) {
  const connection = await createConnection({
    ...getConnectionOptions(dsn),
    database: getDatabaseName(dsn),
  });
  try {
    const [rows] = await connection.query('SELECT station_id, reason, note FROM reports');
    return rows;
  } finally {
    await connection.end();
  }
}

test('acceptance check 10: a report filed offline reaches MySQL after reconnecting', async ({
  page,
  preview,
  feedServer,
}) => {
  const { launch, openStation, submitReport, expectText, press, openTab } = createAppDriver(page);
  await launch();
  await openStation(STATION_NAME);
  await preview.updateSettings({ isOnline: false });

  await submitReport('Wrong price', 'आज ₹171 था ⛽');
  await expectText('Saved, will send when online');
  await press('Back');
  await openTab('Settings');
  await press('My reports');
  await expectText(/^Queued$/);
  expect(await listStoredReports(feedServer)).toEqual([]);

  await preview.updateSettings({ isOnline: true });
  await expectText(/^Sent$/);
  expect(await listStoredReports(feedServer)).toEqual([
    { station_id: 'iocl-900001', reason: 'wrong_price', note: 'आज ₹171 था ⛽' },
  ]);
});

test('acceptance check 11: a relaunch without the server works from the cache', async ({
  page,
  feedServer,
}) => {
  const { launch, expectText, press } = createAppDriver(page);
  await launch();
  await feedServer.stop();

  await page.reload();

  await expectText(/^Offline – data from \d+ \w+ \d{4}$/);
  await press('Near Me');
  await expectText(STATION_NAME);
});

for (const [answer, expectedText] of [
  ['I got it', 'a rider got it today · unverified'],
  ['It was out', 'a rider says it’s out today · unverified'],
]) {
  test(`one rider’s “${answer}” appears on another rider’s open screen`, async ({
    page,
    secondPhone,
  }) => {
    const watchingRider = createAppDriver(page);
    await watchingRider.launch();
    await watchingRider.press('Near Me');
    await watchingRider.expectText(STATION_NAME);
    await expect(page.getByText('a rider')).toBeHidden();

    const answeringRider = createAppDriver(secondPhone);
    await answeringRider.launch();
    await answeringRider.openStation(STATION_NAME);
    await answeringRider.press(answer);

    await watchingRider.expectText(expectedText);
  });
}

test('a find reaches MySQL', async ({ page, feedServer }) => {
  const { launch, openStation, press } = createAppDriver(page);
  await launch();
  await openStation(STATION_NAME);

  await press('This pump also sells…');
  await page.getByRole('radio', { name: /^E85/ }).click();
  await press('Submit');

  await expect
    .poll(() => listStoredReports(feedServer))
    .toEqual([{ station_id: 'iocl-900001', reason: 'also_sells', note: null }]);
});

test('a double click on Remove in Saved removes one station', async ({ page }) => {
  const { launch, press, expectText } = createAppDriver(page);
  await launch();
  for (const stationId of ['iocl-900001', 'hpcl-900002', 'bpcl-0000900003']) {
    await page.goto(`/station/${stationId}`);
    await press('Save station');
    await expectText('Station saved');
  }
  await page.goto('/saved');
  const removeButtons = page.getByRole('button', { name: /^Remove .* from saved$/ });

  await removeButtons.first().dblclick({ delay: 60 });

  await expectText('Removed Jacaranda Fuels from saved');
  await expect(removeButtons).toHaveCount(2);
});

test('the E20 download makes a town’s petrol pumps searchable, also offline', async ({
  page,
  preview,
}) => {
  const { launch, expectText, press, search } = createAppDriver(page);
  await launch();
  await page.getByRole('checkbox', { name: 'E20' }).click();
  await press(/^Download [\d.]+ MB$/);
  await expectText('All petrol pumps downloaded');

  await preview.updateSettings({ isOnline: false });
  await page.reload();
  await press('Show list');
  await search('Hassan');
  await page
    .getByRole('button', { name: /Hassan, Karnataka 5732\d\d/ })
    .first()
    .click();

  await expectText(/Hassan, Karnataka 5732\d\d$/);
  await expectText('Availability is not guaranteed. Confirm at the pump.');
});
