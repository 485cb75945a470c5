import { createStandInServices } from '../../dev/standIns/standInServices';
import {
  DAY_DURATION_MS,
  STATIONS,
  awaitWithTimers,
  findKey,
  installFakeTimers,
  launchApp,
  launchOfflineApp,
  listRequests,
  relaunchApp,
  relaunchOffline,
  resumeAfter,
  setConnected,
} from './harness';

installFakeTimers();

async function searchTowns(app, query) {
  await awaitWithTimers(app.places.getState().load());
  return app.places
    .getState()
    .value?.search(query, 5)
    .map(({ name }) => name);
}

const countDownloads = (app) => listRequests(app.services, '/places').length;

test('the file is downloaded after the main feed', async () => {
  const app = await launchApp();
  expect(app.server.requests.map(({ path }) => path)).toEqual(['/stations', '/places', '/roads']);
});

test('no index is kept until load', async () => {
  const app = await launchApp();
  expect(app.places.getState()).toMatchObject({ status: 'idle', value: null });
});

test('the cached file works offline', async () => {
  expect(await searchTowns(await relaunchOffline(await launchApp()), 'hass')).toEqual(['Hassan']);
});

test('without a file or a connection, places are unavailable until a reconnect', async () => {
  const app = await launchOfflineApp();
  await app.places.getState().load();
  expect(app.places.getState().status).toBe('offline');
  await setConnected(app, true);
  expect(app.places.getState().status).toBe('ready');
});

test('load during the background download shares it', async () => {
  const services = createStandInServices();
  services.feedTransport.delayMs = 80;
  const app = await launchApp(services);
  expect([await searchTowns(app, 'hass'), countDownloads(app)]).toEqual([['Hassan'], 1]);
});

test('the file is revalidated once a week', async () => {
  const app = await launchApp();
  const downloadCounts = [];
  for (const dayCount of [6, 1, 6, 1]) {
    await resumeAfter(app, dayCount * DAY_DURATION_MS);
    downloadCounts.push(countDownloads(app));
  }
  expect(downloadCounts).toEqual([1, 2, 2, 3]);
});

test('a new version replaces a loaded index', async () => {
  const app = await launchApp();
  await app.places.getState().load();
  app.server.publish(STATIONS.filter(({ city }) => city !== 'Hassan'));
  await resumeAfter(app, 7 * DAY_DURATION_MS);
  expect(await searchTowns(app, 'hass')).toEqual([]);
});

test('a bad download does not replace the file', async () => {
  const app = await launchApp();
  app.server.overrides.set('/places', () => Response.json({ formatVersion: 1 }));
  await resumeAfter(app, 7 * DAY_DURATION_MS);
  expect(await searchTowns(await relaunchOffline(app), 'hass')).toEqual(['Hassan']);
});

test('a corrupt file is downloaded again', async () => {
  const firstRun = await launchApp();
  const { entries } = firstRun.services.files;
  entries.set(findKey(entries, /^places\./), '{"format');
  expect(await searchTowns(await relaunchApp(firstRun), 'hass')).toEqual(['Hassan']);
});

test('on a full disk the download still serves the session', async () => {
  const services = createStandInServices();
  services.files.failWrites = true;
  expect(await searchTowns(await launchApp(services), 'hass')).toEqual(['Hassan']);
});

test.each([
  ['an error', () => new Response(null, { status: 503 }), 'failed'],
  ['an unusable body', () => new Response('<html>'), 'failed'],
  ['404', () => new Response(null, { status: 404 }), 'absent'],
])('a server that answers %s is not reported as offline', async (_, respond, expectedStatus) => {
  const services = createStandInServices();
  services.feedTransport.overrides.set('/places', respond);
  const app = await launchApp(services);
  await awaitWithTimers(app.places.getState().load());
  expect(app.places.getState().status).toBe(expectedStatus);
});
