import { readFileSync } from 'node:fs';
import path from 'node:path';

import { E20PayloadParser } from '../../src/domain/payloads/e20PayloadParser';
import { parseStationFeed } from '../../src/domain/payloads/feedParser';
import { parsePlaces } from '../../src/domain/payloads/placesParser';
import { runSteps } from '../../src/domain/steps';
import { createStationIndex } from '../../src/domain/stationIndex/stationIndex';

function readPayload(directory: string, fileName: string) {
  return readFileSync(
    path.join(__dirname, '../../server/testdata/payloads', directory, fileName),
    'utf8',
  );
}

function readStationFeed(directory: string) {
  return parseStationFeed(JSON.parse(readPayload(directory, 'stations.json')));
}

// The server's golden_test.go produces `current`. A `released-*` directory never changes: phones
// have payloads of that release in their caches.
describe.each(['current', 'released-1'])('the %s payload', (directory) => {
  test('of the main feed is decoded', () => {
    expect(readStationFeed(directory)).toMatchObject({
      meta: { generatedAt: '2026-01-10T06:30:00Z', stationCount: 2 },
      droppedCount: 0,
      stations: [
        {
          id: 'bpcl-0000900002',
          name: 'उदाहरण पंप',
          brand: 'Bharat Petroleum',
          lat: 15.49891,
          lng: 73.82782,
          address: '',
          city: 'Panaji',
          state: 'Goa',
          pincode: null,
          phone: null,
          sourceName: 'Bharat Petroleum outlet locator',
          sourceConfirmedAt: '2026-01-05',
          products: [
            {
              grade: 'E85',
              productName: 'E85',
              ethanolFree: false,
              pricePerLitre: 82.12,
              priceUpdatedAt: '2026-01-02',
              lastVerifiedAt: '2026-01-05',
              riderConfirmedAt: null,
            },
            { grade: 'E20', productName: 'Speed', pricePerLitre: null, priceUpdatedAt: null },
          ],
        },
        {
          id: 'iocl-1',
          name: 'Example Fuels 1',
          brand: 'IndianOil',
          lat: 13,
          lng: 76,
          address: 'Market Road',
          city: 'Hassan',
          state: 'Karnataka',
          pincode: '573201',
          phone: '+919000010001',
          sourceName: 'IndianOil outlet locator',
          sourceConfirmedAt: '2026-01-10',
          products: [
            {
              grade: 'E0',
              productName: 'XP100',
              ethanolFree: true,
              pricePerLitre: 167.35,
              priceUpdatedAt: '2026-01-10',
              lastVerifiedAt: '2026-01-10',
              riderConfirmedAt: '2026-01-12',
            },
            { grade: 'E20', productName: 'Petrol', pricePerLitre: 102.92, riderConfirmedAt: null },
          ],
        },
      ],
    });
  });

  test('of the E20 stations is decoded', () => {
    const parser = new E20PayloadParser();
    for (const line of readPayload(directory, 'e20.ndjson').trimEnd().split('\n'))
      parser.parseLine(line);
    const index = createStationIndex([], parser.getPayload().blocks);

    expect([index.getStation('iocl-3'), index.getStation('hpcl-4')]).toMatchObject([
      {
        name: 'Example Fuels 3',
        brand: 'IndianOil',
        lat: 13.01234,
        lng: 76.05678,
        address: 'Market Road',
        city: 'Hassan',
        state: 'Karnataka',
        pincode: '573201',
        phone: '+919000010003',
        sourceName: 'IndianOil outlet locator',
        sourceConfirmedAt: '2026-01-09',
        products: [
          {
            grade: 'E20',
            productName: 'Petrol',
            pricePerLitre: 103.07,
            priceUpdatedAt: '2026-01-03',
            lastVerifiedAt: '2026-01-07',
          },
          {
            grade: 'E20',
            productName: 'XP95',
            pricePerLitre: 110.4,
            priceUpdatedAt: '2026-01-07',
            lastVerifiedAt: '2026-01-07',
          },
        ],
      },
      {
        name: 'Hill Top & Sons',
        brand: 'HP',
        lat: 27.5,
        lng: 88.25,
        address: '',
        city: '',
        state: '',
        pincode: null,
        phone: null,
        sourceName: 'HP outlet locator',
        sourceConfirmedAt: '2026-01-01',
        products: [
          {
            productName: 'Petrol',
            pricePerLitre: null,
            priceUpdatedAt: null,
            lastVerifiedAt: '2026-01-01',
          },
        ],
      },
    ]);
  });

  test.each([
    ['hassan', { name: 'Hassan', state: 'Karnataka', lat: 13.006, lng: 76.028 }],
    ['panaji', { name: 'Panaji', state: 'Goa', lat: 15.499, lng: 73.828 }],
    ['573201', { name: '573201', lat: 13.006, lng: 76.028 }],
  ])('of the places locates %s', (query, expected) => {
    const places = runSteps(parsePlaces(JSON.parse(readPayload(directory, 'places.json'))));

    expect(places?.search(query, 1)).toMatchObject([expected]);
  });
});

test('the current main feed has listed hours', () => {
  expect(readStationFeed('current')?.stations.map(({ openingHours }) => openingHours)).toEqual([
    null,
    { opensAt: '05:30', closesAt: '23:00' },
  ]);
});

test('the current main feed has E20 changes', () => {
  expect(readStationFeed('current')?.e20Changes).toMatchObject({
    stations: [
      {
        id: 'iocl-3',
        lat: 13.01234,
        products: [{ pricePerLitre: 103.07 }, { productName: 'XP95' }],
      },
    ],
    removedIds: ['iocl-5'],
  });
});

test('the current main feed marks an area-wide listing', () => {
  expect(readStationFeed('current')?.stations[1].products.map(({ areaWide }) => areaWide)).toEqual([
    true,
    false,
  ]);
});
