import { createStandInServices } from '../../dev/standIns/standInServices';
import {
  MINUTE_MS,
  STATIONS,
  advanceTime,
  getSecondVersionBody,
  installFakeTimers,
  launchApp,
  listRequests,
  setConnected,
} from './harness';

installFakeTimers();

const getVersion = (app) => app.feed.getState().meta.version;

function launchWithoutSockets() {
  const services = createStandInServices();
  services.feedTransport.acceptsSockets = false;
  return launchApp(services);
}

test('an announced version is fetched after a random delay of at most 3 seconds', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.999);
  const app = await launchApp();
  app.server.publish(STATIONS);
  await advanceTime(2_900);
  expect(getVersion(app)).toBe('v1');
  await advanceTime(100);
  expect(getVersion(app)).toBe('v2');
});

test('an announcement of the version shown causes no request', async () => {
  const app = await launchApp();
  await advanceTime(MINUTE_MS);
  expect(listRequests(app.services, '/stations')).toHaveLength(1);
});

test('a version announced during a refresh is still fetched', async () => {
  const app = await launchApp();
  const body = await getSecondVersionBody('/stations');
  app.server.overrides.set(
    '/stations',
    () => new Promise((resolve) => setTimeout(() => resolve(new Response(body)), 10_000)),
  );
  app.server.publish(STATIONS);
  await advanceTime(3_000);
  app.server.overrides.clear();
  app.server.publish(STATIONS);
  await advanceTime(13_000);
  expect(getVersion(app)).toBe('v3');
});

test('a version that is announced but never served causes three requests', async () => {
  const app = await launchApp();
  app.server.overrides.set('/stations', () => new Response(null, { status: 304 }));
  app.server.requests.length = 0;
  app.server.publish(STATIONS);
  await advanceTime(10 * MINUTE_MS);
  expect(listRequests(app.services, '/stations')).toHaveLength(3);
});

test('in the background there is no socket and no request', async () => {
  const app = await launchApp();
  app.services.lifecycle.set(false);
  app.server.requests.length = 0;
  await advanceTime(120 * MINUTE_MS);
  expect([app.server.sockets.size, app.server.requests.length]).toEqual([0, 0]);
});

test('the socket closes with the connection and reopens with it', async () => {
  const app = await launchApp();
  await setConnected(app, false);
  expect(app.server.sockets.size).toBe(0);
  await setConnected(app, true);
  expect(app.server.sockets.size).toBe(1);
});

test('a dropped socket reconnects and catches up', async () => {
  const app = await launchApp();
  app.server.dropSockets();
  app.server.publish(STATIONS);
  await advanceTime(7_000);
  expect([app.server.sockets.size, getVersion(app)]).toEqual([1, 'v2']);
});

test.each([
  [0, [2, 4, 8, 16, 32, 64, 128, 150, 150]],
  [0.5, [3, 6, 12, 24, 48, 96, 192, 225, 225]],
])('with random value %d the reconnect delays are %j seconds', async (randomValue, expected) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const services = createStandInServices();
  const { openSocket } = services.feedTransport;
  const openTimesMs = [];
  services.feedTransport.acceptsSockets = false;
  services.feedTransport.openSocket = (url, listeners) => {
    openTimesMs.push(Date.now());
    return openSocket(url, listeners);
  };
  await launchApp(services);
  await advanceTime(15 * MINUTE_MS);
  const delays = openTimesMs
    .slice(1, 10)
    .map((timeMs, index) => (timeMs - openTimesMs[index]) / 1000);
  expect(delays).toEqual(expected);
});

test('when the socket never connects the app is not offline, and polls every 30 minutes', async () => {
  const app = await launchWithoutSockets();
  app.server.publish(STATIONS);
  await advanceTime(29 * MINUTE_MS);
  expect([app.feed.getState().failure, getVersion(app)]).toEqual([null, 'v1']);
  await advanceTime(MINUTE_MS);
  expect(getVersion(app)).toBe('v2');
});

test('stopping the stores leaves no timer or socket', async () => {
  const app = await launchApp();
  app.stop();
  expect([jest.getTimerCount(), app.server.sockets.size]).toEqual([0, 0]);
});
