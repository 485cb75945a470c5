import { expect, test } from '@playwright/test';

import { DEFAULT_GRADES } from '../../src/domain/filter';
import { getDistanceKm } from '../../src/domain/geo';
import { parseStationFeed } from '../../src/domain/payloads/feedParser';
import { parsePlaces } from '../../src/domain/payloads/placesParser';
import { findSubmittedPlace, searchStations } from '../../src/domain/search/stationSearch';
import { createStationIndex } from '../../src/domain/stationIndex/stationIndex';
import { runSteps } from '../../src/domain/steps';
import { buildRealPayloads } from './support/realPayloads';

const datasetDirectory = process.env.OUTLET_DATASET_DIR;

test.skip(
  !datasetDirectory || !process.env.POST_OFFICE_FILE,
  'OUTLET_DATASET_DIR or POST_OFFICE_FILE is not set',
);

let payloads;
let sources;

// The app's search runs in Node, on the real server's payloads for the snapshot of 2026-10-03.
test.beforeAll(async () => {
  payloads = await buildRealPayloads(datasetDirectory);
  sources = {
    places: runSteps(parsePlaces(JSON.parse(payloads.placesText))),
    stations: createStationIndex(parseStationFeed(JSON.parse(payloads.feedText)).stations, []),
    today: '2026-10-03',
    near: null,
  };
});

const search = (query: string) =>
  searchStations({ ...sources, filter: { grades: DEFAULT_GRADES, hideLow: false, query } });

const listStations = (query: string) =>
  search(query)
    .selection.listStations(null, Infinity)
    .map(({ station }) => station);

test('the places are at most 450 KB with Brotli', () => {
  expect(payloads.placesWireBytes).toBeLessThanOrEqual(450_000);
});

for (const [query, expected] of Object.entries({
  andheri: { name: 'Andheri', city: 'Mumbai' },
  'HSR layout': { name: 'HSR Layout', city: 'Bengaluru' },
  whitefield: { name: 'Whitefield', city: 'Bengaluru' },
  kothrud: { name: 'Kothrud', city: 'Pune' },
  hampi: { name: 'Hampi', state: 'Karnataka' },
  gurgoan: { name: 'Gurugram' },
  hydrabad: { name: 'Hyderabad' },
  400013: { city: 'Mumbai' },
  110029: { state: 'Delhi' },
  560042: { city: 'Bengaluru' },
  560001: { city: 'Bengaluru' },
  Goa: { kind: 'state', name: 'Goa' },
  Kerala: { kind: 'state', name: 'Kerala' },
})) {
  test(`the Search key takes "${query}" to its place`, () => {
    const result = search(query);

    expect(findSubmittedPlace(result)).toMatchObject(expected);
    expect(result.selection.count).toBeGreaterThan(0);
  });
}

for (const [query, expectedCount] of Object.entries({ 'indian oil': 241, iocl: 241, hp: 333 })) {
  test(`"${query}" lists its brand's ${expectedCount} stations`, () => {
    expect(search(query).selection.count).toBe(expectedCount);
  });
}

test('"xp100 pune" lists XP100 in and around Pune', () => {
  const [pune] = sources.places.search('pune', 1);
  const matches = search('xp100 pune').selection.listStations(pune, Infinity);

  expect(new Set(matches.map(({ product }) => product.productName))).toEqual(new Set(['XP100']));
  expect(getDistanceKm(pune, matches[0].station)).toBeLessThan(10);
});

test('"NH48" lists the stations with that highway in their address', () => {
  const addresses = listStations('NH48').map(({ address }) => address);

  expect(addresses.length).toBeGreaterThan(0);
  expect(addresses.filter((address) => !address.includes('48'))).toEqual([]);
});

test('"Patna" lists no station in Visakhapatnam', () => {
  expect(new Set(listStations('Patna').map(({ state }) => state))).toEqual(new Set(['Bihar']));
});

test('"Aurangabad" offers the city in Maharashtra, then the one in Bihar', () => {
  const states = search('Aurangabad').suggestions.map(({ place }) => place.state);

  expect(states.slice(0, 2)).toEqual(['Maharashtra', 'Bihar']);
});
