import { createFixtureStations } from '../../dev/standIns/fixtureStations';
import { createMemoryFeed, type MemoryFeed } from '../../dev/standIns/memoryFeed';
import { createStandInServices, type StandInServices } from '../../dev/standIns/standInServices';
import { createAppStores, loadAppStores, startAppStores } from '../../src/store/appStores';

export const MINUTE_MS = 60_000;
export const DAY_DURATION_MS = 24 * 60 * MINUTE_MS;

/** 12:00 in India. */
export const START_TIME = '2027-01-10T06:30:00.000Z';
export const STATIONS = createFixtureStations('2027-01-10');
export const KAVERI = STATIONS[0];
export const LALBAGH = STATIONS[1];

export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(START_TIME), doNotFake: ['nextTick', 'queueMicrotask'] });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
}

/** The default duration lets pending promises and zero-delay timers finish. */
export function advanceTime(durationMs = 100) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Awaits `operation` while time advances. */
export async function awaitWithTimers<Result>(operation: Promise<Result>) {
  await advanceTime();
  return operation;
}

export async function launchApp(services = createStandInServices()) {
  const stores = createAppStores(services);
  await loadAppStores(stores);
  const stop = startAppStores(stores, services);
  await advanceTime();
  return { ...stores, services, server: services.feedTransport, stop };
}

export type App = Awaited<ReturnType<typeof launchApp>>;

export function launchOfflineApp() {
  const services = createStandInServices();
  services.network.set(false);
  return launchApp(services);
}

/** Stops `app`, then starts new stores on the same device and feed. */
export function relaunchApp(app: App) {
  app.stop();
  return launchApp(app.services);
}

export function relaunchOffline(app: App) {
  app.services.network.set(false);
  return relaunchApp(app);
}

export async function setConnected(app: App, isConnected: boolean) {
  app.services.network.set(isConnected);
  await advanceTime();
}

/** Moves `app` to the background for `durationMs`, during which no timer runs. */
export async function resumeAfter(app: App, durationMs: number) {
  app.services.lifecycle.set(false);
  jest.setSystemTime(Date.now() + durationMs);
  app.services.lifecycle.set(true);
  await advanceTime();
}

export function listRequests({ feedTransport }: StandInServices, path: string) {
  return feedTransport.requests.filter((request) => request.path === path);
}

export function findKey(entries: Map<string, string>, pattern: RegExp) {
  const key = [...entries.keys()].find((candidate) => pattern.test(candidate));
  if (!key) throw new Error(`No key matches ${pattern}`);
  return key;
}

/** The body that the fixture feed serves for `path` at version v2. */
export async function getSecondVersionBody(path: string) {
  const feed = createMemoryFeed();
  feed.publish(STATIONS);
  return (await feed.fetch(feed.baseUrl + path, {})).text();
}

/** A 200 response whose body the test delivers piece by piece. */
export function createStreamedResponse() {
  let controller;
  const body = new ReadableStream({ start: (streamController) => (controller = streamController) });
  return {
    response: new Response(body),
    send: (data: string | Uint8Array) =>
      controller.enqueue(typeof data === 'string' ? new TextEncoder().encode(data) : data),
    close: () => controller.close(),
    fail: () => controller.error(new Error('Connection reset')),
  };
}

/** Lets `server` handle each request, then fails it as a connection lost before the response. */
export function loseResponses(server: MemoryFeed) {
  const { fetch } = server;
  return jest.spyOn(server, 'fetch').mockImplementation(async (url, init) => {
    await fetch(url, init);
    throw new TypeError('Network request failed');
  });
}
