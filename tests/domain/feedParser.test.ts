import * as fc from 'fast-check';

import { encodeStationFeed } from '../../dev/feedEncoding';
import { FILTER_GRADES } from '../../src/domain/filter';
import { parseStationFeed } from '../../src/domain/payloads/feedParser';
import { createStationIndex } from '../../src/domain/stationIndex/stationIndex';
import { createMutationArbitrary, PROPERTY_OPTIONS } from './support/arbitraries';
import { createStation, E85, META, PETROL, TODAY, XP100 } from './support/fixtures';

const STATIONS = [
  createStation('iocl-1', { products: [{ ...XP100, riderConfirmedAt: TODAY }, PETROL] }),
  createStation('iocl-2', {
    pincode: null,
    phone: null,
    openingHours: { opensAt: '05:00', closesAt: '01:30' },
    products: [{ ...E85, riderUnavailableAt: TODAY, areaWide: true }],
  }),
];
const FEED = encodeStationFeed(STATIONS, META);

function parseWithFirstRecord(list: 'stations' | 'products', overrides: object) {
  const [first, ...others] = FEED[list];
  return parseStationFeed({ ...FEED, [list]: [{ ...first, ...overrides }, ...others] });
}

test('joins products to their stations', () => {
  expect(parseStationFeed(FEED)).toEqual({
    meta: { ...META, stationCount: 2 },
    stations: STATIONS,
    e20Changes: { stations: [], removedIds: [] },
    droppedCount: 0,
  });
});

test('reads a feed that counts no stations', () => {
  expect(parseStationFeed(encodeStationFeed([], META))?.stations).toEqual([]);
});

test('ignores malformed E20 changes', () => {
  expect(parseStationFeed({ ...FEED, e20Changes: { removedStationIds: [5] } })).toEqual(
    parseStationFeed(FEED),
  );
});

test('orders products best grade first', () => {
  const feed = encodeStationFeed(
    [createStation('iocl-1', { products: [PETROL, E85, XP100] })],
    META,
  );
  expect(parseStationFeed(feed)?.stations[0].products).toEqual([XP100, E85, PETROL]);
});

test.each([{ lat: undefined }, { lng: null }, { lat: '13' }, { lat: 91 }, { id: '' }, { name: 5 }])(
  'drops and counts a station with %p',
  (overrides) => {
    expect(parseWithFirstRecord('stations', overrides)).toMatchObject({
      stations: [{ id: 'iocl-2' }],
      droppedCount: 1,
    });
  },
);

test.each([
  { grade: 'E10' },
  { lastVerifiedAt: '2026-13-01' },
  { lastVerifiedAt: '2026-02-30' },
  { priceUpdatedAt: '2026-10' },
  { pricePerLitre: '167' },
])('drops and counts a product with %p', (overrides) => {
  expect(parseWithFirstRecord('products', overrides)).toMatchObject({
    stations: [{ products: [PETROL] }, { id: 'iocl-2' }],
    droppedCount: 1,
  });
});

test('drops and counts a repeated station ID', () => {
  const feed = { ...FEED, stations: [...FEED.stations, FEED.stations[0]] };
  expect(parseStationFeed(feed)).toMatchObject({ stations: STATIONS, droppedCount: 1 });
});

test('omits a station without products', () => {
  const feed = { ...FEED, products: FEED.products.slice(0, 2) };
  expect(parseStationFeed(feed)?.stations).toEqual([STATIONS[0]]);
});

test.each(['24 hours', { opensAt: '06:00' }, { opensAt: '6 am', closesAt: '25:00' }])(
  'keeps a station whose openingHours are %p, without hours',
  (openingHours) => {
    expect(parseWithFirstRecord('stations', { openingHours })?.stations).toEqual(STATIONS);
  },
);

test('reads a price of zero as not listed', () => {
  const feed = parseWithFirstRecord('products', { pricePerLitre: 0 });
  expect(feed?.stations[0].products[0].pricePerLitre).toBeNull();
});

test.each([
  ['null', null],
  ['HTML', '<html>'],
  ['a feed without meta', { ...FEED, meta: undefined }],
  [
    'a generatedAt that Date cannot parse',
    { ...FEED, meta: { ...FEED.meta, generatedAt: '2026-10-10T06:00:00+05' } },
  ],
  ['a feed without the stations that it counts', { ...FEED, stations: [] }],
])('returns null for %s', (_, payload) => {
  expect(parseStationFeed(payload)).toBeNull();
});

test('every station read from a corrupted feed can be listed', () => {
  fc.assert(
    fc.property(createMutationArbitrary(FEED), (payload) => {
      const stations = parseStationFeed(payload)?.stations ?? [];
      const filter = { grades: [...FILTER_GRADES], hideLow: false, query: 'lakeview' };
      const matches = createStationIndex(stations, [])
        .select(filter, TODAY)
        .listStations({ lat: 13, lng: 77 }, 10);
      expect(matches.map(({ distanceKm }) => distanceKm)).not.toContain(NaN);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
