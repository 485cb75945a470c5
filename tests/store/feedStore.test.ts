import { createStandInServices } from '../../dev/standIns/standInServices';
import {
  STATIONS,
  advanceTime,
  createStreamedResponse,
  findKey,
  getSecondVersionBody,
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

const getVersion = (app) => app.feed.getState().meta?.version;

test('a first launch downloads the feed', async () => {
  const app = await launchApp();
  expect(app.feed.getState()).toMatchObject({
    status: 'ready',
    failure: null,
    isRefreshing: false,
    stations: STATIONS.slice(0, 13),
  });
});

test('the downloaded stations join the index', async () => {
  const app = await launchApp();
  expect(app.stationIndex.getState().index.getStation('iocl-900001').name).toBe('Kaveri Fuels');
});

test('without a cache or a connection the feed is unavailable until a reconnect', async () => {
  const app = await launchOfflineApp();
  expect(app.feed.getState()).toMatchObject({ status: 'unavailable', failure: 'network' });
  await setConnected(app, true);
  expect(app.feed.getState()).toMatchObject({ status: 'ready', failure: null });
});

test('an offline relaunch shows the cache', async () => {
  const app = await relaunchOffline(await launchApp());
  expect(app.feed.getState()).toMatchObject({
    status: 'ready',
    failure: 'network',
    stations: STATIONS.slice(0, 13),
  });
});

test('the cache is shown before a slow server responds', async () => {
  const firstRun = await launchApp();
  firstRun.server.delayMs = 20_000;
  const app = await relaunchApp(firstRun);
  expect(app.feed.getState()).toMatchObject({ status: 'ready', isRefreshing: true });
});

test('a relaunch revalidates with the cached ETag', async () => {
  const app = await relaunchApp(await launchApp());
  const etags = listRequests(app.services, '/stations').map(
    ({ headers }) => headers['if-none-match'],
  );
  expect(etags).toEqual([undefined, 'W/"v1"']);
});

test('a 200 with the current version keeps the same stations array', async () => {
  const app = await launchApp();
  app.server.publish(STATIONS);
  expect(await app.feed.getState().refresh()).toBe('updated');
  const { stations } = app.feed.getState();
  const body = await getSecondVersionBody('/stations');
  app.server.overrides.set('/stations', () => new Response(body, { headers: { ETag: 'W/"v2"' } }));
  expect(await app.feed.getState().refresh()).toBe('current');
  expect(app.feed.getState().stations).toBe(stations);
});

test('simultaneous refreshes share one request', async () => {
  const app = await launchApp();
  const { refresh } = app.feed.getState();
  expect(await Promise.all([refresh(), refresh()])).toEqual(['current', 'current']);
  expect(listRequests(app.services, '/stations')).toHaveLength(2);
});

test('malformed records are dropped and counted, also from the cache', async () => {
  const payload = JSON.parse(await getSecondVersionBody('/stations'));
  delete payload.stations[9].lat;
  const services = createStandInServices();
  services.feedTransport.overrides.set('/stations', () => Response.json(payload));
  const { stations, droppedCount } = (
    await relaunchOffline(await launchApp(services))
  ).feed.getState();
  expect([stations.length, droppedCount]).toEqual([12, 1]);
});

test.each([
  ['a 500', () => new Response(null, { status: 500 })],
  ['an empty body', () => new Response('')],
  ['an HTML page', () => new Response('<html></html>')],
  ['a truncated body', (body) => new Response(body.slice(0, -10))],
  ['a feed without stations', (body) => Response.json({ ...JSON.parse(body), stations: [] })],
])('%s leaves the cache in place and is the server’s failure', async (_, createResponse) => {
  const app = await launchApp();
  const body = await getSecondVersionBody('/stations');
  app.server.overrides.set('/stations', () => createResponse(body));
  expect(await app.feed.getState().refresh()).toBe('server');
  expect(app.feed.getState()).toMatchObject({ status: 'ready', failure: 'server' });
  expect(getVersion(await relaunchOffline(app))).toBe('v1');
});

test.each([/^stations\.manifest$/, /^stations\.part\./])(
  'a corrupt %s is downloaded again and costs no preference',
  async (keyPattern) => {
    const firstRun = await launchApp();
    firstRun.preferences.getState().setLanguage('hi');
    await advanceTime();
    const { entries } = firstRun.services.storage;
    entries.set(findKey(entries, keyPattern), '{"corrupt');
    const app = await relaunchOffline(await relaunchApp(firstRun));
    expect([getVersion(app), app.preferences.getState().language]).toEqual(['v1', 'hi']);
  },
);

test.each([
  ['an unreachable server', (app) => (app.server.status = 'noConnection')],
  ['a server that hangs', (app) => (app.server.delayMs = 60_000)],
  [
    'a connection lost during the body',
    (app) =>
      app.server.overrides.set('/stations', () => {
        const stream = createStreamedResponse();
        stream.fail();
        return stream.response;
      }),
  ],
])('%s is the network’s failure', async (_, breakConnection) => {
  const app = await launchApp();
  breakConnection(app);
  const outcome = app.feed.getState().refresh();
  await advanceTime(30_000);
  expect([await outcome, app.feed.getState().failure]).toEqual(['network', 'network']);
});

test.each([
  ['before the response', () => new Promise(() => {})],
  ['during the body', () => createStreamedResponse().response],
])('a first launch gives up after 10 seconds when the server hangs %s', async (_, respond) => {
  const services = createStandInServices();
  services.feedTransport.acceptsSockets = false;
  services.feedTransport.overrides.set('/stations', respond);
  const app = await launchApp(services);
  await advanceTime(10_000);
  expect(app.feed.getState()).toMatchObject({ status: 'unavailable', isRefreshing: false });
});

test('a server that needs 20 seconds serves the second attempt of a first launch', async () => {
  const services = createStandInServices();
  services.feedTransport.delayMs = 20_000;
  const app = await launchApp(services);
  await advanceTime(50_000);
  expect(app.feed.getState().status).toBe('ready');
});

async function launchWithFullStorage() {
  const app = await launchApp();
  app.server.publish(STATIONS);
  app.services.storage.failWrites = true;
  await app.feed.getState().refresh();
  return app;
}

test('a download that cannot be stored is shown', async () => {
  expect(getVersion(await launchWithFullStorage())).toBe('v2');
});

test('every refresh reports full storage while it lasts', async () => {
  expect(await (await launchWithFullStorage()).feed.getState().refresh()).toBe('storage');
});

test('the refresh after a failed cache write stores the download', async () => {
  const app = await launchWithFullStorage();
  app.services.storage.failWrites = false;
  expect(await app.feed.getState().refresh()).toBe('current');
  expect(getVersion(await relaunchOffline(app))).toBe('v2');
});

test('a failed refresh is retried within 15 seconds', async () => {
  const services = createStandInServices();
  Object.assign(services.feedTransport, { status: 503, acceptsSockets: false });
  const app = await launchApp(services);
  app.server.status = 200;
  await advanceTime(15_000);
  expect(app.feed.getState()).toMatchObject({ status: 'ready', failure: null });
});

test('a resume refreshes the feed', async () => {
  const app = await launchApp();
  app.server.acceptsSockets = false;
  app.services.lifecycle.set(false);
  app.server.publish(STATIONS);
  await resumeAfter(app, 0);
  expect(getVersion(app)).toBe('v2');
});
