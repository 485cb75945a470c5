import * as fc from 'fast-check';
import { createFeedClient } from '../../src/api/feedClient';
import { createStandInServices } from '../../dev/standIns/standInServices';
import { createFeedStore } from '../../src/store/feedStore';
import { createNetworkStore } from '../../src/store/networkStore';
import { createFeedCache } from '../../src/store/persistence/feedCache';
import { getSecondVersionBody } from './harness';

function openFeed(services, isConnected) {
  const network = createNetworkStore();
  network.setState({ isConnected });
  return createFeedStore(
    createFeedClient(services.feedTransport),
    createFeedCache(services),
    network,
  );
}

function listPaths(value, prefix = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...prefix, key],
    ...listPaths(child, [...prefix, key]),
  ]);
}

function replaceValue(body, path, value) {
  const payload = JSON.parse(body);
  path.slice(0, -1).reduce((parent, key) => parent[key], payload)[path.at(-1)] = value;
  return JSON.stringify(payload);
}

function createBodyArbitrary(validBody) {
  const paths = listPaths(JSON.parse(validBody));
  const mutate = (candidates) =>
    fc
      .tuple(fc.constantFrom(...candidates), fc.jsonValue())
      .map(([path, value]) => replaceValue(validBody, path, value));
  return fc.oneof(
    fc.string(),
    fc.json(),
    fc.nat(validBody.length - 1).map((length) => validBody.slice(0, length)),
    mutate(paths),
    mutate(paths.filter((path) => path.length === 1 || path[0] === 'meta')),
  );
}

test('no response body crashes a refresh or replaces a good cache with a bad one', async () => {
  const outcomes = new Set();
  const property = fc.asyncProperty(
    createBodyArbitrary(await getSecondVersionBody('/stations')),
    async (body) => {
      const services = createStandInServices();
      const feed = openFeed(services, true);
      await feed.getState().refresh();
      services.feedTransport.overrides.set('/stations', () => new Response(body));
      const outcome = await feed.getState().refresh();
      outcomes.add(outcome);

      const relaunched = openFeed(services, false);
      await relaunched.getState().refresh();
      const { meta, stations } = relaunched.getState();
      expect(stations).toEqual(feed.getState().stations);
      expect(meta.version === 'v1').toBe(outcome === 'server');
      // One replaced value invalidates at most one of the 13 stations.
      expect(stations.length).toBeGreaterThanOrEqual(12);
    },
  );
  await fc.assert(property, { seed: 20270110, numRuns: 400 });
  expect(outcomes).toEqual(new Set(['server', 'updated']));
});
