import { encodeStationFeed } from '../../dev/feedEncoding';
import { createStation, PETROL } from '../domain/support/fixtures';
import {
  createServices,
  launchApp,
  publishStations,
  relaunchApp,
  setConnected,
} from '../support/renderApp';
import {
  expectText,
  listMarkerLabels,
  listStationNames,
  openTab,
  press,
} from '../support/userActions';

test('a feed whose last station has closed empties the map, also after an offline relaunch', async () => {
  const services = await launchApp();

  await publishStations(services, []);
  expect(listMarkerLabels()).toEqual([]);

  await setConnected(services, false);
  await relaunchApp(services);
  await press('Show list');
  expect(listStationNames()).toEqual([]);
  expectText(/^Offline – data from/);
});

test('a saved station that loses its only E0 product says so, without the E20 download', async () => {
  const services = await launchApp(createServices(), '/station/iocl-900001');
  await press('Save station');
  await press('Back');
  const meta = { version: 'changed', generatedAt: '2026-10-10T00:00:00Z' };
  const { stations, products } = encodeStationFeed(
    [createStation('iocl-900001', { products: [PETROL] })],
    meta,
  );
  const body = {
    ...encodeStationFeed([], meta),
    e20Changes: { stations, products, removedStationIds: [] },
  };
  services.feedTransport.overrides.set('/stations', () => new Response(JSON.stringify(body)));

  await publishStations(services, []);
  await openTab('Saved');

  expectText('No longer lists XP100');
});
